// Turns diaries, and equipment entered by hand, into the year's claims.
import { assetBaseCents, declineIn } from "../claims/depreciation";
import { fyOf } from "../financial-year";
import { apportion, percentOf, sumCents } from "../money";
import { cappedAtCarLimit, laundryRate } from "../rates";
import { type AnyRecord, type RecordOf, recordsOfKind } from "../schemas/record";
import type { Claim } from "./types";

type DiaryKind = "trip" | "home" | "laundry";

export const diaryOf = <Kind extends DiaryKind>(records: readonly AnyRecord[], kind: Kind, fy: number) =>
  recordsOfKind(records, kind).filter((record) => fyOf((record as RecordOf<DiaryKind>).date) === fy);

type Known = Pick<Claim, "id" | "origin" | "category" | "label"> & Partial<Claim>;

const recordClaim = (known: Known, cents: number): Claim => ({
  document: null,
  recordIds: [],
  isAccepted: true,
  date: null,
  baseCents: cents,
  workUsePct: 100,
  deductibleCents: cents,
  homeCostCents: 0,
  gainCents: 0,
  assets: [],
  vehicle: null,
  forBusiness: false,
  onTopOfStandard: false,
  confidence: "high",
  isProvisional: false,
  notes: [],
  ...known,
});

/** One claim for the job and one for the business, sharing the amount by `measure`. */
export function diaryClaims<Entry extends RecordOf<DiaryKind>>(
  known: Known,
  cents: number,
  entries: Entry[],
  measure: (entry: Entry) => number,
): Claim[] {
  const sides = [false, true].map((side) => entries.filter(({ forBusiness = false }) => forBusiness === side));
  const weights = sides.map((side) => sumCents(side.map((entry) => Math.round(measure(entry) * 100))));
  const amounts = apportion(cents, weights);
  return sides.flatMap((side, index) => {
    const forBusiness = index === 1;
    const own = {
      id: forBusiness ? `${known.id} business` : known.id,
      forBusiness,
      recordIds: side.map(({ id }) => id),
    };
    return side.length ? recordClaim({ ...known, ...own }, amounts[index] ?? 0) : [];
  });
}

export function laundryClaims(records: readonly AnyRecord[], fy: number): Claim[] {
  const { workLoadCents, mixedLoadCents, isProvisional } = laundryRate(fy);
  const washes = diaryOf(records, "laundry", fy);
  const centsOf = ({ loads, mixed }: RecordOf<"laundry">) => loads * (mixed ? mixedLoadCents : workLoadCents);
  const loads = sumCents(washes.map((wash) => wash.loads));
  const label = `Laundry, ${loads} ${loads === 1 ? "load" : "loads"}`;
  const known = { id: "laundry", origin: "laundry", category: "D3", label, isProvisional } as const;
  return diaryClaims(known, sumCents(washes.map(centsOf)), washes, centsOf);
}

/** Null outside the years in which it is held. A vehicle's own share is applied afterwards. */
export function equipmentClaim(record: RecordOf<"asset">, isCar: boolean, fy: number): Claim | null {
  const asset = isCar ? cappedAtCarLimit(record) : record;
  const year = declineIn(asset, fy);
  if (!year) return null;
  const baseCents = assetBaseCents(asset, fy);
  const workUsePct = record.workUsePct ?? 0;
  return recordClaim(
    {
      id: record.id,
      origin: "equipment",
      category: "D5",
      label: record.name,
      recordIds: [record.id],
      date: record.firstUsed,
      baseCents,
      workUsePct,
      gainCents: percentOf(year.gainCents, workUsePct),
      assets: [asset],
      forBusiness: record.forBusiness ?? false,
    },
    percentOf(baseCents, workUsePct),
  );
}
