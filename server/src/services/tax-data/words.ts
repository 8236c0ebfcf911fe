import { z } from "zod";
import { readData } from "./files";

const abbreviations = new Map(
  Object.entries(readData("vocabulary/abbreviations.json", z.record(z.string(), z.string()))).flatMap(
    ([word, shorts]) => shorts.split(" ").map((short) => [short, word]),
  ),
);

export const singular = (word: string) =>
  word.length < 4 ? word : word.replace(/ies$|ie$/, "y").replace(/(?<=ss|x|ch|sh)es?$|(?<![siu])s$/, "");

/** Lower-case singular words, so that "Teacher's W/BOARD MKRS" and "teacher whiteboard marker" are the same. */
export const wordsOf = (text: string) =>
  text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}'’]/gu, "")
    .replace(/(?:\b[a-z]\/)?[a-z0-9]+/g, (word) => abbreviations.get(word) ?? word)
    .split(/[^a-z0-9]+/)
    .filter((word) => word && word !== "and")
    .map(singular);
