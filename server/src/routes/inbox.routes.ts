import { idSchema, inboxSchema, mailDetailSchema, mailPageSchema, mailQuerySchema } from "@tax-receipts/core";
import { z } from "zod";
import { getInbox, regenerateInbox } from "../services/inbox/address.service";
import { getMail, listMail, markSeen, retryMail, saveMailPart } from "../services/inbox/recent-mail.service";
import { route } from "./route";

export const inboxRoutes = [
  route({
    method: "get",
    path: "/inbox",
    summary: "The caller's inbox address",
    reply: inboxSchema,
    handle: ({ context, account }) => getInbox(context, account.user.id),
  }),
  route({
    method: "post",
    path: "/inbox/regenerate",
    summary: "Replace the address. The old one stops for good.",
    reply: inboxSchema,
    handle: ({ context, account }) => regenerateInbox(context, account.user.id),
  }),
  route({
    method: "get",
    path: "/inbox/mail",
    summary: "Recent mail and what became of it, newest first",
    query: mailQuerySchema,
    reply: mailPageSchema,
    handle: ({ context, account, query }) => listMail(context, account.user.id, query),
  }),
  route({
    method: "get",
    path: "/inbox/mail/:id",
    summary: "One mail, with the code and link if it is Gmail's forwarding confirmation",
    reply: mailDetailSchema,
    handle: ({ context, account, id }) => getMail(context, account.user.id, id),
  }),
  route({
    method: "post",
    path: "/inbox/mail/:id/documents",
    summary: "Make a document of a dropped part, named by its documentId. A repeat is harmless.",
    body: z.object({ documentId: idSchema }),
    handle: ({ context, account, id, body }) => saveMailPart(context, account.user.id, id, body.documentId),
  }),
  route({
    method: "post",
    path: "/inbox/mail/:id/seen",
    summary: "Record that the user was shown what this mail needs",
    handle: ({ context, account, id }) => markSeen(context, account.user.id, id),
  }),
  route({
    method: "post",
    path: "/inbox/mail/:id/retry",
    summary: "Unpack a mail again if part of it could not be opened",
    handle: ({ context, account, id }) => retryMail(context, account.user.id, id),
  }),
];
