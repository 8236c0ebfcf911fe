import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { findOriginal } from "../../src/services/inbox/body/forward";
import { renderBody } from "../../src/services/inbox/body/pdf";
import { readBody } from "../../src/services/inbox/body/read";
import { LIMITS } from "../../src/services/inbox/limits";
import { PERSON, RECEIPT_HTML, SHOP } from "./mails";

const bodyOf = (content) =>
  readBody(content.startsWith("<") ? { html: content, text: "" } : { html: "", text: content });
const cellsOf = (rows) => rows.map((row) => row.cells).filter((cells) => cells.length > 0);
const cells = (content) => cellsOf(bodyOf(content).rows);

describe("rows", () => {
  test.each([
    "<table><tr><td><img src=a.png></td><td>Total</td> <td>$5.00</td></tr></table>",
    "<table><tr><td><table><tr><td>Total</td></tr></table></td><td><table><tr><td>$5.00</td></tr></table></td></tr></table>",
    '<td style="font-size:0"><div style="display:inline-block;font-size:13px">Total</div> <div style="display:inline-block;font-size:13px">$5.00</div></td>',
    '<table align="left"><tr><td>Total</td></tr></table><table align="right"><tr><td>$5.00</td></tr></table>',
    '<p><span style="float:right">$5.00</span>Total</p>',
    "<style>.row { display: flex }</style><div class=row><span>Total</span><span>$5.00</span></div>",
    "<dl><dt>Total</dt><dd>$5.00</dd></dl>",
    "<p>Total&nbsp;&nbsp;&nbsp;&nbsp;$5.00</p>",
    "<pre>Total        $5.00</pre>",
    "> > Total\t$5.00",
  ])("a label and its amount share a row in %j", (content) => {
    expect(cells(content)).toEqual([["Total", "$5.00"]]);
  });

  test("inline tags neither split nor space out a line", () => {
    expect(cells("<p>Paid <b> <i>\n $<span>5</span>.00</i> </b> today</p>")).toEqual([["Paid $5.00 today"]]);
  });

  test("a summary table beside an address keeps its own rows", () => {
    const summary = "<table><tr><td>GST</td><td>$1.00</td></tr><tr><td>Total</td><td>$11.00</td></tr></table>";
    expect(cells(`<table><tr><td>1 Short St</td><td>${summary}</td></tr></table>`)).toEqual([
      ["1 Short St"],
      ["GST", "$1.00"],
      ["Total", "$11.00"],
    ]);
  });

  test.each([
    '<div style="DISPLAY: none !important">Save $50.00</div>',
    '<div style="max-height:0px;overflow:hidden">Save $50.00</div>',
    '<span style="font-size:1px">Save $50.00</span>',
    '<span style="opacity:0">Save $50.00</span>',
    "<style><!-- /* preview */ span.pre, .x { visibility: hidden } --></style><span class='a pre'>Save $50.00</span>",
    "<title>Save $50.00</title><script>document.write('$50.00')</script>&zwnj;&nbsp;&#847;",
  ])("%j is left out", (hidden) => {
    expect(cells(`${hidden}<p>Total $5.00</p>`)).toEqual([["Total $5.00"]]);
  });

  test("what only phones hide stays", () => {
    expect(cells("<style>@media (max-width:600px){.wide{display:none}}</style><p class=wide>$5.00</p>")).toEqual([
      ["$5.00"],
    ]);
  });

  test("plain text is used when the HTML lacks the figures", () => {
    expect(cellsOf(readBody({ html: "<p>View online</p>", text: "Total $5.00" }).rows)).toEqual([["Total $5.00"]]);
  });
});

