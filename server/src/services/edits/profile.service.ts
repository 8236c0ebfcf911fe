import { fySpan, type Profile, type ProfileInput, recordFieldsSchema, selectableYears } from "@tax-receipts/core";
import { and, eq, lt } from "drizzle-orm";
import type { Context } from "../../context";
import { profiles } from "../../db/schema/accounts";
import { documents } from "../../db/schema/documents";
import { reexamineInvoices } from "../analysis/apply-kind";
import { rejudgePending } from "../analysis/rejudging";
import { invalidValue, notFound } from "../api-error";
import { type Ledger, withLedger } from "../documents/ledger";
import { yearRecord } from "../records/record.service";
import { writeRecord } from "../records/stored-record";
import { isOccupation } from "../tax-data";
import { type Account, loadAccount, taxpayerOf } from "../accounts/account.service";

export function requireProfile({ profile }: Account): Profile {
  if (!profile) throw notFound("profile");
  return profile;
}

const WORK_FIELDS = ["occupation", "occupationOther", "secondOccupation"] as const;

/** Earlier years that the user has receipts in keep the occupations that they had then. */
async function rememberWork(ledger: Ledger, profile: Profile, currentFy: number) {
  const { occupation, occupationOther, secondOccupation = null } = profile;
  const isEarlier = and(eq(documents.userId, ledger.userId), lt(documents.fy, currentFy));
  for (const { fy } of await ledger.tx.selectDistinct({ fy: documents.fy }).from(documents).where(isEarlier)) {
    const year = await yearRecord(ledger.tx, ledger.userId, fy);
    const work = year.work ?? { occupation, occupationOther, secondOccupation };
    await writeRecord(ledger, year.id, recordFieldsSchema.parse({ ...year, work }));
  }
}

export async function saveProfile({ db, jobs }: Context, account: Account, input: ProfileInput): Promise<Profile> {
  if (![input.occupation, input.secondOccupation ?? input.occupation].every(isOccupation))
    throw invalidValue("Choose an occupation from the list.");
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
    const hasNewWork = WORK_FIELDS.some((field) => (before[field] ?? null) !== values[field]);
    if (hasNewWork && account.profile) await rememberWork(ledger, account.profile, input.currentFy);
    if (hasNewWork || before.employmentType !== values.employmentType) await rejudgePending(jobs, ledger);
    const saved = await loadAccount(ledger.tx, userId);
    const oldAbn = account.profile?.abn ?? null;
    if (oldAbn !== values.abn) await reexamineInvoices(ledger, saved, oldAbn);
    return requireProfile(saved);
  });
}
