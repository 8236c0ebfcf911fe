// Installs the package in an empty folder, as an operator would, and runs the main job from there.
import { execFile } from "node:child_process";
import { rmSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { promisify } from "node:util";
import { expect, onTestFinished, test } from "vitest";
import { receiptPhoto, SAMPLE } from "../../server/test/reading/draw";
import { temporaryFolder } from "../../server/test/support/environment";
import { decide } from "../../server/test/support/invoices";
import { spawnServer } from "../../server/test/support/server-process";

const ROOT = join(import.meta.dirname, "../..");

// This checkout's own npm settings must not help the install.
const env = Object.fromEntries(Object.entries(process.env).filter(([name]) => !/^npm_|^NODE_ENV$/.test(name)));
const npm = async (cwd, ...args) => (await promisify(execFile)("npm", args, { cwd, env })).stdout.trim();

test.each([
  ["npm pack", async (folder) => `./${await npm(ROOT, "pack", "--silent", "--pack-destination", folder)}`],
  ["a git URL", () => `git+${pathToFileURL(ROOT)}`],
])("installed from %s, it serves the app and reads a photo", async (_name, source) => {
  const folder = temporaryFolder();
  onTestFinished(() => rmSync(folder, { recursive: true }));
  writeFileSync(join(folder, "package.json"), "{}");
  await npm(folder, "install", await source(folder));

  const server = await spawnServer({}, join(folder, "node_modules/.bin/tax-receipts"));
  onTestFinished(server.close);
  const page = await (await fetch(`${server.url}/documents`)).text();
  // The app's own script comes after its runtime's.
  const [, appScript] = [...page.matchAll(/<script src="([^"]+)"/g)].at(-1);
  const script = await fetch(new URL(appScript, server.url));
  expect(script.headers.get("content-type")).toContain("javascript");
  const font = await fetch(new URL(/"(\/assets\/[^"]+\.ttf)"/.exec(await script.text())[1], server.url));
  expect(font.headers.get("content-type")).toContain("font");

  const user = await server.newUser({ occupation: "tradie", subscribed: true });
  const document = await user.analyse(await receiptPhoto());
  expect(document).toMatchObject(SAMPLE);
  const { baseCents, deductibleCents } = await decide(user, document.deductions[0], { workUsePct: 50 });
  expect(deductibleCents).toBe(Math.round(baseCents / 2));
});
