import { type CalendarDate, detectMimeType, sydneyDate } from "@tax-receipts/core";
import { type Attachment as MimePart, type ParsedMail, simpleParser } from "mailparser";
import type { Heading } from "../body/rows";
import { LIMITS } from "../limits";

export interface Attachment {
  bytes: Buffer;
  name?: string;
  contentId?: string;
  /** Marked as part of the body rather than as a file sent with it. */
  isInline?: boolean;
}

/** A mail, or a wrapper's contents. Only a mail has a heading of its own. */
export interface Message {
  heading?: Heading;
  html: string;
  text: string;
  attachments: Attachment[];
}

const PARSER_OPTIONS = {
  skipHtmlToText: true,
  skipTextToHtml: true,
  keepCidLinks: true,
  checksumAlgo: false,
  // Hands over an attached mail whole, instead of mixing its body into this one's.
  ignoreEmbedded: true,
} as const;

const DATA_PICTURE = /data:image\/[\w+.-]{1,20};base64,([\w+/=\s]+)/g;
const AUSTRALIAN_ZONE = / \+(08|09|10|11)(\d\d)\b/;
const BINARY_SIGNS = /%PDF-\d|\0/;

const toAttachment = (part: MimePart): Attachment => ({
  bytes: part.content,
  name: part.filename,
  contentId: part.cid,
  isInline: part.related || part.contentDisposition === "inline",
});

/** An Australian sender's own day, since 11 pm on 30 June in Perth is already July in Sydney. */
function dayOf(dateHeader: string): CalendarDate | undefined {
  const sentAt = new Date(dateHeader);
  if (!(sentAt.getUTCFullYear() > 1970 && sentAt.getUTCFullYear() < 3000)) return undefined;
  const [, hours, minutes] = AUSTRALIAN_ZONE.exec(dateHeader) ?? [];
  if (!hours) return sydneyDate(sentAt);
  return new Date(+sentAt + (Number(hours) * 60 + Number(minutes)) * 60_000).toISOString().slice(0, 10);
}

function readHeading({ from, subject, headerLines }: ParsedMail): Heading | undefined {
  const [sender] = from?.value ?? [];
  if (!sender && !subject) return undefined;
  // The parser's own `date` is the present moment when the header is malformed.
  const dateHeader = headerLines.find(({ key }) => key === "date")?.line.slice("date:".length) ?? "";
  return {
    from: sender?.name && sender.address ? `${sender.name} <${sender.address}>` : sender?.address || sender?.name,
    date: dayOf(dateHeader),
    subject,
  };
}

/** The parser takes a file that is declared as text for the body, and spoils its bytes. */
async function findFilesDeclaredAsText(raw: Buffer, known: Attachment[]): Promise<Attachment[]> {
  const relabelled = raw.toString("latin1").replace(/^(content-type: ?)text\//gim, "$1file/");
  const { attachments } = await simpleParser(Buffer.from(relabelled, "latin1"), PARSER_OPTIONS);
  const isNew = ({ content }: MimePart) => detectMimeType(content) && !known.some(({ bytes }) => bytes.equals(content));
  return attachments.filter(isNew).map(toAttachment);
}

/** Whether an attachment is itself a mail, whatever it is named or declared as. */
export function isMessage(bytes: Buffer): boolean {
  const [head = ""] = bytes.toString("latin1", 0, 64 * 1024).split(/\r?\n\r?\n/, 1);
  return (
    /^(?:[\w-]{1,80}:|From )/.test(head) && /^from:/im.test(head) && /^(?:date|subject|mime-version):/im.test(head)
  );
}

export async function parseMessage(raw: Buffer): Promise<Message> {
  const mail = await simpleParser(raw, PARSER_OPTIONS);
  const text = mail.text ?? "";
  const attachments = mail.attachments.map(toAttachment);
  if (BINARY_SIGNS.test(text + mail.html)) attachments.push(...(await findFilesDeclaredAsText(raw, attachments)));

  // Some webmail pastes a picture into the HTML itself.
  const html = (mail.html || "").replace(DATA_PICTURE, (_, base64: string) => {
    const contentId = `pasted-${attachments.length}`;
    if (attachments.length <= LIMITS.parts) attachments.push({ bytes: Buffer.from(base64, "base64"), contentId });
    return `cid:${contentId}`;
  });
  return { heading: readHeading(mail), html, text, attachments };
}
