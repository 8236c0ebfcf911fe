import { z } from "zod";
import { idSchema, momentSchema } from "./common";

export const MAIL_KEPT_DAYS = 30;

export const inboxSchema = z.object({
  address: z.string(),
  /** False while the domain is the local default, which outside mail cannot reach. */
  reachable: z.boolean(),
});
export type Inbox = z.infer<typeof inboxSchema>;

export const dropReasonSchema = z.enum([
  "file_empty",
  "file_too_large",
  "file_unsupported",
  "decoration",
  "signature",
  "repeated",
  "covering_note",
  "encrypted",
  "unreadable",
  "too_deep",
  "too_many",
]);
export type DropReason = z.infer<typeof dropReasonSchema>;

/** One attachment or body of a mail, and what became of it. */
export const mailPartSchema = z.object({
  kind: z.enum(["file", "text"]),
  name: z.string().nullable(),
  /** Null when the part became a document. */
  dropped: dropReasonSchema.nullable(),
  /** The document that the part became. On a dropped part, the one it would become if the user saved it. */
  documentId: idSchema.nullable(),
});
export type MailPart = z.infer<typeof mailPartSchema>;

export const mailSchema = z.object({
  id: idSchema,
  /** `confirmation` is Gmail asking whether it may forward to this address. */
  status: z.enum(["waiting", "unpacked", "confirmation"]),
  sender: z.string().nullable(),
  subject: z.string().nullable(),
  parts: z.array(mailPartSchema),
  receivedAt: momentSchema,
});
export type Mail = z.infer<typeof mailSchema>;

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
