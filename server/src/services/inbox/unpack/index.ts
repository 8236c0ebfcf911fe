// Lists what a message holds. choose.ts then decides between a body and its attachments.
import { createHash } from "node:crypto";
import { detectMimeType, type DropReason, inspectFile } from "@tax-receipts/core";
import { readBody } from "../body/read";
import { type Body, hasAmount, type Heading } from "../body/rows";
import { LIMITS } from "../limits";
import { gistOf } from "../meaning/gist";
import { interpretTranscript } from "../meaning/interpret";
import { lettersOf, typeset } from "../meaning/letter";
import { readConfirmation } from "./confirmation";
import { type Attachment, isMessage, type Message, parseMessage } from "./message";
import { isDecoration, isLegibleSize, type Setting } from "./pictures";
import { explainRefusal } from "./refused";
import { readSmime } from "./smime";
import { isTnef, parseTnef } from "./tnef";
import { type Part, UNREADABLE, type Unpacked, type UnpackOptions } from "./types";

const keyOf = (content: Buffer | string) => createHash("sha256").update(content).digest("hex");

/** A PDF or an attached mail, or else the largest picture. */
function likeliestReceipt(attachments: Attachment[]): Attachment | undefined {
  const isDocument = ({ bytes }: Attachment) => detectMimeType(bytes) === "application/pdf" || isMessage(bytes);
  const pictures = attachments.filter(({ bytes }) => detectMimeType(bytes));
  return attachments.find(isDocument) ?? pictures.sort((a, b) => b.bytes.length - a.bytes.length)[0];
}

class Unpacker {
  readonly parts: Part[] = [];
  private readonly keptKeys = new Set<string>();
  private attachmentsLeft = LIMITS.parts;

  constructor(private readonly options: UnpackOptions) {}

  /** A message's files, and then its body. An attached mail is listed in the same way. */
  async addMessage(message: Message, heading: Heading, depth: number) {
    const first = this.parts.length;
    const body = this.options.isCautious ? undefined : readBody(message);
    const bodyHasAmount = hasAmount(body?.rows ?? []);
    const likeliest = likeliestReceipt(message.attachments.slice(0, this.attachmentsLeft)) ?? message.attachments[0];
    for (const attachment of message.attachments) {
      if (this.attachmentsLeft-- <= 0) {
        this.add({ kind: "file", dropped: "too_many" });
        break;
      }
      const placement = body?.pictures.get(attachment.contentId ?? "");
      const hasOtherEvidence = bodyHasAmount || attachment !== likeliest;
      await this.addAttachment(attachment, { placement, hasOtherEvidence }, heading, depth);
    }
    const attached = [...this.parts.keys()].slice(first);
    if (body) this.addBody(message, body, heading, attached);
    else if (message.html || message.text.trim()) this.add({ kind: "text", dropped: "unreadable" });
  }

  private add(part: Part) {
    const key = part.dropped ? undefined : part.content?.key;
    const isRepeated = key !== undefined && this.keptKeys.has(key);
    if (key) this.keptKeys.add(key);
    this.parts.push(isRepeated ? { ...part, dropped: "repeated", content: undefined } : part);
  }

  private async addAttachment(attachment: Attachment, setting: Setting, heading: Heading, depth: number) {
    const { bytes, name } = attachment;
    const part = { kind: "file", name, from: heading.from } as const;
    const addInner = async (open: () => Message | Promise<Message>, ifEmpty: DropReason) => {
      if (depth >= LIMITS.nesting) return this.add({ ...part, dropped: "too_deep" });
      const before = this.parts.length;
      try {
        const inner = await open();
        await this.addMessage(inner, inner.heading ?? heading, depth + 1);
        if (this.parts.length === before) this.add({ ...part, dropped: ifEmpty });
      } catch {
        this.add({ ...part, dropped: "unreadable" });
      }
    };

    const smime = readSmime(bytes);
    if (smime?.isEncrypted) return this.add({ ...part, dropped: "encrypted" });
    if (smime) return addInner(() => parseMessage(smime.content), "signature");
    if (isTnef(bytes)) return addInner(() => parseTnef(bytes), "file_empty");
    if (isMessage(bytes)) return addInner(() => parseMessage(bytes), "file_empty");
    this.add({ ...part, ...(await this.judgeFile(attachment, setting)) });
  }

  private async judgeFile(attachment: Attachment, setting: Setting): Promise<Omit<Part, "kind">> {
    const { bytes } = attachment;
    const { isCautious } = this.options;
    const verdict = inspectFile(bytes, bytes.length);
    if ("refusal" in verdict) {
      return isCautious ? { dropped: verdict.refusal } : explainRefusal(attachment, verdict.refusal, setting);
    }
    const content = { key: keyOf(bytes), mimeType: verdict.mimeType, bytes };
    if (isCautious || content.mimeType === "application/pdf" || !(await isDecoration(attachment, setting))) {
      return { dropped: null, content };
    }
    // With nothing else in the mail to explain why it was sent, this may be what it was sent for.
    return { dropped: "decoration", content, mayBeReceipt: !setting.hasOtherEvidence && (await isLegibleSize(bytes)) };
  }

  private addBody({ html, text }: Message, body: Body, heading: Heading, attached: number[]) {
    const letters = lettersOf(heading, body);
    if (letters.length === 0 && body.isCut) this.add({ kind: "text", dropped: "unreadable" });
    const bodyKey = keyOf(JSON.stringify([heading.subject, html, text]));
    for (const [index, letter] of letters.entries()) {
      const { transcript, isCut } = typeset(letter);
      const gist = gistOf(interpretTranscript(transcript, this.options.today));
      const key = index === 0 ? bodyKey : `${bodyKey} ${index}`;
      const content = { key, mimeType: "application/pdf", letter, gist } as const;
      this.add({ kind: "text", name: heading.subject, from: heading.from, dropped: null, isCut, content, attached });
    }
  }
}

/** Every part is either kept or dropped with a reason. */
export async function unpackMail(raw: Buffer, options: UnpackOptions): Promise<Unpacked> {
  const message = await parseMessage(raw).catch(() => undefined);
  if (!message) return UNREADABLE;
  const heading = message.heading ?? {};
  const confirmation = message.attachments.length === 0 ? readConfirmation(message) : undefined;
  const unpacker = new Unpacker(options);
  if (!confirmation) await unpacker.addMessage(message, heading, 0);
  return { heading, confirmation, parts: unpacker.parts };
}
