import { describe, expect, it } from "vitest";
import { judged, receipt, taxpayer } from "./purchases";

const judgeOne = (who, merchant, item, cents = 9900) => judged(who, receipt(merchant, [[item, cents]]))[0];

/** Each row is: occupation | merchant | item | category, confidence and work use. */
function table(name, rows) {
  const cases = rows
    .trim()
    .split("\n")
    .map((row) => row.trim().split(" | "));
  describe(name, () => {
    it.each(cases)("%s, %s: %s is %s", (occupation, merchant, item, expected) => {
      const { category, confidence, workUsePct } = judgeOne(occupation, merchant, item);
      expect(`${category} ${confidence} ${workUsePct}`).toBe(expected);
    });
  });
}

table(
  "the occupation decides",
  `nurse | Corner Store | Pulse oximeter | D5 high 100
  teacher | Corner Store | Pulse oximeter | none medium 0
  tradie | Corner Store | Angle grinder | D5 high 100
  office | Corner Store | Angle grinder | none medium 0
  other | Corner Store | Angle grinder | D5 low 0
  hospitality | Corner Store | Boning knife | D5 high 100
  cleaner | Coles | Oven cleaner | D5 high 100
  accountant | Coles | Oven cleaner | none medium 0
  truck-driver | Corner Store | Load binder | D5 high 100
  police | Corner Store | Duty belt | D5 high 100
  miner | Corner Store | Zip side boots | D3 high 100
  real-estate | Corner Store | Letterbox drop | D5 high 100
  engineer | Corner Store | Vernier calipers | D5 high 100
  sales | Linkt | Tolls for March | D2 medium 0
  retail | Linkt | Tolls for March | D2 low 0`,
);

table(
  "the item outweighs the shop, which settles only what is vague",
  `tradie | Mitre 10 | Four burner barbecue | none high 0
  tradie | Total Tools | ZX-40 Pro | D5 medium 100
  teacher | Total Tools | ZX-40 Pro | none low 0
  tradie | Corner Store | ZX-40 Pro | D5 low 0
  tradie | Woolworths | ZX-40 Pro | none low 0
  retail | SDA | Membership | D5 high 100
  retail | Riverside Gym | Membership | none medium 0
  retail | Corner Store | Membership | D5 low 0
  tradie | The Anvil Bistro | Hammer burger | none high 0
  office | Ace Dry Cleaners | 2 shirts | D3 low 0
  office | Pay Pals | Oxfam | gifts medium 100
  office | Hilltop Cosmetics | Velvet foundation | none medium 0
  office | Riverside Gym | Small group training | none high 0
  nurse | Nurses Health Fund | Gold plan | none medium 0
  office | Corner Store | Nike AF1 | D3 low 0`,
);

table(
  "the thing itself is found among the words around it",
  `it | Corner Store | Sleeping bag for laptop nights | none medium 0
  teacher | Corner Store | Training shoes | D3 low 0
  teacher | Corner Store | Fine point marker | D5 medium 100
  teacher | Corner Store | Two course dinner | none high 0
  doctor | Corner Store | Reflex hammer | D5 high 100`,
);

table(
  "a word can turn the answer",
  `retail | Corner Store | Polo shirt | D3 low 0
  retail | Corner Store | Polo shirt with embroidered logo | D3 medium 100
  retail | Corner Store | Polo shirt, no logo | D3 low 0
  tradie | Corner Store | Kids hi-vis vest | none medium 0
  tradie | SafeWork | Forklift licence renewal | D5 high 100
  tradie | SafeWork | Forklift licence application | none medium 0
  tradie | Corner Store | Spanner set, reimbursed | none medium 0
  teacher | Corner Store | Jigsaw puzzle for classroom | D5 medium 100
  sales | Secure Parking | Staff parking | D2 low 0
  office | Secure Parking | Parking, client meeting | D2 medium 100
  office | Ibis | 2 nights for conference | D4 medium 100
  other | Lifeline | Donation | gifts high 100
  other | Hill Street Trust | Donation | gifts medium 100
  nurse | ANMF | Ticket to the awards | none medium 0
  nurse | Ace Dry Cleaners | Dry clean suit | D3 low 0
  tradie | Corner Store | Drill shorts | D3 low 0
  other | Lifeline | Pre-loved lamp | none medium 0
  other | Lifeline | Raffle tickets | none high 0`,
);

table(
  "study must suit the current job",
  `nurse | Corner College | Palliative care workshop | D4 high 100
  tradie | Corner College | Palliative care workshop | D4 low 0
  tradie | Corner College | Leadership workshop | D4 medium 100
  nurse | Corner College | Pottery workshop | D4 low 0
  nurse | Corner College | Master of Nursing, student contribution | none medium 0`,
);

table(
  "shortened and misread words",
  `nurse | Corner Store | STETH0SC0PE | D5 medium 100
  nurse | Corner Store | SPHYGMOMANOM | D5 medium 100
  tradie | Corner Store | S/DRIVER SET | D5 high 100
  tradie | Corner Store | WHEELBRRW | D5 medium 100
  tradie | Corner Store | SPRT LEVEL | D5 medium 100
  tradie | Corner Store | CHISELKIT | D5 medium 100
  tradie | Corner Store | Hivis jacket | D3 high 100
  tradie | Corner Store | Tape measvre | D5 medium 100
  office | Corner Store | Calculater | D5 medium 100`,
);

describe("reasons", () => {
  it.each([
    ["Business shirt", /normally not deductible/],
    ["Train ticket", /normally not deductible/],
    ["Unleaded", /logbook.*cents per kilometre/],
    ["Mobile plan", /fixed home-working rate/],
    ["Copy paper", /fixed home-working rate/],
    ["Donation", /deductible gift recipient/],
    ["ZX-40 Pro", /could not tell/],
  ])("for %s names the rule", (item, rule) => {
    expect(judgeOne("office", "Corner Store", item).reason).toMatch(rule);
  });

  it("links to the guide for the user's own occupation", () => {
    expect(judgeOne("nurse", "Corner Store", "Parking fine").source.url).toMatch(/nurses-and-midwives/);
  });

  it("tells a contractor where work costs go, but not gifts", () => {
    const contractor = taxpayer("tradie", { employmentType: "contractor" });
    expect(judgeOne(contractor, "Corner Store", "Chisel").reason).toMatch(/business section/);
    expect(judgeOne(contractor, "Lifeline", "Donation").reason).not.toMatch(/business section/);
  });
});

it("judges Other by the nearest occupation", () => {
  const sparky = taxpayer("other", { occupationOther: "Apprentice sparky" });
  expect(judgeOne(sparky, "Corner Store", "Wire stripper")).toMatchObject({ category: "D5", confidence: "high" });
});

it("counts union fees, and not tools, on top of the standard deduction", () => {
  expect(judgeOne("tradie", "ETU", "Dues").onTopOfStandard).toBe(true);
  expect(judgeOne("tradie", "Corner Store", "Chisel").onTopOfStandard).toBe(false);
});
