import { formatMoney, fyOf, homeRate, sydneyDate } from "@tax-receipts/core";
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
  openApp,
  openTab,
  receipt,
  receiptPdf,
  see,
  signIn,
  tap,
  withServer,
} from "./support/index.js";
import { addVehicle, fill, heading, openRecords, save, setUsualWeek, tick } from "./support/records.js";

const server = withServer();
const today = sydneyDate();
const weekday = new Date(today).toLocaleDateString("en-AU", { weekday: "long", timeZone: "UTC" });
const thisFy = fyOf(today);

const recordsOn = async (api, kind) =>
  (await api("GET", "/documents")).records.filter((record) => record.kind === kind);

async function editProfile(page, edit) {
  await tap(page, "Settings");
  await tap(page, /^Occupation/);
  await edit();
  await save(page);
  await tap(page, "Back");
}

test("a trip is repeated in two taps, edited and deleted, and its vehicle stays while it has trips", async () => {
  const { page, api } = await newUser(server);
  await openRecords(page);
  await tap(page, /^Trips/);
  await tap(page, "Add a trip");
  await see(page, /^Commuting/);
  await fill(page, { Purpose: "Depot to the site", Kilometres: "12,5" });
  await addVehicle(page, { name: "Jazz" });
  await save(page);
  await tap(page, "Back");
  await tap(page, "Back");

  await tap(page, /^Same trip as last time/);
  await tap(dialog(page), "Record it again for today");
  await expect.poll(() => recordsOn(api, "trip")).toMatchObject([{ km: 12.5 }, { km: 12.5, date: today }]);

  await openRecords(page);
  await tap(page, /^Jazz/);
  await tap(page, "Delete");
  await see(page, /^This vehicle has trips/);
  await tap(page, "Back");
  await tap(page, /^Trips/);
  await button(page, /Depot/).first().click();
  await fill(page, { Kilometres: 30, "Note (optional)": "Roadworks" });
  await save(page);
  await see(page, "42.5 km");
  await tap(page, /Roadworks/);
  await fill(page, { Purpose: "Half typed" });
  await tap(page, "Delete");
  await tap(dialog(page), "Delete");
  await heading(page, "Trips");
  await expect.poll(() => recordsOn(api, "trip")).toMatchObject([{ km: 12.5 }]);
});

test("a tip leads to home hours, where bad input is refused and a double tap records one week", async () => {
  const { page, api } = await newUser(server, { occupation: /^IT/ });
  await tap(page, /^Hours worked from home/);
  await tap(dialog(page), "Record your hours");
  await tap(page, "Add a day");
  await fill(page, { Date: `${thisFy + 2}-01-01`, Hours: 30 });
  await tap(page, "Save");
  await see(page, "The date cannot be in the future.");
  await see(page, /24 at most/);

  await fill(page, { Date: `${thisFy}-06-30`, Hours: "7:30" });
  await tap(page, "Save");
  await see(dialog(page), /needs the subscription/);
  await tap(dialog(page), "Cancel");
  expect(await field(page, "Hours").inputValue()).toBe("7:30");
  await tap(page, "Back");
  await tap(dialog(page), "Discard");

  await setUsualWeek(page, { [weekday]: "7:30" });
  await tap(page, "Back");
  expect(await recordsOn(api, "home")).toEqual([]);
  await button(page, /^Confirm 7\.5 hours at home/).dblclick();
  await see(page, /is recorded$/);
  await expect.poll(() => recordsOn(api, "home")).toMatchObject([{ hours: 7.5 }]);
  expect(await homeTotal(page)).toBe(formatMoney(Math.round(7.5 * homeRate(thisFy).cents)));
  expect(await button(page, /^Hours worked from home/).count()).toBe(0);
});

test("a logbook gives a car its share, and refuses an odometer that runs backwards", async () => {
  const { page, api } = await newUser(server);
  await api("POST", "/entitlement/purchase");
  await page.reload();
  await openRecords(page);
  await tap(page, "Add a vehicle");
  await tick(page, "Keep a 12-week logbook");
  await fill(page, { Name: "Jazz", "Logbook's first day": `${thisFy}-01-05`, "Odometer on the first day": "84,000" });
  await save(page);

  await tap(page, /^Trips/);
  await tap(page, "Add a trip");
  await fill(page, { Date: `${thisFy}-02-02`, Purpose: "Client visit" });
  await fill(page, { "Odometer at the start": "84,900", "Odometer at the end": "84,300" });
  await tap(page, "Save");
  await see(page, /^The odometer cannot run backwards/);
  await fill(page, { "Odometer at the start": "84,300", "Odometer at the end": "84,900" });
  await save(page);
  await tap(page, "Back");

  await tap(page, /^Jazz/);
  await see(page, /^600 km of work trips so far/);
  await tick(page, "The 12 weeks are over");
  await tap(page, "Save");
  await see(page, "Choose a date.");
  await fill(page, { "Logbook's last day": `${thisFy}-04-05`, "Odometer on the last day": "8,500" });
  await tap(page, "Save");
  await see(page, "The odometer cannot run backwards.");
  await see(page, "Check the fields marked above.");
  await fill(page, { "Logbook's last day": `${thisFy}-04-05`, "Odometer on the last day": "85 000 km" });
  await save(page);
  await tap(page, /^Jazz.*60% for work/);
  await fill(page, { [`Share for FY${thisFy + 1} only (%)`]: 45 });
  await save(page);
  await see(page, "Car · 45% for work");
});

