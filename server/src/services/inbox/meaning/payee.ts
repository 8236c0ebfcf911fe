// In a payment service's mail the letterhead and the ABN are the service's. The seller is whoever was paid.
import { meaningOf } from "../body/marks";
import { type Row, rowMeaning } from "../body/rows";

const SERVICE = /pay(?!ment|able|roll)|wallet|\b(?:zip|klarna|humm|stripe|square|wise|beem|revolut)\b/i;
const MONEY = String.raw`(?:[A-Z]{0,3} ?[$€£] ?)?\d[\d,.]{0,12}(?: ?[A-Z]{3})?`;
const NAME = String.raw`([\p{L}\d][^\n]{1,80})`;
/** These name a payee in anyone's mail. */
const PAID_TO = [
  new RegExp(String.raw`\b(?:paid|sent|payment(?: of| for)?|authori[sz]ed) ${MONEY} (?:to|at) ${NAME}`, "iu"),
  new RegExp(String.raw`\byou(?:'ve| have)? paid ${NAME}? ${MONEY}(?!\S*\p{L})`, "iu"),
];
/** These do only in a payment service's. */
const BOUGHT_FROM = [
  new RegExp(String.raw`\bpayment (?:was |has been )?(?:sent |made )?to ${NAME}`, "iu"),
  new RegExp(String.raw`\b(?:purchase|order|receipt|payment)(?: of ${MONEY})? (?:at|from|with) ${NAME}`, "iu"),
];
const LABEL = /^(?:merchant|seller|retailer|store|payee|paid to|payment to|recipient)(?: name)?(?::\s?(.*))?$/i;
const AFTER_NAME =
  / (?:on|for|using|via|with|from|was|has|is|will|today|and your)\b.*|[(<,!].*|\.(?: .*)?$| \S+@.*| - .*/;
const NO_SELLER =
  /^(?:your|you|my|our|us|the (?:card|account|seller|merchant|following)|an? |card|visa|master ?card|amex|account|bsb|date|\d+ (?:sellers|merchants)|[\d\W]+$)/i;
const SEARCHED_ROWS = 60;

function nameIn(text: string | undefined, sender: string): string | null {
  const name = text?.split("\n")[0]?.replace(AFTER_NAME, "").trim();
  if (!name || NO_SELLER.test(name) || !/[\p{Lu}\d]|^\S+$/u.test(name)) return null;
  return sender.toLowerCase().includes(name.toLowerCase()) ? null : name;
}

/** The value of a label stands after it in its cell, below it in its cell, in the next cell, or on the next row. */
function labelledIn(rows: Row[]): (string | undefined)[] {
  return rows.flatMap(({ cells }, at) =>
    cells.flatMap((cell, column) => {
      const [first = "", below] = meaningOf(cell).split("\n");
      const label = LABEL.exec(first);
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
  const searched = rows.filter((row, at) => row.cells.length > 0 && (at < SEARCHED_ROWS || at === rows.length - 1));
  const lines = searched.map((row) => rowMeaning(row).slice(0, 300));
  const namedBy = (patterns: RegExp[]) => patterns.flatMap((pattern) => lines.map((line) => pattern.exec(line)?.[1]));
  const isService = SERVICE.test(sender.replace(/[^\s<]{1,64}@/, ""));
  const names = isService ? [...labelledIn(searched), ...namedBy([...PAID_TO, ...BOUGHT_FROM])] : namedBy(PAID_TO);
  return names.map((text) => nameIn(text, sender)).find(Boolean) ?? null;
}
