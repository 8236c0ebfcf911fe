import { isClaim } from "@tax-receipts/core";
import { inArray } from "drizzle-orm";
import { documents } from "../../db/schema/documents";
import { type Account, taxpayerOf } from "../accounts/account.service";
import { tellKind } from "../document-kinds";
import type { Ledger } from "../documents/ledger";
import { selectDocuments, type StoredDocument } from "../documents/stored-document";
import { applyFields } from "./apply-reading";
import { suggestAgain } from "./suggestions";

/** A user who has said what the document is, or has claimed from it, is not overruled. */
export function applyKind(document: StoredDocument, { profile }: Account): StoredDocument {
  const verdict = tellKind(document.rawText ?? "", document, profile?.abn ?? null);
  const isSettled = document.editedFields.includes("kind") || document.deductions.some(isClaim);
  return { ...(isSettled ? document : applyFields(document, verdict, [])), readKind: verdict.kind };
}

/** After the profile's ABN changes, looks again at what was issued under the old one or the new. */
export async function reexamineInvoices({ tx, userId, save }: Ledger, account: Account, oldAbn: string | null) {
  const abns = [oldAbn, account.profile?.abn].flatMap((abn) => abn ?? []);
  for (const document of await selectDocuments(tx, userId, inArray(documents.abn, abns))) {
    const examined = applyKind(document, account);
    if (examined.readKind !== document.readKind) await save(await suggestAgain(tx, examined, taxpayerOf(account)));
  }
}
