// The one door through which a file becomes a document, whether it was uploaded or mailed.
import { subtle } from "node:crypto";
import { blankDocument, inspectFile } from "@tax-receipts/core";
import type { Context } from "../../context";
import { now } from "../../db/columns";
import { queueAnalysis } from "./queueing";
import { ApiError, refusedFile } from "../api-error";
import { documentFolder, fileKey } from "./file-keys";
import { withLedger } from "./ledger";
import { findDocument, NOTHING_READ, requireLiveDocument, type StoredDocument } from "./stored-document";

type Origin = Parameters<typeof blankDocument>[0];

const EARLIEST_CAPTURE = Date.parse("2020-01-01");

/** A repeat returns the document as it now is, which may be a tombstone. */
export function createDocument({ db }: Context, userId: string, origin: Origin): Promise<StoredDocument> {
  // A phone with a wrong clock must not file a receipt under a year that is long gone or has not begun.
  const captured = new Date(origin.createdAt);
  const createdAt = +captured >= EARLIEST_CAPTURE && +captured < Date.now() ? captured.toISOString() : now();
  return withLedger(
    db,
    userId,
    async ({ tx, save }) =>
      (await findDocument(tx, userId, origin.id)) ??
      save({ ...blankDocument({ ...origin, createdAt }), ...NOTHING_READ, userId }),
  );
}

function refuseOtherBytes(document: StoredDocument, sha256: string) {
  if (document.sha256 && document.sha256 !== sha256) {
    throw new ApiError(409, "file_differs", "This document already has a different file.");
  }
}

/** Resolves with the file's hash once the file and its analysis job are durable. A repeat is harmless. */
export async function attachFile(context: Context, userId: string, id: string, bytes: Uint8Array): Promise<string> {
  const { db, storage, jobs } = context;
  const before = await requireLiveDocument(db, userId, id);
  const inspected = inspectFile(bytes, bytes.length);
  if ("refusal" in inspected) throw refusedFile(inspected.refusal);
  const sha256 = Buffer.from(await subtle.digest("SHA-256", bytes)).toString("hex");
  refuseOtherBytes(before, sha256);
  if (before.sha256) return sha256;

  await storage.put(fileKey({ ...before, sha256 }), bytes);
  try {
    await withLedger(db, userId, async (ledger) => {
      const document = await requireLiveDocument(ledger.tx, userId, id);
      refuseOtherBytes(document, sha256);
      if (!document.sha256) await queueAnalysis(jobs, ledger, { ...document, sha256, mimeType: inspected.mimeType });
    });
  } catch (error) {
    // The document or its account was deleted while the file was being written.
    if (error instanceof ApiError && error.status !== 409) await storage.removeFolder(documentFolder(before));
    throw error;
  }
  return sha256;
}
