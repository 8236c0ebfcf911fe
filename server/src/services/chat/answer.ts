// Chooses the kind of answer that a question wants. What nothing here settles is declined.
import { type Books, type CalendarDate, fySpan, type Year } from "@tax-receipts/core";
import type { Taxpayer } from "../deductions/types";
import { findOccupation, occupationsOf } from "../tax-data";
import { onClaiming, onHeading, onLabel, onLife } from "./answers/claim";
import { onRecords } from "./answers/records";
import { type Enquiry, quoted, type Reply, stated, unsure } from "./answers/reply";
import { ruledBy } from "./answers/rulings";
import { sumFor } from "./answers/sums";
import { taxSumFor } from "./answers/tax-sums";
import { render } from "./figures";
import { passageFor, passages, rulings } from "./guide";
import { understand } from "./understanding/follow-up";
import { coverageOf } from "./understanding/lexicon";
import { plainText } from "./understanding/patterns";
import type { Quantities } from "./understanding/quantities";
import { mainSubject, type Question } from "./understanding/question";
import { recordQueryOf } from "./understanding/record-query";
import { isThing } from "./understanding/subjects";
import { contentWords } from "./understanding/word-lists";

export interface Asker {
  taxpayer: Taxpayer;
  today: CalendarDate;
  /** The year meant when a question names none. */
  usualFy: number;
  /** Null for a locked year. It is slow, so it is called only for a question about the user's own records. */
  openYear: (fy: number) => Promise<{ books: Books; year: Year } | null>;
}

/** A passage answers a general question only when it uses this share of the question's words. */
const MIN_COVERAGE = 0.65;

const OUTSIDE =
  "I don't know: my guide doesn't cover that. I can help with work-related deductions, your own receipts, records and lodging. For anything else, ask the ATO or a registered tax agent.";
const GAINS = { fact: /\b(?:claim|deduct)/, amount: /\b(?:claim\w*|deduct\w*|write|get|worth|comes? to)\b/ };
const OWN_JOB = /\b(?:im|i am|as) an? ([a-z]+(?: [a-z]+){0,2})|^([a-z ]{3,30}?)(?: here\b|,)/;

const passagesByTitle = new Map(passages.map((passage) => [plainText(passage.title), passage]));

/** "I'm a chef" counts for that question, beside the job in the profile. */
function taxpayerFor(question: Question, taxpayer: Taxpayer): Taxpayer {
  if (question.cues.includes("whatToClaim"))
    return { ...taxpayer, occupation: findOccupation(question.text)?.id ?? taxpayer.occupation };
  const [, job, opening] = OWN_JOB.exec(question.text) ?? [];
  const secondOccupation = findOccupation(job ?? opening ?? "")?.id;
  if (secondOccupation) return { ...taxpayer, secondOccupation };
  return question.earlier ? taxpayerFor(question.earlier, taxpayer) : taxpayer;
}

function declined({ intent, subjects, unknownObject }: Question): Reply {
  if (intent === "claim" && unknownObject) {
    const rule = "In general you can claim what you paid for yourself and use to earn your income.";
    return unsure(
      `I'm not sure: I have no rule for that. ${rule} What kind of thing is it, and how do you use it at work?`,
      [{ passage: passageFor("basics") }, ...subjects],
    );
  }
  if (subjects.some(({ isNamed }) => isNamed))
    return unsure("I'm not sure what you are asking. Is it about one of these?", subjects);
  const isAboutCost = intent === "claim" || intent === "label";
  return unsure(
    isAboutCost ? "I'm not sure which cost you mean. What did you pay for?" : OUTSIDE,
    isAboutCost ? subjects : [],
  );
}

