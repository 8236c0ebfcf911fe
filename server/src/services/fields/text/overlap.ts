// Joins the photos of one long docket. A line on both sides of a join may be an overlap, or the same thing bought twice.
import { distance } from "fastest-levenshtein";
import type { Line } from "./lines";
import { squashed } from "./words";

const MAX_OVERLAP_LINES = 60;
const MAX_TRIES = 40;
/** Each try reads every line, so a long file gets fewer. */
const MAX_LINES_TRIED = 12_000;

/** One way to join: the copies to leave out, and how well the text bears it out. Leaving out nothing scores 0. */
interface Joining {
  copies: Line[];
  score: number;
}

const NO_OVERLAP: Joining = { copies: [], score: 0 };
const SCORES = { same: 1, perhaps: -0.1, different: -2 };

const confidenceOf = ({ cells }: Line) => Math.min(...cells.map(({ confidence }) => confidence));

/** `mayBeCut` is a reading at its photo's edge, which can be anything. */
function compare(first: Line, second: Line, mayBeCut: Line[]) {
  const [a, b] = [squashed(first.text), squashed(second.text)];
  const length = Math.max(a.length, b.length, 1);
  const likeness = 1 - distance(a, b) / length;
  if (likeness >= 0.85) return length > 3 ? SCORES.same : 0;
  const isCut = mayBeCut.some((line) => confidenceOf(line) < 0.9);
  return likeness >= 0.6 || isCut ? SCORES.perhaps : SCORES.different;
}

/** Takes `tail` and `head` for the same printed lines, and keeps the readings that lie further from an edge. */
function overlapping(tail: Line[], head: Line[]): Joining[] {
  const last = tail.length - 1;
  const scores = tail.map((line, at) =>
    compare(line, head[at]!, [...(at === last ? [line] : []), ...(at === 0 ? [head[0]!] : [])]),
  );
  const score = scores.reduce((sum, value) => sum + value, 0);
  if (score <= -1 || scores.filter((value) => value === SCORES.different).length * 3 > tail.length) return [];

  const cutAt = (cut: number) => ({ copies: [...tail.slice(cut), ...head.slice(0, cut)], score });
  if (tail.length > 1) return [cutAt(Math.floor(tail.length / 2))];
  return confidenceOf(tail[0]!) > confidenceOf(head[0]!) ? [cutAt(1), cutAt(0)] : [cutAt(0), cutAt(1)];
}

function waysToJoin(before: Line[], after: Line[]): Joining[] {
  const ways = [NO_OVERLAP];
  for (let length = 1; length <= Math.min(before.length, after.length, MAX_OVERLAP_LINES); length++) {
    ways.push(...overlapping(before.slice(-length), after.slice(0, length)));
  }
  return ways;
}

function pagesOf(lines: Line[]) {
  const pages = new Map<number, Line[]>();
  for (const line of lines) {
    if (!pages.has(line.page)) pages.set(line.page, []);
    pages.get(line.page)!.push(line);
  }
  return [...pages.values()];
}

/** Each printed line once, joined in the likeliest way that `addsUp`, or else in the likeliest way. */
export function withoutOverlaps(lines: Line[], addsUp: (lines: Line[]) => boolean): Line[] {
  const pages = pagesOf(lines);
  const tries = Math.min(MAX_TRIES, Math.ceil(MAX_LINES_TRIED / lines.length));
  let likeliest = [NO_OVERLAP];
  pages.slice(1).forEach((page, at) => {
    if (page[0]!.isExact) return;
    const ways = waysToJoin(pages[at]!, page);
    likeliest = likeliest
      .flatMap(({ copies, score }) =>
        ways.map((way) => ({ copies: [...copies, ...way.copies], score: score + way.score })),
      )
      .sort((a, b) => b.score - a.score)
      .slice(0, tries);
  });

  const joined = likeliest.map(({ copies }) => {
    const leftOut = new Set(copies);
    return lines.filter((line) => !leftOut.has(line));
  });
  return (joined.length > 1 && joined.find(addsUp)) || joined[0]!;
}
