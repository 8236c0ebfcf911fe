// What things are, and the rule for each. Who may claim them is in the occupations.
import { z } from "zod";
import { lookupIn, readData, readFolder } from "./files";
import { byId, cuesSchema, kindSchema, lifeRuleSchema, modifierSchema, ruleSchema, termsSchema } from "./schemas";

export const kinds = Object.entries(readData("kinds.json", byId(kindSchema))).map(([id, kind]) => ({ id, ...kind }));
export const kindFor = lookupIn(Object.fromEntries(kinds.map((kind) => [kind.id, kind])), "kind");

export const rules = readData("rules.json", byId(ruleSchema));
export const ruleFor = lookupIn(rules, "rule");

const vocabularyIn = (folder: string) =>
  readFolder(`vocabulary/${folder}`, byId(termsSchema)).flatMap((file) => Object.entries(file));

export const itemTerms = vocabularyIn("items");
export const merchantTerms = vocabularyIn("merchants");
export const subjectTerms = vocabularyIn("subjects");
export const modifiers = readData("vocabulary/modifiers.json", z.array(modifierSchema));
export const lifeRules = readData("lives.json", z.array(lifeRuleSchema));
export const cues = readData("vocabulary/cues.json", cuesSchema);
