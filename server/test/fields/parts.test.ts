import { describe, expect, it } from "vitest";
import { findParts } from "../../src/services/fields/parts";
import { rowsOf } from "./printed";

const invoice = ({ number = "Tax Invoice 4107", date = "05/08/2025", total = "66.00", abn = "51 824 753 556" } = {}) =>
  `Heron Networks\nABN ${abn}\n${number}\nDate: ${date}\nMonthly plan    $${total}\nTotal    $${total}`;

const FIRST = invoice();
const SECOND = invoice({ number: "Tax Invoice 4252", date: "05/09/2025", total: "77.00" });
const TERMS = "Terms of sale\nGoods remain ours until they are paid for.";

function partsOf(...pages: string[]) {
  const rows = pages.map((page, index) => rowsOf(page).map((row) => ({ ...row, page: index + 1 })));
  return findParts(rows, "2026-01-15").map(({ first, last }) => `${first}-${last}`);
}

describe("pages are parted", () => {
  it.each([
    ["at a new number", [FIRST, SECOND], ["1-1", "2-2"]],
    [
      "at a new number on the same day for the same amount",
      [FIRST, invoice({ number: "Tax Invoice 4108" })],
      ["1-1", "2-2"],
    ],
    [
      "at a new date, when nothing has a number",
      [invoice({ number: "Tax Invoice" }), invoice({ number: "Tax Invoice", date: "05/09/2025", total: "77.00" })],
      ["1-1", "2-2"],
    ],
    [
      "at another seller",
      [FIRST, invoice({ number: "Receipt", abn: "53 004 085 616", total: "12.50" })],
      ["1-1", "2-2"],
    ],
    [
      "with a covering letter and terms kept beside their invoice",
      ["Dear Sam\nYour invoices follow.", FIRST, TERMS, SECOND, TERMS],
      ["1-3", "4-5"],
    ],
    [
      "when each total comes on a later page",
      [
        "Tax Invoice 4107\nDate: 05/08/2025",
        "Total    $66.00",
        "Tax Invoice 4252\nDate: 05/09/2025",
        "Total    $77.00",
      ],
      ["1-2", "3-4"],
    ],
  ])("%s", (_name, pages, parts) => expect(partsOf(...pages)).toEqual(parts));
});

describe("one purchase stays whole", () => {
  it.each([
    ["with its terms", [FIRST, TERMS]],
    ["printed twice", [FIRST, FIRST]],
    ["with its heading on each page", [FIRST, invoice({ date: "19/07/2025", total: "21.40" })]],
    ["with a numbered second page", [FIRST, `${SECOND}\nPage 2 of 2`]],
    ["with its card slip", [FIRST, "EFTPOS receipt 000913\nDate: 05/08/2025\nTotal    $66.00"]],
    ["with the receipt for paying it", [FIRST, "Receipt RC-20931\nDate: 12/08/2025\nTotal paid    $66.00"]],
    [
      "with a section that its summary lists",
      [`${FIRST}\nOf which calls    $21.40`, "Your bill in detail\nDate: 19/07/2025\nTotal    $21.40"],
    ],
    ["as a statement of the invoices after it", [`${FIRST}\nCovers invoice 4252 for $77.00`, SECOND]],
  ])("%s", (_name, pages) => expect(partsOf(...pages)).toEqual(["1-2"]));
});
