import { fold, INVISIBLE } from "./fold";
import { ALLOWED, BARE_NUMBER, MEASURE, MILLIONS } from "./shapes";

export const MASK = "[number removed]";

export interface Token {
  /**
   * `digits` count toward a run wherever they stand. `maybe` is what has an innocent reading too (ISO, 5,000, double).
   * `allowed` is on the allow-list, and `label` is a way of saying "TFN".
   */
  kind: "digits" | "maybe" | "allowed" | "label";
  digits: string;
  start: number;
  end: number;
  /** No word stands between it and the token before. */
  joined: boolean;
}

const SPELLED = new Map<string, string>([
  ...`zero one two three four five six seven eight nine ten eleven twelve
    thirteen fourteen fifteen sixteen seventeen eighteen nineteen`
    .split(/\s+/)
    .map((word, value) => [word, `${value}`] as const),
  ..."twenty thirty forty fifty sixty seventy eighty ninety"
    .split(" ")
    .map((word, index) => [word, `${index + 2}0`] as const),
  ["oh", "0"],
  ["nought", "0"],
]);
const SPELLED_WORD = new RegExp([...SPELLED.keys()].sort((a, b) => b.length - a.length).join("|"), "gy");

/** These stand for digits that are not written out. Only how many matters. */
const IMPLIED = new Map(Object.entries({ double: "0", triple: "00", treble: "00", hundred: "0" }));

const SPOKEN_SEPARATORS = new Set("dash hyphen space dot point slash comma then thousand million".split(" "));

const LOOK_ALIKES: Record<string, string> = { O: "0", o: "0", l: "1", I: "1", "|": "1", Z: "2", S: "5", B: "8" };

const LABEL = "t[. ]{0,2}f[. ]{0,2}n|tax[\\s_-]{0,3}(?:file(?:[\\s_-]{0,3}(?:number|no))?|number)";

/** Separators that are written with letters: HTML, percent-encoding, escapes, and the "and" of a spelled number. */
const LETTERED_SEPARATOR = [
  "&[a-z]{2,8};|&#x[a-f]{0,4}|</?[a-z]{1,6} ?/?>",
  "[%=](?:[a-f][\\da-f]|\\d[a-f])(?=[\\d%=])",
  "\\\\[nrtux](?![a-z])",
  "and(?<=(?:hundred|thousand) and)",
].join("|");

/** One pipe with room on both sides is a table's rule. Any other may be a misread 1. */
const PIPES = "\\|{2,}|\\|(?:(?=\\w)|(?<=\\w\\|))";

/** Tried in order, each only where one of its first characters stands. */
const PATTERNS = [
  ["digits", /\d/, BARE_NUMBER],
  ["allowed", /\d/, ALLOWED],
  ["maybe", /\d/, MEASURE],
  ["digits", /\d/, `${MILLIONS}|\\d+`],
  ["label", /t/i, LABEL],
  ["mask", /\[/, MASK.replace(/[[\]]/g, "\\$&")],
  ["separator", /[&<%=\\a]/i, LETTERED_SEPARATOR],
  ["word", /[a-z|]/i, `[a-z][a-z${INVISIBLE}]*|${PIPES}`],
] as const;

const compiled = PATTERNS.map(([name, first, source]) => ({ name, first, pattern: new RegExp(source, "iy") }));
const patternsByCode = Array.from({ length: 128 }, (_, code) =>
  compiled.filter(({ first }) => first.test(String.fromCharCode(code))),
);

function patternAt(text: string, position: number) {
  for (const entry of patternsByCode[text.charCodeAt(position)] ?? []) {
    entry.pattern.lastIndex = position;
    if (entry.pattern.test(text)) return entry;
  }
  return undefined;
}

/** More digits than any TFN has, so that what joins an earlier mask goes with it. */
const MASKED_DIGITS = "0".repeat(10);

type Reading = Pick<Token, "kind" | "digits"> | "separator" | "word";

const isDigitAt = (text: string, at: number) => text.charCodeAt(at) >= 48 && text.charCodeAt(at) <= 57;
const digitsOf = (number: string) => (number.length < 3 ? number : number.replace(/\D/g, ""));

function readWord(written: string): Reading {
  const word = written.replaceAll(INVISIBLE, "");
  if (/^[OolIZSB|]+$/.test(word)) return { kind: "maybe", digits: word.replace(/./g, (c) => LOOK_ALIKES[c] ?? c) };
  const lower = word.toLowerCase();
  const spelled = lower.replace(SPELLED_WORD, (name) => SPELLED.get(name) ?? name);
  if (/^\d+$/.test(spelled)) return { kind: "digits", digits: spelled };
  const implied = IMPLIED.get(lower);
  if (implied) return { kind: "maybe", digits: implied };
  return SPOKEN_SEPARATORS.has(lower) ? "separator" : "word";
}

/** A word reads differently when it touches a digit: the S of 88S is a 5, and the k of 8k7 only parts them. */
function besideDigits(reading: Reading, word: string, before: boolean, after: boolean): Reading {
  if (reading === "word") return before && after && word.length === 1 && !"xX".includes(word) ? "separator" : reading;
  if (reading === "separator" || word[0] === "|" || !(before || after)) return reading;
  return { kind: "digits", digits: reading.digits };
}

/** Hands over everything in the text that could be read as digits, and every mention of a TFN, in order. */
export function readTokens(text: string, take: (token: Token) => void): void {
  const folded = fold(text);
  const words = new Map<string, Reading>();

  function read(name: (typeof PATTERNS)[number][0], start: number, end: number): Reading {
    if (name === "separator") return name;
    if (name === "mask") return { kind: "digits", digits: MASKED_DIGITS };
    const written = folded.slice(start, end);
    if (name !== "word") return { kind: name, digits: digitsOf(written) };
    let reading = words.get(written);
    if (!reading) words.set(written, (reading = readWord(written)));
    return besideDigits(
      reading,
      written,
      start > 0 && isDigitAt(folded, start - 1),
      end < folded.length && isDigitAt(folded, end),
    );
  }

  let joined = false;
  for (let start = 0, end; start < folded.length; start = end) {
    const found = patternAt(folded, start);
    end = found ? found.pattern.lastIndex : start + 1;
    const reading = found ? read(found.name, start, end) : "separator";
    if (reading === "word") joined = false;
    if (typeof reading === "string") continue;
    // The second half of a surrogate pair belongs with the first.
    if (folded.startsWith(INVISIBLE, end)) end++;
    take({ kind: reading.kind, digits: reading.digits, start, end, joined });
    joined = reading.kind !== "label";
  }
}
