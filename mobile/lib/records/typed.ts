// Distances, hours and dates as people type them. What cannot be read becomes NaN, which its schema refuses.
import { localDate, pastDateSchema } from "@tax-receipts/core";
import { z } from "zod";
import { t } from "@/lib/i18n";

const tidy = (typed: string) =>
  typed
    .normalize("NFKC")
    .replace(/\p{Cf}/gu, "")
    .trim()
    .toLowerCase();

const GROUPED = /^[1-9]\d{0,2}(?:[, ]\d{3})+(?:\.\d*)?$/;
const PLAIN = /^(?:\d+[.,]?\d*|[.,]\d+)$/;

/** A comma before three digits groups thousands. Any other is a decimal comma. */
function parseDecimal(bare: string): number {
  if (GROUPED.test(bare)) return Number(bare.replace(/[, ]/g, ""));
  return PLAIN.test(bare) ? Number(bare.replace(",", ".")) : NaN;
}

/** "1,250.5 km", "12,5" or "84 210". */
export const parseKm = (typed: string) => parseDecimal(tidy(typed).replace(/ ?(?:kms?|kilomet(?:re|er)s?)\.?$/, ""));

const HOURS_AND_MINUTES = /^(\d{1,2}) ?(?::|h|hrs?|hours?) ?([0-5]?\d) ?(?:m|mins?|minutes?|h|hrs?|hours?)?$/;
const MINUTES = /^(\d+) ?(?:m|mins?|minutes?)$/;

/** "7.5", "7:30", "7h 30m", "7½ hours" or "45 min". */
export function parseHours(typed: string): number {
  const bare = tidy(typed.replace(/ ?½/, ".5"));
  const [, hours, minutes] = HOURS_AND_MINUTES.exec(bare) ?? [];
  if (hours) return Number(hours) + Number(minutes) / 60;
  const [, minutesAlone] = MINUTES.exec(bare) ?? [];
  if (minutesAlone) return Number(minutesAlone) / 60;
  return parseDecimal(bare.replace(/ ?(?:h|hrs?|hours?)$/, ""));
}

/** For an input: "7.5", or "7:20" where a decimal would not be exact. */
export function hoursText(hours: number): string {
  if (Number(hours.toFixed(2)) === hours) return String(hours);
  const minutes = Math.round(hours * 60);
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, "0")}`;
}

export const numberText = (value: number | null | undefined) => (value == null ? "" : String(value));

export const typedKm = z.string().transform(parseKm);
export const typedHours = z.string().transform(parseHours);

/** The server allows for every time zone. The phone knows its own, so it refuses tomorrow. */
export const typedDay = z
  .string()
  .min(1, { error: t("records.noDate"), abort: true })
  .refine((date) => date <= localDate(), t("records.future"))
  .pipe(pastDateSchema);
