// What the user has been told was saved, and so what must be true. It knows nothing of how the outbox works.
import assert from "node:assert/strict";
import { sha256 } from "./device.js";

/** An act is "unsure" until the app answers, which it never does when it is killed first. */
function outcomeOf(promise, details) {
  const act = { ...details, outcome: "unsure" };
  promise.then(
    () => (act.outcome = "saved"),
    () => (act.outcome = "refused"),
  );
  return act;
}

const isSaved = ({ outcome }) => outcome === "saved";
const mayCount = ({ outcome }) => outcome !== "refused";

/** Each device's last saved value, or one that it was killed while saving after that. */
function candidates(writes) {
  const overwritten = (write, index) =>
    writes.slice(index + 1).some((later) => later.device === write.device && isSaved(later));
  return writes.filter((write, index) => mayCount(write) && !overwritten(write, index)).map(({ value }) => value);
}

export function createModel() {
  const receipts = new Map();

  /** `witnessed` picks the acts that this list of documents must reflect. */
  function check(where, documents, witnessed) {
    for (const { id } of documents) assert(receipts.has(id), `${where}: ${id} was doubled or made up`);
    assert.equal(new Set(documents.map(({ id }) => id)).size, documents.length, `${where}: a document was doubled`);
    const counts = (act) => isSaved(act) && witnessed(act);

    for (const [id, { capture, deletes, values }] of receipts) {
      const document = documents.find((candidate) => candidate.id === id);
      if (!document) {
        assert(!counts(capture) || deletes.some(mayCount), `${where}: ${id} was lost`);
        continue;
      }
      assert(!deletes.some(counts), `${where}: ${id} was revived`);
      assert(mayCount(capture), `${where}: ${id} was refused, yet kept`);
      for (const [name, { read, writes }] of values) {
        const value = read(document);
        const holds =
          !writes.some(counts) || candidates(writes).includes(value) || writes.some(isOthers(value, witnessed));
        assert(
          holds,
          `${where}: the ${name} of ${id} was lost: it is ${value}, not ${candidates(writes).join(" or ")}`,
        );
      }
    }
  }

  // Midway, a device may show what the other one has since changed again.
  const isOthers = (value, witnessed) => (write) => write.value === value && !witnessed(write);

  return {
    captured(device, id, bytes, promise) {
      receipts.set(id, {
        capture: outcomeOf(promise, { device }),
        hash: sha256(bytes),
        deletes: [],
        values: new Map(),
      });
    },
    deleted: (device, id, promise) => receipts.get(id).deletes.push(outcomeOf(promise, { device })),
    wrote(device, id, { name, read, value }, promise) {
      const { values } = receipts.get(id);
      if (!values.has(name)) values.set(name, { read, writes: [] });
      values.get(name).writes.push(outcomeOf(promise, { device, value }));
    },

    /** At every moment, a device shows all that it has itself saved. */
    checkDevice: ({ name, app }) => check(name, app.view.documents, ({ device }) => device === name),

    checkServer(documents) {
      check("server", documents, () => true);
      for (const { id, sha256: hash } of documents) assert.equal(hash, receipts.get(id).hash, `${id} lacks its file`);
    },
  };
}
