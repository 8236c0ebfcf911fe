import cors from "cors";
import express, { type Express } from "express";
import type { Context } from "./context";
import { replyWithError } from "./middleware/error.middleware";
import { logRequests } from "./middleware/request-log.middleware";
import { securityHeaders } from "./middleware/security.middleware";
import { createApiRouter } from "./routes";
import { createWebRouter } from "./routes/web.routes";

export function createApp(context: Context): Express {
  const { settings, log } = context;
  const app = express().set("trust proxy", settings.TRUST_PROXY).set("etag", false);
  app.use(logRequests(log), securityHeaders(settings));
  app.use("/api", cors({ origin: settings.CORS_ORIGINS, exposedHeaders: "Retry-After" }), createApiRouter(context));
  app.use(createWebRouter(settings.WEB_DIR));
  app.use(replyWithError(log));
  return app;
}
