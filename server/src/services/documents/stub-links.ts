// A free user's phone cannot see into locked years, so the server works out what those years mean for the open ones.
import {
  type Document,
  fyOf,
  hasEquipment,
  isHandedBack,
  linkBooks,
  linkedDocument,
  sydneyDate,
} from "@tax-receipts/core";
import { eq, lt, or } from "drizzle-orm";
import { documents } from "../../db/schema/documents";
import type { Db } from "../../db/types";
import type { Account } from "../accounts/account.service";
import { loadBooks } from "../years/books";
import { isLocked, type Showable, showDocument } from "./visibility";

/** It is a refund or an exchange, or may have been one. */
const mayBeRefund = ({ isRefund, editedFields, deleted, lineItems }: Document) =>
  isRefund || deleted || editedFields.includes("isRefund") || lineItems.some(isHandedBack);

/** Like `showDocument`, for a page of changes. Stubs whose figures a refund on the page may have changed are added. */
export async function showChanges(db: Db, account: Account, changed: Showable[], isUpdate: boolean) {
  const isLockedAsset = (document: Document) => isLocked(account, document) && hasEquipment(document);
  const hasRefunds = changed.some(mayBeRefund);
  if (account.isSubscriber || !(hasRefunds || changed.some(isLockedAsset))) {
    return changed.map((document) => showDocument(account, document));
  }

  const earlierOrRefund = or(lt(documents.fy, account.freeFy), eq(documents.isRefund, true));
  const books = linkBooks(await loadBooks(db, account.user.id, hasRefunds ? undefined : earlierOrRefund));
  const ids = new Set(changed.map(({ id }) => id));
  const resent = isUpdate && hasRefunds ? books.documents.filter((one) => isLockedAsset(one) && !ids.has(one.id)) : [];

  return [...changed, ...resent].map((document) => {
    if (isLocked(account, document)) return showDocument(account, linkedDocument(books, document, fyOf(sydneyDate())));
    const purchase = books.refunds.find(({ refund }) => refund.id === document.id)?.purchase;
    const refundOf = purchase && isLocked(account, purchase) ? purchase.id : document.refundOf;
    return showDocument(account, { ...document, refundOf });
  });
}
