import { placePage } from "@/lib/receipts/excerpt";

const WINDOW = { width: 320, height: 76 };

test.each([
  ["small print in a corner of A4", { left: 0.9, top: 0.97, width: 0.08, height: 0.01 }, 0.707],
  ["the first line of a long docket", { left: 0.1, top: 0, width: 0.8, height: 0.008 }, 0.15],
])("%s shows whole, on a page that covers the window", (_name, region, aspectRatio) => {
  const page = placePage(region, aspectRatio, WINDOW);
  for (const [start, length] of [
    ["left", "width"],
    ["top", "height"],
  ]) {
    const from = page[start] + region[start] * page[length];
    expect(from).toBeGreaterThanOrEqual(0);
    expect(from + region[length] * page[length]).toBeLessThanOrEqual(WINDOW[length]);
    expect(page[start]).toBeLessThanOrEqual(0);
    expect(page[start] + page[length]).toBeGreaterThanOrEqual(WINDOW[length] - 0.001);
  }
});

test("small print is enlarged to a readable height", () => {
  const region = { left: 0.8, top: 0.5, width: 0.08, height: 0.01 };
  expect(placePage(region, 0.707, WINDOW).height * region.height).toBeCloseTo(22);
});

test("a line across A4 stays legible, and shows its end", () => {
  const region = { left: 0.05, top: 0.5, width: 0.9, height: 0.012 };
  const page = placePage(region, 0.707, WINDOW);
  expect(page.height * region.height).toBeCloseTo(10);
  expect(page.left + 0.95 * page.width).toBeCloseTo(0.96 * WINDOW.width);
});

test("an amount on a docket is shown with the rest of its line", () => {
  const region = { left: 0.75, top: 0.5, width: 0.2, height: 0.015 };
  expect(placePage(region, 0.33, WINDOW)).toMatchObject({ left: 0, width: WINDOW.width });
});
