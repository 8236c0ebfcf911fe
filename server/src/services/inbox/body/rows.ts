/** A line of a mail's body. Its cells stand side by side and may hold line breaks. No cells is a blank line. */
export interface Row {
  cells: string[];
  style: "plain" | "strong" | "heading";
}

export interface Link {
  label: string;
  url: string;
}

/** How the HTML shows a picture. Sizes are in CSS pixels. */
export interface Placement {
  width?: number;
  height?: number;
  isLink: boolean;
}

export interface Body {
  rows: Row[];
  links: Link[];
  /** By content id. */
  pictures: Map<string, Placement>;
  /** The mail went on past a limit. */
  isCut: boolean;
}

/** The three lines on top of a rendered mail. */
export interface Heading {
  from?: string;
  date?: string;
  subject?: string;
}

const AMOUNT = /[$€£¥] ?\d|\b(?:AUD|USD|NZD) ?\d|\d\.\d\d(?![\d.]| ?[ap]m)/i;
const INVISIBLE = /[^\P{Cc}\t]|[\p{Cf}\p{Cs}\ufffc]|\u034f/gu;

export const rowText = (row: Row) => row.cells.join(" ");

export const hasAmount = (rows: Row[]) => rows.some((row) => AMOUNT.test(rowText(row)));

/** Plain-text receipts line up their columns with tabs or runs of spaces. */
export function lineToRow(line: string, style: Row["style"] = "plain"): Row {
  const cells = line.replace(INVISIBLE, "").split(/\s{3,}|\t/);
  return { cells: cells.map((cell) => cell.replace(/\s+/g, " ").trim()).filter(Boolean), style };
}
