import { pass, photo, setUpPhone } from "./phone";
import { loginPage, never, noReply, refuse } from "./stand-in-server";

const phone = setUpPhone();
const MINUTE = 60_000;
const UPLOAD = /^PUT .*file/;
const uploads = () => phone.server.callsTo(UPLOAD).length;

async function captureOffline(count) {
  await phone.setNetwork(false);
  const ids = [];
  for (let mark = 0; mark < count; mark++) ids.push(await phone.capture(photo(mark)));
  return ids;
}

it("shows queued, uploading with its progress, uploaded and analysed", async () => {
  const [id] = await captureOffline(1);
  expect(phone.app.waiting()).toMatchObject([{ document: { status: "queued" }, what: "upload", why: "offline" }]);

  phone.server.intercept(UPLOAD, (send) => new Promise((resolve) => setTimeout(() => resolve(send()), 5000)));
  await phone.setForeground(true);
  expect(phone.app.waiting()).toMatchObject([{ why: "sending" }]);
  expect(phone.app.document(id).status).toBe("uploading");
  expect(phone.app.useOutboxView.getState().progress).toEqual({ [id]: 0.5 });

  await pass(5000);
  expect(phone.app.document(id).status).toBe("uploaded");
  await pass(7000);
  phone.server.analyse(id);
  await pass(500);
  expect(phone.app.document(id).status).toBe("analysed");
  expect(phone.app.waiting()).toEqual([]);
});

it.each([
  ["before the document is made", /^POST \/documents$/, never],
  ["after it is made", /^POST \/documents$/, (send) => (send(), never())],
  ["in the middle of the file", UPLOAD, never],
  ["after the file has arrived", UPLOAD, (send) => (send(), never())],
])("resumes when killed %s", async (_, route, hang) => {
  phone.server.intercept(route, hang, 1);
  const id = await phone.capture();
  await phone.launch();
  await pass();
  expect(phone.server.documents()).toMatchObject([{ id, status: "uploaded" }]);
  expect(phone.app.waiting()).toEqual([]);
});

it("waits 1, 5 and 30 minutes, and then for the next foreground", async () => {
  phone.server.intercept(UPLOAD, () => refuse(500, "The disk is full."));
  await phone.capture();
  for (const [index, minutes] of [1, 5, 30].entries()) {
    const nextTryAt = Date.now() + minutes * MINUTE;
    expect(phone.app.waiting()).toMatchObject([{ why: "server", message: "The disk is full.", nextTryAt }]);
    await pass(minutes * MINUTE - 1);
    expect(uploads()).toBe(index + 1);
    await pass(1);
  }
  await pass(120 * MINUTE);
  expect(uploads()).toBe(4);
  expect(phone.app.waiting()).toMatchObject([{ why: "server", nextTryAt: null }]);
  await phone.setForeground(true);
  expect(uploads()).toBe(5);
});

it("uses no attempt while offline", async () => {
  await captureOffline(1);
  await pass(60 * MINUTE);
  phone.server.intercept(UPLOAD, () => refuse(500));
  await phone.app.sendNow();
  expect(phone.app.waiting()).toMatchObject([{ nextTryAt: Date.now() + MINUTE }]);
});

it.each([
  ["reconnecting", () => phone.setNetwork(false).then(() => phone.setNetwork(true))],
  ["Send now", () => phone.app.sendNow()],
])("cuts a wait short on %s", async (_, act) => {
  phone.server.intercept(UPLOAD, () => refuse(503), 1);
  await phone.capture();
  await act();
  expect(phone.app.waiting()).toEqual([]);
});

it("waits as long as a rate limit asks", async () => {
  phone.server.intercept(UPLOAD, () => ({ ...refuse(429), headers: { "Retry-After": "7" } }), 1);
  await phone.capture();
  expect(phone.app.waiting()).toMatchObject([{ nextTryAt: Date.now() + 7000 }]);
});

