import { merchantKeyOf } from "../merchant-key";
import type { Document } from "../schemas/document";

const knownKeys = new WeakMap<Document, string[]>();

function sellerKeys(document: Document): string[] {
  const keys =
    knownKeys.get(document) ?? [document.abn, merchantKeyOf(document.merchant)].filter((key) => key !== null);
  knownKeys.set(document, keys);
  return keys;
}

/** Gives, for any of `wanted`, the others among `documents` that share its seller's ABN or name. */
export function sameSellerAmong(documents: Document[], wanted: Document[]): (document: Document) => Document[] {
  const bySeller = new Map<string, Document[]>(wanted.flatMap(sellerKeys).map((key) => [key, []]));
  for (const document of documents) for (const key of sellerKeys(document)) bySeller.get(key)?.push(document);
  return (document) =>
    [...new Set(sellerKeys(document).flatMap((key) => bySeller.get(key) ?? []))].filter(({ id }) => id !== document.id);
}
