import { MAX_CENTS, MAX_LINE_ITEMS } from "@tax-receipts/core";
import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { extractFields } from "../../src/services/fields";
import { inventedReceipts, rowsOf, TODAY } from "./printed";

const read = (...lines) => extractFields(rowsOf(lines.join("\n")), TODAY).fields;
const scan = (...lines) => extractFields(rowsOf(lines.join("\n"), 0.97), TODAY);
const amounts = (fields) => fields.lineItems.map((item) => item.amountCents);

describe("dates", () => {
  test.each([
    ["3/4/26", "2026-04-03"],
    ["03.04.2026", "2026-04-03"],
    ["2026-04-03", "2026-04-03"],
    ["03APR26", "2026-04-03"],
    ["3rd of April 2026", "2026-04-03"],
    ["Apr 3, 2026", "2026-04-03"],
    ["03/04/2610:38", "2026-04-03"],
    ["O3/O4/2O26", "2026-04-03"],
    ["04/23/2026", "2026-04-23"],
    ["Apr3'26", "2026-04-03"],
    ["Apr 3, 26", "2026-04-03"],
    ["Apr0326 01:47PM", "2026-04-03"],
    ["3/4/26,9:08", "2026-04-03"],
    ["12:1103/04/26", "2026-04-03"],
    ["03 04 2026", "2026-04-03"],
    ["5550123/03.04.2026", "2026-04-03"],
    ["April 03, 2026: 11:42 AM", "2026-04-03"],
    ["APRIL  3, 2026", "2026-04-03"],
    ["3 de abril de 2026", "2026-04-03"],
    ["3. März 2026", "2026-03-03"],
    ["Apr 3 18:45", null],
    ["31/02/2026", null],
    ["07/01/2027", null],
  ])("%s is %s", (printed, date) => {
    expect(scan("Kemp Hardware", `Date: ${printed}`).fields.docDate).toBe(date);
  });

  test("a due date or a period is never the purchase date", () => {
    expect(read("Kemp Hardware", "Due date   20/05/2026", "1 Apr 2026 to 30 Apr 2026").docDate).toBeNull();
  });

  test("a forwarder's name and date are never the answer", () => {
    const fields = read(
      "From: Ana Okafor <ana@example.com>",
      "Date: 3 Jul 2026",
      "Subject: Fwd: receipt",
      "Total   $9.00",
    );
    expect(fields).toMatchObject({ merchant: null, docDate: null, totalCents: 900 });
  });
});

describe("misread amounts", () => {
  const docket = (total) => [
    "Kemp Hardware",
    "Gloves    12.25",
    "Tape      15.00",
    `TOTAL     ${total}`,
    "EFTPOS    27.25",
  ];

  test.each(["527.25", "S27.25", "2725", "27. 25", "27,25", "$2725"])(
    "a total read as %s is mended by the sums",
    (total) => {
      expect(scan(...docket(total)).fields.totalCents).toBe(2725);
    },
  );

  test("dollar signs that all read as 5 are exposed by the items", () => {
    const { fields } = scan(
      "Kemp Hardware",
      "Gloves    12.25",
      "Tape      15.00",
      "TOTAL    527.25",
      "CASH     550.00",
      "CHANGE   522.75",
    );
    expect(fields).toMatchObject({ totalCents: 2725, doubtfulFields: [] });
  });

  test("a total that nothing bears out is marked, and its row is named", () => {
    const { fields, doubtfulRows } = scan("Kemp Hardware", "Gloves    12.25", "Tape      15.00", "TOTAL     87.25");
    expect(fields.doubtfulFields).toContain("totalCents");
    expect(doubtfulRows).toContain(3);
  });

  test("a fee under the total that no later total explains marks it", () => {
    const { fields } = scan(...docket("27.25"), "Surcharge  0.41", "TOTAL AUD");
    expect(fields.doubtfulFields).toContain("totalCents");
  });

  test("an ABN that fails its checksum is left out, and its row is named", () => {
    const { fields, doubtfulRows } = scan("Kemp Hardware", "ABN 12 345 678 901", ...docket("27.25"));
    expect(fields.abn).toBeNull();
    expect(doubtfulRows).toEqual([1]);
  });
});

