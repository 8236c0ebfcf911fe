export const MAX_FILE_BYTES = 20 * 1024 * 1024;

export const MIME_TYPES = ["image/jpeg", "image/png", "image/heic", "application/pdf"] as const;
export type MimeType = (typeof MIME_TYPES)[number];

export const FILE_EXTENSIONS: Record<MimeType, string> = {
  "image/jpeg": "jpg",
  "image/png": "png",
  "image/heic": "heic",
  "application/pdf": "pdf",
};

/** How much of a file `detectMimeType` looks at. PDF readers allow this much before the header. */
export const SIGNATURE_BYTES = 1024;

/** The type that a file's bytes show, whatever it is named or declared as. Null for any type that we do not take. */
export function detectMimeType(bytes: Uint8Array): MimeType | null {
  const head = String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTES));
  if (head.startsWith("\xff\xd8\xff")) return "image/jpeg";
  if (head.startsWith("\x89PNG\r\n")) return "image/png";
  if (/^.{4}ftyp(.{4}){0,12}he[iv][cxms]/s.test(head)) return "image/heic";
  // A zip (so a .docx too) may hold an uncompressed PDF near its start.
  return /%PDF-\d/.test(head) && !head.startsWith("PK") ? "application/pdf" : null;
}

export const FILE_REFUSALS = {
  file_empty: "This file is empty.",
  file_too_large: "This file is over the 20 MB limit.",
  file_unsupported: "This file is not a JPEG, PNG, HEIC or PDF.",
} as const;
export type FileRefusal = keyof typeof FILE_REFUSALS;

/** The one rule on what may become a document, for the phone, uploads and mail. */
export function inspectFile(head: Uint8Array, size: number): { mimeType: MimeType } | { refusal: FileRefusal } {
  if (size === 0) return { refusal: "file_empty" };
  if (size > MAX_FILE_BYTES) return { refusal: "file_too_large" };
  const mimeType = detectMimeType(head);
  return mimeType ? { mimeType } : { refusal: "file_unsupported" };
}
