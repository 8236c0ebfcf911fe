import type { MailHeader } from "../types";
import { datesIn } from "./dates";
import type { Line } from "./lines";

const HEADER_LINE = /^(from|forwarded by|date|sent|to|cc|reply-to|subject): ?(.*)/i;
const FORWARDED = /^(?:fwd?|re) ?:/i;
const MAX_LINES_ABOVE_BODY = 40;

/** Parts a mail's body from its header. In a forward, the last header is the shop's, and all above it is the user's. */
export function splitMailHeader(lines: Line[]): { header: MailHeader | null; body: Line[] } {
  let found = { header: null as MailHeader | null, body: lines };
  let values = new Map<string, string>();
  for (const [at, line] of lines.slice(0, MAX_LINES_ABOVE_BODY).entries()) {
    const [, name, value = ""] = HEADER_LINE.exec(line.text) ?? [];
    if (!name || /^from$/i.test(name)) values = new Map();
    if (name) values.set(name.toLowerCase(), value);
    const [sender = "", subject] = [values.get("from"), values.get("subject")];
    if (subject === undefined || !(sender.includes("@") || values.has("forwarded by"))) continue;
    const date = datesIn(values.get("date") ?? values.get("sent") ?? "")[0]?.date ?? null;
    const header = FORWARDED.test(subject) ? { sender: "", subject, date: null } : { sender, subject, date };
    found = { header, body: lines.slice(at + 1) };
  }
  return found;
}
