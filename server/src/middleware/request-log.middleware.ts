import { randomUUID } from "node:crypto";
import type { RequestHandler } from "express";
import type { Logger } from "../config/logger";

/** Logs the route's pattern and not the URL, which can hold a link's signature or whatever a caller typed. */
export const logRequests =
  (log: Logger): RequestHandler =>
  (request, response, next) => {
    const started = performance.now();
    const requestId = (response.locals.requestId = randomUUID());
    response.set("X-Request-Id", requestId).on("finish", () => {
      const { method } = request;
      const status = response.statusCode;
      // Phones poll, so plain reads are logged only when asked for.
      const level = method === "GET" && status < 400 ? "http" : "info";
      const ms = Math.round(performance.now() - started);
      log.log(level, "request", { requestId, method, route: request.route?.path, status, ms });
    });
    next();
  };
