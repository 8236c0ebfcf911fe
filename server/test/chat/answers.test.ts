import { describe, expect, test } from "vitest";
import { bought, receipt, record } from "../../../core/test/receipts";
import { passages } from "../../src/services/chat/guide";
import { judgeDescribed } from "../../src/services/deductions/described";
import { replyTo } from "./reply-to";

const OPENINGS = { yes: /^Yes\b/, no: /^No\b/, depends: /^It depends/, unknown: /^I(?:'m not sure| don't know)/ };

describe("verdicts", () => {
  const cases = [
    ["no", "I live 40 km from work, can I claim the drive?"],
    ["no", "Can I claim my son's school laptop?"],
    ["no", "my boss refunds my phone bill, can I claim it too"],
    ["no", "Mum bought me an office chair. Can I claim it?"],
    ["no", "can i claim parkng at the office"],
    ["no", "using the 70c method, can I still claim my mobile"],
    ["no", "Can I claim a welding course so I can switch careers?"],
    ["no", "Bought a ribbon tshirt, can I claim it as a donation?"],
    ["no", "Can I claim the full $1,200 for a laptop straight away?"],
    ["no", "Do I need a separate room for the fixed rate?"],
    ["yes", "I bought non-slip shoes and wasn't reimbursed. Deductible?"],
    ["yes", "I know the commute isn't claimable, but can I claim driving between two clinics?"],
    ["yes", "is my unifrom deductable"],
    ["yes", "Is a scan of the receipt enough?"],
    ["depends", "Can I claim parking?"],
    ["depends", "Work paid half of my course, can I claim the rest?"],
    ["unknown", "Can I claim a flibbet for my uniform?"],
    ["unknown", "Can I claim it?"],
    ["unknown", "Can I claim the interest on my rental property?"],
    ["unknown", "best coffee in melbourne"],
  ];

  test.each(cases)("%s: %s", async (verdict, question) => {
    const reply = await replyTo(question);
    expect(reply).toMatchObject({ verdict, text: expect.stringMatching(OPENINGS[verdict]) });
    expect(reply.text).not.toContain("comes to");
  });

  test("are tested on questions that the search has not been given", () => {
    const indexed = passages.flatMap(({ asks }) => asks);
    expect(cases.filter(([, question]) => indexed.includes(question))).toEqual([]);
  });

  test.each(["nurse", "teacher", "tradie", "it"])("refuse what the cards refuse, for a %s", async (occupation) => {
    for (const thing of [
      "stethoscope",
      "angle grinder",
      "jigsaw puzzle",
      "fob watch",
      "lipstick",
      "monitor",
      "hard hat",
    ]) {
      const { category, confidence } = judgeDescribed(thing, { occupation, employmentType: "employee" });
      const { verdict } = await replyTo(`Can I claim a ${thing}?`, { occupation });
      expect(verdict === "no", thing).toBe(category === "none");
      if (confidence === "low") expect(verdict, thing).not.toBe("yes");
    }
  });
});

