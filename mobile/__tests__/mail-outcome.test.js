import { outcomesOf, toneOf } from "@/lib/receipts/mail-outcome";

const READ = { status: "analysed", kind: "purchase", totalCents: 1200, foreign: null, errorCode: null };
const LOCKED = { status: "failed", errorCode: "pdf_locked", totalCents: null };

function outcome(documents, dropped = [], marks = {}) {
  const kept = documents.map((_, id) => ({ dropped: null, documentId: id, ...marks }));
  const all = outcomesOf(
    { status: "unpacked", parts: [...kept, ...dropped] },
    new Map(documents.map((fields, id) => [id, { ...READ, ...fields }])),
  );
  return [toneOf(all), ...all.map(({ label }) => label)];
}

test("a row is green only when every part went well", () => {
  const harmless = [{ dropped: "decoration" }, { dropped: "covering_note" }];
  expect(outcome([{}, {}], harmless)).toEqual(["success", "2 receipts"]);
  expect(outcome([{}, LOCKED])).toEqual(["danger", "Locked PDF", "1 receipt"]);
  expect(outcome([{}], [{ dropped: "file_unsupported" }])).toEqual(["warning", "1 left out", "1 receipt"]);
  expect(outcome([{}], [{ dropped: "enclosure", mayBeReceipt: true }])[0]).toBe("warning");
  expect(outcome([{}], [], { isCut: true })).toEqual(["warning", "Read in part", "1 receipt"]);
  expect(outcome([{ totalCents: null }])).toEqual(["warning", "No total found"]);
  expect(outcome([{ kind: "quote" }])).toEqual(["neutral", "Quote"]);
  expect(outcome([{ status: "analysing" }])).toEqual(["neutral", "Analysing"]);
  expect(outcome([], harmless)).toEqual(["danger", "Nothing found"]);
});
