import { expect, test } from "vitest";
import { buildReport, claimRows, DISCLAIMER, reportCsv, reportHtml } from "../src";
import { LAPTOP, receipt, yearOf } from "./receipts";

const accepted = (merchant, fields = {}, deduction = {}) =>
  receipt({ merchant, totalCents: 1001, deductions: [{ userDecision: "accepted", ...deduction }], ...fields });

const reportOf = (...documents) => buildReport(2026, claimRows(yearOf(documents, [], 2026)));

test("the summary puts gifts at D9, and both tables come to the same total", () => {
  const { summary, claims } = reportOf(accepted("A", {}, { category: "gifts" }), accepted("B", {}, { workUsePct: 50 }));
  expect(summary.rows).toEqual([
    ["D5", "Other work-related expenses", 1, 501],
    ["D9", "Gifts or donations", 1, 1001],
  ]);
  expect([summary.total.at(-1), claims.total.at(-1)]).toEqual([1502, 1502]);
});

test("a CSV starts with a byte order mark, and says when a claim is decline in value", () => {
  const fields = { totalCents: 200_000, docDate: "2027-01-01", abn: "51824753556" };
  const laptop = accepted("Café Crème", fields, { label: "Laptop", equipment: LAPTOP, workUsePct: 60 });
  const [headings, row] = reportCsv(reportOf(laptop)).split("\r\n");
  expect(headings).toMatch(/^\ufeff"Label","Date",/);
  expect(row).toBe(
    '"D5",2027-01-01,"Café Crème","51 824 753 556","Laptop (decline in value)",2000.00,991.78,60%,595.07',
  );
});

test.each([
  ['Bob\'s "Café",\nLtd', '"Bob\'s ""Café"",\nLtd"'],
  ["=1+1", `"'=1+1"`],
  ["\t@SUM(A1)", `"'\t@SUM(A1)"`],
  ["-2 Degrees", `"'-2 Degrees"`],
])("the merchant %j stays one cell of text in a CSV", (merchant, cell) => {
  expect(reportCsv(reportOf(accepted(merchant)))).toContain(`,${cell},`);
});

test("the printed page shows markup as text, and carries the disclaimer", () => {
  const html = reportHtml(reportOf(accepted("<b>Tools & Co</b>")));
  expect(html).toContain("<td>&#60;b&#62;Tools &#38; Co&#60;/b&#62;</td>");
  expect(html).toContain(DISCLAIMER);
});

test("a date that was not read is left blank, after the dated claims", () => {
  const report = reportOf(accepted("A", { docDate: null }), accepted("B", { docDate: "2027-01-01" }));
  const [, dated, undated] = reportCsv(report).split("\r\n");
  expect(dated).toMatch(/^"D5",2027-01-01,"B",/);
  expect(undated).toMatch(/^"D5",,"A",/);
});
