import type { Document, TaxRecord } from "@tax-receipts/core";
import type { DocumentsApi, RecordStamp, Stamp } from "../api/documents";
import { ApiError, hasStatus } from "../api/errors";
import { originalName } from "./layout";
import type { Files } from "./ports";
import { Refusal } from "./refusal";
import type { Change, RecordChange } from "./types";

interface Needs {
  userId: string;
  api: DocumentsApi;
  files: Files;
  onProgress(id: string, fraction: number): void;
}

/** A change to something that was deleted elsewhere has nothing left to do. */
const unlessDeleted =
  <Held extends object>(held: Held) =>
  (error: unknown) =>
    hasStatus(error, 410) ? { ...held, deleted: true } : Promise.reject(error);

export type Delivery = ReturnType<typeof createDelivery>;

/** Makes the calls for one change. */
export function createDelivery({ userId, api, files, onProgress }: Needs) {
  async function upload(document: Document): Promise<Stamp> {
    const { document: created, uploadUrl } = await api.create(document);
    if (created.deleted) return created;
    const name = originalName(userId, document);
    const sha256 = (await files.uri(name)) && (await files.sha256(name));
    // The server has the file already when a reply was lost, or another phone sent it after a restore.
    if (created.sha256 && (!sha256 || created.sha256 === sha256)) return created;
    if (!sha256) throw new Refusal("file_missing");

    onProgress(document.id, 0);
    const stored = await api.upload(uploadUrl, name, document.mimeType, (sent) => onProgress(document.id, sent));
    if (stored.sha256 !== sha256) throw new ApiError("garbled");
    return { ...created, sha256 };
  }

  async function call(document: Document, change: Change): Promise<Stamp> {
    switch (change.kind) {
      case "upload":
        return upload(document);
      case "create":
        return (await api.create(document)).document;
      case "edit":
        return api.edit(document.id, change.edit, change.seen);
      case "editDeduction":
        return api
          .editDeduction(change.result.id, change.edit, change.seen)
          .catch((error) =>
            hasStatus(error, 404) ? api.putDeduction(change.result, change.seen) : Promise.reject(error),
          );
      case "addDeduction":
        return api.putDeduction(change.deduction, change.seen);
      case "analyse":
        return api.analyse(document.id);
      case "delete":
        await api.remove(document.id).catch((error) => hasStatus(error, 404) || Promise.reject(error));
        return { ...document, deleted: true };
    }
  }

  return {
    ofDocument: (document: Document, change: Change) => call(document, change).catch(unlessDeleted(document)),

    ofRecord({ id, revision, updatedAt }: TaxRecord, change: RecordChange): Promise<RecordStamp> {
      const sent = change.kind === "save" ? api.saveRecord(change.input) : api.removeRecord(id);
      return sent.catch(unlessDeleted({ revision, updatedAt }));
    },
  };
}
