import { MAX_FILE_BYTES } from "@tax-receipts/core";
import express, { Router } from "express";
import type { Context } from "../context";
import { requireSession } from "../middleware/auth.middleware";
import { limitRequestsInFlight, refuseWritesOnFullDisk } from "../middleware/capacity.middleware";
import { limitFailedSignIns, limitUser } from "../middleware/rate-limit.middleware";
import { CALLBACK_PATH } from "../services/accounts/oidc-attempt";
import { notFound } from "../services/api-error";
import { accountRoutes } from "./account.routes";
import { chatRoutes } from "./chat.routes";
import { documentRoutes } from "./document.routes";
import { fileRoutes } from "./file.routes";
import { healthRoutes } from "./health.routes";
import { inboxRoutes } from "./inbox.routes";
import { describeApi } from "./openapi";
import { providerCallback } from "./provider-callback";
import { reviewRoutes } from "./review.routes";
import { handlerFor } from "./route";
import { yearRoutes } from "./year.routes";

const ROUTES = [
  ...healthRoutes,
  ...accountRoutes,
  ...documentRoutes,
  ...fileRoutes,
  ...inboxRoutes,
  ...yearRoutes,
  ...reviewRoutes,
  ...chatRoutes,
];

export function createApiRouter(context: Context): Router {
  const router = Router();
  const guards = [requireSession(context), limitUser(context), refuseWritesOnFullDisk(context)];
  const inFlight = limitRequestsInFlight();
  const readJson = express.json({ type: () => true, limit: "256kb" });
  const readFile = express.raw({ type: () => true, limit: MAX_FILE_BYTES, inflate: false });

  router.use((_request, response, next) => {
    response.set("Cache-Control", "no-store");
    next();
  });
  router.post("/auth/session", limitFailedSignIns(context));
  router.all(CALLBACK_PATH, express.urlencoded(), providerCallback(context));
  for (const route of ROUTES) {
    const readBody = route.binary === "body" ? readFile : readJson;
    const turns = route.waits ? [] : [inFlight[route.binary ?? "json"]];
    const checks = route.open ? [] : [...guards, ...turns];
    router[route.method](route.path, ...checks, readBody, handlerFor(context, route));
  }

  let description: object | undefined;
  router.get("/openapi.json", (_request, response) => void response.json((description ??= describeApi(ROUTES))));
  router.use(() => {
    throw notFound("route");
  });
  return router;
}
