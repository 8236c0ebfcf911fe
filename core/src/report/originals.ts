// Numbers the documents that a report rests on.
import { FILE_EXTENSIONS } from "../files";
import { effectiveDate } from "../financial-year";
import type { Document } from "../schemas/document";
import type { Original } from "../schemas/report";
import type { Claim, Note } from "../year/types";
import { field, tableOf } from "./tables";

/** Short enough that a name in any script fits a file system's 255 bytes. */
const MAX_MERCHANT_LETTERS = 40;

/** Each document with its number from 1, by its id and in that order. */
export type Numbering = ReadonlyMap<string, { number: number; document: Document }>;

/** Identical items have rows of their own, and naming each beside every other would grow as their square. */
export const evidenceFor = ({ code, documentIds = [] }: Note) => (code === "identical" ? [] : documentIds);

/** Claims come first, in the order of their rows. Then come the refunds and copies that their notes name. */
export function numberDocuments(claims: Claim[], documents: readonly Document[]): Numbering {
  const byId = new Map(documents.map((document) => [document.id, document]));
  const own = claims.flatMap(({ document }) => document?.id ?? []);
  const named = claims.flatMap(({ notes }) => notes.flatMap(evidenceFor));
  const found = [...new Set([...own, ...named])].flatMap((id) => byId.get(id) ?? []);
  return new Map(found.map((document, index) => [document.id, { number: index + 1, document }]));
}

export const numberField = <Item>(numbering: Numbering, claimOf: (item: Item) => Claim) =>
  field.number<Item>("Receipt no.", (item) => numbering.get(claimOf(item).document?.id ?? "")?.number, { width: 9 });

/** "Receipt 3, 7", or nothing where none has a number. */
export function receiptNumbers(numbering: Numbering, documentIds: string[]): string {
  const numbers = documentIds.flatMap((id) => numbering.get(id)?.number ?? []).sort((a, b) => a - b);
  return numbers.length ? `Receipt ${numbers.join(", ")}` : "";
}

function pagesOf({ pageRange }: Document): string {
  if (!pageRange) return "";
  const { first, last } = pageRange;
  return first === last ? ` (page ${first})` : ` (pages ${first}-${last})`;
}

/** Only a merchant's letters and digits are kept, so no name can hold a path. */
export function originalFileName(document: Document): string {
  const words = (document.merchant ?? "").replace(/[^\p{L}\p{M}\p{N}]+/gu, " ").trim();
  const who = [...words].slice(0, MAX_MERCHANT_LETTERS).join("").trim() || "Receipt";
  return `${who} ${effectiveDate(document)}${pagesOf(document)}.${FILE_EXTENSIONS[document.mimeType]}`;
}

/** Padded, so that a folder sorts as the report does. */
const numberedName = (numbering: Numbering, number: number, document: Document) =>
  `${String(number).padStart(Math.max(3, String(numbering.size).length), "0")} ${originalFileName(document)}`;

export const originalsOf = (numbering: Numbering): Original[] =>
  [...numbering.values()].map(({ number, document }) => ({
    documentId: document.id,
    fileName: numberedName(numbering, number, document),
    isStored: document.sha256 !== null,
    holdsTfn: document.holdsTfn === true,
  }));

export const originalsTable = (numbering: Numbering) =>
  tableOf(
    "Originals",
    [...numbering.values()],
    [
      field.number("Receipt no.", ({ number }) => number),
      field.text("File", ({ number, document }) => numberedName(numbering, number, document), { width: 60 }),
      field.date("Date", ({ document }) => document.docDate),
      field.text("Merchant", ({ document }) => document.merchant),
      field.text("Refund", ({ document }) => (document.isRefund ? "Yes" : null), { width: 8 }),
      field.money("Receipt total", ({ document }) => document.totalCents),
    ],
  );
