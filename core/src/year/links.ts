// What a user's documents mean for each other, in whatever year.
import type { Links } from "../claims/parts";
import { priceDocument } from "../claims/pricing";
import { fyStart } from "../financial-year";
import type { Document } from "../schemas/document";
import { recordsOfKind } from "../schemas/record";
import { takenAway } from "./exchanges";
import { type Bought, equipmentBought, identicalGroups } from "./identical";
import { byArrival } from "./order";
import { matchRefunds, type RefundMatch } from "./refunds";
import { coveredByStatements } from "./statements";
import type { Books } from "./types";
import { vehicleFor } from "./vehicles";

export interface LinkedBooks {
  /** Live ones, as they were given. */
  documents: Document[];
  /** By document id, for those that have any. */
  links: Map<string, Links>;
  /** Each set of documents that look like one purchase, by the id of each. The first comes first. */
  copies: Map<string, Document[]>;
  refunds: RefundMatch[];
  /** By deduction id, the yearly statement that already includes it. */
  stated: Map<string, Document>;
  equipment: Bought[];
  /** By line id, the documents that hold its identical items. */
  identical: Map<string, string[]>;
}

function copiesAmong(documents: Document[]): Map<string, Document[]> {
  const copies = new Map<string, Document[]>();
  const later = documents.filter((one) => one.duplicateOf && !one.isSecondPurchase);
  if (!later.length) return copies;
  const byId = new Map(documents.map((document) => [document.id, document]));
  for (const copy of later.sort(byArrival)) {
    const first = byId.get(copy.duplicateOf ?? "");
    if (!first || first.isRefund !== copy.isRefund) continue;
    const group = copies.get(first.id) ?? [first];
    group.push(copy);
    copies.set(first.id, group).set(copy.id, group);
  }
  return copies;
}

const mayBeClaimed = ({ deductions }: Document) => deductions.some(({ userDecision }) => userDecision === "accepted");

function link({ documents: all, records }: Books): LinkedBooks {
  const documents = all.filter(({ deleted }) => !deleted);
  const links = new Map<string, Links>();
  const copies = copiesAmong(documents);
  const addLinks = (id: string, added: Links) => links.set(id, { ...links.get(id), ...added });
  // Copies are one purchase, for which the claimed one stands.
  const standIn = (group: Document[]) => group.find(mayBeClaimed) ?? group[0];
  const originals = documents.filter((one) => !copies.has(one.id) || standIn(copies.get(one.id) ?? []) === one);

  const { matches, refunds } = matchRefunds(originals);
  for (const [id, ofPurchase] of refunds) addLinks(id, { refunds: ofPurchase });
  for (const { refund } of matches) if (!refund.isRefund) addLinks(refund.id, { isExchange: true });

  const equipment = equipmentBought(originals, (id) => links.get(id));
  const identical = new Map<string, string[]>();
  for (const group of identicalGroups(equipment)) {
    const documentIds = [...new Set(group.map(({ document }) => document.id))];
    for (const { document, piece } of group) {
      const identicalLineIds = links.get(document.id)?.identicalLineIds ?? new Set();
      for (const { id } of piece.lines) {
        identicalLineIds.add(id);
        identical.set(id, documentIds);
      }
      addLinks(document.id, { identicalLineIds });
    }
  }

  const owned = recordsOfKind(records, "vehicle");
  for (const { id, things, deductions } of owned.length ? documents : []) {
    if (!things?.some(({ role }) => role === "vehicle")) continue;
    const pairs = deductions.map((deduction) => [deduction.id, vehicleFor(deduction, owned)] as const);
    addLinks(id, { vehicles: new Map(pairs.flatMap(([id, vehicle]) => (vehicle ? [[id, vehicle]] : []))) });
  }
  return { documents, links, copies, refunds: matches, stated: coveredByStatements(originals), equipment, identical };
}

const known = new WeakMap<Books["documents"], { records: Books["records"]; linked: LinkedBooks }>();

/** Worked out once for all the years of the same books. */
export function linkBooks(books: Books): LinkedBooks {
  const last = known.get(books.documents);
  if (last?.records === books.records) return last.linked;
  const linked = link(books);
  known.set(books.documents, { records: books.records, linked });
  return linked;
}

const repriced = new WeakMap<Document, Map<string, Document>>();

/** The document with the figures that its links give it, and with its assets' years up to `throughFy`. */
export function linkedDocument({ links }: LinkedBooks, document: Document, throughFy: number): Document {
  const own = links.get(document.id);
  if (!own) return document;
  // A change to one document leaves nearly all links as they were.
  const { refunds, isExchange, identicalLineIds = [], vehicles = [] } = own;
  const key = JSON.stringify([throughFy, refunds, isExchange, [...identicalLineIds], [...vehicles]]);
  const versions = repriced.get(document) ?? new Map<string, Document>();
  const linked =
    versions.get(key) ?? priceDocument(isExchange ? takenAway(document) : document, fyStart(throughFy), own);
  repriced.set(document, versions.set(key, linked));
  return linked;
}
