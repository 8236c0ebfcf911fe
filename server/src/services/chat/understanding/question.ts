// Works out what is asked, about what, and under which circumstances.
import { type CalendarDate, MASK } from "@tax-receipts/core";
import { cuesIn } from "./cues";
import { askedIn, type Intent } from "./intent";
import { withoutTypos } from "./lexicon";
import { plainText } from "./patterns";
import { type Quantities, quantitiesIn } from "./quantities";
import { isThing, isWeakObject, type Subject, subjectsIn } from "./subjects";
import { yearAskedAbout } from "./year";

export interface Question {
  /** In lower case, as it was typed. */
  text: string;
  /** The sentence that asks, with its typing slips mended. */
  asking: string;
  intent: Intent | undefined;
  /** Best first. */
  subjects: Subject[];
  /** What it asks to claim, when that is nothing that the guide or the vocabulary knows. */
  unknownObject: string;
  cues: string[];
  quantities: Quantities;
  fy: number | undefined;
  /** The question that it follows up. */
  earlier?: Question;
}

/** "I know driving to work isn't claimable, but…" rules a subject out. */
const CONCESSION =
  /\bi (?:know|get|realise|understand)\b[^.,?!]*?\b(?:isnt|arent|cant|not|dont|doesnt)\b[^.,?!]*?(?:[.,!]| (?=but\b))/g;
/** A "phone" is the bill, unless the question is about buying or depreciating it. */
const BARE_PHONE =
  /\b(?:mobile phone|phone|mobile)\b(?! (?:bill|plan|call|use|usage|data|case|charger|pic|photo|number))/;
const IS_HANDSET =
  /depreciat|diminishing|prime cost|effective life|(?:bought|buy|new|\$[\d,]{3,}) (?:an? |my )?(?:work )?(?:phone|mobile)/;

/** Ways of claiming, which a question often names beside the thing that it asks about. */
export const METHOD_PASSAGES = ["cents-per-km", "fixed-rate"];

export function readQuestion(typed: string, today: CalendarDate): Question {
  const text = plainText(typed.replaceAll(MASK, " "));
  const spelt = withoutTypos(text).replace(CONCESSION, "").trim();
  const meant = IS_HANDSET.test(spelt) ? spelt.replace(BARE_PHONE, "smartphone") : spelt;
  const { intent, asking } = askedIn(meant);
  const cues = cuesIn(meant);
  const quantities = quantitiesIn(meant);
  // After a price or a distance, "What can I claim?" wants a figure.
  const { prices, km, hours, loads } = quantities;
  const wantsFigure = cues.includes("whatToClaim") && Boolean(prices ?? km ?? hours ?? loads);
  return {
    text,
    intent: wantsFigure ? "amount" : intent,
    asking,
    ...subjectsIn(meant, asking),
    cues,
    quantities,
    fy: yearAskedAbout(text, today),
  };
}

/** "Drive" alone is a weak word, but not when the question says where to. */
const isJourney = ({ passage }: Subject, cues: string[]) =>
  passage.family === "travel" && cues.includes("travels") && (cues.includes("commute") || cues.includes("workTrip"));

/** What rulings test: its cues, `?intent`, `@subject` with its family, and `+subject` for each one that it names. */
export function tagsOf(question: Question): Set<string> {
  const { cues, intent = "claim", subjects, earlier } = question;
  const named = subjects.filter(({ isNamed }) => isNamed).map(({ passage }) => `+${passage.id}`);
  const main = mainSubject(question);
  const isSettled = main && (main.isNamed || isWeakObject(main) || isJourney(main, cues));
  const { id = "nothing", family = id } = isSettled ? main.passage : {};
  const tags = new Set([...cues, ...named, `?${intent}`, `@${id}`, `@${family}`]);
  if (main && isThing(main)) tags.add("namesThing");
  if (question.unknownObject) tags.add("unknownObject");
  if (earlier) tags.add("followUp");
  return tags;
}

/** A question about claiming is about a thing, even when it also names a method or a rule. */
export function mainSubject({ intent = "claim", subjects, cues }: Question): Subject | undefined {
  if (intent === "life") return subjects.find(({ item }) => item) ?? subjects[0];
  const wantsThing = ["claim", "label", "amount"].includes(intent);
  const isCandidate = (subject: Subject) => isThing(subject) || isWeakObject(subject) || isJourney(subject, cues);
  const [first, ...others] = wantsThing ? subjects.filter(isCandidate) : [];
  const isOnlyMethod = first && !first.isObject && METHOD_PASSAGES.includes(first.passage.id);
  const rival = others.find(({ isObject, isBought }) => isObject || isBought || intent === "claim");
  // What is asked about outright, and is private, is not outweighed by something that is only mentioned.
  const privateObject = first?.isObject
    ? undefined
    : others.find((one) => one.isObject && one.isNamed && one.passage.verdict === "no");
  return (
    privateObject ??
    (isOnlyMethod ? rival : undefined) ??
    first ??
    subjects.find(({ isNamed }) => isNamed) ??
    subjects[0]
  );
}
