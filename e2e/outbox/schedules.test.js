import { sydneyDate } from "@tax-receipts/core";
import { expect, onTestFinished, test } from "vitest";
import { receiptPdf, receiptRows } from "../../server/test/reading/draw.ts";
import { printed } from "../../server/test/support/invoices.ts";
import { spawnServer } from "../../server/test/support/server-process.ts";
import { sha256 } from "./device.js";
import { runSchedule } from "./schedule.js";
import { onRealServer, onStandIn } from "./servers.js";

const { SEED, SCHEDULES, REAL_SCHEDULES } = Object.fromEntries(
  Object.entries({ SEED: 1, SCHEDULES: 200, REAL_SCHEDULES: 20 }).map(([name, usual]) => {
    const value = Number(process.env[name] ?? usual);
    if (!Number.isInteger(value) || value < 0) throw new Error(`${name} must be a whole number.`);
    return [name, value];
  }),
);

const UNTIMED = { timeout: 0 };

/** Starts no more once one has failed. */
async function runSchedules(first, count, { atOnce = 1, ...options }) {
  const seeds = Array.from({ length: count }, (_, index) => first + index);
  const failures = [];
  const tally = {};
  async function work() {
    while (seeds.length && !failures.length) {
      await runSchedule(seeds.shift(), { tally, ...options }).catch((error) => failures.push(error));
    }
  }
  await Promise.all(Array.from({ length: atOnce }, work));
  if (failures.length) throw failures[0];
  console.log(JSON.stringify(tally));
  // The requests really went through the faulty network.
  expect(tally.answered).toBeGreaterThan(0);
}

test.runIf(SCHEDULES)(`${SCHEDULES} schedules from seed ${SEED} hold on the stand-in server`, UNTIMED, () =>
  runSchedules(SEED, SCHEDULES, { openAccount: onStandIn }),
);

test.runIf(REAL_SCHEDULES)(
  `${REAL_SCHEDULES} schedules from seed ${SEED} hold on the real server`,
  UNTIMED,
  async () => {
    const readable = await receiptPdf(receiptRows({ date: printed(sydneyDate()) }));
    const pdfs = [readable, readable, readable, Buffer.from("%PDF-1.7 cut short")];
    const server = await spawnServer({ READER_THREADS: "1" });
    onTestFinished(server.close);
    await runSchedules(SEED, REAL_SCHEDULES, { openAccount: onRealServer(server, pdfs), atOnce: 6 });
  },
);

const PLANTED_BUGS = {
  "an edit that failed counts as sent": [
    /was lost/,
    (api) => ({ edit: (id, ...rest) => api.edit(id, ...rest).catch(() => api.detail(id)) }),
  ],
  "an edit replaces what another device did": [/was lost/, (api) => ({ edit: (id, edit) => api.edit(id, edit) })],
  "a typed claim ignores another device's": [
    /claimed twice/,
    (api) => ({
      async putDeduction(input, seen) {
        const { deductions } = await api.detail(input.documentId);
        return api.putDeduction(input, { ...seen, acceptedIds: deductions.map(({ id }) => id) });
      },
    }),
  ],
  "any hash in a reply will do": [
    /lacks its file/,
    (api, blobs) => ({
      upload: (url, name, ...rest) => api.upload(url, name, ...rest).then(() => ({ sha256: sha256(blobs.get(name)) })),
    }),
  ],
  "a record that failed counts as sent": [
    /record .* was lost/,
    (api) => ({
      saveRecord: (input) => api.saveRecord(input).catch(() => ({ revision: 0, updatedAt: "", deleted: false })),
    }),
  ],
};

test.each(Object.entries(PLANTED_BUGS))("a planted bug is caught: %s", UNTIMED, async (_, [complaint, plant]) => {
  const alterApi = (api, blobs) => ({ ...api, ...plant(api, blobs) });
  await expect(runSchedules(1, 1000, { openAccount: onStandIn, alterApi })).rejects.toThrow(complaint);
});
