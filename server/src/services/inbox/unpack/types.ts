import type { CalendarDate, ForwardingConfirmation, MailPart, MimeType } from "@tax-receipts/core";
import type { Heading } from "../body/rows";
import type { Gist } from "../meaning/gist";
import type { Letter } from "../meaning/letter";

/** What a part's document would hold. A letter is drawn only when it is wanted. */
export type Content = {
  /** The same for the same content, in every release. */
  key: string;
  mimeType: MimeType;
} & ({ bytes: Uint8Array } | { letter: Letter; gist: Gist });

export interface Part extends Pick<MailPart, "kind" | "dropped">, Partial<Pick<MailPart, "isCut" | "mayBeReceipt">> {
  name?: string;
  fileType?: string;
  /** Who sent the mail that holds this part. */
  from?: string;
  /** A dropped part has some when the user may still save it. */
  content?: Content;
  /** For a body: the parts that were attached to it, as indexes into the mail's parts. */
  attached?: number[];
}

export interface Unpacked {
  heading: Heading;
  parts: Part[];
  confirmation?: ForwardingConfirmation;
}

export interface UnpackOptions {
  today: CalendarDate;
  /** After a crash or a time-out: lays out no HTML and decodes no picture, so that the attachments are still saved. */
  isCautious?: boolean;
}

export const UNREADABLE: Unpacked = { heading: {}, parts: [{ kind: "text", dropped: "unreadable" }] };
