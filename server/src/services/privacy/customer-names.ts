// Finds what a document calls its customer. It errs towards too many names, since a provider needs none of them.
import words from "../../../data/reading/parties.json";
import { containing, madeOf, phrase, squashed } from "../fields/text/words";
import { ADDRESS_REMOVED } from "./addresses";

export interface Row {
  /** With their postal addresses already removed. */
  cells: string[];
  isPriced: boolean;
}

const OTHER_HEADINGS =
  "cardholder, card holder, cardholder name, name on card, employee, employee name, participant, participant name, candidate, licensee, passenger name, patient name, student name, full name, first name, last name, surname, contact, contact name, ordered by, booked by, purchased by, paid by, payer, forwarded by, cc, for";
const HEADINGS = `${words.customer}, ${OTHER_HEADINGS}`;
const HEADING = new RegExp(`^${phrase(HEADINGS)}(?: ?\\(s\\)|s)? ?(?::|$)(.*)`, "i");
/** These need no colon. */
const INTRODUCTION =
  /\b(?:(?:bill|invoice|issue|ship|deliver)(?:e?d|ped)? to|sold to|received (?:with thanks |gratefully )?from|(?:prepared|booked|reserved) for|(?:donated|purchased|ordered) by|(?:certif(?:y|ies)|confirms?|acknowledges?) that|attn\.?) (.*)/i;
const SIGN_OFF = /^(?:(?:kind |best |warm )?regards|cheers|thanks),?$/i;

const NAME_WORD = "\\p{Lu}[\\p{L}'’.-]{0,24}";
const NAME = `${NAME_WORD}(?:,? (?:(?:van|von|der|de|da|di|le|al|bin|&|and) ){0,2}${NAME_WORD}){0,3}`;
const LEADING_NAME = new RegExp(`^${NAME}`, "u");
const WHOLE_NAME = new RegExp(`^${NAME},?$`, "u");
const ADDRESSED = [
  `(?:^|: )(?:Hi|Hello|Hey|Dear|DEAR|G['’]day|Good (?:morning|afternoon|evening)|Welcome back|Congratulations),? (${NAME})(?:[,!:]| [-–]|$)`,
  `(?:^|: )Thank(?:s| you)(?:[^,]{0,60},)? (${NAME})(?:[,!]|$)`,
  `(?:^|: )(${NAME}), (?:your|you|thank|here|we)`,
  `\\b(?:Mr|Mrs|Ms|Miss|Mx|MR|MRS|MS|MISS)\\.? (${NAME})`,
  `^(\\p{Lu}{2,24}/\\p{Lu}[\\p{Lu} ]{1,30}) (?:MR|MRS|MS|MISS|DR)\\b`,
].map((source) => new RegExp(source, "u"));

const NOT_NAMES =
  "there, sir, madam, valued, team, all, vis, again, mr, mrs, ms, miss, mx, dr, same, as, above, visa, mastercard, card";
export const isWording = madeOf(`${words.headings}, ${words.supplier}, ${HEADINGS}, ${NOT_NAMES}`);
const BUSINESS = containing(`${words.trades}, ${words.legalForms}`);

export const isPersonsName = (text: string) => WHOLE_NAME.test(text) && !BUSINESS.test(text);

