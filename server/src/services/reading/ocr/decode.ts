export interface LineReading {
  text: string;
  /** The mean and the lowest of the characters' probabilities. */
  confidence: number;
  weakest: number;
}

/** The model was trained mostly on Chinese and is shy of spaces. */
const SPACE_PROBABILITY = 0.1;

/** Reads the recogniser's output: a probability for each letter of the alphabet at each step along the line. */
export function decodeLine(probabilities: Float32Array, alphabet: string[]): LineReading {
  const space = alphabet.length - 1;
  const scores: number[] = [];
  let text = "";
  let previous = 0;
  let spaceDue = false;
  for (let start = 0; start < probabilities.length; start += alphabet.length) {
    const step = probabilities.subarray(start, start + alphabet.length);
    let best = 0;
    for (let letter = 1; letter <= space; letter++) if (step[letter]! > step[best]!) best = letter;

    if (best === 0 || best === space) spaceDue ||= step[space]! > SPACE_PROBABILITY;
    else if (best === previous) scores.push(Math.max(scores.pop()!, step[best]!));
    else {
      text += (spaceDue && text ? " " : "") + alphabet[best];
      scores.push(step[best]!);
      spaceDue = false;
    }
    previous = best;
  }
  if (!text) return { text, confidence: 0, weakest: 0 };
  return { text, confidence: scores.reduce((a, b) => a + b) / scores.length, weakest: Math.min(...scores) };
}
