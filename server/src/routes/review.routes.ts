import { auditInputSchema, auditReportSchema, exportInputSchema, exportJobSchema } from "@tax-receipts/core";
import { exportYear } from "../services/review/export.service";
import { auditYear } from "../services/review/review.service";
import { route } from "./route";

export const reviewRoutes = [
  route({
    method: "post",
    path: "/audit",
    summary: "Score a year's accepted claims. Needs the subscription.",
    body: auditInputSchema,
    reply: auditReportSchema,
    handle: ({ context, account, body }) => auditYear(context.db, account, body.fy),
  }),
  route({
    method: "post",
    path: "/exports",
    summary:
      "A year's report as the tables that the app draws, and the originals that it numbers. Needs the subscription.",
    body: exportInputSchema,
    reply: exportJobSchema,
    handle: ({ context, account, body }) => exportYear(context.db, account, body),
  }),
];
