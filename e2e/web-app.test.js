import { cp, readdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { expect, onTestFinished, test } from "vitest";
import { temporaryFolder } from "../server/test/support/environment.ts";
import {
  byRole,
  newUser,
  openApp,
  openTab,
  photograph,
  receipt,
  receiptPhoto,
  see,
  tap,
  withServer,
} from "./support/index.js";
import { startServer, WEB_DIR } from "./support/server.js";

const server = withServer();

const heading = (page, name) => byRole(page, "heading", name).waitFor();
const installed = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

test("the first load, with all that is stored for offline use, is under 1.5 MB, and can be installed", async () => {
  const { page, context } = await openApp(server, { serviceWorkers: "allow" });
  await installed(page);
  const urls = await page.evaluate(async () => {
    const stored = await (await caches.open((await caches.keys())[0])).keys();
    const loaded = performance.getEntriesByType("resource").map(({ name }) => name);
    return [...loaded, ...stored.map(({ url }) => url), `${location.origin}/sw.js`];
  });
  let bytes = 0;
  for (const url of new Set(urls.filter((url) => !url.includes("/api/")))) {
    const { headers } = await fetch(url, { method: "HEAD", headers: { "Accept-Encoding": "gzip, br" } });
    bytes += Number(headers.get("content-length"));
  }
  expect(bytes).toBeGreaterThan(500_000);
  expect(bytes).toBeLessThan(1_500_000);

  const { installabilityErrors } = await (await context.newCDPSession(page)).send("Page.getInstallabilityErrors");
  expect(installabilityErrors.filter(({ errorId }) => errorId !== "in-incognito")).toEqual([]);
});

test("with the server gone, any screen opens and a receipt is kept", async () => {
  const own = await startServer();
  onTestFinished(own.close);
  const { page } = await newUser(own, { serviceWorkers: "allow", camera: await receiptPhoto(receipt()) });
  await installed(page);
  await own.close();

  await page.reload();
  await photograph(page);
  await see(page, "Receipt saved");
  await page.goto(`${own.url}/documents`);
  await see(page, "Queued");
});

test("after an upgrade, an open page keeps its place until Home, and then runs the new code", async () => {
  const folder = temporaryFolder();
  await cp(WEB_DIR, folder, { recursive: true, filter: (path) => !/\.(br|gz)$/.test(path) });
  const own = await startServer({ WEB_DIR: folder });
  onTestFinished(() => own.close().then(() => rm(folder, { recursive: true })));
  const { page } = await newUser(own, { serviceWorkers: "allow" });
  await installed(page);
  await openTab(page, "Documents");

  const scripts = join(folder, "_expo/static/js/web");
  const index = await readFile(join(folder, "index.html"), "utf8");
  const before = (await readdir(scripts)).findLast((name) => index.includes(name));
  const after = before.replace(/[0-9a-f]{32}/, "a".repeat(32));
  await rename(join(scripts, before), join(scripts, after));
  await writeFile(join(folder, "index.html"), index.replace(before, after));
  const worker = await readFile(join(folder, "sw.js"), "utf8");
  await writeFile(join(folder, "sw.js"), worker.replace(before, after).replace(/revision:"\w+"/, 'revision:"new"'));

  await page.evaluate(() => {
    const now = performance.now.bind(performance);
    performance.now = () => now() + 3_600_000;
  });
  await openTab(page, "Home");
  const newCode = page.locator(`script[src$="${after}"]`);
  await newCode.waitFor({ state: "attached" });
  await heading(page, "Home");

  const isStored = () => page.evaluate((path) => caches.match(path).then(Boolean), `/_expo/static/js/web/${before}`);
  await expect.poll(isStored).toBe(false);
  await own.close();
  await page.reload();
  await heading(page, "Home");
  expect(await newCode.count()).toBe(1);
});

test("one tab runs the app at a time, and it asks for storage that lasts", async () => {
  const { page: first, context } = await newUser(server);
  const second = await context.newPage();
  await second.addInitScript(() => (navigator.storage.persist = async () => (window.askedToPersist = true)));
  await second.goto(server.url);
  await see(second, "Open in another tab");

  await tap(second, "Use it here");
  await heading(second, "Home");
  await see(first, "Open in another tab");
  await second.waitForFunction(() => window.askedToPersist);

  await second.close();
  await heading(first, "Home");
});
