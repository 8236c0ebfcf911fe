// Forwards and replies: which of the mails in one body tells of the purchase.
import { findPurchaseSigns } from "../../document-kinds/purchase-signs";
import { amountsIn, toLines } from "../../document-kinds/wording";
import { hasAmount, type Heading, type Row, rowMeaning } from "../body/rows";
import { LIMITS } from "../limits";
import { findQuotedHeader, MAX_NOTE_ROWS, type QuotedHeader, withHeadersUnfolded } from "./quoted-header";

export interface Original {
  /** The mail to show, with all that it quotes. */
  heading: Heading;
  rows: Row[];
  /** The rows that tell of the purchase. */
  ownRows: Row[];
  /** Who sold, and when they said so. Empty when only a forwarder is known. */
  seller: Omit<Heading, "subject">;
  /** Another mail in the thread gives a figure that may be the right one. */
  isDisputed: boolean;
}

const FORWARD_SUBJECT = /^(?:\[[^\]]{0,30}\] ?)?\[?(?:fwd?|forward) ?: ?/i;
const REPLY_SUBJECT = /^(?:\[[^\]]{0,30}\] ?)?re ?:/i;
const FORWARD_MARKER = /forwarded message/i;
const PAYMENT = /\b(?:paid|charged|received|refunded|receipt)\b/i;

const signsIn = (rows: Row[]) => findPurchaseSigns(toLines(rows.map(rowMeaning).join("\n")));

const tellsOfPayment = (rows: Row[]) =>
  signsIn(rows).hasTotal || rows.some((row) => PAYMENT.test(rowMeaning(row)) && hasAmount([row]));

function isReceipt(rows: Row[]): boolean {
  const { isTitled, isPaid, isTendered } = signsIn(rows);
  return hasAmount(rows) && (isTitled || isPaid || isTendered);
}

function givesNewAmount(note: Row[], quoted: Row[]): boolean {
  const amountsOf = (rows: Row[]) => rows.flatMap((row) => amountsIn(rowMeaning(row)));
  const known = new Set(amountsOf(quoted));
  return amountsOf(note).some((cents) => !known.has(cents));
}

/** Where the quoted lines are marked, the writer's own may also stand between and below them. */
function partAt(rows: Row[], { start, end }: QuotedHeader): { note: Row[]; quoted: Row[] } {
  const [above, below] = [rows.slice(0, start), rows.slice(end)];
  const isMarked = below.find((row) => row.cells.length > 0)?.isQuoted && !above.some((row) => row.isQuoted);
  if (!isMarked) return { note: above, quoted: below };
  const isOwn = (row: Row) => !row.isQuoted && row.cells.length > 0;
  // A mail inside this one is quoted no more than the rest of it.
  const quoted = below.filter((row) => !isOwn(row)).map((row) => ({ ...row, isQuoted: false }));
  return { note: [...above, ...below.filter(isOwn)], quoted };
}

function withoutHeader(heading: Heading, rows: Row[]): Original {
  const subject = heading.subject ?? "";
  const unquoted = rows.filter((row) => !row.isQuoted);
  const ownRows = REPLY_SUBJECT.test(subject) && tellsOfPayment(unquoted) ? unquoted : rows;
  return { heading, rows, ownRows, seller: FORWARD_SUBJECT.test(subject) ? {} : heading, isDisputed: false };
}

/** A forward gives each mail inside it, without the forwarder's note. A reply that tells of a payment speaks for itself. */
export function findOriginals(heading: Heading, body: Row[], forwards = 0): Original[] {
  const subject = heading.subject ?? "";
  const innerSubject = subject.replace(FORWARD_SUBJECT, "");
  const rows = withHeadersUnfolded(body, innerSubject);
  const header = findQuotedHeader(rows, innerSubject);
  if (!header) return [withoutHeader(heading, rows)];
  if (forwards >= LIMITS.orders) return [{ ...withoutHeader(heading, rows), isDisputed: true }];

  const { note, quoted } = partAt(rows, header);
  const findInner = () => findOriginals(header.heading, quoted, forwards + 1);
  // A forwarded receipt that answers nothing quotes nothing, so what follows it is the next mail in a batch.
  const standsAlone = forwards > 0 && !FORWARD_SUBJECT.test(subject) && !REPLY_SUBJECT.test(subject);
  if (standsAlone && tellsOfPayment(note) && tellsOfPayment(quoted)) {
    const own = note.filter((row) => !FORWARD_MARKER.test(rowMeaning(row)));
    return [withoutHeader(heading, own), ...findInner()];
  }

  const isForward =
    FORWARD_SUBJECT.test(subject) || note.slice(0, MAX_NOTE_ROWS).some((row) => FORWARD_MARKER.test(rowMeaning(row)));
  const noteSpeaks = hasAmount(quoted)
    ? tellsOfPayment(note) && !(isForward && isReceipt(quoted))
    : hasAmount(note) || !isForward;
  if (!noteSpeaks) {
    // "Sorry, that should be $180" may correct the invoice below it.
    const mayCorrect = (!isForward || tellsOfPayment(note)) && givesNewAmount(note, quoted);
    return findInner().map((inner) =>
      mayCorrect ? { ...inner, rows: [...note, ...inner.rows], isDisputed: true } : inner,
    );
  }

  // Whoever sent the prices is the seller, also when it is the buyer who answers that they have paid.
  const quotesSeller = isForward || signsIn(quoted).hasTotal;
  const seller = { from: quotesSeller ? header.heading.from : heading.from, date: heading.date };
  // A forwarder's "paid $450" over an order for $600 may be right, or may be their share of it.
  const isDisputed = isReceipt(quoted) || (isForward && hasAmount(quoted));
  return [{ heading, rows, ownRows: note, seller, isDisputed }];
}
