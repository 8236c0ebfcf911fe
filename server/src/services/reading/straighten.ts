import { mainAngle, rotate, sum, typical, wrapAngle, type Box } from "./geometry";

/** How many lines' worth of height around a box have a say in its slope. */
const SLOPE_REACH = 4;
const ALIGN_REACH = 8;
/** The shifts that are tried, in line heights from one side of the text to the other. */
const SHIFTS = Array.from({ length: 25 }, (_, index) => (index - 12) / 8);

const bell = (value: number) => Math.exp(-value * value);
const nearness = (a: Box, b: Box, reach: number) => 1 / (1 + ((a.y - b.y) / reach) ** 2) ** 2;

/** Turns the page so that most of its text runs left to right. */
export function level<Item extends Box>(boxes: Item[]): Item[] {
  const angle = mainAngle(boxes);
  return boxes.map((box) => ({ ...box, ...rotate(box, -angle), angle: wrapAngle(box.angle - angle) }));
}

function shear<Item extends Box>(boxes: Item[], slopeAt: (box: Item) => number): Item[] {
  const middle = typical(boxes, (box) => box.x);
  return boxes.map((box) => ({ ...box, y: box.y - slopeAt(box) * (box.x - middle) }));
}

/** Perspective gives each part of a page its own slope, which the long lines there show. */
function followLines<Item extends Box>(boxes: Item[], lineHeight: number): Item[] {
  const guides = boxes.filter((box) => Math.abs(box.angle) < 0.3 && box.width > 3 * box.height);
  return shear(boxes, (box) => {
    const weight = (guide: Box) => guide.width ** 2 * nearness(guide, box, SLOPE_REACH * lineHeight);
    return sum(guides, (guide) => weight(guide) * Math.tan(guide.angle)) / (sum(guides, weight) || 1);
  });
}

/**
 * Paper also curls in the blank between labels and amounts, where no line shows it. This takes the slope at which the
 * most boxes have a partner of their own height across the page, and prefers a small one.
 */
function alignColumns<Item extends Box>(boxes: Item[], lineHeight: number): Item[] {
  const span =
    typical(boxes, (box) => box.x + box.width / 2, 0.95) - typical(boxes, (box) => box.x - box.width / 2, 0.05);
  const slopes = SHIFTS.map((shift) => (shift * lineHeight) / span);
  const votes = boxes.map((box) => {
    const partners = boxes.filter((other) => box.x - other.x > span / 3 && Math.abs(box.y - other.y) < 3 * lineHeight);
    const fit = (other: Box, slope: number) =>
      bell((box.y - other.y - slope * (box.x - other.x)) / (0.35 * lineHeight)) *
      bell(2 * Math.log(box.height / other.height));
    return { box, fits: slopes.map((slope) => Math.max(0, ...partners.map((other) => fit(other, slope)))) };
  });
  return shear(boxes, (box) => {
    // The small start makes level win where nothing votes.
    const scores = SHIFTS.map(() => 0.2);
    for (const vote of votes) {
      const weight = nearness(vote.box, box, ALIGN_REACH * lineHeight);
      vote.fits.forEach((fit, index) => (scores[index]! += weight * fit));
    }
    const rated = scores.map((score, index) => score * bell(SHIFTS[index]! / 1.6));
    return slopes[rated.indexOf(Math.max(...rated))]!;
  });
}

/** Moves the boxes of a levelled photo up or down, so that those printed on one line have the same `y`. */
export function flatten<Item extends Box>(boxes: Item[]): Item[] {
  const lineHeight = typical(boxes, (box) => box.height);
  return alignColumns(followLines(boxes, lineHeight), lineHeight);
}
