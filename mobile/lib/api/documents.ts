import {
  createdDocumentSchema,
  type DeductionEdit,
  type DeductionInput,
  type Document,
  documentDetailSchema,
  type DocumentEdit,
  documentSchema,
  type RecordSave,
  type Seen,
  storedFileSchema,
} from "@tax-receipts/core";
import type { AxiosProgressEvent, AxiosRequestConfig } from "axios";
import { z } from "zod";
import type { Client } from "./http";
import { pageSchema } from "./page";

/** A file may take as long as it needs on a slow link, so long as it keeps moving. */
const STALL_MS = 60_000;

/** Below the 30 s after which many proxies cut a silent connection. */
const HOLD_SECONDS = 25;

/** All that is read of the reply to a change, so that a later server's replies still count. */
const stampSchema = documentSchema.pick({ revision: true, updatedAt: true, deleted: true, sha256: true });
export type Stamp = z.infer<typeof stampSchema>;

const recordStampSchema = stampSchema.omit({ sha256: true });
export type RecordStamp = z.infer<typeof recordStampSchema>;

const createdSchema = createdDocumentSchema.extend({ document: stampSchema });
const holdsStamp = z.object({ document: stampSchema }).transform(({ document }) => document);
const bytesSchema = z.custom<ArrayBuffer>().transform((buffer) => new Uint8Array(buffer));

export type DocumentsApi = ReturnType<typeof createDocumentsApi>;

/** `fileBody` gives the part of a request that sends a stored file. */
export function createDocumentsApi(
  { origin, request }: Client,
  fileBody: (name: string) => Promise<AxiosRequestConfig>,
) {
  async function transfer<T>(schema: z.ZodType<T>, config: AxiosRequestConfig, onProgress?: (sent: number) => void) {
    const stall = new AbortController();
    const watch = () => setTimeout(() => stall.abort(), STALL_MS);
    let timer: ReturnType<typeof watch> | null = watch();
    const moved = ({ progress = 0 }: AxiosProgressEvent) => {
      // A throttled event can come after the reply.
      if (!timer) return;
      clearTimeout(timer);
      timer = watch();
      onProgress?.(progress);
    };
    const listener = onProgress ? { onUploadProgress: moved } : { onDownloadProgress: moved };
    try {
      return await request(schema, { ...config, ...listener, baseURL: origin, timeout: 0, signal: stall.signal });
    } finally {
      clearTimeout(timer);
      timer = null;
    }
  }

  return {
    changesSince: (since?: string) => request(pageSchema, { url: "/documents", params: { since } }),

    /** The server holds its reply until it has news. */
    nextChanges: (since: string | undefined, signal: AbortSignal) =>
      request(pageSchema, {
        url: "/documents",
        params: { since, wait: HOLD_SECONDS },
        timeout: (HOLD_SECONDS + 10) * 1000,
        signal,
      }),

    detail: (id: string) => request(documentDetailSchema, { url: `/documents/${id}` }),

    create: ({ id, source, mimeType, createdAt, fileName, pageRange }: Document) =>
      request(createdSchema, {
        method: "POST",
        url: "/documents",
        // Only the server can vouch for mail, so one that it has lost goes back as a shared file.
        data: {
          id,
          source: source === "email" ? "share" : source,
          mimeType,
          createdAt,
          fileName,
          // The first invoice of a file goes back whole, so that the server finds the others again.
          pageRange: pageRange && pageRange.first > 1 ? pageRange : undefined,
        },
      }),

    async upload(url: string, name: string, mimeType: string, onProgress: (sent: number) => void) {
      const config = { method: "PUT", url, headers: { "Content-Type": mimeType }, ...(await fileBody(name)) };
      return transfer(storedFileSchema, config, onProgress);
    },

    download: (url: string, params?: object) => transfer(bytesSchema, { url, params, responseType: "arraybuffer" }),

    edit: (id: string, edit: DocumentEdit, seen?: Seen) =>
      request(stampSchema, { method: "PATCH", url: `/documents/${id}`, data: { ...edit, seen } }),

    editDeduction: (id: string, edit: DeductionEdit, seen?: Seen) =>
      request(holdsStamp, { method: "PATCH", url: `/deductions/${id}`, data: { ...edit, seen } }),

    putDeduction: (input: DeductionInput, seen?: Seen) =>
      request(holdsStamp, { method: "PUT", url: `/deductions/${input.id}`, data: { ...input, seen } }),

    analyse: (id: string) => request(stampSchema, { method: "POST", url: `/documents/${id}/analyse` }),

    remove: (id: string) => request(z.null(), { method: "DELETE", url: `/documents/${id}` }),

    saveRecord: ({ id, ...data }: RecordSave) =>
      request(recordStampSchema, { method: "PUT", url: `/records/${id}`, data }),

    removeRecord: (id: string) => request(recordStampSchema, { method: "DELETE", url: `/records/${id}` }),
  };
}
