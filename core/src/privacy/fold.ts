/** Stands for a character that takes no room, so that it cannot split a word. */
export const INVISIBLE = "\x7f";

const CHINESE_DIGITS = "零一二三四五六七八九";
/** Greek and Cyrillic letters drawn like the Latin ones that pass for digits. */
const LATIN_TWINS: Record<string, string> = {
  Ο: "O",
  О: "O",
  ο: "o",
  о: "o",
  Ι: "I",
  І: "I",
  Ζ: "Z",
  Ѕ: "S",
  Β: "B",
  В: "B",
};

function foldCharacter(character: string): string {
  const plain = character.normalize("NFKC");
  if (/^[ -~£€]$/.test(plain)) return plain;
  if (CHINESE_DIGITS.includes(plain)) return String(CHINESE_DIGITS.indexOf(plain));
  // A run is masked for its length, so another script's digits need only be counted.
  if (/\p{N}/u.test(character)) return "0";
  if (/[\p{Cf}\p{M}\u115f\u1160\u3164\uffa0]/u.test(character)) return INVISIBLE;
  if (/\p{Pd}/u.test(character)) return "-";
  return LATIN_TWINS[plain] ?? (/\p{L}/u.test(character) ? "q" : " ");
}

/** The text in ASCII, as a reader would take it. It keeps its length, so positions hold for the original. */
export function fold(text: string): string {
  const seen = new Map<string, string>();
  return text.replace(/[\ud800-\udbff][\udc00-\udfff]|[\x80-\uffff]/g, (character) => {
    let folded = seen.get(character);
    if (!folded) seen.set(character, (folded = foldCharacter(character).padEnd(character.length, INVISIBLE)));
    return folded;
  });
}
