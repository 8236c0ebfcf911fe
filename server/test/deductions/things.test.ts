import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { thingsIn } from "../../src/services/deductions/things";
import { type Line, receipt } from "./purchases";

const thingsOn = (merchant: string, lines: Line[], text = "") => thingsIn(receipt(merchant, lines), text);
const thing = (item: string, dollars: number, merchant = "Corner Store") =>
  thingsOn(merchant, [[item, dollars * 100]])[0];

describe("a dear line is equipment whatever else it mentions", () => {
  it.each([
    ["Kestrel T14 Laptop 16GB, 3 Year Warranty", 2],
    ["Laptop 16GB 12 month warranty", 2],
    ["Laptop 14in 32GB 1TB backlit keyboard", 2],
    ["Creator notebook i7 32GB", 2],
    ["Tablet computer with training and toner", 4],
    ["Refurbished smartphone - serviced and tested", 3],
    ["Desktop PC + 12 months onsite support", 4],
    ["Standing desk including installation", 20],
    ["Colour laser printer duplex printing", 5],
    ["Ex-hire generator", 5],
    ["Laptop 14in express shipping", 2],
    ["Milwaukee repair flood light skin", 3],
    ["Hammer drill with two batteries", 3],
    ["Laptop and antivirus software subscription bundle", 2],
    ["Laptop 3 year onsite repair cover", 2],
    ["M18 cordless crown stapler", 3],
    ["Mitre saw 305mm blade", 7],
    ["Video conference system", 4],
    ["Electric heavy duty stapler", 5],
    ["Paper creasing machine", 5],
    ["Quillon Brava 5500", 5],
    ["Quillon Brava with batteries", 5],
    ["Treadmill", 5],
  ])("%s lasts %d years", (item, years) => {
    expect(thing(item, 900)).toMatchObject({ life: { years }, role: null });
  });

  it("holds for any unknown name and quantity", () => {
    const names = fc.stringMatching(/^Zq[a-z]{4,8} [A-Z]\d{3}$/);
    fc.assert(
      fc.property(names, fc.integer({ min: 30001, max: 140000 }), fc.integer({ min: 1, max: 500 }), (...line) => {
        expect(thingsOn("Officeworks", [line])[0]).toMatchObject({ life: { assumed: true }, role: null });
      }),
      { seed: 3, numRuns: 50 },
    );
  });
});

it.each([
  "Laptop screen replacement",
  "Extended warranty for laptop",
  "Laser level calibration",
  "Repair to demolition hammer - armature and labour",
  "Excavator - 3 day hire",
  "Wound care workshop with workbook",
  "Annual software subscription",
  "Union dues",
  "Black toner print cartridge",
  "Framing timber 90x45",
  "Diesel premium",
  "Gym membership",
  "Consulting, 4 hours",
])("%s is not equipment at any price", (item) => {
  expect(thing(item, 900).life).toBeNull();
});

it("takes several cheap garments for no equipment", () => {
  expect(thingsOn("Corner Store", [["Scrub top", 40000, 8]])[0].life).toBeNull();
});

it.each([
  ["18V hammer drill", 3],
  ["Cordless screwdriver", 3],
  ["Petrol chainsaw", 3],
  ["Corded angle grinder", 5],
  ["Air nailer", 5],
  ["Torque wrench", 10],
  ["Mirrorless camera with zoom lens", 3],
  ["Zoom lens", 5],
  ["Wireless router", 5],
  ["Docking station", 4],
  ["Oak bookcase", 15],
  ["Steel filing cabinet", 20],
  ["Suitcase", 10],
])("%s has its listed life of %d years, though it is cheap", (item, years) => {
  expect(thing(item, 90).life).toEqual({ years, assumed: false });
});