it.each([429, 503])("keeps files that get a %d, shows why, and sends their edits meanwhile", async (status) => {
  const ids = await captureOffline(6);
  await phone.app.editDocument(ids[5], { merchant: "Scrubs & Co" });
  phone.server.intercept(UPLOAD, () => ({ ...refuse(status, "No room today."), headers: { "Retry-After": "3600" } }));
  await phone.setForeground(true);
  await pass(30 * MINUTE);
  expect(uploads()).toBe(2);
  expect(phone.app.waiting()).toMatchObject(ids.map(() => ({ what: "upload", message: "No room today." })));
  expect(phone.server.documents().map(({ merchant }) => merchant)).toContain("Scrubs & Co");

  phone.server.gate = null;
  await pass(30 * MINUTE + 1000);
  expect(phone.server.account().files.size).toBe(6);
});

it("sends a deletion while a full server puts off everything else", async () => {
  const [edited, deleted] = [phone.server.mail(), phone.server.mail()];
  await phone.app.refresh();
  phone.server.intercept(/^PATCH/, () => ({ ...refuse(503), headers: { "retry-after": "600" } }));
  await phone.app.editDocument(edited.id, { merchant: "Scrubs & Co" });
  await pass();
  await phone.app.deleteDocument(deleted.id);
  await pass();
  expect(phone.server.documents()).toMatchObject([{ id: edited.id }]);
});

it.each([
  ["is refused", () => refuse(415), "refused"],
  ["always breaks the connection", noReply, "server"],
  ["never finishes", never, "sending"],
])("sends the rest when one file %s", async (_, fail, why) => {
  const [bad] = await captureOffline(4);
  phone.server.intercept(new RegExp(`^PUT .*${bad}`), fail);
  await phone.setForeground(true);
  await pass(5000);
  expect(phone.app.waiting()).toMatchObject([{ document: { id: bad }, why }]);
  expect(phone.app.isOnline()).toBe(true);
});

it("sends an edit past a backlog of photos", async () => {
  const { id } = phone.server.mail();
  await phone.app.refresh();
  await captureOffline(10);
  await phone.app.editDocument(id, { merchant: "Scrubs & Co" });
  phone.server.intercept(UPLOAD, never);
  await phone.app.flush();
  expect(phone.server.documents()[0].merchant).toBe("Scrubs & Co");
});

it("redraws a few times for a backlog of 200, and still shows an edit at once", async () => {
  const [first] = await captureOffline(200);
  await phone.app.editDocument(first, { merchant: "Scrubs & Co" });
  expect(phone.app.document(first).merchant).toBe("Scrubs & Co");
  const lists = new Set();
  phone.app.useOutboxView.subscribe(({ documents }) => lists.add(documents));
  await phone.setNetwork(true);
  expect([uploads(), phone.app.waiting()]).toEqual([200, []]);
  expect(lists.size).toBeLessThan(50);
});

it("lets a correction through in place of a refused edit", async () => {
  const id = await phone.capture();
  phone.server.intercept(/^PATCH/, (send, { body }) => (body.docDate === "2026-07-09" ? refuse(422) : send()));
  await phone.app.editDocument(id, { docDate: "2026-07-09", merchant: "Scrubs & Co" });
  await expect(phone.app.flush()).rejects.toMatchObject({ code: "unsent" });
  await phone.app.editDocument(id, { docDate: "2026-07-02" });
  await phone.app.flush();
  expect(phone.server.documents()).toMatchObject([{ docDate: "2026-07-02", merchant: "Scrubs & Co" }]);
});

describe("a Wi-Fi login page", () => {
  it.each([200, 401, 404, 511])("with status %d is not taken for our server", async (status) => {
    const deleted = await phone.capture();
    phone.server.intercept(/^(PUT|DELETE)/, () => loginPage(status));
    const kept = await phone.capture(photo(1));
    await phone.app.deleteDocument(deleted);
    await pass();
    expect(phone.app.waiting().map(({ what }) => what)).toEqual(["upload", "delete"]);
    expect(phone.app.session().phase).toBe("signedIn");
    expect(phone.app.isOnline()).toBe(false);

    // No event tells the app that the user has logged in to the Wi-Fi.
    phone.server.gate = null;
    await pass(15_000);
    expect(phone.server.documents()).toMatchObject([{ id: kept, status: "uploaded" }]);
  });
});

it("is not uploaded on a reply with another file's hash", async () => {
  phone.server.intercept(UPLOAD, () => ({ status: 200, headers: {}, data: { sha256: "0".repeat(64) } }));
  const id = await phone.capture();
  expect(phone.app.waiting()).toMatchObject([{ document: { id, status: "queued" }, why: "server" }]);
});

