import type { Region } from "@tax-receipts/core";

interface Size {
  width: number;
  height: number;
}

/** The heights, in points, at which a line of print is easy to read and can only just be read. */
const LINE_HEIGHT = { easy: 22, least: 10 };
/** The most of the window that the region may fill. */
const FILL = 0.92;

/** Centres on `middle` as far as the page covers the window. A page that is smaller than the window is centred. */
function offsetFor(middle: number, page: number, window: number): number {
  if (page <= window) return (window - page) / 2;
  return Math.min(0, Math.max(window - page, window / 2 - middle * page));
}

/** How to size and place a page behind a window, so that the region shows enlarged. */
export function placePage(region: Region, aspectRatio: number, window: Size) {
  const widthFor = (lineHeight: number) => (lineHeight / region.height) * aspectRatio;
  const fitting = Math.min(widthFor(LINE_HEIGHT.easy), (FILL * window.width) / region.width);
  const legible = widthFor(LINE_HEIGHT.least);
  // A docket is shown from side to side, so that an amount is seen with its label.
  const width = legible <= window.width ? window.width : Math.max(fitting, legible);
  const height = width / aspectRatio;
  // Of a line that is too long to be read whole, the end is shown, where its amount is.
  const shown = Math.min(region.width, (FILL * window.width) / width);
  return {
    width,
    height,
    left: offsetFor(region.left + region.width - shown / 2, width, window.width),
    top: offsetFor(region.top + region.height / 2, height, window.height),
  };
}
