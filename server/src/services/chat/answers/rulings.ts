import { filledIn, render } from "../figures";
import type { Ruling } from "../guide";
import { tagsOf } from "../understanding/question";
import { decided, type Enquiry, type Reply, stated } from "./reply";

/** The answer of the first ruling that fits the question. */
export function ruledBy(rulings: Ruling[], enquiry: Enquiry): Reply | undefined {
  const { question, fy } = enquiry;
  const tags = tagsOf(question);
  const holds = (tag: string) => (tag.startsWith("!") ? !tags.has(tag.slice(1)) : tags.has(tag));
  const ruling = rulings.find(
    ({ when, from, until }) => fy >= from && fy <= until && when.every((choice) => choice.some(holds)),
  );
  if (!ruling) return undefined;

  const { says, passage } = ruling;
  const text = says ? filledIn(says, enquiry) : render(passage, enquiry);
  const verdict = question.intent === "need" ? ruling.needed : ruling.verdict;
  return verdict ? decided(verdict, text, passage.source) : stated(text, passage.source);
}
