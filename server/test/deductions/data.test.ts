// Loading the data checks each file against its schema. These check what one file says of another.
import { categorySchema, referenceSchema } from "@tax-receipts/core";
import { describe, expect, it } from "vitest";
import {
  benchmarkCents,
  isOccupation,
  occupations,
  referenceFor,
  resolveOccupation,
  sources,
} from "../../src/services/tax-data";
import { ratesFor, rateSources } from "@tax-receipts/core";
import {
  itemTerms,
  kinds,
  lifeRules,
  merchantTerms,
  modifiers,
  rules,
  subjectTerms,
} from "../../src/services/tax-data/knowledge";
import { expandTerms, MAX_TERM_WORDS } from "../../src/services/tax-data/terms";
import { taxpayer } from "./purchases";

const missingFrom = (known, used) => used.filter((id) => !known.includes(id));
const keysOf = (vocabulary) => vocabulary.map(([id]) => id);
const kindIds = kinds.map(({ id }) => id);
const reachable = [...keysOf(itemTerms), ...keysOf(merchantTerms), ...modifiers.map(({ becomes }) => becomes)];

describe("cross-references", () => {
  it("names only rules and sources that exist", () => {
    expect(
      missingFrom(
        Object.keys(rules),
        kinds.map(({ rule }) => rule),
      ),
    ).toEqual([]);
    expect(
      missingFrom(
        Object.keys(sources),
        Object.values(rules).flatMap(({ source }) => source ?? []),
      ),
    ).toEqual([]);
  });

  it("gives each rate a source", () => {
    expect(missingFrom(Object.keys(sources), Object.values(rateSources))).toEqual([]);
  });

  it("names only kinds that exist, and has words for each", () => {
    expect(missingFrom(kindIds, [...reachable, ...kinds.flatMap(({ yieldsTo }) => yieldsTo)])).toEqual([]);
    expect(
      missingFrom(
        [...kindIds, ...categorySchema.options],
        modifiers.flatMap(({ of }) => of),
      ),
    ).toEqual([]);
    expect(
      missingFrom(
        kindIds,
        lifeRules.flatMap(({ of }) => of),
      ),
    ).toEqual([]);
    expect(missingFrom(reachable, kindIds)).toEqual(["unknown"]);
  });

  it.each(occupations)("holds for $id", ({ id, kinds: standings, subjects, oftenMissed }) => {
    const listed = Object.values(standings).flat();
    expect(missingFrom(kindIds, [...listed, ...oftenMissed.flatMap(({ itemKinds }) => itemKinds)])).toEqual([]);
    expect(new Set(listed).size).toBe(listed.length);
    expect(missingFrom(keysOf(subjectTerms), [...subjects.own, ...subjects.near])).toEqual([]);
    referenceSchema.parse({ ...referenceFor(taxpayer(id)), aiEnabled: false });
  });

  const aliases = occupations.map(({ id, aliases }) => [id, aliases]);
  it.each(Object.entries({ itemTerms, merchantTerms, subjectTerms, aliases }))(
    "gives each of the %s one meaning",
    (_, vocabulary) => {
      const terms = vocabulary.flatMap(([id, rows]) => expandTerms(rows).map(({ words }) => ({ id, words })));
      const meanings = new Map(terms.map(({ id, words }) => [words.join(""), id]));
      expect(terms.filter(({ id, words }) => meanings.get(words.join("")) !== id)).toEqual([]);
      expect(terms.filter(({ words }) => !words.length || words.length > MAX_TERM_WORDS)).toEqual([]);
    },
  );
});

describe("occupations", () => {
  it("lists Other last, and nothing missed before there is a profile", () => {
    expect(referenceFor(null).occupations.at(-1).id).toBe("other");
    expect(referenceFor(null).oftenMissed).toEqual([]);
    expect([isOccupation("nurse"), isOccupation("constructor")]).toEqual([true, false]);
  });

  it.each([
    ["Senior Software Engineer", "it"],
    ["civil engineer", "engineer"],
    ["Aged-care worker", "nurse"],
    ["ELECTRICAN", "tradie"],
    ["Dump truck operator", "miner"],
    ["Flight attendant", "other"],
    ["", "other"],
  ])("takes “%s” as %s", (occupationOther, id) => {
    expect(resolveOccupation(taxpayer("other", { occupationOther })).id).toBe(id);
  });

  it("gives the benchmark of the nearest occupation", () => {
    expect(benchmarkCents(taxpayer("other", { occupationOther: "midwife" }), "D3")).toBe(40000);
  });
});

it("never borrows another year's rates", () => {
  expect(ratesFor(2025)).toMatchObject({ carCentsPerKm: 88, homeCentsPerHour: 70 });
  expect(ratesFor(2026)).toEqual({ carCentsPerKm: 91, carLimitCents: 6988300, standardDeductionCents: 100000 });
  expect(ratesFor(2099)).toBeUndefined();
});
