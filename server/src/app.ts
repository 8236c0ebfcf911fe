import cors from "cors";
import express, { type Express } from "express";
import type { Context } from "./context";
import { replyWithError } from "./middleware/error.middleware";
import { logRequests } from "./middleware/request-log.middleware";
import { securityHeaders } from "./middleware/security.middleware";
import { createApiRouter } from "./routes";

const HASHED_NAME = /[.-][0-9a-f]{32}\./;

export function createApp(context: Context): Express {
  const { settings, log } = context;
  const app = express().set("trust proxy", settings.TRUST_PROXY).set("etag", false);
  app.use(logRequests(log), securityHeaders(settings));
  app.use("/api", cors({ origin: settings.CORS_ORIGINS, exposedHeaders: "Retry-After" }), createApiRouter(context));

  app.use(
    express.static(settings.WEB_DIR, {
      setHeaders(response, path) {
        if (HASHED_NAME.test(path)) response.set("Cache-Control", "public, max-age=31536000, immutable");
      },
    }),
  );
  // The web build is one page that does its own routing.
  app.get("/{*screen}", (_request, response) => response.sendFile("index.html", { root: settings.WEB_DIR }));
  app.use(replyWithError(log));
  return app;
}
