// The first release masked stored text at the gate's strength, and did not look for a TFN. This reads those files again.
import { holdsTfn, MASK, merchantKeyOf, sydneyDate } from "@tax-receipts/core";
import { and, isNotNull, isNull, sql } from "drizzle-orm";
import type { Context } from "../../context";
import { documents } from "../../db/schema/documents";
import { AnalysisError } from "../analysis-error";
import { ApiError } from "../api-error";
import { loadFile } from "../documents/file.service";
import { unlessAccountDeleted, withLedger } from "../documents/ledger";
import { findDocument, fromRow, type StoredDocument } from "../documents/stored-document";
import type { Reading } from "../reading/types";
import { maskedTextOf } from "./apply-reading";

const BUSY_WAIT_SECONDS = 30;

const isUnsearched = and(isNull(documents.holdsTfn), isNotNull(documents.rawText));

/** Whether the mask could have made `damaged` of `whole`. */
function isSourceOf(damaged: string, whole: string): boolean {
  const [first = "", ...rest] = damaged.split(MASK);
  const last = rest.pop() ?? "";
  let at = first.length;
  for (const part of rest) {
    const found = whole.indexOf(part, at + 1);
    if (found < 0) return false;
    at = found + part.length;
  }
  const taken = whole.slice(first.length, whole.length - last.length);
  return whole.startsWith(first) && whole.endsWith(last) && at < whole.length - last.length && /\d/.test(taken);
}

/** Only words come back. Today's reader may find other figures and lines, and those are not taken. */
function withTextRestored(document: StoredDocument, reading: Reading): StoredDocument {
  const { merchant, descriptions, rawText } = maskedTextOf(reading);
  const cells = rawText.split(/\n| {2}/);
  const restored = new Map<string, string>();

  function restore(damaged: string, readToday: string[]): string {
    if (!damaged.includes(MASK)) return damaged;
    const sources = (texts: string[]) => [...new Set(texts.filter((text) => isSourceOf(damaged, text)))];
    const [only, another] = sources(readToday).length ? sources(readToday) : sources(cells);
    if (!only || another) return damaged;
    restored.set(damaged, only);
    return only;
  }

  const isTyped = (field: "merchant" | "lineItems") => document.editedFields.includes(field);
  const name =
    document.merchant && !isTyped("merchant") ? restore(document.merchant, [merchant ?? ""]) : document.merchant;
  const lineItems = document.lineItems.map((item) => {
    const atThatPrice = descriptions.filter((_, at) => reading.fields.lineItems[at]?.amountCents === item.amountCents);
    return isTyped("lineItems") ? item : { ...item, description: restore(item.description, atThatPrice) };
  });
  // A label lists descriptions, with commas and "and" between them.
  const relabelled = (label: string) =>
    restored.get(label) ??
    label
      .split(/(, | and )/)
      .map((part) => restored.get(part) ?? part)
      .join("");
  const deductions = document.deductions.map((own) => ({ ...own, label: relabelled(own.label) }));
  return { ...document, merchant: name, merchantKey: merchantKeyOf(name), lineItems, deductions, rawText };
}

/** Null when the mask took nothing, or the file can no longer be read. */
async function readAgain(context: Context, document: StoredDocument): Promise<Reading | null> {
  if (!document.rawText?.includes(MASK)) return null;
  try {
    // Naming the pages keeps a file of several invoices in one piece, as the first release read it.
    const pageRange = document.pageRange ?? { first: 1, last: document.pageCount ?? 1 };
    return await context.reader.read({ ...(await loadFile(context, document)), pageRange }, sydneyDate());
  } catch (error) {
    if (error instanceof AnalysisError || error instanceof ApiError) return null;
    throw error;
  }
}

export async function queueTextRestoring({ db, jobs }: Context): Promise<void> {
  const [due] = await db.select({ id: documents.id }).from(documents).where(isUnsearched).limit(1);
  if (due) await jobs.add(db, "restore-text", {});
}

/** The `restore-text` job. It does one document, and gives way while any new one waits to be read. */
export async function restoreText(context: Context): Promise<void> {
  const { db, jobs } = context;
  if (await db.$count(documents, sql`${documents.status} = 'uploaded'`)) {
    return jobs.add(db, "restore-text", {}, { startAfter: BUSY_WAIT_SECONDS });
  }
  const [due] = (await db.select().from(documents).where(isUnsearched).limit(1)).map(fromRow);
  if (!due) return;
  const reading = await readAgain(context, due);
  const saved = withLedger(db, due.userId, async ({ tx, save }) => {
    const document = await findDocument(tx, due.userId, due.id);
    if (!document || document.rawText === null || document.holdsTfn !== null) return;
    const restored = reading ? withTextRestored(document, reading) : document;
    await save({ ...restored, holdsTfn: holdsTfn(reading?.text ?? document.rawText) });
  });
  await unlessAccountDeleted(saved);
  await queueTextRestoring(context);
}
