import assert from "node:assert/strict";
import { discard, eventsFor } from "./events.js";
import { createModel } from "./model.js";
import { createRecordModel } from "./record-model.js";
import { unluckyDevice } from "./unlucky-device.js";
import { createWorld } from "./world.js";
import { checkYear } from "./year.js";

const STEPS = 300;

const byId = (items) => Object.fromEntries(items.map((item) => [item.id, item]));
const live = (items) => items.filter(({ deleted }) => !deleted);

function pickByWeight(random, events) {
  const entries = Object.entries(events);
  const weights = entries.map(([, [weight]]) => weight * 10);
  let left = random.below(weights.reduce((sum, weight) => sum + weight));
  const [event, [, act]] = entries[weights.findIndex((weight) => (left -= weight) < 0)];
  return { event, act };
}

/** Ends the faults, and syncs until nothing is left to do. Returns all that the server holds. */
async function calmDown(world, devices, scene) {
  world.isCalm = true;
  let lastCursor;
  for (let round = 0; round < 20; round++) {
    for (const device of devices) {
      if (!device.isRunning()) await device.launch();
      // By now a refusal is not for want of something that is still on its way.
      const refused = round >= 3 ? (device.app?.view.waiting ?? []).filter(({ why }) => why === "refused") : [];
      for (const waiting of refused) discard({ ...scene, device }, waiting);
      void device.app?.sync().catch(() => {});
    }
    await world.settle();
    while (await world.resumeOne());
    for (const { app } of devices) app?.clock.advance(250);

    const page = await scene.account.atRest();
    const isQuiet = devices.every(({ app }) => app?.view.waiting.length === 0);
    if (isQuiet && page.cursor === lastCursor) return page;
    lastCursor = page.cursor;
  }
  const stuck = devices.flatMap(({ app }) => app?.view.waiting ?? []);
  assert.fail(`The outbox never emptied: ${JSON.stringify(stuck, ["id", "what", "why", "message"])}`);
}

/** Runs one user's two devices through what the seed decides. Rejects, with the history, when a promise is broken. */
export async function runSchedule(seed, { openAccount, alterApi, tally = {} }) {
  const account = await openAccount(seed);
  const { random, first } = account;
  const world = createWorld(random, tally);
  const [model, recordModel] = [createModel(), createRecordModel()];
  const scene = { account, model, recordModel, random };
  model.captured("server", first.id, first.sha256, Promise.resolve());

  function onShow(name, { documents }) {
    if (documents) model.shown(name, documents);
  }
  const devices = ["phone", "tablet"].map((name) => unluckyDevice({ name, account, world, alterApi, onShow }));

  async function happen(device, { event, act }) {
    world.note(device.name, event);
    await act();
    await world.settle();
  }

  try {
    for (let serial = 0; serial < STEPS; serial++) {
      const device = random.pick(devices);
      if (!device.isRunning()) await happen(device, { event: "launch", act: device.launch });
      else if (random.chance(0.005)) await happen(device, { event: "kill", act: device.kill });
      else if ((random.chance(0.08) || !(await world.resumeOne())) && device.app) {
        await happen(device, pickByWeight(random, eventsFor({ ...scene, device, serial })));
      }
      devices.filter(({ app }) => app).forEach(model.checkDevice);
    }

    const page = await calmDown(world, devices, scene);
    const [documents, records] = [live(page.documents), live(page.records)];
    for (const { kind } of documents.flatMap(({ conflicts }) => conflicts)) world.note("server", `${kind} conflict`);
    model.checkServer(documents);
    recordModel.checkServer(records);
    checkYear(documents, records);
    for (const { name, app, blobs } of devices) {
      assert.deepEqual(byId(app.view.documents), byId(documents), `The ${name} differs from the server`);
      assert.deepEqual(byId(app.view.records), byId(records), `The ${name}'s records differ from the server's`);
      const strays = [...blobs.keys()].filter((file) => !documents.some(({ id }) => file.includes(id)));
      assert.deepEqual(strays, [], `The ${name} kept a deleted file`);
    }
  } catch (error) {
    error.message = `${error.message}\nIts seed is ${seed}.\n${world.history.join("\n")}`;
    throw error;
  }
}
