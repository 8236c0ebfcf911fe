import { WHOLE_PICTURE, type Crop } from "../framing";
import { cropTo } from "./crop";
import { findFlaw, type Flaw } from "./flaws";
import { toGrid, type Pixels } from "./grid";
import { findPaper } from "./paper";

export type { Flaw } from "./flaws";
export { copySize, type Pixels } from "./grid";

/** Where the receipt lies in a small copy of a photo, and what is wrong with the photo. */
export function inspectPhoto(pixels: Pixels): { crop: Crop; flaw: Flaw | null } {
  const grid = toGrid(pixels);
  const paper = findPaper(grid);
  const flaw = findFlaw(pixels, grid, paper);
  // Print that cannot be seen well cannot be kept clear of.
  const isSure = paper && flaw !== "dark" && flaw !== "blurred";
  return { crop: isSure ? cropTo(paper, grid) : WHOLE_PICTURE.crop, flaw };
}
