// Reads a question in the light of those before it.
import { type CalendarDate, fyOf } from "@tax-receipts/core";
import { CIRCUMSTANCES } from "./cues";
import { anyOf } from "./patterns";
import type { Quantities } from "./quantities";
import { mainSubject, type Question, readQuestion } from "./question";
import { isThing } from "./subjects";
import { contentWords } from "./word-lists";

const CONTINUES =
  /^(?:(?:ok|okay|oh|hmm|right|cool|thanks)[,.!]? )*(?:and|so|but|also|then|what about|how about|what if|if|even|same|actually|sorry|i meant?|no|its|it|they|theyre|make (?:it|that))\b/;
/** These change a circumstance, so a thing that they mention is not a new subject. */
const SAME_THING =
  /^(?:\w+[,.]? ){0,2}?(?:(?:what|and|but|even) if|if|i (?:\w+ )?(?:use|wear|need|bought|got|paid for) (?:it|them)|(?:and|what about) (?:at|on|with|when|for a client|the first))\b(?! (?:it (?:is|was|were)|its|i (?:buy|bought|get|got)) an? )/;
/** "I'm using the fixed rate" adds to the story. */
const TELLS_MORE = /^(?:but )?(?:im|i am|i use|i take|using)\b/;
const REFERS_BACK = anyOf("it|its|that|this(?! (?:year|fin|tax|app|month))|them|they|those|these|ones?|there");

/** Ways of claiming. Like circumstances, they hold until the subject changes. */
const METHODS = ["kmRate", "homeRate", "atHome", "distance", "anyLogbook", "standard", "mixedLoad", "primeCost"];

const UNDONE_BY: Record<string, RegExp> = {
  primeCost: /diminishing/,
  mixedLoad: /separate|own|only/,
  homeRate: /actual/,
  kmRate: /log ?book/,
};

const YEAR_STEP = /\byear (before|after)\b/;

/** "Thanks" and "what if it is purple?" change nothing that is understood, so the last answer is no answer to them. */
const addsSomething = ({ text, cues, quantities, subjects, fy }: Question) =>
  cues.length + Object.keys(quantities).length > 0 ||
  subjects.some(isThing) ||
  fy !== undefined ||
  YEAR_STEP.test(text) ||
  /double|diminishing|myself|separate/.test(text);

function followsUp(question: Question, earlier: Question): boolean {
  const { text, subjects, intent, unknownObject, cues } = question;
  if (cues.includes("outside") || cues.includes("whatToClaim")) return false;
  const isShort = contentWords(text).length <= 3;
  if (earlier.intent === "records" && intent === "records")
    return REFERS_BACK.test(text) && isShort && !subjects.some(isThing);
  if (intent === "records") return false;
  if (earlier.intent === "records" && (intent === "claim" || intent === "need"))
    return REFERS_BACK.test(text) && !subjects.some(isThing);
  if (!intent && earlier.intent !== "records" && !addsSomething(question)) return false;
  if (SAME_THING.test(text) && (!intent || REFERS_BACK.test(text) || !subjects.some(isThing))) return true;
  if (!intent) return CONTINUES.test(text) || isShort || (cues.length > 0 && !subjects.some(isThing));
  if (subjects.some(isThing) || unknownObject) return false;
  return (
    CONTINUES.test(text) ||
    REFERS_BACK.test(text) ||
    (isShort && (intent !== "fact" || cues.includes("receipts"))) ||
    contentWords(text).length <= 1
  );
}

/** A number with no unit corrects the main number of the question before. */
function corrected(earlier: Quantities, { bare, ...stated }: Quantities): Quantities {
  const all = { ...earlier, ...stated };
  if (bare === undefined || Object.keys(stated).length) return all;
  const unit = (["km", "hours", "loads"] as const).find((name) => earlier[name]);
  if (unit) return { ...all, [unit]: { ...earlier[unit], count: bare } };
  const cents = Math.round(bare * 100);
  if (earlier.incomeCents && bare >= 10_000) return { ...all, incomeCents: cents };
  return { ...all, prices: [{ ...earlier.prices?.[0], count: cents }] };
}

const doubled = ({ km, hours, loads, prices }: Quantities): Quantities => ({
  bare: 2 * ((km ?? hours ?? loads)?.count ?? (prices?.[0]?.count ?? 0) / 100),
});

function keptCues(earlier: Question, question: Question): string[] {
  const { payer, journey, purpose } = CIRCUMSTANCES;
  const restated = [payer, journey, purpose].filter((group) => question.cues.some((cue) => cue in group));
  const isNewPoint =
    question.intent !== undefined && !SAME_THING.test(question.text) && question.intent !== earlier.intent;
  const isCircumstance = (cue: string) =>
    [payer, journey, purpose].some((group) => cue in group) || METHODS.includes(cue);
  const deniesRepayment = /\b(?:myself|not|dont|doesnt|didnt|wont|own pocket)\b/.test(question.text);
  return earlier.cues
    .filter((cue) => !restated.some((group) => cue in group) && !(deniesRepayment && cue in payer))
    .filter((cue) => !isNewPoint || isCircumstance(cue))
    .filter((cue) => !UNDONE_BY[cue]?.test(question.text));
}

function inLightOf(earlier: Question, question: Question): Question {
  const { text, subjects, quantities } = question;
  if (earlier.intent === "records" && (question.intent === "fact" || question.intent === "amount")) {
    return { ...question, earlier, intent: "records", fy: question.fy ?? earlier.fy };
  }
  const carried = {
    ...question,
    earlier,
    intent: (SAME_THING.test(text) && question.intent === "claim" ? undefined : question.intent) ?? earlier.intent,
    fy: question.fy ?? earlier.fy,
  };
  const namesAnother =
    !SAME_THING.test(text) &&
    !TELLS_MORE.test(text) &&
    subjects.some(isThing) &&
    !subjects.some(({ passage, item }) => passage === earlier.subjects[0]?.passage && !item);
  if (namesAnother) {
    const cues = [...question.cues, ...earlier.cues.filter((cue) => ["homeRate", "kmRate", "forWork"].includes(cue))];
    return { ...carried, cues };
  }
  const kept = mainSubject(earlier);
  return {
    ...carried,
    asking: question.intent ? question.asking : earlier.asking,
    subjects: [...(kept ? [{ ...kept, score: Infinity, isNamed: true }] : []), ...subjects],
    unknownObject: earlier.unknownObject,
    cues: [...keptCues(earlier, question), ...question.cues],
    quantities: corrected(earlier.quantities, /\bdouble\b/.test(text) ? doubled(earlier.quantities) : quantities),
  };
}

/** The last of a user's questions. */
export function understand(typed: string[], today: CalendarDate): Question {
  return typed
    .map((text) => readQuestion(text, today))
    .reduce((earlier, question) => {
      const step = YEAR_STEP.exec(question.text)?.[1];
      const fy = step ? (earlier.fy ?? fyOf(today)) + (step === "before" ? -1 : 1) : question.fy;
      return followsUp(question, earlier) ? inLightOf(earlier, { ...question, fy }) : question;
    });
}
