// Three invented working years, entered through the screens. The figures are worked out by hand, at 2025–26 rates.
import { fyLabel } from "@tax-receipts/core";
import { expect, test } from "vitest";
import {
  button,
  byRole,
  choose,
  dialog,
  importPdf,
  newUser,
  openTab,
  receipt,
  receiptPdf,
  see,
  tap,
  withServer,
} from "./support/index.js";
import {
  addEquipment,
  addTrip,
  addVehicle,
  fill,
  guideFigures,
  openRecords,
  setUsualWeek,
  tickWeeks,
  weekly,
} from "./support/records.js";

const FY = 2025;
const LONG = { timeout: 400_000 };
const server = withServer();

/** A subscriber on Home, looking at the year. */
async function userInYear(occupation) {
  const user = await newUser(server, { occupation });
  await user.api("POST", "/entitlement/purchase");
  await user.page.reload();
  await viewYear(user.page);
  return user;
}

async function viewYear(page) {
  await tap(page, "Change year");
  await choose(dialog(page), fyLabel(FY));
}

/** From Home and back: imports a receipt for one thing, and accepts it for the year. */
async function claim(page, [merchant, date, name, cents, share]) {
  await importPdf(page, await receiptPdf(receipt({ merchant, date, items: [[name, cents]] })));
  await see(page, /Analysed$/);
  const card = byRole(page, "group", /^D\d/).first();
  if (share) {
    await card.getByRole("radio").last().click();
    await fill(dialog(page), { "Work use (%)": share });
    await tap(dialog(page), "Save");
  }
  await tap(card, "Accept");
  await see(card, /^Accepted/);
  await tap(page, "Back");
}

const withoutZeros = (labels) => Object.fromEntries(Object.entries(labels).filter(([, cents]) => cents));

/** From Home, offline. Ends on Review, online, after a fresh start. */
async function expectEverywhere({ page, context, api }, labels) {
  await openTab(page, "Review");
  await expect.poll(() => guideFigures(page)).toEqual(labels);
  expect(withoutZeros((await api("GET", `/years/${FY}`)).labels)).not.toEqual(labels);

  await context.setOffline(false);
  await expect.poll(async () => withoutZeros((await api("GET", `/years/${FY}`)).labels)).toEqual(labels);
  await page.reload();
  await viewYear(page);
  await expect.poll(() => guideFigures(page)).toEqual(labels);
}

test("a nurse's year: kilometres beat fuel, and laundry joins the uniform", LONG, async () => {
  const user = await userInYear(/^Nurse/);
  const { page, context } = user;
  await openRecords(page);
  await addVehicle(page, { name: "Jazz" });
  await tap(page, "Back");
  await claim(page, ["Galah Uniforms", "21/07/2025", "Scrub top teal M", 5250]);
  await claim(page, ["Kestrel Clinical Supplies", "09/08/2025", "Stethoscope", 16_400]);
  await claim(page, ["Dingo Creek Fuels", "03/11/2025", "Unleaded 91", 7130]);

  await context.setOffline(true);
  await openRecords(page);
  await tap(page, /^Trips/);
  await addTrip(page, { date: "2025-09-02", km: "1,250.5 km", purpose: "Remote clinic round" });
  await addTrip(page, { date: "2026-02-10", km: "42", purpose: "Ward to the outreach clinic" });
  await tap(page, "Back");
  await tap(page, /^Laundry/);
  await setUsualWeek(page, { Wednesday: 1, Sunday: 2 });
  await tickWeeks(page, weekly("2025-07-07", 9));
  await tap(page, "Back");
  await tap(page, "Back");

  // 1,292.5 km at 88c; the scrubs and 27 loads at $1; the stethoscope.
  await expectEverywhere(user, { D1: 113_740, D3: 7950, D5: 16_400 });
  await see(page, "Work kilometres: 1292.5");
  await see(page, "Clothing type: Occupation-specific");
  await tap(page, "Copy the D1 total");
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe("1137");

  await tap(page, /D3 · 2 deductions/);
  await see(page, "$79.50");
  expect(await button(page, /\$\d/).allTextContents()).toEqual([
    expect.stringMatching(/^Galah Uniforms.*\$52\.50/),
    expect.stringMatching(/^Laundry, 27 loads.*\$27\.00/),
  ]);
});

test("a tradesperson's year: the ute and its costs take its share at D2", LONG, async () => {
  const user = await userInYear(/^Trade/);
  const { page, context } = user;
  await openRecords(page);
  await addVehicle(page, { name: "Triton", isCar: false, share: "75%" });
  await tap(page, "Back");
  await claim(page, ["Saltbush Motors", "01/07/2025", "Mitsubishi Triton cab chassis ute", 4_500_000]);
  await claim(page, ["Mulga Roadhouse", "12/08/2025", "Diesel", 13_200]);
  await claim(page, ["Currawong Insurance", "15/07/2025", "Comprehensive motor vehicle insurance", 148_000]);
  await claim(page, ["Bilby Workwear", "19/07/2025", "Steel cap safety boots", 18_900]);

  await context.setOffline(true);
  await openRecords(page);
  await tap(page, /^Trips/);
  await addTrip(page, { date: "2025-10-06", km: "96", purpose: "Between sites" });
  await tap(page, "Back");
  await tap(page, /^Laundry/);
  await setUsualWeek(page, { Saturday: 2 }, { mixed: true });
  await tickWeeks(page, weekly("2026-03-02", 5));
  await tap(page, "Back");
  await tap(page, "Back");

  // 75% of $45,000 × 2/7.5, $132 and $1,480, and nothing for the trip; the boots and 10 loads at 50c.
  await expectEverywhere(user, { D2: 1_020_900, D3: 19_400 });
  await see(page, "Work use (%): 75");
});

test("a developer's year: the home method is chosen, and a sale is income", LONG, async () => {
  const user = await userInYear(/^IT/);
  const { page, context, api } = user;
  await claim(page, ["Numbat Computers", "01/07/2025", "Laptop 14in", 240_000, 80]);
  await claim(page, ["Brolga Broadband", "05/09/2025", "nbn home internet plan", 9000, 40]);

  await context.setOffline(true);
  await openRecords(page);
  await tap(page, /^Home hours/);
  await setUsualWeek(page, { Monday: "7:30", Friday: "8" });
  await tickWeeks(page, weekly("2025-08-04", 6));
  await tap(page, "Back");
  await tap(page, /^Equipment/);
  const sold = { date: "2026-06-30", proceeds: "$900" };
  await addEquipment(page, {
    name: "Desk",
    firstUsed: "2024-07-01",
    cost: "1,000",
    life: 10,
    isPrime: true,
    share: 50,
    sold,
  });
  await see(page, /^Declare \$50\.00 as income/);
  await tap(byRole(page, "group", "Desk"), /^Decline in value/);
  await see(dialog(page), "365 days · 50% of $100.00");
  await tap(dialog(page), "Close");
  await tap(page, "Back");
  await tap(page, "Back");

  // 93 hours at 70c displace the internet; 80% of $2,400 × 2/2; half of the desk's $100.
  await expectEverywhere(user, { D5: 6510 + 192_000 + 5000 });
  await see(page, "Hours: 93");
  await see(button(page, /^Income to declare/), "exactly $50.00");

  await choose(page, /^Actual cost.*\$36\.00/);
  const actual = { D5: 3600 + 192_000 + 5000 };
  await expect.poll(() => guideFigures(page)).toEqual(actual);
  await expect.poll(async () => withoutZeros((await api("GET", `/years/${FY}`)).labels)).toEqual(actual);
});
