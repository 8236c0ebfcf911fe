import { type ChatMessage, fySpan, maskText } from "@tax-receipts/core";
import type { AiClient } from "../ai/client";
import { hasOnlyAmountsFrom } from "../ai/evidence";
import { describeTaxpayer } from "../ai/prompts";
import { gate } from "../privacy/gate";
import type { Asker } from "./answer";
import type { Reply } from "./answers/reply";

const WORD_LIMIT = 200;

const CHAT_TASK = `You help an Australian taxpayer with deductions. You give general information, not tax advice.
The answer below is settled, and the user will read its opening first. Write what follows that opening: explain the rest of
the answer for their situation, in plain text, in under 100 words. Do not repeat the opening or change its verdict.
Give no number that is not in the answer. Never ask for a tax file number.`;

const ALLOWS =
  /\b(?:yes|you (?:can|may|could) (?:\w+ )?(?:claim|deduct)|(?:is|are|it['’]s) (?:fully |tax[ -])?(?:deductible|claimable))\b/i;
const REFUSES =
  /^\W*no\b|\b(?:can(?:no|['’])t (?:be )?(?:claim|deduct)|(?:not|n['’]t|never) (?:tax[ -])?(?:deductible|claimable))/i;

/** The verdict or figure: the first sentence, and the next too when that is only "No." or "It depends." */
const openingOf = (text: string) => /^(?:[\w ]{1,30}\. )?.*?(?:[.?](?= [A-Z])|$)/m.exec(text)?.[0] ?? text;

const numbersIn = (text: string) => text.match(/\d+(?:[,.]\d+)*/g) ?? [];

/** Words that give a verdict or a number of their own would be shown as sure, beside a source that does not say it. */
function agreesWith({ verdict, text: settled }: Reply, words: string): boolean {
  const contradicts = (verdict !== "yes" && ALLOWS.test(words)) || (verdict !== "no" && REFUSES.test(words));
  const known = new Set(numbersIn(settled));
  return !contradicts && hasOnlyAmountsFrom(settled, words) && numbersIn(words).every((number) => known.has(number));
}

/** The reply's own opening, then the provider's wording of the rest. `thread` ends with the question. */
export async function rewordedByProvider(
  ai: AiClient,
  reply: Reply,
  thread: Pick<ChatMessage, "role" | "text">[],
  { taxpayer, usualFy }: Asker,
): Promise<Reply> {
  const opening = openingOf(reply.text);
  const briefing = [
    CHAT_TASK,
    describeTaxpayer(taxpayer),
    `Their financial year is ${fySpan(usualFy)}.`,
    `Answer: ${reply.text}`,
    `Opening: ${opening}`,
  ];
  const payload = gate([
    { role: "system", content: briefing.join("\n") },
    ...thread.map(({ role, text }) => ({ role, content: text })),
  ]);
  const words = maskText(await ai.write(payload));
  const text = `${opening} ${words}`;
  const isSound = reply.verdict !== "unknown" && text.split(/\s+/).length < WORD_LIMIT && agreesWith(reply, words);
  return isSound ? { ...reply, text } : reply;
}
