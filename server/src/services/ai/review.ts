import {
  categorySchema,
  type Confidence,
  confidenceSchema,
  deductionSchema,
  type DocumentEdit,
  documentEditSchema,
  MASK,
  parseAmount,
} from "@tax-receipts/core";
import { z } from "zod";
import type { Purchase, Suggestion } from "../deductions/types";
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
export const prepareReview = (purchase: Purchase, suggestions: Suggestion[]) =>
  gate(reviewTurns(purchase, suggestions));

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

/** The provider may doubt anything, but only the rules can be sure, and only they can lift what they call private. */
function revised(suggestion: Suggestion, opinion: Opinion, sent: string): Suggestion {
  const reason = deductionSchema.shape.reason.safeParse(opinion.reason).data;
  if (!reason || !hasOnlyAmountsFrom(sent, reason)) return suggestion;
  const { category } = opinion;
  const isKnown = suggestion.itemKinds.length > 0;
  const ceiling = isKnown ? suggestion.confidence : "medium";
  const workUsePct = category === "none" ? 0 : isKnown ? suggestion.workUsePct : opinion.workUsePct;
  if (category === suggestion.category) {
    return { ...suggestion, reason, workUsePct, confidence: lowerOf(opinion.confidence, ceiling) };
  }
  const isPrivate = isKnown && suggestion.category === "none";
  const confidence = lowerOf(opinion.confidence, ceiling, isPrivate ? "low" : "medium");
  return { ...suggestion, category, reason, workUsePct, confidence, source: null, onTopOfStandard: false };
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
      const isUsersChoice = purchase.pastChoices.some(({ label }) => label === suggestion.label);
      return opinion && !isUsersChoice ? revised(suggestion, opinion, payload.text) : suggestion;
    }),
  };
}
