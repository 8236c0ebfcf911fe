import sharp, { type Sharp } from "sharp";
import { AnalysisError } from "../../analysis-error";
import type { Picture } from "../geometry";
import { MAX_PIXELS } from "../limits";
import type { PageSource } from "../ocr/page";
import { share } from "../threads/messages";
import { scaleFor } from "./sizes";

// Nothing is read twice, so a cache would only keep receipts in memory.
sharp.cache(false);

export interface Colours extends Picture {
  channels: 4;
}

/** A JPEG or PNG file, or pixels that another decoder has made. */
export type Image = Uint8Array | Colours;

function open(image: Image): Sharp {
  // Phones write JPEGs that draw warnings and are fine. One that is cut off may have lost its total.
  const options = { failOn: "truncated", limitInputPixels: false, autoOrient: true } as const;
  const opened = image instanceof Uint8Array ? sharp(image, options) : sharp(image.pixels, { ...options, raw: image });
  return opened.flatten({ background: "white" });
}

function broken(cause: unknown): never {
  throw new AnalysisError("file_broken", { cause });
}

async function measure(image: Image) {
  const size = (await open(image).metadata().catch(broken)).autoOrient;
  if (size.width * size.height > MAX_PIXELS) throw new AnalysisError("too_many_pixels");
  return size;
}

export async function imageSource(image: Image): Promise<PageSource> {
  const size = await measure(image);
  const decode = async (width: number): Promise<Picture> => {
    const grey = open(image).resize({ width }).greyscale().raw();
    const { data, info } = await grey.toBuffer({ resolveWithObject: true }).catch(broken);
    return { pixels: share(data), width: info.width, height: info.height };
  };
  const decoded = new Map<number, Promise<Picture>>();
  return (wanted) => {
    const width = Math.ceil(size.width * Math.min(scaleFor(size, wanted), 1));
    if (!decoded.has(width)) decoded.set(width, decode(width));
    return decoded.get(width)!;
  };
}

export async function toPreview(image: Image, width: number): Promise<Uint8Array> {
  await measure(image);
  const fitted = open(image).resize({ width, height: 16_000, fit: "inside", withoutEnlargement: true });
  return fitted.jpeg().toBuffer().catch(broken);
}
