import { describe, expect, test } from "vitest";
import { extractFields } from "../../src/services/fields";
import { rowsOf, TODAY } from "./printed";

const SELLER = ["Kemp Hardware", "ABN 51 824 753 556"];
const SALE = ["Gloves    12.00", "Tape      10.00", "Total     22.00"];
const read = (lines, hints = {}) => extractFields(rowsOf(lines.join("\n")), TODAY, hints);
const scanned = (lines) => rowsOf(lines.join("\n"), 0.97);
const scan = (lines, hints = {}) => extractFields(scanned(lines), TODAY, hints);

describe("a date is marked", () => {
  const withShakyRow = (lines, index) => {
    const rows = scanned(lines);
    rows[index].cells[0].weakestDigit = 0.5;
    return extractFields(rows, TODAY);
  };

  test("when it rests on a shaky digit, unless it is printed again", () => {
    const { fields, doubtfulRows } = withShakyRow([...SELLER, "18/09/2026", ...SALE], 2);
    expect(fields).toMatchObject({ docDate: "2026-09-18", doubtfulFields: ["docDate"] });
    expect(doubtfulRows).toEqual([2]);
    expect(withShakyRow([...SELLER, "18/09/2026", ...SALE, "18 Sep 26"], 2).fields.doubtfulFields).toEqual([]);
  });

  test("when a scan shows no country to give its order, and the other order is offered", () => {
    const { fields, runnersUp } = scan(["Kemp Hardware", "03/04/2026", ...SALE]);
    expect(fields).toMatchObject({ docDate: "2026-04-03", doubtfulFields: ["docDate"] });
    expect(runnersUp.docDate.value).toBe("2026-03-04");
    expect(scan([...SELLER, "03/04/2026", ...SALE]).fields.doubtfulFields).toEqual([]);
  });

  test("when another date shows that the till writes the month first", () => {
    const { fields } = read([...SELLER, "Date 03/04/2026", ...SALE, "Return by 03/18/2026"]);
    expect(fields).toMatchObject({ docDate: "2026-03-04", doubtfulFields: ["docDate"] });
  });

  test("when it puts a camera photo in an earlier financial year", () => {
    const marks = (date) =>
      scan([...SELLER, date, ...SALE], { photo: { takenOn: "2026-08-02" } }).fields.doubtfulFields;
    expect(marks("28/07/2025")).toEqual(["docDate"]);
    expect(marks("28/07/2026")).toEqual([]);
  });
});

describe("a mail's own date", () => {
  const mail = { sender: "Zoomly <trips@zoomly.example>", subject: "Your trip", date: "2026-07-01" };

  test.each([
    [["Jun 30, 2026", "9:48 PM", "Total    $22.00", "Visa     $22.00", "1/7/26 9:19 AM"], "2026-06-30"],
    [["Tuesday 30 June", "Total    $22.00"], "2026-06-30"],
    [["Date: 2 July 2026", "Total    $22.00"], "2026-07-02"],
    [["Arriving 4 July", "Total    $22.00"], "2026-07-01"],
  ])("with the body %j gives %s", (lines, date) => {
    expect(read(lines, { mail }).fields).toMatchObject({ merchant: "Zoomly", docDate: date });
  });
});

test("a total is marked when the signs of its country conflict", () => {
  const { fields } = read([
    "Plotline Software",
    "Denver, CO 80202",
    "ABN 51 824 753 556",
    "Plan   $22.00",
    "Total  $22.00",
  ]);
  expect(fields.doubtfulFields).toContain("totalCents");
});

test("a name with an equal rival is marked, and the rival is offered", () => {
  const { fields, runnersUp } = read([
    "Kemp Hardware          Alder Plumbing",
    "4 Mill Rd              9 Bay St",
    ...SALE,
  ]);
  expect(fields).toMatchObject({ merchant: "Kemp Hardware", doubtfulFields: ["merchant"] });
  expect(runnersUp.merchant).toEqual({ value: "Alder Plumbing", source: { row: 0, cell: 1 } });
});

test("a misread logo takes the spelling of the plain type below", () => {
  const rows = scanned(["#Harlleys Hardwane", "4 Mill Rd", ...SALE, "Hartleys Hardware thanks you"]);
  rows[0].cells[0].confidence = 0.9;
  expect(extractFields(rows, TODAY).fields.merchant).toBe("Hartleys Hardware");
});

test("a brand in the web address beats the company behind a shared ABN", () => {
  const named = (...head) => read([...head, "ABN 88 000 014 675", ...SALE]).fields.merchant;
  expect(named("#Fresh every day")).toBe("Woolworths");
  expect(named("#BIG W", "www.bigw.com.au")).toBe("BIG W");
});

test("each value says where it was read, and why it won", () => {
  const { sources, reasons } = read([...SELLER, "Date    18/09/2026", ...SALE, "GST        2.00"]);
  expect(sources).toEqual({
    merchant: { row: 0, cell: 0 },
    docDate: { row: 2, cell: 1 },
    totalCents: { row: 5, cell: 1 },
    gstCents: { row: 6, cell: 1 },
    lineItems: [{ row: 3 }, { row: 4 }],
  });
  expect(reasons.totalCents[0]).toMatchObject({ value: 2200, signs: { items: true, tax: true } });
  expect(reasons.country[0]).toMatchObject({ value: "AU", signs: { taxNumber: true } });
});

test("the customer's company is not given for want of another name", () => {
  const { fields } = read(["Invoice to:", "Alder Plumbing Pty Ltd", "ABN 53 004 085 616", "3 Quarry Rd", ...SALE]);
  expect(fields).toMatchObject({ merchant: null, abn: null });
});

describe("a scanned total is marked", () => {
  const doubtsOf = (...lines) => extractFields(rowsOf(lines.join("\n"), 0.98), TODAY).fields.doubtfulFields;

  test("when it may hold cash out, and a misread subtotal hides that", () => {
    const doubts = doubtsOf(
      "Eggs          8.00",
      "Pens          4.40",
      "SUBTOTAL     42.40",
      "CASH OUT     50.00",
      "TOTAL        62.40",
      "EFT          62.40",
    );
    expect(doubts).toContain("totalCents");
  });

  test("when only its label speaks for it, and the GST bears out the amount due", () => {
    const { fields } = extractFields(
      rowsOf(
        `Previous balance      Payments      New charges      Amount due
$388.00          -    $388.00   +   $712.50     =    $412.50
New charges include GST of $37.50`,
        0.98,
      ),
      TODAY,
    );
    expect(fields.doubtfulFields).toContain("totalCents");
  });
});

describe("a date in exact text", () => {
  const read = (...lines) => extractFields(rowsOf([...lines, "Total      22.00"].join("\n")), TODAY).fields;

  test("is marked when another has no label either", () => {
    expect(read("Unit 4 let 02/01/2025", "13/08/2026").doubtfulFields).toContain("docDate");
  });

  test.each(["Move in 02/01/2025", "Competition opened 01/07/26 09:00"])("is not that of %j", (other) => {
    const { docDate, doubtfulFields } = read(other, "13/08/2026");
    expect([docDate, doubtfulFields.includes("docDate")]).toEqual(["2026-08-13", false]);
  });
});
