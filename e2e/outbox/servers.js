// What a schedule runs against. Each function opens one user's account, holding one receipt that has been read.
import { randomUUID } from "node:crypto";
import { completeDeduction, priceDocument, sydneyDate, usersOwn } from "@tax-receipts/core";
import { createServer } from "../../mobile/__tests__/outbox/stand-in-server.js";
import { client, isSettled, signIn, until } from "../../server/test/support/client.ts";
import { overHttp } from "./device.js";
import { seeded } from "./world.js";

const isAtRest = (document) => isSettled(document) || !document.sha256;

/** Its analysis runs in real time, so a replay can take another path. */
export const onRealServer = (server, pdfs) => async (seed) => {
  const user = await server.newUser();
  const read = () => user.must("GET", "/documents");
  return {
    random: seeded(seed, randomUUID()),
    origin: server.url,
    userId: user.id,
    transport: overHttp,
    pdfs,
    first: await user.analyse(pdfs[0]),
    signIn: async () => (await signIn(server.url, user.email)).token,
    signOut: (token) => client(server.url, token).call("DELETE", "/auth/session"),
    readOne() {},
    atRest: () => until(() => read().then((page) => page.documents.every(isAtRest) && page), { seconds: 120 }),
  };
};

/** Runs the same merges from `core/` in memory, many times faster, and replays exactly. */
export async function onStandIn(seed) {
  const random = seeded(seed);
  const server = createServer();
  const { user, documents, records } = server.account();
  const call = (method, path, token, body = {}) =>
    server.receive({ method, url: path, headers: { Authorization: `Bearer ${token}` }, body });

  /** Like analysis, it leaves alone what the user has set. */
  function read(document) {
    const lineItems = [3000, 4000, 5000].map((amountCents) => ({
      id: random.id(),
      description: "Item",
      amountCents,
      quantity: 1,
    }));
    const found = Object.entries({ merchant: "Ward Supplies", docDate: sydneyDate(), totalCents: 12_000, lineItems });
    const fields = Object.fromEntries(found.filter(([name]) => !document.editedFields.includes(name)));
    const suggestions = (fields.lineItems ?? []).map(({ id }) =>
      completeDeduction({
        id: random.id(),
        documentId: document.id,
        category: "D5",
        workUsePct: 100,
        basis: { kind: "lines", lineItemIds: [id] },
      }),
    );
    const deductions = [...usersOwn(document), ...suggestions];
    return server.save(priceDocument({ ...document, ...fields, deductions, status: "analysed" }));
  }
  const unread = () => server.documents().filter((document) => !isAtRest(document));

  return {
    random,
    origin: "",
    userId: user.id,
    async transport(config) {
      const { method, url, headers, params, data } = config;
      const body = typeof data === "string" ? JSON.parse(data) : data;
      const reply = await server.receive({ method: method.toUpperCase(), url, headers, params, body });
      return { ...reply, config, data: reply.data && JSON.stringify(reply.data) };
    },
    pdfs: [Buffer.from("%PDF-1.7")],
    first: read(server.mail({ deductions: [] }, undefined, random.id())),
    signIn: async () => (await call("POST", "/auth/session")).data.token,
    signOut: (token) => server.endSession(token),
    readOne: () => unread().slice(0, 1).forEach(read),
    atRest() {
      unread().forEach(read);
      const page = { documents: [...documents.values()], records: [...records.values()] };
      return { ...JSON.parse(JSON.stringify(page)), cursor: server.revision() };
    },
  };
}