test("a total or GST that is not printed is not worked out", () => {
  expect(read("Kemp Hardware", "Gloves   12.25", "Tape     15.00", "Prices include GST")).toMatchObject({
    totalCents: null,
    gstCents: null,
  });
});

test("descriptions are joined and lose their codes, and quantities are whole", () => {
  const { lineItems } = read(
    "Code      Description            Qty    Price    Amount",
    "KB-0093   Ergonomic keyboard,    2      80.00    160.00",
    "          split layout",
    "          Labour                 1.5    90.00    135.00",
    "Diesel",
    "  20.50 L @ $2.00/L                               41.00",
    "3 x Flat white                                    15.00",
    "27 inch monitor                                  270.00",
    "Total                                            621.00",
  );
  expect(lineItems.map(({ description, quantity }) => [description, quantity])).toEqual([
    ["Ergonomic keyboard, split layout", 2],
    ["Labour", 1],
    ["Diesel", 1],
    ["Flat white", 3],
    ["27 inch monitor", 1],
  ]);
});

test("a bare number is a quantity only in a column of them", () => {
  const quantities = (...lines) =>
    read("Kemp Hardware", ...lines, "Total   460.00").lineItems.map((item) => item.quantity);
  expect(quantities("2 Chairs   400.00", "3 Lamps     60.00")).toEqual([2, 3]);
  expect(quantities("2 drawer cabinet   400.00", "Lamp                60.00")).toEqual([1, 1]);
  expect(quantities("1   Lamp       60.00", "2   Cabinet   400.00")).toEqual([1, 1]);
});

test("an invoice and its payment receipt share a reference", () => {
  const invoice = read(
    "Kemp Hardware",
    "Invoice no: INV-204",
    "Desk   $90.00",
    "Total   $90.00",
    "Due date 20/05/2026",
  );
  const receipt = read("Kemp Hardware", "Receipt no: 7781", "Invoice   INV-204", "Amount paid   $90.00");
  expect(invoice).toMatchObject({ reference: "INV-204", isUnpaid: true });
  expect(receipt).toMatchObject({ reference: "INV-204", isUnpaid: false });
});

describe("limits", () => {
  test("a very long list is cut, and its total still adds up", () => {
    const fields = read("Kemp Hardware", "Washer   0.10\n".repeat(5000), "Total   500.00");
    expect(fields).toMatchObject({ totalCents: 50000, doubtfulFields: [] });
    expect(fields.lineItems).toHaveLength(MAX_LINE_ITEMS);
  });

  test("any jumble of receipt lines gives fields that can be stored", () => {
    const printed = inventedReceipts().flatMap(({ text }) => text.split("\n"));
    const line = fc.oneof(fc.constantFrom(...printed), fc.string(), fc.constant("Total   9,999,999.99"));
    const property = fc.property(
      fc.array(line, { maxLength: 40, size: "max" }),
      fc.constantFrom(1, 0.8),
      (lines, confidence) => {
        const { fields } = extractFields(rowsOf(lines.join("\n"), confidence), TODAY);
        expect(fields.foreign?.totalCents ?? 0).toSatisfy((value) => Number.isSafeInteger(value) && value >= 0);
        for (const cents of [fields.totalCents, fields.gstCents, ...amounts(fields).map(Math.abs)]) {
          expect(cents ?? 0).toSatisfy((value) => Number.isInteger(value) && value >= 0 && value <= MAX_CENTS);
        }
        expect(fields.lineItems.every(({ quantity }) => Number.isInteger(quantity) && quantity >= 1)).toBe(true);
        expect((fields.docDate ?? TODAY) <= TODAY).toBe(true);
      },
    );
    fc.assert(property, { seed: 4, numRuns: 200 });
  });
});
