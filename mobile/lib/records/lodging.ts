// Sorts a priced year's claims into the entries that myTax asks for. It prices nothing.
import {
  carKmLimit,
  type Claim,
  type ClaimCategory,
  hasUnsureFigures,
  sumCents,
  type VehicleYear,
  type Year,
} from "@tax-receipts/core";
import { t } from "@/lib/i18n";

/** A total that can be tapped: one of the return's labels, the business's costs, or gains. */
export type Figure = ClaimCategory | "business" | "income";

export interface Detail {
  label: string;
  value: string;
}

export interface Marks {
  isProvisional: boolean;
  isUnconfirmed: boolean;
}

export interface LodgingEntry extends Marks {
  /** Names it within its label. */
  part: string;
  title: string;
  details: Detail[];
  description: string;
  claims: Claim[];
  cents: number;
}

const LABELS_DESCRIBED = 3;
const DESCRIPTION_LENGTH = 100;

const CLOTHING_TYPES: Record<string, "uniform" | "occupation" | "protective" | undefined> = {
  uniform: "uniform",
  "police-clothing": "uniform",
  "clinical-clothing": "occupation",
  "chef-clothing": "occupation",
  apron: "protective",
  "non-slip-shoes": "protective",
  "safety-footwear": "protective",
  "protective-clothing": "protective",
  "sun-clothing": "protective",
};

/** myTax takes whole dollars, and the tax office's examples drop the cents. */
export const wholeDollars = (cents: number) => String(Math.floor(cents / 100));

export const centsIn = (figure: Figure, claim: Claim) =>
  figure === "income" ? claim.gainCents : claim.deductibleCents;

export function claimsBehind(year: Year, figure: Figure): Claim[] {
  if (figure === "income") return [...year.byId.values()].filter((claim) => claim.isAccepted && claim.gainCents > 0);
  if (figure === "business") return year.claims.filter((claim) => claim.forBusiness);
  return year.claims.filter((claim) => !claim.forBusiness && claim.category === figure);
}

/** Whether something about it is doubtful, or its evidence falls short. */
export function isUnconfirmed({ issues }: Year, { id, document, vehicle, confidence }: Claim): boolean {
  if (confidence === "low" || (document && hasUnsureFigures(document))) return true;
  return issues.some(({ code, documentIds, recordId }) => {
    if (code !== "missing-evidence" && code !== "no-logbook" && code !== "unfinished-logbook") return false;
    return (document && documentIds.includes(document.id)) || recordId === id || (vehicle && recordId === vehicle.id);
  });
}

export const marksOf = (year: Year, claims: Claim[]): Marks => ({
  isProvisional: claims.some((claim) => claim.isProvisional),
  isUnconfirmed: claims.some((claim) => isUnconfirmed(year, claim)),
});

const itemKindsOf = ({ id, document }: Claim) => document?.deductions.find((one) => one.id === id)?.itemKinds ?? [];

/** A receipt with several kinds of clothing takes the type of its dearest. */
const clothingType = (claim: Claim) => itemKindsOf(claim).flatMap((kind) => CLOTHING_TYPES[kind] ?? [])[0] ?? "unknown";

function partOf({ home }: Year, claim: Claim) {
  if (claim.category === "D3") {
    const isLaundry = claim.origin === "laundry" || itemKindsOf(claim)[0]?.endsWith("laundry");
    return isLaundry ? "laundry" : "clothing";
  }
  const isHomeBill = home.hours > 0 && claim.homeCostCents === claim.deductibleCents;
  if (claim.origin === "home" || isHomeBill) return "home";
  if (claim.assets.length) return "decline";
  return claim.category === "D5" && claim.onTopOfStandard ? "fees" : "costs";
}

function keyOf(year: Year, claim: Claim): string {
  const part = partOf(year, claim);
  return claim.vehicle?.id ?? (part === "clothing" ? clothingType(claim) : part);
}

const field = (name: "method" | "km" | "share" | "costs" | "decline" | "hours" | "type" | "reason", value: string) => ({
  label: t(`records.guide.field.${name}`),
  value,
});

/** The job's part of a diary that it shares with the business. */
const jobsPart = (amount: number, cents: number, allCents: number | null) =>
  String(Number(((amount * cents) / (allCents || cents)).toFixed(2)));

function vehicleDetails({ method, km, kmCents, sharePct }: VehicleYear, claims: Claim[], cents: number): Detail[] {
  const named = field("method", t(`records.methods.${method}`));
  if (method === "km") return [named, field("km", jobsPart(Math.min(km, carKmLimit), cents, kmCents))];
  if (sharePct === null) return [named];
  const details = [named, field("share", String(sharePct))];
  for (const name of ["costs", "decline"] as const) {
    const own = claims.filter(({ assets }) => assets.length > 0 === (name === "decline"));
    if (own.length) details.push(field(name, wholeDollars(sumCents(own.map(({ baseCents }) => baseCents)))));
  }
  return details;
}

function detailsOf(year: Year, first: Claim, claims: Claim[], cents: number): Detail[] {
  const vehicleYear = year.vehicles.find(({ vehicle }) => vehicle.id === first.vehicle?.id);
  if (vehicleYear) return vehicleDetails(vehicleYear, claims, cents);
  const part = partOf(year, first);
  if (part === "clothing") return [field("type", t(`records.guide.clothing.${clothingType(first)}`))];
  if (part === "home") {
    const { method, hours, fixedCents } = year.home;
    const claimedHours = method === "fixed" ? jobsPart(hours, cents, fixedCents) : String(hours);
    return [field("method", t(`records.methods.${method}`)), field("hours", claimedHours)];
  }
  return first.category === "D4" ? [field("reason", t("records.guide.skills"))] : [];
}

/** Names the dearest things. */
function describeClaims(claims: Claim[]): string {
  const dearestFirst = [...claims].sort((a, b) => b.deductibleCents - a.deductibleCents);
  const labels = [...new Set(dearestFirst.map(({ label }) => label).filter(Boolean))];
  const named = labels.slice(0, LABELS_DESCRIBED);
  while (named.length > 1 && named.join(", ").length > DESCRIPTION_LENGTH) named.pop();
  const listed = named.join(", ");
  return named.length < labels.length ? t("records.guide.andMore", { labels: listed }) : listed;
}

export function lodgingEntries(year: Year, category: ClaimCategory): LodgingEntry[] {
  const groups = new Map<string, [Claim, ...Claim[]]>();
  for (const claim of claimsBehind(year, category)) {
    const key = keyOf(year, claim);
    const group = groups.get(key);
    if (group) group.push(claim);
    else groups.set(key, [claim]);
  }
  return [...groups].map(([part, claims]) => {
    const [first] = claims;
    const cents = sumCents(claims.map((claim) => claim.deductibleCents));
    return {
      part,
      title: first.vehicle?.name ?? t(`records.guide.part.${partOf(year, first)}`),
      details: detailsOf(year, first, claims, cents),
      description: describeClaims(claims),
      claims,
      cents,
      ...marksOf(year, claims),
    };
  });
}
