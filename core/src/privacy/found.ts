// The mask takes whatever might be a TFN. This says whether one is likely, which is when the user is warned.
import { isValidTfn } from "../checksums";
import { fold } from "./fold";
import { LEGACY_TFN_LENGTH, readRuns } from "./mask";

/** One in eleven numbers of nine digits passes the checksum, so those that are named as something else are let be. */
const OTHER_NUMBER =
  /\b(?:a\.?[bc]\.?n|arbn|order|invoice|inv|receipt|account|acc|acct|sku|item|tracking|serial|phone|ph|tel)\b\W{0,3}(?:no|number|id)?\W{0,5}$/i;

/** Not the tail of an ABN or of a card or phone number. */
const NINE_DIGITS = /(?<![\d.]|(?<![\d.])\d{2,4}[ -])\d(?:[ -]{0,2}\d){8}(?!\d|\.\d)/g;

function hasLabelledTfn(text: string): boolean {
  let found = false;
  readRuns(text, ({ labelled, core }) => (found ||= labelled && (core?.digits.length ?? 0) >= LEGACY_TFN_LENGTH));
  return found;
}

const hasBareTfn = (text: string) =>
  [...text.matchAll(NINE_DIGITS)].some(
    ({ 0: number, index }) =>
      isValidTfn(number.replace(/\D/g, "")) && !OTHER_NUMBER.test(text.slice(Math.max(0, index - 30), index)),
  );

/** Takes text that has not been masked. */
export const holdsTfn = (text: string) => hasLabelledTfn(text) || hasBareTfn(fold(text));
