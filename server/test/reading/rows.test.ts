import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { rotate } from "../../src/services/reading/geometry";
import { decodeLine } from "../../src/services/reading/ocr/decode";
import { buildRows } from "../../src/services/reading/rows";

/** Labels and amounts 28 apart, with a blank line after every third. `drop` lowers the amounts, as a curl does. */
function page({ angle = 0, drop = 0, lines = 9 }) {
  return Array.from({ length: lines }, (_, line) => {
    const y = 28 * (line + Math.floor(line / 3));
    const box = (text: string, x: number, y: number, width: number) => ({
      ...rotate({ x, y }, angle),
      ...{ text, width, height: 20, angle, confidence: 0.9 },
    });
    return [box(`label${line}`, 100, y, 200), box(`amount${line}`, 560, y + drop, 80)];
  }).flat();
}

const texts = (boxes) => buildRows(boxes, 1).map(({ row }) => row.cells.map((cell) => cell.text));
const expected = (length: number) => Array.from({ length }, (_, line) => [`label${line}`, `amount${line}`]);

describe("rows", () => {
  it("keep a label with its amount at any angle, in any order of boxes", () => {
    const angles = fc.double({ min: -Math.PI, max: Math.PI, noNaN: true });
    fc.assert(
      fc.property(angles, fc.integer({ min: 1, max: 30 }), (angle, lines) => {
        expect(texts(page({ angle, lines }).reverse())).toEqual(expected(lines));
      }),
      { seed: 1 },
    );
  });

  it.each([-15, 15])("hold where a curl moves the amounts by %d, over half a line", (drop) => {
    expect(texts(page({ drop }))).toEqual(expected(9));
  });
});

describe("decoding a line", () => {
  const alphabet = ["", ..."0123456789$.", " "];
  /** Each step is a certain letter, or some letters' probabilities with the rest left to "no character". */
  function decode(...steps) {
    const rows = steps.map((step) => (typeof step === "string" ? { [step]: 1 } : { "": 0.5, ...step }));
    return decodeLine(Float32Array.from(rows.flatMap((row) => alphabet.map((at) => row[at] ?? 0))), alphabet).text;
  }

  it("merges repeats unless a blank parts them", () => {
    expect(decode("1", "1", "", "1")).toBe("11");
  });

  it("takes a doubtful 5 for a dollar sign, but not a sure one", () => {
    expect(decode({ 5: 0.8, $: 0.2 }, "2", "5")).toBe("$25");
  });

  it("takes a faint point only before cents", () => {
    const faint = { ".": 0.2 };
    expect(decode("2", faint, "4", "5")).toBe("2.45");
    expect(decode("2", faint, "4", "5", "6")).toBe("2456");
    expect(decode("2", faint, "4", "5", ".", "6", "0")).toBe("245.60");
  });
});
