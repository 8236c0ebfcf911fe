import { maskAtFullStrength } from "@tax-receipts/core";
import { describe, expect, test } from "vitest";
import { filledIn, render } from "../../src/services/chat/figures";
import { passages, rulings } from "../../src/services/chat/guide";
import { CUES } from "../../src/services/chat/understanding/cues";
import { INTENT_NAMES } from "../../src/services/chat/understanding/intent";
import { yearAskedAbout } from "../../src/services/chat/understanding/year";
import { isOccupation, occupations } from "../../src/services/tax-data";
import { kinds } from "../../src/services/tax-data/knowledge";
import { replyTo, TODAY } from "./reply-to";

const allRulings = Object.values(rulings).flat();

describe("the guide", () => {
  test("is short, filled in and untouched by the mask, for every year and occupation", () => {
    for (const [index, occupation] of occupations.entries()) {
      const asked = { fy: 2015 + index, occupation };
      const texts = [
        ...passages.map((passage) => render(passage, asked)),
        ...allRulings.map(({ says = "" }) => filledIn(says, asked)),
      ];
      for (const text of texts) {
        expect(text.split(/\s+/).length, text).toBeLessThan(130);
        expect(text).not.toMatch(/[{}]|undefined|unknown years|NaN|\$0\b/);
        expect(maskAtFullStrength([text])).toEqual([text]);
      }
    }
  });

  test("names only kinds and occupations that exist", () => {
    const unknownKinds = passages.flatMap((passage) => passage.kinds).filter((id) => !kinds.some((k) => k.id === id));
    expect(unknownKinds).toEqual([]);
    expect(passages.flatMap(({ notes }) => Object.keys(notes)).filter((id) => !isOccupation(id))).toEqual([]);
  });

  test("has rulings that test only tags that a question can have", () => {
    const tags = new Set([
      ...Object.keys(CUES),
      ...INTENT_NAMES.map((intent) => `?${intent}`),
      ...passages.flatMap(({ id, family }) => [`@${id}`, `+${id}`, `@${family}`]),
      ...["@nothing", "namesThing", "followUp", "unknownObject"],
    ]);
    const tested = allRulings.flatMap(({ when }) => when.flat()).map((tag) => tag.replace("!", ""));
    expect(tested.filter((tag) => !tags.has(tag))).toEqual([]);
  });

  test("answers each subject that it may offer as a tap, even in the middle of a thread", async () => {
    for (const { title, source } of passages) {
      expect((await replyTo(["Can I claim a yacht?", title])).sources, title).toEqual([source]);
    }
  });
});

test.each([
  ["for 2024-25", 2024],
  ["in 2023/2024", 2023],
  ["FY25", 2024],
  ["my 2026 return", 2025],
  ["bought in August 2025", 2025],
  ["bought on 12/05/2026", 2025],
  ["last financial year", 2025],
  ["it was fine last year, what about this year", 2026],
  ["a $2025 laptop and 2020 km", undefined],
  ["I work 20-21 hours a week", undefined],
  ["I drive my 2019 Corolla", undefined],
])("the year in %j", (question, fy) => {
  expect(yearAskedAbout(question, TODAY)).toBe(fy);
});
