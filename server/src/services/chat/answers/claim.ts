// "Can I claim it?", "Which label?" and "Over how many years?". A thing is judged as its receipt would be.
import { isOverInstantLimit, RETURN_LABELS } from "@tax-receipts/core";
import { judgeDescribed, type Judgement } from "../../deductions/described";
import { render } from "../figures";
import { passageFor, rulings, type Verdict } from "../guide";
import { sentencesOf } from "../understanding/patterns";
import { mainSubject, METHOD_PASSAGES } from "../understanding/question";
import { unreadWords } from "../understanding/lexicon";
import { isThing, isWeakObject, type Subject } from "../understanding/subjects";
import { decided, type Enquiry, quoted, type Reply, stated, unsure } from "./reply";
import { ruledBy } from "./rulings";

/** A second subject that scores this share of the first could as well be the one meant. */
const CLOSE_SECOND = 0.85;
const STUDY = /\b(?:course|study\w*|degree|diploma|cert\w*|masters?|bachelor|bootcamp)\b/;
/** Passages on circumstances that bar a claim. Named without their cue, they leave it in doubt. */
const CONTRARY = ["reimbursed", "new-career"];
const MAX_UNREAD_WORDS = 4;
const MAX_UNREAD_WORDS_FOR_WORK = 6;

export function judgementOf(
  { question, taxpayer, fy }: Enquiry,
  subject = mainSubject(question),
): Judgement | undefined {
  if (!subject?.item) return undefined;
  const price = question.quantities.prices?.[0];
  const judgement = judgeDescribed(subject.item, taxpayer, { fy, priceCents: price?.per ? undefined : price?.count });
  return judgement.isKnown ? judgement : undefined;
}

/** The rest of a card's reason tells what to tap. */
const ruleOf = ({ reason }: Judgement) => sentencesOf(reason)[0] ?? reason;

export const lifeInWords = ({ years, assumed }: NonNullable<Judgement["life"]>) =>
  `${years} years${assumed ? " (our assumption, as the ATO's general table doesn't list it)" : ""}`;

/** Equipment that the vocabulary doesn't know is still depreciated at that price. */
export function isDear(enquiry: Enquiry, subject = mainSubject(enquiry.question)): boolean {
  const price = enquiry.question.quantities.prices?.[0];
  const isDearEquipment =
    subject?.passage.family === "equipment" && !price?.per && isOverInstantLimit(price?.count ?? 0);
  return judgementOf(enquiry, subject)?.isDepreciated ?? isDearEquipment;
}

function onDearEquipment({ life, source }: Partial<Judgement>, verdict: Verdict, { question }: Enquiry): Reply {
  const period = life ? `, which is ${lifeInWords(life)}` : "";
  const how = `it cost more than $300, so you depreciate it, claiming the work share of its decline in value over its effective life${period}.`;
  const { source: fallback } = passageFor("depreciation");
  if (question.cues.includes("atOnce"))
    return decided("no", `You can't claim it all at once: ${how}`, source ?? fallback);
  return decided(
    verdict,
    `You can claim it if you use it for work, but not all at once: ${how} It goes at D5.`,
    source ?? fallback,
  );
}

/** The judge knows which fields of study belong to which jobs, so it is given the course's whole name. */
function isStudyOfAnotherField({ passage, item }: Subject, { question, taxpayer, occupation, fy }: Enquiry): boolean {
  if (passage.id !== "self-education" || occupation.id === "other" || question.cues.includes("currentJob"))
    return false;
  const clause = question.text.split(/[.,?!] | (?:so|while|because|but) /).find((part) => STUDY.test(part));
  const judge = (words: string) => judgeDescribed(`${words} course`, taxpayer, { fy }).confidence;
  return (
    clause !== undefined && judge(clause) === "low" && judge(item ?? "") !== "low" && !question.cues.includes("forWork")
  );
}

