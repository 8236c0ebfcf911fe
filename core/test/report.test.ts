import { describe, expect, test } from "vitest";
import { buildReport, detailTables, DISCLAIMER, reportCsv, reportHtml, reportSchema } from "../src";
import { bought, LAPTOP, lasting, receipt, record, TODAY, yearOf } from "./receipts";

const taxpayer = { email: "kim@example.com", abn: null, employmentType: "mixed", occupations: ["Nurse", "Teacher"] };

const accepted = (merchant, fields = {}, deduction = {}) =>
  receipt({ merchant, totalCents: 1001, deductions: [{ userDecision: "accepted", ...deduction }], ...fields });

function exportOf(given, records = [], more = {}) {
  const documents = given.map((document) => ({ ...document, status: "analysed" }));
  const year = yearOf(documents, records);
  const built = buildReport({ books: { documents, records }, year, taxpayer, today: TODAY, ...more });
  expect(reportSchema.parse(built.report)).toEqual(built.report);
  return { ...built, year };
}

const reportOf = (...documents) => exportOf(documents).report;

const named = (headings, row) => Object.fromEntries(headings.map((heading, at) => [heading, row[at]]));

function rowsOf(report, title) {
  const { columns, rows } = [...report.summary, ...detailTables(report)].find((table) => table.title === title);
  const headings = columns.map(({ heading }) => heading);
  return rows.map((row) => named(headings, row));
}

