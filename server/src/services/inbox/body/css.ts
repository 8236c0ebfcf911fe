// The cascade, for the few properties that decide what a reader sees. css-tree parses and css-select matches.
import { compile } from "css-select";
import { type Atrule, type CssNode, generate, type List, parse, type Selector, walk } from "css-tree";
import type { Element } from "domhandler";
import { LIMITS } from "../limits";

export type Style = Map<string, string>;

interface Declaration {
  property: string;
  value: string;
  isImportant: boolean;
}

interface Rule {
  matches: (element: Element) => boolean;
  specificity: number;
  order: number;
  declarations: Declaration[];
}

const PROPERTIES_READ =
  /^(display|visibility|opacity|overflow|color|float|flex-direction|grid-template-columns|white-space|font(-size|-weight)?|(max-)?height|width|text-decoration(-line)?|vertical-align|position|top|left|clip)$/;
const PIXELS_PER_UNIT: Record<string, number> = { "": 1, px: 1, pt: 4 / 3, in: 96, cm: 37.8, rem: 16 };
const SPECIFICITY: Partial<Record<CssNode["type"], number>> = {
  IdSelector: 10_000,
  ClassSelector: 100,
  AttributeSelector: 100,
  PseudoClassSelector: 100,
  TypeSelector: 1,
};
/** A mail is read as a desktop shows it, in light mode. */
const OTHER_MEDIA = /max-(device-)?width|print|dark|width\s*</i;
const ANY_ELEMENT = "*";

/** Undefined for a keyword, or for a percentage with nothing to be a share of. */
export function toPixels(length = "", whole?: number): number | undefined {
  const [, number, unit = ""] = /^(-?(?:\d*\.\d+|\d+))([a-z%]*)$/.exec(length.slice(0, 20).trim()) ?? [];
  const scale = unit === "%" ? whole && whole / 100 : unit === "em" ? (whole ?? 16) : PIXELS_PER_UNIT[unit];
  return number && scale !== undefined ? Number(number) * scale : undefined;
}

const declarationsIn = (nodes: List<CssNode>): Declaration[] =>
  nodes.toArray().flatMap((node) => {
    if (node.type !== "Declaration" || !PROPERTIES_READ.test(node.property.toLowerCase())) return [];
    const value = generate(node.value).trim().slice(0, 100).toLowerCase();
    return { property: node.property.toLowerCase(), value, isImportant: Boolean(node.important) };
  });

function inlineDeclarations(css?: string): Declaration[] {
  const list = css ? parse(css, { context: "declarationList", parseValue: false }) : undefined;
  return list?.type === "DeclarationList" ? declarationsIn(list.children) : [];
}

const appliesOnDesktop = ({ name, prelude }: Atrule) =>
  name.toLowerCase() === "media" && !(prelude && OTHER_MEDIA.test(generate(prelude)));

/** The id, class or tag that an element must have for the selector to be worth trying. */
function keyOf(parts: CssNode[]): string {
  const last = parts.at(-1);
  if (last?.type === "IdSelector") return `#${last.name}`;
  if (last?.type === "ClassSelector") return `.${last.name}`;
  if (last?.type === "TypeSelector") return last.name.toLowerCase();
  return !last || last.type === "Combinator" ? ANY_ELEMENT : keyOf(parts.slice(0, -1));
}

export class StyleSheet {
  private readonly rulesByKey = new Map<string, Rule[]>();
  private ruleCount = 0;
  private triesLeft = LIMITS.styleMatches;

  /** Some rules were not applied. */
  get isCut() {
    return this.triesLeft < 0;
  }

  add(css: string) {
    walk(parse(css, { parseValue: false, parseAtrulePrelude: false }), (node) => {
      if (node.type === "Atrule") return appliesOnDesktop(node) ? undefined : walk.skip;
      if (node.type !== "Rule" || node.prelude.type !== "SelectorList") return undefined;
      const declarations = declarationsIn(node.block.children);
      if (declarations.length > 0) node.prelude.children.forEach((one) => this.addRule(one as Selector, declarations));
      return walk.skip;
    });
  }

  private addRule(selector: Selector, declarations: Declaration[]) {
    const parts = selector.children.toArray();
    const specificity = parts.reduce((sum, part) => sum + (SPECIFICITY[part.type] ?? 0), 0);
    try {
      const rule = { matches: compile(generate(selector)), specificity, order: this.ruleCount++, declarations };
      const rules = this.rulesByKey.get(keyOf(parts)) ?? [];
      rules.push(rule);
      this.rulesByKey.set(keyOf(parts), rules);
    } catch {
      // As in a browser, a selector that is not understood matches nothing.
    }
  }

  private rulesFor(element: Element): Rule[] {
    if (this.isCut) return [];
    const { id, class: classes = "" } = element.attribs;
    const keys = new Set([ANY_ELEMENT, element.name, `#${id}`, ...classes.split(/\s+/).map((name) => `.${name}`)]);
    const candidates = [...keys].flatMap((key) => this.rulesByKey.get(key) ?? []);
    this.triesLeft -= candidates.length;
    return candidates
      .filter((rule) => rule.matches(element))
      .sort((a, b) => a.specificity - b.specificity || a.order - b.order);
  }

  styleOf(element: Element): Style {
    const fromRules = this.rulesFor(element).flatMap((rule) => rule.declarations);
    const all = [...fromRules, ...inlineDeclarations(element.attribs.style)];
    all.sort((a, b) => Number(a.isImportant) - Number(b.isImportant));
    return new Map(all.map(({ property, value }) => [property, value]));
  }
}
