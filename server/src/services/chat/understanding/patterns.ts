/** Matches any of these patterns as whole words. */
export const anyOf = (...patterns: string[]) => new RegExp(`\\b(?:${patterns.join("|")})(?![a-z0-9])`);

/** Lower case, with no apostrophes, and with spaces for the hyphens between words. */
export const plainText = (typed: string) =>
  typed
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[\p{Cf}'’‘"“”]/gu, "")
    .replace(/(?<=[a-z])-|-(?=[a-z])/g, " ")
    .replace(/\s+/g, " ")
    .trim();

export const sentencesOf = (text: string) => text.split(/(?<=[.?!]) /);