test("a trip's kilometres follow its readings when they are corrected, or when it is repeated", async () => {
  const { page, api } = await newUser(server);
  await openRecords(page);
  await tap(page, "Add a vehicle");
  await tick(page, "Keep a 12-week logbook");
  await fill(page, { Name: "Jazz", "Odometer on the first day": 1000 });
  await save(page);
  await tap(page, /^Trips/);
  await tap(page, "Add a trip");
  await fill(page, { Purpose: "Client visit", "Odometer at the start": 1000, "Odometer at the end": 1000 });
  await tap(page, "Save");
  await see(page, "A trip must be from 0.1 to 5,000 km.");
  await fill(page, { "Odometer at the end": 1010 });
  await save(page);

  await tap(page, /Client visit.*10 km/);
  await fill(page, { "Odometer at the end": 1040 });
  await save(page);
  await tap(page, "Back");
  await tap(page, "Back");
  await tap(page, /^Same trip as last time/);
  await fill(page, { "Odometer at the start": 1100, "Odometer at the end": 1155 });
  await save(page);
  await expect.poll(() => recordsOn(api, "trip")).toMatchObject([{ km: 40 }, { km: 55 }]);
});

test("earlier equipment takes no purchase of this year, and an edit keeps another device's sale", async () => {
  const { page, api } = await newUser(server);
  await openRecords(page);
  await tap(page, /^Equipment/);
  await tap(page, "Add earlier equipment");
  await fill(page, { "What is it?": "Desk", "First used": today, Cost: 900, "Effective life (years)": 10 });
  await tap(page, "Save");
  await see(page, /^This is for equipment from before/);
  await fill(page, { "First used": `${thisFy - 2}-07-01` });
  await tap(page, "Save");
  await see(page, "Enter its work use, or choose its vehicle.");
  await fill(page, { "Work use (%)": 50 });
  await save(page);

  await tap(page, "Edit, or record a sale or loss");
  await fill(page, { "What is it?": "Standing desk" });
  await expect.poll(() => recordsOn(api, "asset")).toHaveLength(1);
  const [desk] = await recordsOn(api, "asset");
  const sold = { date: today, proceedsCents: 0 };
  await api("PUT", `/records/${desk.id}`, { ...desk, sold });
  await save(page);
  await expect.poll(() => recordsOn(api, "asset")).toMatchObject([{ name: "Standing desk", sold }]);
});

test("a week that two devices confirm offline counts once", async () => {
  const first = await newUser(server);
  const second = await openApp(server);
  await signIn(second.page, first.email);
  for (const { page, context } of [first, second]) {
    await openRecords(page);
    await tap(page, /^Laundry/);
    await setUsualWeek(page, { [weekday]: 3 });
    await tap(page, "Back");
    await tap(page, "Back");
    await context.setOffline(true);
  }
  for (const { page } of [first, second]) {
    await tap(page, /^Confirm 3 loads/);
    await see(page, /is recorded$/);
  }
  for (const { page, context } of [first, second]) {
    const sent = page.waitForResponse(/\/api\/records\//);
    await context.setOffline(false);
    expect((await sent).ok()).toBe(true);
  }
  expect(await recordsOn(first.api, "laundry")).toMatchObject([{ loads: 3 }]);
  expect([await homeTotal(first.page), await homeTotal(second.page)]).toEqual(["$3.00", "$3.00"]);
});

test("a contractor's records go to the business, which has its own total", async () => {
  const { page } = await newUser(server);
  await editProfile(page, () => choose(page, /^Contractor/));
  await openRecords(page);
  await tap(page, /^Laundry/);
  await tap(page, "Add a wash");
  await fill(page, { Loads: 4 });
  await save(page);
  await tap(page, "Back");
  await tap(page, "Back");
  expect(await homeTotal(page)).toBe("$0.00");

  await openTab(page, "Review");
  await tap(page, /^Business costs.*\$4\.00/);
  await see(page, "Laundry, 4 loads");
});

test("a second occupation is kept through later edits, and purchases are judged for it", async () => {
  const { page, api } = await newUser(server, { occupation: /^IT/ });
  await editProfile(page, async () => {
    await tap(page, /^Second occupation/);
    await choose(dialog(page), /^Teacher/);
  });
  await editProfile(page, () => choose(page, /^Contractor/));
  expect(await api("GET", "/profile")).toMatchObject({ secondOccupation: "teacher", employmentType: "contractor" });

  await importPdf(page, await receiptPdf(receipt({ items: [["Classroom reward stickers", 1800]] })));
  await byRole(page, "group", /^D5/).waitFor();
});

test("a payment on a bank statement can be filled in, noted and claimed, with a warning", async () => {
  const { page, api } = await newUser(server);
  const statement = [
    ["Wallaby Mutual Bank"],
    ["Everyday account statement"],
    ["BSB 062-000"],
    ["Opening balance", "$900.00"],
    ["02 Aug Card purchase Bilby Tools", "-$64.00"],
    ["03 Aug Card purchase Corner Grocer", "-$36.00"],
    ["Closing balance", "$800.00"],
  ];
  await importPdf(page, await receiptPdf(statement));
  await tap(page, "Claim one payment from it");
  await tap(page, /^Edit/);
  await fill(page, { Merchant: "Bilby Tools", Date: today, Total: "64" });
  await save(page);
  await tap(page, "Looks right");
  await tap(page, "Add a deduction");
  await tick(dialog(page), /Bilby Tools/);
  await tap(dialog(page), "Add and accept");
  await see(page, /^A bank record does not show what was bought/);

  await tap(page, /^Add a note/);
  await fill(dialog(page), { "Note (optional)": "For the Elm Street fit-out" });
  await save(page);
  await expect.poll(async () => (await api("GET", "/documents")).documents[0].note).toBe("For the Elm Street fit-out");
  await tap(page, "Back");
  expect(await homeTotal(page)).toBe("$64.00");
  await openTab(page, "Review");
  await see(page, "Unconfirmed");
});
