// What was bought, whoever bought it.
import { kindFor } from "../tax-data/knowledge";
import type { Kind } from "../tax-data/schemas";
import {
  type Clue,
  hasCue,
  heaviest,
  isPassingMention,
  itemClue,
  modified,
  read,
  sellerClue,
  sellerInItemClue,
  subjectsIn,
  SURCHARGE,
  UNKNOWN,
} from "./clues";

export interface Thing {
  kind: Kind;
  evidence: Clue["evidence"];
  /** The fields of work or study that it mentions. */
  subjects: string[];
  /** A repair, hire or spare for equipment, which is not itself equipment. */
  isUpkeep: boolean;
  isWorkTrip: boolean;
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
  const sellsForWork = seller.kindId !== UNKNOWN && kindFor(seller.kindId).category !== "none";
  const sellerSubjects = subjectsIn(sellerName);
  const body = () => rows.filter((row) => !(name && row.includes(name)) && !hasCue(read(row), "boilerplate"));
  let showsWorkTrip: boolean | undefined;

  function line(description: string): Thing {
    const wording = read(description);
    const { kindId, evidence } = weigh(itemClue(description, wording), heaviest(seller, sellerInItemClue(wording)));
    const kind = modified(kindFor(kindId), wording);
    const isUnsupported =
      evidence === "named" && kind.category !== "none" && !sellsForWork && isPassingMention(wording);
    return {
      kind,
      evidence: kind.id !== kindId || isUnsupported ? "hinted" : evidence,
      subjects: [...subjectsIn(wording), ...sellerSubjects],
      isUpkeep: hasCue(wording, "upkeep"),
      isWorkTrip:
        kind.use === "trip" &&
        (hasCue(wording, "workTrip") || (showsWorkTrip ??= body().some((row) => hasCue(read(row), "workTrip")))),
    };
  }

  /** Loose text also holds adverts and terms of sale, so it only hints, and a seller of one thing comes first. */
  function whole(): Thing {
    const bySeller = line("");
    if (bySeller.evidence === "hinted") return bySeller;
    const named = body()
      .map(line)
      .find(({ evidence, kind }) => evidence === "named" && kind.id !== SURCHARGE);
    return named ? { ...named, evidence: "hinted" } : bySeller;
  }

  return { line, whole };
}
