// Decides by their content which of a body and its attachments are receipts.
import { type DropReason, isRefused, sumCents } from "@tax-receipts/core";
import type { ReceiptFile } from "../reading/types";
import { LIMITS } from "./limits";
import { type Gist, isSamePurchase, mayDiffer, showsAmounts } from "./meaning/gist";
import type { Part } from "./unpack/types";

/** Null for a file that cannot be read, such as a locked PDF. */
export type ReadGist = (file: ReceiptFile) => Promise<Gist | null>;

interface Rival {
  part: Part;
  gist: Gist | null;
}

function drop(part: Part, reason: DropReason, mayBeReceipt = false) {
  Object.assign(part, { dropped: reason, mayBeReceipt });
}

/** A photo of a docket may show little that can be read, so only a PDF is ever set aside. */
const isPdfFile = ({ kind, content }: Part) => kind === "file" && content?.mimeType === "application/pdf";

function chooseBetween(body: Part, gist: Gist, rivals: Rival[]) {
  const purchases = rivals.flatMap(({ part, gist }) => (gist?.isPurchase ? { part, gist } : []));
  const same = purchases.filter((rival) => isSamePurchase(gist, rival.gist));
  const addsUp = gist.totalCents === sumCents(purchases.map((rival) => rival.gist.totalCents ?? 0));
  // A ticket may print its price, but the tax invoice is the better record.
  const isBetter = gist.isTitled && gist.isWhole && same.every(({ part, gist }) => isPdfFile(part) && !gist.isTitled);
  const isInDoubt = same.length > 0 && same.every((rival) => mayDiffer(gist, rival.gist));
  if (same.length > 0 ? !isBetter : addsUp) return drop(body, "same_purchase", isInDoubt);

  const isOnlyHope = purchases.length === 0 && rivals.every((rival) => rival.gist && isPdfFile(rival.part));
  if (!gist.isPurchase || !(gist.isWhole || isOnlyHope)) {
    const isEchoed = rivals.some((rival) => rival.gist && isSamePurchase(gist, rival.gist));
    return drop(body, "covering_note", !isEchoed);
  }

  for (const rival of same) drop(rival.part, "same_purchase", mayDiffer(gist, rival.gist));
  for (const { part, gist } of rivals) {
    if (gist && !gist.isPurchase && isPdfFile(part)) drop(part, "enclosure", showsAmounts(gist));
  }
}

/** Drops from `parts` each body that only covers its attachments, and each attachment that only accompanies a body. */
export async function chooseReceipts(parts: Part[], readGist: ReadGist): Promise<void> {
  const gists = new Map<Part, Gist | null>();
  async function rivalOf(part: Part): Promise<Rival> {
    const content = part.content!;
    if ("gist" in content) return { part, gist: content.gist };
    if (!gists.has(part) && gists.size < LIMITS.compared) gists.set(part, await readGist(content));
    return { part, gist: gists.get(part) ?? null };
  }

  for (const body of parts) {
    if (body.dropped || !body.content || !("gist" in body.content)) continue;
    const { gist } = body.content;
    const attached = (body.attached ?? []).map((index) => parts[index]!);
    const kept = attached.filter(({ dropped }) => !dropped);
    const hasAmounts = showsAmounts(gist);

    if (kept.length > 0 && hasAmounts) {
      const rivals: Rival[] = [];
      for (const part of kept) rivals.push(await rivalOf(part));
      chooseBetween(body, gist, rivals);
    } else if (kept.length > 0 || attached.some(({ dropped }) => isRefused(dropped) || dropped === "repeated")) {
      if (!hasAmounts || gist.isCover) drop(body, "covering_note", Boolean(body.isCut));
    }
  }
}
