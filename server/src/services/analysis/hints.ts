import { sydneyDate } from "@tax-receipts/core";
import type { StoredDocument } from "../documents/stored-document";
import type { Hints } from "../fields/types";

/** What the way that a document came says about it. */
export function hintsFor({ source, mimeType, createdAt }: StoredDocument): Hints {
  const isPhoto = source === "camera" && mimeType !== "application/pdf";
  return isPhoto ? { photo: { takenOn: sydneyDate(new Date(createdAt)) } } : {};
}
