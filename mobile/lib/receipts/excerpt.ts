import type { Region } from "@tax-receipts/core";

interface Size {
  width: number;
  height: number;
}

/** The height, in points, at which a line of print is easy to read. */
const LINE_HEIGHT = 22;
/** The most of the window that the region may fill. */
const FILL = 0.92;

/** Centres on `middle` as far as the page covers the window. A page that is smaller than the window is centred. */
function offsetFor(middle: number, page: number, window: number): number {
  if (page <= window) return (window - page) / 2;
  return Math.min(0, Math.max(window - page, window / 2 - middle * page));
}

/** How to size and place a page behind a window, so that the region shows whole and enlarged. */
export function placePage(region: Region, aspectRatio: number, window: Size) {
  const readable = (LINE_HEIGHT / region.height) * aspectRatio;
  const widest = (FILL * window.width) / region.width;
  const width = Math.max(Math.min(readable, widest), window.width);
  const height = width / aspectRatio;
  return {
    width,
    height,
    left: offsetFor(region.left + region.width / 2, width, window.width),
    top: offsetFor(region.top + region.height / 2, height, window.height),
  };
}
