import sellers from "../../../../data/reading/sellers.json";
import { squashed } from "../text/words";

const nameBy = (keysOf: (seller: (typeof sellers)[number]) => string[]) =>
  new Map(sellers.flatMap((seller) => keysOf(seller).map((key) => [key, seller.name] as const)));

export const SELLER_BY_ABN = nameBy(({ abns }) => abns);
export const SELLER_BY_DOMAIN = nameBy(({ domains }) => domains);
const SELLER_BY_NAME = nameBy(({ name }) => [squashed(name)]);

/** The large seller of this name, with or without a store number. */
export const sellerNamed = (name: string) => SELLER_BY_NAME.get(squashed(name.replace(/ #?\d{3,}$/, "")));
