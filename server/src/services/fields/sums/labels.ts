import vocabulary from "../../../../data/reading/amount-labels.json";
import phrases from "../../../../data/reading/label-phrases.json";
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
  if (word.length === 1 || /^x+$/.test(word)) return ["filler"];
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

function discountRole(has: Has): Role {
  if (has("excluding", "sub")) return "subtotal";
  if (has("after")) return "total";
  return has("paid", "prepaid") ? "prepaid" : "discount";
}

/** The role of a label whose words are all known. Earlier rules win. */
function plainRole(has: Has): Role {
  if (has("aside")) return "aside";
  if (has("rounding")) return has("total", "after") || (has("final") && has("amount")) ? "total" : "rounding";
  if (has("out") && (has("cash") || !has("total"))) return "cashOut";
  if (has("change") && !has("fee")) return "change";
  if (has("discount", "reduction")) return discountRole(has);
  if (has("due") && has("after")) return "aside";
  if (has("fee") && !has("total")) return "item";
  if (has("fee") && !has("including", "paid", "due")) return "subtotal";
  if (has("prepaid")) return "prepaid";
  if (has("excluding")) return has("total", "sub", "amount", "price", "charges") ? "subtotal" : "aside";
  if (has("tax") && !has("including", "final", "after")) return has("and") ? "item" : "tax";
  if (has("sub") || (has("taxable") && has("total", "amount"))) return "subtotal";
  if (has("current") && has("charges", "amount")) return "newCharges";
  if (has("cash", "card")) return "payment";
  if (has("count") && !has("tax")) return has("total") ? "subtotal" : "aside";
  if (has("total", "refund")) return "total";
  if (has("paid")) return "payment";
  if (has("due", "balance")) return "due";
  if (has("tax", "final")) return "total";
  if (!has("amount")) return "item";
  return has("donation") ? "total" : "subtotal";
}

/** The role of a label with other words in it, which is mostly an item's description. */
function looseRole(has: Has, words: (Concept | undefined)[]): Role {
  const telling = words.filter((concept) => concept !== "filler");
  const [first, last] = [telling[0], telling.at(-1)];
  const isSum = [first, last].some((concept) => concept === "total" || concept === "sub");
  if (isSum) return has("discount") ? "aside" : plainRole(has);
  const opensWithTax =
    (first === "including" && has("tax")) || (words[0] === "tax" && ["filler", "including"].includes(words[1] ?? ""));
  const isMostlyKnown = telling.filter(Boolean).length >= Math.max(3, telling.length - 1);
  if (opensWithTax || (isMostlyKnown && (has("total") || has("amount")))) return plainRole(has);
  if (first === "discount" || last === "discount") return "discount";
  if (has("fee")) return "item";
  if (has("aside") && (first === "aside" || has("due", "balance", "paid", "amount"))) return "aside";
  if (first === "paid" || first === "card" || first === "cash" || (has("card") && has("paid"))) return "payment";
  if (first === "rounding" || last === "rounding") return "rounding";
  return has("due") && has("amount") ? "due" : "item";
}

/** What the words beside an amount say that it is. */
export function readLabel(text: string, isExact: boolean): Label {
  const words = wordsOf(text).flatMap((word) => conceptsOfWord(word, isExact));
  const concepts = new Set(words.filter((concept) => concept !== undefined));
  const has: Has = (...anyOf) => anyOf.some((concept) => concepts.has(concept));
  const isPlain = !words.includes(undefined);
  return { role: isPlain ? plainRole(has) : looseRole(has, words), concepts, isPlain };
}
