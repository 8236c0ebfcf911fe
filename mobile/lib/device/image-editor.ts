import { File } from "expo-file-system";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { discardTemporary } from "./temporary-files";

export type Size = { width: number; height: number };

/** What to do to a picture, in this order. `crop` is in its pixels, and `degrees` turns it clockwise. */
export type ImagePlan = {
  crop: Size & { originX: number; originY: number };
  size: Size;
  degrees: number;
  quality: number;
};

/** Draws a new JPEG from the pixels alone, so that no location or other metadata of the source survives. */
export async function renderJpeg(uri: string, planFor: (size: Size) => ImagePlan): Promise<Uint8Array> {
  // A full-size bitmap is about 50 MB, which the JavaScript collector cannot see.
  const held: { release(): void }[] = [];
  const hold = <T extends { release(): void }>(object: T) => (held.push(object), object);
  try {
    const source = hold(await hold(ImageManipulator.manipulate(uri)).renderAsync());
    const { crop, size, degrees, quality } = planFor(source);
    const editor = hold(ImageManipulator.manipulate(source)).crop(crop).resize(size);
    if (degrees) editor.rotate(degrees);
    const saved = await hold(await editor.renderAsync()).saveAsync({ format: SaveFormat.JPEG, compress: quality });
    return await new File(saved.uri).bytes().finally(() => discardTemporary(saved.uri));
  } finally {
    held.forEach((object) => object.release());
  }
}
