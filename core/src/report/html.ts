import { DISCLAIMER } from "../year/labels";
import { isFigure, printedRow, type Report, type Table } from "./tables";

const STYLE = `
@page { size: A4 landscape; margin: 14mm }
body { margin: 0; font: 9pt -apple-system, Roboto, sans-serif; color: #1a2233 }
h1, h2 { color: #10284b }
table { width: 100%; border-collapse: collapse; table-layout: fixed }
tr { break-inside: avoid }
th, td { padding: 4pt; text-align: left; vertical-align: top; overflow-wrap: anywhere; border-bottom: 1px solid #dde1e7 }
th { border-bottom: 2px solid #10284b }
.figure { text-align: right; font-variant-numeric: tabular-nums }
.total { font-weight: bold }`;

const escaped = (text: string) => text.replace(/[&<>]/g, (mark) => `&#${mark.charCodeAt(0)};`);

function tableHtml(table: Table): string {
  const { title, columns, rows, total } = table;
  const fullWidth = columns.reduce((sum, { width }) => sum + width, 0);
  const classes = columns.map((column) => (isFigure(column) ? ' class="figure"' : ""));
  const cells = (tag: string, texts: string[]) =>
    texts.map((text, index) => `<${tag}${classes[index]}>${escaped(text)}</${tag}>`).join("");
  const headings = columns.map(({ heading }) => heading);
  return [
    `<h2>${title}</h2><table>`,
    ...columns.map(({ width }) => `<col style="width: ${((100 * width) / fullWidth).toFixed(1)}%">`),
    `<thead><tr>${cells("th", headings)}</tr></thead>`,
    ...rows.map((row) => `<tr>${cells("td", printedRow(table, row))}</tr>`),
    `<tr class="total">${cells("td", printedRow(table, total))}</tr></table>`,
  ].join("");
}

/** A page for a phone to print as a PDF. It loads nothing. */
export const reportHtml = ({ title, summary, claims }: Report) =>
  `<!doctype html><html lang="en-AU"><meta charset="utf-8"><title>${title}</title><style>${STYLE}</style>` +
  `<h1>${title}</h1><p>${DISCLAIMER}</p>${tableHtml(summary)}${tableHtml(claims)}</html>`;
