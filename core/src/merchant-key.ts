/** "Wattle Pharmacy Pty. Ltd." and "WATTLE PHARMACY" give the same key. */
export const merchantKeyOf = (merchant: string | null) =>
  merchant
    ?.normalize("NFKD")
    .toLowerCase()
    .replaceAll("&", "and")
    .replace(/\b(the|pty|ltd|limited|inc)\b|[^\p{L}\d]/gu, "") || null;