/** For text with no quotes or line breaks. */
function csvRows(report) {
  const cellsOf = (line) => [...`${line},`.matchAll(/(?:"([^"]*)"|([^,]*)),/g)].map(([, text, bare]) => text ?? bare);
  const [headings, ...rows] = reportCsv(report).slice(1).trimEnd().split("\r\n").map(cellsOf);
  return rows.map((row) => named(headings, row));
}

test("the summary puts gifts at D9, and both tables come to the same total", () => {
  const report = reportOf(accepted("A", {}, { category: "gifts" }), accepted("B", {}, { workUsePct: 50 }));
  expect(rowsOf(report, "Summary")).toMatchObject([
    { Label: "D5", Claims: 1, Amount: 501 },
    { Label: "D9", "Heading in myTax": "Gifts or donations", Amount: 1001 },
  ]);
  expect([report.summary[0].total[3], report.claims.total[8]]).toEqual([1502, 1502]);
});

describe("a CSV", () => {
  test("starts with a byte order mark and the first release's columns", () => {
    const fields = { totalCents: 200_000, gstCents: 18_182, docDate: "2027-01-01", abn: "51824753556" };
    const laptop = accepted("Café Crème", fields, { label: "Laptop", equipment: LAPTOP, workUsePct: 60 });
    const [headings, row] = reportCsv(reportOf(laptop)).split("\r\n");
    expect(headings).toContain(
      '\ufeff"Label","Date","Merchant","ABN","Bought","Receipt total","Base amount","Work use","Amount",',
    );
    expect(row).toContain(
      '"D5",2027-01-01,"Café Crème","51 824 753 556","Laptop (decline in value)",2000.00,991.78,60%,595.07,181.82,1,',
    );
  });

  test.each([
    ['Bob\'s "Café",\nLtd', '"Bob\'s ""Café"",\nLtd"'],
    ["=1+1", `"'=1+1"`],
    ["\t@SUM(A1)", `"'\t@SUM(A1)"`],
    ["-2 Degrees", `"'-2 Degrees"`],
  ])("keeps %j as one cell of text, wherever the user typed it", (typed, cell) => {
    const more = { taxpayer: { ...taxpayer, occupations: [typed] } };
    const { report } = exportOf([accepted(typed, { note: typed })], [], more);
    expect(reportCsv(report).split(`,${cell},`)).toHaveLength(4);
  });

  test("leaves a date that was not read blank, after the dated claims", () => {
    const report = reportOf(accepted("A", { docDate: null }), accepted("B", { docDate: "2027-01-01" }));
    expect(csvRows(report)).toMatchObject([
      { Date: "2027-01-01", Check: "" },
      { Date: "", Check: "No date was read." },
    ]);
  });

  test("keeps business costs and gains out of the Amount column", () => {
    const sold = { date: "2026-08-01", proceedsCents: 90_000 };
    const saw = { name: "Saw", firstUsed: "2020-07-01", costCents: 100_000, lifeYears: 2, method: "prime", sold };
    const { report, year } = exportOf(
      [bought("Gloves", 2000), bought("Timber", 5000, {}, { deduction: { forBusiness: true } })],
      [record("asset", { ...saw, workUsePct: 50, note: "For site work" })],
    );
    expect([year.totalCents, year.businessCents, year.incomeCents]).toEqual([2000, 5000, 45_000]);
    expect(csvRows(report)).toMatchObject([
      { Label: "D5", Amount: "20.00", "Business costs": "", Occupation: "Nurse; Teacher", Taxpayer: taxpayer.email },
      { Label: "Business", Amount: "", "Business costs": "50.00", "Receipt no.": "2" },
      { Label: "Income", Date: sold.date, Amount: "", "Income to declare": "450.00", Note: "For site work" },
    ]);
  });
});

test("the printed page shows markup as text, and carries the disclaimer", () => {
  const html = reportHtml(reportOf(accepted("<b>Tools & Co</b>", { note: "<img src=x>" })));
  expect(html).toContain("<td>&#60;b&#62;Tools &#38; Co&#60;/b&#62;</td>");
  expect(html).toContain("Note: &#60;img src=x&#62;");
  expect(html).toContain(DISCLAIMER);
});

test("a claim lists every item that it covers and no other, and marks a doubtful total", () => {
  const report = reportOf(
    receipt({
      docDate: "2026-10-01",
      names: ["Pen", "Tape", "Chips", "Gauze", "Shears"],
      amounts: [100, 200, 300, 400, 500],
      doubtfulFields: ["totalCents"],
      deductions: [{ userDecision: "accepted", lines: [0, 1, 3, 4] }],
    }),
  );
  expect(rowsOf(report, "Claims")).toMatchObject([
    { Items: "Pen $1.00; Tape $2.00; Gauze $4.00; Shears $5.00", Check: "The total is doubtful." },
  ]);
  expect(rowsOf(report, "Summary")[0].Check).toBe("Includes a doubtful figure.");
});

test("the head says what still waits, and nothing when all is settled", () => {
  const pending = bought("Boots", 9000, {}, { deduction: { userDecision: "pending" } });
  const { report } = exportOf([bought("Gloves", 2000), pending], [], { unsent: 2 });
  const notice = "These totals may still change: 1 receipt to review, 2 receipts waiting to upload.";
  expect([report.waiting, csvRows(report)[0]["Still waiting"]]).toEqual([notice, notice]);
  expect(reportHtml(report)).toContain(`</h1><p class="warning">${notice}`);
  expect(reportOf(bought("Gloves", 2000)).waiting).toBeNull();
});

describe("originals", () => {
  test("an asset of an earlier year brings its receipt, items and schedule", () => {
    const laptop = bought("Laptop", 200_000, lasting(4), { docDate: "2025-07-01", mimeType: "application/pdf" });
    const deductions = laptop.deductions.map((one) => ({ ...one, userDecision: "accepted" }));
    const { report, originals, year } = exportOf([{ ...laptop, deductions }]);
    expect(originals).toMatchObject([{ documentId: laptop.id, fileName: "001 Bilby Supplies 2025-07-01.pdf" }]);
    expect(rowsOf(report, "Claims")).toMatchObject([{ Items: "Laptop $2,000.00", "Receipt no.": 1 }]);
    expect(rowsOf(report, "Depreciation schedule")).toMatchObject([
      { "Opening value": 100_000, Decline: 50_000, "Closing value": 50_000, Claimed: year.totalCents },
    ]);
  });

  test("a refund is numbered beside the claim that it reduced, and private receipts stay out", () => {
    const boots = bought("Boots", 9000);
    const refund = bought("Boots", 4000, {}, { docDate: "2026-10-05", isRefund: true, refundOf: boots.id });
    const lunch = bought("Lunch", 1500, {}, { merchant: "Cafe", deduction: { category: "none" } });
    const { report, originals } = exportOf([lunch, { ...refund, deductions: [] }, boots]);
    expect(originals.map(({ documentId }) => documentId)).toEqual([boots.id, refund.id]);
    expect(rowsOf(report, "Changed or set aside")).toMatchObject([
      { Why: "$40.00 of it was refunded. (Receipt 2)", Counted: 5000 },
    ]);
  });

  test.each([
    ["../../etc/passwd", null, "001 etc passwd 2026-10-01.jpg"],
    ['C:\\Phở "Café"\n*?', { first: 2, last: 3 }, "001 C Phở Café 2026-10-01 (pages 2-3).jpg"],
    ["...", { first: 4, last: 4 }, "001 Receipt 2026-10-01 (page 4).jpg"],
    ["𠮷".repeat(100), null, `001 ${"𠮷".repeat(40)} 2026-10-01.jpg`],
  ])("the merchant %j gives a plain file name", (merchant, pageRange, fileName) => {
    const { report, originals } = exportOf([bought("Pen", 100, {}, { merchant, pageRange })], [], { isForPack: true });
    expect([originals[0].fileName, rowsOf(report, "Originals")[0].File]).toEqual([fileName, fileName]);
  });
});

test("records are listed with the methods used, and with a logbook kept in an earlier year", () => {
  const logbook = { from: "2025-08-01", to: "2025-11-01", odometerStart: 1000, odometerEnd: 2000 };
  const car = record("vehicle", { name: "Corolla", isCar: true, logbook });
  const trip = (date, km, more = {}) => record("trip", { date, km, purpose: "Visits", vehicleId: car.id, ...more });
  const { report, year } = exportOf(
    [bought("Internet", 1000, { role: "home-cost" })],
    [
      car,
      trip("2025-08-02", 400, { odometerStart: 1000, odometerEnd: 1400 }),
      trip("2026-03-01", 7),
      trip("2026-09-02", 0.2),
      trip("2026-09-01", 0.1),
      record("home", { date: "2026-09-03", hours: 20, note: "Rosters" }),
      record("laundry", { date: "2026-09-04", loads: 3, mixed: true }),
    ],
  );
  expect(rowsOf(report, "Logbooks")).toMatchObject([{ "Work km": 400, "Work share": 40 }]);
  expect(rowsOf(report, "Logbook trips of other years")).toMatchObject([{ Km: 400, "Odometer at end": 1400 }]);
  expect(rowsOf(report, "Trips").map(({ Km }) => Km)).toEqual([0.1, 0.2]);
  expect(report.schedules.find(({ title }) => title === "Trips").total).toContain(0.3);
  expect(rowsOf(report, "Home hours")).toMatchObject([{ Hours: 20, Note: "Rosters" }]);
  expect(rowsOf(report, "Laundry")).toMatchObject([{ Loads: 3, Washed: "With private clothes" }]);
  expect(rowsOf(report, "Methods").filter(({ Used }) => Used === "Yes")).toMatchObject([
    { Method: "Cents per kilometre", "Comes to": year.vehicles[0].kmCents },
    { Method: "Fixed rate", "Comes to": year.home.fixedCents, Check: expect.stringContaining("provisional") },
  ]);
  expect(rowsOf(report, "Changed or set aside")).toMatchObject([{ Bought: "Internet", Counted: 0, "Receipt no.": 1 }]);
});
