// What each charged line of a receipt is. This depends on neither the occupation nor the user's decisions.
import { type Document, type LineItem, lineCosts, type Thing } from "@tax-receipts/core";
import { SURCHARGE, UNKNOWN } from "./clues";
import { identifierFor, type Identity } from "./identify";

export type Receipt = Pick<Document, "merchant" | "lineItems" | "totalCents" | "gstCents" | "foreign">;

export interface IdentifiedLine {
  /** Null stands for a receipt that has no lines. */
  item: LineItem | null;
  identity: Identity;
  /** With its share of GST, discounts and shipping. */
  costCents: number;
}

export const isSurcharge = ({ identity }: IdentifiedLine) => identity.kind.id === SURCHARGE;

/** Stamp duty, delivery and options are part of what a vehicle cost. */
function withVehiclesExtras(lines: IdentifiedLine[]): IdentifiedLine[] {
  const vehicle = lines.find(({ identity }) => identity.role === "vehicle")?.identity;
  if (!vehicle) return lines;
  return lines.map((line) => {
    const { kind, evidence, life, role } = line.identity;
    if (isSurcharge(line)) return { ...line, identity: { ...line.identity, life: vehicle.life, role: vehicle.role } };
    const isOption = kind.id === UNKNOWN || evidence === "shop" || (role === "vehicle-cost" && life !== null);
    return isOption ? { ...line, identity: vehicle } : line;
  });
}

/** The dearest comes first. */
export function identifiedLines(receipt: Receipt, text: string): IdentifiedLine[] {
  const identify = identifierFor(receipt.merchant, text);
  const costOfLines = lineCosts(receipt);
  const lines = receipt.lineItems
    .filter((item) => item.amountCents > 0)
    .sort((a, b) => b.amountCents - a.amountCents)
    .map((item) => {
      const costCents = receipt.totalCents === null ? item.amountCents : costOfLines([item.id]);
      // A lone line costs whatever the total says, even when its own amount was misread.
      const most = receipt.lineItems.length === 1 ? (receipt.totalCents ?? 0) : 0;
      const price = { costCents: Math.max(costCents, item.amountCents, most), quantity: item.quantity };
      return { item, costCents, identity: identify.line(item.description, price) };
    });

  const [first, ...others] = lines.filter((line) => !isSurcharge(line));
  if (!first) {
    const whole = { item: null, costCents: receipt.totalCents ?? 0, identity: identify.whole(receipt.totalCents) };
    return lines.length ? lines.map((line) => ({ ...line, identity: whole.identity })) : [whole];
  }
  if (others.length || first.identity.kind.id !== UNKNOWN) return withVehiclesExtras(lines);

  // A bill's one line may say no more than "New charges", while the rest of its text says what they are for.
  const whole = identify.whole(first.costCents);
  if (whole.kind.id === UNKNOWN) return lines;
  const life = whole.life ?? first.identity.life;
  const identity = { ...whole, life, role: life && whole.role === "home-cost" ? null : whole.role };
  return lines.map((line) => (line === first ? { ...line, identity } : line));
}

export const thingOf = ({ item, identity: { kind, life, role } }: IdentifiedLine): Thing => ({
  lineItemId: item?.id ?? null,
  kind: kind.id,
  life,
  role,
});

export const thingsIn = (receipt: Receipt, text: string) => identifiedLines(receipt, text).map(thingOf);
