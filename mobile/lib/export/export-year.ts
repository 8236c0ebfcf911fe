import { buildReport, type ExportInput, fyName, type Report, reportCsv } from "@tax-receipts/core";
import { postExport } from "../api/review";
import { shareFile } from "../device/share-out";
import { flush } from "../store/documents";

interface Format {
  mimeType: string;
  render(report: Report): Promise<string | Uint8Array>;
}

// The PDF and Excel libraries are large, so they load on first use and not at start.
const FORMATS: Record<ExportInput["format"], Format> = {
  pdf: {
    mimeType: "application/pdf",
    render: async (report) => (await import("../device/print")).reportPdf(report),
  },
  csv: { mimeType: "text/csv", render: async (report) => reportCsv(report) },
  xlsx: {
    mimeType: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
    render: async (report) => (await import("./workbook")).reportWorkbook(report),
  },
};

/** Waiting edits are sent first, so that the file matches Review to the cent. */
export async function exportYear({ fy, format }: ExportInput) {
  await flush();
  const { rows } = await postExport({ fy, format });
  const { mimeType, render } = FORMATS[format];
  await shareFile({
    name: `deductions-${fyName(fy)}.${format}`,
    mimeType,
    content: await render(buildReport(fy, rows)),
  });
}
