export interface LineReading {
  text: string;
  /** The mean of the characters' probabilities. */
  confidence: number;
}

/** The model was trained mostly on Chinese and is shy of spaces. */
const SPACE_PROBABILITY = 0.1;
/** It is shy of dollar signs too, and one read as a 5 makes an amount wrong. */
const DOLLAR_PROBABILITY = 0.05;
const DOLLAR_LOOKALIKES = ["5", "S", "s"];

/** Reads the recogniser's output: a probability for each letter of the alphabet at each step along the line. */
export function decodeLine(probabilities: Float32Array, alphabet: string[]): LineReading {
  const space = alphabet.length - 1;
  const dollar = alphabet.indexOf("$");
  const scores: number[] = [];
  let text = "";
  let previous = 0;
  let spaceDue = false;
  for (let start = 0; start < probabilities.length; start += alphabet.length) {
    const step = probabilities.subarray(start, start + alphabet.length);
    let best = 0;
    for (let letter = 1; letter <= space; letter++) if (step[letter]! > step[best]!) best = letter;
    if (DOLLAR_LOOKALIKES.includes(alphabet[best]!) && step[dollar]! > DOLLAR_PROBABILITY) best = dollar;

    if (best === 0 || best === space) spaceDue ||= step[space]! > SPACE_PROBABILITY;
    else if (best === previous) scores.push(Math.max(scores.pop()!, step[best]!));
    else {
      text += (spaceDue && text ? " " : "") + alphabet[best];
      scores.push(step[best]!);
      spaceDue = false;
    }
    previous = best;
  }
  if (!text) return { text, confidence: 0 };
  // It also takes the room around a decimal point for a space.
  text = text.replace(/(?<=\d) ?\. ?(?=\d\d\b)/g, ".");
  return { text, confidence: scores.reduce((a, b) => a + b) / scores.length };
}
