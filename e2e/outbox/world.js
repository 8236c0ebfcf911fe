import { createHash } from "node:crypto";
import { setImmediate as idle } from "node:timers/promises";
import { NIL, v5 as derivedId } from "uuid";

/** The same seed gives the same draws. `salt` keeps ids apart where a server outlives the schedule. */
export function seeded(seed, salt = "") {
  let draws = 0;
  let stock = [];
  function next() {
    if (!stock.length) {
      const bytes = createHash("shake128", { outputLength: 4096 }).update(`${seed} ${draws++}`).digest();
      stock = Array.from({ length: 1024 }, (_, index) => bytes.readUInt32BE(index * 4));
    }
    return stock.pop() / 2 ** 32;
  }
  const below = (limit) => Math.floor(next() * limit);
  return {
    below,
    chance: (odds) => next() < odds,
    pick: (items) => items[below(items.length)],
    id: () => derivedId(`${salt} ${seed} ${draws++}`, NIL),
  };
}

/** Lets one paused call go on at a time, in an order that the seed decides. */
export function createWorld(random, tally) {
  const history = [];
  let paused = [];
  let request = null;

  async function settle() {
    await idle();
    while (request) await request.catch(() => {}).then(() => idle());
  }

  return {
    random,
    history,
    /** When set, nothing more goes wrong. */
    isCalm: false,
    note(who, event) {
      history.push(`${who}: ${event}`);
      tally[event] = (tally[event] ?? 0) + 1;
    },
    settle,

    /** Never resolves once `isAlive` is false, which is what being killed is to an await. */
    pause: (isAlive) => new Promise((resume) => paused.push({ isAlive, resume })),
    busyWith: (promise) => (request = promise.finally(() => (request = null))),

    /** False when nothing was paused. */
    async resumeOne() {
      paused = paused.filter(({ isAlive }) => isAlive());
      const [next] = paused.splice(random.below(paused.length), 1);
      next?.resume();
      await settle();
      return Boolean(next);
    },
  };
}
