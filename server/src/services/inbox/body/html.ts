import { type ChildNode, type Element, isTag, isText } from "domhandler";
import { DomUtils } from "htmlparser2";
import { columnOf, inherit, type Inherited, isBlock, isHidden, isSpaced, PAGE, rowStyle } from "./appearance";
import { type Style, StyleSheet, toPixels } from "./css";
import { parseHtml } from "./dom";
import { Flow } from "./flow";
import { raise, strike } from "./marks";
import type { Body, Row } from "./rows";

const UNREADABLE_PIXELS = 2;
/** Two digits this much smaller than the dollars before them are cents, however they are lifted. */
const CENTS_SCALE = 0.85;
const MADE_UP_ALT = /\.(png|jpe?g|gif)\b|^(cid|https?):|automatically generated|removed by sender/i;

class HtmlReader {
  readonly links: Body["links"] = [];
  readonly pictures: Body["pictures"] = new Map();
  /** The size of the text just before, on this line, if it ended in a digit. Otherwise 0. */
  private digitPixels = 0;

  constructor(private readonly sheet: StyleSheet) {}

  layOut(nodes: ChildNode[], inherited: Inherited): Row[] {
    const flow = new Flow();
    this.visit(nodes, flow, inherited);
    return flow.finish();
  }

  private visit(nodes: ChildNode[], flow: Flow, inherited: Inherited) {
    let elements = 0;
    for (const node of nodes) {
      if (isText(node) && inherited.fontPixels > UNREADABLE_PIXELS) this.visitText(node.data, flow, inherited);
      if (!isTag(node)) continue;
      this.visitElement(node, flow, inherited);
      if (inherited.across && ++elements % inherited.across === 0) flow.endLine();
    }
  }

  private visitText(data: string, flow: Flow, inherited: Inherited) {
    const { keepsSpacing, isRaised, isStruck, isQuoted, fontPixels } = inherited;
    const text = keepsSpacing ? data : data.replace(/[ \t\r\n]+/g, " ");
    const bare = text.trim();
    const isSmallCents = /^\d\d$/.test(bare) && fontPixels < CENTS_SCALE * this.digitPixels;
    const lifted = isSmallCents || (isRaised && /^\d{1,2}$/.test(bare)) ? raise(text) : text;
    if (bare) this.digitPixels = /\d/.test(bare.slice(-1)) ? fontPixels : 0;
    flow.addText(isStruck ? strike(lifted) : lifted, { style: rowStyle(inherited), isQuoted });
  }

  private visitPicture({ attribs }: Element, style: Style, flow: Flow, { isLink, isQuoted }: Inherited) {
    const size = (side: string) => toPixels(style.get(side)) ?? toPixels(attribs[side]);
    const { src = "", alt = "" } = attribs;
    if (/^cid:/i.test(src)) this.pictures.set(src.slice(4), { width: size("width"), height: size("height"), isLink });
    // A logo's alt text often is the only place that names the shop. Mail programs fill in file names.
    if (!MADE_UP_ALT.test(alt)) flow.addText(` ${alt.replace(/\s+/g, " ")} `, { style: "plain", isQuoted });
  }

  private visitElement(element: Element, flow: Flow, parent: Inherited) {
    const { name, attribs, children } = element;
    const style = this.sheet.styleOf(element);
    if (isHidden(element, style)) return;
    const startsLine = isBlock(element, style);
    if (name === "br" || name === "td" || (startsLine && !parent.across)) this.digitPixels = 0;
    if (name === "br") return flow.breakLine();
    if (name === "img") return this.visitPicture(element, style, flow, parent);

    const inherited = inherit(element, style, parent);
    if (inherited.isLink && !parent.isLink) {
      this.links.push({ label: DomUtils.textContent(element), url: attribs.href ?? "" });
    }
    const column = columnOf(element, style, parent);
    if (column) return flow.addColumn(this.layOut(children, inherited), column);

    if (startsLine) flow.startBlock({ spaced: isSpaced(element) });
    if (name === "dd") flow.addText("\t", { style: "plain" });
    this.visit(children, flow, inherited);
    if (startsLine && name !== "dt") flow.endLine({ spaced: isSpaced(element) });
  }
}

/** What a person would see in an HTML mail. It is only parsed: nothing runs and nothing is fetched. */
export function readHtml(html: string): Body {
  const { root, isCut } = parseHtml(html);
  const sheet = new StyleSheet();
  for (const style of DomUtils.getElementsByTagName("style", root)) sheet.add(DomUtils.textContent(style));
  const reader = new HtmlReader(sheet);
  const rows = reader.layOut(root.children, PAGE);
  return { rows, links: reader.links, pictures: reader.pictures, isCut: isCut || sheet.isCut };
}
