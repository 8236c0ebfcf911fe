// The user's own records, which stand in for receipts.
import { compareText } from "../compare-text";
import { fyOf } from "../financial-year";
import { type AnyRecord, recordsOfKind, type Trip, type Vehicle } from "../schemas/record";
import { diaryOf } from "../year/record-claims";
import { logbookStanding } from "../year/vehicles";
import { DETAIL, type Field, field, SUMMED, tableOf, WARNING } from "./tables";

interface Entry {
  id: string;
  date: string;
  note?: string | null;
  forBusiness?: boolean;
}

/** Every diary is in order of date, and says whom each entry was for. */
function diaryTable<One extends Entry>(title: string, entries: One[], fields: Field<One>[]) {
  const sorted = [...entries].sort((a, b) => compareText(a.date, b.date) || compareText(a.id, b.id));
  return tableOf(title, sorted, [
    field.date("Date", ({ date }) => date),
    field.text("For", ({ forBusiness }) => (forBusiness ? "Business" : "Job"), { width: 10 }),
    ...fields,
    field.text("Note", ({ note }) => note, DETAIL),
  ]);
}

function logbooksTable(vehicles: Vehicle[], trips: Trip[]) {
  const logbooks = vehicles.map((vehicle) => ({ ...vehicle, standing: logbookStanding(vehicle, trips) }));
  return tableOf("Logbooks", logbooks, [
    field.text("Vehicle", ({ name }) => name),
    field.date("From", ({ logbook }) => logbook?.from),
    field.date("To", ({ logbook }) => logbook?.to),
    field.number("Odometer at start", ({ logbook }) => logbook?.odometerStart, { width: 17 }),
    field.number("Odometer at end", ({ logbook }) => logbook?.odometerEnd, { width: 17 }),
    field.number("Work km", ({ standing }) => standing?.workKm),
    field.percent("Work share", ({ standing }) => standing?.sharePct, { width: 12 }),
    field.text("Not finished", ({ standing }) => standing?.lacks, WARNING),
  ]);
}

/** A logbook lasts for years, so its trips are listed even when they fall outside this one. */
function vehicleTables(records: readonly AnyRecord[], fy: number) {
  const vehicles = recordsOfKind(records, "vehicle");
  const withLogbook = vehicles.filter(({ logbook }) => logbook && fyOf(logbook.from) <= fy);
  const isLogged = ({ vehicleId, date }: Trip) =>
    withLogbook.some(({ id, logbook }) => id === vehicleId && date >= logbook!.from && date <= (logbook!.to ?? date));
  const trips = recordsOfKind(records, "trip");
  const ofOtherYears = trips.filter((trip) => fyOf(trip.date) !== fy && isLogged(trip));
  const fields: Field<Trip>[] = [
    field.text("Vehicle", ({ vehicleId }) => vehicles.find(({ id }) => id === vehicleId)?.name),
    field.text("Purpose", ({ purpose }) => purpose, { width: 40 }),
    field.text("In logbook", (trip) => (isLogged(trip) ? "Yes" : null), { width: 11 }),
    field.number("Odometer at start", ({ odometerStart }) => odometerStart, { width: 17 }),
    field.number("Odometer at end", ({ odometerEnd }) => odometerEnd, { width: 17 }),
    field.number("Km", ({ km }) => km, SUMMED),
  ];
  return [
    logbooksTable(withLogbook, trips),
    diaryTable("Trips", diaryOf(records, "trip", fy), fields),
    diaryTable("Logbook trips of other years", ofOtherYears, fields),
  ];
}

export const diaryTables = (records: readonly AnyRecord[], fy: number) => [
  ...vehicleTables(records, fy),
  diaryTable("Home hours", diaryOf(records, "home", fy), [field.number("Hours", ({ hours }) => hours, SUMMED)]),
  diaryTable("Laundry", diaryOf(records, "laundry", fy), [
    field.text("Washed", ({ mixed }) => (mixed ? "With private clothes" : "Work clothes only")),
    field.number("Loads", ({ loads }) => loads, SUMMED),
  ]),
];
