import { Router } from "express";
import serveCompressed from "express-static-gzip";

const HASHED_NAME = /[.-][0-9a-f]{32}\./;

/** Serves the web build, with the compressed copies that were made beside its files. */
export function createWebRouter(root: string): Router {
  const files = serveCompressed(root, {
    enableBrotli: true,
    orderPreference: ["br"],
    serveStatic: {
      setHeaders(response, path) {
        if (HASHED_NAME.test(path)) response.setHeader("Cache-Control", "public, max-age=31536000, immutable");
      },
    },
  });
  // The app is one page that does its own routing. A file of an earlier build must not be answered with that page.
  return Router()
    .use(files)
    .get("/{*screen}", (request, response) =>
      HASHED_NAME.test(request.path) ? response.sendStatus(404) : response.sendFile("index.html", { root }),
    );
}
