import type { ImagePlan, Size } from "@/lib/device/image-editor";

/** Edges as fractions of the picture, as it is shown. */
export type Crop = { left: number; top: number; right: number; bottom: number };

/** How the user wants a photo: turned clockwise by quarters, then cropped. */
export type Framing = { turns: number; crop: Crop };

export const WHOLE_PICTURE: Framing = { turns: 0, crop: { left: 0, top: 0, right: 1, bottom: 1 } };

export type Corner = { x: "left" | "right"; y: "top" | "bottom" };

export const SMALLEST_CROP = 0.1;

/** At this size a page is about 600 KB, and a till receipt's print is some 30 pixels high. */
const MAX_PIXELS = 4_000_000;
/** A long receipt goes over `MAX_PIXELS` sooner than lose its width. */
const MIN_WIDTH = 1200;
const JPEG_QUALITY = 0.8;

const turnCrop = ({ left, top, right, bottom }: Crop): Crop => ({
  left: 1 - bottom,
  top: left,
  right: 1 - top,
  bottom: right,
});

/** A quarter turn clockwise. The crop stays on the same part of the receipt. */
export const turn = ({ turns, crop }: Framing): Framing => ({ turns: (turns + 1) % 4, crop: turnCrop(crop) });

export const turnedSize = ({ width, height }: Size, { turns }: Framing): Size =>
  turns % 2 ? { width: height, height: width } : { width, height };

const clamp = (value: number, least: number, most: number) => Math.min(Math.max(value, least), most);

/** Moves a corner by fractions of the picture, keeping it inside and clear of the opposite edges. */
export function moveCorner(crop: Crop, corner: Corner, dx: number, dy: number): Crop {
  const move = (low: number, high: number, isLow: boolean, by: number) =>
    isLow ? clamp(low + by, 0, high - SMALLEST_CROP) : clamp(high + by, low + SMALLEST_CROP, 1);
  return {
    ...crop,
    [corner.x]: move(crop.left, crop.right, corner.x === "left", dx),
    [corner.y]: move(crop.top, crop.bottom, corner.y === "top", dy),
  };
}

/** Crops the full-size photo before it scales, so that a receipt that is small in the frame keeps its pixels. */
export function planImage(photo: Size, framing: Framing): ImagePlan {
  let unturned = framing;
  while (unturned.turns !== 0) unturned = turn(unturned);
  const { left, top, right, bottom } = unturned.crop;

  const originX = Math.round(left * photo.width);
  const originY = Math.round(top * photo.height);
  const width = Math.round(right * photo.width) - originX;
  const height = Math.round(bottom * photo.height) - originY;
  const scale = clamp(Math.sqrt(MAX_PIXELS / (width * height)), MIN_WIDTH / Math.min(width, height), 1);

  return {
    crop: { originX, originY, width, height },
    size: { width: Math.round(width * scale), height: Math.round(height * scale) },
    degrees: framing.turns * 90,
    quality: JPEG_QUALITY,
  };
}
