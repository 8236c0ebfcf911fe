import { expect, test } from "vitest";
import {
  button,
  byRole,
  choose,
  dialog,
  field,
  homeTotal,
  importPdf,
  newUser,
  receipt,
  receiptPdf,
  see,
  tap,
  withServer,
} from "./support/index.js";

const server = withServer();

const card = (page, name) => byRole(page, "group", name);
const otherWork = (page) => card(page, "D5 Other work expenses");

/** A new user looking at this receipt, once it has been read. */
async function userWith(rows, options) {
  const user = await newUser(server, options);
  await importPdf(user.page, await receiptPdf(rows));
  await see(user.page, /Analysed$/);
  return user;
}

async function totalAtHome(page) {
  await tap(page, "Back");
  return homeTotal(page);
}

test("a work item in a private basket is pointed out, and lines move between deductions", async () => {
  const items = [
    ["Shampoo", 1800],
    ["Nappies", 4200],
    ["Nurse fob watch", 2499],
    ["Chocolate", 500],
  ];
  const { page } = await userWith(receipt({ merchant: "Wattle Pharmacy", items }), { occupation: /^Nurse/ });
  await see(page, /\$24\.99 may be deductible/);

  await tap(page, /^Shampoo/);
  await choose(dialog(page), /^D5/);
  await see(otherWork(page), "$18.00");
  await tap(page, /^Chocolate/);
  await choose(dialog(page), /^D9/);
  await see(card(page, "D9 Gifts and donations"), "$5.00");
  await tap(page, /^Shampoo/);
  await choose(dialog(page), /^Not deductible/);
  await see(card(page, "Not deductible"), "$18.00");

  await tap(otherWork(page), "Accept");
  expect(await totalAtHome(page)).toBe("$24.99");
});

test("the category and any work use can be set, and a claim that was paid back is rejected", async () => {
  const { page, api } = await userWith(receipt({ items: [["Cordless drill", 20000]] }));
  await tap(page, /^Category/);
  await choose(dialog(page), /^D4/);
  await choose(card(page, "D4 Self-education"), "Other");
  await field(page, "Work use (%)").fill("140");
  await tap(dialog(page), "Save");
  await see(page, /from 0 to 100/);
  await field(page, "Work use (%)").fill("35 %");
  await tap(dialog(page), "Save");
  await see(page, "$70.00");

  await tap(page, "Reject");
  await byRole(page, "checkbox", "My employer paid me back").click();
  await expect
    .poll(async () => (await api("GET", "/documents")).documents[0].deductions)
    .toMatchObject([{ category: "D4", workUsePct: 35, userDecision: "rejected", reimbursed: true }]);
  expect(await totalAtHome(page)).toBe("$0.00");
});

test("accepting something that starts at 0% asks for the work share", async () => {
  const { page } = await userWith(receipt({ merchant: "Harbour Parking", items: [["Parking 3 hours", 2400]] }));
  await tap(page, "Accept");
  await field(page, "Work use (%)").fill("25");
  await tap(dialog(page), "Accept");
  await see(page, /^Accepted/);
  expect(await totalAtHome(page)).toBe("$6.00");
});

test("an asset shows its schedule, which follows its life", async () => {
  const { page, api } = await userWith(receipt({ merchant: "Numbat Computers", items: [["Laptop", 200000]] }), {
    occupation: /^IT/,
  });
  const claim = async () => (await api("GET", "/documents")).documents[0].deductions[0];
  const before = await claim();

  await tap(page, /^Decline in value/);
  await see(dialog(page), /^\d+ days/);
  await field(page, "Effective life (years)").fill("0");
  await tap(dialog(page), "Save");
  await see(page, /from 1 to 50 years/);
  await field(page, "Effective life (years)").fill("8");
  await tap(dialog(page), "Save");

  await see(page, "Cost $2,000.00 · 8-year life");
  await expect.poll(async () => (await claim()).equipment.lifeYears).toBe(8);
  expect((await claim()).baseCents).toBeLessThan(before.baseCents);
});

test("a foreign receipt cannot be accepted until the dollars charged are entered", async () => {
  const rows = receipt({ merchant: "Quokka Cloud Inc", items: [["Software subscription", 2000]] })
    .filter(([label]) => !/GST|EFTPOS|Bendigo/.test(label))
    .map((row) => row.map((cell) => cell.replace("$", "USD ")));
  const { page } = await userWith(rows, { occupation: /^IT/ });
  await see(page, "This receipt is for USD 20.00");
  expect(await button(page, "Accept").isDisabled()).toBe(true);

  await tap(page, "Enter the AUD charged");
  await field(page, "Total charged in AUD").fill("A$31.47");
  await tap(page, "Save");
  await choose(page, "100%");
  await tap(page, "Accept");
  expect(await totalAtHome(page)).toBe("$31.47");
});

test("claiming both copies of a purchase asks first", async () => {
  const rows = receipt({ items: [["Claw hammer", 4400]] });
  const { page } = await userWith(rows);
  await tap(page, "Back");
  await importPdf(page, await receiptPdf(rows));
  await see(page, "Possible duplicate");
  await tap(page, "Accept");

  await tap(page, "Next to review");
  await tap(page, "Accept");
  await tap(dialog(page), "Cancel");
  await tap(page, "Accept");
  await tap(dialog(page), "Accept both");
  await see(page, /^Accepted/);
  expect(await totalAtHome(page)).toBe("$88.00");
});

test("a line moved to another category keeps its claim, and a refund is asked about and can be undone", async () => {
  const { page } = await userWith(receipt({ items: [["Claw hammer", 12000]] }));
  await choose(page, "50%");
  await tap(page, "Accept");
  await tap(page, /^Claw hammer/);
  await choose(dialog(page), /^D4/);
  await see(card(page, "D4 Self-education"), /^Accepted/);

  await tap(page, /^Edit/);
  await byRole(page, "checkbox", /refund/).click();
  await tap(page, "Save");
  await see(dialog(page), /takes away \$60\.00/);
  await tap(dialog(page), "Cancel");
  await byRole(page, "checkbox", /refund/).click();
  await tap(page, "Save");
  await see(page, /^Accepted/);
  expect(await totalAtHome(page)).toBe("$60.00");

  const [merchant, ...rest] = receipt({ items: [["Claw hammer", 12000]] });
  await importPdf(page, await receiptPdf([merchant, ["REFUND"], ...rest]));
  await see(page, /^It is taken off/);
  await tap(page, "Open the purchase");
  await see(page, "$120.00 of it was refunded.");
  await tap(page, "Undo the refund");
  await see(card(page, "D4 Self-education"), "$60.00");
});
