// expo-image-manipulator resizes in JavaScript on the web, which freezes the page for seconds.
import type { ImagePlan, Size } from "./image-editor";

export async function renderJpeg(uri: string, planFor: (size: Size) => ImagePlan): Promise<Uint8Array> {
  const source = new Image();
  source.src = uri;
  await source.decode();
  const { crop, size, degrees, quality } = planFor(source);
  const { width, height } = size;

  const canvas = degrees % 180 ? new OffscreenCanvas(height, width) : new OffscreenCanvas(width, height);
  const pen = canvas.getContext("2d");
  if (!pen) throw new Error("The browser has no memory left to draw the photo.");
  pen.imageSmoothingQuality = "high";
  pen.translate(canvas.width / 2, canvas.height / 2);
  pen.rotate((degrees * Math.PI) / 180);
  pen.drawImage(source, crop.originX, crop.originY, crop.width, crop.height, -width / 2, -height / 2, width, height);

  const jpeg = await canvas.convertToBlob({ type: "image/jpeg", quality });
  return new Uint8Array(await jpeg.arrayBuffer());
}
