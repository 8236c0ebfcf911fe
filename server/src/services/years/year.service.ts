import { isLockedYear, type Lodgement, type Year, type YearChoices } from "@tax-receipts/core";
import type { Db } from "../../db/types";
import type { Account } from "../accounts/account.service";
import { needsSubscription } from "../api-error";
import { saveChoices } from "../records/record.service";
import { pricedBooks } from "./books";

export { booksOf } from "./books";

export async function loadYear(db: Db, account: Account, fy: number): Promise<Year> {
  if (isLockedYear(account, fy)) throw needsSubscription();
  return (await pricedBooks(db, account, fy)).year;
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
