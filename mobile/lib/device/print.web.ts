// A browser cannot print a page to a file without a dialog, so the report is drawn instead.
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { DISCLAIMER, isFigure, printedRow, type Report, type Table } from "@tax-receipts/core";
import { Asset } from "expo-asset";
import { jsPDF } from "jspdf";
import { autoTable } from "jspdf-autotable";

const MARGIN = 40;
const NAVY = "#10284b";

/** A PDF's built-in fonts lack most accents. */
async function addFont(pdf: jsPDF, style: "normal" | "bold", module: number) {
  const bytes = new Uint8Array(await (await fetch(Asset.fromModule(module).uri)).arrayBuffer());
  pdf.addFileToVFS(style, Array.from(bytes, (byte) => String.fromCharCode(byte)).join(""));
  pdf.addFont(style, "Inter", style);
}

/** Returns how far down its last page the table ends. */
function drawTable(pdf: jsPDF, table: Table, top: number): number {
  const { title, columns, rows, total } = table;
  const pointsPerUnit = (pdf.internal.pageSize.width - 2 * MARGIN) / columns.reduce((sum, { width }) => sum + width, 0);
  let bottom = top;
  pdf.setFont("Inter", "bold").setFontSize(12).text(title, MARGIN, top);
  autoTable(pdf, {
    startY: top + 8,
    margin: MARGIN,
    theme: "striped",
    head: [columns.map(({ heading }) => heading)],
    body: rows.map((row) => printedRow(table, row)),
    foot: [printedRow(table, total)],
    showFoot: "lastPage",
    rowPageBreak: "avoid",
    styles: { font: "Inter", fontSize: 8, cellPadding: 4 },
    bodyStyles: { textColor: 30 },
    headStyles: { fillColor: NAVY },
    footStyles: { fillColor: NAVY },
    didParseCell({ cell, column: { index } }) {
      const column = columns[index];
      if (!column) return;
      cell.styles.cellWidth = column.width * pointsPerUnit;
      cell.styles.halign = isFigure(column) ? "right" : "left";
      // Wrapping is most of the work, and only text needs it.
      if (column.kind !== "text" && cell.section === "body") cell.styles.overflow = "visible";
    },
    didDrawPage: ({ cursor }) => void (bottom = cursor?.y ?? bottom),
  });
  return bottom;
}

export async function reportPdf({ title, summary, claims }: Report): Promise<Uint8Array> {
  const pdf = new jsPDF({ orientation: "landscape", unit: "pt", compress: true }).setProperties({ title });
  await Promise.all([addFont(pdf, "normal", Inter_400Regular), addFont(pdf, "bold", Inter_600SemiBold)]);
  pdf.setTextColor(NAVY).setFont("Inter", "bold").setFontSize(18).text(title, MARGIN, 56);
  pdf.setFont("Inter", "normal").setFontSize(9).text(DISCLAIMER, MARGIN, 74);
  drawTable(pdf, claims, drawTable(pdf, summary, 104) + 30);
  return new Uint8Array(pdf.output("arraybuffer"));
}
