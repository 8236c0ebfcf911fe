import type { ExportFormat, ExportJob } from "@tax-receipts/core";
import { postExport } from "../api/review";
import { shareFile } from "../device/share-out";
import { standingOf } from "../receipts/standing";
import { flush, getDocuments } from "../store/documents";
import { FORMATS, reportFileName } from "./formats";

/** Waiting edits are sent first, so that the file matches Review to the cent. */
export async function prepareExport(fy: number, format: ExportFormat): Promise<ExportJob> {
  await flush();
  const unsent = getDocuments().filter((document) => standingOf(document) === "queued").length;
  return postExport({ fy, format, unsent });
}

export async function shareReport({ fy, report }: ExportJob, format: keyof typeof FORMATS) {
  const { mimeType, render } = FORMATS[format];
  await shareFile({ name: reportFileName(fy, format), mimeType, content: await render(report) });
}
