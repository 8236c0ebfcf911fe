/** Totals must stay below $1,000,000. */
export const MAX_CENTS = 99_999_999;

/** `cents × numerator / denominator` for non-negative integers, exact, with halves rounded up. */
export function shareOf(cents: number, numerator: number, denominator: number): number {
  const divisor = BigInt(denominator);
  return Number((2n * BigInt(cents) * BigInt(numerator) + divisor) / (2n * divisor));
}

export const percentOf = (cents: number, percent: number) => shareOf(cents, percent, 100);

export const sumCents = (amounts: readonly number[]) => amounts.reduce((sum, cents) => sum + cents, 0);

/** "1234.50", for inputs and spreadsheets. */
export const plainAmount = (cents: number) => (cents / 100).toFixed(2);

/** "$1,234.50", or "USD 20.00" for another currency. */
export function formatMoney(cents: number, currency = "AUD"): string {
  const digits = plainAmount(Math.abs(cents)).replace(/\B(?=(\d{3})+\.)/g, ",");
  return `${cents < 0 ? "-" : ""}${currency === "AUD" ? "$" : `${currency} `}${digits}`;
}

const TYPED_AMOUNT = /^(-?)(\d{1,3}(?:[, ]\d{3})+|\d*)(?:\.(\d{0,2})|,(\d{1,2}))?$/;

/**
 * Cents from an amount as people type it: "$1,299", "45.5", "AUD 12", or "45,50" from a keypad with a decimal comma.
 * Null when it is not one, or when it could mean two things ("1.299").
 */
export function parseAmount(typed: string): number | null {
  const bare = typed
    .normalize("NFKC")
    .replace(/[\u200b-\u200f\ufeff]|aud|(?:au?)?\$/gi, "")
    .replace(/[−–]/g, "-")
    .trim()
    .replace(/^- +/, "-");
  const [, sign, dollars = "", afterPoint, afterComma] = TYPED_AMOUNT.exec(bare) ?? [];
  const fraction = afterPoint ?? afterComma ?? "";
  if (!dollars && !fraction) return null;
  const cents = Number(dollars.replace(/\D/g, "")) * 100 + Number(fraction.padEnd(2, "0"));
  return sign && cents ? -cents : cents;
}

/** Splits an amount in proportion to the weights. The parts add up to it exactly. */
export function apportion(cents: number, weights: readonly number[]): number[] {
  if (weights.length === 1) return [cents];
  let centsLeft = cents;
  let weightLeft = sumCents(weights);
  return weights.map((weight) => {
    const part = weightLeft > 0 ? shareOf(centsLeft, weight, weightLeft) : 0;
    centsLeft -= part;
    weightLeft -= weight;
    return part;
  });
}