it("sends while reachability stays unknown, and never has NetInfo call out", async () => {
  await phone.setNetwork(true);
  await phone.capture();
  expect(uploads()).toBe(1);
  const [[settings]] = require("@react-native-community/netinfo").configure.mock.calls;
  expect(settings.reachabilityShouldRun()).toBe(false);
});

it("shows mail the moment it arrives, through one held request, and asks nothing in the background", async () => {
  await pass(1000);
  phone.server.calls = [];
  await pass(MINUTE);
  expect(phone.server.calls).toHaveLength(2);
  const { id } = phone.server.mail();
  await pass(1);
  expect(phone.app.document(id).status).toBe("analysed");

  await phone.setForeground(false);
  phone.server.calls = [];
  await pass(10 * MINUTE);
  expect([phone.server.calls, phone.app.isOnline()]).toEqual([[], true]);
});

it("asks at most once a second when held requests come straight back", async () => {
  phone.server.intercept(/^GET \/documents$/, (send, { params }) => (delete params.wait, send()));
  await phone.app.refresh();
  phone.server.calls = [];
  await pass(MINUTE);
  expect(phone.server.calls.length).toBeLessThanOrEqual(60);
});

it("sends from the background task, whether or not the app was running", async () => {
  await captureOffline(2);
  phone.server.intercept(UPLOAD, () => refuse(503), 2);
  await phone.launch();
  await pass();
  await Promise.all([phone.app.sendInBackground(), phone.app.sendInBackground()]);
  expect([phone.app.waiting(), uploads()]).toEqual([[], 4]);

  await captureOffline(1);
  phone.server.gate = null;
  await phone.launch("sendInBackground");
  expect([phone.app.waiting(), uploads()]).toEqual([[], 5]);
});

describe("a batch", () => {
  async function acceptOffline(count) {
    const documents = Array.from({ length: count }, () => phone.server.mail());
    await phone.app.refresh();
    await phone.setNetwork(false);
    const edit = { userDecision: "accepted" };
    return documents.map(({ id, deductions }) => ({ documentId: id, deductionId: deductions[0].id, edit }));
  }
  const accepted = (documents) => documents.filter(({ deductions }) => deductions[0].userDecision === "accepted");

  it("of 500 accepts is one write, shows at once, survives a kill and pauses whole for a rate limit", async () => {
    const changes = await acceptOffline(500);
    phone.storage.multiSet.mockClear();
    await phone.app.editDeductions(changes);
    expect(phone.storage.multiSet).toHaveBeenCalledTimes(1);
    expect(accepted(phone.app.getDocuments())).toHaveLength(500);

    phone.server.intercept(/deductions/, () => ({ ...refuse(429), headers: { "retry-after": "7" } }), 2);
    await phone.launch();
    await pass(6000);
    expect(phone.server.callsTo(/deductions/).length).toBeLessThan(10);
    await pass(2000);
    expect([accepted(phone.server.documents()).length, phone.app.waiting()]).toEqual([500, []]);
  }, 120_000);

  it("saves nothing when one of its receipts has been deleted", async () => {
    const changes = await acceptOffline(4);
    await phone.app.deleteDocuments([changes[2].documentId, changes[3].documentId]);
    await expect(phone.app.editDeductions(changes)).rejects.toMatchObject({ code: "document_gone" });
    expect([phone.app.getDocuments().length, accepted(phone.app.getDocuments())]).toEqual([2, []]);
  });
});

it("retries failed documents singly or all at once", async () => {
  const failed = Array.from({ length: 10 }, () => phone.server.mail({ status: "failed", errorCode: "ai_timeout" }));
  phone.server.mail();
  await phone.app.refresh();
  await phone.app.retryAnalysis(failed[0].id);
  await pass();
  expect(phone.server.callsTo(/analyse/)).toHaveLength(1);
  await phone.app.retryAllFailed();
  await pass();
  expect(phone.server.callsTo(/analyse/)).toHaveLength(10);
  expect(phone.app.getDocuments().filter(({ status }) => status === "failed")).toEqual([]);
});
