// What must be true of the records that the user was told were saved. The last to reach the server stands.
import assert from "node:assert/strict";
import { isSaved, mayCount, outcomeOf } from "./acts.js";

export function createRecordModel() {
  const writes = [];

  function checkPart(records, { id, name, read }) {
    const record = records.find((candidate) => candidate.id === id);
    const own = writes.filter((write) => write.id === id && mayCount(write));
    const deletes = own.filter((write) => write.isDeletion);
    const stands = (write) => isSaved(write) && !write.wasDiscarded;
    if (record) assert(!deletes.some(stands), `Record ${id} was revived`);
    else if (deletes.length) return;

    const saves = own.filter((write) => write.name === name);
    const isLastWord = (write, index) =>
      !saves.slice(index + 1).some((later) => later.device === write.device && stands(later));
    const candidates = saves.filter(isLastWord).map(({ value }) => value);
    if (saves.some(stands)) assert(candidates.includes(record && read(record)), `The ${name} of record ${id} was lost`);
  }

  return {
    wrote: (device, part, value, promise) => writes.push(outcomeOf(promise, { device, ...part, value })),
    deleted: (device, id, promise) => writes.push(outcomeOf(promise, { device, id, isDeletion: true })),
    discarded(device, id) {
      for (const write of writes) if (write.id === id && write.device === device) write.wasDiscarded = true;
    },
    checkServer(records) {
      for (const write of writes) if (!write.isDeletion) checkPart(records, write);
      for (const { kind, vehicleId } of records) {
        if (kind === "trip")
          assert(
            records.some(({ id }) => id === vehicleId),
            "A trip has no vehicle",
          );
      }
    },
  };
}
