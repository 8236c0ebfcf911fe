import {
  type DocumentEdit,
  type FieldName,
  fieldNameSchema,
  holdsTfn,
  type LineItem,
  linesOf,
  isClaim,
  isUsersOwn,
  maskText,
  maskTogether,
  storableText,
} from "@tax-receipts/core";
import { v5 as derivedId } from "uuid";
import type { Keys } from "../../config/keys";
import { now } from "../../db/columns";
import type { StoredDocument } from "../documents/stored-document";
import type { StoredLayout } from "../documents/stored-layout";
import type { Layout } from "../fields/locate";
import type { Reading } from "../reading/types";

const MAX_NAME_LENGTH = 200;
const MAX_TEXT_LENGTH = 200_000;

/** Whether the user edited the field, or made a decision that would move with it. */
function isUsersField(document: StoredDocument, name: FieldName): boolean {
  if (document.editedFields.includes(name)) return true;
  if (name === "lineItems") return document.deductions.some((own) => isUsersOwn(own) && linesOf(own).length > 0);
  return (name === "totalCents" || name === "docDate") && document[name] !== null && document.deductions.some(isClaim);
}

/** Sets the fields given, except the user's. Of those set, the ones in `doubtful` are marked for checking. */
export function applyFields(document: StoredDocument, fields: DocumentEdit, doubtful: FieldName[]): StoredDocument {
  const names = fieldNameSchema.options.filter((name) => name in fields && !isUsersField(document, name));
  return {
    ...document,
    ...Object.fromEntries(names.map((name) => [name, fields[name]])),
    doubtfulFields: fieldNameSchema.options.filter((name) =>
      (names.includes(name) ? doubtful : document.doubtfulFields).includes(name),
    ),
  };
}

const storableName = (name: string) => storableText(maskText(name), MAX_NAME_LENGTH);

function storableLayout({ frames, regions, lines, runnersUp }: Layout, lineItems: LineItem[]): StoredLayout {
  const located = lineItems.flatMap(({ id }, index) => (lines[index] ? [[id, lines[index]] as const] : []));
  const merchant = runnersUp.merchant && { ...runnersUp.merchant, value: storableName(runnersUp.merchant.value) };
  return { frames, evidence: { regions, lines: Object.fromEntries(located), runnersUp: { ...runnersUp, merchant } } };
}

/** This is where read text is masked: nothing past here holds a number that could be a whole TFN. */
export const maskedTextOf = ({ text, fields: { merchant, lineItems } }: Reading) => ({
  merchant: merchant && storableName(merchant),
  descriptions: maskTogether(lineItems.map((item) => item.description)).map((each) =>
    storableText(each, MAX_NAME_LENGTH),
  ),
  rawText: storableText(maskText(text), MAX_TEXT_LENGTH),
});

export function applyReading(document: StoredDocument, reading: Reading, keys: Keys): StoredDocument {
  const { lineItems, doubtfulFields, foreign, reference, isUnpaid, ...figures } = reading.fields;
  const { merchant, descriptions, rawText } = maskedTextOf(reading);
  const fields = {
    ...figures,
    merchant,
    lineItems: lineItems.map((item, index) => ({
      ...item,
      // Reading a file again gives its lines the same ids, so a decision made offline still finds them.
      id: derivedId(`line ${index} ${item.amountCents}`, document.id),
      description: descriptions[index] ?? "",
    })),
  };
  return {
    ...applyFields(document, fields, doubtfulFields),
    datedAt: document.rawText === null ? now() : document.datedAt,
    foreign,
    isUnpaid,
    referenceHash: reference && keys.sign("invoice number", document.userId, reference),
    pageCount: reading.pageCount,
    pageRange: reading.laterParts.length > 0 ? { first: 1, last: reading.pageCount } : document.pageRange,
    layout: storableLayout(reading.layout, fields.lineItems),
    // It is true of the file, so of every invoice in it.
    holdsTfn: holdsTfn(reading.text) || holdsTfn(reading.laterText) || !!(document.pageRange && document.holdsTfn),
    rawText,
  };
}
