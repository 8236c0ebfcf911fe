// Turns what people type into the values that core's schemas then check.
import { parseAmount, plainAmount } from "@tax-receipts/core";
import { z } from "zod";
import { t } from "@/lib/i18n";

export const amountText = (cents: number | null) => (cents === null ? "" : plainAmount(cents));

const notAnAmount = t("documents.field.notAnAmount");

export const typedAmount = z.string().transform(parseAmount).pipe(z.number(notAnAmount));

export const blankAsNull = z.string().transform((typed) => typed.trim() || null);

export const optionalAmount = blankAsNull.pipe(typedAmount.nullable());

/** "60", "60%" or "2,5". Anything else becomes NaN, which the number's own schema refuses in its own words. */
export const typedNumber = z.string().transform((typed) => {
  const bare = typed.normalize("NFKC").replace("%", "").replace(",", ".").trim();
  return /^[\d.]+$/.test(bare) ? Number(bare) : NaN;
});
