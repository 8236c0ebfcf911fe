// What each of a user's changes does to a document. The phone applies these at once, and the server when they arrive.
import { v5 as derivedId } from "uuid";
import { isSame } from "../merge/conflicts";
import type { Basis, Deduction, DeductionEdit, DeductionInput } from "../schemas/deduction";
import type { Document, DocumentEdit, FieldName, LineItem } from "../schemas/document";
import { completeDeduction } from "./blank";
import { linesAddUp } from "./costs";
import { isOverInstantLimit } from "./depreciation";
import { directDeductions, firstYearOf, linesBasis, linesOf } from "./lines";
import { isTypedAmount, linesCosting, withoutOverlaps, withoutSpentSuggestions } from "./overlaps";
import { partsIn } from "./parts";
import { isPurchase } from "./permissions";
import { priceDocument, usersOwn } from "./pricing";
import { ownGrounds, relabel } from "./relabel";

/** Gives each line's new id, or none for a line that goes. A deduction left with no lines goes too. */
function mapLines(deductions: Deduction[], newId: (lineItemId: string) => string | undefined): Deduction[] {
  return deductions.flatMap((deduction) => {
    if (deduction.basis.kind !== "lines" || deduction.carried) return deduction;
    const lineItemIds = deduction.basis.lineItemIds.flatMap((id) => newId(id) ?? []);
    return lineItemIds.length ? { ...deduction, basis: { kind: "lines" as const, lineItemIds } } : [];
  });
}

/** By old id, the lines that are still there. One that was removed and typed again counts as the same line. */
function survivingLines(before: LineItem[], after: LineItem[]): Map<string, string> {
  const [oldIds, newIds] = [new Set(before.map(({ id }) => id)), new Set(after.map(({ id }) => id))];
  const added = after.filter(({ id }) => !oldIds.has(id));
  const survivors = new Map<string, string>();
  for (const line of before) {
    const isAlike = (other: LineItem) => other.description.toLowerCase() === line.description.toLowerCase();
    const index = newIds.has(line.id) ? -1 : added.findIndex(isAlike);
    const survivor = index >= 0 ? added.splice(index, 1)[0] : newIds.has(line.id) && line;
    if (survivor) survivors.set(line.id, survivor.id);
  }
  return survivors;
}

/** Gives each piece of equipment over $300 a deduction of its own, with the decision and share that it had. */
export function separateAssets(priced: Document): Document {
  const deductions = priced.deductions.flatMap((deduction) => {
    const parts = deduction.carried ? [] : partsIn(priced, deduction, deduction.fy);
    const dear = parts.filter(({ asset }) => asset && isOverInstantLimit(asset.costCents));
    const leaving = (dear.length === parts.length ? dear.slice(1) : dear).flatMap(({ piece }) => piece.lines);
    // An earlier release's figure was for all of its lines together.
    if (!leaving.length || deduction.earlierFigure) return [deduction];

    const left = new Set(leaving.map(({ id }) => id));
    const apart = leaving.map((line) => ({
      ...deduction,
      id: derivedId(line.id, deduction.id),
      basis: linesBasis([line]),
      label: "",
    }));
    return [...mapLines([deduction], (id) => (left.has(id) ? undefined : id)), ...apart];
  });
  if (deductions.length === priced.deductions.length) return priced;
  return priceDocument(relabel(priced, { ...priced, deductions }));
}

const settle = (before: Document, after: Document) => separateAssets(priceDocument(relabel(before, after)));

const WORDS_ONLY: FieldName[] = ["merchant", "abn", "note"];

export function editDocument(document: Document, edit: DocumentEdit): Document {
  const names = Object.keys(edit) as FieldName[];
  const edited = { ...document, ...edit };
  const survivors = survivingLines(document.lineItems, edited.lineItems);
  const things = document.things?.flatMap((thing) => {
    const lineItemId = thing.lineItemId && survivors.get(thing.lineItemId);
    return lineItemId === undefined ? [] : { ...thing, lineItemId };
  });
  // The user's decisions wait, at nothing, while it is called a refund or something other than a purchase.
  const kept = isPurchase(document) && !isPurchase(edited) ? usersOwn(document) : document.deductions;
  const changesFigures = names.some((name) => !WORDS_ONLY.includes(name) && !isSame(document[name], edited[name]));
  const mendsLines = changesFigures && linesAddUp(edited) && !linesAddUp(document);
  const checked: FieldName[] = mendsLines ? [...names, "lineItems"] : names;

  return settle(document, {
    ...edited,
    things: things ?? null,
    editedFields: [...new Set([...document.editedFields, ...names])],
    doubtfulFields: document.doubtfulFields.filter((name) => !checked.includes(name)),
    deductions: mapLines(kept, (id) => survivors.get(id)).map((deduction) =>
      changesFigures ? { ...deduction, earlierFigure: null } : deduction,
    ),
  });
}

