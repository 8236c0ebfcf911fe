import { isLockedYear, type Lodgement, priceYear, type Year, type YearChoices } from "@tax-receipts/core";
import { eq } from "drizzle-orm";
import { documents } from "../../db/schema/documents";
import type { Db } from "../../db/types";
import type { Account } from "../accounts/account.service";
import { needsSubscription } from "../api-error";
import { saveChoices } from "../records/record.service";
import { loadBooks } from "./books";

export const booksOf = (db: Db, account: Account) =>
  loadBooks(db, account.user.id, account.isSubscriber ? undefined : eq(documents.staysLocked, false));

export async function loadYear(db: Db, account: Account, fy: number): Promise<Year> {
  if (isLockedYear(account, fy)) throw needsSubscription();
  return priceYear(await booksOf(db, account), fy);
}

export async function showLodgement(db: Db, account: Account, fy: number): Promise<Lodgement> {
  const { totals, businessCents, incomeCents } = await loadYear(db, account, fy);
  const labels = Object.fromEntries(totals.map(({ category, cents }) => [category, cents]));
  return { labels, businessCents, incomeCents };
}

export async function chooseMethods(db: Db, account: Account, fy: number, choices: YearChoices): Promise<Lodgement> {
  if (isLockedYear(account, fy)) throw needsSubscription();
  await saveChoices(db, account.user.id, fy, choices);
  return showLodgement(db, account, fy);
}
