import words from "../../../data/reading/status.json";
import { sizeOf, withRole, type Entry } from "./sums/entries";
import type { Total } from "./sums/total";
import type { Line } from "./text/lines";
import { containing, phrase } from "./text/words";

const REFUND_TITLE = new RegExp(
  String.raw`^\W*(?:tax invoice[ :-]+)?${phrase(words.refundTitles)}(?:[ :-]*(?:tax invoice|no|number|date)\b)?[\W\d]*(?:[a-z]{1,3}-?\d[\w-]*)?$`,
  "i",
);
const ASKS_FOR_PAYMENT = containing(words.asksForPayment);
const PAID_STAMP = new RegExp(`^\\W*${phrase(words.paidStamps)}\\W*$`, "i");

const hasCell = (lines: Line[], pattern: RegExp) =>
  lines.some(({ cells }) => cells.some(({ text }) => pattern.test(text)));

/** Told by the title or the total. The small print of any receipt speaks of refunds. */
export function isRefund(lines: Line[], entries: Entry[], total: Total | null): boolean {
  const [named] = total?.entries ?? [];
  if (named && named.role !== "payment" && (named.cents < 0 || named.concepts.has("refund"))) return true;
  const priced = new Set(entries.map(({ line }) => line));
  return hasCell(
    lines.filter((line) => !priced.has(line) && (!named || line.row < named.line.row)),
    REFUND_TITLE,
  );
}

export function isUnpaid(lines: Line[], entries: Entry[], total: Total | null): boolean {
  if (!total) return false;
  const balances = entries.filter(({ role, concepts }) => role === "due" || (role === "total" && concepts.has("due")));
  // A bill's summary shows the payment of the bill before it, above this one's total.
  const totalAt = total.entries[0]?.at ?? 0;
  const isPaid =
    total.entries.some(({ role, concepts }) => role === "total" && concepts.has("paid")) ||
    withRole(entries, "payment").some(
      (payment) => payment.at > totalAt && sizeOf(payment) >= Math.min(total.cents, balances.at(-1)?.cents ?? Infinity),
    ) ||
    balances.at(-1)?.cents === 0 ||
    hasCell(
      lines.filter(({ cells }) => cells.length === 1),
      PAID_STAMP,
    );
  return !isPaid && (balances.length > 0 || lines.some(({ text }) => ASKS_FOR_PAYMENT.test(text)));
}
