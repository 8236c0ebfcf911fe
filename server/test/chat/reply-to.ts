import { priceYear } from "@tax-receipts/core";
import { answer } from "../../src/services/chat/answer";

export const TODAY = "2027-01-06";

/** The reply to the last of these questions, for a free user in 2026–27. */
export function replyTo(questions, { occupation = "nurse", documents = [], records = [] } = {}) {
  const books = { documents, records };
  return answer([questions].flat(), {
    taxpayer: { occupation, occupationOther: null, secondOccupation: null, employmentType: "employee" },
    today: TODAY,
    usualFy: 2026,
    openYear: async (fy) => (fy < 2026 ? null : { books, year: priceYear(books, fy) }),
  });
}
