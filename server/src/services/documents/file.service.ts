// Files leave only through this server, to their owner, by a link that is good for five minutes.
import type { DocumentDetail } from "@tax-receipts/core";
import { isSameSecret } from "../../config/keys";
import type { Context } from "../../context";
import type { Account } from "../accounts/account.service";
import { ApiError, needsSubscription, notFound } from "../api-error";
import type { ReceiptFile } from "../reading/types";
import { fileKey } from "./file-keys";
import { findDocument, type StoredDocument } from "./stored-document";
import { showChanges } from "./stub-links";
import { isLocked, mayOpenFile, showDocument } from "./visibility";

const LINK_LIFE_MS = 5 * 60_000;

export interface FileLink {
  expires: number;
  signature: string;
}

const signatureOf = ({ keys }: Context, id: string, expires: number) => keys.sign("file link", id, String(expires));

async function findVisible({ db }: Context, account: Account, id: string) {
  const document = await findDocument(db, account.user.id, id);
  if (!document || document.deleted) throw notFound("document");
  return document;
}

export async function showDetail(context: Context, account: Account, id: string): Promise<DocumentDetail> {
  const document = await findVisible(context, account, id);
  const expires = Date.now() + LINK_LIFE_MS;
  const query = `expires=${expires}&signature=${signatureOf(context, id, expires)}`;
  const link = (route: string) =>
    document.sha256 && mayOpenFile(account, document) ? `/api/documents/${id}/${route}?${query}` : null;
  const { rawText = null, aiPayload = null, layout = null } = isLocked(account, document) ? {} : document;
  const [shown = showDocument(account, document)] = await showChanges(context.db, account, [document], false);
  const evidence = layout?.evidence ?? null;
  return {
    ...shown,
    rawText,
    aiPayload,
    evidence,
    fileUrl: link("file"),
    previewUrl: link("preview"),
  };
}

export async function loadFile({ storage }: Context, document: StoredDocument): Promise<ReceiptFile> {
  const bytes = document.sha256 && (await storage.get(fileKey(document)));
  if (!bytes) throw notFound("file");
  return { bytes, mimeType: document.mimeType, pageRange: document.pageRange };
}

/** The document that a link opens. */
export async function openLink(
  context: Context,
  account: Account,
  id: string,
  link: FileLink,
): Promise<StoredDocument> {
  const document = await findVisible(context, account, id);
  if (link.expires < Date.now() || !isSameSecret(link.signature, signatureOf(context, id, link.expires))) {
    throw new ApiError(403, "link_expired", "This link has expired. Ask for the document again.");
  }
  if (!mayOpenFile(account, document)) throw needsSubscription();
  return document;
}
