// Receipts whose logo has no words, so that the seller is named somewhere else or nowhere.
import { describe, expect, test } from "vitest";
import { extractFields } from "../../src/services/fields";
import { rowsOf, TODAY } from "./printed";

const PURCHASE = `Date 01/06/2026
Diary                                   $22.00
Total                                   $22.00
GST                                      $2.00`;

describe.each([
  ["a PDF", 1],
  ["a scan", 0.97],
])("in %s", (_, confidence) => {
  const read = (head, foot = "") => extractFields(rowsOf(`${head}\n${PURCHASE}\n${foot}`, confidence), TODAY).fields;

  test.each([
    ["Thanks,\nThe Inkwell Press Team", "Inkwell Press"],
    ["Please make cheques payable to Hartley Surveying", "Hartley Surveying"],
    ["On behalf of Coast Rescue, thank you.", "Coast Rescue"],
    ["This charge will appear on your statement as NOTEWISE", "NOTEWISE"],
    ["Thankyou forshoppingwith Greenway", "Greenway"],
    ["Bayside Water ABN 51 824 753 556", "Bayside Water"],
    ["Kemp Books • 12 Main St, Colac VIC 3250 • Ph 03 5231 0000", "Kemp Books"],
    ["ABN 51 824 753 556 Kemp Books Pty Ltd", "Kemp Books Pty Ltd"],
    ["Visit www.service.nsw.gov.au", "Service NSW"],
    ["Officeworks may write to you. See the Officeworks privacy policy.", "Officeworks"],
    ["WOOLWORTHS          1248", "Woolworths"],
    ["Sent by Australia Post. Track it with Australia Post.", null],
  ])("the foot %j names %s", (foot, merchant) => {
    expect(read("TAX INVOICE", foot).merchant).toBe(merchant);
  });

  test.each([
    ["Coles Supermarkets Australia Pty Ltd", "Coles"],
    ["Telstra Limited", "Telstra"],
    ["Apple Cafe Pty Ltd", "Apple Cafe Pty Ltd"],
    ["Kemp Books, 12 Main St, Colac VIC 3250", "Kemp Books"],
    ["Blue Door Cafe 12 Main St", "Blue Door Cafe"],
    ["Kemp Books Ph: 03 5231 0000", "Kemp Books"],
    ["Tax Invoice: Kemp Books", "Kemp Books"],
    ["Your Kemp Books order", "Kemp Books"],
    ["Your March bill", null],
    ["3rd Street Diner\n12 Main St", "3rd Street Diner"],
    ["Golden Wok\nChinese Restaurant\nTel: 03 5231 0000", "Golden Wok"],
    ["Ridge Express\nEureka Operations Pty Ltd\nABN 51 824 753 556", "Ridge Express"],
    ["Phone Hub", "Phone Hub"],
    ["Nelcome to Frostbite", "Frostbite"],
    ["DESK WORKS UNION SQUARE\nwww.deskworks.com", "DESK WORKS"],
  ])("the head %j names %s", (head, merchant) => {
    expect(read(head).merchant).toBe(merchant);
  });

  test.each(["Priya Raman", "Alder Plumbing Pty Ltd"])(
    "%s gives way to the business that signs with an ABN",
    (name) => {
      const fields = read(`TAX INVOICE\n${name}\n9 Hill Rd\nHobart TAS 7000`, "Bayside Freight ABN 51 824 753 556");
      expect(fields.merchant).toBe("Bayside Freight");
    },
  );

  test.each([
    "MARRICKVILLE\n12 Smith St, Marrickville NSW 2204",
    "Edinburgh\n12 Princes Street",
    "ALWAYS CHEAP PRICES\n12 Smith St",
    "Dr H. Sandhu\n12 Smith St",
    "Lindenstr. 4\n10117 Berlin",
    "DRIVER ABN 51 824 753 556",
    "Receipt number          SC-88123-441",
  ])("%j gives no sure name", (head) => {
    const { merchant, doubtfulFields } = read(head);
    expect(merchant === null || doubtfulFields.includes("merchant")).toBe(true);
  });
});

test("plain type completes a logo whose first letter is drawn", () => {
  const text = `#arrowby\n12 Smith St\nPh 03 9000 1111\n${PURCHASE}\nCheers from Harrowby Cellars`;
  expect(extractFields(rowsOf(text, 0.97), TODAY).fields.merchant).toMatch(/^Harrowby/);
});
