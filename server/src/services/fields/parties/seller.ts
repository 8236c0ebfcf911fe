import { dateOrderOf, weighCountries, type DateOrder, type WeighedCountry } from "../place/country";
import { findCurrency, type Currency } from "../place/currency";
import type { Sums } from "../sums/reconcile";
import type { Line } from "../text/lines";
import type { MailHeader } from "../types";
import { findAbn, type FoundAbn } from "./abn";
import { layoutOf } from "./layout";
import { chooseMerchant, likeliestOf, weighNames, type Merchant, type WeighedName } from "./merchant";

export interface Seller extends FoundAbn {
  merchant: Merchant | null;
  currency: Currency;
  dateOrder: DateOrder;
  /** What was considered, likeliest first. */
  names: WeighedName[];
  countries: WeighedCountry[];
}

/**
 * Who sold the goods, and from where. The customer's text is set aside first. The likeliest name then says which ABN
 * and address are the seller's, the ABN may correct the name, and the country gives the currency and the date order.
 */
export function findSeller(lines: Line[], sums: Sums, mail: MailHeader | null): Seller {
  const layout = layoutOf(lines, sums.entries, mail);
  const names = weighNames(layout, mail);
  const found = findAbn(layout, likeliestOf(names));
  const merchant = chooseMerchant(names, found.abn, layout);
  const countries = weighCountries(layout, sums, { abn: found.abn, merchant });
  const currency = findCurrency(lines, sums, countries);
  return { ...found, merchant, currency, dateOrder: dateOrderOf(countries, currency.code), names, countries };
}
