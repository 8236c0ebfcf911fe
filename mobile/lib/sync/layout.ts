// Where a user's things are kept on the device, and in what form.
import { type Document, FILE_EXTENSIONS } from "@tax-receipts/core";

const FORMAT = 1;

export const userKeys = (userId: string) => `user/${userId}/`;
export const documentKeys = (userId: string) => `${userKeys(userId)}document/`;
export const recordKeys = (userId: string) => `${userKeys(userId)}record/`;
export const positionKey = (userId: string) => `${userKeys(userId)}position`;

export const userFolder = (userId: string) => `users/${userId}`;
export const originalsFolder = (userId: string) => `${userFolder(userId)}/originals`;
export const previewsFolder = (userId: string) => `${userFolder(userId)}/previews`;

export const originalName = (userId: string, { id, mimeType }: Pick<Document, "id" | "mimeType">) =>
  `${originalsFolder(userId)}/${id}.${FILE_EXTENSIONS[mimeType]}`;

/** A JPEG of one page. */
export interface Preview {
  page: number;
  width: number;
  /** Turned and trimmed as the reader found it, so only to be had once the document is read. */
  upright: boolean;
}

export const previewName = (userId: string, id: string, { page, width, upright }: Preview) =>
  `${previewsFolder(userId)}/${id}.${page}.${width}${upright ? ".upright" : ""}.jpg`;

export const documentIdOf = (fileName: string) => fileName.split(".")[0] ?? "";

export const encode = (value: unknown) => JSON.stringify({ format: FORMAT, value });

/** Null for a missing or garbled record. Throws on one from a later release, which must not be written over. */
export function decode<T>(text: string | null): T | null {
  let record: { format?: number; value?: T } | null;
  try {
    record = JSON.parse(text ?? "null");
  } catch {
    return null;
  }
  if (record?.format && record.format > FORMAT) throw new Error("A newer version of the app saved this data.");
  return record?.value ?? null;
}