test.each([
  ["how much per k can i get back for 23/24", "85 cents"],
  ["did about 3,200 kms for work this yr, whats that come to", "$2,912"],
  ["I drove 8000 km for work in 2025-26", "$4,400"],
  ["40km between clinics twice a week for 45 weeks, how much", "$3,276"],
  ["car rate for 2027-28?", "no confirmed rate for 2027–28"],
  ["I did 900 hours from home in 2023-24", "$603"],
  ["wfh 2 days a week, 8 hrs a day, all year except 4 weeks. how much?", "$537.60"],
  ["wfh rate?", "no confirmed rate for 2026–27"],
  ["2 loads of scrubs a week mixed with other washing for 48 weeks, how much", "$48"],
  ["phone plan is $65 a month and 30% work, how much can I claim", "$234"],
  ["$2,000 laptop from 1 Jan 2027, 60% work. How much can I claim?", "$595.07"],
  ["how much gst is in $110", "is $10"],
  ["how much tax on 80k", "$14,520"],
  ["I earn $46,000, how much does a $2,000 deduction save?", "$450"],
  ["What is the tax-free threshold?", "$18,200"],
  ["can i still do the $300 without receipts", "repealed"],
  ["whats the most i can claim with no proof for 2024-25", "$300 or less"],
  ["can I use the $1,000 thing on my 2025-26 return", "doesn't apply until 2026–27"],
  ["is there a minimum donation for my 2023 return", "$2 or more"],
  ["how long do you write off an iphone over", "3 years"],
  ["which label do union fees go under", "D5"],
  ["whats the deadline", "Monday 1 November 2027"],
  ["when was my 2024-25 return due", "Friday 31 October 2025"],
  ["what do sparkies usually claim", "boots"],
  ["How do I add a trip?", "On Home"],
  [["Can I claim a desk?", "What if it cost $450?"], "20 years"],
  [["Can I claim a laptop?", "what if it's for my son?"], "someone else"],
  [["What's the km rate?", "so 3000 km?", "and in 2023-24"], "$2,550"],
  [["I work 20 hours a week from home, how much is that?", "48 weeks"], "$672"],
  [["Can I claim a desk?", "Can I claim my haircut?"], "grooming"],
])("%s", async (questions, fact) => {
  expect((await replyTo(questions)).text).toContain(fact);
});

test.each(["thanks", "and a flibbet?", "what if it is purple"])("%j does not repeat the last verdict", async (text) => {
  expect((await replyTo(["Can I claim my scrubs?", text])).verdict).toBe("unknown");
});

describe("the user's own records", () => {
  const boots = bought("Steel cap boots", 18_000, {}, { docDate: "2026-08-03", deduction: { category: "D3" } });
  const documents = [
    boots,
    bought("Unleaded 91", 7000, { kind: "fuel" }, { merchant: "Roo Stop", deduction: { userDecision: "pending" } }),
    receipt({
      merchant: "Wombat Mart",
      docDate: "2026-10-20",
      names: ["Notebook", "Biscuits"],
      amounts: [1200, 500],
      deductions: [
        { lines: [0], userDecision: "accepted", workUsePct: 50 },
        { lines: [1], category: "none" },
      ],
    }),
    bought("Ladder", 9900, {}, { kind: "quote" }),
  ];
  const records = [record("home", { date: "2026-08-03", hours: 10 })];

  test.each([
    ["How much have I spent on parking?", /^I found no receipts matching “parking”/],
    ["How much did I spend on boots at Kmart?", /^I found no receipts/],
    ["How much have I spent at Wombat?", /^You have spent \$17\.00/],
    ["how much was my notebook", /^You have spent \$12\.00.*claimed \$6\.00/],
    ["What have I spent on petrol?", /same kind\. You have spent \$70\.00/],
    ["What did I spend in October?", /^You have spent \$87\.00 in October 2026/],
    ["What's my D3 total?", /^You have claimed \$180\.00 at D3/],
    ["How much have I claimed?", /^You have claimed \$193\.00/],
    ["How many receipts do I have?", /^You have 3 receipts/],
    ["What is left to review?", /^You have 1 receipt to review.*\nUnleaded/],
    ["anything I still need to check?", /^You have 1 receipt to review/],
    ["what's the dearest thing I've added", /^Your biggest purchase/],
    ["total clothing this year?", /^You have spent \$180\.00 at D3/],
    ["How much did I spend at bilbysupplies?", /^You have spent \$/],
    ["How many hours have I logged?", /^You have recorded 10 hours/],
    [["What did I spend in October?", "and August?"], /^You have spent \$180\.00 in August/],
    ["What did I buy in March 2025?", /^[^$]*need the subscription/],
  ])("%s", async (questions, expected) => {
    expect((await replyTo(questions, { documents, records })).text).toMatch(expected);
  });

  test("the biggest is linked", async () => {
    const { receipts } = await replyTo("What's my biggest purchase?", { documents });
    expect(receipts).toEqual([{ documentId: boots.id, title: "Bilby Supplies", detail: "$180.00 · 3 Aug 2026" }]);
  });
});
