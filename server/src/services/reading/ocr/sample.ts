import { pointIn, rotate, type Box, type Picture } from "../geometry";

/** The grey levels inside a box, turned level and resized. Beyond the picture, its edge is repeated. */
export function sample(picture: Picture, box: Box, width: number, height: number): Float32Array {
  const { pixels, width: stride } = picture;
  const [maxX, maxY] = [picture.width - 1.001, picture.height - 1.001];
  // Shrinking averages several points for each pixel, or thin strokes would fall between them.
  const tapsAcross = Math.ceil(box.width / width / 1.6);
  const tapsDown = Math.ceil(box.height / height / 1.6);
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

/** Spreads grey levels over the models' range of -1 to 1, which brings up faded print and dim photos. */
export function normalise(levels: Float32Array): Float32Array {
  let darkest = 255;
  let lightest = 0;
  for (let index = 0; index < levels.length; index++) {
    if (levels[index]! < darkest) darkest = levels[index]!;
    if (levels[index]! > lightest) lightest = levels[index]!;
  }
  // The floor keeps the grain of blank paper from being raised into text.
  const gain = 2 / Math.max(lightest - darkest, 48);
  for (let index = 0; index < levels.length; index++) levels[index] = 1 - (lightest - levels[index]!) * gain;
  return levels;
}
