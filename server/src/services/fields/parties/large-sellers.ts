import sellers from "../../../../data/reading/sellers.json";
import words from "../../../../data/reading/parties.json";
import { anyOf, squashed } from "../text/words";
import { MALAYSIAN_FORM, withoutCorporateEnding } from "./names";

const nameBy = (keysOf: (seller: (typeof sellers)[number]) => string[]) =>
  new Map(sellers.flatMap((seller) => keysOf(seller).map((key) => [key, seller.name] as const)));

export const SELLER_BY_ABN = nameBy(({ abns }) => abns);
export const SELLER_BY_DOMAIN = nameBy(({ domains }) => domains);
const SELLER_BY_NAME = nameBy(({ name }) => [squashed(name)]);
const SELLER_BY_BRAND = nameBy(({ name }) => [squashed(withoutCorporateEnding(name))]);

/** The large seller of this name, with or without a store number or the rest of its company's name. */
export const sellerNamed = (name: string) =>
  SELLER_BY_NAME.get(squashed(name.replace(/ #?\d{3,}$/, ""))) ??
  (MALAYSIAN_FORM.test(name) ? undefined : SELLER_BY_BRAND.get(squashed(withoutCorporateEnding(name))));

const NAMED_BY_OTHERS = words.namedByOthers.split(", ");
const OWN_NAMES = sellers.map(({ name }) => name).filter((name) => !NAMED_BY_OTHERS.includes(name));
const MENTION = new RegExp(`\\b${anyOf(OWN_NAMES.flatMap((name) => [name, name.toUpperCase()]))}\\b`, "g");

/** The large sellers that these texts name more than once, or on their own. Carriers, wallets and points schemes are left out. */
export function sellersMentionedIn(texts: string[]): string[] {
  const mentioned = (texts.join("\n").match(MENTION) ?? []).flatMap((name) => sellerNamed(name) ?? []);
  const alone = new Set(texts.map((text) => SELLER_BY_NAME.get(squashed(text))));
  const isRepeated = (name: string) => mentioned.indexOf(name) < mentioned.lastIndexOf(name);
  return [...new Set(mentioned)].filter((name) => alone.has(name) || isRepeated(name));
}
