import { type ChatMessage, fySpan, maskText } from "@tax-receipts/core";
import type { AiClient } from "../ai/client";
import { hasOnlyAmountsFrom } from "../ai/evidence";
import { describeTaxpayer } from "../ai/prompts";
import type { Taxpayer } from "../deductions/types";
import { gate } from "../privacy/gate";
import { type Answer, answerFromGuide, isShortEnough, sourcesOf } from "./answer";
import { type Asked, render } from "./figures";
import type { Hit } from "./search";

const MAX_PASSAGES = 3;

const CHAT_TASK = `You answer an Australian taxpayer's questions about deductions. You give general information, not tax advice.
Answer only from the guide passages below, in plain text, in under 150 words, with the verdict first.
Give no amount that is not in the passages or the question. If the passages do not answer it, say that you don't know.
Never ask for a tax file number.`;

/** The provider's wording of the best passages. `thread` ends with the question. */
export async function answerWithProvider(
  ai: AiClient,
  thread: Pick<ChatMessage, "role" | "text">[],
  { hits, asked, taxpayer }: { hits: Hit[]; asked: Asked; taxpayer: Taxpayer },
): Promise<Answer> {
  const passages = hits.slice(0, MAX_PASSAGES).map(({ passage }) => passage);
  const briefing = [
    CHAT_TASK,
    describeTaxpayer(taxpayer),
    `The financial year in question is ${fySpan(asked.fy)}.`,
    ...passages.map((passage) => `Passage "${passage.title}": ${render(passage, asked)}`),
    passages.length ? "That is all of the passages." : "No passage of the guide matches this question.",
  ];
  const payload = gate([
    { role: "system", content: briefing.join("\n") },
    ...thread.map(({ role, text }) => ({ role, content: text })),
  ]);
  const text = maskText(await ai.write(payload));
  // A made-up figure would be shown as sure, beside a source that does not say it.
  const isSound = isShortEnough(text) && hasOnlyAmountsFrom(payload.text, text);
  return isSound ? { text, sources: sourcesOf(passages) } : answerFromGuide(hits, asked);
}
