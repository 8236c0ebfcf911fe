// Judges what release 0.1 stored by today's rules. Each accepted figure stays until its owner takes the new one.
import { type Deduction, linesOf, priceDocument, priceYear } from "@tax-receipts/core";
import { and, eq, inArray, isNotNull, isNull, or } from "drizzle-orm";
import type { Context } from "../../context";
import { documents } from "../../db/schema/documents";
import type { Db } from "../../db/types";
import { loadAccount, taxpayerOf } from "../accounts/account.service";
import { now } from "../../db/columns";
import { tellKind } from "../document-kinds";
import { suggestAgain } from "../analysis/suggestions";
import { type Ledger, withLedger } from "../documents/ledger";
import { selectDocuments, type StoredDocument } from "../documents/stored-document";
import { loadBooks } from "../years/books";
import { learnHabits } from "./habits";

/** Few enough that the embedded database keeps nobody else waiting. */
const BATCH_SIZE = 10;

const isUnjudged = and(
  isNull(documents.things),
  eq(documents.deleted, false),
  or(isNotNull(documents.rawText), isNotNull(documents.totalCents)),
);

export async function queueUpgrades({ db, jobs }: Context): Promise<void> {
  const owners = await db.selectDistinct({ userId: documents.userId }).from(documents).where(isUnjudged);
  for (const { userId } of owners) await jobs.add(db, "upgrade-documents", { userId });
}

async function inBatches(
  db: Db,
  userId: string,
  ids: string[],
  step: (ledger: Ledger, document: StoredDocument) => Promise<unknown>,
) {
  for (let start = 0; start < ids.length; start += BATCH_SIZE) {
    await withLedger(db, userId, async (ledger) => {
      const batch = await selectDocuments(
        ledger.tx,
        userId,
        inArray(documents.id, ids.slice(start, start + BATCH_SIZE)),
      );
      for (const document of batch) if (!document.deleted) await step(ledger, document);
    });
  }
}

/** Income protection has a label of its own now, and seminars before 2023–24 were at D5. */
function withTodaysLabel(deduction: Deduction, suggested: Deduction[]): Deduction {
  const same = suggested.find((other) => !other.carried && linesOf(other).join() === linesOf(deduction).join());
  const move = `${deduction.category} to ${same?.category}`;
  const wasMislabelled = move === "D5 to D15" || (move === "D4 to D5" && deduction.fy < 2023);
  return same && wasMislabelled ? { ...deduction, category: same.category, reason: same.reason } : deduction;
}

async function judgeAfresh(ledger: Ledger, stored: StoredDocument) {
  if (stored.things) return;
  const account = await loadAccount(ledger.tx, ledger.userId);
  const taxpayer = taxpayerOf(account);
  const { kind, statementFy } = tellKind(stored.rawText ?? "", stored, account.profile?.abn ?? null);
  const datedAt = statementFy === null ? stored.datedAt : now();
  const isUsers = stored.editedFields.includes("kind");
  const document = isUsers ? stored : { ...stored, kind, readKind: kind, statementFy, datedAt };
  const afresh = await suggestAgain(ledger.tx, { ...document, deductions: [] }, taxpayer);
  const deductions = document.deductions.map((deduction) => withTodaysLabel(deduction, afresh.deductions));
  await ledger.save(await suggestAgain(ledger.tx, { ...document, deductions }, taxpayer));
}

/** The ids of the deductions whose earlier figure today's rules do not bear out. */
async function changedClaims(db: Db, userId: string) {
  const books = await loadBooks(db, userId);
  const held = books.documents.filter(({ deductions }) => deductions.some(({ earlierFigure }) => earlierFigure));
  const years = new Set(held.flatMap(({ deductions }) => deductions.flatMap((one) => one.earlierFigure?.fy ?? [])));
  const issues = [...years].flatMap((fy) => priceYear(books, fy).issues);
  const changedIds = new Set(
    issues.flatMap(({ code, deductionIds }) => (code === "rule-change" && deductionIds) || []),
  );
  const oldestFirst = held.sort((a, b) => a.createdAt.localeCompare(b.createdAt));
  return { documentIds: oldestFirst.map(({ id }) => id), changedIds };
}

export async function upgradeDocuments({ db }: Context, userId: string): Promise<void> {
  const unjudged = await db
    .select({ id: documents.id })
    .from(documents)
    .where(and(eq(documents.userId, userId), isUnjudged));
  const ids = unjudged.map(({ id }) => id);
  await inBatches(db, userId, ids, judgeAfresh);

  // A figure that has not changed needs no holding, and can then follow a later refund at once.
  const { documentIds, changedIds } = await changedClaims(db, userId);
  await inBatches(db, userId, documentIds, async (ledger, document) => {
    for (const deduction of document.deductions) {
      if (deduction.earlierFigure) await learnHabits(ledger, document, deduction);
    }
    const deductions = document.deductions.map((one) =>
      changedIds.has(one.id) ? one : { ...one, earlierFigure: null },
    );
    await ledger.save({ ...document, ...priceDocument({ ...document, deductions }) });
  });
}
