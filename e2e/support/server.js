import { existsSync } from "node:fs";
import { join, resolve } from "node:path";
import { signIn } from "../../server/test/support/client.ts";
import { spawnServer } from "../../server/test/support/server-process.ts";

export { SIGN_IN_CODE } from "../../server/test/support/client.ts";

export const WEB_DIR = resolve(process.env.WEB_DIR ?? join(import.meta.dirname, "../../mobile/dist"));

/** The real server, serving the web build. */
export function startServer(settings = {}) {
  if (!existsSync(join(WEB_DIR, "index.html"))) throw new Error(`No web build in ${WEB_DIR}: run npm start once.`);
  return spawnServer({ WEB_DIR, ...settings });
}

/** Calls the API as this user, as a second device would, and throws on a refusal. */
export const apiAs = async (server, email) => (await signIn(server.url, email)).must;
