import { fyName, type Report, reportCsv } from "@tax-receipts/core";

// The PDF and Excel libraries are large, so they load on first use and not at start.
export const FORMATS = {
  pdf: {
    mimeType: "application/pdf",
    render: async (report: Report) => (await import("../device/print")).reportPdf(report),
  },
  csv: { mimeType: "text/csv", render: async (report: Report) => reportCsv(report) },
  xlsx: {
    mimeType: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
    render: async (report: Report) => (await import("./workbook")).reportWorkbook(report),
  },
};

export const reportFileName = (fy: number, format: keyof typeof FORMATS) => `deductions-${fyName(fy)}.${format}`;
