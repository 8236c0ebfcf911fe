// Finds every number that could be a tax file number. docs/privacy.md gives the rules and what they cannot catch.
import { isValidTfn } from "../checksums";
import { isYear } from "./shapes";
import { MASK, type Token, tokenise } from "./tokens";

export { MASK };

const LONG_RUN = 6;
const TFN_LENGTH = 9;
/** How many characters may lie between a label and its number, or between the parts of one number. */
const REACH = 40;
/** Validators disagree on the weights of an old eight-digit TFN, so either set counts. */
const LEGACY_WEIGHTS = [
  [10, 7, 8, 4, 6, 3, 5, 1],
  [1, 4, 3, 7, 5, 8, 6, 9],
];

interface Span {
  digits: string;
  start: number;
  end: number;
}

/** Tokens with only separators between them. */
interface Run extends Span {
  /** From its first sure digit to its last, or null when it has none. */
  core: Span | null;
  /** It follows a label, directly or by way of other runs. */
  labelled: boolean;
  /** Only a few words part it from the run before. */
  near: boolean;
}

const isLegacyTfn = (digits: string) =>
  digits.length === 8 &&
  LEGACY_WEIGHTS.some((weights) => weights.reduce((sum, weight, i) => sum + weight * Number(digits[i]), 0) % 11 === 0);

/** After a label, amounts and dates lose their protection when their digits spell a TFN: "TFN 876.54 32.10". */
function exposeDisguises(tokens: Token[]): void {
  tokens.forEach((label, index) => {
    if (label.kind !== "label") return;
    const parts: Token[] = [];
    let digits = "";
    for (let next = index + 1; digits.length < TFN_LENGTH; next++) {
      const token = tokens[next];
      if (!token || token.kind === "label" || (parts.length ? !token.joined : token.start - label.end > REACH)) return;
      parts.push(token);
      digits += token.digits;
      const isTfn = isValidTfn(digits) || (parts.length > 1 && isLegacyTfn(digits));
      if (isTfn) for (const part of parts) part.kind = "digits";
    }
  });
}

function findRuns(tokens: Token[]): Run[] {
  const runs: Run[] = [];
  let run: Run | undefined;
  let labelReach = -1;
  let sinceCore = "";
  for (const { kind, digits, start, end, joined } of tokens) {
    if (kind === "label") labelReach = end + REACH;
    if (kind === "label" || kind === "allowed") {
      run = undefined;
      continue;
    }
    if (!run || !joined) {
      const near = run !== undefined && start - run.end <= REACH;
      runs.push((run = { digits: "", start, end, core: null, labelled: start <= labelReach, near }));
    }
    // Past a TFN's length, only "too long" matters.
    if (run.digits.length <= TFN_LENGTH) run.digits += digits;
    run.end = end;
    if (run.labelled) labelReach = end + REACH;
    sinceCore = run.core ? sinceCore + digits : digits;
    if (kind !== "digits") continue;
    run.core ??= { digits: "", start, end };
    if (run.core.digits.length <= TFN_LENGTH) run.core.digits += sinceCore;
    run.core.end = end;
    sinceCore = "";
  }
  return runs;
}

/** The part of a run that must go, judged on its own. */
function suspectPart(run: Run): Span | null {
  const { core, digits } = run;
  if (!core) return isValidTfn(digits) ? run : null;
  if (core.digits.length >= TFN_LENGTH) return core;
  if (digits.length >= TFN_LENGTH || isLegacyTfn(digits)) return run;
  if (core.digits.length >= LONG_RUN) return core;
  return run.labelled && core.digits.length > 1 && !isYear(core.digits) ? core : null;
}

/** The runs, ending at `last`, that spell a valid TFN across the words between them: "876, next 543 and last 210". */
function partsOfTfn(runs: Run[], last: number): Run[] {
  let digits = "";
  for (let first = last; digits.length < TFN_LENGTH; first--) {
    const run = runs[first];
    if (!run?.core || run.digits.length < 2) break;
    digits = run.digits + digits;
    if (digits.length === TFN_LENGTH && isValidTfn(digits)) return runs.slice(first, last + 1);
    if (!run.near) break;
  }
  return [];
}

function findSuspects(text: string): Span[] {
  const tokens = tokenise(text);
  exposeDisguises(tokens);
  const runs = findRuns(tokens);
  const scattered = new Set(runs.flatMap((_, index) => partsOfTfn(runs, index)));
  return runs.map((run) => (scattered.has(run) ? run : suspectPart(run))).filter((span) => span !== null);
}

/** Masks texts that are read one after another, such as chat turns, so that a TFN split between them is caught. */
export function maskTogether(texts: readonly string[]): string[] {
  const whole = texts.join("\n");
  const suspects = findSuspects(whole);
  let next = 0;
  let end = -1;
  return texts.map((text) => {
    let from = end + 1;
    end = from + text.length;
    let masked = "";
    for (let span = suspects[next]; span && span.start < end; span = suspects[++next]) {
      masked += whole.slice(from, Math.max(from, span.start)) + (text && MASK);
      from = span.end;
      if (span.end > end) break;
    }
    return masked + whole.slice(from, end);
  });
}

/** Replaces every number that could be a tax file number, and leaves the rest of the text exactly as it is. */
export const maskText = (text: string) => maskTogether([text]).join("");
