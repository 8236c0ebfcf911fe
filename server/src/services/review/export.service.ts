// An export is worked out on request and not stored: any edit would outdate it.
import { randomUUID } from "node:crypto";
import {
  type Books,
  buildReport,
  choicesFor,
  claimRows,
  type ExportInput,
  type ExportJob,
  sydneyDate,
} from "@tax-receipts/core";
import type { Db } from "../../db/types";
import { type Account, requireSubscriber, taxpayerOf } from "../accounts/account.service";
import { occupations } from "../tax-data";
import { pricedBooks } from "../years/books";

/** As the user gave them for that year, and not the nearest that we have rules for. */
function occupationNames(account: Account, { records }: Books, fy: number): string[] {
  const work = choicesFor(records, fy).work ?? taxpayerOf(account);
  const nameOf = (id: string) =>
    (id === "other" && work.occupationOther) || (occupations.find((one) => one.id === id)?.name ?? id);
  return [...new Set([work.occupation, work.secondOccupation].flatMap((id) => (id ? nameOf(id) : [])))];
}

export async function exportYear(db: Db, account: Account, { fy, format, unsent }: ExportInput): Promise<ExportJob> {
  requireSubscriber(account);
  const { books, year } = await pricedBooks(db, account, fy);
  const taxpayer = {
    email: account.user.email,
    abn: account.profile?.abn,
    employmentType: taxpayerOf(account).employmentType,
    occupations: occupationNames(account, books, fy),
  };
  const built = buildReport({ books, year, taxpayer, today: sydneyDate(), unsent, isForPack: format === "zip" });
  return { id: randomUUID(), fy, format, status: "ready", rows: claimRows(year), ...built };
}
