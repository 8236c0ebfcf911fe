// The lines that mail programs put above a forwarded or quoted mail.
import { datesIn } from "../../fields/text/dates";
import { type Heading, lineToRow, type Row, rowText } from "../body/rows";

export interface QuotedHeader {
  heading: Heading;
  /** The header is `rows.slice(start, end)`. */
  start: number;
  end: number;
}

const HEADER_LINE =
  /^\*?(from|date|sent|subject|to|b?cc|reply[- ]to|attachments|importance|organi[sz]ation) ?:\*? ?(.*)/is;
const ATTRIBUTION = /^On (.{6,260}?),? ?wrote:$/i;
/** An attribution's date ends with its time, or else with its year. */
const DATE_ENDS = [/\d:\d\d(?::\d\d)?(?: ?[ap]m)?(?: (?:UTC|GMT\S*|[A-Z]{2,3}T|[+-]\d{4}))?,? /i, /20\d\d,? /];
const RUN_TOGETHER = /From: ?.{3,300}?(?:Sent|Date): .{0,400}?Subject: |From: ?.{3,300}?Subject: .{0,400}?Date: /;
const BEFORE_LABEL = /(?=(?:From|(?<!Reply-)To|Reply-To|Cc|Sent|Date|Subject): )/;
const MAX_HEADER_FIELDS = 8;
/** A note above a quoted mail is no longer. */
export const MAX_NOTE_ROWS = 300;

const dateIn = (text = "") => datesIn(text.slice(0, 100))[0]?.date ?? undefined;

/** Yahoo's plain text runs a header's lines into one, and may run the body on after the subject. */
export function withHeadersUnfolded(rows: Row[], subject: string): Row[] {
  return rows.flatMap((row, index) => {
    if (index >= MAX_NOTE_ROWS || !RUN_TOGETHER.test(rowText(row).slice(0, 2000))) return row;
    const pieces = row.cells.join("\t").split(BEFORE_LABEL);
    const fields = [...pieces.slice(0, MAX_HEADER_FIELDS), pieces.slice(MAX_HEADER_FIELDS).join("")];
    const subjectLine = `Subject: ${subject}`;
    const lines = fields.flatMap((line) =>
      subject && line.startsWith(subjectLine) ? [subjectLine, line.slice(subjectLine.length)] : line,
    );
    return lines.map((line) => ({ ...row, ...lineToRow(line) })).filter(({ cells }) => cells.length > 0);
  });
}

/** Its fields may come in any order, and a long one may wrap once. */
function readHeaderBlock(lines: string[], start: number): QuotedHeader | undefined {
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
  return { heading: { from, date: dateIn(fields.get("date")), subject: fields.get("subject") }, start, end };
}

/** "On 28 June 2025, 4:22 pm, Quokka wrote:", which plain text may wrap. */
function readAttribution(lines: string[], start: number, subject: string): QuotedHeader | undefined {
  for (const end of [start + 1, start + 2]) {
    const [, said] = ATTRIBUTION.exec(lines.slice(start, end).join(" ")) ?? [];
    const dateEnd = DATE_ENDS.map((pattern) => pattern.exec(said ?? "")).find(Boolean);
    if (!said || !dateEnd) continue;
    const from = said.slice(dateEnd.index + dateEnd[0].length).replace("< ", "<");
    return { heading: { from, date: dateIn(said), subject }, start, end };
  }
  return undefined;
}

/** The first such header. An attribution names no subject, and is given this one. */
export function findQuotedHeader(rows: Row[], subject: string): QuotedHeader | undefined {
  const lines = rows.slice(0, MAX_NOTE_ROWS).map((row) => rowText(row).slice(0, 1000));
  for (const start of lines.keys()) {
    const header = readAttribution(lines, start, subject) ?? readHeaderBlock(lines, start);
    if (header) return header;
  }
  return undefined;
}
