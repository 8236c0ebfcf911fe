// The real server as a process of its own, for browser tests, benchmarks and kills.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { fileURLToPath } from "node:url";
import { newUser, until } from "./client";
import { freshEnvironment } from "./environment";

const CLI = fileURLToPath(new URL("../../bin/tax-receipts.js", import.meta.url));

export function runCli(args, env, cli = CLI) {
  const child = spawn(process.execPath, [cli, ...args], { env: { PATH: process.env.PATH, ...env } });
  const run = { child, output: "", exited: once(child, "close").then(([code]) => ({ code, output: run.output })) };
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (chunk) => (run.output += chunk));
  return run;
}

export async function spawnServer(overrides = {}, cli = CLI) {
  const { env, removeData, ...addresses } = await freshEnvironment(overrides);
  let run;

  async function start() {
    run = runCli(["serve"], env, cli);
    await until(() => run.output.includes("is ready") || run.child.exitCode !== null, { seconds: 110 });
    if (run.child.exitCode !== null) throw new Error(`The server did not start: ${(await run.exited).output}`);
  }

  function stop(signal = "SIGTERM") {
    run.child.kill(signal);
    return run.exited;
  }

  await start();
  return {
    ...addresses,
    env,
    start,
    stop,
    pid: () => run.child.pid,
    output: () => run.output,
    newUser: (options = {}) => newUser(addresses.url, options),
    restart: (signal = "SIGTERM") => stop(signal).then(start),
    close: () => stop().then(removeData),
  };
}
