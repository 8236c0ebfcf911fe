// In a payment service's mail the letterhead and the ABN are the service's. The seller is whoever was paid.
import { meaningOf } from "../body/marks";
import { type Row, rowMeaning } from "../body/rows";

const SERVICE = /pay(?!ment|able|roll)|wallet|\b(?:zip|klarna|humm|stripe|square|wise|beem|revolut)\b/i;
const MONEY = String.raw`(?:(?:AUD|USD|NZD) ?|AU|US|NZ|A)?(?:[$€£] ?)?\d[\d,.]{0,12}(?: ?[A-Z]{3})?`;
const NAME = String.raw`([\p{L}\d][^\n]{1,80})`;
/** These name a payee in anyone's mail. */
const PAID_TO = [
  new RegExp(String.raw`\b(?:paid|sent|payment(?: of| for)?|authori[sz]ed) ${MONEY} (?:to|at) ${NAME}`, "iu"),
  new RegExp(String.raw`\byou(?:['’]ve| have)? paid ([\p{L}][^\n$]{1,80}?)(?: ${MONEY}(?!\S*\p{L})|$)`, "iu"),
  new RegExp(String.raw`\b(?:your|made a|sent a)(?: ${MONEY})? payment to ${NAME}`, "iu"),
  new RegExp(String.raw`^([^.,]{2,60}?) (?:has )?received your payment`, "iu"),
];
/** These do only in a payment service's. */
const BOUGHT_FROM = [
  /\b(?:for|towards|on) your (\p{Lu}[^\n$]{1,60}?) (?:order|purchase)\b/u,
  new RegExp(String.raw`\bpayment (?:was |has been )?(?:sent |made )?to ${NAME}`, "iu"),
  new RegExp(String.raw`\b(?:purchase|order|receipt|payment)(?: of ${MONEY})? (?:at|from|with) ${NAME}`, "iu"),
];
const PAID_LABEL = /^(?:merchant|paid to|payment to)(?: name)?(?::\s?(.*))?$/i;
/** A shop's own mail may use these for its branch, its bank account or the buyer. */
const SELLER_LABEL = /^(?:seller|retailer|store|payee|recipient)(?: name)?(?::\s?(.*))?$/i;
const AFTER_NAME =
  / (?:on|for|using|via|with|from|was|has|is|will|today|and your)\b.*|[(<,!].*|\.(?: .*)?$| \S+@.*| - .*/;
const NO_SELLER =
  /^(?:(?:your?|my|our|us|we|we.ve)\b|the (?:card|account|seller|merchant|following)|an? |card\b|visa|master ?card|amex|account\b|bsb|date\b|\d+:\d\d|\d+ (?:sellers|merchants)|[\d\W]+$)/i;
/** It starts with a capital, or is one word such as "eBay" or "tools.example". */
const NAME_LIKE = /^[\p{Lu}\d]|^\S+[\p{Lu}\d._]\S*$/u;
const SEARCHED_ROWS = 60;

function nameIn(text: string | undefined, sender: string): string | null {
  const name = text?.split("\n")[0]?.replace(AFTER_NAME, "").trim();
  if (!name || NO_SELLER.test(name) || !NAME_LIKE.test(name)) return null;
  const [firstWord = ""] = name.toLowerCase().replace(/^the /, "").split(" ");
  return firstWord.length > 2 && sender.toLowerCase().includes(firstWord) ? null : name;
}

/** The value of a label stands after it in its cell, below it in its cell, in the next cell, or on the next row. */
function labelledIn(rows: Row[], pattern: RegExp): (string | undefined)[] {
  return rows.flatMap(({ cells }, at) =>
    cells.flatMap((cell, column) => {
      const [first = "", below] = meaningOf(cell).split("\n");
      const label = pattern.exec(first);
      if (!label) return [];
      const next = rows[at + 1]?.cells;
      // Beside a heading stands another heading.
      const isHeading = cells.length > 2 || /^(?:instructions|note|date|transaction)/i.test(cells[column + 1] ?? "");
      return label[1] || below || (!isHeading && cells[column + 1]) || next?.[column];
    }),
  );
}

/** The seller, when the mail is from someone else who passed the money on. */
export function findPayee(rows: Row[], sender: string): string | null {
  const searched = rows.filter((row) => row.cells.length > 0).slice(0, SEARCHED_ROWS);
  const lines = searched.map((row) => rowMeaning(row).slice(0, 300));
  const namedBy = (patterns: RegExp[]) => patterns.flatMap((pattern) => lines.map((line) => pattern.exec(line)?.[1]));
  const isService = SERVICE.test(sender.replace(/[^\s<]{1,64}@/, ""));
  const names = [...labelledIn(searched, PAID_LABEL), ...namedBy(PAID_TO)];
  if (isService) names.push(...labelledIn(searched, SELLER_LABEL), ...namedBy(BOUGHT_FROM));
  return names.map((text) => nameIn(text, sender)).find(Boolean) ?? null;
}
