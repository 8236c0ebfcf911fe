import { fySpan, type Profile, type ProfileInput, selectableYears } from "@tax-receipts/core";
import type { Context } from "../../context";
import { profiles } from "../../db/schema/accounts";
import { reexamineInvoices } from "../analysis/apply-kind";
import { rejudgePending } from "../analysis/rejudging";
import { invalidValue, notFound } from "../api-error";
import { withLedger } from "../documents/ledger";
import { isOccupation } from "../tax-data";
import { type Account, loadAccount, taxpayerOf } from "../accounts/account.service";

export function requireProfile({ profile }: Account): Profile {
  if (!profile) throw notFound("profile");
  return profile;
}

export async function saveProfile({ db, jobs }: Context, account: Account, input: ProfileInput): Promise<Profile> {
  if (!isOccupation(input.occupation)) throw invalidValue("Choose an occupation from the list.");
  const years = selectableYears();
  if (!years.includes(input.currentFy)) {
    throw invalidValue(`The financial year must be ${years.map(fySpan).join(" or ")}.`);
  }

  const userId = account.user.id;
  const values = {
    ...input,
    userId,
    secondOccupation: input.secondOccupation ?? null,
    abn: input.abn ?? null,
    occupationOther: (input.occupation === "other" && input.occupationOther) || null,
  };
  const before = taxpayerOf(account);
  return withLedger(db, userId, async (ledger) => {
    await ledger.tx.insert(profiles).values(values).onConflictDoUpdate({ target: profiles.userId, set: values });
    const fields = ["occupation", "occupationOther", "employmentType"] as const;
    if (fields.some((field) => before[field] !== values[field])) await rejudgePending(jobs, ledger);
    const saved = await loadAccount(ledger.tx, userId);
    const oldAbn = account.profile?.abn ?? null;
    if (oldAbn !== values.abn) await reexamineInvoices(ledger, saved, oldAbn);
    return requireProfile(saved);
  });
}
