import { type ChildNode, DomHandler, type Element, isTag, isText } from "domhandler";
import { DomUtils, Parser } from "htmlparser2";
import { LIMITS } from "../limits";
import { Flow } from "./flow";
import type { Body, Row } from "./rows";
import { isHidden, type Style, StyleSheet, toPixels } from "./styles";

const UNSEEN = /^(script|style|title|template|svg|xml|iframe|object|select)$/;
const BLOCK =
  /^(div|p|table|tbody|thead|tfoot|tr|caption|ul|ol|li|dl|h\d|hr|pre|blockquote|center|address|section|article|header|footer|main)$/;
const SPACED = /^(table|ul|ol|h\d|hr|blockquote)$/;
const HEADING_PIXELS = 19;
const UNREADABLE_PIXELS = 2;

/** What an element passes down to its contents. */
interface Inherited {
  fontPixels: number;
  isBold: boolean;
  keepsSpacing: boolean;
  isLink: boolean;
  isFlexItem: boolean;
}

/** Stops parsing at the limits, so that no mail holds up the server or overflows the stack. */
class BoundedDom extends DomHandler {
  isCut = false;
  private elements = 0;
  readonly htmlParser: Parser = new Parser(this);

  override onopentag(name: string, attribs: Record<string, string>) {
    super.onopentag(name, attribs);
    if (++this.elements <= LIMITS.htmlElements && this.tagStack.length <= LIMITS.htmlNesting) return;
    this.isCut = true;
    this.htmlParser.pause();
  }
}

function inherit({ name, attribs }: Element, style: Style, parent: Inherited): Inherited {
  const weight = style.get("font-weight");
  return {
    fontPixels: toPixels(style.get("font-size")) ?? (/^h[12]$/.test(name) ? HEADING_PIXELS : parent.fontPixels),
    isBold: weight ? /bold|[6-9]00/.test(weight) : parent.isBold || /^(b|strong|th|h\d)$/.test(name),
    keepsSpacing: parent.keepsSpacing || name === "pre" || /^pre/.test(style.get("white-space") ?? ""),
    isLink: parent.isLink || (name === "a" && /^https?:/i.test(attribs.href ?? "")),
    isFlexItem: style.get("display") === "flex" && style.get("flex-direction") !== "column",
  };
}

/** Table cells, and the other ways in which mail templates put things side by side. */
function columnSide({ name, attribs }: Element, style: Style, parent: Inherited): "left" | "right" | undefined {
  const float = style.get("float") ?? (name === "table" ? attribs.align?.toLowerCase() : undefined);
  if (float === "left" || float === "right") return float;
  const display = style.get("display");
  const isCell = name === "td" || name === "th" || display === "table-cell";
  return isCell || parent.isFlexItem || (display === "inline-block" && BLOCK.test(name)) ? "left" : undefined;
}

const rowStyle = ({ fontPixels, isBold }: Inherited): Row["style"] =>
  fontPixels >= HEADING_PIXELS ? "heading" : isBold ? "strong" : "plain";

/** What a person would see in an HTML mail. It is only parsed: nothing runs and nothing is fetched. */
export function readHtml(html: string): Body {
  const dom = new BoundedDom();
  dom.htmlParser.end(html.slice(0, LIMITS.htmlCharacters));
  const sheet = new StyleSheet();
  for (const style of DomUtils.getElementsByTagName("style", dom.root)) sheet.add(DomUtils.textContent(style));
  const links: Body["links"] = [];
  const pictures: Body["pictures"] = new Map();

  function visitPicture({ attribs }: Element, style: Style, flow: Flow, isLink: boolean) {
    const size = (side: string) => toPixels(style.get(side)) ?? toPixels(attribs[side]);
    const { src = "", alt = "" } = attribs;
    if (/^cid:/i.test(src)) pictures.set(src.slice(4), { width: size("width"), height: size("height"), isLink });
    // A logo's alt text often is the only place that names the shop. Mail programs fill in file names.
    if (!/\.(png|jpe?g|gif)\b|^(cid|https?):|automatically generated|removed by sender/i.test(alt)) {
      flow.addText(` ${alt.replace(/\s+/g, " ")} `, "plain");
    }
  }

  function visitElement(element: Element, flow: Flow, parent: Inherited) {
    const { name, attribs, children } = element;
    const style = sheet.styleOf(element);
    if (UNSEEN.test(name) || isHidden(element, style)) return;
    if (name === "br") return flow.breakLine();
    if (name === "img") return visitPicture(element, style, flow, parent.isLink);

    const inherited = inherit(element, style, parent);
    if (inherited.isLink && !parent.isLink)
      links.push({ label: DomUtils.textContent(element), url: attribs.href ?? "" });
    const side = columnSide(element, style, parent);
    if (side) return flow.addColumn(layOut(children, inherited), side);

    const isBlock = BLOCK.test(name) || name === "dt" || /^(block|flex|table-row)$/.test(style.get("display") ?? "");
    if (isBlock) flow.endLine({ spaced: SPACED.test(name) });
    if (name === "dd") flow.addText("\t", "plain");
    visit(children, flow, inherited);
    if (isBlock && name !== "dt") flow.endLine({ spaced: SPACED.test(name) });
  }

  function visit(nodes: ChildNode[], flow: Flow, inherited: Inherited) {
    for (const node of nodes) {
      if (isTag(node)) visitElement(node, flow, inherited);
      else if (isText(node) && inherited.fontPixels > UNREADABLE_PIXELS) {
        flow.addText(inherited.keepsSpacing ? node.data : node.data.replace(/[ \t\r\n]+/g, " "), rowStyle(inherited));
      }
    }
  }

  function layOut(nodes: ChildNode[], inherited: Inherited): Row[] {
    const flow = new Flow();
    visit(nodes, flow, inherited);
    return flow.finish();
  }

  const page = { fontPixels: 16, isBold: false, keepsSpacing: false, isLink: false, isFlexItem: false };
  const rows = layOut(dom.root.children, page);
  return { rows, links, pictures, isCut: dom.isCut || html.length > LIMITS.htmlCharacters };
}
