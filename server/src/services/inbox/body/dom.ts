import { type Document, DomHandler } from "domhandler";
import { Parser } from "htmlparser2";
import { LIMITS } from "../limits";

/** Keeps the tree shallow enough to walk. As in a browser, elements past the limit become siblings. */
class BoundedDom extends DomHandler {
  isCut = false;
  readonly htmlParser: Parser = new Parser(this);
  private elements = 0;
  private excessDepth = 0;
  private readonly keptOpen: boolean[] = [];

  override onopentag(name: string, attribs: Record<string, string>) {
    super.onopentag(name, attribs);
    // These hold only text, which must not spill into the page.
    const isKeptOpen = this.tagStack.length <= LIMITS.htmlNesting || name === "style" || name === "script";
    this.keptOpen.push(isKeptOpen);
    if (!isKeptOpen) {
      super.onclosetag();
      this.excessDepth++;
      this.isCut = true;
    }
    // The parser's own cost for each tag grows with the depth.
    if (++this.elements <= LIMITS.htmlElements && this.excessDepth <= LIMITS.htmlFlattened) return;
    this.isCut = true;
    this.htmlParser.pause();
  }

  override onclosetag() {
    if (this.keptOpen.pop()) super.onclosetag();
    else this.excessDepth--;
  }
}

/** `isCut` when a limit lost some of the text or of its layout. */
export function parseHtml(html: string): { root: Document; isCut: boolean } {
  const dom = new BoundedDom();
  dom.htmlParser.end(html.slice(0, LIMITS.htmlCharacters));
  return { root: dom.root, isCut: dom.isCut || html.length > LIMITS.htmlCharacters };
}
