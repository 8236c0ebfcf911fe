// What was bought, whoever bought it.
import { isOverInstantLimit, type Thing } from "@tax-receipts/core";
import { kindFor } from "../tax-data/knowledge";
import type { Kind } from "../tax-data/schemas";
import type { Wording } from "../tax-data/speller";
import {
  type Clue,
  heaviest,
  isPassingMention,
  itemClue,
  modified,
  sellerClue,
  sellerInItemClue,
  subjectsIn,
  SURCHARGE,
  UNKNOWN,
} from "./clues";
import { headNounOf } from "./head-noun";
import { lifeOf } from "./life";
import { hasCue, read, titleOf } from "./title";
import { vehicleOrItsCost, withoutNamesOfVehicles } from "./vehicles";

export interface Identity extends Pick<Thing, "life" | "role"> {
  kind: Kind;
  evidence: Clue["evidence"];
  /** The fields of work or study that it mentions. */
  subjects: string[];
  isWorkTrip: boolean;
}

export interface Price {
  /** Null when it is not known. */
  costCents: number | null;
  quantity: number;
}

const MAX_TEXT_ROWS = 60;
const MAX_ROW_LENGTH = 200;

function weigh(item: Clue, seller: Clue): Pick<Clue, "kindId" | "evidence"> {
  if (item.kindId === SURCHARGE) return item;
  const yields = kindFor(item.kindId).yieldsTo.includes(seller.kindId);
  // Two hints that agree, such as "membership" and a union, are as good as a name.
  const isBorneOut = (yields || item.kindId === seller.kindId) && seller.evidence === "hinted";
  if (isBorneOut || yields) return { kindId: seller.kindId, evidence: isBorneOut ? "named" : "hinted" };
  return heaviest(item, seller);
}

/** Gives the means to identify one receipt's lines, or the receipt as a whole. */
export function identifierFor(merchant: string | null, text: string) {
  const rows = text.split("\n", MAX_TEXT_ROWS).map((row) => row.slice(0, MAX_ROW_LENGTH));
  const name = merchant || rows[0] || "";
  const sellerName = read(name);
  const seller = sellerClue(sellerName);
  const sellerKind = kindFor(seller.kindId);
  const sellsForWork = seller.kindId !== UNKNOWN && sellerKind.category !== "none";
  const sellerSubjects = subjectsIn(sellerName);
  const body = () => rows.filter((row) => !(name && row.includes(name)) && !hasCue(read(row), "boilerplate"));
  let bodyWordings: Wording[] | undefined;
  const readBody = () => (bodyWordings ??= body().map(read));

  function line(description: string, { costCents, quantity }: Price): Identity {
    const title = withoutNamesOfVehicles(titleOf(description), costCents);
    const sale = { title, sellerKind, isDear: isOverInstantLimit(costCents ?? 0) };
    const headNoun = headNounOf(sale);
    const { kindId, evidence } = weigh(itemClue(headNoun), heaviest(seller, sellerInItemClue(title)));
    const isDearEach = isOverInstantLimit((costCents ?? 0) / quantity);
    const found = { ...sale, headNoun, evidence, isDearEach, kind: kindFor(kindId) };
    const kind = modified(vehicleOrItsCost(found, costCents), title, () => [sellerName, ...readBody()]);
    const life = lifeOf({ ...found, kind });
    const isUnsupported = evidence === "named" && kind.category !== "none" && !sellsForWork && isPassingMention(title);
    return {
      kind,
      life,
      // The fixed home rate absorbs running costs, never equipment.
      role: life && kind.role === "home-cost" ? null : (kind.role ?? null),
      evidence: kind.id !== kindId || isUnsupported ? "hinted" : evidence,
      subjects: [...subjectsIn(title), ...sellerSubjects],
      isWorkTrip: kind.use === "trip" && [title, ...readBody()].some((wording) => hasCue(wording, "workTrip")),
    };
  }

  /** Loose text also holds adverts and terms of sale, so it only hints, and a seller of one thing comes first. */
  function whole(costCents: number | null): Identity {
    const price = { costCents, quantity: 1 };
    const bySeller = line("", price);
    if (bySeller.evidence === "hinted") return bySeller;
    const named = body()
      .map((row) => line(row, price))
      .find(({ evidence, kind }) => evidence === "named" && kind.id !== SURCHARGE);
    return named ? { ...named, evidence: "hinted" } : bySeller;
  }

  return { line, whole };
}
