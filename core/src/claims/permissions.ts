import type { Document } from "../schemas/document";

/** Only a purchase, or a statement of payments, can be claimed. */
export const isClaimable = ({ kind }: Pick<Document, "kind">) => kind === "purchase" || kind === "statement";

/** Nothing can be accepted before its amount in Australian dollars is known. A stub's later years have theirs. */
export const canAccept = (document: Document) => document.locked || document.totalCents !== null;

const CORRECTION_DAYS = 30;

/** For this long after capture, a stub's file can be seen and its date corrected. */
export const isRecentCapture = ({ createdAt }: Pick<Document, "createdAt">) =>
  Date.now() - Date.parse(createdAt) < CORRECTION_DAYS * 86_400_000;
