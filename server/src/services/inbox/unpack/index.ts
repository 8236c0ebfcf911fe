import { createHash } from "node:crypto";
import {
  detectMimeType,
  type DropReason,
  type ForwardingConfirmation,
  inspectFile,
  type MailPart,
  type MimeType,
} from "@tax-receipts/core";
import { renderBody } from "../body/pdf";
import { readBody } from "../body/read";
import { type Body, hasAmount, type Heading, lineToRow } from "../body/rows";
import { LIMITS } from "../limits";
import { readConfirmation } from "./confirmation";
import { type Attachment, isMessage, type Message, parseMessage } from "./message";
import { isDecoration, type Setting } from "./pictures";
import { isEncrypted, isSigned, signedContent } from "./smime";
import { isTnef, parseTnef } from "./tnef";

export interface PartFile {
  /** The same for the same content, in every release. */
  key: string;
  mimeType: MimeType;
  /** A body is rendered only when it is wanted. */
  bytes(): Promise<Buffer>;
}

export interface Part extends Pick<MailPart, "kind" | "dropped"> {
  name?: string;
  /** Who sent the mail that holds this part. */
  from?: string;
  /** A dropped part has one when the user may still save it. */
  file?: PartFile;
}

export interface Unpacked {
  heading: Heading;
  parts: Part[];
  confirmation?: ForwardingConfirmation;
}

const keyOf = (content: Buffer | string) => createHash("sha256").update(content).digest("hex");
const isKept = (part: Part) => part.dropped === null;

/** How to open an attachment that holds a message of its own. */
function openerFor(bytes: Buffer): ((bytes: Buffer) => Message | Promise<Message>) | undefined {
  if (isTnef(bytes)) return parseTnef;
  if (isSigned(bytes)) return () => parseMessage(signedContent(bytes));
  return isMessage(bytes) ? parseMessage : undefined;
}

/** A PDF or an attached mail, or else the largest picture. */
function likeliestReceipt(attachments: Attachment[]): Attachment | undefined {
  const isDocument = ({ bytes }: Attachment) => detectMimeType(bytes) === "application/pdf" || isMessage(bytes);
  const pictures = attachments.filter(({ bytes }) => detectMimeType(bytes));
  return attachments.find(isDocument) ?? pictures.sort((a, b) => b.bytes.length - a.bytes.length)[0];
}

class Unpacker {
  private readonly keptKeys = new Set<string>();
  private partsLeft = LIMITS.parts;

  /** A message's files, or its body when it has none. An attached mail is judged in the same way, on its own. */
  async unpack(message: Message, heading: Heading, depth: number): Promise<Part[]> {
    const body = readBody(message);
    const bodyHasAmount = hasAmount(body.rows);
    const likeliest = likeliestReceipt(message.attachments.slice(0, this.partsLeft));
    const parts: Part[] = [];
    for (const attachment of message.attachments) {
      if (this.partsLeft-- <= 0) {
        parts.push({ kind: "file", dropped: "too_many" });
        break;
      }
      const hasOtherEvidence = bodyHasAmount || attachment !== likeliest;
      const setting = { placement: body.pictures.get(attachment.contentId ?? ""), hasOtherEvidence };
      parts.push(...(await this.unpackAttachment(attachment, setting, heading, depth)));
    }
    const hasFile = parts.some((part) => isKept(part) || part.dropped === "repeated");
    return [...parts, ...this.unpackBody(message, body, heading, hasFile)];
  }

  private async unpackAttachment(attachment: Attachment, setting: Setting, heading: Heading, depth: number) {
    const { bytes, name } = attachment;
    const drop = (dropped: DropReason, file?: PartFile): Part[] => [
      { kind: "file", name, from: heading.from, dropped, file },
    ];
    if (isEncrypted(bytes)) return drop("encrypted");

    const open = openerFor(bytes);
    if (open) {
      if (depth >= LIMITS.nesting) return drop("too_deep");
      try {
        const inner = await open(bytes);
        const parts = await this.unpack(inner, inner.heading ?? heading, depth + 1);
        return parts.length > 0 ? parts : drop(isSigned(bytes) ? "signature" : "file_empty");
      } catch {
        return drop("unreadable");
      }
    }

    const verdict = inspectFile(bytes, bytes.length);
    if ("refusal" in verdict) return drop(setting.placement ? "decoration" : verdict.refusal);
    const file = { key: keyOf(bytes), mimeType: verdict.mimeType, bytes: async () => bytes };
    if (file.mimeType !== "application/pdf" && (await isDecoration(attachment, setting)))
      return drop("decoration", file);
    return [this.keep({ kind: "file", name, from: heading.from, dropped: null, file })];
  }

  private unpackBody({ html, text }: Message, body: Body, heading: Heading, hasFile: boolean): Part[] {
    if (body.rows.length === 0 && !hasAmount([lineToRow(heading.subject ?? "")])) return [];
    const key = keyOf(JSON.stringify([heading.subject, html, text]));
    const file = { key, mimeType: "application/pdf", bytes: () => renderBody(heading, body) } as const;
    const part = { kind: "text", name: heading.subject, from: heading.from, file } as const;
    return [hasFile ? { ...part, dropped: "covering_note" } : this.keep({ ...part, dropped: null })];
  }

  private keep(part: Part & { file: PartFile }): Part {
    if (this.keptKeys.has(part.file.key)) return { ...part, dropped: "repeated", file: undefined };
    this.keptKeys.add(part.file.key);
    return part;
  }
}

async function unpackRaw(raw: Buffer): Promise<Unpacked> {
  const message = await parseMessage(raw);
  const heading = message.heading ?? {};
  const confirmation = message.attachments.length === 0 ? readConfirmation(message) : undefined;
  return { heading, confirmation, parts: confirmation ? [] : await new Unpacker().unpack(message, heading, 0) };
}

export const UNREADABLE: Unpacked = { heading: {}, parts: [{ kind: "text", dropped: "unreadable" }] };

/** What a raw message holds: every part is either kept or dropped with a reason. Never rejects. */
export const unpackMail = (raw: Buffer) => unpackRaw(raw).catch(() => UNREADABLE);