/** Puts the user's deduction in place. A line belongs to one deduction, so others give up the lines that it names. */
function place(document: Document, deduction: Deduction): Document {
  const own = { ...deduction, reimbursed: deduction.reimbursed && deduction.userDecision === "rejected" };
  const taken = new Set(own.carried ? [] : linesOf(own));
  const index = document.deductions.findIndex(({ id }) => id === own.id);
  const others = document.deductions.filter(({ id }) => id !== own.id);
  const deductions = mapLines(others, (id) => (taken.has(id) ? undefined : id));
  deductions.splice(index < 0 ? deductions.length : index, 0, own);

  const placed = withoutSpentSuggestions(settle(document, { ...document, deductions }));
  const isEmptied = (other: Deduction) =>
    other.id !== own.id && other.basis.kind === "remainder" && other.costCents === 0 && taken.size > 0;
  const emptied = new Set(placed.totalCents ? directDeductions(placed).filter(isEmptied) : []);
  return emptied.size
    ? priceDocument({ ...placed, deductions: placed.deductions.filter((one) => !emptied.has(one)) })
    : placed;
}

function edited(deduction: Deduction, edit: DeductionEdit): Deduction {
  const { userDecision: _decision, reimbursed: _reimbursed, ...details } = edit;
  const changed = {
    ...deduction,
    // A bare decision can be undone, and the suggestion is then ours again.
    editedByUser: deduction.editedByUser || Object.keys(details).length > 0,
    equipmentByUser: deduction.equipmentByUser || edit.equipment !== undefined,
    earlierFigure: null,
    ...edit,
  };
  if (changed.category === deduction.category) return changed;

  const wasPrivate = deduction.category === "none";
  const startingPct = changed.category === "none" ? 0 : wasPrivate ? 100 : deduction.workUsePct;
  const workUsePct = edit.workUsePct ?? startingPct;
  return { ...changed, ...ownGrounds(changed, wasPrivate), workUsePct, onTopOfStandard: false };
}

/** Leaves the document as it is when it has no such deduction. */
export function editDeduction(document: Document, deductionId: string, edit: DeductionEdit): Document {
  const deduction = document.deductions.find(({ id }) => id === deductionId);
  if (!deduction) return document;
  const first = firstYearOf(document, deduction);
  if (!first || first === deduction) return place(document, edited(deduction, edit));

  // A later year has its own decision and share. All else is the asset's, and so its first year's.
  const { userDecision, reimbursed, workUsePct, earlierFigure, ...ofAsset } = edit;
  const differs = ([name, value]: [string, unknown]) =>
    JSON.stringify(value) !== JSON.stringify(first[name as keyof Deduction]);
  const assetEdit = Object.fromEntries(Object.entries(ofAsset).filter(differs));
  const ofYear = Object.entries({ userDecision, reimbursed, workUsePct, earlierFigure });
  const yearEdit = Object.fromEntries(ofYear.filter(([, value]) => value !== undefined));
  const withYear = place(document, edited(deduction, yearEdit));
  return Object.keys(assetEdit).length ? editDeduction(withYear, first.id, assetEdit) : withYear;
}

function basisOf(document: Document, input: DeductionInput): Basis {
  const { basis, baseCents, costCents = baseCents } = input;
  const held = document.deductions.find(({ id }) => id === input.id);
  // A base that pricing gave may differ from its cost. Any other base is a new amount.
  const isPriced = input.equipment || input.carried || !held || held.baseCents === baseCents;
  const cents = isPriced ? costCents : (baseCents ?? costCents);
  const known = new Set(document.lineItems.map((item) => item.id));
  if (basis && cents === costCents && linesOf({ basis }).every((id) => known.has(id))) return basis;
  return cents === undefined || cents === document.totalCents ? { kind: "remainder" } : { kind: "amount", cents };
}

/** Gives each typed amount the lines that cost as much, where there are such lines. */
export function bindTypedAmounts(document: Document): Document {
  return document.deductions.filter(isTypedAmount).reduce((bound, typed) => {
    const basis = linesCosting(bound, typed.costCents);
    return basis ? place(bound, { ...typed, basis }) : bound;
  }, document);
}

/** Adds a deduction, or restores one that was decided offline and that a later analysis has since replaced. */
export function putDeduction(document: Document, input: DeductionInput): Document {
  const equipmentByUser = input.equipmentByUser ?? Boolean(input.equipment);
  const deduction = completeDeduction({
    ...input,
    equipmentByUser,
    editedByUser: true,
    basis: basisOf(document, input),
  });
  const coversAll = deduction.basis.kind === "remainder" && !deduction.carried;
  const isKnown = document.deductions.some(({ id }) => id === deduction.id);
  const placed = bindTypedAmounts(
    place(coversAll ? { ...document, deductions: usersOwn(document) } : document, deduction),
  );
  const typed = placed.deductions.filter((one) => one.id === deduction.id && isTypedAmount(one));
  return isKnown ? placed : withoutOverlaps(placed, typed);
}
