// expo-image-manipulator resizes in JavaScript on the web, which freezes the page for seconds.
import type { Pixels } from "../capture/photo";
import type { ImagePlan, Size } from "./image-editor";

async function load(uri: string) {
  const image = new Image();
  image.src = uri;
  await image.decode();
  return image;
}

function penFor(width: number, height: number) {
  const pen = new OffscreenCanvas(width, height).getContext("2d");
  if (!pen) throw new Error("The browser has no memory left to draw the photo.");
  pen.imageSmoothingQuality = "high";
  return pen;
}

export async function renderJpeg(uri: string, planFor: (size: Size) => ImagePlan): Promise<Uint8Array> {
  const source = await load(uri);
  const { crop, size, degrees, quality } = planFor(source);
  const { width, height } = size;

  const pen = degrees % 180 ? penFor(height, width) : penFor(width, height);
  pen.translate(pen.canvas.width / 2, pen.canvas.height / 2);
  pen.rotate((degrees * Math.PI) / 180);
  pen.drawImage(source, crop.originX, crop.originY, crop.width, crop.height, -width / 2, -height / 2, width, height);

  const jpeg = await pen.canvas.convertToBlob({ type: "image/jpeg", quality });
  return new Uint8Array(await jpeg.arrayBuffer());
}

export async function readPixels(uri: string, sizeFor: (size: Size) => Size): Promise<Pixels> {
  const source = await load(uri);
  const { width, height } = sizeFor(source);
  const pen = penFor(width, height);
  pen.drawImage(source, 0, 0, width, height);
  return pen.getImageData(0, 0, width, height);
}
