// A letter is a mail's body as one document: the rows to show, and which of them tell of its purchase.
import { formatDate } from "@tax-receipts/core";
import type { MailHeader } from "../../fields/types";
import { type Body, hasAmount, type Heading, lineToRow, type Link, type Row, rowText } from "../body/rows";
import { type SetRow, Typesetter } from "../body/typeset";
import { splitOrders } from "./orders";
import { findPayee } from "./payee";
import { findOriginals, type Original } from "./quoted";

export interface Letter extends Pick<Body, "rows" | "links" | "isCut"> {
  heading: Heading;
  /** Some of `rows`. The rest are another order's, or quoted from an earlier mail. */
  ownRows: Row[];
  /** Which of several orders this is, as in "1 of 2". */
  order?: string;
  /** The seller's mail, as far as it is known. */
  header: MailHeader;
  /** Whom a payment service paid. */
  payee: string | null;
  /** Another mail in the thread gives a figure that may be the right one. */
  isDisputed: boolean;
}

/** What the reader is given for a letter. It is stored beside the PDF, so a later release must still take it. */
export interface Transcript extends Pick<Letter, "header" | "payee"> {
  rows: SetRow[];
  pageCount: number;
  /** The total may stand in a part that was not read: past a limit, or in a quoted mail. */
  isPartial: boolean;
}

const MAX_LINKS = 20;
const CUT_NOTICE = "This mail was too long or too intricate to show in full.";

function lettersIn({ heading, seller, isDisputed, ...original }: Original, { links, isCut }: Body): Letter[] {
  const subjectRow = lineToRow(heading.subject ?? "");
  // People send themselves notes such as "Parking $12.00", with the amount only in the subject.
  const extraRows = !hasAmount(original.ownRows) && hasAmount([subjectRow]) ? [subjectRow] : [];
  const rows = [...extraRows, ...original.rows];
  if (rows.length === 0) return [];

  const header = { sender: seller.from ?? "", subject: heading.subject ?? "", date: seller.date ?? null };
  const orders = splitOrders([...extraRows, ...original.ownRows]);
  return orders.map(({ shared, own }, index) => ({
    heading,
    rows,
    links,
    isCut,
    header,
    isDisputed,
    ownRows: [...shared, ...own],
    order: orders.length > 1 ? `${index + 1} of ${orders.length}` : undefined,
    payee: findPayee([...own, ...shared, subjectRow], header.sender),
  }));
}

/** One letter for each order in each mail that a body holds. None for a body with no words. */
export const lettersOf = (sent: Heading, body: Body): Letter[] =>
  findOriginals(sent, body.rows).flatMap((original) => lettersIn(original, body));

function addHeading(pages: Typesetter, { heading: { from, date, subject }, order }: Letter) {
  const lines = { From: from, Date: date && formatDate(date), Subject: subject, "Saved for order": order };
  for (const [label, value] of Object.entries(lines)) {
    if (value) pages.addLine(`${label}: ${rowText(lineToRow(value))}`, "header");
  }
  pages.addRule();
}

function addLinks(pages: Typesetter, links: Link[]) {
  const labelled = links.filter(({ label, url }) => label.trim() && URL.canParse(url));
  const unique = [...new Map(labelled.map((link) => [link.url, link])).values()].slice(0, MAX_LINKS);
  if (unique.length === 0) return;
  pages.addRule();
  pages.addLine("Links", "link");
  for (const { label, url } of unique) {
    // The query is mostly tracking codes. It stays in the link's target.
    const { host, pathname, href } = new URL(url);
    const name = rowText(lineToRow(label.replace(/\s+/g, " ").slice(0, 50)));
    pages.addLine(`${name}: ${host}${pathname.slice(0, 40)}`, "link", href);
  }
}

/** The pages that are kept as evidence, and the transcript that is read. */
export function typeset(letter: Letter): { pages: Typesetter; transcript: Transcript; isCut: boolean } {
  const pages = new Typesetter();
  const ownRows = new Set(letter.ownRows);
  const rows: SetRow[] = [];
  addHeading(pages, letter);
  for (const row of letter.rows) {
    if (pages.isFull) break;
    const set = pages.addRow(row);
    if (ownRows.has(row)) rows.push(...set);
  }
  const isCut = letter.isCut || pages.isFull;
  if (isCut) pages.addLine(CUT_NOTICE, "strong");
  addLinks(pages, letter.links);

  const { header, payee, isDisputed } = letter;
  const transcript = { header, payee, rows, pageCount: pages.pages.length, isPartial: isCut || isDisputed };
  return { pages, transcript, isCut };
}
