import { describe, expect, it, onTestFinished, vi } from "vitest";
import { HostProcess } from "../../src/services/reading/threads/host-process";
import { ThreadPool } from "../../src/services/reading/threads/pool";
import { Supervisor } from "../../src/services/reading/threads/supervisor";

const UNRULY = new URL("./unruly-tasks.ts", import.meta.url);

describe("a pool of threads", () => {
  it.each(["hang", "throwLater"])("fails the task that does `%s` and goes on with the next", async (task) => {
    const pool = new ThreadPool(UNRULY, { size: 1, timeLimitMs: 2000 });
    const [bad, good] = await Promise.allSettled([pool.run(task), pool.run("echo", "next")]);
    expect(bad.status).toBe("rejected");
    expect(good).toEqual({ status: "fulfilled", value: "next" });
  });

  it("replaces a thread that holds too much memory, and no other", async () => {
    const pool = new ThreadPool(UNRULY, { size: 1, timeLimitMs: 30_000, maxBytes: 80e6 });
    const first = await pool.run("identify");
    expect(await pool.run("identify")).toBe(first);
    await pool.run("hoard");
    expect(await pool.run("identify")).not.toBe(first);
  });
});

describe("the supervisor", () => {
  async function start() {
    const supervisor = new Supervisor(() => new HostProcess(UNRULY, [], process.env));
    onTestFinished(() => supervisor.close());
    await supervisor.ready;
    return supervisor;
  }

  it("fails only the call that crashes the process", async () => {
    const supervisor = await start();
    const calls = [supervisor.call("echo", 1, 300), supervisor.call("crash"), supervisor.call("echo", 2, 300)];
    expect(await Promise.allSettled(calls)).toMatchObject([
      { value: 1 },
      { reason: { code: "reader_failed" } },
      { value: 2 },
    ]);
    expect(await supervisor.call("echo", 3)).toBe(3);
  });

  it("ends a process that stops responding", async () => {
    vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] });
    onTestFinished(() => void vi.useRealTimers());
    const child = new HostProcess(UNRULY, [], process.env);
    await child.ready;
    const reply = child.call({ name: "hang", args: [] });
    vi.advanceTimersByTime(60_000);
    expect(await reply).toBeNull();
  });

  it("leaves no process behind when it is closed", async () => {
    const supervisor = await start();
    const pid = await supervisor.call<number>("identify");
    await supervisor.close();
    expect(() => process.kill(pid, 0)).toThrow("ESRCH");
  });
});
