// Whether a line is equipment, and how long that lasts.
import { ASSUMED_LIFE_YEARS, type Thing } from "@tax-receipts/core";
import type { Kind } from "../tax-data/schemas";
import { type Match, Strength } from "../tax-data/terms";
import type { Clue } from "./clues";
import type { Sale } from "./head-noun";
import { cuesIn, describesNextWord, hasCue, isMeasure, lifeIndexes, type Title } from "./title";

export interface Finding extends Sale {
  kind: Kind;
  evidence: Clue["evidence"];
  headNoun: Match | undefined;
  /** One unit alone is dear. */
  isDearEach: boolean;
}

const ASSUMED = { years: ASSUMED_LIFE_YEARS, assumed: true };
const POWER_TOOLS = "power-tools";
const LINKS = ["for", "of", "on", "to"];

const isWithin = (inner: Match) => (outer: Match) =>
  outer.start <= inner.start && inner.end <= outer.end && outer.end - outer.start > inner.end - inner.start;

/** The cue's words, except where they tell of goods ("ex hire", "12 month warranty") or of what comes with them. */
function ownCues(title: Title, cue: "upkeep" | "service"): Match[] {
  const ofGoods = cuesIn(title, "ofGoods");
  return cuesIn(title, cue).filter((match) => match.start < title.extrasAt && !ofGoods.some(isWithin(match)));
}

/** "Laptop repair" and "Warranty for laptop" are upkeep. "Laptop, 3 year warranty" is a laptop. */
export function isUpkeep({ title, headNoun }: Pick<Finding, "title" | "headNoun">): boolean {
  // Between a brand and a thing's name, the word only says what the thing is for: "Milwaukee repair light".
  const isInName = ({ start, end }: Match) => end === headNoun?.start && title.terms.some((term) => term.end <= start);
  if (ownCues(title, "upkeep").some((cue) => !isInName(cue))) return true;
  return cuesIn(title, "thrownIn").some((cue) => {
    const endsPhrase = title.phraseEnds.includes(cue.end) || LINKS.includes(title.written[cue.end] ?? "");
    if (!headNoun) return cue.start < title.extrasAt && !title.written.slice(0, cue.start).some(hasDigit);
    if (cue.end <= headNoun.start) return endsPhrase;
    return cue.start === headNoun.end && !title.phraseEnds.includes(cue.start) && !describesNextWord(cue, title);
  });
}

const hasDigit = (word: string) => /\d/.test(word);

export const readsAsService = (title: Title) => ownCues(title, "service").length > 0 && !title.written.some(isMeasure);

function listedLife({ kind, title, evidence }: Finding): Thing["life"] {
  const ruleBefore = (end: number) =>
    lifeIndexes.find(({ of, find }) => of.includes(kind.id) && find(title).some(({ start }) => start < end));
  // A drill "with two batteries" is cordless, but a camera "with lens" is no lens.
  const rule = ruleBefore(kind.id === POWER_TOOLS ? Infinity : title.extrasAt);
  if (rule) return { years: rule.years, assumed: false };
  const isListed = typeof kind.lifeYears === "number" && (evidence !== "shop" || kind.role === "vehicle");
  return isListed ? { years: Number(kind.lifeYears), assumed: evidence !== "named" && !kind.role } : ASSUMED;
}

/** The line's own words say what it is, not only its seller or one of its extras. */
function isNamed({ headNoun, title, evidence }: Finding): boolean {
  if (!headNoun || headNoun.strength === Strength.weak) return evidence === "named";
  return headNoun.start < title.extrasAt || headNoun.strength === Strength.decisive;
}

function isPlainlyNotKept(finding: Finding): boolean {
  const { kind, title, headNoun, sellerKind, isDearEach } = finding;
  if (readsAsService(title)) return true;
  if (kind.form === "service") {
    return isNamed(finding) || (sellerKind.form === "service" && !title.written.some(isMeasure));
  }
  // Several cheap garments are not equipment, though together they pass the limit.
  if (kind.category === "D3") return !isDearEach;
  const isSupply = kind.form === "consumable" || hasCue(title, "supply");
  if (!isSupply || !headNoun || headNoun.respelled || !isNamed(finding)) return false;
  // "Concrete screed" may be a machine. "Diesel premium" is still fuel.
  const isLastTerm = title.terms.at(-1)?.start === headNoun.start;
  const describesUnknownThing = isLastTerm && describesNextWord(headNoun, title) && kind.role !== "vehicle-cost";
  return !isDearEach || !(hasCue(title, "machine") || describesUnknownThing);
}

/** Price decides first: a dear line is equipment unless it is plainly a fee, course, service, hire or consumable. */
export function lifeOf(finding: Finding): Thing["life"] {
  const { kind, title, isDear } = finding;
  if (kind.role === "vehicle") return listedLife(finding);
  if (isUpkeep(finding)) return null;
  if (kind.lifeYears) return !isNamed(finding) && readsAsService(title) ? null : listedLife(finding);
  if (!isDear || isPlainlyNotKept(finding)) return null;
  return listedLife(finding);
}
