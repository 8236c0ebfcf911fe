import { sydneyDate } from "@tax-receipts/core";
import { expect, test } from "vitest";
import { receiptPdf, receiptRows } from "../reading/draw";
import { until } from "../support/client";
import { decide, printed } from "../support/invoices";
import { useServer } from "../support/server";

const server = useServer();
const PRINTED = "Marlow Holdings";
const CHOSEN = "Scrubs Direct";

let cents = 5000;
function receipt(abn = "51 824 753 556") {
  const rows = receiptRows({
    merchant: PRINTED,
    date: printed(sydneyDate()),
    items: [["Stethoscope", (cents += 100)]],
  });
  return receiptPdf(rows.toSpliced(1, 0, [`ABN ${abn}`]));
}

const rename = (user, { id }, merchant) => user.must("PATCH", `/documents/${id}`, { merchant });
const nameOf = async (user, { id }) => (await user.document(id)).merchant;

test("a corrected name goes to waiting and later receipts with that ABN, and to no others", async () => {
  const [user, stranger] = [await server.newUser(), await server.newUser()];
  const add = async (abn) => user.analyse(await receipt(abn));
  const [corrected, waiting, claimed, named] = [await add(), await add(), await add(), await add()];
  const otherSeller = await add("53 004 085 616");
  await decide(user, claimed.deductions[0]);
  await rename(user, named, "The uniform shop");
  await rename(user, corrected, CHOSEN);

  expect(await nameOf(user, waiting)).toBe(CHOSEN);
  expect((await add()).merchant).toBe(CHOSEN);
  expect(await nameOf(user, named)).toBe("The uniform shop");
  expect(await nameOf(user, claimed)).toBe(PRINTED);
  expect(await nameOf(user, otherSeller)).toBe(PRINTED);
  expect((await stranger.analyse(await receipt())).merchant).toBe(PRINTED);
});

test("editing another field of a receipt does not bring back its older name", async () => {
  const user = await server.newUser();
  const [older, newer] = [await user.analyse(await receipt()), await user.analyse(await receipt())];
  await rename(user, older, "The uniform shop");
  await rename(user, newer, CHOSEN);
  await user.must("PATCH", `/documents/${older.id}`, { gstCents: 100 });
  expect((await user.analyse(await receipt())).merchant).toBe(CHOSEN);
});

test("more waiting receipts than fit one batch are all renamed", async () => {
  const user = await server.newUser();
  const added = [];
  for (let count = 0; count < 23; count++) added.push(await user.analyse(await receipt()));
  await rename(user, added[0], CHOSEN);
  await until(async () => (await user.documents()).every(({ merchant }) => merchant === CHOSEN));
  expect(await user.documents()).toHaveLength(23);
});
