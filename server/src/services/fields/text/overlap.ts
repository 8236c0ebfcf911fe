import type { Line } from "./lines";
import { differsByOneLetter, squashed } from "./words";

const MAX_OVERLAP_LINES = 60;

/** How many lines at the start of a photo repeat the end of the one before. Lines at the edges may be cut or misread. */
function overlapLength(before: string[], after: string[]): number {
  for (let length = Math.min(before.length, after.length + 1); length >= 2; length--) {
    const tail = before.slice(-length);
    const repeats = tail.map((text, index) => text.length > 3 && differsByOneLetter(text, after[index] ?? ""));
    // One line many times over is the same thing bought many times.
    const distinct = new Set(tail.filter((_, index) => repeats[index])).size;
    if (distinct >= 2 && repeats.filter(Boolean).length * 2 >= length) return length;
  }
  return 0;
}

/** Joins overlapping photos of one long docket, so that each printed line stands once. */
export function withoutOverlaps(lines: Line[]): Line[] {
  const repeated = new Set<Line>();
  const texts = (part: Line[]) => part.map((line) => squashed(line.text));
  lines.forEach((line, at) => {
    const page = lines[at - 1]?.page;
    if (line.isExact || page === undefined || page === line.page) return;
    const before = lines.slice(Math.max(0, at - MAX_OVERLAP_LINES), at).filter((other) => other.page === page);
    const length = overlapLength(texts(before), texts(lines.slice(at, at + MAX_OVERLAP_LINES)));
    // The first photo's last line is the likeliest to be cut, so the second photo's reading of it stays.
    if (length) lines.slice(at - 1, at + length - 1).forEach((copy) => repeated.add(copy));
  });
  return lines.filter((line) => !repeated.has(line));
}
