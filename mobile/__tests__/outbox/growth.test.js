// The server is ahead of the app, and the app is then updated.
import { randomUUID } from "node:crypto";
import { pass, setUpPhone } from "./phone";

const phone = setUpPhone();
const skipped = () => phone.app.useOutboxView.getState().skipped;

/** Leaves the position as an app with other schemas would have. */
async function update() {
  const key = `user/${phone.app.session().user.id}/position`;
  const { format, value } = JSON.parse(await phone.storage.getItem(key));
  await phone.storage.setItem(key, JSON.stringify({ format, value: { ...value, understanding: "older" } }));
  await phone.launch();
  await pass();
}

it("skips an unknown value and an unknown kind of record, shows the rest, and says so after a restart", async () => {
  const known = phone.server.mail();
  phone.server.mail({ source: "bank-feed" });
  phone.server.saveRecord({ id: randomUUID(), kind: "rental" });
  await phone.app.refresh();
  await phone.launch();
  await pass();
  expect([phone.app.getDocuments(), phone.app.getRecords(), skipped()]).toMatchObject([[{ id: known.id }], [], 2]);
});

it("stops saying so once what it skipped is deleted", async () => {
  const document = phone.server.mail();
  await phone.app.refresh();
  phone.server.save({ ...document, source: "bank-feed" });
  await phone.app.refresh();
  expect(skipped()).toBe(1);
  phone.server.save({ ...document, source: "bank-feed", deleted: true });
  await phone.app.refresh();
  expect([phone.app.getDocuments(), skipped()]).toEqual([[], 0]);
});

it("sends an edit once, though it does not understand the reply", async () => {
  const document = phone.server.mail();
  await phone.app.refresh();
  phone.server.save({ ...document, status: "archived" });
  await phone.app.editDocument(document.id, { merchant: "Scrubs & Co" });
  await phone.app.flush();
  expect([phone.app.document(document.id).merchant, phone.server.callsTo(/^PATCH/).length]).toEqual(["Scrubs & Co", 1]);
});

it("fetches what it skipped or dropped once it is updated, and only then", async () => {
  const [unknown, partial] = [phone.server.mail({ source: "bank-feed" }), phone.server.mail()];
  await phone.app.refresh();
  // The same revisions, as the updated app reads them.
  const { documents } = phone.server.account();
  documents.set(unknown.id, { ...unknown, source: "email" });
  documents.set(partial.id, { ...partial, note: "For the ward" });

  await phone.launch();
  await pass();
  expect(skipped()).toBe(1);
  await update();
  expect([skipped(), phone.app.getDocuments().length]).toEqual([0, 2]);
  expect(phone.app.document(partial.id).note).toBe("For the ward");
});
