import { describe, expect, test } from "vitest";
import { extractFields } from "../../src/services/fields";
import { inventedReceipts, outcome, rowsOf, TODAY } from "./printed";

describe.each(inventedReceipts())("$title", ({ text, wanted }) => {
  test("reads as a PDF, and is sure of the total", () => {
    const { fields, doubtfulRows } = extractFields(rowsOf(text), TODAY);
    expect(outcome(fields)).toEqual(wanted);
    expect(fields.doubtfulFields).not.toContain("totalCents");
    expect(doubtfulRows).toEqual([]);
  });

  test("reads as a scan", () => {
    expect(outcome(extractFields(rowsOf(text, 0.98), TODAY).fields)).toEqual(wanted);
  });
});
