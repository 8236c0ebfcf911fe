import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from "expo-image-manipulator";
import { decode } from "jpeg-js";
import type { Pixels } from "../capture/photo";
import { discardTemporary } from "./temporary-files";

export type Size = { width: number; height: number };

/** What to do to a picture, in this order. `crop` is in its pixels, and `degrees` turns it clockwise. */
export type ImagePlan = {
  crop: Size & { originX: number; originY: number };
  size: Size;
  degrees: number;
  quality: number;
};

/** `edit` gives the JPEG's quality. */
async function editedJpeg(uri: string, edit: (editor: ImageManipulatorContext, size: Size) => number) {
  // A full-size bitmap is about 50 MB, which the JavaScript collector cannot see.
  const held: { release(): void }[] = [];
  const hold = <T extends { release(): void }>(object: T) => (held.push(object), object);
  try {
    const source = hold(await hold(ImageManipulator.manipulate(uri)).renderAsync());
    const editor = hold(ImageManipulator.manipulate(source));
    const compress = edit(editor, source);
    const saved = await hold(await editor.renderAsync()).saveAsync({ format: SaveFormat.JPEG, compress });
    return await new File(saved.uri).bytes().finally(() => discardTemporary(saved.uri));
  } finally {
    held.forEach((object) => object.release());
  }
}

/** Draws a new JPEG from the pixels alone, so that no location or other metadata of the source survives. */
export const renderJpeg = (uri: string, planFor: (size: Size) => ImagePlan): Promise<Uint8Array> =>
  editedJpeg(uri, (editor, source) => {
    const { crop, size, degrees, quality } = planFor(source);
    editor.crop(crop).resize(size);
    if (degrees) editor.rotate(degrees);
    return quality;
  });

/** The pixels of a smaller copy. The editor gives out only files, so the copy is decoded here. */
export async function readPixels(uri: string, sizeFor: (size: Size) => Size): Promise<Pixels> {
  const jpeg = await editedJpeg(uri, (editor, source) => {
    const size = sizeFor(source);
    // Android skips pixels when it shrinks by more than half, and noise would then pass for detail.
    for (let width = source.width >> 1; width > size.width; width >>= 1) editor.resize({ width });
    editor.resize(size);
    return 0.9;
  });
  return decode(jpeg, { useTArray: true });
}
