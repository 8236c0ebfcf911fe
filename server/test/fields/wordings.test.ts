import { describe, expect, test } from "vitest";
import { extractFields } from "../../src/services/fields";
import { outcome, rowsOf, TODAY } from "./printed";

/** One purchase, in parts. Each case prints one part another way, and must read the same. */
const PARTS = {
  head: "#Bluestone Traders\n4 Mill Rd, Colac VIC 3250",
  abn: "ABN 51 824 753 556",
  date: "Date 14/03/2026",
  items: "Work boots|$70.00\nRain jacket|$40.00",
  total: "Total|$110.00",
  gst: "GST|$10.00",
  foot: "",
};
const WANTED = {
  merchant: "Bluestone Traders",
  date: "2026-03-14",
  total: 11000,
  gst: 1000,
  abn: "51824753556",
  currency: "AUD",
  items: [7000, 4000],
  isRefund: false,
};

const alignRight = (_, label, amount) => label.padEnd(44 - amount.length) + amount;
const print = (parts) =>
  Object.values({ ...PARTS, ...parts })
    .filter(Boolean)
    .join("\n")
    .replace(/^(.*)\|(.*)$/gm, alignRight);

describe.each([
  ["a PDF", 1],
  ["a scan", 0.97],
])("in %s", (_, confidence) => {
  const read = (parts) => extractFields(rowsOf(print(parts), confidence), TODAY).fields;

  test.each([
    ["date", "Sat Mar 14 08:14:22 AEDT 2026"],
    ["date", "08:14/14.03.2026"],
    ["date", "14.03.2026/08:14:22"],
    ["date", "Dated this 14th day of March 2026"],
    ["total", "Total (GST where applicable)|$110.00"],
    ["total", "Total|$110.-"],
    ["foot", "Trade-in credit|-$30.00\nVisa|$80.00"],
    ["head", "#Rental Agreement\nBluestone Traders"],
    ["head", "#Certificate of Currency\nBluestone Traders"],
    ["head", "Tax Invoice - Bluestone Traders"],
    ["head", "Store 118\nBluestone Traders\nFamily Owned Hardware Store"],
    ["head", "#Bluestone Traders\nHospitality Supplies\nKemp Pty Ltd"],
    ["head", "Remit to: Bluestone Traders"],
    ["head", "Customer: Sam Kemp\nBluestone Traders"],
    ["head", "Donor:       Sam Kemp\nMethod:      Visa\nBluestone Traders is a registered charity."],
    ["head", "#Safety Summit 2026\n© 2026 Bluestone Traders. All rights reserved."],
    ["abn", "Cust. ABN 53 004 085 616\nABN 51 824 753 556"],
    ["date", "No.00441214-MAR-2026"],
    ["date", "Sat Mar 14 09:15:02 2026"],
    ["date", "Redeem by 20/04/2026\n14/03/2026"],
    ["date", "Quote date 02/02/2026\nDate 14/03/2026"],
    ["date", "IN 12/03/26 05:40\nOUT 14/03/26 21:15"],
    ["date", "Books and travel\n14/03/2026"],
    ["date", "Inv 4471 - 14/03/2026"],
    ["date", "Bill to:|14/03/2026"],
    ["items", "Work boots|$70.00 %\nRain jacket|$40.00 %"],
    ["total", "#$110.00\nTotal paid"],
    ["items", "Work boots\nQty 1|$70.00\nRain jacket\nQty 2|$40.00"],
    ["items", "Work boots|$70.00\nNormally $90.00\nRain jacket|$40.00\nMember saving|$20.00"],
    ["items", "Work boots|$70.00\nCredit card wallet|$40.00"],
    ["items", "Paid from 1/3/26 Paid to 28/3/26\nOffice rent suite 4|$70.00\nOutgoings|$40.00"],
    ["items", "Purchase|$70.00\nSurcharge|$40.00"],
    ["total", "Tax invoice total|$110.00"],
    ["total", "Total tax-deductible donations|$110.00"],
    ["total", "Inc GST|$110.00"],
    ["total", "Yhteensä|$110.00"],
    ["total", "Total fees|$110.00\nInstalment 1|$55.00\nInstalment 2|$55.00\nAmount due now|$55.00"],
    ["gst", "Goods and Services Tax|$10.00"],
    ["gst", "TAX1|$10.00"],
    ["total", "Total|$110.00\nInsurer|-$30.00\nGap payable|$80.00\nEFTPOS|$80.00"],
    ["foot", "Extra cash|$50.00\nTotal|$160.00"],
    ["foot", "Order 12, To Go"],
    ["date", "Date 14/03/2026\nReturn: 14/03/2026"],
    ["total", "Layby payments|-$35.00\nTotal|$75.00"],
    ["total", "Trade-in|-$35.00\nTotal|$75.00"],
    ["total", "Credit note CN-221 applied|-$35.00\nTotal|$75.00"],
    ["foot", "Arrears|$200.00\nTotal payable|$310.00"],
    ["foot", "Your year to date total is $940.00."],
  ])("the %s may be %j", (part, text) => {
    expect(outcome(read({ [part]: text }))).toEqual(WANTED);
  });

  test.each(["RETURN", "Sales return", "Return / Store credit", "Adjustment note / Credit", "Order cancelled"])(
    "%j is the title of a refund",
    (title) => expect(read({ head: `${PARTS.head}\n${title}` }).isRefund).toBe(true),
  );

  test.each(["Loyalty voucher", "SAVE $20"])("%j makes the goods cheaper", (name) => {
    const fields = read({ items: `Work boots|$70.00\nRain jacket|$60.00\n${name}|-$20.00` });
    expect(outcome(fields)).toEqual({ ...WANTED, items: [7000, 6000, -2000] });
  });

  test.each(["Spend $100 save $20", "$20 off orders over $100"])("%j is the whole basket's", (name) => {
    const fields = read({ items: `Work boots|$70.00\nRain jacket|$60.00\n${name}|-$20.00` });
    expect(fields.lineItems.at(-1)).toMatchObject({ amountCents: -2000, wholeBasket: true });
  });

  test("sums by kind are not items", () => {
    const items = "Steak|$60.00\nSalad|$30.00\nJuice|$10.00\nFood|$90.00\nBeverage|$10.00\nSurcharge|$10.00";
    expect(outcome(read({ items })).items).toEqual([6000, 3000, 1000, 1000]);
  });

  test("a bare amount at the head is the total of the items under it", () => {
    expect(outcome(read({ items: `#$110.00\n${PARTS.items}`, total: "" }))).toEqual(WANTED);
  });

  test("whole dollars that add up are not doubted", () => {
    const fields = read({ items: "Boots|$70\nJacket|$40", total: "Total|$110", gst: "" });
    expect(fields).toMatchObject({ totalCents: 11000, doubtfulFields: [] });
  });

  test("GST on a part of the goods is found beside their net amount", () => {
    expect(read({ gst: "A 0% Net 33.00|GST 0.00\nB 10% Net 70.00|GST 7.00" }).gstCents).toBe(700);
  });

  test("an unlabelled customer's ABN is told by the name above it", () => {
    const head = "#Tax Invoice|Bluestone Traders\nKemp Design\nABN 53 004 085 616|4 Mill Rd";
    expect(read({ head, abn: "|ABN 51 824 753 556" }).abn).toBe("51824753556");
  });

  test.each([
    ["Edinburgh EH9 1HU", "GBP"],
    ["Toronto, ON M5V 1Z4", "CAD"],
    ["GST No: 101-447-220", "NZD"],
    ["Amount (USD)\nExchange rate 1.52 AUD", "USD"],
  ])("%j means %s", (abn, currency) => {
    const bare = { items: "Work boots|110.00", total: "Total|110.00", gst: "" };
    expect(read({ head: "#Bluestone Traders", abn, ...bare }).foreign).toEqual({ currency, totalCents: 11000 });
  });
});
