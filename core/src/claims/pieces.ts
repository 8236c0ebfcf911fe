// The separate things that a deduction covers, each with its share of the cost.
import { apportion, sumCents } from "../money";
import type { Deduction, Equipment, Thing } from "../schemas/deduction";
import type { Document, LineItem } from "../schemas/document";
import { ASSUMED_EQUIPMENT } from "./depreciation";
import { directDeductions, linesByDeduction } from "./lines";
import { netLines } from "./net-lines";

export interface Piece {
  /** Several when the user calls a whole deduction one piece of equipment, and none for a typed amount. */
  lines: LineItem[];
  name: string;
  costCents: number;
  equipment: Equipment | null;
  thing: Thing | undefined;
}

/** Under any other label, a dear thing that we do not know is a fee, a fare or clothing. */
const MAY_HIDE_EQUIPMENT: Deduction["category"][] = ["D1", "D5", "none"];

function equipmentOf(thing: Thing | undefined, { category }: Deduction, quantity: number): Equipment | null {
  if (!thing?.life || (thing.kind === "unknown" && !MAY_HIDE_EQUIPMENT.includes(category))) return null;
  return { lifeYears: thing.life.years, lifeAssumed: thing.life.assumed, quantity };
}

/** Until the server has judged a document, only its deductions say what is equipment. */
export const hasOwnEquipment = (document: Document, deduction: Deduction) =>
  deduction.equipmentByUser || document.things === null;

function judgedPieces(document: Document, deduction: Deduction, covered: LineItem[]): Piece[] {
  const things = document.things ?? [];
  const { costCents } = deduction;
  const net = covered.length > 1 ? netLines(document.lineItems).amounts : null;
  const lines = net ? covered.filter(({ id }) => net.get(id)) : covered;
  if (!lines.length) {
    const thing = things.length === 1 ? things[0] : undefined;
    return [{ lines, name: deduction.label, costCents, equipment: equipmentOf(thing, deduction, 1), thing }];
  }

  const costs = apportion(
    costCents,
    lines.map(({ id }) => net?.get(id) ?? 1),
  );
  return lines.map((line, index) => {
    const thing = things.find(({ lineItemId }) => lineItemId === line.id);
    // A line typed offline has not been judged yet, so its price decides.
    const unjudged = deduction.category === "D5" ? { ...ASSUMED_EQUIPMENT, quantity: line.quantity } : null;
    const equipment = thing ? equipmentOf(thing, deduction, line.quantity) : unjudged;
    return { lines: [line], name: line.description, costCents: costs[index] ?? 0, equipment, thing };
  });
}

function asOne(pieces: Piece[]): Piece {
  const dearest = pieces.reduce((best, piece) => (piece.costCents > best.costCents ? piece : best));
  const costCents = sumCents(pieces.map((piece) => piece.costCents));
  return { ...dearest, lines: pieces.flatMap((piece) => piece.lines), costCents };
}

function piecesOf(document: Document, deduction: Deduction, covered: LineItem[]): Piece[] {
  const judged = judgedPieces(document, deduction, covered);
  if (hasOwnEquipment(document, deduction)) {
    const { equipment } = deduction;
    return (equipment ? [asOne(judged)] : judged).map((piece) => ({ ...piece, equipment }));
  }
  // A vehicle's stamp duty, delivery and options are part of its cost.
  const ofVehicle = judged.filter(({ thing }) => thing?.role === "vehicle");
  return ofVehicle.length > 1 ? [asOne(ofVehicle), ...judged.filter((piece) => !ofVehicle.includes(piece))] : judged;
}

const known = new WeakMap<Document, Map<string, Piece[]>>();

/** By the id of each direct deduction, whose `costCents` they add up to. */
export function piecesByDeduction(document: Document): Map<string, Piece[]> {
  let pieces = known.get(document);
  if (pieces) return pieces;
  pieces = new Map();
  const covered = linesByDeduction(document);
  for (const deduction of directDeductions(document)) {
    pieces.set(deduction.id, piecesOf(document, deduction, covered.get(deduction.id) ?? []));
  }
  known.set(document, pieces);
  return pieces;
}
