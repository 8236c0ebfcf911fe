import { LIMITS } from "../limits";
import { Flow } from "./flow";
import { readHtml } from "./html";
import { type Body, hasAmount } from "./rows";

const QUOTE_MARKS = /^(?:> ?){1,20}/gm;
const PICTURE_MARKS = /\[(?:cid|image):[^\]\n]{0,200}\]/g;

function readPlainText(text: string): Body {
  const flow = new Flow();
  flow.addText(text.slice(0, LIMITS.bodyCharacters).replace(QUOTE_MARKS, "").replace(PICTURE_MARKS, ""), "plain");
  return { rows: flow.finish(), links: [], pictures: new Map(), isCut: text.length > LIMITS.bodyCharacters };
}

/** The HTML is what the sender designed, unless only the plain text holds the figures. */
export function readBody({ html, text }: { html: string; text: string }): Body {
  const rich = readHtml(html);
  if (hasAmount(rich.rows)) return rich;
  const plain = readPlainText(text);
  return rich.rows.length === 0 || hasAmount(plain.rows) ? { ...plain, pictures: rich.pictures } : rich;
}
