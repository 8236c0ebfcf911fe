import { corners, enclose, rotate, type Box, type Size, type TextBox } from "../geometry";
import { countShapes, findLetterhead, pictureShare, picturesOn } from "./pdf-pictures";
import { pageSize, pdfium, placeOnPage, readFloats } from "./pdfium";

/** Positions are in points from the top left of the page as it is shown. */
export interface TextLayer {
  size: Size;
  words: TextBox[];
  /**
   * Unsound when the layer is missing, garbled, or not where the page's content is.
   * Unproven when it holds the page's content, but no word that shows its letters to be the right ones.
   */
  soundness: "sound" | "unproven" | "unsound";
  letterhead: Box | null;
}

const INVISIBLE_TEXT = 3;
const AMOUNT = /\d[.,]\d\d(?!\d|[.,]\d)|\$ ?\d/;
const COMMON_WORD = /\b(the|and|for|you|your|total|date|tax|invoice|receipt|page|from|subject)\b/i;
const DAMAGED = /[\p{Cc}\p{Co}\p{Cn}\ufffd]/gu;

/** A character, one em high on its baseline, with y running down the page. */
function characterBox(text: number, index: number): Box {
  const [a, b, c, d, ,] = readFloats((address) => pdfium.FPDFText_GetMatrix(text, index, address));
  const [left, top, right, bottom] = readFloats((address) => pdfium.FPDFText_GetLooseCharBox(text, index, address));
  const angle = Math.atan2(-b, a);
  const upright = {
    x: (left + right) / 2,
    y: -(top + bottom) / 2,
    width: right - left,
    height: top - bottom,
    angle: 0,
  };
  const height = Math.abs(pdfium.FPDFText_GetFontSize(text, index)) * Math.hypot(c, d);
  return { ...enclose(corners(upright), angle), height };
}

function continues(last: Box, next: Box): boolean {
  const { x, y } = rotate({ x: next.x - last.x, y: next.y - last.y }, -last.angle);
  const gap = x - (last.width + next.width) / 2;
  return Math.abs(y) < 0.3 * last.height && x > -0.1 * last.height && gap < 0.5 * last.height;
}

function readWords(text: number) {
  const runs: { letters: string; boxes: Box[]; isHidden: boolean }[] = [];
  let last: Box | undefined;
  for (let index = 0, count = pdfium.FPDFText_CountChars(text); index < count; index++) {
    // PDFium gives a hyphen at the end of a line as 2.
    const code = pdfium.FPDFText_GetUnicode(text, index);
    const letter = code === 2 ? "-" : String.fromCodePoint(Math.min(code, 0x10ffff));
    if (/\s/.test(letter)) {
      last = undefined;
      continue;
    }
    const box = characterBox(text, index);
    if (!last || !continues(last, box)) {
      const mode = pdfium.FPDFTextObj_GetTextRenderMode(pdfium.FPDFText_GetTextObject(text, index));
      runs.push({ letters: "", boxes: [], isHidden: mode === INVISIBLE_TEXT });
    }
    runs.at(-1)!.letters += letter;
    runs.at(-1)!.boxes.push((last = box));
  }
  return runs.map(({ letters, boxes, isHidden }) => {
    const box = enclose(boxes.flatMap(corners), boxes[0]!.angle);
    return { ...box, text: letters, confidence: 1, isHidden };
  });
}

function soundnessOf(visible: string, page: number, pictures: Box[]): TextLayer["soundness"] {
  if (AMOUNT.test(visible)) return "sound";
  if (!visible || pictureShare(page, pictures) >= 0.1) return "unsound";
  if (COMMON_WORD.test(visible)) return "sound";
  return visible.split(" ").length > countShapes(page) ? "unproven" : "unsound";
}

export function readTextLayer(page: number): TextLayer {
  const text = pdfium.FPDFText_LoadPage(page);
  const words = readWords(text);
  pdfium.FPDFText_ClosePage(text);

  // Invisible text over a scan is another program's guess, so it does not make a layer sound.
  const visible = words.flatMap((word) => (word.isHidden ? [] : word.text)).join(" ");
  const size = pageSize(page);
  const isGarbled = (visible.match(DAMAGED)?.length ?? 0) > visible.length / 20;
  if (isGarbled) return { size, words: [], soundness: "unsound", letterhead: null };

  const place = placeOnPage(page);
  const pictures = picturesOn(page);
  return {
    size,
    words: words.map((word) => ({ ...word, ...place(word), text: word.text.replace(DAMAGED, "").normalize("NFKC") })),
    soundness: soundnessOf(visible, page, pictures),
    letterhead: findLetterhead(page, pictures),
  };
}
