// A make or a model stands on the line for a vehicle, and also on those for its fuel, parts and cover. Price tells them apart.
import { kindFor } from "../tax-data/knowledge";
import type { Kind } from "../tax-data/schemas";
import { Strength } from "../tax-data/terms";
import { type Finding, isUpkeep, readsAsService } from "./life";
import type { Title } from "./title";

export const VEHICLE = "vehicle";
const RUNNING_COST = "car-costs";
const FUEL = "fuel";
const FINANCE = ["loan-principal", "interest", "vehicle-interest"];

/** Hardly any vehicle costs less than the first, and hardly any running cost more than the second. */
const CHEAPEST_VEHICLE_CENTS = 150_000;
const DEAREST_RUNNING_COST_CENTS = 500_000;

const isTooCheap = (costCents: number | null) => costCents !== null && costCents < CHEAPEST_VEHICLE_CENTS;

/** On a cheap line a vehicle's name only says what the thing is for. */
export const withoutNamesOfVehicles = (title: Title, costCents: number | null): Title =>
  isTooCheap(costCents) ? { ...title, terms: title.terms.filter(({ id }) => id !== VEHICLE) } : title;

export function vehicleOrItsCost(finding: Finding, costCents: number | null): Kind {
  const { kind, title, headNoun, evidence, sellerKind } = finding;
  const names = title.terms.filter(({ id }) => id === VEHICLE).length;
  const isMotoring = kind.department === kindFor(VEHICLE).department;
  const otherwise = kind.id === VEHICLE ? kindFor(RUNNING_COST) : kind;
  if (isTooCheap(costCents) || isUpkeep(finding) || FINANCE.includes(kind.id)) return otherwise;

  if (costCents !== null && costCents > DEAREST_RUNNING_COST_CENTS) {
    const isFromDealer = sellerKind.id === RUNNING_COST && (evidence === "shop" || !isMotoring);
    const isVague = isMotoring || headNoun?.strength === Strength.weak;
    const isNamedVehicle = names > (isVague ? 0 : 1) && (isMotoring || headNoun?.strength !== Strength.decisive);
    return isNamedVehicle || isFromDealer ? kindFor(VEHICLE) : otherwise;
  }
  const isVehicle = kind.id === VEHICLE || (kind.id === FUEL && names > 1);
  return isVehicle && !readsAsService(title) ? kindFor(VEHICLE) : otherwise;
}
