import { scaleBox, type Picture, type Size, type TextBox } from "./geometry";
import { recogniseLines } from "./ocr/recognise";
import type { Pools } from "./pools";

const WORDS_TO_CHECK = 4;
/** The recogniser cannot read these, so the layer's word for them is the best there is. */
const OTHER_SCRIPT = /(?!\p{Script=Latin})\p{L}/u;

const lettersOf = (text: string) =>
  text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[^\p{L}\d]/gu, "");

/** A font with a faulty table gives a layer of the wrong letters. Reading a few long words off the page shows it. */
export async function matchesPicture({ ocr }: Pools, words: TextBox[], size: Size, picture: Picture): Promise<boolean> {
  const legible = words.filter((word) => !OTHER_SCRIPT.test(word.text));
  const longest = legible.toSorted((a, b) => b.text.length - a.text.length).slice(0, WORDS_TO_CHECK);
  const withMargin = (word: TextBox) => ({ ...word, width: word.width + word.height / 2, height: 1.3 * word.height });
  const boxes = longest.map((word) => scaleBox(withMargin(word), picture.width / size.width));
  const readings = await recogniseLines(ocr, picture, boxes, "close");
  const agreeing = readings.filter((reading, index) => lettersOf(reading.text) === lettersOf(longest[index]!.text));
  return agreeing.length >= longest.length / 2;
}
