import { pointIn, rotate, type Box, type Picture } from "../geometry";

/** Shrinking averages two points each way for a pixel, or thin strokes would fall between them. */
const tapsFor = (shrink: number) => (shrink > 1.7 ? 2 : 1);

function sampleRows(picture: Picture, box: Box, width: number, height: number): Float32Array {
  const { pixels, width: stride } = picture;
  const [maxX, maxY] = [picture.width - 1.001, picture.height - 1.001];
  const tapsAcross = tapsFor(box.width / width);
  const tapsDown = tapsFor(box.height / height);
  const [stepAcross, stepDown] = [box.width / width / tapsAcross, box.height / height / tapsDown];
  const { x: stepX, y: stepY } = rotate({ x: stepAcross, y: 0 }, box.angle);
  const share = 1 / (tapsAcross * tapsDown);
  const levels = new Float32Array(width * height);

  for (let line = 0; line < height * tapsDown; line++) {
    const start = pointIn(box, { x: (stepAcross - box.width) / 2, y: (line + 0.5) * stepDown - box.height / 2 });
    const offset = Math.floor(line / tapsDown) * width;
    let atX = start.x - 0.5;
    let atY = start.y - 0.5;
    for (let column = 0; column < width; column++) {
      let total = 0;
      for (let tap = 0; tap < tapsAcross; tap++, atX += stepX, atY += stepY) {
        const x = atX < 0 ? 0 : atX > maxX ? maxX : atX;
        const y = atY < 0 ? 0 : atY > maxY ? maxY : atY;
        const index = (y | 0) * stride + (x | 0);
        const right = x - (x | 0);
        const upper = pixels[index]! + (pixels[index + 1]! - pixels[index]!) * right;
        const lower = pixels[index + stride]! + (pixels[index + stride + 1]! - pixels[index + stride]!) * right;
        total += upper + (lower - upper) * (y - (y | 0));
      }
      levels[offset + column]! += total * share;
    }
  }
  return levels;
}

/** The grey levels inside a box, turned level and resized. Beyond the picture, its edge is repeated. */
export function sample(picture: Picture, box: Box, width: number, height: number): Float32Array {
  if (Math.abs(Math.sin(box.angle)) < Math.SQRT1_2) return sampleRows(picture, box, width, height);
  // Walking down a large picture misses the cache at every step, so a sideways box is read across and then turned.
  const across = { ...box, width: box.height, height: box.width, angle: box.angle + Math.PI / 2 };
  const turned = sampleRows(picture, across, height, width);
  const levels = new Float32Array(turned.length);
  for (let x = 0; x < width; x++) {
    for (let y = 0; y < height; y++) levels[y * width + x] = turned[(width - 1 - x) * height + y]!;
  }
  return levels;
}
