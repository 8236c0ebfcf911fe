import {
  categorySchema,
  type Confidence,
  confidenceSchema,
  deductionSchema,
  type DocumentEdit,
  documentEditSchema,
  MASK,
  parseAmount,
  storableText,
} from "@tax-receipts/core";
import { z } from "zod";
import { explainedAsDepreciated, isOfDearEquipment, isSettled } from "../deductions/settled";
import type { Purchase, Suggestion } from "../deductions/types";
import { UNCLAIMED } from "../deductions/verdict";
import { gate, type GatedPayload } from "../privacy/gate";
import type { AiClient } from "./client";
import { amountsIn, hasDate, hasName, hasOnlyAmountsFrom } from "./evidence";
import { MAX_SUGGESTIONS, reviewTurns, unsettledFields } from "./prompts";

const opinionSchema = z.object({
  number: z.int().min(1).max(MAX_SUGGESTIONS),
  category: categorySchema,
  workUsePct: z.int().min(0).max(100),
  confidence: confidenceSchema,
  reason: z.string(),
});
type Opinion = z.infer<typeof opinionSchema>;

const reviewSchema = z.object({
  merchant: z.string().nullable(),
  date: z.string().nullable(),
  total: z.string().nullable(),
  gst: z.string().nullable(),
  suggestions: z.array(opinionSchema),
});
type Review = z.infer<typeof reviewSchema>;

/** Store its `text` before the call: that is what the user is shown as "What the AI saw". */
export const prepareReview = (purchase: Purchase, suggestions: Suggestion[], email: string) =>
  gate(reviewTurns(purchase, suggestions, email));

function settledFields(review: Review, { document, text }: Purchase): DocumentEdit {
  const amounts = amountsIn(text);
  const printed = (amount: string | null) => [parseAmount(amount ?? "")].find((cents) => cents && amounts.has(cents));
  const { merchant } = documentEditSchema.safeParse({ merchant: review.merchant }).data ?? {};
  const { docDate } = documentEditSchema.safeParse({ docDate: review.date }).data ?? {};
  const borneOut = {
    merchant: merchant && !merchant.includes(MASK) && hasName(text, merchant) ? merchant : null,
    docDate: docDate && hasDate(text, docDate) ? docDate : null,
    totalCents: documentEditSchema.shape.totalCents.safeParse(printed(review.total)).data,
    gstCents: printed(review.gst),
  };
  const settled = unsettledFields(document).filter((field) => borneOut[field]);
  const { gstCents, ...fields }: DocumentEdit = Object.fromEntries(settled.map((field) => [field, borneOut[field]]));
  // GST is at most an eleventh of the total, give or take rounding.
  const isPossibleGst = gstCents && gstCents * 10 <= (fields.totalCents ?? document.totalCents ?? 0);
  return isPossibleGst ? { ...fields, gstCents } : fields;
}

const lowerOf = (...ratings: Confidence[]) =>
  confidenceSchema.options.findLast((rating) => ratings.includes(rating)) ?? "low";

const MAX_HEADLINE_LENGTH = 80;
/** Leaves room for a note on depreciation. */
const MAX_REASON_LENGTH = 500;

/** What the rules said of a suggestion no longer holds once it is in another category. */
const MOVED = { source: null, onTopOfStandard: false };

const headlineOf = (reason: string) => reason.split(/(?<=\.) /, 1)[0] ?? reason;

/** A card shows a reason's first sentence alone, so a long one gets a short one before it. */
function withHeadline(reason: string, headline: string): string {
  const whole = headlineOf(reason).length > MAX_HEADLINE_LENGTH ? `${headline} ${reason}` : reason;
  return storableText(whole, MAX_REASON_LENGTH);
}

/** The provider may doubt anything, but only the rules can be sure, and only they can lift what they call private. */
function revised(suggestion: Suggestion, opinion: Opinion, sent: string): Suggestion {
  const given = deductionSchema.shape.reason.safeParse(opinion.reason).data;
  if (!given || !hasOnlyAmountsFrom(sent, given)) return suggestion;
  const { category } = opinion;
  const isKnown = suggestion.itemKinds.length > 0;
  const ceiling = isKnown ? suggestion.confidence : "medium";
  const isMoved = category !== suggestion.category;
  const isPrivate = isKnown && suggestion.category === "none";
  const confidence = lowerOf(opinion.confidence, ceiling, !isMoved ? "high" : isPrivate ? "low" : "medium");
  if (isSettled(suggestion)) return { ...suggestion, confidence };

  const reason = withHeadline(given, isMoved ? "The AI review saw this differently." : headlineOf(suggestion.reason));
  if (category === "none") {
    return { ...suggestion, ...UNCLAIMED, reason, confidence, ...(isMoved && MOVED) };
  }
  const workUsePct = isKnown ? suggestion.workUsePct : opinion.workUsePct;
  const reviewed = { ...suggestion, category, reason, workUsePct, confidence, ...(isMoved && MOVED) };
  return isOfDearEquipment(suggestion) ? explainedAsDepreciated(reviewed) : reviewed;
}

/** `fields` holds only doubtful or empty fields that stand in the text. No suggestion is added, dropped or accepted. */
export async function reviewPurchase(
  ai: AiClient,
  payload: GatedPayload,
  purchase: Purchase,
  suggestions: Suggestion[],
): Promise<{ fields: DocumentEdit; suggestions: Suggestion[] }> {
  const review = await ai.fill(payload, reviewSchema);
  const opinions = purchase.document.isRefund ? [] : review.suggestions;
  return {
    fields: settledFields(review, purchase),
    suggestions: suggestions.map((suggestion, index) => {
      const opinion = opinions.find(({ number }) => number === index + 1);
      const isUsersChoice = purchase.habits.some(({ itemKind }) => suggestion.itemKinds.includes(itemKind));
      return opinion && !isUsersChoice ? revised(suggestion, opinion, payload.text) : suggestion;
    }),
  };
}
