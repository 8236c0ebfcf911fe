// What must be true of a year, whatever two devices have done to it.
import assert from "node:assert/strict";
import { fyOf, linesOf, priceYear, sumCents, sydneyDate } from "@tax-receipts/core";

export function checkYear(documents, records) {
  const year = priceYear({ documents, records }, fyOf(sydneyDate()));
  for (const { id, isRefund, totalCents, deductions } of documents) {
    const claims = year.claims.filter(({ document }) => document?.id === id);
    assert(!isRefund || claims.length === 0, `${id} is a refund, yet claims`);
    assert(sumCents(claims.map(({ baseCents }) => baseCents)) <= totalCents, `${id} claims more than its total`);

    const accepted = deductions.filter((one) => one.userDecision === "accepted" && one.category !== "none");
    const lineIds = accepted.flatMap(linesOf);
    assert.equal(new Set(lineIds).size, lineIds.length, `A line of ${id} was claimed twice`);
    for (const deduction of accepted.filter(({ deductibleCents }) => deductibleCents > 0)) {
      const claim = year.byId.get(deduction.id);
      const isAccountedFor = claim?.deductibleCents === deduction.deductibleCents || claim?.notes.length > 0;
      assert(isAccountedFor, `The year changed claim ${deduction.id} without saying why`);
    }
  }
}
