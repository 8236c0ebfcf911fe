// A report is worked out on request and not stored: any edit would outdate it.
import { randomUUID } from "node:crypto";
import { type AuditReport, priceYear } from "@tax-receipts/core";
import { now } from "../../db/columns";
import type { Db } from "../../db/types";
import { type Account, requireSubscriber, taxpayerOf } from "../accounts/account.service";
import { benchmarkCents } from "../tax-data";
import { booksOf } from "../years/year.service";
import { scoreYear } from "./audit";

export async function auditYear(db: Db, account: Account, fy: number): Promise<AuditReport> {
  requireSubscriber(account);
  const books = await booksOf(db, account);
  const result = scoreYear(priceYear(books, fy), books.documents, (category) =>
    benchmarkCents(taxpayerOf(account), category),
  );
  return { id: randomUUID(), fy, ...result, createdAt: now() };
}
