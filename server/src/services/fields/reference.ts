import words from "../../../data/reading/status.json";
import { findAmounts } from "./text/amounts";
import { datesIn } from "./text/dates";
import { labelsOf, spotsOf, type Line } from "./text/lines";
import { matchesOf, phrase } from "./text/words";

/** Best first: a payment receipt has a number of its own, and also quotes the invoice's. */
const LABELS = words.references.map(
  (list) => new RegExp(String.raw`${phrase(list)}[ .]*(?:no|number|num|id|ref|reference)?[ .:#]*$`, "i"),
);
const CODE = /(?<![\w/-])(?=[A-Za-z/-]{0,12}\d)[A-Za-z\d][\w/-]{2,29}(?![\w/:-]|\.\d)/g;

/** The invoice, order or receipt number. */
export function findReference(lines: Line[]): string | null {
  const codes = spotsOf(lines).flatMap((spot) => {
    const { text } = spot.cell;
    const matches = matchesOf(CODE, text);
    const taken = matches.length > 0 ? [...datesIn(text), ...findAmounts(text, true)] : [];
    return matches
      .filter(({ index }) => !taken.some(({ start, end }) => index >= start && index < end))
      .map(({ 0: code, index }) => {
        const before = text.slice(0, index);
        const standsAlone = /^(?:no)?[ .:#]*$/i.test(before) && index + code.length === text.length;
        return { code, labels: standsAlone ? labelsOf(lines, spot, before) : [before.slice(-40)] };
      });
  });
  const found = LABELS.map((pattern) => codes.find(({ labels }) => labels.some((label) => pattern.test(label))));
  return found.find(Boolean)?.code ?? null;
}
