import type { Report } from "../schemas/report";
import { DISCLAIMER } from "../year/labels";
import { type PaperTable, paperTables } from "./paper";

const STYLE = `
@page { size: A4 landscape; margin: 14mm }
body { margin: 0; font: 8pt -apple-system, Roboto, sans-serif; color: #1a2233 }
h1, h2 { color: #10284b; break-after: avoid }
p { margin: 3pt 0 }
table { width: 100%; border-collapse: collapse; table-layout: fixed }
tbody { break-inside: avoid; border-bottom: 1px solid #dde1e7 }
th, td { padding: 3pt 4pt; text-align: left; vertical-align: top; overflow-wrap: anywhere }
th { border-bottom: 2px solid #10284b }
td[colspan] { padding: 0 4pt 3pt 16pt; color: #4a5568 }
.figure { text-align: right; font-variant-numeric: tabular-nums }
.total { font-weight: bold }
p.warning, td.warning { font-weight: bold; color: #8a4b00 }`;

const escaped = (text: string) => text.replace(/[&<>]/g, (mark) => `&#${mark.charCodeAt(0)};`);

function tableHtml({ title, columns, rows, total }: PaperTable): string {
  const classes = columns.map(({ isFigure }) => (isFigure ? ' class="figure"' : ""));
  const line = (tag: string, texts: string[]) =>
    `<tr>${texts.map((text, index) => `<${tag}${classes[index]}>${escaped(text)}</${tag}>`).join("")}</tr>`;
  const lineBelow = ({ text, isWarning }: PaperTable["rows"][number]["below"][number]) =>
    `<tr><td colspan="${columns.length}"${isWarning ? ' class="warning"' : ""}>${escaped(text)}</td></tr>`;
  const headings = columns.map(({ heading }) => heading);
  return [
    `<h2>${escaped(title)}</h2><table>`,
    ...columns.map(({ share }) => `<col style="width: ${(100 * share).toFixed(1)}%">`),
    `<thead>${line("th", headings)}</thead>`,
    ...rows.map(({ cells, below }) => `<tbody>${line("td", cells)}${below.map(lineBelow).join("")}</tbody>`),
    total ? `<tbody class="total">${line("td", total)}</tbody>` : "",
    "</table>",
  ].join("");
}

/** A page for a phone to print as a PDF. It loads nothing. */
export function reportHtml(report: Report): string {
  const title = escaped(report.title);
  return [
    `<!doctype html><html lang="en-AU"><meta charset="utf-8"><title>${title}</title><style>${STYLE}</style>`,
    `<h1>${title}</h1>`,
    report.waiting ? `<p class="warning">${escaped(report.waiting)}</p>` : "",
    ...report.facts.map(({ name, value }) => `<p>${escaped(`${name}: ${value}`)}</p>`),
    `<p>${DISCLAIMER}</p>`,
    ...paperTables(report).map(tableHtml),
    "</html>",
  ].join("");
}
