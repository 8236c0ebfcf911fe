import { compareText } from "../compare-text";
import { effectiveDate } from "../financial-year";
import type { Document } from "../schemas/document";

export const byArrival = (a: Document, b: Document) => compareText(a.createdAt, b.createdAt) || compareText(a.id, b.id);

export const byDate = (a: Document, b: Document) => compareText(effectiveDate(a), effectiveDate(b)) || byArrival(a, b);
