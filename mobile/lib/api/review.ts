import { auditReportSchema, type ExportInput, exportJobSchema } from "@tax-receipts/core";
import { request } from "./client";

export const postAudit = (fy: number) => request(auditReportSchema, { method: "POST", url: "/audit", data: { fy } });

export const postExport = (data: ExportInput) => request(exportJobSchema, { method: "POST", url: "/exports", data });
