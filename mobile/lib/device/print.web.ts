// A browser cannot print a page to a file without a dialog, so the report is drawn instead.
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { DISCLAIMER, type PaperTable, paperTables, type Report } from "@tax-receipts/core";
import { Asset } from "expo-asset";
import { jsPDF } from "jspdf";
import { autoTable, type CellInput } from "jspdf-autotable";

const MARGIN = 40;
const NAVY = "#10284b";
const GREY = "#4a5568";
const AMBER = "#8a4b00";
const RULE = { lineColor: "#dde1e7", lineWidth: { top: 0.5 } };

/** A title with less than this below it starts a new page. */
const LEAST_TABLE_HEIGHT = 70;

/** A PDF's built-in fonts lack most accents. */
async function addFont(pdf: jsPDF, style: "normal" | "bold", module: number) {
  const bytes = new Uint8Array(await (await fetch(Asset.fromModule(module).uri)).arrayBuffer());
  pdf.addFileToVFS(style, Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""));
  pdf.addFont(style, "Inter", style);
}

const usableWidth = (pdf: jsPDF) => pdf.internal.pageSize.width - 2 * MARGIN;

function bodyOf({ columns, rows }: PaperTable): CellInput[][] {
  const lineBelow = ({ text, isWarning }: PaperTable["rows"][number]["below"][number]): CellInput => ({
    content: text,
    colSpan: columns.length - 1,
    styles: {
      textColor: isWarning ? AMBER : GREY,
      fontStyle: isWarning ? "bold" : "normal",
      fontSize: 7.5,
      cellPadding: { top: 0, right: 4, bottom: 3, left: 4 },
      lineWidth: 0,
    },
  });
  const indent: CellInput = { content: "", styles: { cellPadding: 0, lineWidth: 0 } };
  return rows.flatMap(({ cells: [first = "", ...others], below }) => [
    // A cell that spans both rows keeps a warning on the page of its figure.
    [{ content: first, rowSpan: below[0]?.isWarning ? 2 : 1 }, ...others],
    ...below.map((line, index) => (index === 0 && line.isWarning ? [lineBelow(line)] : [indent, lineBelow(line)])),
  ]);
}

/** Returns how far down its last page the table ends. */
function drawTable(pdf: jsPDF, table: PaperTable, below: number): number {
  const { title, columns, total } = table;
  const needsPage = below + 28 + LEAST_TABLE_HEIGHT > pdf.internal.pageSize.height - MARGIN;
  if (needsPage) pdf.addPage();
  const top = needsPage ? MARGIN + 12 : below + 28;
  let bottom = top;
  pdf.setTextColor(NAVY).setFont("Inter", "bold").setFontSize(12).text(title, MARGIN, top);
  autoTable(pdf, {
    startY: top + 8,
    margin: MARGIN,
    theme: "plain",
    head: [columns.map(({ heading }) => heading)],
    body: bodyOf(table),
    foot: total ? [total] : [],
    showFoot: "lastPage",
    rowPageBreak: "avoid",
    styles: { font: "Inter", fontSize: 8, cellPadding: 4 },
    bodyStyles: { textColor: 30, ...RULE },
    headStyles: { fillColor: NAVY, textColor: 255 },
    footStyles: { fillColor: "#eef1f5", textColor: NAVY },
    didParseCell({ cell, column: { index } }) {
      const column = columns[index];
      if (!column || cell.colSpan > 1) return;
      cell.styles.cellWidth = column.share * usableWidth(pdf);
      cell.styles.halign = column.isFigure ? "right" : "left";
      // Wrapping is most of the work, and only text needs it.
      if (!column.wraps && cell.section !== "head") cell.styles.overflow = "visible";
    },
    didDrawPage: ({ cursor }) => void (bottom = cursor?.y ?? bottom),
  });
  return bottom;
}

/** Returns how far down the page it ends. */
function drawHead(pdf: jsPDF, { title, waiting, facts }: Report): number {
  let top = 60;
  function write(text: string, color: string, style: "normal" | "bold") {
    pdf.setTextColor(color).setFont("Inter", style).setFontSize(9);
    for (const line of pdf.splitTextToSize(text, usableWidth(pdf)) as string[]) pdf.text(line, MARGIN, (top += 13));
  }
  pdf.setTextColor(NAVY).setFont("Inter", "bold").setFontSize(18).text(title, MARGIN, 56);
  if (waiting) write(waiting, AMBER, "bold");
  for (const { name, value } of facts) write(`${name}: ${value}`, NAVY, "normal");
  write(DISCLAIMER, GREY, "normal");
  return top;
}

function numberPages(pdf: jsPDF, title: string) {
  const count = pdf.getNumberOfPages();
  for (let page = 1; page <= count; page++) {
    pdf.setPage(page).setTextColor(GREY).setFont("Inter", "normal").setFontSize(7.5);
    pdf.text(`${title} · page ${page} of ${count}`, MARGIN, pdf.internal.pageSize.height - MARGIN / 2);
  }
}

export async function reportPdf(report: Report): Promise<Uint8Array> {
  const { title } = report;
  const pdf = new jsPDF({ orientation: "landscape", unit: "pt", compress: true }).setProperties({ title });
  await Promise.all([addFont(pdf, "normal", Inter_400Regular), addFont(pdf, "bold", Inter_600SemiBold)]);
  let bottom = drawHead(pdf, report);
  for (const table of paperTables(report)) bottom = drawTable(pdf, table, bottom);
  numberPages(pdf, title);
  return new Uint8Array(pdf.output("arraybuffer"));
}
