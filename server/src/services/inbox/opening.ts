import { sydneyDate } from "@tax-receipts/core";
import type { Context } from "../../context";
import type { MailRow } from "../../db/schema/inbox";
import { nullIfUnreadable } from "../analysis-error";
import type { ReceiptFile } from "../reading/types";
import { chooseReceipts } from "./choose";
import { LIMITS } from "./limits";
import { gistOf } from "./meaning/gist";
import { readMessage } from "./spool.service";
import { UNREADABLE, type Unpacked } from "./unpack/types";

/** Every part of a kept message. Rejects with an `AnalysisError` when it crashes or stalls the reader. */
export async function openMail(context: Context, row: MailRow): Promise<Unpacked> {
  const raw = await readMessage(context, row);
  const options = { today: sydneyDate(), isCautious: row.failedAttempts >= LIMITS.attempts - 1 };
  return raw ? context.reader.mail("unpack", [raw, options], { userId: row.userId }) : UNREADABLE;
}

/** Like `openMail`, with only the receipts left as kept. */
export async function sortMail(context: Context, row: MailRow): Promise<Unpacked> {
  const unpacked = await openMail(context, row);
  const read = ({ bytes, mimeType }: ReceiptFile) =>
    context.reader.read({ bytes, mimeType }, sydneyDate(), undefined, { userId: row.userId });
  await chooseReceipts(unpacked.parts, (file) => nullIfUnreadable(read(file).then(gistOf)));
  return unpacked;
}
