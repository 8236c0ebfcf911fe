// Entering records as a user does. Each step starts and ends on the screen that its comment names.
import { formatDay } from "@tax-receipts/core";
import { button, byRole, choose, field, see, tap } from "./steps.js";

export const heading = (page, name) => byRole(page, "heading", name).first().waitFor();
export const tick = (page, name) => byRole(page, "checkbox", name).click();

/** Fills text and date fields by their labels. */
export async function fill(page, values) {
  for (const [label, value] of Object.entries(values)) {
    await page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(String(value));
  }
}

/** Saves a form, and waits for it to close. */
export async function save(page) {
  const saveButton = await button(page, "Save").elementHandle();
  await saveButton.click();
  await saveButton.waitForElementState("hidden");
}

/** From Home to Records. */
export const openRecords = (page) => tap(page, "Trips, home hours, laundry and equipment");

/** On Records. */
export async function addVehicle(page, { name, isCar = true, share = "" }) {
  await tap(page, "Add a vehicle");
  await fill(page, { Name: name, "Work share (%)": share });
  await choose(page, isCar ? "Car" : "Not a car");
  await save(page);
}

/** On Trips. */
export async function addTrip(page, { date, km, purpose }) {
  await tap(page, "Add a trip");
  await fill(page, { Date: date, Purpose: purpose, Kilometres: km });
  await save(page);
}

/** On Home hours or Laundry. `days` is like `{ Monday: "7:30" }`. */
export async function setUsualWeek(page, days, { mixed } = {}) {
  await tap(page, /^(Set your usual|Usual) week/);
  await field(page, "Monday").waitFor();
  await fill(page, days);
  if (mixed) await tick(page, "Washed with private clothes");
  await save(page);
}

/** On Home hours or Laundry. */
export async function tickWeeks(page, mondays) {
  await tap(page, "Tick off past weeks");
  for (const monday of mondays) await tick(page, new RegExp(`^${formatDay(monday)} to`));
  await tap(page, /^Record \d+ weeks?$/);
  await see(page, "Tick the weeks to record");
  await tap(page, "Back");
}

/** On Equipment. */
export async function addEquipment(page, { name, firstUsed, cost, life, isPrime, share, sold }) {
  await tap(page, "Add earlier equipment");
  await fill(page, { "What is it?": name, "First used": firstUsed, Cost: cost, "Effective life (years)": life });
  await fill(page, { "Work use (%)": share });
  if (isPrime) await choose(page, "Prime cost");
  if (sold) {
    await tick(page, "I sold or lost it");
    await fill(page, { "Sold or lost on": sold.date, "What you got for it": sold.proceeds });
  }
  await save(page);
}

/** On Review: each label's exact figure in cents, keyed as `GET /years` keys it. */
export async function guideFigures(page) {
  const totals = await button(page, /D\d+ · \d+ deduction/).allTextContents();
  const figures = totals.map((words) => /(D\d+) · .*exactly \$([\d,.]+)/.exec(words));
  return Object.fromEntries(
    figures.map(([, label, amount]) => [label === "D9" ? "gifts" : label, Number(amount.replace(/\D/g, ""))]),
  );
}

export const weekly = (first, times) =>
  Array.from({ length: times }, (_, week) =>
    new Date(Date.parse(first) + week * 7 * 86_400_000).toISOString().slice(0, 10),
  );
