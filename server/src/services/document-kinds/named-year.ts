// A financial year in its usual wordings. Each gives the year in which it starts.

const YEAR = String.raw`(?:20)?(\d\d)(?!\d)`;
const FULL_YEAR = String.raw`20(\d\d)(?!\d)`;
const YEAR_WORD = String.raw`(?:(?:financial|fiscal|tax|income) year|f\.?y\.?e?|eofy)`;
const JULY_FIRST = String.raw`(?:(?:0?1(?:st)?[ -])?july?(?: 1(?:st)?)?,?[ -]|0?1[/.-]0?7[/.-])`;
const JUNE_LAST = String.raw`(?:(?:30(?:th)?(?: of)?[ -])?june?(?: 30(?:th)?)?,?[ -]|30[/.-]0?6[/.-])`;
const UNTIL = String.raw` ?(?:-|to|and|until|through|through to) ?`;

const pattern = (source: string) => new RegExp(String.raw`(?<![a-z\d/.-])${source}`, "g");

/** These name both ends, which must be a year apart. */
const SPANS = [
  pattern(`${JULY_FIRST}${YEAR}${UNTIL}${JUNE_LAST}${YEAR}`),
  pattern(`${FULL_YEAR}-07-01${UNTIL}${FULL_YEAR}-06-30`),
  pattern(String.raw`(?:fy ?)?${FULL_YEAR} ?(?:[/-]|to) ?${YEAR}(?![/.-]\d)`),
  pattern(`${YEAR_WORD}:? ?${YEAR} ?[/-] ?${YEAR}`),
  pattern(`${YEAR} ?[/-] ?${YEAR} (?:${YEAR_WORD}|annual|tax)`),
];

/** A year named by one number is the one that ends in it. */
const ENDS = [
  pattern(`(?:year|months|period|fy) (?:end(?:ed|ing|s)?|to|up to):?(?: on)? ${JUNE_LAST}${YEAR}`),
  pattern(String.raw`${YEAR_WORD}:? ?'?${YEAR}(?! ?[/-] ?\d| [a-z]{3,9} 20)`),
  pattern(`${FULL_YEAR} (?:${YEAR_WORD}|(?:annual )?tax (?:statement|summary|receipt))`),
  pattern(`tax (?:statement|summary):? (?:for )?${FULL_YEAR}`),
];

/** Enough alone, where a column beside it has broken the span in two. */
const START = pattern(`${YEAR_WORD}:? (?:from )?${JULY_FIRST}${FULL_YEAR}`);

export function namedYear(text: string): number | null {
  for (const span of SPANS) {
    const found = [...text.matchAll(span)].find(([, start, end]) => Number(end) === Number(start) + 1);
    if (found) return 2000 + Number(found[1]);
  }
  const [ending] = ENDS.flatMap((end) => [...text.matchAll(end)]);
  if (ending) return 2000 + Number(ending[1]) - 1;
  const [start] = text.matchAll(START);
  return start ? 2000 + Number(start[1]) : null;
}
