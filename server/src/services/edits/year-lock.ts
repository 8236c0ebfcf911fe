// An edit is always taken, since it may have waited offline. After the days for correcting, it unlocks nothing.
import { isCorrectable } from "@tax-receipts/core";
import { now } from "../../db/columns";
import type { Account } from "../accounts/account.service";
import type { StoredDocument } from "../documents/stored-document";
import { isLocked } from "../documents/visibility";

const chosenYears = ({ deductions }: StoredDocument) => deductions.flatMap(({ chosenFy }) => chosenFy ?? []);

export function withYearLock(account: Account, before: StoredDocument, after: StoredDocument): StoredDocument {
  const hasMoved = after.fy !== before.fy;
  if (!isLocked(account, before)) return hasMoved ? { ...after, staysLocked: false, datedAt: now() } : after;
  if (isCorrectable(before)) return after;
  const isMovedOut = (fy: number) => fy >= account.freeFy && !chosenYears(before).includes(fy);
  return { ...after, staysLocked: after.fy >= account.freeFy || chosenYears(after).some(isMovedOut) };
}
