import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { readBody } from "../../src/services/inbox/body/read";
import { rowMeaning } from "../../src/services/inbox/body/rows";
import { LIMITS } from "../../src/services/inbox/limits";
import { MAX_PAGES } from "../../src/services/reading/limits";
import { bodyOf, drawLetters } from "./letters";
import { RECEIPT_HTML } from "./mails";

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
    '<div><div style="float:right">$5.00</div><div>Total</div></div>',
    '<div style="float:left">Total</div><div style="text-align:right">$5.00</div>',
    '<div style="display:grid;grid-template-columns:1fr auto"><b>Total</b><b>$5.00</b></div>',
    '<td style="font-size:0"><p style="font:14px Arial">Total&nbsp; &nbsp;$5.00</p></td>',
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
    "<style>#a b { display: none } b { display: inline }</style><p id=a><b>Save $50.00</b></p>",
    "<style>@media screen { [data-pre] { display: none !important } }</style><p data-pre style='display:block'>$50.00</p>",
    '<span style="position:absolute;left:-9999px">Save $50.00</span>',
    "<title>Save $50.00</title><script>document.write('$50.00')</script>&zwnj;&nbsp;&#847;",
  ])("%j is left out", (hidden) => {
    expect(cells(`${hidden}<p>Total $5.00</p>`)).toEqual([["Total $5.00"]]);
  });

  test.each([
    ["$49<sup>95</sup>", "$49.95"],
    ["<sup>$</sup>1,249<sup>.95</sup>", "$1,249.95"],
    ["$49.<sup>95</sup>", "$49.95"],
    ['$49<span style="position:relative;top:-.5em;font-size:.6em">95</span>', "$49.95"],
    ['<span style="display:flex"><i>$</i><b>49</b><small>95</small></span>', "$49.95"],
    ["$49.95<sup>12</sup>", "$49.95"],
    ["$49<span>95</span>", "$4995"],
    ["<del>$60.00</del>$45.00", "$45.00"],
    ["<style>p .was { text-decoration: red line-through }</style><i class=was><b>$60</b><sup>00</sup></i> $45", "$45"],
    ['<s style="text-decoration:none">$45.00</s>', "$45.00"],
  ])("%s means %s", (html, meaning) => {
    expect(bodyOf(`<p>${html}</p>`).rows.map(rowMeaning)).toEqual([meaning]);
  });

  test("HTML nested past the limit is still read, and marked", () => {
    const body = bodyOf("<div>".repeat(LIMITS.htmlNesting + 100) + RECEIPT_HTML);
    expect([cellsOf(body.rows).at(-1), body.isCut]).toEqual([["Total", "$120.00"], true]);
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

describe("the PDF", () => {
  const render = async (content) => String((await drawLetters(content, { subject: content }))[0]?.bytes ?? "%%EOF\n");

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
    ["tables in tables", "<table><tr><td>a $1.00</td><td>".repeat(40_000)],
    ["endless columns", "<td>a".repeat(200_000)],
    ["one endless word", "a".repeat(2_000_000)],
  ])("%s is cut short", async (_, content) => {
    const [{ transcript }] = await drawLetters(content);
    expect(transcript.isPartial).toBe(true);
    expect(transcript.pageCount).toBeLessThanOrEqual(MAX_PAGES);
  });
});