describe("forwards", () => {
  const escaped = SHOP.replace("<", "&lt;");
  const sent = { from: PERSON, date: "3 Jul 2025", subject: "Fwd: Your order" };
  const original = (content, heading = sent) => findOriginal(heading, bodyOf(content).rows);

  test.each([
    [
      "Gmail",
      `<div>The $120 one</div><div>---------- Forwarded message ---------<br>From: <b>${escaped}</b><br>Date: 28 June 2025<br>Subject: Your order<br>To: sam</div>${RECEIPT_HTML}`,
    ],
    [
      "Outlook, with no marker",
      `<p>Sam</p><hr><div><b>From:</b> ${escaped}<br><b>Sent:</b> 28 June 2025<br><b>To:</b> Sam<br><b>Subject:</b> Your order</div>${RECEIPT_HTML}`,
    ],
    [
      "Apple Mail",
      `<div>Begin forwarded message:</div><blockquote><div><b>From: </b>${escaped}<br></div><div><b>Subject: </b>Your order<br></div><div><b>Date: </b>28 June 2025<br></div>${RECEIPT_HTML}</blockquote>`,
    ],
    [
      "Thunderbird",
      `<table><tr><th>Subject: </th><td>Your order</td></tr><tr><th>Date: </th><td>28 June 2025</td></tr><tr><th>From: </th><td>${escaped}</td></tr></table>${RECEIPT_HTML}`,
    ],
    [
      "Yahoo's app",
      `<p>Begin forwarded message:</p><p>On 28 June 2025, 4:22 pm, ${escaped} wrote:</p><blockquote>${RECEIPT_HTML}</blockquote>`,
    ],
    [
      "old Outlook",
      "-----Original Message-----\nFrom: Quokka Stationery [mailto:orders@quokka.example]\nSent: 28 June 2025\nSubject: Your order\n\nQuokka Stationery\nTotal   $120.00",
    ],
    [
      "wrapped, quoted text",
      "> From: Quokka Stationery\n> <orders@quokka.example>\n> Date: 28 June 2025\n> Subject: Your order\n>\n> Quokka Stationery\n> Total   $120.00",
    ],
    [
      "a forward of a forward",
      `From: Kim <kim@home.example>\nDate: 1 July 2025\nSubject: FW: Your order\n\nYours\n\nFrom: ${SHOP}\nSent: 28 June 2025\nSubject: Your order\n\nQuokka Stationery\nTotal   $120.00`,
    ],
  ])("%s: the heading is the shop's, and the forwarder's note goes", (_, content) => {
    const { heading, rows } = original(content);
    expect(heading).toEqual({ from: SHOP, date: expect.stringContaining("28 June 2025"), subject: "Your order" });
    expect(cellsOf(rows)[0]).toEqual(["Quokka Stationery"]);
    expect(cellsOf(rows).at(-1)).toEqual(["Total", "$120.00"]);
  });

  test("a shop's reply keeps the receipt above the mail that it quotes", () => {
    const reply = { from: SHOP, subject: "RE: My order" };
    const content = `Total $120.00\n\nFrom: ${PERSON}\nSent: 1 June 2025\nSubject: My order\n\nWas it $110.00?`;
    expect(original(content, reply).heading).toBe(reply);
  });

  test("a trip's From and To are not a mail's", () => {
    expect(original("Fare $30.00\nFrom: Airport\nTo: City\nDate: 28 June 2025\nTotal $30.00").heading).toBe(sent);
  });
});

describe("the PDF", () => {
  const render = async (content) => String(await renderBody({ from: SHOP, subject: content }, bodyOf(content)));

  test("has the same bytes each time", async () => {
    expect(await render(RECEIPT_HTML)).toBe(await render(RECEIPT_HTML));
  });

  test("links only to web pages", async () => {
    const pdf = await render('<a href="https://quokka.example/i?k=1">Invoice</a><a href="javascript:alert(1)">Run</a>');
    expect(pdf.match(/\/URI \(.*\)/g)).toEqual(["/URI (https://quokka.example/i?k=1)"]);
  });

  test("takes text in any script", async () => {
    const text = fc.oneof(
      fc.string({ unit: "binary", maxLength: 200 }),
      fc.string({ unit: "grapheme", maxLength: 200 }),
    );
    const property = fc.asyncProperty(text, async (any) => {
      expect(await render(any)).toMatch(/%%EOF\n$/);
    });
    await fc.assert(property, { seed: 1, numRuns: 25, examples: [["فاتورة ٣٠ 領収書 רִשׁוּם ใบเสร็จ 🧾"]] });
  });

  test.each([
    ["deep nesting", `<p>a</p>${"<b>".repeat(200_000)}`],
    ["endless rows", "<p>a</p>".repeat(200_000)],
    ["endless columns", "<td>a".repeat(200_000)],
    ["one endless word", "a".repeat(2_000_000)],
  ])("%s is cut short", async (_, content) => {
    expect(bodyOf(content).isCut).toBe(true);
    expect((await render(content)).match(/\/Type \/Page\n/g).length).toBeLessThanOrEqual(LIMITS.bodyPages + 1);
  });
});
