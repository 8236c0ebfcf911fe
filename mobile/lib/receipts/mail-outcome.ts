// What became of a mail, judged by its documents as they are now.
import { type Document, isClaimable, isLeftOut, type Mail } from "@tax-receipts/core";
import { t } from "@/lib/i18n";
import type { Tone } from "@/lib/theme";
import { isSettled } from "./standing";

export interface Outcome {
  label: string;
  tone: Tone;
}

const WORST_FIRST: Tone[] = ["danger", "warning", "neutral", "success"];

/** Null when the document is a receipt that was read. */
export function troubleWith(document: Document | undefined): Outcome | null {
  if (!document) return { label: t("inbox.outcome.gone"), tone: "neutral" };
  if (!isSettled(document)) return { label: t("inbox.outcome.reading"), tone: "neutral" };
  if (!isClaimable(document)) return { label: t(`kinds.name.${document.kind}`), tone: "neutral" };
  if (document.totalCents !== null || document.foreign) return null;
  if (document.errorCode === "pdf_locked") return { label: t("inbox.outcome.locked"), tone: "danger" };
  if (document.status === "failed") return { label: t("inbox.outcome.failed"), tone: "danger" };
  // A past year's stub shows no total, though it may have one.
  return document.locked ? null : { label: t("inbox.outcome.noTotal"), tone: "warning" };
}

export function outcomesOf({ status, parts }: Mail, documents: ReadonlyMap<string, Document>): Outcome[] {
  if (status === "waiting") return [{ label: t("inbox.mail.waiting"), tone: "neutral" }];
  if (status === "confirmation") return [{ label: t("inbox.mail.confirmation"), tone: "warning" }];

  const kept = parts.filter(({ dropped }) => !dropped);
  const troubles = kept.flatMap(({ documentId }) => troubleWith(documents.get(documentId ?? "")) ?? []);
  const receipts = kept.length - troubles.length;
  const leftOut = parts.filter(isLeftOut).length;
  const possible: [boolean, Outcome][] = [
    [kept.length === 0, { label: t("inbox.outcome.nothing"), tone: "danger" }],
    [leftOut > 0, { label: t("inbox.outcome.leftOut", { count: leftOut }), tone: "warning" }],
    [kept.some(({ isCut }) => isCut), { label: t("inbox.outcome.cut"), tone: "warning" }],
    [receipts > 0, { label: t("inbox.outcome.receipts", { count: receipts }), tone: "success" }],
  ];
  const all = [...troubles, ...possible.flatMap(([holds, outcome]) => (holds ? outcome : []))];
  return [...new Map(all.map((outcome) => [outcome.label, outcome])).values()];
}

/** Green only when all went well. */
export const toneOf = (outcomes: Outcome[]) =>
  WORST_FIRST.find((tone) => outcomes.some((outcome) => outcome.tone === tone)) ?? "neutral";
