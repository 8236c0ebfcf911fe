// What a second opinion on a suggestion may not undo.
import { sourceFor } from "../tax-data";
import { kindFor } from "../tax-data/knowledge";
import { DEAR_EQUIPMENT, DEPRECIATED } from "./reasons";
import type { Suggestion } from "./types";

/** Its label and its reason follow from the law, whatever else the receipt says. */
export const isSettled = ({ itemKinds }: Suggestion) => itemKinds.some((id) => kindFor(id).settled);

export const isOfDearEquipment = ({ source }: Suggestion) => source?.url === sourceFor(DEAR_EQUIPMENT).url;

export const explainedAsDepreciated = (suggestion: Suggestion): Suggestion => ({
  ...suggestion,
  reason: `${suggestion.reason} Note that ${DEPRECIATED}.`,
  source: sourceFor(DEAR_EQUIPMENT),
});
