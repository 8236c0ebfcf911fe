import { File } from "expo-file-system";
import { CACHE_BYTES } from "@/lib/sync/file-cache";
import { pass, photo, setUpPhone } from "./phone";
import { refuse } from "./stand-in-server";

const phone = setUpPhone();
const originalOf = (id) => phone.app.originalUri(phone.app.document(id));

async function mailed(...details) {
  const document = phone.server.mail(...details);
  await phone.app.refresh();
  return document;
}

/** Has the server answer a sync now, and returns a function that lets that answer arrive. */
async function holdSync() {
  let release;
  const held = new Promise((resolve) => (release = resolve));
  phone.server.intercept(/^GET \/documents$/, (send) => Promise.all([send(), held]).then(([reply]) => reply), 1);
  const done = phone.app.refresh();
  await pass();
  return () => (release(), done);
}

it("keeps a receipt that the server has not yet seen", async () => {
  phone.server.intercept(/^POST/, () => refuse(500));
  const id = await phone.capture();
  await phone.app.refresh();
  expect(phone.app.getDocuments()).toMatchObject([{ id, status: "queued" }]);
});

it("lists the newest first, and moves a document when its date is edited", async () => {
  const [second, , third] = ["2026-07-02", "2026-07-03", "2026-07-01"].map((docDate) => phone.server.mail({ docDate }));
  await phone.app.refresh();
  await phone.app.editDocument(third.id, { docDate: "2026-07-04" });
  await phone.app.editDocument(second.id, { docDate: "2026-06-30" });
  expect(phone.app.getDocuments().map(({ docDate }) => docDate)).toEqual(["2026-07-04", "2026-07-03", "2026-06-30"]);
});

it("shows offline changes after a restart, and sends only the fields that changed", async () => {
  const { id, deductions } = await mailed();
  await phone.setNetwork(false);
  await phone.app.editDocument(id, { merchant: "Scrubs & Co", abn: undefined });
  await phone.app.editDeduction(id, deductions[0].id, { workUsePct: 50, userDecision: "accepted" });
  await phone.launch();
  expect(phone.app.document(id)).toMatchObject({ merchant: "Scrubs & Co", deductions: [{ deductibleCents: 6000 }] });

  phone.server.save({ ...phone.server.documents()[0], totalCents: 20_000 });
  await phone.setNetwork(true);
  await pass(1000);
  const merged = { merchant: "Scrubs & Co", editedFields: ["merchant"], deductions: [{ deductibleCents: 10_000 }] };
  expect([phone.app.document(id), phone.server.documents()[0]]).toMatchObject([merged, merged]);
});

it("keeps a decision made offline on a suggestion that analysis has since replaced", async () => {
  const { id, deductions } = await mailed();
  await phone.setNetwork(false);
  await phone.app.editDeduction(id, deductions[0].id, { userDecision: "accepted" });
  phone.server.analyse(id);
  const decided = [{ id: deductions[0].id, userDecision: "accepted" }];

  phone.server.intercept(/deductions/, () => refuse(500), 1);
  await phone.app.refresh();
  await pass();
  expect(phone.app.document(id).deductions).toMatchObject(decided);
  await phone.app.flush();
  expect(phone.server.documents()[0].deductions).toMatchObject(decided);
});

it("does not let a late reply undo an edit", async () => {
  const { id } = await mailed();
  phone.server.analyse(id);
  const release = await holdSync();
  await phone.app.editDocument(id, { merchant: "Scrubs & Co" });
  await pass();
  await release();
  expect(phone.app.document(id).merchant).toBe("Scrubs & Co");
});

describe("deleting", () => {
  it("beats a result that was on its way, and removes the file", async () => {
    const id = await phone.capture();
    const original = new File(await originalOf(id));
    phone.server.analyse(id);
    const release = await holdSync();
    await phone.app.deleteDocument(id);
    await pass();
    await release();
    expect(phone.app.getDocuments()).toEqual([]);
    expect(original.exists).toBe(false);

    await phone.storage.removeItem(`user/${phone.app.session().user.id}/position`);
    await phone.launch();
    await pass();
    expect([phone.app.getDocuments(), phone.server.documents()]).toEqual([[], []]);
  });

  it("a receipt that never left uploads nothing", async () => {
    await phone.setNetwork(false);
    await phone.app.deleteDocument(await phone.capture());
    await phone.setNetwork(true);
    expect([phone.app.waiting(), phone.server.callsTo(/^(POST|PUT) \/documents/)]).toEqual([[], []]);
  });

  it("on another device drops the edits that wait here", async () => {
    const document = await mailed();
    phone.server.save({ ...document, deleted: true });
    await phone.app.editDocument(document.id, { merchant: "Too late" });
    await pass();
    expect([phone.app.waiting(), phone.app.getDocuments()]).toEqual([[], []]);
  });
});

describe("files", () => {
  it("open offline once captured or seen", async () => {
    const captured = await phone.capture(photo(1));
    phone.server.analyse(captured);
    const [seen, unseen] = [await mailed({}, photo(2)), await mailed()];
    await Promise.all([originalOf(seen.id), originalOf(seen.id)]);
    expect(phone.server.callsTo(/^GET .*\/file/)).toHaveLength(1);

    await phone.setNetwork(false);
    await phone.launch();
    expect(new File(await originalOf(captured)).bytesSync()).toEqual(photo(1));
    expect(new File(await originalOf(seen.id)).bytesSync()).toEqual(photo(2));
    await expect(originalOf(unseen.id)).rejects.toMatchObject({ code: "offline" });
  });

  it("are evicted oldest first, but never before they are uploaded", async () => {
    phone.server.intercept(/^PUT/, () => refuse(500), 1);
    const ids = [await phone.capture(), await phone.capture(), await phone.capture(), await phone.capture()];
    const held = await Promise.all(ids.map(async (id) => new File(await originalOf(id))));
    const list = phone.app.files.list;
    const enlarged = (file) => ({ ...file, size: CACHE_BYTES / 2 });
    phone.app.files.list = async (folder) => (await list(folder)).map(enlarged);
    await phone.app.outbox().cache.trim();
    expect(held.map(({ exists }) => exists)).toEqual([true, false, true, true]);
  });
});

it("skips no document when a write of several keys fails partway, as it can on iOS", async () => {
  const ids = [phone.server.mail().id, phone.server.mail().id];
  phone.storage.multiSet.mockImplementationOnce(async (pairs) => {
    await phone.storage.setItem(...pairs.at(-1));
    throw new Error("Failed to write value");
  });
  await phone.app.syncDocuments();
  await phone.launch();
  await pass();
  expect(ids.map(phone.app.document)).toMatchObject(ids.map((id) => ({ id })));
});
