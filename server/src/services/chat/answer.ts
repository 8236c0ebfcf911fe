import { type CalendarDate, MASK, type Source } from "@tax-receipts/core";
import { type Asked, render } from "./figures";
import { type Passage, passageFor } from "./guide";
import { asksAboutClaiming, type Hit, searchGuide } from "./search";
import { yearAskedAbout } from "./year";

export interface Answer {
  text: string;
  sources: Source[];
}

/** A question as the guide understands it. */
export interface Enquiry {
  question: string;
  hits: Hit[];
  fy: number | undefined;
}

const WORD_LIMIT = 200;
/** The share of the best score that earns a second passage its place. */
const CLOSE_SECOND = 0.7;
/** Less will do when it has a subject of its own, or the question names none. */
const USEFUL_SECOND = 0.45;

const DONT_KNOW = "I don't know: my guide doesn't cover that.";
const WHAT_I_KNOW =
  "I can help with work-related deductions, records and lodging. For anything else, ask the ATO or a registered tax agent.";
const FOLLOW_UP = /^\W*(and|but|so|what about|how about|what if)\b/i;

export const isShortEnough = (text: string) => text.split(/\s+/).length < WORD_LIMIT;

export const sourcesOf = (passages: Passage[]) => [...new Set(passages.map(({ source }) => source))];

/** A follow-up that names only a year, such as "and last year?", takes the subject of the question before it. */
export function understand(typed: string, previous: string | undefined, today: CalendarDate): Enquiry {
  const question = typed.replaceAll(MASK, " ");
  const fy = yearAskedAbout(question, today);
  const hits = searchGuide(question);
  const followsUp = fy !== undefined && FOLLOW_UP.test(question) && !hits.some(({ named }) => named.length);
  return { question, fy, hits: followsUp && previous ? searchGuide(previous) : hits };
}

function runnerUp([best, ...others]: Hit[]): Hit | undefined {
  if (!best) return undefined;
  const isUseful = ({ named }: Hit) => !best.named.length || named.some((term) => !best.named.includes(term));
  return others.find((hit) => hit.score >= best.score * (isUseful(hit) ? USEFUL_SECOND : CLOSE_SECOND));
}

/** A second passage goes under its own title, so that its verdict is not read as the answer. */
function quote(passages: Passage[], asked: Asked): Answer {
  const texts = passages.map((passage, index) => (index ? `Related: ${passage.title}\n` : "") + render(passage, asked));
  return { text: texts.join("\n\n"), sources: sourcesOf(passages) };
}

/** The answer with no provider: the best passage, and a second when the question has two sides. */
export function answerFromGuide(hits: Hit[], asked: Asked): Answer {
  const [best] = hits;
  if (best) {
    const second = runnerUp(hits);
    const both = second && quote([best.passage, second.passage], asked);
    return both && isShortEnough(both.text) ? both : quote([best.passage], asked);
  }
  if (!asksAboutClaiming(asked.question)) return { text: `${DONT_KNOW} ${WHAT_I_KNOW}`, sources: [] };
  const general = quote([passageFor("basics")], asked);
  return { ...general, text: `${DONT_KNOW} Here is the general rule. ${general.text}` };
}
