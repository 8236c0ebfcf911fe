import words from "../../../data/reading/status.json";
import { sizeOf, withRole, type MoneyEntry } from "./sums/entries";
import type { Sums } from "./sums/reconcile";
import type { Total } from "./sums/total";
import type { Line } from "./text/lines";
import { containing, phrase } from "./text/words";

const REFUND_TITLE = new RegExp(
  String.raw`^\W*(?:tax invoice[ :-]+|${phrase(words.refundTitles)}[ /-]+)?${phrase(words.refundTitles)}(?:[ :/-]*(?:tax invoice|invoice|receipt|credit|docket|slip|voucher|advice|notice|notification|transaction|copy|no|number|date)\b)?[\W\d]*(?:[a-z]{1,3}-?\d[\w-]*)?$`,
  "i",
);
/** With anything beside them, these are a journey or a hire's end. */
const BARE_REFUND_TITLE = /^\W*(?:RETURN|REVERSAL)\W*$/;
const MAX_TITLE_ROW = 8;
const ANNOUNCES_REFUND = containing(words.refundAnnouncements);
const CONDITION = /\b(?:if|once|when|until|unless|no|not|policy)\b/i;
const ASKS_FOR_PAYMENT = containing(words.asksForPayment);
const PAID_STAMP = new RegExp(`^\\W*${phrase(words.paidStamps)}\\W*$`, "i");

const hasCell = (lines: Line[], pattern: RegExp) =>
  lines.some(({ cells }) => cells.some(({ text }) => pattern.test(text)));

const isBill = (entries: MoneyEntry[]) =>
  entries.some(({ role, concepts }) => role === "newCharges" || (role === "aside" && concepts.has("balance")));

/** Told by the total, the title or a sentence that announces it. The small print of any receipt speaks of refunds. */
export function isRefund(lines: Line[], { entries, total }: Sums, mailSubject = ""): boolean {
  const [named] = total?.entries ?? [];
  // A bill's negative balance is credit on the account, and no money came back.
  const isTurnedTotal = named && named.cents < 0 && named.role !== "payment" && !isBill(entries);
  const isPaidBack = total?.entries.some(({ concepts, isPlain }) => concepts.has("refund") && isPlain);
  const wasPaid = total?.entries.some(
    ({ role, concepts, cents }) => role === "payment" && !concepts.has("refund") && cents > 0 && concepts.has("paid"),
  );
  if (isTurnedTotal || named?.concepts.has("refund") || (isPaidBack && !wasPaid)) return true;

  const priced = new Set(entries.filter(({ isInProse }) => !isInProse).map(({ line }) => line));
  const head = lines.filter((line) => !priced.has(line) && (!named || line.row < named.line.row));
  const announces = (text: string) => ANNOUNCES_REFUND.test(text) && !CONDITION.test(text);
  return (
    hasCell(head, REFUND_TITLE) ||
    head.some(({ text, row }) => row < MAX_TITLE_ROW && BARE_REFUND_TITLE.test(text)) ||
    head.some(({ text }) => announces(text)) ||
    announces(mailSubject) ||
    REFUND_TITLE.test(mailSubject)
  );
}

export function isUnpaid(lines: Line[], entries: MoneyEntry[], total: Total | null): boolean {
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
