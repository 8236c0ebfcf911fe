// A provider does not need to know who the user is. docs/privacy.md says what this finds and what it cannot.
import { findAmounts } from "../fields/text/amounts";
import { squashed } from "../fields/text/words";
import { ADDRESS_REMOVED, withoutAddress, withoutEmails } from "./addresses";
import { customerNames, isPersonsName, isWording, type Row } from "./customer-names";

export const NAME_REMOVED = "[name removed]";

const CELL_GAP = "  ";
const MAX_NAMES = 100;
/** These are people's names too, but a date needs them. */
const MONTH = /^(?:jan|april|may|june|august)$/i;
const BIRTH_DATE = /\b(d\.?o\.?b\.?|date of birth)[: ]{1,4}\d{1,2}[ ./-]\w{1,9}[ ./-]\d{2,4}/gi;
const SUBURB_ALONE = /^\p{Lu}[\p{L} ,'’-]{2,40}(?:\d{4})?$/u;

interface Parties {
  /** Null when it is not known for sure. */
  seller: string | null;
  /** The account's address. */
  email: string;
}

function rowsWithoutAddresses(text: string): Row[] {
  let streetColumn = -1;
  return text.split("\n").map((line) => {
    const isPriced = findAmounts(line, true).length > 0;
    const printed = line.split(CELL_GAP);
    const cells = printed.map((cell, column) => {
      const isSuburb = column === streetColumn && !isPriced && SUBURB_ALONE.test(cell) && !isWording(cell);
      return isSuburb ? ADDRESS_REMOVED : withoutAddress(cell, isPriced);
    });
    // An address that has not reached its postcode goes on in the next row.
    streetColumn = cells.findIndex(
      (cell, column) => cell.endsWith(ADDRESS_REMOVED) && !/\d{4}\b/.test(printed[column] ?? ""),
    );
    return { cells, isPriced };
  });
}

const wordsOf = (name: string) => name.match(/\p{L}[\p{L}'’-]*/gu) ?? [];

const replacing = (patterns: string[], flags: string) => (text: string) =>
  patterns.length
    ? text.replace(new RegExp(`(?<!\\p{L})(?:${patterns.join("|")})(?!\\p{L})`, flags), NAME_REMOVED)
    : text;

/** A whole name goes in any letter case. One word of a person's name goes where it has a capital, unless the seller's has it. */
function nameRemover(names: string[], seller: string): (text: string) => string {
  const longestFirst = names.toSorted((a, b) => b.length - a.length);
  const withoutWhole = replacing(
    longestFirst.map((name) => wordsOf(name).join("[ ,.&/]{0,3}")),
    "giu",
  );
  const sellersWords: string[] = wordsOf(seller.toLowerCase());
  const parts = names
    .filter((name) => isPersonsName(name.replace("/", " ")))
    .flatMap(wordsOf)
    .filter(
      (word) => word.length > 1 && !MONTH.test(word) && !isWording(word) && !sellersWords.includes(word.toLowerCase()),
    );
  const spellings = parts.flatMap((word) => [word, word.toUpperCase(), word.charAt(0) + word.slice(1).toLowerCase()]);
  const withoutParts = replacing(spellings, "gu");
  return (text) => withoutParts(withoutWhole(text));
}

/**
 * Gives the document's text with no address and no name of its customer, and a function that does the same for a
 * phrase that was taken from it, such as an item's description.
 */
export function withoutCustomer(text: string, { seller, email }: Parties) {
  const rows = rowsWithoutAddresses(text);
  const isSeller = (name: string) =>
    seller !== null && squashed(seller) !== "" && squashed(name).startsWith(squashed(seller));
  const names = customerNames(rows, email.toLowerCase()).filter((name) => !isSeller(name));
  const withoutNames = nameRemover(names.slice(0, MAX_NAMES), seller ?? "");
  // Emails go first, or a name taken from one would leave the rest of it.
  const clean = (words: string) => withoutNames(withoutEmails(words)).replace(BIRTH_DATE, "$1 [date removed]");
  return {
    text: clean(rows.map(({ cells }) => cells.join(CELL_GAP)).join("\n")),
    inPhrase: (words: string) => clean(withoutAddress(words, true)),
  };
}
