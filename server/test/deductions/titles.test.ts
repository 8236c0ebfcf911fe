// In titles.txt, "# occupation | seller | category" opens a group of "title | dollars | life" rows.
// A life is its years, "lasts" for any, or "spent" for none. The titles are model-written and model-labelled.
import { readFileSync } from "node:fs";
import { expect, it } from "vitest";
import { thingsIn } from "../../src/services/deductions/things";
import { judged, receipt } from "./purchases";

const titles = readFileSync(new URL("titles.txt", import.meta.url), "utf8")
  .trim()
  .split("\n\n")
  .flatMap((group) => {
    const [[occupation, seller, category], ...rows] = group
      .slice(2)
      .split("\n")
      .map((row) => row.split(" | "));
    return rows.map(([title, dollars, life]) => {
      const document = receipt(seller, [[title, Number(dollars) * 100]]);
      const years = thingsIn(document, "")[0].life?.years;
      return { title, category, life, years, isDear: Number(dollars) > 300, card: judged(occupation, document)[0] };
    });
  });

function isRight({ category, life, years, card }: (typeof titles)[number]): boolean {
  const isOffered = card.category !== "none" && card.confidence !== "low";
  if (category === "none") return !isOffered;
  const isLifeRight = !life || (life === "lasts" ? Boolean(years) : life === String(years ?? "spent"));
  // Whether a vehicle is for work is always asked.
  return card.category === category && (isOffered || category === "D1") && isLifeRight;
}

it("lets no dear equipment escape depreciation", () => {
  const equipment = titles.filter(({ isDear, life }) => isDear && life && life !== "spent");
  expect(equipment.length).toBeGreaterThan(150);
  expect(equipment.filter(({ years }) => !years).map(({ title }) => title)).toEqual([]);
});

it("judges 97 in 100 product titles rightly", () => {
  const wrong = titles.filter((title) => !isRight(title)).map(({ title }) => title);
  expect(wrong.length / titles.length, wrong.join("\n")).toBeLessThan(0.03);
});
