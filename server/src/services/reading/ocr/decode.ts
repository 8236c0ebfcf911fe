export interface LineReading {
  text: string;
  /** The mean of the characters' probabilities. */
  confidence: number;
  /** The confidence of its least sure digit, which the mean hides. */
  weakestDigit: number;
}

// The model was trained mostly on Chinese. It is shy of these marks, so they count from a lower probability.
const SPACE_PROBABILITY = 0.1;
const DOLLAR_PROBABILITY = 0.03;
const AMPERSAND_PROBABILITY = 0.05;
const POINT_PROBABILITY = 0.05;
const DOLLAR_LOOKALIKES = ["5", "S", "s"];

/** Stands for a faint point until the digits after it show whether it was a decimal point. */
const FAINT_POINT = "·";
/** Two digits that end a number, after digits that have no point of their own. */
const BEFORE_CENTS = /(?<=(?<![\d.,:/-])\d{1,5})· ?(?=\d\d(?![\d.,:/-]))/g;

function tidy(text: string): string {
  return text
    .replace(BEFORE_CENTS, ".")
    .replaceAll(FAINT_POINT, "")
    .replace(/(?<=\d) ?\. ?(?=\d\d\b)/g, ".");
}

/** Reads the recogniser's output: a probability for each letter of the alphabet at each step along the line. */
export function decodeLine(probabilities: Float32Array, alphabet: string[]): LineReading {
  const space = alphabet.length - 1;
  const [dollar, point, ampersand] = [alphabet.indexOf("$"), alphabet.indexOf("."), alphabet.indexOf("&")];
  const scores: number[] = [];
  const letters: string[] = [];
  let text = "";
  let previous = 0;
  let spaceDue = false;
  for (let start = 0; start < probabilities.length; start += alphabet.length) {
    const step = probabilities.subarray(start, start + alphabet.length);
    let best = 0;
    for (let letter = 1; letter <= space; letter++) if (step[letter]! > step[best]!) best = letter;
    if (DOLLAR_LOOKALIKES.includes(alphabet[best]!) && step[dollar]! > DOLLAR_PROBABILITY) best = dollar;
    if ((best === 0 || best === space) && step[ampersand]! > AMPERSAND_PROBABILITY) best = ampersand;

    if (best === 0 || best === space) {
      spaceDue ||= step[space]! > SPACE_PROBABILITY;
      if (step[point]! > POINT_PROBABILITY && /\d$/.test(text)) text += FAINT_POINT;
    } else if (best === previous) {
      scores.push(Math.max(scores.pop()!, step[best]!));
    } else {
      text += (spaceDue && text ? " " : "") + alphabet[best];
      scores.push(step[best]!);
      letters.push(alphabet[best]!);
      spaceDue = false;
    }
    previous = best;
  }
  return {
    text: tidy(text),
    confidence: scores.reduce((a, b) => a + b, 0) / (scores.length || 1),
    weakestDigit: Math.min(1, ...scores.filter((_, index) => /\d/.test(letters[index]!))),
  };
}
