import { editDocument, openConflicts, putDeduction } from "@tax-receipts/core";
import { randomUUID } from "node:crypto";
import { pass, setUpPhone } from "./phone";

const phone = setUpPhone();
const theirs = () => phone.server.documents()[0];
const claims = ({ deductions }) =>
  deductions.filter(({ userDecision }) => userDecision === "accepted").map(({ deductibleCents }) => deductibleCents);
const typedClaim = (documentId, baseCents) => ({
  documentId,
  baseCents,
  category: "D5",
  workUsePct: 100,
  userDecision: "accepted",
});

/** This phone acts offline while another changes the server's copy. Then the user chooses a side, offline again. */
async function clash({ here, there }, side) {
  const document = phone.server.mail();
  await phone.app.refresh();
  await phone.setNetwork(false);
  await here(document);
  phone.server.save(there(document));
  await phone.setNetwork(true);
  await pass(2000);

  await phone.setNetwork(false);
  const shown = phone.app.document(document.id);
  expect(openConflicts(shown)).toHaveLength(1);
  await phone.app.settleConflict(shown, shown.conflicts[0].id, side);
  expect(phone.app.document(document.id).conflicts).toEqual([]);
  await phone.setNetwork(true);
  await pass(2000);
  expect([theirs().conflicts, phone.app.document(document.id)]).toEqual([[], theirs()]);
  return theirs();
}

it.each([
  ["kept", 9000],
  ["other", 15_000],
])("settles two totals on the %s one, which is then sure", async (side, totalCents) => {
  const here = ({ id }) => phone.app.editDocument(id, { totalCents: 15_000 });
  const there = (document) => editDocument(document, { totalCents: 9000 });
  expect(await clash({ here, there }, side)).toMatchObject({ totalCents, doubtfulFields: [] });
});

it.each([
  ["kept", true, []],
  ["other", false, [12_000]],
])("settles an Accept on a refund with the %s side", async (side, isRefund, claimed) => {
  const here = ({ id, deductions }) => phone.app.editDeduction(id, deductions[0].id, { userDecision: "accepted" });
  const settled = await clash({ here, there: (document) => editDocument(document, { isRefund: true }) }, side);
  expect([settled.isRefund, claims(settled)]).toEqual([isRefund, claimed]);
});

it.each([
  ["kept", [4000]],
  ["other", [4500]],
  ["both", [4000, 4500]],
])("settles a typed claim from each device with %s", async (side, claimed) => {
  const here = ({ id }) => phone.app.addDeduction(typedClaim(id, 4500));
  const there = (document) => putDeduction(document, { id: randomUUID(), ...typedClaim(document.id, 4000) });
  expect(claims(await clash({ here, there }, side))).toEqual(claimed);
});

it("keeps what another device changed while a form was open", async () => {
  const lineItems = ["Gloves", "Shears"].map((description) => ({
    id: randomUUID(),
    description,
    amountCents: 6000,
    quantity: 1,
  }));
  const [gloves, shears] = lineItems;
  const { id } = phone.server.mail({ lineItems });
  await phone.app.refresh();
  const opened = phone.app.document(id);
  phone.server.save(editDocument(theirs(), { lineItems: [gloves, { ...shears, description: "Trauma shears" }] }));
  await phone.app.refresh();
  await phone.app.editDocument(id, { lineItems: [{ ...gloves, description: "Mitts" }, shears] }, opened);
  await phone.app.flush();
  expect(theirs().lineItems.map(({ description }) => description)).toEqual(["Mitts", "Trauma shears"]);
});