function onThing(subject: Subject, enquiry: Enquiry): Reply | undefined {
  if (isStudyOfAnotherField(subject, enquiry)) {
    const studyRule = passageFor("new-career");
    return decided(
      "no",
      `That study does not seem to relate to your current job. ${render(studyRule, enquiry)}`,
      studyRule.source,
    );
  }
  const { passage } = subject;
  const judgement = judgementOf(enquiry, subject);
  if (!judgement)
    return isDear(enquiry, subject)
      ? onDearEquipment({}, "depends", enquiry)
      : passage.verdict && quoted(passage, enquiry);

  const source = judgement.source ?? passage.source;
  const isForWork = enquiry.question.cues.includes("forWork");
  if (judgement.category === "none") {
    if (passage.verdict === "no") return quoted(passage, enquiry);
    // It would be deductible in some other job, and the user says that it is for theirs.
    const mayBeNeeded = judgement.kind.category !== "none" && isForWork;
    if (mayBeNeeded)
      return decided("depends", `${ruleOf(judgement)} You can claim it only if your duties really need it.`, source);
    return decided("no", `You can't normally claim it. ${ruleOf(judgement)}`, source);
  }

  const isLikely = judgement.confidence !== "low";
  if (passage.verdict === "no" && (!isLikely || !passage.kinds.includes(judgement.kind.id)))
    return quoted(passage, enquiry);
  const isSettled = isLikely && (!judgement.question || isForWork) && passage.verdict === "yes";
  const verdict = isSettled || judgement.confidence === "high" ? "yes" : "depends";
  if (judgement.isDepreciated && judgement.role !== "vehicle") return onDearEquipment(judgement, verdict, enquiry);
  if (passage.verdict && passage.verdict !== "no") return decided(verdict, render(passage, enquiry), passage.source);
  return decided(verdict, `${ruleOf(judgement)} ${render(passageFor("basics"), enquiry)}`, source);
}

/** A refusal holds in almost any circumstances. A permission does not, so it needs the story to have been understood. */
function withDoubt(reply: Reply | undefined, subject: Subject, { question }: Enquiry): Reply | undefined {
  if (!reply || reply.verdict === "no" || question.intent !== "claim") return reply;
  const unread = unreadWords(question.text, subject.passage).length;
  const allowed = question.cues.includes("forWork") ? MAX_UNREAD_WORDS_FOR_WORK : MAX_UNREAD_WORDS;
  const hasThirdParty = question.cues.includes("thirdParty") && !question.cues.includes("denied");
  const hasContraryTerm = question.subjects.some(({ passage, isNamed }) => isNamed && CONTRARY.includes(passage.id));
  if (unread <= allowed && !hasThirdParty && !hasContraryTerm) return reply;
  return unsure(
    "I'm not sure that I followed all of that. Did you pay for it yourself, for your own current job? If so, tap the subject for its rule.",
    [subject],
  );
}

/** Undefined when the question names nothing that the rules know. */
export function onClaiming(enquiry: Enquiry): Reply | undefined {
  const { question } = enquiry;
  const ruled = ruledBy(rulings.circumstances, enquiry);
  const main = mainSubject(question);
  if (ruled && (ruled.verdict === "no" || !question.unknownObject || question.cues.includes("travels"))) return ruled;
  if (!main || !(main.isNamed || isWeakObject(main)) || question.unknownObject) return undefined;

  const reply = withDoubt(onThing(main, enquiry), main, enquiry);
  const rival = question.subjects.find(
    (other) => other !== main && isThing(other) && !METHOD_PASSAGES.includes(other.passage.id),
  );
  const isClose =
    rival &&
    rival.isObject === main.isObject &&
    ((rival.isObject && reply?.verdict !== "no" && /\b(?:and|or)\b/.test(question.asking)) ||
      rival.score >= main.score * CLOSE_SECOND);
  const isOtherFamily = rival && (!rival.passage.family || rival.passage.family !== main.passage.family);
  const rivalReply = isClose && isOtherFamily ? onThing(rival, enquiry) : undefined;
  if (!reply || !rival || !rivalReply || (reply.verdict === "no") === (rivalReply.verdict === "no")) return reply;
  return unsure("I'm not sure which cost you mean, and their rules differ. Which one is it?", [main, rival]);
}

export function onLabel(enquiry: Enquiry): Reply | undefined {
  const main = mainSubject(enquiry.question);
  if (!main) return undefined;
  const judged = judgementOf(enquiry)?.category;
  const category = judged && judged !== "none" ? judged : main.passage.label;
  if (!category) return undefined;
  const { label, heading } = RETURN_LABELS[category];
  const detail = main.passage.verdict === "no" ? "" : ` ${render(main.passage, enquiry)}`;
  return stated(`It goes at ${label}, ${heading}.${detail}`, main.passage.source);
}

export function onLife(enquiry: Enquiry): Reply | undefined {
  const { life } = judgementOf(enquiry) ?? {};
  if (!life) return undefined;
  const rule =
    "Over $300 you claim the work share of its decline in value over that time. At $300 or less, claim it straight away.";
  return stated(`Its effective life is ${lifeInWords(life)}. ${rule}`, passageFor("depreciation").source);
}

/** "What goes in D10?" */
export function onHeading(enquiry: Enquiry): Reply | undefined {
  const asked = Object.values(RETURN_LABELS).filter(({ label }) =>
    new RegExp(`\\b${label}\\b`, "i").test(enquiry.question.text),
  );
  const passage = passageFor("labels");
  const lines = sentencesOf(render(passage, enquiry)).filter((line) =>
    asked.some(({ label }) => line.startsWith(`${label} `)),
  );
  return lines.length ? stated(lines.join(" "), passage.source) : undefined;
}
