import { hasAmount, type Heading, type Row, rowText } from "./rows";

const HEADER_LINE =
  /^\*?(from|date|sent|subject|to|b?cc|reply[- ]to|attachments|importance|organi[sz]ation) ?:\*? ?(.*)/is;
const ATTRIBUTION = /^On (.{6,60}\d:\d\d(?::\d\d)?(?: ?[ap]m)?(?: [A-Z]{3,4}| [+-]\d{4})?),? (.{3,200}) wrote:$/i;
const FORWARD_SUBJECT = /^(?:\[[^\]]{0,30}\] ?)?\[?(?:fwd?|forward) ?:/i;
const FORWARD_MARKER = /forwarded message/i;
const MAX_FORWARDS = 10;
const MAX_NOTE_ROWS = 300;

interface Quote {
  heading: Heading;
  start: number;
  end: number;
}

/** The header lines that mail programs put above a quoted mail, in any order. A long one may wrap once. */
function readHeaderBlock(lines: string[], start: number): Quote | undefined {
  const fields = new Map<string, string>();
  let end = start;
  let last = "";
  for (let index = start; index <= end + (last ? 1 : 0); index++) {
    const [, label, value = ""] = HEADER_LINE.exec(lines[index] ?? "") ?? [];
    if (!label) continue;
    const field = label.toLowerCase().replace("sent", "date");
    if (fields.has(field)) break;
    if (index > end) fields.set(last, `${fields.get(last)} ${lines[end]}`.trim());
    fields.set(field, value);
    [last, end] = [field, index + 1];
  }
  // A ticket or a ride has a From, a To and a Date too, but no Subject.
  if (!fields.has("from") || !fields.has("subject")) return undefined;
  const from = fields
    .get("from")
    ?.replace(/\[mailto:([^\]]{1,254})\]/, "<$1>")
    .replace(/<mailto:[^>]{1,254}>/, "");
  return { heading: { from, date: fields.get("date"), subject: fields.get("subject") }, start, end };
}

function findQuote(lines: string[], subject: string): Quote | undefined {
  for (const [start, line] of lines.entries()) {
    const [, date, from] = ATTRIBUTION.exec(line) ?? [];
    if (from)
      return { heading: { from, date, subject: subject.replace(FORWARD_SUBJECT, "").trim() }, start, end: start + 1 };
    const block = readHeaderBlock(lines, start);
    if (block) return block;
  }
  return undefined;
}

/**
 * The mail inside an inline forward, without the forwarder's note and signature. A reply quotes earlier mail in the same
 * way, so text with amounts is given up only for a forwarded mail that has amounts of its own.
 */
export function findOriginal(heading: Heading, rows: Row[], forwards = 0): { heading: Heading; rows: Row[] } {
  const subject = heading.subject ?? "";
  const lines = rows.slice(0, MAX_NOTE_ROWS).map(rowText);
  const quote = forwards < MAX_FORWARDS && findQuote(lines, subject);
  if (!quote) return { heading, rows };

  const [note, quoted] = [rows.slice(0, quote.start), rows.slice(quote.end)];
  const isForward =
    FORWARD_SUBJECT.test(subject) || lines.slice(0, quote.start).some((line) => FORWARD_MARKER.test(line));
  const isOriginal = hasAmount(note) ? isForward && hasAmount(quoted) : isForward || hasAmount(quoted);
  return isOriginal ? findOriginal(quote.heading, quoted, forwards + 1) : { heading, rows };
}
