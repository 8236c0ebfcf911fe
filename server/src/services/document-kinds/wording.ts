// The ways in which a document can say something: as its title, as a fact, or in passing.
import { parseAmount } from "@tax-receipts/core";
import words from "../../../data/document-kinds.json";

export interface Line {
  /** In lower case, with single spaces. */
  text: string;
  cells: string[];
  /** The last amount on the line. */
  cents: number | null;
  isSubject: boolean;
}

/** No title or telling sentence is longer, and this bounds what a pattern can cost. */
const MAX_LINE_LENGTH = 400;
/** The middle of a long document is only more of its list. */
const LINES_AT_EACH_END = 200;
/** A letterhead and an address may come before the title. */
const HEAD_LINES = 14;
const AMOUNT = /(?<![\d.,/])\d[\d,]{0,10}\.\d\d(?![\d.%]| ?[ap]m)|(?<=\$ ?)\d(?:[\d,]{0,9}\d)?/g;
const SUBJECT = /^subject: ?(?:(?:re|fwd?) ?: ?)*/;
const MAIL_HEADER = /^(?:from|to|cc|sent):.*@/;
/** What may follow a title: a number or a date. */
const TITLE_TAIL = String.raw`(?:[\s:#-]+[a-z]{0,4}-?\d[\d/.-]*)?`;

/** In cents, without their signs. */
export const amountsIn = (text: string) => (text.match(AMOUNT) ?? []).flatMap((amount) => parseAmount(amount) ?? []);

export function toLine(printed: string): Line {
  const plain = printed.slice(0, MAX_LINE_LENGTH).normalize("NFKC").toLowerCase();
  const tidy = plain.replace(/[‘’]/g, "'").replace(/\p{Pd}/gu, "-");
  const unspaced = tidy.replace(/(?<!\S)(?:[a-z] ){3,}[a-z](?!\S)/g, (word) => word.replaceAll(" ", ""));
  const cells = unspaced
    .replace(SUBJECT, "")
    .trim()
    .split(/\s{2,}/);
  const text = cells.join(" ");
  return { text, cells, cents: amountsIn(text).at(-1) ?? null, isSubject: SUBJECT.test(tidy) };
}

export function toLines(text: string): Line[] {
  const all = text.split("\n");
  const ends = all.filter((_, at) => at < LINES_AT_EACH_END || at >= all.length - LINES_AT_EACH_END);
  return ends.map(toLine).filter((line) => line.text && !MAIL_HEADER.test(line.text));
}

export const headOf = (lines: Line[]) => lines.slice(0, HEAD_LINES);

export const anyOf = (patterns: string[]) => new RegExp(`(?<![a-z])(?:${patterns.join("|")})(?![a-z])`);

export function mention(patterns: string[]): (line: Line) => boolean {
  const pattern = anyOf(patterns);
  return ({ text }) => pattern.test(text);
}

/** A cell, or a part of one between dashes, that holds nothing else. Beside a price it would be an item. */
export function title(patterns: string[], tail = TITLE_TAIL): (line: Line) => boolean {
  const pattern = new RegExp(`^\\W*(?:${patterns.join("|")})${tail}\\W*$`);
  const fills = (cell: string) => [cell, ...cell.split(/ [-|] /)].some((part) => pattern.test(part));
  return ({ cells, cents }) => cents === null && cells.some(fills);
}

/** A title with no number after it, so it cannot be a reference to another document. */
export const heading = (patterns: string[]) => title(patterns, "");

/** A whole line, as a card terminal or a rubber stamp prints it. */
export function stamp(patterns: string[]): (line: Line) => boolean {
  const pattern = new RegExp(`^[\\d ]*(?:${patterns.join("|")})[\\d ]*$`);
  return ({ text, cents }) => cents === null && pattern.test(text.replace(/\W+/g, " ").trim());
}

/** The words that start a line with an amount above zero. */
export function label(patterns: string[]): (line: Line) => boolean {
  const pattern = new RegExp(`^\\W*(?:${patterns.join("|")})(?![a-z])`);
  return ({ text, cents }) => !!cents && pattern.test(text);
}

const HEDGE = anyOf(words.hedges);

const sentencesOf = ({ text }: Line) => text.split(/[.!?] /);

function states(sentence: string, pattern: RegExp): boolean {
  const at = sentence.search(pattern);
  return at >= 0 && !HEDGE.test(sentence.slice(0, at));
}

/** A subject and what is said of it, however the sentence joins them. */
interface Pair {
  about: string[];
  says: string[];
}

/** Stated as a fact: "your order has shipped", but not "we will write when your order has shipped". */
export function claim(patterns: string[], pairs: Pair[] = []): (line: Line) => boolean {
  const pattern = anyOf(patterns);
  const paired = pairs.map(({ about, says }) => ({ about: anyOf(about), says: anyOf(says) }));
  const holdsPair = (sentence: string) =>
    paired.some(({ about, says }) => about.test(sentence) && states(sentence, says));
  // A pair is too loose for an item's name, such as "Replace the card reader that failed".
  const isItem = ({ cells, cents }: Line) => cells.length > 1 && cents !== null;
  return (line) =>
    sentencesOf(line).some((sentence) => states(sentence, pattern) || (!isItem(line) && holdsPair(sentence)));
}

/** Counts the groups of words of which the lines mention at least one. */
export function signs(groups: string[]): (lines: Line[]) => number {
  const tests = groups.map((group) => mention([group]));
  return (lines) => tests.filter((test) => lines.some(test)).length;
}
