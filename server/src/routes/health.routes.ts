import { healthSchema } from "@tax-receipts/core";
import { checkHealth } from "../services/health.service";
import { route } from "./route";

export const healthRoutes = [
  route({
    method: "get",
    path: "/health",
    summary: "Whether the server is ready, and how to sign in",
    open: true,
    reply: healthSchema,
    handle: ({ context }) => checkHealth(context),
  }),
];
