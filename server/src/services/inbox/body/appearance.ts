// How an element shows, from its tag and its style.
import type { Element } from "domhandler";
import { type Style, toPixels } from "./css";
import type { Column } from "./flow";
import type { Row } from "./rows";

/** What an element passes down to its contents. */
export interface Inherited {
  fontPixels: number;
  isBold: boolean;
  isStruck: boolean;
  isRaised: boolean;
  keepsSpacing: boolean;
  isLink: boolean;
  isQuoted: boolean;
  /** How many of its children stand side by side, in a flex box or a grid. Otherwise 0. */
  across: number;
}

const BODY_PIXELS = 16;
const HEADING_PIXELS = 19;
const SMALLER = 0.83;
const OFF_SCREEN_PIXELS = -500;
const UNSEEN = /^(script|style|title|template|svg|xml|iframe|object|select)$/;
const BLOCK =
  /^(div|p|table|tbody|thead|tfoot|tr|caption|ul|ol|li|dl|dt|h\d|hr|pre|blockquote|center|address|section|article|header|footer|main)$/;

export const PAGE: Inherited = {
  fontPixels: BODY_PIXELS,
  isBold: false,
  isStruck: false,
  isRaised: false,
  keepsSpacing: false,
  isLink: false,
  isQuoted: false,
  across: 0,
};

/** The ways in which senders hide preview text, and text meant for screen readers. */
export function isHidden({ name, attribs }: Element, style: Style): boolean {
  const isFlat = [style.get("max-height"), style.get("height")].some((height) => (toPixels(height) ?? Infinity) <= 1);
  const isOffScreen = style.has("clip") || (toPixels(style.get("left")) ?? 0) <= OFF_SCREEN_PIXELS;
  return (
    UNSEEN.test(name) ||
    "hidden" in attribs ||
    style.get("display") === "none" ||
    style.get("visibility") === "hidden" ||
    style.get("color") === "transparent" ||
    toPixels(style.get("opacity")) === 0 ||
    (isFlat && style.get("overflow") === "hidden" && name !== "td") ||
    (isOffScreen && style.get("position") === "absolute")
  );
}

function fontPixelsOf({ name, attribs }: Element, style: Style, parentPixels: number): number {
  const size = style.get("font-size") ?? style.get("font")?.match(/[\d.]+(?:px|pt|r?em|%)/)?.[0];
  if (size === "smaller" || (!size && /^(small|sup|sub)$/.test(name))) return parentPixels * SMALLER;
  if (size && size !== "inherit") return toPixels(size, parentPixels) ?? BODY_PIXELS;
  if (name === "font" && attribs.size) return BODY_PIXELS;
  return /^h[12]$/.test(name) ? HEADING_PIXELS : parentPixels;
}

function childrenAcross(style: Style): number {
  const display = style.get("display") ?? "";
  if (display.endsWith("flex")) return style.get("flex-direction") === "column" ? 0 : Infinity;
  const tracks = display.endsWith("grid") ? (style.get("grid-template-columns") ?? "") : "";
  const repeats = /^repeat\((\d+)/.exec(tracks)?.[1];
  return repeats ? Number(repeats) : (tracks.match(/[^\s(]+(?:\([^)]*\))?/g)?.length ?? 0);
}

export function inherit(element: Element, style: Style, parent: Inherited): Inherited {
  const { name, attribs } = element;
  const weight = style.get("font-weight");
  const decoration = style.get("text-decoration-line") ?? style.get("text-decoration");
  const isQuote = attribs.type === "cite" || /gmail_quote/.test(attribs.class ?? "");
  return {
    fontPixels: fontPixelsOf(element, style, parent.fontPixels),
    isBold: weight ? /bold|[6-9]00/.test(weight) : parent.isBold || /^(b|strong|th|h\d)$/.test(name),
    // A child cannot take away its parent's line.
    isStruck: parent.isStruck || (decoration ? decoration.includes("line-through") : /^(s|del|strike)$/.test(name)),
    isRaised: parent.isRaised || name === "sup" || style.get("vertical-align") === "super",
    keepsSpacing: parent.keepsSpacing || name === "pre" || /^pre/.test(style.get("white-space") ?? ""),
    isLink: parent.isLink || (name === "a" && /^https?:/i.test(attribs.href ?? "")),
    isQuoted: parent.isQuoted || (name === "blockquote" && isQuote),
    across: childrenAcross(style),
  };
}

export function isBlock({ name }: Element, style: Style): boolean {
  const display = style.get("display");
  return display === "inline" ? false : BLOCK.test(name) || /^(block|flex|grid|table|table-row)$/.test(display ?? "");
}

export const isSpaced = ({ name }: Element) => /^(table|ul|ol|h\d|hr|blockquote)$/.test(name);

/** Table cells, and the other ways in which mail templates put things side by side. */
export function columnOf({ name, attribs }: Element, style: Style, parent: Inherited): Column | undefined {
  const float = style.get("float") ?? (name === "table" ? attribs.align?.toLowerCase() : undefined);
  if (float === "left" || float === "right") return { side: float, floats: true };
  const display = style.get("display");
  const isCell = name === "td" || name === "th" || display === "table-cell";
  const isInlineBox = display === "inline-block" && (BLOCK.test(name) || style.has("width"));
  return isCell || parent.across > 0 || isInlineBox ? { side: "left", floats: false } : undefined;
}

export const rowStyle = ({ fontPixels, isBold }: Inherited): Row["style"] =>
  fontPixels >= HEADING_PIXELS ? "heading" : isBold ? "strong" : "plain";
