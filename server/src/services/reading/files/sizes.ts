const OVERVIEW_PIXELS = 3e6;
/** A very long docket would be too narrow to read if it were held to the usual area. */
const OVERVIEW_SHORT_SIDE = 900;
const DETAIL_PIXELS = 27e6;

export function scaleFor({ width, height }: { width: number; height: number }, size: "overview" | "detail"): number {
  const toArea = (pixels: number) => Math.sqrt(pixels / width / height);
  const overview = Math.max(toArea(OVERVIEW_PIXELS), OVERVIEW_SHORT_SIDE / Math.min(width, height));
  return Math.min(toArea(DETAIL_PIXELS), size === "overview" ? overview : Infinity);
}