/** "What is depreciation?" The passage must be named, and leave little of the question unaccounted for. */
function explained(enquiry: Enquiry): Reply | undefined {
  const { question } = enquiry;
  const main = mainSubject(question);
  if (!main || coverageOf(question.asking, main.passage) < (main.isNamed && !isThing(main) ? MIN_COVERAGE : 1))
    return undefined;
  const text = render(main.passage, enquiry);
  const lacksFigure = question.intent === "amount" && !/\$\d|\d cents|\d%/.test(text);
  return lacksFigure ? undefined : stated(text, main.passage.source);
}

const countsSomething = ({ km, hours, loads, workPct }: Quantities) => Boolean(km ?? hours ?? loads ?? workPct);

/** "How much do I get for parking?" is, but "How much is the levy?" is not. */
function isAboutClaiming(question: Question): boolean {
  const { intent = "claim", asking, quantities, cues } = question;
  const main = mainSubject(question);
  const hasCount = countsSomething(quantities) || (intent === "amount" && Boolean(quantities.prices));
  if (intent === "polar") {
    // "…, is that ok?" has no matter of its own.
    const isBare =
      contentWords(asking).length <= 2 || cues.includes("mayI") || /\b(?:ok|okay|related)\W*$/.test(asking);
    return (
      main !== undefined &&
      isThing(main) &&
      (isBare || main.isObject || coverageOf(asking, main.passage) >= MIN_COVERAGE)
    );
  }
  if (intent === "amount" || intent === "fact")
    return hasCount || (GAINS[intent].test(asking) && (intent === "amount" || !cues.includes("whatToClaim")));
  return intent === "claim" || intent === "label";
}

function fromRules(enquiry: Enquiry): Reply | undefined {
  const { intent, quantities } = enquiry.question;
  const taxSum = taxSumFor(enquiry);
  const claim = isAboutClaiming(enquiry.question) ? onClaiming(enquiry) : undefined;
  if (claim?.verdict === "no") return claim;
  if (taxSum) return taxSum;

  const wantsSum =
    intent === "amount" ||
    (intent !== "label" && intent !== "need" && intent !== "life" && countsSomething(quantities));
  const sum = wantsSum && claim?.verdict !== "unknown" ? sumFor(enquiry, claim) : undefined;
  if (sum && (intent !== "claim" || !claim)) return sum;
  if (sum && claim && sum.verdict === null) return withFigure(claim, sum);

  const fact = ruledBy(rulings.facts, enquiry);
  if (fact) return fact;
  if (intent === "life") return onLife(enquiry);
  if (mainSubject(enquiry.question)?.passage.id === "labels") return onHeading(enquiry) ?? explained(enquiry);
  if (intent === "label") return onLabel(enquiry) ?? explained(enquiry);
  if (intent === "fact") return explained(enquiry);
  return claim ?? (intent === "amount" || !intent ? explained(enquiry) : undefined);
}

function withFigure(claim: Reply, sum: Reply): Reply {
  const opening = claim.verdict === "yes" ? "Yes." : "It depends on your work use.";
  return { ...claim, text: `${opening} ${sum.text}`, sources: [...new Set([...claim.sources, ...sum.sources])] };
}

/** `questions` are the user's latest, ending with the one to answer. */
export async function answer(
  questions: string[],
  { taxpayer: profile, today, usualFy, openYear }: Asker,
): Promise<Reply> {
  const question = understand(questions, today);
  const taxpayer = taxpayerFor(question, profile);
  const enquiry = { question, taxpayer, fy: question.fy ?? usualFy, occupation: occupationsOf(taxpayer)[0] };

  const tapped = passagesByTitle.get(question.text);
  if (tapped) return quoted(tapped, enquiry);
  if (question.cues.includes("outside")) return unsure(OUTSIDE);
  if (question.intent !== "records") return fromRules(enquiry) ?? declined(question);

  const query = recordQueryOf(question, usualFy, today);
  const opened = await openYear(query.fy);
  if (!opened) return stated(`Your receipts for ${fySpan(query.fy)} are kept, but past years need the subscription.`);
  return onRecords(query, question.text, opened);
}
