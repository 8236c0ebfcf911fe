import { availableParallelism } from "node:os";
import { sydneyDate } from "@tax-receipts/core";
import { afterAll, beforeAll, expect, test } from "vitest";
import { receiptPdf, receiptRows } from "../../server/test/reading/draw.ts";
import { printed } from "../../server/test/support/invoices.ts";
import { spawnServer } from "../../server/test/support/server-process.ts";
import { runSchedule } from "./schedule.js";

const SEED = Number(process.env.SEED ?? 1);
const SCHEDULES = Number(process.env.SCHEDULES ?? 40);
if (!Number.isInteger(SEED) || !(SCHEDULES >= 1)) throw new Error("SEED and SCHEDULES must be whole numbers.");

/** The embedded database uses one core, so a long run gets a server for each. */
const SERVERS = Math.min(availableParallelism(), Math.ceil(SCHEDULES / 100));
const SCHEDULES_PER_SERVER = 6;

const servers = [];
let pdfs;

beforeAll(async () => {
  const readable = await receiptPdf(receiptRows({ date: printed(sydneyDate()) }));
  pdfs = [readable, readable, readable, Buffer.from("%PDF-1.7 cut short")];
  while (servers.length < SERVERS) servers.push(await spawnServer({ READER_THREADS: "1" }));
}, SERVERS * 120_000);
afterAll(() => Promise.all(servers.map((server) => server.close())));

/** Starts no more once one has failed. */
async function runSchedules(first, count, options) {
  const seeds = Array.from({ length: count }, (_, index) => first + index);
  const failures = [];
  async function work(server) {
    while (seeds.length && !failures.length) {
      await runSchedule(seeds.shift(), { server, pdfs, ...options }).catch((error) => failures.push(error));
    }
  }
  await Promise.all(servers.flatMap((server) => Array(SCHEDULES_PER_SERVER).fill(server)).map(work));
  if (failures.length) throw failures[0];
}

test(`nothing is lost, doubled or revived in ${SCHEDULES} schedules from seed ${SEED}`, { timeout: 0 }, async () => {
  const tally = {};
  await runSchedules(SEED, SCHEDULES, { tally });
  console.log(JSON.stringify(tally));
  // The requests really went through the faulty network.
  expect(tally.answered).toBeGreaterThan(0);
});

test("a planted bug is caught: an edit that failed counts as sent", { timeout: 0 }, async () => {
  const alterApi = (api) => ({ ...api, edit: (id, edit) => api.edit(id, edit).catch(() => api.detail(id)) });
  await expect(runSchedules(1, 200, { alterApi })).rejects.toThrow(/was lost/);
});
