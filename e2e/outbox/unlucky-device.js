import { createDevice } from "./device.js";

const reply = (config, status, type, data) => ({ config, status, data, headers: { "content-type": type } });
const outage = (config) => reply(config, 503, "application/json", '{"error":{"code":"outage","message":"Down."}}');
const loginPage = (config, status) => reply(config, status, "text/html", "<html>Accept the terms</html>");
const wrongHash = (config) => reply(config, 200, "application/json", JSON.stringify({ sha256: "0".repeat(64) }));
const dropped = () => Promise.reject(new Error("Network Error"));

const FAULTS = ["down", "portal", "503", "lost", "late 503"];
const UPLOAD_FAULTS = [...FAULTS, "wrong hash", "wrong hash"];

const FAULT_ODDS = { change: 0.25, sync: 0.08, write: 0.03 };

/** A device that stops before and after every storage call and request, until the schedule lets it go on. */
export function unluckyDevice({ name, account, world, alterApi, onShow }) {
  const hardware = createDevice(account.origin, account.userId, account.transport);
  const { random } = world;
  let life = null;
  let token = null;

  function onWire(pause, config, run) {
    const odds = config.method === "get" ? FAULT_ODDS.sync : FAULT_ODDS.change;
    const faults = config.url.endsWith("/file") ? UPLOAD_FAULTS : FAULTS;
    const fault = world.isCalm ? null : (device.network ?? (random.chance(odds) && random.pick(faults)));
    world.note(`${name} ${config.method} ${config.url}`, fault || "answered");
    if (fault === "down") return dropped();
    if (fault === "portal") return loginPage(config, random.pick([200, 200, 401, 404]));
    if (fault === "503") return outage(config);
    if (fault === "wrong hash") return wrongHash(config);
    return world
      .busyWith(run())
      .then((answer) =>
        pause().then(() => (fault === "lost" ? dropped() : fault === "late 503" ? outage(config) : answer)),
      );
  }

  const device = {
    name,
    blobs: hardware.blobs,
    /** Null while the app is closed or still loading. */
    app: null,
    /** Null, or the fault that every request meets. */
    network: null,
    isRunning: () => life !== null,

    async launch() {
      token ??= await account.signIn();
      const own = (life = {});
      const pause = () => world.pause(() => life === own);
      const hooks = {
        alterApi,
        onShow: (changed) => onShow(name, changed),
        async onDisk(operation, run) {
          await pause();
          if (operation === "setMany" && !world.isCalm && random.chance(FAULT_ODDS.write)) throw new Error("Disk full");
          const result = run();
          await pause();
          return result;
        },
        async onWire(config, run) {
          // A new document or its file may still reach the server long after the app that sent it has died.
          const lingers = /documents$|file$/.test(config.url) && config.method !== "get" && random.chance(0.5);
          await world.pause(() => life === own || lingers);
          const answer = onWire(pause, config, run);
          return Promise.resolve(answer).finally(() => life === own || new Promise(() => {}));
        },
        onUnauthorized() {
          token = null;
          device.app?.client.close();
          device.kill();
        },
      };
      void hardware.launch(token, hooks).then((app) => (device.app = app));
    },

    kill() {
      life = device.app = null;
    },

    expireToken: () => token && account.signOut(token),
  };
  return device;
}
