import type { CalendarDate } from "@tax-receipts/core";
import { meaningOf } from "./marks";

/** A line of a mail's body. Its cells stand side by side and may hold line breaks. No cells is a blank line. */
export interface Row {
  cells: string[];
  style: "plain" | "strong" | "heading";
  /** Marked as part of an earlier mail, by ">" or a quote's bar. */
  isQuoted?: boolean;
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

export interface Heading {
  from?: string;
  date?: CalendarDate;
  subject?: string;
}

const AMOUNT = /[$€£¥] ?\d|\b(?:AUD|USD|NZD) ?\d|\d\.\d\d(?![\d.]| ?[ap]m)/i;
const INVISIBLE = /[^\P{Cc}\t]|[\p{Cf}\p{Cs}\ufffc]|\u034f/gu;
/** Plain-text receipts line up their columns with tabs or runs of spaces. Before a price, two are enough. */
const COLUMN_GAP = /\s{3,}|\t|\s\s(?=-?[A-Z]{0,3}\$?\d[\d,]{0,10}\.\d\d\s?$)/;

export const rowText = (row: Row) => row.cells.join(" ");

/** The row's words on one line, without what is struck out. */
export const rowMeaning = (row: Row) => meaningOf(rowText(row).replaceAll("\n", " "));

export const hasAmount = (rows: Row[]) => rows.some((row) => AMOUNT.test(rowMeaning(row)));

export function lineToRow(line: string, style: Row["style"] = "plain"): Row {
  const cells = line.replace(INVISIBLE, "").split(COLUMN_GAP);
  return { cells: cells.map((cell) => cell.replace(/\s+/g, " ").trim()).filter(Boolean), style };
}
