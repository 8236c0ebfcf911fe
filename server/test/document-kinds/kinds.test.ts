import { readFileSync } from "node:fs";
import { maskText } from "@tax-receipts/core";
import { describe, expect, it } from "vitest";
import { tellKind } from "../../src/services/document-kinds";
import { namedYear } from "../../src/services/document-kinds/named-year";
import { extractFields } from "../../src/services/fields";
import { inventedReceipts, rowsOf, TODAY } from "../fields/printed";

const OWN_ABN = "51824753556";

const tell = (text, ownAbn = null) => tellKind(maskText(text), extractFields(rowsOf(text), TODAY).fields, ownAbn);

/** Each case is "=== kind [year]: title", then its text. */
const casesIn = (file) =>
  readFileSync(new URL(file, import.meta.url), "utf8")
    .split(/^=== /m)
    .slice(1)
    .map((entry) => {
      const [, kind, year, title, text] = /^([\w-]+) ?(\d*): (.*)\n([^]*)/.exec(entry);
      return { kind, statementFy: year ? Number(year) : null, title, text };
    });

describe("a document's kind", () => {
  it.each([...casesIn("not-purchases.txt"), ...casesIn("purchases.txt")])(
    "is $kind for $title",
    ({ text, kind, statementFy }) => expect(tell(text)).toEqual({ kind, statementFy }),
  );

  it("is purchase for every receipt that the field tests read", () => {
    const mistaken = inventedReceipts().filter(({ text }) => !["purchase", "statement"].includes(tell(text).kind));
    expect(mistaken.map(({ title }) => title)).toEqual([]);
  });

  it("is the user's own invoice only when their ABN is the seller's", () => {
    const items = "Design work      $1,650.00\nTotal      $1,650.00";
    const sale = `Finch Digital\nABN 51 824 753 556\nTax invoice\nBill to: Saltmarsh Dental\n${items}`;
    const bill = `Cirrus Hosting Inc\nInvoice\nBill to\nFinch Digital\nABN 51 824 753 556\n${items}`;
    expect(tell(sale, OWN_ABN).kind).toBe("own-invoice");
    expect(tell(sale).kind).toBe("purchase");
    expect(tell(bill, OWN_ABN).kind).toBe("purchase");
  });
});

describe("a named year", () => {
  it.each([
    ...["2025-26", "2025/2026", "2025 - 26", "2025 to 2026", "fy26", "fy 2026", "fy25/26", "fy2025-26", "fy'26"],
    ...["25/26 financial year", "financial year 2026", "2026 tax year", "eofy 2026", "2026 tax statement"],
    ...["year ended 30 june 2026", "year ending june 30, 2026", "12 months to 30/6/26", "year ended 30th june 2026"],
    ...["1 july 2025 to 30 june 2026", "01/07/25 - 30/06/26", "1-jul-2025 to 30-jun-2026", "2025-07-01 to 2026-06-30"],
    ...["financial year 1 july 2025 to 30 june 2026", "july 1, 2025 through june 30, 2026"],
  ])("is 2025–26 in %s", (wording) => expect(namedYear(wording)).toBe(2025));

  it.each(["2011-12-05", "25/26", "2025-27", "1 july 2025 to 31 december 2025", "30 june 2026"])(
    "is not in %s",
    (wording) => expect(namedYear(wording)).toBeNull(),
  );
});
