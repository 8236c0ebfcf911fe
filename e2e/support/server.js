import { spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync } from "node:fs";
import { mkdtemp, rm } from "node:fs/promises";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";

export const SIGN_IN_CODE = "browser-test-code";

const ROOT = resolve(import.meta.dirname, "../..");
const WEB_DIR = resolve(process.env.WEB_DIR ?? join(ROOT, "mobile/dist"));

async function freePorts(count) {
  const probes = Array.from({ length: count }, () => createServer().listen(0, "127.0.0.1"));
  await Promise.all(probes.map((probe) => once(probe, "listening")));
  const ports = probes.map((probe) => probe.address().port);
  await Promise.all(probes.map((probe) => once(probe.close(), "close")));
  return ports;
}

/** The real server on free ports, with an empty data folder and none of this shell's settings. */
export async function startServer(settings = {}) {
  if (!existsSync(join(WEB_DIR, "index.html"))) throw new Error(`No web build in ${WEB_DIR}: run npm start once.`);
  const [PORT, SMTP_PORT] = await freePorts(2);
  const DATA_DIR = await mkdtemp(join(tmpdir(), "tax-receipts-e2e-"));
  const env = {
    PATH: process.env.PATH,
    PORT,
    SMTP_PORT,
    DATA_DIR,
    WEB_DIR,
    SIGN_IN_CODE,
    READER_THREADS: 2,
    ...settings,
  };
  const url = `http://127.0.0.1:${PORT}`;
  let child;
  let output = "";

  const isRunning = () => child.exitCode === null && child.signalCode === null;
  const isReady = () =>
    fetch(`${url}/api/health`).then(
      ({ ok }) => ok,
      () => false,
    );

  async function start() {
    child = spawn(process.execPath, [join(ROOT, "server/bin/tax-receipts.js"), "serve"], { env });
    for (const stream of [child.stdout, child.stderr]) stream.on("data", (text) => (output += text));
    while (!(await isReady())) {
      if (!isRunning()) throw new Error(`The server stopped:\n${output}`);
      await sleep(100);
    }
  }

  async function stop(signal = "SIGTERM") {
    if (isRunning() && child.kill(signal)) await once(child, "exit");
  }

  async function dispose() {
    await stop("SIGKILL");
    await rm(DATA_DIR, { recursive: true, force: true });
  }

  await start();
  return { url, smtpPort: SMTP_PORT, dataDir: DATA_DIR, output: () => output, start, stop, dispose };
}

/** Calls the API as this user, as a second device would. A Buffer is sent as it is, anything else as JSON. */
export async function apiAs(server, email) {
  let token;
  async function call(method, path, body) {
    const isFile = Buffer.isBuffer(body);
    const response = await fetch(`${server.url}/api${path}`, {
      method,
      headers: {
        Authorization: `Bearer ${token}`,
        "Content-Type": isFile ? "application/octet-stream" : "application/json",
      },
      body: isFile ? body : JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
    return text ? JSON.parse(text) : null;
  }
  ({ token } = await call("POST", "/auth/session", { provider: "local", email, token: SIGN_IN_CODE }));
  return call;
}
