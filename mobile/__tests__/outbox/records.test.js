import { choicesFor, usualDayId, yearRecordId } from "@tax-receipts/core";
import { randomUUID } from "node:crypto";
import { pass, setUpPhone, storedText } from "./phone";
import { refuse } from "./stand-in-server";

const phone = setUpPhone();
const vehicle = () => ({ id: randomUUID(), kind: "vehicle", name: "Corolla", isCar: true });
const trip = (vehicleId) => ({ kind: "trip", date: "2026-07-06", km: 12, purpose: "Home visit", vehicleId });
const home = (hours) => ({ kind: "home", date: "2026-07-06", hours });
const kinds = (records) => records.map(({ kind }) => kind).sort();

it("shows records offline and after a kill, masked, and then sends them", async () => {
  await phone.setNetwork(false);
  const car = vehicle();
  await phone.app.saveRecords([car, { ...trip(car.id), note: "TFN 876 543 210" }, home(7.5)]);
  await phone.launch();
  expect(kinds(phone.app.getRecords())).toEqual(["home", "trip", "vehicle"]);
  expect(phone.app.waiting()).toHaveLength(3);
  expect(storedText()).not.toMatch(/876\D?543\D?210/);
  await expect(phone.app.flush()).rejects.toMatchObject({ code: "offline" });

  await phone.setNetwork(true);
  await phone.app.flush();
  await pass(1000);
  expect(phone.app.getRecords()).toEqual(phone.server.records());
});

it("holds a trip back until its vehicle has arrived, and a vehicle's deletion until its trips have gone", async () => {
  phone.server.intercept(/^PUT \/records/, () => refuse(500), 1);
  const car = vehicle();
  await phone.app.saveRecord(car);
  const tripId = await phone.app.saveRecord(trip(car.id));
  await phone.app.saveRecord(home(8));
  await pass(1000);
  expect(kinds(phone.server.records())).toEqual(["home"]);
  await phone.app.flush();
  expect(phone.server.callsTo(new RegExp(tripId))).toHaveLength(1);

  await phone.setNetwork(false);
  await phone.app.deleteRecords([car.id, tripId]);
  await phone.launch();
  await phone.setNetwork(true);
  await pass(1000);
  expect([kinds(phone.server.records()), phone.app.waiting()]).toEqual([["home"], []]);
});

it("refuses bad input in the server's words, and saves none of its batch", async () => {
  const car = vehicle();
  await phone.app.saveRecords([car, trip(car.id)]);
  await expect(phone.app.saveRecords([home(20), home(10)])).rejects.toThrow(/more than 24 hours/);
  await expect(phone.app.deleteRecord(car.id)).rejects.toThrow(/has trips/);
  expect(kinds(phone.app.getRecords())).toEqual(["trip", "vehicle"]);
});

it("merges a year's choices with those of another device", async () => {
  const [first, second] = [randomUUID(), randomUUID()];
  await phone.setNetwork(false);
  await phone.app.saveChoices(2026, { carMethods: { [first]: "km" } });
  await phone.app.saveChoices(2026, { vehicleShares: { [first]: 40 } });
  const theirs = { homeMethod: "actual", carMethods: { [second]: "logbook" } };
  phone.server.saveRecord({ id: yearRecordId(2026), kind: "year", fy: 2026, ...theirs });
  await phone.setNetwork(true);
  await pass(1000);
  expect(choicesFor(phone.app.getRecords(), 2026)).toMatchObject({
    homeMethod: "actual",
    carMethods: { [first]: "km", [second]: "logbook" },
    vehicleShares: { [first]: 40 },
  });
});

it("keeps a record that the server refuses until the user mends or discards it", async () => {
  await phone.setNetwork(false);
  const id = await phone.app.saveRecord(home(14));
  phone.server.saveRecord({ id: randomUUID(), ...home(12) });
  await phone.setNetwork(true);
  expect(phone.app.waiting()).toMatchObject([{ record: { id, hours: 14 }, why: "refused", canDiscard: true }]);
  await phone.app.discardWaiting(id);
  expect([phone.app.getRecords(), phone.app.waiting()]).toMatchObject([[{ hours: 12 }], []]);
});

it("keeps the same list while only documents change, and the same record while only others do", async () => {
  await phone.setNetwork(false);
  await phone.app.saveRecord(home(1));
  const before = phone.app.getRecords();
  await phone.capture();
  expect(phone.app.getRecords()).toBe(before);
  await phone.app.saveRecord(home(2));
  expect(phone.app.getRecords()[0]).toBe(before[0]);
});

it("counts a waiting record and a waiting deletion as changes, which signing out does not erase", async () => {
  const sent = await phone.capture();
  await phone.setNetwork(false);
  await phone.app.deleteDocument(sent);
  await phone.app.saveRecord(home(8));
  phone.keychain.getItemAsync.mockResolvedValueOnce(null);
  await phone.launch();
  expect(phone.app.session().expired.unsent).toEqual({ receipts: 0, changes: 2 });

  await phone.setNetwork(true);
  await phone.signIn();
  await phone.setNetwork(false);
  await phone.app.saveRecord(home(1));
  await phone.app.signOut({ erase: true });
  await phone.setNetwork(true);
  await phone.signIn();
  expect(phone.server.records()).toHaveLength(2);
});

describe("a usual week", () => {
  const usual = { kind: "home", amounts: [8, 8, 8, 0, 0, 0, 0], mixed: false, forBusiness: false };
  const confirmWeek = () => phone.app.confirmWeeks(usual, 2025, ["2025-07-07"]);
  const hours = (records) => records.map((day) => day.hours).sort();

  it("counts once when two devices confirm it, and keeps what the other made of its days", async () => {
    await phone.setNetwork(false);
    await confirmWeek();
    const theirs = (date, fields) => ({ id: usualDayId({ kind: "home", date }, () => false), ...fields });
    phone.server.saveRecord(theirs("2025-07-07", { kind: "home", date: "2025-07-07", hours: 4 }));
    phone.server.saveRecord(theirs("2025-07-08", { kind: "hidden", deleted: true }));
    await phone.setNetwork(true);
    await pass(1000);
    expect(hours(phone.server.records())).toEqual([4, 8]);
    expect([hours(phone.app.getRecords()), phone.app.waiting()]).toEqual([[4, 8], []]);
  });

  it("can be confirmed again once its days are deleted or moved", async () => {
    await confirmWeek();
    const [moved, ...others] = phone.app.getRecords();
    await phone.app.saveRecord({ ...moved, date: "2025-08-04", hours: 2 });
    await phone.app.deleteRecords(others.map(({ id }) => id));
    await confirmWeek();
    await pass(1000);
    expect(hours(phone.server.records())).toEqual([2, 8, 8, 8]);
  });
});

it("keeps another device's logbook through offline edits of the same vehicle", async () => {
  const car = vehicle();
  await phone.app.saveRecord(car);
  await pass(1000);
  await phone.setNetwork(false);
  await phone.app.saveRecord({ ...car, name: "Old Corolla", changed: ["name"] });
  await phone.app.saveRecord({ ...car, name: "Old Corolla", workUsePct: 30, changed: ["workUsePct"] });
  const logbook = { from: "2026-01-05", odometerStart: 100 };
  phone.server.saveRecord({ ...car, logbook });
  await phone.setNetwork(true);
  await pass(1000);
  expect(phone.server.records()).toMatchObject([{ name: "Old Corolla", workUsePct: 30, logbook }]);
  expect(phone.app.getRecords()).toEqual(phone.server.records());
});
