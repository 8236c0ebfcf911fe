// Why a record cannot be saved or deleted, in words for the user. The phone asks before it queues, and the server again.
import { formatDate } from "../dates";
import {
  type AnyRecord,
  type Logbook,
  type RecordInput,
  type RecordOf,
  recordsOfKind,
  type Trip,
} from "../schemas/record";

/** Odometers show whole kilometres. */
const ODOMETER_SLACK_KM = 1;

const BACKWARDS = "The odometer cannot run backwards.";
export const SOLD_BEFORE_BOUGHT = "It cannot be sold or lost before it was bought.";

export interface RecordRefusal {
  /** The path of the field to correct, like `sold.date`. */
  field: string;
  message: string;
}

const at = (field: string, message: string): RecordRefusal => ({ field, message });

function tripRefusal(trip: Trip, others: readonly AnyRecord[]): RecordRefusal | null {
  const { odometerStart: start, odometerEnd: end } = trip;
  if (start == null && end == null) return null;
  if (start == null || end == null) {
    return at(start == null ? "odometerStart" : "odometerEnd", "Enter both odometer readings, or neither.");
  }
  if (end < start) return at("odometerEnd", `${BACKWARDS} The reading at the end is below the one at the start.`);
  if (trip.km > end - start + ODOMETER_SLACK_KM)
    return at("km", "The trip is longer than its odometer readings allow.");

  const clash = recordsOfKind(others, "trip").find(({ vehicleId, date, odometerStart, odometerEnd }) => {
    if (vehicleId !== trip.vehicleId || odometerStart == null || odometerEnd == null) return false;
    const mayBeBefore = date <= trip.date && odometerEnd <= start;
    const mayBeAfter = date >= trip.date && odometerStart >= end;
    return !mayBeBefore && !mayBeAfter;
  });
  if (!clash) return null;
  return at("odometerStart", `${BACKWARDS} Check these readings against the trip on ${formatDate(clash.date)}.`);
}

function logbookRefusal({ from, to, odometerStart, odometerEnd }: Logbook): RecordRefusal | null {
  if (to == null && odometerEnd == null) return null;
  if (to == null || odometerEnd == null) {
    return at("logbook.to", "To end the logbook, enter both its last day and that day's odometer.");
  }
  if (to < from) return at("logbook.to", "The logbook cannot end before it starts.");
  return odometerEnd < odometerStart ? at("logbook.odometerEnd", BACKWARDS) : null;
}

function homeRefusal({ date, hours }: RecordOf<"home">, others: readonly AnyRecord[]): RecordRefusal | null {
  const sameDay = recordsOfKind(others, "home").filter((other) => other.date === date);
  const recorded = sameDay.reduce((sum, other) => sum + other.hours, 0);
  return recorded + hours > 24 ? at("hours", `That would make more than 24 hours on ${formatDate(date)}.`) : null;
}

function assetRefusal({ workUsePct, vehicleId, sold, firstUsed }: RecordOf<"asset">): RecordRefusal | null {
  if (workUsePct == null && !vehicleId) return at("workUsePct", "Enter its work use, or choose its vehicle.");
  return sold && sold.date < firstUsed ? at("sold.date", SOLD_BEFORE_BOUGHT) : null;
}

/** `records` are the user's live ones, which may hold an earlier version of `input`. */
export function recordRefusal(input: RecordInput, records: readonly AnyRecord[]): RecordRefusal | null {
  const earlier = records.find(({ id }) => id === input.id);
  if (earlier && earlier.kind !== "hidden" && earlier.kind !== input.kind) {
    return at("kind", "A record cannot change its kind.");
  }
  const others = records.filter((record) => record !== earlier);

  const vehicleId = input.kind === "trip" || input.kind === "asset" ? input.vehicleId : null;
  if (vehicleId && !recordsOfKind(others, "vehicle").some(({ id }) => id === vehicleId)) {
    return at("vehicleId", "That vehicle is no longer in your list. Choose another.");
  }
  switch (input.kind) {
    case "trip":
      return tripRefusal(input, others);
    case "vehicle":
      return input.logbook ? logbookRefusal(input.logbook) : null;
    case "home":
      return homeRefusal(input, others);
    case "asset":
      return assetRefusal(input);
    default:
      return null;
  }
}

export function deletionRefusal(id: string, records: readonly AnyRecord[]): string | null {
  const uses = [...recordsOfKind(records, "trip"), ...recordsOfKind(records, "asset")];
  const use = uses.find(({ vehicleId }) => vehicleId === id);
  if (!use) return null;
  const what = use.kind === "trip" ? "trips" : "an entry under Equipment";
  return `This vehicle has ${what}, so it cannot be deleted. Delete those first, or move them to another vehicle.`;
}
