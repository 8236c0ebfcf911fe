import sharp, { type Sharp, type SharpOptions } from "sharp";
import {
  corners,
  enclose,
  keepWithin,
  rotate,
  scaleBox,
  wholeOf,
  type Box,
  type Picture,
  type Size,
} from "../geometry";
import { checkPixels, rejectAsBroken, WORKING_PIXELS } from "../limits";
import { share } from "../threads/messages";

// Nothing is read twice, so a cache would only keep receipts in memory.
sharp.cache(false);

/** The direction of text in the stored pixels, by EXIF orientation. The other orientations are mirror images. */
const EXIF_ANGLES: Record<number, number> = { 1: 0, 3: Math.PI, 6: -Math.PI / 2, 8: Math.PI / 2 };
const MAX_PREVIEW_HEIGHT = 16_000;

export interface Colours extends Picture {
  channels: 4;
}

/** A JPEG or PNG file, or pixels that another decoder has made. */
export type Image = Uint8Array | Colours;

function open(image: Image, options: SharpOptions = {}): Sharp {
  const [bytes, raw] = image instanceof Uint8Array ? [image] : [image.pixels, image];
  // Phones write JPEGs that draw warnings and are fine. One that is cut off may have lost its total.
  return sharp(bytes, { failOn: "truncated", limitInputPixels: false, ...(raw && { raw }), ...options })
    .flatten({ background: "white" })
    .timeout({ seconds: 60 });
}

async function measure(image: Image) {
  const metadata = await open(image).metadata().catch(rejectAsBroken);
  checkPixels(metadata);
  return metadata;
}

/** Takes the green channel for grey and leaves the pixels unturned, which together cut the time to a quarter. */
export async function toPicture(image: Image): Promise<Picture> {
  const { width, height, orientation = 1 } = await measure(image);
  const angle = EXIF_ANGLES[orientation];
  const opened = open(image, { ignoreIcc: true, autoOrient: angle === undefined });
  const longSide = Math.ceil(Math.max(width, height) * Math.sqrt(WORKING_PIXELS / width / height));
  if (width * height > WORKING_PIXELS) opened.resize(longSide, longSide, { fit: "inside", kernel: "linear" });
  const green = opened.toColourspace("srgb").extractChannel("green").raw();
  const { data, info } = await green.toBuffer({ resolveWithObject: true }).catch(rejectAsBroken);
  return { pixels: share(data), width: info.width, height: info.height, angle };
}

export async function toPreview(image: Image, width: number): Promise<Uint8Array> {
  await measure(image);
  return open(image, { autoOrient: true })
    .resize(width, MAX_PREVIEW_HEIGHT, { fit: "inside", withoutEnlargement: true })
    .jpeg()
    .toBuffer()
    .catch(rejectAsBroken);
}

const toPixels = (image: Sharp) => image.raw().toBuffer({ resolveWithObject: true }).catch(rejectAsBroken);

/** A level box as whole pixels that lie within a picture. */
function toRectangle(box: Box, { width, height }: Size) {
  const within = (value: number, least: number, most: number) => Math.min(Math.max(Math.round(value), least), most);
  const left = within(box.x - box.width / 2, 0, width - 1);
  const top = within(box.y - box.height / 2, 0, height - 1);
  return { left, top, width: within(box.width, 1, width - left), height: within(box.height, 1, height - top) };
}

/** What lies in `frame`, turned level. The frame is on the pixels of `toPicture`, in shares of their width. */
export async function toFramedPreview(image: Image, frame: Box, width: number): Promise<Uint8Array> {
  const { orientation = 1, autoOrient: oriented, ...stored } = await measure(image);
  const isMirrored = EXIF_ANGLES[orientation] === undefined;
  const full = isMirrored ? oriented : stored;
  const fittingWidth = Math.min(full.width, width / frame.width, MAX_PREVIEW_HEIGHT / frame.height);
  const size = { width: Math.ceil(fittingWidth), height: Math.ceil((fittingWidth * full.height) / full.width) };
  const wanted = scaleBox(frame, fittingWidth);

  // Cutting first leaves the fewest pixels to turn.
  const around = toRectangle(keepWithin(enclose(corners(wanted), 0), wholeOf(size)), size);
  const shrunk = open(image, { autoOrient: isMirrored }).resize({ ...size, fit: "fill" });
  const cut = await toPixels(shrunk.extract(around));
  const degrees = (-frame.angle * 180) / Math.PI;
  const level = await toPixels(sharp(cut.data, { raw: cut.info }).rotate(degrees, { background: "white" }));

  const fromCentre = { x: wanted.x - around.left - around.width / 2, y: wanted.y - around.top - around.height / 2 };
  const { x, y } = rotate(fromCentre, -frame.angle);
  const levelled = { ...wanted, x: level.info.width / 2 + x, y: level.info.height / 2 + y };
  return sharp(level.data, { raw: level.info }).extract(toRectangle(levelled, level.info)).jpeg().toBuffer();
}
