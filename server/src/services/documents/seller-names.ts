// A name that the user gives a seller is used for their other receipts with the same ABN.
import { and, eq } from "drizzle-orm";
import { sellerNames } from "../../db/schema/sellers";
import type { Db } from "../../db/types";
import type { StoredDocument } from "./stored-document";

const hasUsersName = (document: StoredDocument) => document.editedFields.includes("merchant");

/** Keeps the name if this change gave the ABN one of the user's, and then returns the ABN. */
export async function rememberName(db: Db, before: StoredDocument, after: StoredDocument): Promise<string | null> {
  const { userId, abn, merchant: name } = after;
  const isAsBefore = hasUsersName(before) && before.merchant === name && before.abn === abn;
  if (!abn || !name || !hasUsersName(after) || isAsBefore) return null;
  await db
    .insert(sellerNames)
    .values({ userId, abn, name })
    .onConflictDoUpdate({ target: [sellerNames.userId, sellerNames.abn], set: { name } });
  return abn;
}

export async function withRememberedName(db: Db, document: StoredDocument): Promise<StoredDocument> {
  const { userId, abn, doubtfulFields } = document;
  if (!abn || hasUsersName(document)) return document;
  const [remembered] = await db
    .select({ name: sellerNames.name })
    .from(sellerNames)
    .where(and(eq(sellerNames.userId, userId), eq(sellerNames.abn, abn)));
  if (!remembered) return document;
  return {
    ...document,
    merchant: remembered.name,
    doubtfulFields: doubtfulFields.filter((name) => name !== "merchant"),
  };
}
