import { describe, expect, it, onTestFinished, vi } from "vitest";
import { HostProcess } from "../../src/services/reading/threads/host-process";
import { SharedPool } from "../../src/services/reading/threads/pool";
import { Supervisor } from "../../src/services/reading/threads/supervisor";
import { until } from "../support/client";

const UNRULY = new URL("./unruly-tasks.ts", import.meta.url);
const TURN = { userId: "robin" };

const startPool = (options) =>
  new SharedPool(UNRULY, { threads: { total: 1, each: 1 }, kept: 1, timeLimitMs: 30_000, ...options }).ready();

describe("a pool of threads", () => {
  it.each(["hang", "throwLater"])("fails the task that does `%s` and goes on with the next", async (task) => {
    const pool = (await startPool({ timeLimitMs: 8000 })).for(TURN);
    const [bad, good] = await Promise.allSettled([pool.run(task), pool.run("echo", "next")]);
    expect(bad.status).toBe("rejected");
    expect(good).toEqual({ status: "fulfilled", value: "next" });
  });

  it("replaces a thread that holds too much memory, and no other", async () => {
    const pool = (await startPool({ maxBytes: 80e6 })).for(TURN);
    const first = await pool.run("identify");
    expect(await pool.run("identify")).toBe(first);
    await pool.run("hoard");
    expect(await pool.run("identify")).not.toBe(first);
  });

  it("puts another user's task ahead of one user's backlog", async () => {
    const pool = await startPool({});
    const order = [];
    const run = (userId) =>
      pool
        .for({ userId })
        .run("echo", userId)
        .then((name) => order.push(name));
    await Promise.all(["robin", "robin", "robin", "robin", "kim"].map(run));
    expect(order).toEqual(["robin", "kim", "robin", "robin", "robin"]);
  });

  it("starts no task of work that was cancelled", async () => {
    const cancelling = new AbortController();
    const pool = (await startPool({})).for({ ...TURN, signal: cancelling.signal });
    const waiting = [pool.run("echo", 1, 200), pool.run("hang")];
    setImmediate(() => cancelling.abort());
    expect(await Promise.allSettled(waiting)).toMatchObject([{ value: 1 }, { reason: { name: "AbortError" } }]);
  });
});

describe("the supervisor", () => {
  async function start(restAfterMs = undefined) {
    const supervisor = new Supervisor(() => new HostProcess(UNRULY, [], process.env), restAfterMs);
    onTestFinished(() => supervisor.close());
    await supervisor.ready;
    return supervisor;
  }

  it("fails only the call that crashes the process", async () => {
    const supervisor = await start();
    const calls = [
      supervisor.call(TURN, "echo", 1, 300),
      supervisor.call(TURN, "crash"),
      supervisor.call(TURN, "echo", 2, 300),
    ];
    expect(await Promise.allSettled(calls)).toMatchObject([
      { value: 1 },
      { reason: { code: "reader_failed" } },
      { value: 2 },
    ]);
    expect(await supervisor.call(TURN, "echo", 3)).toBe(3);
  });

  it("passes a cancellation on to the process", async () => {
    const call = (await start()).call({ ...TURN, signal: AbortSignal.timeout(100) }, "untilCancelled");
    await expect(call).rejects.toMatchObject({ name: "TimeoutError" });
  });

  it("ends a process that stops responding", async () => {
    vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] });
    onTestFinished(() => void vi.useRealTimers());
    const child = new HostProcess(UNRULY, [], process.env);
    await child.ready;
    const reply = child.call({ name: "hang", args: [] }, TURN);
    vi.advanceTimersByTime(60_000);
    expect(await reply).toBeNull();
  });

  it("ends a process that has no work, never one that has, and starts another when woken", async () => {
    const supervisor = await start(300);
    const [first, echoed] = await Promise.all([
      supervisor.call(TURN, "identify"),
      supervisor.call(TURN, "echo", 1, 900),
    ]);
    expect(echoed).toBe(1);
    await until(() => supervisor.wake(), { everyMs: 1000 });
    expect(await supervisor.call(TURN, "identify")).not.toBe(first);
  });

  it("leaves no process behind when it is closed", async () => {
    const supervisor = await start();
    const pid = await supervisor.call<number>(TURN, "identify");
    await supervisor.close();
    expect(() => process.kill(pid, 0)).toThrow("ESRCH");
  });
});
