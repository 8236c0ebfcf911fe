import { maskAtFullStrength } from "@tax-receipts/core";
import { describe, expect, test } from "vitest";
import { answerFromGuide, understand } from "../../src/services/chat/answer";
import { render } from "../../src/services/chat/figures";
import { passages } from "../../src/services/chat/guide";
import { searchGuide } from "../../src/services/chat/search";
import { yearAskedAbout } from "../../src/services/chat/year";
import { isOccupation, occupations } from "../../src/services/tax-data";
import { kinds } from "../../src/services/tax-data/knowledge";

const TODAY = "2027-01-06";
const nurse = occupations.find(({ id }) => id === "nurse");

function answerTo(typed) {
  const { question, hits, fy = 2026 } = understand(typed, undefined, TODAY);
  return answerFromGuide(hits, { question, fy, occupation: nurse, claims: "" }).text;
}

describe("every passage", () => {
  test("is short, filled in and untouched by the mask, for every year and occupation", () => {
    for (const passage of passages) {
      for (const [index, occupation] of occupations.entries()) {
        const text = render(passage, { question: "", fy: 2015 + index, occupation, claims: "None." });
        expect(text.split(/\s+/).length, passage.id).toBeLessThan(130);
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

  test("is found by its own sample questions", () => {
    const isFound = (passage, ask) =>
      searchGuide(ask)
        .slice(0, 2)
        .some((hit) => hit.passage === passage);
    expect(passages.flatMap((passage) => passage.asks.filter((ask) => !isFound(passage, ask)))).toEqual([]);
  });
});

test.each([
  ["how much per k can i get back for 23/24", "85 cents"],
  ["did about 3,200 kms for work this yr, whats that come to", "$2,912"],
  ["I drove 8000 km for work in 2025-26", "5,000 km of work trips gives $4,400"],
  ["car rate for 2027-28?", "no confirmed rate for 2027–28"],
  ["I did 900 hours from home in 2023-24", "$603"],
  ["wfh rate?", "no confirmed rate for 2026–27"],
  ["using the 70c method, can I still claim my mobile", "already covers"],
  ["can i still do the $300 without receipts", "repealed"],
  ["whats the most i can claim with no proof for 2024-25", "$300 or less"],
  ["can I use the $1,000 thing on my 2025-26 return", "doesn't apply until 2026–27"],
  ["is there a minimum donation for my 2023 return", "$2 or more"],
  ["how long do you write off an iphone over", "3 years for a mobile phone"],
  ["whats the deadline", "Monday 1 November 2027"],
  ["when was my 2024-25 return due", "Friday 31 October 2025"],
  ["can i claim parkng at the office", "can't claim parking"],
  ["is my unifrom deductable", "compulsory uniform"],
  ["can I claim a soldering iron", "tools and equipment"],
  ["what do sparkies usually claim", "boots"],
  ["bought a textbook in USD", "\n\nRelated: "],
  ["can i claim my yacht", "I don't know: my guide doesn't cover that. Here is the general rule."],
])("%s", (question, fact) => {
  expect(answerTo(question)).toContain(fact);
});

test.each([
  ["my boss refunds my phone bill, can I claim it too", "reimbursed"],
  ["I bought boots and wasn't reimbursed", "protective-clothing"],
  ["can I claim school supplies for my classroom", "teaching"],
  ["deductions for plumbers", "occupation"],
])("%s leads with %s", (question, id) => {
  expect(searchGuide(question)[0].passage.id).toBe(id);
});

test.each(["whats the weather in Perth", "best coffee in melbourne", "how does stamp duty work", "hello"])(
  "%s is outside the guide",
  (question) => expect(searchGuide(question)).toEqual([]),
);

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