/** Up to the first thing that no name holds, such as a number or an email address. */
const nameAtStart = (value: string) =>
  (
    /^[\p{L} ,.'’&/-]{0,80}/u.exec(value.replace(/\S{1,64}@.*|\S{1,24}:.*/, "").replace(/^[\s"']+/, ""))?.[0] ?? ""
  ).replace(/[ ,.'&/-]+$/, "");

/** Cells are not aligned in text, so a cell's place is trusted only between rows that have equally many. */
function cellsInLineWith(row: Row, column: number, other?: Row): string[] {
  if (!other) return [];
  if (other.cells.length === row.cells.length) return other.cells.slice(column, column + 1);
  return other.isPriced ? other.cells.slice(0, -1).filter(isPersonsName) : other.cells;
}

function namesUnderHeading(rows: Row[], at: number, row: Row, column: number, cell: string): string[] {
  const value = SIGN_OFF.test(cell) ? "" : HEADING.exec(cell)?.[1]?.trim();
  if (value === undefined || (row.isPriced && /^for\b/i.test(cell))) return [];
  if (value) return /^for\b/i.test(cell) && !isPersonsName(value) ? [] : [value];
  const beside = row.cells[column + 1];
  const isLabel = cell.endsWith(":") || row.cells.length < 3 || /\s/.test(beside ?? "");
  if (beside && isLabel && !beside.endsWith(":") && !isWording(nameAtStart(beside)) && !/\d/.test(beside))
    return [beside];
  const below = rows[at + 1];
  // A company's name is often followed by a person's.
  const second = cellsInLineWith(row, column, rows[at + 2]).filter(isPersonsName);
  const isItemTable = below?.isPriced && /^name$/i.test(cell);
  return isItemTable ? [] : [...cellsInLineWith(row, column, below), ...(rows[at + 2]?.isPriced ? [] : second)];
}

/** As in an envelope's window. The first row is left alone, since the seller's name stands there. */
function namesBeforeAddress(rows: Row[], at: number, row: Row, column: number, cell: string): string[] {
  const start = cell.indexOf(ADDRESS_REMOVED);
  if (start < 0) return [];
  const before = start > 0 ? [cell.slice(0, start).trim()] : at > 1 ? cellsInLineWith(row, column, rows[at - 1]) : [];
  return before.filter(isPersonsName);
}

/** The sender of a forward is the user, whatever address they sent it from. */
function namesOfSender(rows: Row[], at: number, row: Row, ownEmail: string): string[] {
  const sender = /^from: +(.*)/i.exec(row.cells.join(" "))?.[1];
  if (!sender) return [];
  const subject = rows
    .slice(at, at + 5)
    .map(({ cells }) => cells.join(" "))
    .find((line) => /^subject:/i.test(line));
  const isUsers =
    /^subject: +fwd?:/i.test(subject ?? "") || (ownEmail !== "" && sender.toLowerCase().includes(ownEmail));
  return isUsers ? [sender] : [];
}

/** Neighbouring words that spell the user's address, as "Jane Smith" does jane.smith@ and jsmith@. */
function namesLikeEmail(cell: string, ownEmail: string): string[] {
  const mailbox = squashed(ownEmail.replace(/[+@].*|\d/g, ""));
  const parts = cell.match(/\p{Lu}[\p{L}'’-]{1,24}/gu) ?? [];
  return parts.slice(1).flatMap((second, index) => {
    const [a, b] = [squashed(parts[index] ?? ""), squashed(second)];
    const spellings = a && b ? [a + b, b + a, a.charAt(0) + b, b.charAt(0) + a] : [];
    return spellings.includes(mailbox) ? [`${parts[index]} ${second}`] : [];
  });
}

function namesInSentence(cell: string, isPriced: boolean): string[] {
  const introduced = LEADING_NAME.exec(INTRODUCTION.exec(cell)?.[1] ?? "") ?? [];
  const addressed = isPriced ? [] : ADDRESSED.flatMap((pattern) => pattern.exec(cell)?.[1] ?? []);
  return [...introduced, ...addressed];
}

export function customerNames(rows: Row[], ownEmail: string): string[] {
  const found = rows.flatMap((row, at) => [
    ...namesOfSender(rows, at, row, ownEmail),
    ...row.cells.flatMap((cell, column) => [
      ...namesUnderHeading(rows, at, row, column, cell),
      ...namesBeforeAddress(rows, at, row, column, cell),
      ...namesInSentence(cell, row.isPriced),
      ...namesLikeEmail(cell, ownEmail),
    ]),
  ]);
  return [...new Set(found.map(nameAtStart))].filter((name) => name.length > 1 && !isWording(name));
}
