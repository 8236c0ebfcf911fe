// Reports and exports are worked out on request and not stored: any edit would outdate them.
import { randomUUID } from "node:crypto";
import { type AuditReport, claimRows, claimsIn, type ExportInput, type ExportJob } from "@tax-receipts/core";
import { now } from "../../db/columns";
import type { Db } from "../../db/types";
import { type Account, requireSubscriber, taxpayerOf } from "../accounts/account.service";
import { hasDeduction, selectDocuments } from "../documents/stored-document";
import { benchmarkCents } from "../tax-data";
import { scoreClaims } from "./audit";

export async function claimedDocuments(db: Db, userId: string, fy: number) {
  const decided = await selectDocuments(db, userId, hasDeduction({ userDecision: "accepted", fy }));
  return decided.filter((document) => claimsIn(document, fy).length > 0);
}

export async function auditYear(db: Db, account: Account, fy: number): Promise<AuditReport> {
  requireSubscriber(account);
  const documents = await claimedDocuments(db, account.user.id, fy);
  const result = scoreClaims(documents, fy, (category) => benchmarkCents(taxpayerOf(account), category));
  return { id: randomUUID(), fy, ...result, createdAt: now() };
}

export async function exportYear(db: Db, account: Account, { fy, format }: ExportInput): Promise<ExportJob> {
  requireSubscriber(account);
  const rows = claimRows(await claimedDocuments(db, account.user.id, fy), fy);
  return { id: randomUUID(), fy, format, status: "ready", rows };
}
