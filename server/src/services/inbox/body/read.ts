import { LIMITS } from "../limits";
import { Flow } from "./flow";
import { readHtml } from "./html";
import { type Body, hasAmount } from "./rows";

const QUOTE_MARKS = /^(?:> ?){1,20}/;
const PICTURE_MARKS = /\[(?:cid|image):[^\]\n]{0,200}\]/g;

function readPlainText(text: string): Body {
  const flow = new Flow();
  for (const line of text.slice(0, LIMITS.bodyCharacters).split(/\r\n?|\n/)) {
    const words = line.replace(QUOTE_MARKS, "").replace(PICTURE_MARKS, "");
    flow.addText(words, { style: "plain", isQuoted: line.startsWith(">") });
    flow.breakLine();
  }
  return { rows: flow.finish(), links: [], pictures: new Map(), isCut: text.length > LIMITS.bodyCharacters };
}

/** The HTML is what the sender designed, unless only the plain text holds the figures, or holds them all. */
export function readBody({ html, text }: { html: string; text: string }): Body {
  const rich = readHtml(html);
  if (hasAmount(rich.rows) && !rich.isCut) return rich;
  const plain = { ...readPlainText(text), pictures: rich.pictures };
  if (hasAmount(plain.rows)) return plain;
  return rich.rows.length === 0 ? { ...plain, isCut: plain.isCut || rich.isCut } : rich;
}
