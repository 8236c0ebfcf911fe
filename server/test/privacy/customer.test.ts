import { MASK } from "@tax-receipts/core";
import { describe, expect, test } from "vitest";
import { withoutCustomer } from "../../src/services/privacy/customer";

const SELLER = "Wombat Creek Supplies";
const BODY = ["Date: 14 May 2026", "Description  Qty  Amount", "Safety glasses  1  $18.95", "Total  $18.95"];
const IDENTIFYING = /imogen|quarrier|tolland|wattle|yarraby|3999|1988|@/i;

const sent = (lines, email = "owl77@example.test") =>
  withoutCustomer([SELLER, "TAX INVOICE", ...lines, ...BODY].join("\n"), { seller: SELLER, email }).text;

describe("the customer goes, and the purchase stays", () => {
  test.each([
    ["Bill to:", "Imogen Quarrier", "12 Wattle Street", "Yarraby VIC 3999", "imogen@home.example"],
    ["BILL TO", "IMOGEN QUARRIER", "U3/12 WATTLE DRIVE", "YARRABY", "VIC 3999"],
    ["From  Bill to", `${SELLER}  Imogen Quarrier`, "4 Mill Rd  12 Wattle Way", "Colac VIC 3250  Yarraby VIC 3999"],
    ["Invoice to  Invoice no:  88", "Imogen Quarrier  Due: 21 May 2026", "PO Box 12, Yarraby, Victoria, 3999"],
    ["Bill to", "Tolland Plumbing Pty Ltd", "Imogen Quarrier", "Unit 3, 12 Wattle St, Yarraby 3999"],
    ["Customer:  Imogen Quarrier", "Address:  12-14 Wattle Pde Yarraby VIC 3999"],
    ["Patient: QUARRIER, Imogen", "Consultation for Imogen  $0.00"],
    ["Ms Imogen van Quarrier", "Lot 7 Wattle Road", "Yarraby 3999"],
    ["Imogen Quarrier", "12 Wattle Crescent", "YARRABY VIC 3999"],
    ["Imogen Quarrier, 12 Wattle St, Yarraby VIC 3999"],
    ["Ship to Imogen Quarrier"],
    ["INVOICE TO:  DELIVER TO:", "TOLLAND BUILDING PTY LTD  12 WATTLE RD"],
    ["Patient: Imogen Quarrier  DOB: 04/07/1988"],
    ["Hi Imogen,", "Imogen's order is on its way"],
    ["Thanks for riding, Imogen", "10:42  12 Wattle St, Yarraby VIC 3999, Australia"],
    ["Subject: Imogen, your receipt"],
    ["Dear Dr Quarrier,"],
    ["Received from Imogen Quarrier the sum of $18.95"],
    ["Received with thanks from Imogen Quarrier"],
    ["This confirms that Imogen Quarrier is enrolled"],
    ["Passenger  Seat  Fare", "Imogen Quarrier  12A  $0.00"],
    ["QUARRIER/IMOGEN MS"],
    ["Name on card: imogen quarrier"],
    ['To: "Imogen Quarrier" <iq@home.example>', "Cc: Tolland Quarrier <tq@home.example>"],
    ["From: Imogen Quarrier <iq@work.example>", "Subject: Fwd: Your receipt", "Cheers,", "Tolland"],
    ["From: Imogen Quarrier <owl77@example.test>", "Subject: Receipt"],
    [`Sent to quarrier${MASK}@home.example and imogen @ home.example`],
  ])("%s / %s", (...lines) => {
    const text = sent(lines);
    expect(text).not.toMatch(IDENTIFYING);
    for (const line of [SELLER, "TAX INVOICE", ...BODY]) expect(text).toContain(line);
  });

  test.each(["imogen.quarrier@example.test", "iquarrier82@example.test"])("a name that spells %s", (email) => {
    expect(sent(["Renewal  QUARRIER Imogen  $0.00"], email)).not.toMatch(IDENTIFYING);
  });

  test("a customer who is called after a month or the shop costs neither", () => {
    const text = sent(["Customer: May Creek"]);
    expect(text).not.toContain("May Creek");
    for (const line of [SELLER, ...BODY]) expect(text).toContain(line);
  });
});

test.each([
  ["Hi Vis Vest  $12.00", "Hello Kitty stickers  $4.00", "Mr Muscle spray  $6.00", "MS Office  $99.00"],
  ["1 Portable Hard Drive  $89.00", "2 @ 4.50  $9.00"],
  ["Name  Price", "Steel Cap Boots  $120.00"],
  ["CUSTOMER COPY", "Thank you for shopping with us", "Income Tax Assessment Act 1997"],
])("ordinary lines stay: %s", (...lines) => {
  expect(sent(lines)).toContain(lines.join("\n"));
});
