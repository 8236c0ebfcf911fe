// The evidence pack. Each original is fetched, written out and dropped before the next, so memory stays flat.
import { type ExportJob, fyName, type Original } from "@tax-receipts/core";
import { describeError } from "../api/errors";
import { openLargeFile } from "../device/large-file";
import { t } from "../i18n";
import { downloadOriginal } from "../store/files";
import { Refusal } from "../sync/refusal";
import { FORMATS, reportFileName } from "./formats";

export interface Watcher {
  onProgress(done: number, count: number): void;
  /** Stops the pack, and nothing is shared. */
  signal: AbortSignal;
}

/** Checked before any work, since the reply already says so. */
export function requireOriginals({ originals }: ExportJob) {
  const unsent = originals.find(({ isStored }) => !isStored);
  if (unsent) throw new Refusal("file_missing", null, t("exports.pack.unsent", { name: unsent.fileName }));
}

async function bytesOf({ documentId, fileName }: Original): Promise<Uint8Array> {
  try {
    return await downloadOriginal(documentId);
  } catch (error) {
    const { offline, status, code } = describeError(error);
    if (offline) throw new Refusal("file_missing", error, t("exports.pack.offline"));
    const isAboutTheFile = code === "file_missing" || code === "garbled" || status === 404 || status === 500;
    if (!isAboutTheFile) throw error;
    throw new Refusal("file_missing", error, t("exports.pack.missing", { name: fileName }));
  }
}

export async function sharePack({ fy, report, originals }: ExportJob, { onProgress, signal }: Watcher) {
  const zip = (await import("./zip")).startZip();
  const file = await openLargeFile(`evidence-${fyName(fy)}.zip`, "application/zip");
  try {
    onProgress(0, originals.length);
    for (const [index, original] of originals.entries()) {
      if (signal.aborted) break;
      await file.append(zip.add(`Originals/${original.fileName}`, await bytesOf(original)));
      onProgress(index + 1, originals.length);
    }
    // Last, so that what drawing leaves to collect does not lie under the originals.
    for (const format of ["pdf", "xlsx"] as const) {
      await file.append(zip.add(reportFileName(fy, format), await FORMATS[format].render(report)));
    }
    await file.append(zip.end());
  } catch (error) {
    await file.discard();
    throw error;
  }
  await (signal.aborted ? file.discard() : file.share());
}
