// What the user has been told was saved, and so what must be true. It knows nothing of how the outbox works.
import assert from "node:assert/strict";
import { isSaved, mayCount, outcomeOf } from "./acts.js";

const withId = (items, wanted) => items.filter(({ id }) => id === wanted);
const ofKind = ({ conflicts }, wanted) => conflicts.filter(({ kind }) => kind === wanted);

export const decisionText = ({ userDecision, workUsePct }) => `${userDecision} at ${workUsePct}%`;

const isAcceptance = ({ value }) => String(value).startsWith("accepted");

/** A part of a receipt that a user can set. `versionsIn` gives what it holds, and what conflicts offer in its place. */
export const parts = {
  field: (name) => ({
    name,
    versionsIn: (document) => [
      document[name],
      ...ofKind(document, "field").flatMap(({ field, value }) => (field === name ? value : [])),
    ],
  }),
  line: (id, key) => ({
    name: `${key} of line ${id}`,
    versionsIn: (document) =>
      withId([...document.lineItems, ...ofKind(document, "line").flatMap(({ line }) => line ?? [])], id).map(
        (line) => line[key],
      ),
  }),
  claim: (id) => ({
    name: `claim ${id}`,
    versionsIn: (document) =>
      [
        ...withId([...document.deductions, ...document.conflicts.flatMap(({ claim }) => claim ?? [])], id),
        ...ofKind(document, "decision").flatMap(({ deductionId, choices }) => (deductionId === id ? choices : [])),
      ].map(decisionText),
  }),
};

export function createModel() {
  const receipts = new Map();
  let moment = 0;

  const begin = (promise, details) =>
    outcomeOf(promise, { ...details, began: ++moment, ended: Infinity }, (act) => (act.ended = ++moment));

  /** Whether whoever did `act` had this write before them. */
  const knewOf = (act, write) =>
    act.device === write.device ? act.began > write.began : write.shownAt.get(act.device) <= act.ended;

  /** A saved value may go only when someone who has seen it replaces it. Until then it stands, or waits in a conflict. */
  function checkWrites(where, document, { writes, sweeps }, counts) {
    for (const write of writes.filter(counts)) {
      const versions = write.part.versionsIn(document);
      // A rejection goes with the line or the purchase that it was about.
      const isMoot = !versions.length && String(write.value).startsWith("rejected") && sweeps.length > 0;
      if (versions.includes(write.value) || isMoot) continue;
      const others = writes.filter(({ part }) => part.name === write.part.name);
      const twins = others.filter(({ value }) => value === write.value);
      // Whoever takes away a claim that they saw accepted need not have seen its latest share.
      const alike = isAcceptance(write) ? others.filter(isAcceptance) : twins;
      const isDoneKnowing = (known) => (act) => mayCount(act) && known.some((other) => knewOf(act, other));
      const isReplaced = others.some(isDoneKnowing(twins)) || sweeps.some(isDoneKnowing(alike));
      assert(
        isReplaced,
        `${where}: the ${write.part.name} of ${document.id} was lost: it is ${versions.join(" or ")}, not ${write.value}`,
      );
    }
  }

  /** `witnessed` picks the acts that this list of documents must reflect. */
  function check(where, documents, witnessed) {
    for (const { id } of documents) assert(receipts.has(id), `${where}: ${id} was doubled or made up`);
    assert.equal(new Set(documents.map(({ id }) => id)).size, documents.length, `${where}: a document was doubled`);
    const counts = (act) => isSaved(act) && witnessed(act);

    for (const [id, receipt] of receipts) {
      const { capture, deletes } = receipt;
      const [document] = withId(documents, id);
      if (!document) {
        assert(!counts(capture) || deletes.some(mayCount), `${where}: ${id} was lost`);
        continue;
      }
      assert(!deletes.some(counts), `${where}: ${id} was revived`);
      assert(mayCount(capture), `${where}: ${id} was refused, yet kept`);
      checkWrites(where, document, receipt, counts);
    }
  }

  /** Two claims typed in by hand may both count only if someone has had both before them. */
  function checkTypedClaims(document, { writes, sweeps }) {
    const typed = document.deductions.filter(
      ({ basis, userDecision }) => basis.kind === "amount" && userDecision === "accepted",
    );
    const writesTo = ({ id }) => writes.filter(({ part }) => part.name === parts.claim(id).name);
    const wasMadeKnowing = (claim, other) =>
      [...writesTo(claim), ...sweeps].some((act) => writesTo(other).some((write) => knewOf(act, write)));
    typed.forEach((claim, index) => {
      for (const other of typed.slice(0, index)) {
        assert(wasMadeKnowing(claim, other) || wasMadeKnowing(other, claim), `${document.id} was claimed twice`);
      }
    });
  }

  return {
    captured(device, id, hash, promise) {
      receipts.set(id, { capture: begin(promise, { device }), hash, deletes: [], writes: [], sweeps: [] });
    },
    deleted: (device, id, promise) => receipts.get(id).deletes.push(begin(promise, { device })),
    wrote: (device, id, part, value, promise) =>
      receipts.get(id).writes.push(begin(promise, { device, part, value, shownAt: new Map() })),
    /** For an act that may take away anything that its user could see, such as settling a conflict. */
    swept: (device, id, promise) => receipts.get(id)?.sweeps.push(begin(promise, { device })),

    /** Call it whenever a device's screens change. */
    shown(device, documents) {
      for (const document of documents) {
        for (const { part, value, shownAt } of receipts.get(document.id)?.writes ?? []) {
          if (!shownAt.has(device) && part.versionsIn(document).includes(value)) shownAt.set(device, ++moment);
        }
      }
    },

    /** At every moment, a device shows all that it has itself saved. */
    checkDevice: ({ name, app }) => check(name, app.view.documents, ({ device }) => device === name),

    checkServer(documents) {
      check("server", documents, () => true);
      for (const document of documents) {
        const receipt = receipts.get(document.id);
        assert.equal(document.sha256, receipt.hash, `${document.id} lacks its file`);
        checkTypedClaims(document, receipt);
      }
    },
  };
}
