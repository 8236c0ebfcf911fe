import fc from "fast-check";
import { moveCorner, planImage, turn, WHOLE_PICTURE } from "@/lib/capture/framing";

const PHOTO = { width: 3024, height: 4032 };
const cropped = (left, top, right, bottom, turns = 0) => ({ turns, crop: { left, top, right, bottom } });

it("scales a whole 12 MP photo to 4 MP, and never enlarges a small one", () => {
  expect(planImage(PHOTO, WHOLE_PICTURE).size).toEqual({ width: 1732, height: 2309 });
  expect(planImage({ width: 600, height: 800 }, WHOLE_PICTURE).size).toEqual({ width: 600, height: 800 });
});

it("keeps the width of a long receipt", () => {
  expect(planImage(PHOTO, cropped(0.375, 0, 0.625, 1)).size).toEqual({ width: 756, height: 4032 });
  expect(planImage({ width: 6000, height: 8000 }, cropped(0.4, 0, 0.6, 1)).size).toEqual({ width: 1200, height: 8000 });
});

it("crops the part of the photo that the turned picture showed", () => {
  // After a quarter turn clockwise, the top half on screen is the photo's left half.
  expect(planImage(PHOTO, cropped(0, 0, 1, 0.5, 1))).toMatchObject({
    crop: { originX: 0, originY: 0, width: 1512, height: 4032 },
    degrees: 90,
  });
});

it("keeps the crop on the same print as the picture turns", () => {
  const framing = cropped(0.25, 0.125, 0.5, 0.75);
  for (const turned of [turn(framing), turn(turn(framing)), turn(turn(turn(framing)))]) {
    expect(planImage(PHOTO, turned).crop).toEqual(planImage(PHOTO, framing).crop);
  }
});

it("stays inside the photo whatever is dragged, since the native editors throw otherwise", () => {
  const by = fc.double({ min: -2, max: 2, noNaN: true });
  const corner = fc.record({ x: fc.constantFrom("left", "right"), y: fc.constantFrom("top", "bottom") });
  const side = fc.integer({ min: 120, max: 8000 });
  const property = fc.property(fc.array(fc.tuple(corner, by, by)), side, side, (drags, width, height) => {
    const framing = drags.reduce(
      (last, drag) => turn({ ...last, crop: moveCorner(last.crop, ...drag) }),
      WHOLE_PICTURE,
    );
    const { crop } = planImage({ width, height }, framing);
    expect(Math.min(crop.originX, crop.originY)).toBeGreaterThanOrEqual(-0);
    expect(Math.min(crop.width, crop.height)).toBeGreaterThan(10);
    expect(crop.originX + crop.width).toBeLessThanOrEqual(width);
    expect(crop.originY + crop.height).toBeLessThanOrEqual(height);
  });
  fc.assert(property, { seed: 1 });
});
