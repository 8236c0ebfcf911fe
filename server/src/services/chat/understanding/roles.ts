// The part that each word plays: "I bought [a desk] [at Ikea]. Can I claim [the delivery]?"
import { wordsOf } from "../../tax-data/words";
import { sentencesOf } from "./patterns";
import { BUYING_VERBS, CLAIM_ADJECTIVES, CLAIM_VERBS, LINKS, SETTINGS, STOP_WORDS } from "./word-lists";

/** The `object` is what the question asks to claim. */
export type Role = "object" | "bought" | "setting" | "other";

export interface Word {
  text: string;
  role: Role;
  opensClause: boolean;
}

const AMOUNT = /^(?:\d|heap|lot|load|bit|fortune|buck|dollar|grand)/;

/** What a sentence that does not ask says is claimed already, is only background. */
function wordsOfClause(clause: string, asks: boolean): Word[] {
  const words = wordsOf(clause);
  const claimed = asks ? "object" : "other";
  const isInverted = /^(?:is|are)$/.test(words[0] ?? "") && words.some((word) => CLAIM_ADJECTIVES.has(word));
  let role: Role = isInverted ? claimed : "other";
  let hasNoun = false;
  return words.map((text, at) => {
    // In "paid $40 for boots" and "claim for boots", the thing is still to come.
    const endsPhrase = at > 0 && LINKS.has(text) && (hasNoun || !/^(?:for|on)$/.test(text));
    if (CLAIM_VERBS.has(text)) [role, hasNoun] = [claimed, false];
    else if (BUYING_VERBS.has(text)) [role, hasNoun] = ["bought", false];
    else if (endsPhrase) role = SETTINGS.has(text) ? "setting" : "other";
    else hasNoun ||= !STOP_WORDS.has(text) && !AMOUNT.test(text);
    return { text, role, opensClause: at === 0 };
  });
}

export const wordsWithRoles = (text: string, asking: string): Word[] =>
  sentencesOf(text).flatMap((sentence) =>
    sentence.split(/[.,;:?!] |[()]/).flatMap((clause) => wordsOfClause(clause, asking.includes(sentence))),
  );
