import {
  createdDocumentSchema,
  type DeductionEdit,
  type DeductionInput,
  type Document,
  documentDetailSchema,
  type DocumentEdit,
  documentSchema,
  storedFileSchema,
  syncPageSchema,
} from "@tax-receipts/core";
import type { AxiosProgressEvent, AxiosRequestConfig } from "axios";
import { z } from "zod";
import type { Client } from "./http";

/** A file may take as long as it needs on a slow link, so long as it keeps moving. */
const STALL_MS = 60_000;

const holdsDocument = z.object({ document: documentSchema }).transform(({ document }) => document);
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
    changesSince: (since?: string) => request(syncPageSchema, { url: "/documents", params: { since } }),

    detail: (id: string) => request(documentDetailSchema, { url: `/documents/${id}` }),

    create: ({ id, source, mimeType, createdAt, fileName }: Document) =>
      request(createdDocumentSchema, {
        method: "POST",
        url: "/documents",
        // Only the server can vouch for mail, so one that it has lost goes back as a shared file.
        data: { id, source: source === "email" ? "share" : source, mimeType, createdAt, fileName },
      }),

    async upload(url: string, name: string, mimeType: string, onProgress: (sent: number) => void) {
      const config = { method: "PUT", url, headers: { "Content-Type": mimeType }, ...(await fileBody(name)) };
      return transfer(storedFileSchema, config, onProgress);
    },

    download: (url: string, params?: object) => transfer(bytesSchema, { url, params, responseType: "arraybuffer" }),

    edit: (id: string, data: DocumentEdit) =>
      request(documentSchema, { method: "PATCH", url: `/documents/${id}`, data }),

    editDeduction: (id: string, data: DeductionEdit) =>
      request(holdsDocument, { method: "PATCH", url: `/deductions/${id}`, data }),

    putDeduction: (data: DeductionInput) =>
      request(holdsDocument, { method: "PUT", url: `/deductions/${data.id}`, data }),

    analyse: (id: string) => request(documentSchema, { method: "POST", url: `/documents/${id}/analyse` }),

    remove: (id: string) => request(z.null(), { method: "DELETE", url: `/documents/${id}` }),
  };
}
