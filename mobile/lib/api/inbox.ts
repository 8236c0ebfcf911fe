import { inboxSchema, mailDetailSchema, mailPageSchema } from "@tax-receipts/core";
import { request, send } from "./client";

export const getInbox = () => request(inboxSchema, { url: "/inbox" });

export const postNewAddress = () => request(inboxSchema, { method: "POST", url: "/inbox/regenerate" });

export const getMailPage = (before?: string) => request(mailPageSchema, { url: "/inbox/mail", params: { before } });

export const getMail = (id: string) => request(mailDetailSchema, { url: `/inbox/mail/${encodeURIComponent(id)}` });

export const postMailDocument = (mailId: string, documentId: string) =>
  send({ method: "POST", url: `/inbox/mail/${mailId}/documents`, data: { documentId } });

export const getUnseenMail = () => request(mailPageSchema, { url: "/inbox/mail", params: { only: "unseen" } });

export const postMailSeen = (mailId: string) => send({ method: "POST", url: `/inbox/mail/${mailId}/seen` });

export const postMailRetry = (mailId: string) =>
  send({ method: "POST", url: `/inbox/mail/${encodeURIComponent(mailId)}/retry` });
