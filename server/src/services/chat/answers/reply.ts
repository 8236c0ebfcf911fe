import type { ChatMessage, Source } from "@tax-receipts/core";
import type { Taxpayer } from "../../deductions/types";
import { type Asked, render } from "../figures";
import type { Passage, Verdict } from "../guide";
import type { Question } from "../understanding/question";

export type Reply = Pick<ChatMessage, "text" | "verdict" | "sources" | "receipts" | "suggestions">;

/** A question, with who asked it and the year that it is about. */
export interface Enquiry extends Asked {
  question: Question;
  taxpayer: Taxpayer;
}

const MAX_SUGGESTIONS = 3;
const OPENINGS: Record<Verdict, string> = { yes: "Yes", no: "No", depends: "It depends" };

export const stated = (text: string, ...sources: Source[]): Reply => ({
  text,
  verdict: null,
  sources: [...new Set(sources)],
  receipts: [],
  suggestions: [],
});

/** The first words give the verdict: "No, you can't claim…". */
export function decided(verdict: Verdict, text: string, ...sources: Source[]): Reply {
  const runsOn = verdict !== "depends" && text.startsWith("You ");
  const opened = runsOn ? `${OPENINGS[verdict]}, y${text.slice(1)}` : `${OPENINGS[verdict]}. ${text}`;
  return { ...stated(opened, ...sources), verdict };
}

export function quoted(passage: Passage, asked: Asked): Reply {
  const text = render(passage, asked);
  return passage.verdict ? decided(passage.verdict, text, passage.source) : stated(text, passage.source);
}

/** Says so, asks back, and offers the nearest subjects. */
export function unsure(text: string, nearest: { passage: Passage }[] = []): Reply {
  const titles = new Set(nearest.map(({ passage }) => passage.title));
  return { ...stated(text), verdict: "unknown", suggestions: [...titles].slice(0, MAX_SUGGESTIONS) };
}
