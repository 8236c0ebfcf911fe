import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { until } from "../support/client";
import { invoice } from "../support/invoices";
import { useServer } from "../support/server";

const server = useServer();

/** A user whose next sync is being held. */
async function waitingUser() {
  const user = await server.newUser();
  const { cursor } = await user.must("GET", "/documents");
  const reply = user.call("GET", `/documents?since=${cursor}&wait=50`);
  await until(() => server.context().signals.subscribers(`user ${user.id}`) === 1);
  return { user, cursor, reply };
}

test("a waiting sync is answered by its own user's change, and by nobody else's", async () => {
  const { user, reply } = await waitingUser();
  await (await server.newUser()).analyse(await invoice());
  const id = await user.upload(await invoice());
  expect((await reply).body.documents).toMatchObject([{ id }]);
});

test("a wait that runs out gives the empty page", async () => {
  const user = await server.newUser();
  const { cursor } = await user.must("GET", "/documents");
  expect(await user.must("GET", `/documents?since=${cursor}&wait=0.2`)).toMatchObject({ documents: [], cursor });
  expect((await user.call("GET", "/documents?wait=soon")).status).toBe(422);
});

test("a document is held until it is analysed", async () => {
  const user = await server.newUser();
  const id = await user.upload(await invoice());
  expect((await user.must("GET", `/documents/${id}?wait=50`)).status).toBe("analysed");
  expect((await user.call("GET", `/documents/${randomUUID()}?wait=50`)).status).toBe(404);
});

test("a session that ended during the wait is told nothing more", async () => {
  const { user, reply } = await waitingUser();
  const secondPhone = await server.newUser({ email: user.email });
  await user.must("DELETE", "/auth/session");
  await secondPhone.upload(await invoice());
  expect((await reply).status).toBe(401);
});

test("stopping the server answers those who wait", async () => {
  const { reply, cursor } = await waitingUser();
  await server.restart();
  expect((await reply).body).toMatchObject({ documents: [], cursor });
});
