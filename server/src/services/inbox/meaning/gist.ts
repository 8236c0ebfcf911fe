import { isClaimable, merchantKeyOf } from "@tax-receipts/core";
import { tellKind } from "../../document-kinds";
import { findPurchaseSigns } from "../../document-kinds/purchase-signs";
import { amountsIn, toLines } from "../../document-kinds/wording";
import type { Reading } from "../../reading/types";

/** As much of a body or an attachment as it takes to choose between them. */
export interface Gist {
  /** As printed, in any currency. */
  totalCents: number | null;
  reference: string | null;
  seller: string | null;
  /** It is no quote, terms or the like, and has a total, a title or a payment to show for it. */
  isPurchase: boolean;
  /** It calls itself an invoice or a receipt. */
  isTitled: boolean;
  /** It has a line for its total, and is more than a note of that total. */
  isWhole: boolean;
  /** It says that something is attached, and lists no items or payment of its own. */
  isCover: boolean;
  /** Each amount that it prints. */
  amounts: number[];
}

const POINTS_TO_FILE = /\b(?:attach(?:ed|ment|ments|ing)?|enclosed|herewith)\b/i;

export function gistOf({ text, fields }: Pick<Reading, "text" | "fields">): Gist {
  const { isTitled, isPaid, isTendered, hasTotal } = findPurchaseSigns(toLines(text).filter((line) => !line.isSubject));
  const hasItems = fields.lineItems.length > 0;
  const isCover = POINTS_TO_FILE.test(text) && !isPaid && !(hasItems && hasTotal);
  return {
    totalCents: fields.foreign?.totalCents ?? fields.totalCents,
    reference: fields.reference,
    seller: merchantKeyOf(fields.merchant),
    isPurchase: isClaimable(tellKind(text, fields, null)) && (isTitled || isPaid || isTendered || hasTotal),
    isTitled,
    isWhole: hasTotal && !isCover && (hasItems || isPaid || isTitled),
    isCover,
    amounts: amountsIn(text),
  };
}

/** A bill's mail may give the amount due, where the bill's own total is its new charges. */
export const isSamePurchase = (body: Gist, file: Gist) =>
  (body.reference !== null && body.reference === file.reference) ||
  (body.totalCents !== null &&
    (body.totalCents === file.totalCents || (body.isCover && file.amounts.includes(body.totalCents))));

/** Two whole receipts from different sellers may share a total by chance, or one seller may go by two names. */
export function mayDiffer(body: Gist, file: Gist): boolean {
  if (!body.isWhole || !body.seller || !file.seller) return false;
  const sharesReference = body.reference !== null && body.reference === file.reference;
  return !sharesReference && !body.seller.includes(file.seller) && !file.seller.includes(body.seller);
}

export const showsAmounts = ({ totalCents, amounts }: Gist) => totalCents !== null || amounts.length > 0;
