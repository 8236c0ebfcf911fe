// Finds every number that could be a tax file number. docs/privacy.md gives the rules and what they cannot catch.
import { isValidTfn } from "../checksums";
import { isYear } from "./shapes";
import { MASK, readTokens, type Token } from "./tokens";

export { MASK };

const TFN_LENGTH = 9;
export const LEGACY_TFN_LENGTH = 8;

/** The mask's two strengths, as the shortest unlabelled run that each takes. */
const WHOLE_TFN = LEGACY_TFN_LENGTH;
const MOST_OF_A_TFN = 6;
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

/** Past a TFN's length, only "too long" matters. */
const extended = (digits: string, more: string) => (digits.length > TFN_LENGTH ? digits : digits + more);

const isTfn = (digits: string) => digits.length === TFN_LENGTH && isValidTfn(digits);

const isLegacyTfn = (digits: string) =>
  digits.length === LEGACY_TFN_LENGTH &&
  LEGACY_WEIGHTS.some((weights) => weights.reduce((sum, weight, i) => sum + weight * Number(digits[i]), 0) % 11 === 0);

/**
 * Holds back the tokens that follow a label. Amounts and dates among them lose their protection when their digits
 * spell a TFN: "TFN 876.54 32.10".
 */
function readExposingDisguises(text: string, take: (token: Token) => void): void {
  let label: Token | undefined;
  const held: Token[] = [];
  let digits = "";
  function release() {
    for (let token = held.shift(); token; token = held.shift()) take(token);
    digits = "";
    label = undefined;
  }
  readTokens(text, (token) => {
    if (label && (token.kind === "label" || (held.length ? !token.joined : token.start - label.end > REACH))) release();
    if (token.kind === "label") label = token;
    if (!label || token === label) return take(token);
    held.push(token);
    digits += token.digits;
    if (isTfn(digits) || (held.length > 1 && isLegacyTfn(digits))) for (const part of held) part.kind = "digits";
    if (digits.length >= TFN_LENGTH) release();
  });
  release();
}

export function readRuns(text: string, take: (run: Run) => void): void {
  let run: Run | undefined;
  let labelReach = -1;
  let sinceCore = "";
  readExposingDisguises(text, ({ kind, digits, start, end, joined }) => {
    const isBreak = kind === "label" || kind === "allowed";
    if (run && (isBreak || !joined)) take(run);
    if (kind === "label") labelReach = end + REACH;
    if (isBreak) return void (run = undefined);
    if (!run || !joined) {
      const near = run !== undefined && start - run.end <= REACH;
      run = { digits: "", start, end, core: null, labelled: start <= labelReach, near };
    }
    run.digits = extended(run.digits, digits);
    run.end = end;
    if (run.labelled) labelReach = end + REACH;
    sinceCore = run.core ? extended(sinceCore, digits) : digits;
    if (kind !== "digits") return;
    run.core ??= { digits: "", start, end };
    run.core.digits = extended(run.core.digits, sinceCore);
    run.core.end = end;
    sinceCore = "";
  });
  if (run) take(run);
}

/** The part of a run that must go, judged on its own. */
function suspectPart(run: Run, shortestRun: number): Span | null {
  const { core, digits } = run;
  if (!core) return isTfn(digits) ? run : null;
  if (core.digits.length >= TFN_LENGTH) return core;
  if (digits.length >= TFN_LENGTH || isLegacyTfn(digits)) return run;
  if (core.digits.length >= shortestRun) return core;
  return run.labelled && core.digits.length > 1 && !isYear(core.digits) ? core : null;
}

/** In order of position. */
function findSuspects(text: string, shortestRun: number): Span[] {
  const suspects: Span[] = [];
  // The latest runs, which may spell a TFN across the words between them: "876, next 543 and last 210".
  let parts: Run[] = [];
  let partDigits = "";
  readRuns(text, (run) => {
    const canBePart = run.core !== null && run.digits.length > 1;
    if (parts.length && !(canBePart && run.near)) {
      parts = [];
      partDigits = "";
    }
    if (canBePart) {
      parts.push(run);
      partDigits += run.digits;
      while (partDigits.length > TFN_LENGTH) partDigits = partDigits.slice(parts.shift()?.digits.length);
    }
    if (parts.length > 1 && isTfn(partDigits)) {
      while ((suspects.at(-1)?.start ?? -1) >= (parts[0]?.start ?? 0)) suspects.pop();
      suspects.push(...parts);
    } else {
      const suspect = suspectPart(run, shortestRun);
      if (suspect) suspects.push(suspect);
    }
  });
  return suspects;
}

/** The texts are read one after another, so that a TFN split between them is caught. */
function mask(texts: readonly string[], shortestRun: number): string[] {
  const whole = texts.join("\n");
  const suspects = findSuspects(whole, shortestRun);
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

/** For texts that we keep, such as chat turns. They lose only what could be a whole TFN, or follows a TFN's label. */
export const maskTogether = (texts: readonly string[]) => mask(texts, WHOLE_TFN);

/** The same for one text. All else stays exactly as it is. */
export const maskText = (text: string) => maskTogether([text]).join("");

/** For texts that leave the server. They also lose any run that could be most of a TFN. */
export const maskAtFullStrength = (texts: readonly string[]) => mask(texts, MOST_OF_A_TFN);
