import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { isSettled, until } from "../../server/test/support/client.ts";
import { createModel } from "./model.js";
import { unluckyDevice } from "./unlucky-device.js";
import { createWorld } from "./world.js";

const STEPS = 260;
const MINUTE = 60_000;

/** What can happen to a device whose app is open, each with its weight. */
function eventsFor({ device, model, random, pdfs, serial }) {
  const { name, app } = device;
  const document = random.pick(app.view.documents);
  const deduction = random.pick(document?.deductions ?? []);
  const write = (what, read, value, promise) => model.wrote(name, document.id, { name: what, read, value }, promise);
  const workUse = (id) => (shown) => shown.deductions.find((other) => other.id === id)?.workUsePct;
  const edit = (field, value) =>
    write(field, (shown) => shown[field], value, app.editDocument(document.id, { [field]: value }));
  const decision = { workUsePct: random.below(101), userDecision: "accepted" };

  return {
    capture: [
      document ? 1 : 6,
      () => {
        const id = randomUUID();
        const file = Buffer.concat([random.pick(pdfs), Buffer.from(`\n%${id}`)]);
        model.captured(name, id, file, app.addDocument({ id, file, source: "share" }));
      },
    ],
    editMerchant: [document ? 3 : 0, () => edit("merchant", `Shop ${serial}`)],
    editTotal: [document ? 2 : 0, () => edit("totalCents", 1000 + serial)],
    decide: [
      deduction ? 6 : 0,
      () => {
        const saved = app.editDeductions([{ documentId: document.id, deductionId: deduction.id, edit: decision }]);
        write(deduction.id, workUse(deduction.id), decision.workUsePct, saved);
      },
    ],
    addDeduction: [
      document ? 1 : 0,
      () => {
        const id = randomUUID();
        const saved = app.addDeduction({ id, documentId: document.id, category: "D5", baseCents: 100, ...decision });
        write(id, workUse(id), decision.workUsePct, saved);
      },
    ],
    delete: [document ? 2 : 0, () => model.deleted(name, document.id, app.deleteDocuments([document.id]))],
    retry: [1, () => void app.retryAllFailed().catch(() => {})],
    foreground: [3, () => void app.sync().catch(() => {})],
    wait: [3, () => app.clock.advance(random.pick([500, 15_000, MINUTE, 30 * MINUTE]))],
    network: [
      device.network ? 10 : 1,
      () => (device.network = device.network ? null : random.pick(["down", "portal"])),
    ],
    expireToken: [1, () => device.expireToken()],
  };
}

const isAtRest = (document) => isSettled(document) || !document.sha256;

const byId = (documents) => Object.fromEntries(documents.map((document) => [document.id, document]));

/** Ends the faults, and syncs until nothing is left to do. Returns the server's documents. */
async function calmDown(world, devices, user) {
  const everything = () => user.must("GET", "/documents");
  world.isCalm = true;
  let lastCursor;
  for (let round = 0; round < 10; round++) {
    for (const device of devices) {
      if (!device.isRunning()) await device.launch();
      void device.app?.sync().catch(() => {});
    }
    await world.settle();
    while (await world.resumeOne());

    const { cursor, documents } = await until(
      () => everything().then((page) => page.documents.every(isAtRest) && page),
      {
        everyMs: 200,
        seconds: 120,
      },
    );
    const isQuiet = devices.every(({ app }) => app?.view.waiting.length === 0);
    if (isQuiet && cursor === lastCursor) return documents.filter(({ deleted }) => !deleted);
    lastCursor = cursor;
  }
  const stuck = devices.flatMap(({ app }) => app?.view.waiting ?? []);
  assert.fail(
    `The outbox never emptied: ${JSON.stringify(stuck.map((item) => ({ ...item, document: item.document.id })))}`,
  );
}

/** Runs one user's two devices through what the seed decides. Rejects, with the history, when a promise is broken. */
export async function runSchedule(seed, { server, pdfs, alterApi, tally = {} }) {
  const world = createWorld(seed, tally);
  const { random } = world;
  const user = await server.newUser();
  const model = createModel();
  const devices = ["phone", "tablet"].map((name) => unluckyDevice({ name, url: server.url, user, world, alterApi }));

  async function happen(device, event, act) {
    world.note(device.name, event);
    await act();
    await world.settle();
  }

  try {
    for (let serial = 0; serial < STEPS; serial++) {
      const device = random.pick(devices);
      if (!device.isRunning()) await happen(device, "launch", device.launch);
      else if (random.chance(0.008)) await happen(device, "kill", device.kill);
      else if ((random.chance(0.03) || !(await world.resumeOne())) && device.app) {
        const events = Object.entries(eventsFor({ device, model, random, pdfs, serial }));
        const [event, [, act]] = random.pick(events.flatMap((entry) => Array(entry[1][0]).fill(entry)));
        await happen(device, event, act);
      }
      devices.filter(({ app }) => app).forEach(model.checkDevice);
    }

    const documents = await calmDown(world, devices, user);
    model.checkServer(documents);
    for (const { name, app, blobs } of devices) {
      assert.deepEqual(byId(app.view.documents), byId(documents), `The ${name} differs from the server`);
      const strays = [...blobs.keys()].filter((file) => !documents.some(({ id }) => file.includes(id)));
      assert.deepEqual(strays, [], `The ${name} kept a deleted file`);
    }
  } catch (error) {
    error.message = `${error.message}\nReplay with SEED=${seed} SCHEDULES=1\n${world.history.join("\n")}`;
    throw error;
  }
}
