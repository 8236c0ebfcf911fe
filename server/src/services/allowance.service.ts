// How much one user may store in a day. It is far above any taxpayer's need, and stops a stranger filling the disk.
import type { Context } from "../context";
import { ApiError } from "./api-error";
import { countHit, findHits } from "./rate-counter.service";

const DAY_MS = 86_400_000;
const KB = 1024;

/** Each has its own allowance, so that a flood of mail never stops its victim's uploads. */
type Way = "upload" | "mail" | "preview" | "split";

const keyOf = (way: Way, userId: string) => `${way} kilobytes ${userId}`;

export async function spendAllowance({ db }: Context, way: Way, userId: string, bytes: number): Promise<void> {
  await countHit(db, keyOf(way, userId), DAY_MS, Math.ceil(bytes / KB));
}

/** Zero while some of today's allowance is left. */
export async function secondsUntilAllowed({ db, settings }: Context, way: Way, userId: string): Promise<number> {
  const spent = await findHits(db, keyOf(way, userId));
  if (!spent || spent.hits < settings.DAILY_ALLOWANCE_MB * KB) return 0;
  return Math.max(Math.ceil((Date.parse(spent.resetsAt) - Date.now()) / 1000), 0);
}

export class AllowanceUsed extends ApiError {
  constructor(megabytes: number, seconds: number) {
    super(
      429,
      "allowance_used",
      `You have sent today's limit of ${megabytes} MB. More can be sent within a day.`,
      seconds,
    );
  }
}

export async function requireAllowance(context: Context, way: Way, userId: string): Promise<void> {
  const seconds = await secondsUntilAllowed(context, way, userId);
  if (seconds > 0) throw new AllowanceUsed(context.settings.DAILY_ALLOWANCE_MB, seconds);
}
