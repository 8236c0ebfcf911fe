import sharp from "sharp";
import type { Placement } from "../body/rows";
import type { Attachment } from "./message";

/** No receipt is legible in fewer pixels than about 250 by 250. */
const MIN_PIXELS = 62_500;
const MIN_SHOWN_PIXELS = 45_000;
const CAMERA_PIXELS = 1_900_000;
const LOGO_PIXELS = 250_000;
/** Signature pictures turn into plain attachments when a mail is forwarded as text, but keep such names. */
const DECORATION_NAME = /^(?:image\d{3}\.|outlook-|att\d{5}\.)|logo|banner|signature|icon|header|footer/i;
const PRINT = { width: 640, greyChroma: 50, contrast: 40, strokePixels: 500 };

export interface Setting {
  /** Where the body shows the picture, if it does. */
  placement?: Placement;
  /** The mail has amounts in its body, or a likelier attachment, so it may well have been sent for those. */
  hasOtherEvidence: boolean;
}

/** Small print is hundreds of thin strokes of grey on grey. A logo's strokes are thick, and artwork has colour. */
async function showsPrint(bytes: Buffer): Promise<boolean> {
  const picture = sharp(bytes).resize({ width: PRINT.width, height: PRINT.width, fit: "inside" });
  const pixels = await picture.flatten({ background: "white" }).toColourspace("srgb").raw().toBuffer();
  const greys = Float32Array.from({ length: pixels.length / 3 }, (_, index) => {
    const [red, green, blue] = [pixels[index * 3] ?? 0, pixels[index * 3 + 1] ?? 0, pixels[index * 3 + 2] ?? 0];
    return Math.max(red, green, blue) - Math.min(red, green, blue) < PRINT.greyChroma ? green : NaN;
  });
  const strokes = greys.filter((grey, at) => {
    const [left, right] = [grey - (greys[at - 2] ?? NaN), grey - (greys[at + 2] ?? NaN)];
    return Math.min(left, right) > PRINT.contrast || Math.max(left, right) < -PRINT.contrast;
  });
  return strokes.length > PRINT.strokePixels;
}

const sizeOf = async (bytes: Buffer) => (await sharp(bytes, { limitInputPixels: false }).metadata()).autoOrient;

function shownPixels({ width, height }: Partial<Placement>, ratio: number): number {
  if (width) return width * (height ?? width / ratio);
  return height ? height * height * ratio : Infinity;
}

async function looksLikeDecoration(
  { bytes, name = "", isInline }: Attachment,
  { placement, hasOtherEvidence }: Setting,
) {
  const { width, height } = await sizeOf(bytes);
  const ratio = width / height;
  const isSquare = Math.abs(ratio - 1) < 0.1;
  if (width * height < MIN_PIXELS) return true;
  if (!placement && !isInline && !DECORATION_NAME.test(name) && width * height > LOGO_PIXELS) return false;

  if (placement?.isLink) return true;
  const isBanner = (ratio >= 2.5 && height <= 640) || (ratio >= 1.8 && height <= 320);
  if (width * height >= CAMERA_PIXELS && !isSquare && !isBanner && !/logo/i.test(name)) return false;
  if (shownPixels(placement ?? {}, ratio) < MIN_SHOWN_PIXELS || isBanner) return true;
  if (!isSquare && (ratio < 1 || !hasOtherEvidence)) return false;
  return !(await showsPrint(bytes));
}

/**
 * Tells logos, banners, icons and adverts from photos and screenshots of receipts.
 * A picture that cannot be opened is no decoration: it is kept, and fails where the user can see it.
 */
export const isDecoration = (picture: Attachment, setting: Setting) =>
  looksLikeDecoration(picture, setting).catch(() => false);

export async function isLegibleSize(bytes: Buffer): Promise<boolean> {
  const { width, height } = await sizeOf(bytes);
  return width * height >= MIN_PIXELS;
}
