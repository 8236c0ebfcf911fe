// What each piece of a deduction gives in one year, once refunds and the $300 rule are applied.
import { effectiveDate, fyEnd, fyStart } from "../financial-year";
import { apportion, sumCents } from "../money";
import { cappedAtCarLimit, vehicleLifeYears } from "../rates";
import type { Deduction } from "../schemas/deduction";
import type { Document } from "../schemas/document";
import type { Vehicle } from "../schemas/record";
import { type Asset, assetBaseCents, isOverInstantLimit } from "./depreciation";
import { directDeductions } from "./lines";
import { type Piece, piecesByDeduction } from "./pieces";

export interface Refund {
  documentId: string;
  /** Null when it does not say which line came back. */
  lineItemId: string | null;
  cents: number;
  /** Years before this one are left as they were lodged. */
  fromFy: number;
}

/** What a user's other documents and records add to one document's own figures. */
export interface Links {
  refunds?: Refund[];
  /** What it hands back is taken off an earlier purchase, so it is no discount here. */
  isExchange?: boolean;
  /** Lines whose identical items, bought in the same year, cost over $300 together. */
  identicalLineIds?: Set<string>;
  /** By deduction id. */
  vehicles?: Map<string, Vehicle>;
}

export interface Part {
  piece: Piece;
  refundedCents: number;
  /** Set when it is claimed over its life. */
  asset: Asset | null;
  /** It would be claimed at once, but for identical items. */
  isOneOfMany: boolean;
  baseCents: number;
}

/** A refund that names no line is taken from what may be claimed, so that it is never lost among private items. */
function refundedByPiece(document: Document, refunds: Refund[]): Map<Piece, number> {
  const byDeduction = piecesByDeduction(document);
  const piecesIn = (deductions: Deduction[]) => deductions.flatMap(({ id }) => byDeduction.get(id) ?? []);
  const direct = directDeductions(document);
  const all = piecesIn(direct);
  const refunded = new Map<Piece, number>();
  const add = (piece: Piece, cents: number) =>
    refunded.set(piece, Math.min(piece.costCents, (refunded.get(piece) ?? 0) + cents));

  let unplacedCents = 0;
  for (const { lineItemId, cents } of refunds) {
    const piece = all.find(({ lines }) => lines.some(({ id }) => id === lineItemId));
    if (piece) add(piece, cents);
    else unplacedCents += cents;
  }
  const claimable = piecesIn(direct.filter((one) => one.category !== "none" && one.userDecision !== "rejected"));
  const left = claimable.map((piece) => piece.costCents - (refunded.get(piece) ?? 0));
  const shares = apportion(Math.min(unplacedCents, sumCents(left)), left);
  claimable.forEach((piece, index) => add(piece, shares[index] ?? 0));
  return refunded;
}

/** A claim that was put in another year starts to decline within that year. */
function firstUsedOn(document: Document, fy: number) {
  const bought = effectiveDate(document);
  return bought < fyStart(fy) ? fyStart(fy) : bought > fyEnd(fy) ? fyEnd(fy) : bought;
}

function asVehicle(asset: Asset, { equipmentByUser }: Deduction, vehicle: Vehicle | undefined): Asset {
  const isCar = vehicle?.isCar ?? asset.lifeYears >= vehicleLifeYears.car;
  const usualLife = isCar ? vehicleLifeYears.car : Math.min(asset.lifeYears, vehicleLifeYears.ute);
  const lived = equipmentByUser ? asset : { ...asset, lifeYears: usualLife };
  return isCar ? cappedAtCarLimit(lived) : lived;
}

const NEVER_EQUIPMENT: Deduction["category"][] = ["none", "gifts", "D15"];

/** `first` is the deduction of the year of purchase. */
export function partsIn(document: Document, first: Deduction, fy: number, links: Links = {}): Part[] {
  const refunds = links.refunds?.filter(({ fromFy }) => fromFy <= fy);
  const refunded = refunds && refundedByPiece(document, refunds);
  const pieces = piecesByDeduction(document).get(first.id) ?? [];

  return pieces.map((piece) => {
    const refundedCents = refunded?.get(piece) ?? 0;
    const costCents = piece.costCents - refundedCents;
    const isDear = isOverInstantLimit(costCents) || first.inSet === true;
    const isOneOfMany = !isDear && piece.lines.some(({ id }) => links.identicalLineIds?.has(id));
    const { equipment, name } = piece;
    if (!equipment || !(isDear || isOneOfMany) || costCents === 0 || NEVER_EQUIPMENT.includes(first.category)) {
      return { piece, refundedCents, asset: null, isOneOfMany: false, baseCents: fy === first.fy ? costCents : 0 };
    }

    const { lifeYears, method } = equipment;
    const sold = pieces.length === 1 ? first.sold : null;
    const plain = { name, costCents, lifeYears, method, sold, firstUsed: firstUsedOn(document, first.fy) };
    const asset = piece.thing?.role === "vehicle" ? asVehicle(plain, first, links.vehicles?.get(first.id)) : plain;
    return { piece, refundedCents, asset, isOneOfMany, baseCents: assetBaseCents(asset, fy) };
  });
}