it.each([
  ["RICE PAPER ROLLS", "Corner Store", "groceries"],
  ["Spanner crab meat 140g", "Coles", "groceries"],
  ["Black peppercorn grinder", "Coles", "groceries"],
  ["125mm 9 hole abrasive discs", "Corner Store", "tool-consumables"],
  ["Printer duplex printing", "Corner Store", "printer"],
  ["Milwaukee LED penlight", "Corner Store", "site-equipment"],
  ["iPhone 15 charging cable", "Corner Store", "phone-accessories"],
  ["Soundbar audio dongle", "Corner Store", "appliance"],
  ["LEGO police training academy", "Corner Store", "toys"],
  ["Flash memory camcorder", "Corner Store", "camera"],
  ["Pacvac backpack", "Central Cleaning Supplies", "cleaning-equipment"],
  ["Brava ultra pad", "Coles", "groceries"],
  ["Scotch shipping tape", "Corner Store", "stationery"],
  ["Chocolate mouse", "Coles", "groceries"],
  ["SFP module", "Corner Store", "computer-accessories"],
  ["Orange highlighter", "Coles", "stationery"],
])("finds the thing in %s", (item, merchant, kind) => {
  expect(thing(item, 40, merchant).kind).toBe(kind);
});

describe("vehicles", () => {
  it.each([
    ["Used 2019 Toyota Corolla hatch, 12 months rego, new tyres", 16000, 8],
    ["2008 Holden sedan", 3000, 8],
    ["Volkswagen Golf 110TSI", 39000, 8],
    ["Isuzu single cab ute 3.0L diesel", 52000, 7.5],
    ["Kawasaki 650 motorcycle", 9000, 7],
  ])("%s is a purchase", (item, dollars, years) => {
    expect(thing(item, dollars)).toMatchObject({ role: "vehicle", life: { years, assumed: false } });
  });

  it.each([
    ["Unleaded 91", 80],
    ["Hilux logbook service", 1900],
    ["Gearbox replacement Ford Ranger", 6200],
    ["Comprehensive insurance - Toyota Camry", 1800],
    ["Vehicle registration renewal", 900],
    ["Car lease", 1600],
    ["Windscreen supply and fit", 1250],
    ["Interest charged on car loan", 5400],
  ])("%s is a running cost", (item, dollars) => {
    expect(thing(item, dollars)).toMatchObject({ role: "vehicle-cost", life: null });
  });

  it("counts duty, delivery and options as part of the vehicle, but not its registration", () => {
    const invoice = thingsOn("Bayside Motors", [
      ["Zephyr GT2", 4000000],
      ["Stamp duty", 160000],
      ["Tow bar", 120000],
      ["Vehicle registration", 90000],
    ]);
    expect(invoice.map(({ role, life }) => [role, life?.years])).toEqual([
      ["vehicle", 8],
      ["vehicle", 8],
      ["vehicle", 8],
      ["vehicle-cost", undefined],
    ]);
  });

  it("tells a loan's interest from its principal, and a car loan from another", () => {
    const kindsUnder = (heading: string) =>
      thingsOn(
        "Keel Bank",
        [
          ["Principal repaid", 600000],
          ["Interest", 180000],
        ],
        heading,
      ).map(({ kind }) => kind);
    expect(kindsUnder("Car loan statement")).toEqual(["loan-principal", "vehicle-interest"]);
    expect(kindsUnder("Personal loan statement")).toEqual(["loan-principal", "interest"]);
  });
});

it.each(["Mobile plan", "nbn plan", "Electricity", "Copy paper", "Ink cartridge"])(
  "the home rate absorbs %s",
  (item) => {
    expect(thing(item, 450)).toMatchObject({ role: "home-cost", life: null });
  },
);

it("gives one thing for each charged line, or one for a receipt that has none", () => {
  const lines: Line[] = [
    ["Chisel", 2000],
    ["Shipping", 900],
    ["Discount", -500],
  ];
  expect(thingsOn("Corner Store", lines).map(({ kind }) => kind)).toEqual(["hand-tools", "surcharge"]);
  expect(thingsIn(receipt("Officeworks", [], { totalCents: 90000 }), "")).toEqual([
    { lineItemId: null, kind: "stationery", life: { years: 5, assumed: true }, role: null },
  ]);
});
