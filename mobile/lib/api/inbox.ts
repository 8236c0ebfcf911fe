import { inboxSchema, mailDetailSchema, mailPageSchema } from "@tax-receipts/core";
import { request, send } from "./client";

export const getInbox = () => request(inboxSchema, { url: "/inbox" });

export const postNewAddress = () => request(inboxSchema, { method: "POST", url: "/inbox/regenerate" });

export const getMailPage = (before?: string) => request(mailPageSchema, { url: "/inbox/mail", params: { before } });

export const getMail = (id: string) => request(mailDetailSchema, { url: `/inbox/mail/${encodeURIComponent(id)}` });

export const putMailDocument = (mailId: string, documentId: string) =>
  send({ method: "PUT", url: `/inbox/mail/${mailId}/documents/${documentId}` });
