import type { Claim } from "@tax-receipts/core";
import { router } from "expo-router";
import type { DiaryKind } from "@/lib/records/diary";
import type { Figure } from "@/lib/records/lodging";

/** Without an id, the form is for a new record. */
export const openRecord = (kind: DiaryKind | "vehicle" | "asset", id = "") => router.push(`/records/${kind}?id=${id}`);

export const openDiary = (kind: DiaryKind) => router.push(`/records/diary?kind=${kind}`);

/** `part` narrows a label to one of its entries in the lodging guide. */
export const showClaims = (fy: number, figure: Figure, part = "") =>
  router.push(`/claims?fy=${fy}&category=${figure}${part && `&part=${part}`}`);

/** Opens the receipt or the records that a claim rests on. */
export function openClaim({ id, origin, document }: Claim) {
  if (origin === "receipt") return router.push(`/document/${document?.id}`);
  if (origin === "equipment") return openRecord("asset", id);
  openDiary(origin === "trips" ? "trip" : origin);
}
