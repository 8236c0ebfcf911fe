import { isValidAbn } from "@tax-receipts/core";
import { expect, it } from "vitest";
import sellers from "../../data/reading/sellers.json";

const abns = sellers.flatMap((seller) => seller.abns);
const domains = sellers.flatMap((seller) => seller.domains);

it("lists only ABNs that pass their checksum and have a source", () => {
  expect(abns.length).toBeGreaterThan(0);
  expect(abns.filter((abn) => !isValidAbn(abn))).toEqual([]);
  expect(sellers.filter((seller) => seller.abns.length > 0 && !seller.source)).toEqual([]);
});

it("gives each ABN and each bare domain one seller", () => {
  const keys = [...abns, ...domains];
  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
  expect(domains.filter((domain) => !/^(?!www\.)[a-z\d-]+(\.[a-z]+)+$/.test(domain))).toEqual([]);
});
