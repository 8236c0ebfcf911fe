import { existsSync } from "node:fs";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { delimiter, join } from "node:path";
import { chromium } from "playwright-core";

export function findChromium() {
  const candidates = ["chromium", "chromium-browser", "google-chrome"].flatMap((name) =>
    process.env.PATH.split(delimiter).map((folder) => join(folder, name)),
  );
  const found = process.env.CHROMIUM ?? candidates.find(existsSync);
  if (!found) throw new Error("Chromium is not on the PATH: install it, or set CHROMIUM to its path.");
  return found;
}

/**
 * A phone-sized Chromium. `camera` is the JPEG that its camera sees; without one, the camera is denied.
 * Other options go to Playwright's context.
 */
export async function startPhone({ camera, ...contextOptions } = {}) {
  const folder = await mkdtemp(join(tmpdir(), "tax-receipts-camera-"));
  const cameraFile = join(folder, "view.mjpeg");
  /** Takes effect when the camera next opens. */
  const pointCameraAt = (jpeg) => writeFile(cameraFile, jpeg);
  if (camera) await pointCameraAt(camera);

  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: [
      "--disable-gpu",
      "--disable-quic",
      "--use-fake-device-for-media-stream",
      ...(camera
        ? ["--use-fake-ui-for-media-stream", `--use-file-for-fake-video-capture=${cameraFile}`]
        : ["--deny-permission-prompts"]),
    ],
  });
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    // Requests that a worker answers pass by `route`.
    serviceWorkers: "block",
    locale: "en-AU",
    timezoneId: "Australia/Sydney",
    permissions: ["clipboard-read", "clipboard-write", ...(camera ? ["camera"] : [])],
    ...contextOptions,
  });
  context.setDefaultTimeout(20_000);

  const errors = [];
  context.on("weberror", (event) => errors.push(event.error().stack ?? String(event.error())));
  // A crash that the app's error screen catches shows only here. A failed request is not the page's fault.
  context.on("console", (message) => {
    if (message.type() === "error" && !message.text().startsWith("Failed to load resource"))
      errors.push(message.text());
  });

  async function close() {
    await browser.close();
    await rm(folder, { recursive: true, force: true });
  }
  return { page: await context.newPage(), context, errors, pointCameraAt, close };
}
