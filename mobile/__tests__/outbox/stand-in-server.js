// Just enough of the API to put the app in each situation. e2e/outbox runs the same code against the real server.
import {
  blankDocument,
  deletionRefusal,
  mergeRecord,
  recordRefusal,
  completeDeduction,
  mergeAddition,
  mergeDecision,
  mergeEdit,
  priceDocument,
} from "@tax-receipts/core";
import { createHash, randomUUID } from "node:crypto";

const NOW = "2026-08-01T00:00:00.000Z";
export const JPEG_START = [0xff, 0xd8, 0xff];

const json = (data, status = 200) => ({ status, data, headers: { "content-type": "application/json" } });
const noContent = { status: 204, data: "", headers: {} };
export const refuse = (status, message = "No.") => json({ error: { code: `status_${status}`, message } }, status);
export const loginPage = (status = 200) => ({
  status,
  data: "<html>Log in</html>",
  headers: { "content-type": "text/html" },
});
export const noReply = () => Promise.reject(new Error("Network Error"));
export const never = () => new Promise(() => {});

export function createServer() {
  const accounts = new Map();
  const sessions = new Map();
  const deletedIds = new Set();
  let revision = 0;
  const held = new Set();

  function account(email = "ana@example.com") {
    const user = { id: randomUUID(), email, createdAt: NOW };
    const profile = { userId: user.id, occupation: "nurse", occupationOther: null, employmentType: "employee" };
    Object.assign(profile, { currentFy: 2026, disclaimerAcceptedAt: NOW, tfnLast3: null });
    if (!accounts.has(email))
      accounts.set(email, { user, profile, documents: new Map(), records: new Map(), files: new Map() });
    return accounts.get(email);
  }

  function store(table, item) {
    table.set(item.id, { ...item, revision: ++revision, updatedAt: new Date().toISOString() });
    for (const release of held) release();
    return table.get(item.id);
  }

  const save = (document, owner = account()) => store(owner.documents, document);
  const saveRecord = (record, owner = account()) => store(owner.records, { deleted: false, ...record });
  const live = (table) => [...table.values()].filter(({ deleted }) => !deleted);

  function onRecord(owner, id, { method, body }) {
    const records = live(owner.records);
    if (method === "DELETE") {
      const refusal = deletionRefusal(id, records);
      return refusal ? refuse(422, refusal) : json(saveRecord({ id, kind: "hidden", deleted: true }, owner));
    }
    if (owner.records.get(id)?.deleted) return refuse(410);
    const input = mergeRecord(owner.records.get(id), { ...body, id });
    const refusal = recordRefusal(input, records);
    return refusal ? refuse(422, refusal.message) : json(saveRecord(input, owner));
  }

  function onSync(owner, { since = 0, wait }) {
    const later = (table) => [...table.values()].filter((item) => item.revision > since);
    const page = { documents: later(owner.documents), records: later(owner.records), cursor: String(revision) };
    if (!wait || revision > since) return json({ ...page, hasMore: false, restarted: false, epoch: "first" });
    return new Promise((resolve) => {
      const release = () => held.delete(release) && resolve(onSync(owner, { since }));
      held.add(release);
      setTimeout(release, wait * 1000);
    });
  }

  function onDocument(owner, document, { method, path, body, seen }) {
    const action = `${method} ${path.split("/")[3] ?? ""}`.trim();
    const changed = (next) => save({ ...document, ...next }, owner);
    if (action === "DELETE") return (owner.files.delete(changed({ deleted: true }).id), noContent);
    if (document.deleted) return refuse(410);
    const base = `/api/documents/${document.id}`;
    const urls = { fileUrl: `${base}/file`, previewUrl: `${base}/preview` };
    if (action === "GET") return json({ ...document, ...urls, rawText: "TAX INVOICE", aiPayload: null });
    if (action === "PATCH") return json(changed(mergeEdit(document, body, seen)));
    if (action === "POST analyse") return json(changed({ status: "uploaded", errorCode: null }), 202);
    if (action === "PUT file") {
      const sha256 = createHash("sha256").update(owner.files.set(document.id, body).get(document.id)).digest("hex");
      return json(document.sha256 ? document : changed({ sha256, status: "uploaded" }));
    }
    const bytes = action === "GET file" ? owner.files.get(document.id) : JPEG_START;
    return { status: 200, data: Uint8Array.from(bytes).buffer, headers: { "content-type": "image/jpeg" } };
  }

  function answer(call) {
    const { method, path, body, seen, params, token } = call;
    const route = `${method} ${path}`;
    if (route === "POST /auth/session") {
      const { user, profile } = account(body.email);
      const issued = randomUUID();
      sessions.set(issued, account(body.email));
      return json({ token: issued, user, profile });
    }
    if (route === "POST /auth/sign-out") {
      const hashOf = (text) => createHash("sha256").update(text).digest("hex");
      sessions.delete([...sessions.keys()].find((issued) => hashOf(issued) === body.tokenHash));
      return noContent;
    }
    if (route.startsWith("GET /accounts/")) return json({ deleted: deletedIds.has(path.split("/")[2]) });
    const owner = sessions.get(token);
    if (!owner) return refuse(401);
    const documents = live(owner.documents);
    const id = path.split("/")[2];

    if (route === "DELETE /auth/sessions") return (sessions.clear(), noContent);
    if (route === "DELETE /account") return (server.deleteAccount(owner.user.email), noContent);
    if (route === "GET /profile") return json(owner.profile);
    if (route === "PUT /tfn") return json({ last3: body.tfn.slice(6) });
    if (route === "GET /documents") return onSync(owner, params);
    if (path.startsWith("/records/")) return onRecord(owner, id, call);
    if (route === "POST /documents") {
      const document = owner.documents.get(body.id) ?? save(blankDocument(body), owner);
      return json({ document, uploadUrl: `/api/documents/${body.id}/file` });
    }
    if (route === `PUT /deductions/${id}`) {
      const parent = owner.documents.get(body.documentId);
      return parent.deleted ? refuse(410) : json({ document: save(mergeAddition(parent, body, seen), owner) });
    }
    const parent = documents.find(({ deductions }) => deductions.some((deduction) => deduction.id === id));
    if (parent) return json({ document: save(mergeDecision(parent, id, body, seen), owner) });
    return owner.documents.has(id) ? onDocument(owner, owner.documents.get(id), call) : refuse(404);
  }

  const server = {
    account,
    save,
    saveRecord,
    calls: [],
    callsTo: (pattern) => server.calls.filter(({ route }) => pattern.test(route)),
    documents: (email) => live(account(email).documents),
    records: (email) => live(account(email).records),
    revision: () => revision,
    endSession: (token) => sessions.delete(token),
    expireSessions: () => sessions.clear(),
    sessionCount: () => sessions.size,

    deleteAccount(email = "ana@example.com") {
      deletedIds.add(account(email).user.id);
      for (const [token, owner] of sessions) if (owner === account(email)) sessions.delete(token);
      accounts.delete(email);
    },

    /** Stands between the app and the server, for as long as it is set. */
    gate: null,
    /** Gives the first `times` matching calls to `handle`, which can pass them on. */
    intercept(pattern, handle, times = Infinity) {
      server.gate = (call, pass) => (pattern.test(call.route) && times-- > 0 ? handle(pass, call) : pass());
    },

    async receive({ url, headers, ...rest }) {
      const path = url.replace(/^.*\/api|\?.*/g, "");
      const call = { ...rest, path, route: `${rest.method} ${path}`, token: headers.Authorization?.slice(7) };
      if (call.body?.seen) {
        const { seen, ...body } = call.body;
        Object.assign(call, { seen, body });
      }
      server.calls.push(call);
      return server.gate ? server.gate(call, () => answer(call)) : answer(call);
    },

    /** Finishes reading a document, with one new suggestion. */
    analyse(id, fields = {}) {
      const deductions = [completeDeduction({ id: randomUUID(), documentId: id, category: "D5", workUsePct: 100 })];
      const read = { status: "analysed", merchant: "Ward Supplies", totalCents: 12_000, deductions, ...fields };
      return save(priceDocument({ ...account().documents.get(id), ...read }));
    },

    /** A document that arrived by mail and has been read. */
    mail(fields = {}, bytes = JPEG_START, id = randomUUID()) {
      account().files.set(id, bytes);
      save(blankDocument({ id, source: "email", mimeType: "image/jpeg", createdAt: NOW }));
      return server.analyse(id, { sha256: "0".repeat(64), ...fields });
    },
  };
  return server;
}
