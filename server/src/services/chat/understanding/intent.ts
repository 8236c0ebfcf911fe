// What kind of answer a question wants.
import { anyOf, sentencesOf } from "./patterns";
import { MONTH_PATTERN } from "./year";

const CLAIMING = "(?:claim\\w*|deduct\\w*|writ\\w+ (?:\\w+ ){0,3}off|write ?off|depreciate)";
const SPENT =
  "(?:spen[dt]|spending|b(?:uy|ought)|pa(?:y|id)|purchased?|get|got|claim(?:ed)?|donated?|give|given|gave|upload(?:ed)?|add(?:ed)?|log(?:ged)?|scan(?:ned)?|accept(?:ed)?|reject(?:ed)?|driven|done|recorded|saved|shop(?:ped)?|put in)";

/** The first that matches is taken, so the narrower come first. */
const INTENTS = {
  records: anyOf(
    `(?:have|did|havent) i (?:\\w+ ){0,2}${SPENT}(?! to\\b| back)|(?:what|much|many|thing|everything|stuff|total) (?:\\w+ ){0,2}(?:ive|i have|i) (?:\\w+ )?(?:spent|bought|claimed|paid|uploaded|accepted|donated|logged)(?! (?:for )?(?:it|myself|\\$))`,
    "^(?:did|have|havent) i(?! (?:need|have to|got to|missed))|(?:which|what) ones? (?:havent|have|did) i|tally|am i (?:\\w+ )?(?:claiming|up to|sitting)|(?:do i have|have i got|is there|are there) (?:an? |any |the |my )(?:\\w+ ){0,3}(?:receipts?|claims?|purchases?|expenses?|deductions?) (?:from|for|in|at|on|with|under|yet)",
    "(?:what|which) (?:\\w+ ){1,2}(?:did|have) i|(?:when|what date|what day|where) (?:was|were) (?:my|the|that|it)(?! (?:\\S+ ){0,3}(?:due|deadline|rate|rule|introduced))|how much (?:went|has gone) (?:on|to)|remind me (?:what|how much)|sitting (?:in|under|at)|am i (?:over|under|past|above|below|near|close to) (?:the )?(?:\\$?1,?000|standard)",
    `^(?:any|anything|receipts?|purchases?|spending) (?:(?:\\w+ ){1,3}receipts|from|in ${MONTH_PATTERN})|^(?:\\w+ ){1,4}(?:total|so far)(?=\\W*$)`,
    `(?:how much|what|when|where|who) ?(?:did|have|ve) i(?! (?:need|have|got to|miss\\w*|do wrong))|what was (?:on|in) (?:the|my)|(?:sum|total) of (?:all )?my|waiting (?:for me|on me)|(?:whats|how much|total)(?: \\w+){0,3} (?:for|in) ${MONTH_PATTERN}(?=\\W*$)`,
    // The rules are asked about in the present tense, and one's own receipts in the past.
    "(?:whatd|whered|whend) i|(?:most|least) (?:ive|i have|i) (?:ever )?(?:spent|paid)|where am i (?:at|up to)|^(?:was|were) there any\\w*|how much did (?!i (?:need|have)|you|it used)\\w+|^(?:\\w+ ){1,4}total (?:pls|please)",
    "how many (?!years|weeks|months|days)(?:\\w+ ){0,2}(?:receipts|documents|purchases|claims|deductions|items|things)(?! (?:can|do i need|should))",
    "my (?:\\w+ ){0,2}(?:totals?|spend|spending|tally)|my (?:biggest|largest|smallest|cheapest|dearest|priciest|most \\w+|latest|last|newest|oldest|first|top|average)(?: \\w+)? (?:receipts?|purchases?|expenses?|claims?|deductions?|items?|buys?|spend)",
    "(?:biggest|largest|smallest|cheapest|most expensive|dearest|latest) (?:single )?(?:receipt|purchase|(?:thing|item|one) (?:ive|i have|i)(?! can))|(?:which|what) (?:shop|store|seller|month|receipts?|purchases?|items?|one) (?:cost|did|have|is|was|are|were|has)",
    "(?:left|still|waiting|yet|needs?|got|have|anything) (?:\\w+ ){0,3}(?:review\\w*|accept\\w*|approv\\w+)|anything (?:\\w+ ){0,3}to (?:check|look at|decide)|unreviewed|(?:havent|not|not been) (?:reviewed|accepted)|pending",
    "(?:show|list|find)(?: me)? (?:all |the )?(?:my|everything|\\w+ (?:receipts|purchases))|(?:how much|what) (?:was|were) (?:my|the|that) (?!(?:\\S+ ){0,4}(?:rate|limit|threshold|cap|deadline|levy|cents|per |rule|standard|minimum|maximum))\\w+|did (?:\\w+ ){1,4}(?:charge|cost)(?: me)?[?. ]*(?:again|$)",
    "(?:whats|what is|how much is|how much|what do i have|what have i got) (?:in|under|at) (?:my )?d\\d+|how much (?:is|do i have) (?:in|under)|add up my|needs my attention|do i have anything (?:from|for|in|at|under|left)|^whats (?:in|under) (?!it|an? )\\w+|what do i have (?:from|for|in|at)|my d\\d+|d\\d+ total|^(?:my )?total (?!rate|limit|cap|tax)\\w+(?: \\w+){0,3}(?=\\W*$)|total (?:for|of|at|in|under|spent|claim\\w*|deductions?)|my (?:\\w+ )?(?:deductions|claims|receipts|expenses) (?:so far|worth|add up|come to|total)",
  ),
  label: anyOf(
    "(?:which|what) (?:\\w+ ){0,2}(?:label|category|section|item|box|bit|part|heading|code|field|question)|what(?:s| is) the (?:label|category|section)",
    "where ?(?:abouts)? (?:\\S+ ){1,9}(?:go|goes|put|enter (?!(?:my |a )?(?:trip|hour|km))\\w+|belong|claim|claimed)|(?:go|goes|put \\w+) (?:in|under|at) d\\d+|d\\d+ or d\\d+|(?:go|goes|come|fall|put(?: \\w+){1,4}) under",
  ),
  life: anyOf(
    "(?:effective|useful|depreciation) (?:life|period)|life ?span|the life (?:of|for)|how many (?:years|yrs)(?=\\W*$)|(?:how many years|how long|what period)\\b.*\\b(?:for an?(?! (?:car )?log)|depreciat\\w+|writ\\w+ (?:\\w+ ){0,4}off|spread|claim\\w* .*over)",
  ),
  amount: anyOf(
    "how much|what(?:s| is| does| do| would| will| are)? (?:\\S+ ){0,8}(?:worth|come to|comes to|work out (?:to|at)|add up to|give me|get me|end up)",
    "what(?:s| is| would| will)? (?:be )?(?:my|the) (?:\\S+ ){0,3}(?:claim|deduction|depreciation|gst|(?<!for )tax(?! return| time| deadline| year)|bracket|total(?<=gst.*))(?: be)?(?! (?:for an?|free|rate))|what (?:do|would|will) i get|whats claimable|what can i claim (?:for|on) (?:it|that|this|them)|calculate|work (?:it|that) out",
  ),
  fact: anyOf(
    "(?<!(?:know|sure|thats|is|was|and thats) )(?:^|(?<=[.,?!:;] |\\b(?:so|and|but|then|ok|hey|hi) ))(?:what|whats|when|whens|which|who|why|where|wheres|how|hows)(?! (?:about|if|i|im|we|is (?:private|work))\\b)|(?:at|by|over|for) (?:what|when|how)|explain|tell me",
  ),
  need: anyOf(
    "(?:do|would|will) (?:i|you|we) (?:\\w+ )?(?:need|have to)|must i|(?:is|are) (?:\\w+ ){1,4}(?:required|necessary|needed)|does the ato (?:need|require)",
  ),
  claim: anyOf(
    CLAIMING,
    "(?:on|in|off|against) (?:my |the )?(?:tax|return)|tax break|(?:is (?:it|that|this)|as) a donation|on top|(?:reduce|lower|cut) my tax|wear and tear|(?:do|can) i get (?:anything|something|any)|separately|any good for tax|can i(?=\\?)|counts?|(?:add|put|chuck|include) (?:\\w+ ){0,4}(?:on top|as well|in|on|too)|work expense|get (?:\\S+ ){1,8}back",
  ),
  polar: anyOf(
    "(?:^|(?<=[.,?!:;] |\\b(?:so|and|but) ))(?:is|are|does|do|will|would|should|has|am)|can (?:i|you|we|my)|could i|allowed|ok(?:ay)?\\?|enough",
  ),
};

export type Intent = keyof typeof INTENTS;
export const INTENT_NAMES = Object.keys(INTENTS) as Intent[];

/** Asking what may be claimed is about the rules, even when it tells what was bought. */
const ASKS_PERMISSION = anyOf(
  "(?:can|could|should) i (?:\\w+ )?(?:claim|deduct|write|put)|deductible|claimable|how (?:do|can) i|if i",
);

function intentIn(text: string): Intent | undefined {
  return INTENT_NAMES.find(
    (intent) => INTENTS[intent].test(text) && !(intent === "records" && ASKS_PERMISSION.test(text)),
  );
}

/** People tell their story first, so the last sentence that asks something is the question. */
export function askedIn(text: string): { intent: Intent | undefined; asking: string } {
  const sentences = sentencesOf(text);
  const marked = sentences.filter((sentence) => sentence.includes("?"));
  const asking = marked.findLast(intentIn) ?? sentences.findLast(intentIn) ?? text;
  return { intent: intentIn(asking), asking };
}
