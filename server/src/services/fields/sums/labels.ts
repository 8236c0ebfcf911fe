import vocabulary from "../../../../data/reading/amount-labels.json";
import phrases from "../../../../data/reading/label-phrases.json";
import roleRules from "../../../../data/reading/label-roles.json";
import { differsByOneLetter, phrase } from "../text/words";

export type Concept = keyof typeof vocabulary;

export type Role =
  | "item"
  | "discount"
  | "subtotal"
  | "total"
  | "newCharges"
  | "due"
  | "tax"
  | "rounding"
  | "payment"
  | "prepaid"
  | "change"
  | "cashOut"
  | "aside";

export interface Label {
  role: Role;
  concepts: Set<Concept>;
  /** Every word is one that tills use for sums. "Total Care mouthwash" is not plain, and may be an item after all. */
  isPlain: boolean;
}

const CONCEPTS = new Map(
  Object.entries(vocabulary).flatMap(([concept, words]) => words.split(" ").map((word) => [word, concept as Concept])),
);
const LONG_WORDS = [...CONCEPTS].flatMap(([word, concept]) => (word.length >= 5 && concept !== "aside" ? word : []));
/** Phrases that mean something other than their words do, by the known words that stand for them. */
const PHRASES = Object.entries(phrases).map(([word, list]) => ({ word, pattern: new RegExp(phrase(list), "g") }));
const MAX_GLUED_LENGTH = 32;

/** The known words that OCR ran together, or null when the letters hold anything else. */
function unglued(letters: string): string[] | null {
  const splits: (string[] | undefined)[] = [[]];
  for (let end = 2; end <= letters.length; end++) {
    for (let start = 0; start < end - 1 && !splits[end]; start++) {
      const [head, word] = [splits[start], letters.slice(start, end)];
      if (head && CONCEPTS.has(word)) splits[end] = [...head, word];
    }
  }
  const words = splits[letters.length];
  return words?.some((word) => word.length > 3 || CONCEPTS.get(word) === "tax") ? words : null;
}

function conceptsOfWord(word: string, isExact: boolean): (Concept | undefined)[] {
  if (CONCEPTS.has(word)) return [CONCEPTS.get(word)];
  // OCR rarely gets both letters of the ringgit's "RM" wrong.
  if (word.length === 1 || /^x+$/.test(word) || (!isExact && /^(?:r.|[fp]m)$/.test(word))) return ["filler"];
  if (isExact || word.length > MAX_GLUED_LENGTH) return [undefined];
  const words = unglued(word) ??
    /^(total)(.{3,})/.exec(word)?.slice(1) ?? [
      LONG_WORDS.find((known) => word.length > 3 && differsByOneLetter(word, known)),
    ];
  return words.map((known) => CONCEPTS.get(known ?? ""));
}

const wordsOf = (text: string) =>
  PHRASES.reduce((shortened, { pattern, word }) => shortened.replace(pattern, word), text.toLowerCase())
    .replace(/\bg\.s\.t\b/g, "gst")
    .replace(/(?<=[a-z])0(?=[a-z])/g, "o")
    .replace(/['’]/g, "")
    .replace(/(?<=[a-z]{2})(?<!tax)1(?!\d|%)/g, "l")
    .replace(/\b(?:[6c]st|g5t)\b/g, "gst")
    .match(/\p{L}+/gu) ?? [];

type Has = (...anyOf: Concept[]) => boolean;

/** Each rule needs one concept from every group in `with`, and none of those in `without`. */
const ROLE_RULES = roleRules.map((rule) => ({
  role: rule.role as Role,
  needed: rule.with.split(", ").map((group) => group.split("/") as Concept[]),
  barred: (rule.without?.split("/") ?? []) as Concept[],
}));

/** The role of a label whose words are all known. The first rule that fits wins. */
const plainRole = (has: Has): Role =>
  ROLE_RULES.find(({ needed, barred }) => needed.every((group) => has(...group)) && !has(...barred))?.role ?? "item";

/** The role of a label with other words in it, which is mostly an item's description. */
function looseRole(has: Has, words: (Concept | undefined)[]): Role {
  const telling = words.filter((concept) => concept !== "filler");
  const [first, last] = [telling[0], telling.at(-1)];
  const isSum =
    [first, last].some((concept) => concept === "total" || concept === "sub") || (has("total") && last === "due");
  if (isSum) return has("discount", "less") ? "aside" : plainRole(has);
  const opensWithTax =
    (first === "including" && has("tax")) || (words[0] === "tax" && ["filler", "including"].includes(words[1] ?? ""));
  const isMostlyKnown = telling.filter(Boolean).length >= Math.max(3, telling.length - 1);
  if (opensWithTax || (isMostlyKnown && (has("total") || has("amount")))) return plainRole(has);
  if (has("redeemed") && !has("discount", "reduction", "aside")) return "prepaid";
  if (first === "discount" || first === "less" || last === "discount") return "discount";
  if (has("fee")) return "item";
  if (has("aside") && (first === "aside" || has("due", "balance", "paid", "amount"))) return "aside";
  const opensWithPayment = first === "paid" || first === "tendered" || first === "card" || first === "cash";
  if (opensWithPayment || (has("card") && has("paid", "tendered"))) return "payment";
  if (first === "rounding" || last === "rounding") return "rounding";
  return has("due") && has("amount") ? "due" : "item";
}

/** What the words beside an amount say that it is. */
export function readLabel(text: string, isExact: boolean): Label {
  const printed = wordsOf(text).flatMap((word) => conceptsOfWord(word, isExact));
  // Points are money only when they are spent.
  const points = printed.includes("redeemed") || printed[0] === "paid" ? "redeemed" : "aside";
  const words = printed.map((concept): Concept | undefined => (concept === "points" ? points : concept));
  const concepts = new Set(words.filter((concept) => concept !== undefined));
  const has: Has = (...anyOf) => anyOf.some((concept) => concepts.has(concept));
  const isPlain = !words.includes(undefined);
  return { role: isPlain ? plainRole(has) : looseRole(has, words), concepts, isPlain };
}
