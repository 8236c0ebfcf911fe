import { type Asset, type DeclineYear, declineIn } from "../claims/depreciation";
import { formatDate } from "../dates";
import { fyOf } from "../financial-year";
import { formatMoney, percentOf } from "../money";
import type { Claim, Note } from "../year/types";
import { claimedLines, firstDeductionOf, labelOf } from "./claims";
import { numberField, type Numbering } from "./originals";
import { DETAIL, field, sentences, SUMMED, tableOf, WARNING } from "./tables";

interface Held {
  claim: Claim;
  asset: Asset;
  decline: DeclineYear;
}

const hasNote = ({ notes }: Claim, code: Note["code"]) => notes.some((note) => note.code === code);

const isSold = ({ asset, decline }: Held) => Boolean(asset.sold && fyOf(asset.sold.date) <= decline.fy);

/** Blank where the claim still counts an earlier release's figure, which no schedule gives. */
function claimedCents({ claim, decline }: Held): number | null {
  if (hasNote(claim, "rule-change")) return null;
  return claim.deductibleCents && percentOf(decline.declineCents + decline.lossCents, claim.workUsePct);
}

function saleOf(held: Held): string {
  const { asset, decline } = held;
  if (!asset.sold || !isSold(held)) return "";
  return sentences([
    `${formatDate(asset.sold.date)}, for ${formatMoney(asset.sold.proceedsCents)}.`,
    decline.lossCents > 0 && `That is ${formatMoney(decline.lossCents)} below the value left.`,
    decline.gainCents > 0 && `That is ${formatMoney(decline.gainCents)} above the value left.`,
  ]);
}

function isLifeAssumed(claim: Claim): boolean {
  const equipment = firstDeductionOf(claim)?.equipment;
  if (equipment) return equipment.lifeAssumed;
  const lineIds = new Set(claimedLines(claim).map(({ id }) => id));
  return (claim.document?.things ?? []).some(({ life, lineItemId }) => life?.assumed && lineIds.has(lineItemId ?? ""));
}

export function depreciationTable(accepted: Claim[], fy: number, numbering: Numbering) {
  const held = accepted
    .filter((claim) => !hasNote(claim, "duplicate"))
    .flatMap((claim) => claim.assets.map((asset) => ({ claim, asset, decline: declineIn(asset, fy) })))
    .filter((one): one is Held => one.decline !== undefined);
  return tableOf("Depreciation schedule", held, [
    field.text("Label", ({ claim }) => labelOf(claim), { width: 11 }),
    field.text("Asset", ({ asset }) => asset.name),
    field.date("First used", ({ asset }) => asset.firstUsed),
    field.money("Cost", ({ asset }) => asset.costCents),
    field.number("Life in years", ({ asset }) => asset.lifeYears, { width: 8 }),
    field.text("Method", ({ asset }) => (asset.method === "prime" ? "Prime cost" : "Diminishing value"), { width: 19 }),
    field.money("Opening value", ({ decline }) => decline.openingCents),
    field.number("Days held", ({ decline }) => decline.daysHeld, { width: 7 }),
    field.money("Decline", ({ decline }) => decline.declineCents, SUMMED),
    field.money("Closing value", (one) => (isSold(one) ? 0 : one.decline.openingCents - one.decline.declineCents)),
    field.percent("Work use", ({ claim }) => claim.workUsePct),
    field.money("Claimed", claimedCents, SUMMED),
    numberField(numbering, ({ claim }) => claim),
    field.text("Check", ({ claim }) => (isLifeAssumed(claim) ? "The effective life is assumed." : null), WARNING),
    field.text("Sold or lost", saleOf, DETAIL),
  ]);
}
