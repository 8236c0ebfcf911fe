import type { Element } from "domhandler";

export type Style = Map<string, string>;

const PIXELS_PER_UNIT: Record<string, number> = { "": 1, px: 1, pt: 4 / 3, in: 96, cm: 37.8, em: 16, rem: 16 };
const SIMPLE_SELECTOR = /^[a-z]*([.#][\w-]+)$/i;
const PROPERTIES_READ =
  /^(display|visibility|opacity|overflow|color|float|flex-direction|white-space|font-(size|weight)|(max-)?height|width)$/;

/** Undefined for a length that depends on its surroundings, such as a percentage. */
export function toPixels(length = ""): number | undefined {
  const [, number, unit = ""] = /^(\d*\.\d+|\d+)([a-z%]*)$/.exec(length.slice(0, 20).trim()) ?? [];
  const scale = PIXELS_PER_UNIT[unit];
  return number && scale ? Number(number) * scale : undefined;
}

function parseDeclarations(css: string): [string, string][] {
  return css.split(";").flatMap((declaration) => {
    const [property = "", value = ""] = declaration.toLowerCase().replace("!important", "").split(":");
    return PROPERTIES_READ.test(property.trim()) ? [[property.trim(), value.trim().slice(0, 20)]] : [];
  });
}

/** A mail's rules for classes and ids. Those inside `@media` restyle it for phones, and are left out. */
export class StyleSheet {
  private readonly rules = new Map<string, Style>();

  add(css: string) {
    const bare = css.replace(/\/\*.*?(?:\*\/|$)|<!--|-->/gs, "");
    const open: string[] = [];
    for (const [, text = "", brace] of bare.matchAll(/([^{}]*)([{}]|$)/g)) {
      if (brace === "{") open.push(text);
      else if (open.length === 1) this.addRule(open.pop() ?? "", text);
      else open.pop();
    }
  }

  private addRule(selectors: string, declarations: string) {
    const style = new Map(parseDeclarations(declarations));
    for (const selector of selectors.split(/[,;]/)) {
      const name = SIMPLE_SELECTOR.exec(selector.trim())?.[1];
      if (name) this.rules.set(name, new Map([...(this.rules.get(name) ?? []), ...style]));
    }
  }

  styleOf({ attribs }: Element): Style {
    const names = [...(attribs.class?.split(/\s+/, 8) ?? []).map((name) => `.${name}`), `#${attribs.id}`];
    const fromRules = names.flatMap((name) => [...(this.rules.get(name) ?? [])]);
    return new Map([...fromRules, ...parseDeclarations(attribs.style ?? "")]);
  }
}

/** The ways in which senders hide preview text from the opened mail. */
export function isHidden(element: Element, style: Style): boolean {
  const isFlat = toPixels(style.get("max-height")) === 0 || toPixels(style.get("height")) === 0;
  return (
    "hidden" in element.attribs ||
    style.get("display") === "none" ||
    style.get("visibility") === "hidden" ||
    style.get("color") === "transparent" ||
    toPixels(style.get("opacity")) === 0 ||
    (isFlat && style.get("overflow") === "hidden")
  );
}
