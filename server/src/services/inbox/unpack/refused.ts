import type { DropReason, FileRefusal } from "@tax-receipts/core";
import { fileTypeFromBuffer } from "file-type";
import type { Attachment } from "./message";
import { isDecoration, type Setting } from "./pictures";

/** Where a type's usual name is not its extension in capitals. */
const NAMES: Record<string, string> = { webp: "WebP", tif: "TIFF", docx: "Word", xlsx: "Excel", cfb: "Office" };
const DECODED = ["webp", "tif", "gif", "avif"];
/** No legible picture of a receipt is smaller. */
const ICON_BYTES = 10_000;

/** Why a file that cannot be a document is left out, and what type it is. */
export async function explainRefusal(
  attachment: Attachment,
  refusal: FileRefusal,
  setting: Setting,
): Promise<{ dropped: DropReason; fileType?: string }> {
  const { ext = "" } = (await fileTypeFromBuffer(attachment.bytes).catch(() => undefined)) ?? {};
  if (ext === "ics" || ext === "vcf") return { dropped: "calendar_or_contact" };
  const isIcon = DECODED.includes(ext)
    ? await isDecoration(attachment, setting)
    : setting.placement !== undefined && attachment.bytes.length < ICON_BYTES;
  return isIcon
    ? { dropped: "decoration" }
    : { dropped: refusal, fileType: NAMES[ext] ?? (ext.toUpperCase() || undefined) };
}
