import { Paths } from "expo-file-system";
import { empty, pass, setUpPhone } from "./phone";
import { refuse } from "./stand-in-server";

const phone = setUpPhone();
const theirs = () => phone.server.documents()[0];

it("sends edits and claims past an upload whose file is gone, and lets an export go ahead", async () => {
  await phone.setNetwork(false);
  const id = await phone.capture();
  empty(Paths.document);
  await phone.app.editDocument(id, { totalCents: 4000 });
  await phone.setNetwork(true);
  await phone.app.addDeduction({ documentId: id, category: "D5", workUsePct: 50, userDecision: "accepted" });
  await phone.app.flush();
  expect(theirs()).toMatchObject({ totalCents: 4000, deductions: [{ deductibleCents: 2000 }] });
  await pass();
  expect(phone.app.waiting()).toMatchObject([{ what: "upload", why: "file_missing" }]);
});

it("sends a correction that was queued before its edit was refused", async () => {
  const id = await phone.capture();
  await phone.setNetwork(false);
  await phone.app.editDocument(id, { docDate: "2026-07-09", merchant: "Scrubs & Co" });
  await phone.app.editDocument(id, { docDate: "2026-07-02" });
  phone.server.intercept(/^PATCH/, (send, { body }) => (body.docDate === "2026-07-09" ? refuse(422) : send()));
  await phone.app.flush();
  expect(theirs()).toMatchObject({ docDate: "2026-07-02", merchant: "Scrubs & Co" });
});

describe.each(["before", "after"])("a claim refused for want of a total, and mended %s the refusal,", (when) => {
  const refuseClaims = (isRefused) =>
    phone.server.intercept(/deductions/, (send, { body }) =>
      body.userDecision === "accepted" && isRefused() ? refuse(422) : send(),
    );

  async function acceptThen(mend, isRefused = () => theirs().totalCents === null) {
    const { id, deductions } = phone.server.mail({ totalCents: null, foreign: { currency: "USD", totalCents: 2000 } });
    const decide = (userDecision) => phone.app.editDeduction(id, deductions[0].id, { userDecision });
    await phone.app.refresh();
    refuseClaims(isRefused);
    if (when === "before") await phone.setNetwork(false);
    await decide("accepted");
    await pass();
    await mend({ decide, edit: (fields) => phone.app.editDocument(id, fields) });
    refuseClaims(isRefused);
    await phone.setForeground(true);
  }

  it("follows the last total entered", async () => {
    await acceptThen(async ({ edit }) => {
      await edit({ totalCents: 3000, merchant: "Journal Co" });
      await edit({ totalCents: 3147 });
    });
    await phone.app.flush();
    expect(theirs()).toMatchObject({
      merchant: "Journal Co",
      deductions: [{ userDecision: "accepted", deductibleCents: 3147 }],
    });
  });

  it("can be taken back", async () => {
    await acceptThen(({ decide }) => decide("rejected"));
    await phone.app.flush();
    expect(theirs().deductions).toMatchObject([{ userDecision: "rejected" }]);
  });

  it("goes back to waiting when that does not help", async () => {
    await acceptThen(
      ({ edit }) => edit({ totalCents: 3147 }),
      () => true,
    );
    expect(phone.app.waiting()).toMatchObject([{ why: "refused" }]);
    expect(phone.server.callsTo(/deductions/).length).toBeLessThan(5);
  });
});

it("lets the user discard a change that is refused, and sends the one behind it", async () => {
  const { id } = phone.server.mail();
  await phone.app.refresh();
  phone.server.intercept(/^PATCH/, (send, { body }) => (body.docDate ? refuse(422, "Not that day.") : send()));
  await phone.app.editDocument(id, { docDate: "2026-07-09" });
  await phone.app.editDocument(id, { merchant: "Scrubs & Co" });
  await pass();
  expect(phone.app.waiting()).toMatchObject([{ why: "refused", message: "Not that day.", canDiscard: true }]);

  await phone.app.discardWaiting(id);
  await phone.app.flush();
  const outcome = { docDate: null, merchant: "Scrubs & Co" };
  expect([phone.app.document(id), theirs()]).toMatchObject([outcome, outcome]);
});

it("never discards a file", async () => {
  phone.server.intercept(/^PUT/, () => refuse(415));
  const id = await phone.capture();
  await phone.app.discardWaiting(id);
  expect(phone.app.waiting()).toMatchObject([{ what: "upload", canDiscard: false }]);
});
