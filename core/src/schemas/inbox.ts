import { z } from "zod";
import { idSchema, momentSchema } from "./common";

export const MAIL_KEPT_DAYS = 30;
/** A mail that may hold an unsaved receipt is kept until the user has opened it, and then at least this long. */
export const SEEN_MAIL_KEPT_DAYS = 7;

export const inboxSchema = z.object({
  address: z.string(),
  /** False while the domain is the local default, which outside mail cannot reach. */
  reachable: z.boolean(),
  /** How many mails need the user and have not been opened. */
  unseenMail: z.int().default(0),
});
export type Inbox = z.infer<typeof inboxSchema>;

/** What could not be taken or opened, and so may be a receipt. */
const REFUSALS = [
  "file_empty",
  "file_too_large",
  "file_unsupported",
  "encrypted",
  "unreadable",
  "too_deep",
  "too_many",
] as const;

export const dropReasonSchema = z.enum([
  ...REFUSALS,
  "decoration",
  "signature",
  "calendar_or_contact",
  "repeated",
  "covering_note",
  "same_purchase",
  "enclosure",
]);
export type DropReason = z.infer<typeof dropReasonSchema>;

export const isRefused = (reason: DropReason | null) => REFUSALS.some((refusal) => refusal === reason);

/** One attachment or body of a mail, and what became of it. */
export const mailPartSchema = z.object({
  kind: z.enum(["file", "text"]),
  name: z.string().nullable(),
  /** Null when the part became a document. */
  dropped: dropReasonSchema.nullable(),
  /** The document that the part became. On a dropped part, the one it would become if the user saved it. */
  documentId: idSchema.nullable(),
  /** Of a file that is not taken, such as "WebP". */
  fileType: z.string().optional(),
  /** A body that went on past a limit. */
  isCut: z.boolean().optional(),
  /** It was dropped as no receipt, but that is not sure. */
  mayBeReceipt: z.boolean().optional(),
});
export type MailPart = z.infer<typeof mailPartSchema>;

/** Dropped, and perhaps a receipt. */
export const isLeftOut = ({ dropped, mayBeReceipt }: MailPart) =>
  isRefused(dropped) || Boolean(dropped && mayBeReceipt);

export const mailSchema = z.object({
  id: idSchema,
  /** `confirmation` is Gmail asking whether it may forward to this address. */
  status: z.enum(["waiting", "unpacked", "confirmation"]),
  sender: z.string().nullable(),
  subject: z.string().nullable(),
  parts: z.array(mailPartSchema),
  receivedAt: momentSchema,
  /** It made no document or may hold an unsaved receipt, and the user has not opened it. */
  isUnseen: z.boolean(),
});
export type Mail = z.infer<typeof mailSchema>;

export const mailQuerySchema = z.object({ before: idSchema.optional(), only: z.literal("unseen").optional() });
export type MailQuery = z.infer<typeof mailQuerySchema>;

/** Newest first. `next` is passed back as `?before=` for older mail. */
export const mailPageSchema = z.object({ mail: z.array(mailSchema), next: idSchema.nullable() });
export type MailPage = z.infer<typeof mailPageSchema>;

export const forwardingConfirmationSchema = z.object({
  /** The Gmail account that asks to forward. */
  requester: z.string().nullable(),
  code: z.string().nullable(),
  link: z.string().nullable(),
});
export type ForwardingConfirmation = z.infer<typeof forwardingConfirmationSchema>;

/** The confirmation is read from the kept message on each request, since its code is stored nowhere else. */
export const mailDetailSchema = mailSchema.extend({ confirmation: forwardingConfirmationSchema.nullable() });
export type MailDetail = z.infer<typeof mailDetailSchema>;
