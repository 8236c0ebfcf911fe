// Records that a user can have only one of get their ids from what they are about, so that all devices agree.
import { v5 as derivedId } from "uuid";
import { merchantKeyOf } from "../merchant-key";
import { type AnyRecord, type RecordOf, recordsOfKind, type YearChoices } from "../schemas/record";

const NAMESPACE = "6f0d5a53-0a0e-4c0b-9d55-1c9f3b7e2a41";

export const yearRecordId = (fy: number) => derivedId(`year ${fy}`, NAMESPACE);

export const habitId = (seller: string, itemKind: string) =>
  derivedId(`habit ${itemKind} ${merchantKeyOf(seller)}`, NAMESPACE);

/** A day of a usual week. A deleted id stays deleted, so confirming that day again takes the next one that is free. */
export function usualDayId({ kind, date }: { kind: string; date: string }, isTaken: (id: string) => boolean): string {
  for (let turn = 0; ; turn++) {
    const id = derivedId(`usual ${kind} ${date} ${turn}`, NAMESPACE);
    if (!isTaken(id)) return id;
  }
}

export const choicesFor = (records: readonly AnyRecord[], fy: number): RecordOf<"year"> =>
  recordsOfKind(records, "year").find((year) => year.fy === fy) ?? { id: yearRecordId(fy), kind: "year", fy };

/** Later choices are added to earlier ones, vehicle by vehicle. */
export const mergeChoices = (earlier: RecordOf<"year">, later: YearChoices): RecordOf<"year"> => ({
  ...earlier,
  homeMethod: later.homeMethod === undefined ? earlier.homeMethod : later.homeMethod,
  carMethods: { ...earlier.carMethods, ...later.carMethods },
  vehicleShares: { ...earlier.vehicleShares, ...later.vehicleShares },
});
