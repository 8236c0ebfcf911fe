export const MASK = "[number removed]";

/** Replaces every number that could be a tax file number. */
export const maskText = (text: string) => text.replace(/\d(?:[ -]?\d){5,}(?![\d.])/g, MASK);
