import type { Asset } from "../claims/depreciation";
import type { CalendarDate } from "../dates";
import type { ClaimCategory, Confidence } from "../schemas/deduction";
import type { Document } from "../schemas/document";
import type { AnyRecord, Vehicle } from "../schemas/record";

/** All that a user has told us. A year's choices are among the records. */
export interface Books {
  documents: readonly Document[];
  records: readonly AnyRecord[];
}

/** Why a claim's figure is not simply its price times its work use. */
export interface Note {
  code:
    | "not-a-purchase"
    | "repaid"
    | "refunded"
    | "duplicate"
    | "identical"
    | "no-decline"
    | "vehicle-share"
    | "car-limit"
    | "which-vehicle"
    | "no-logbook"
    | "km-method"
    | "km-limit"
    | "fixed-rate"
    | "rule-change";
  text: string;
  /** The other documents that it rests on. */
  documentIds?: string[];
}

/** One amount in the year, from a deduction, from equipment entered by hand, or from a diary. */
export interface Claim {
  /** The deduction's or the equipment record's id. A diary's claim has a made-up one. */
  id: string;
  origin: "receipt" | "equipment" | "trips" | "home" | "laundry";
  document: Document | null;
  /** The records that it adds up. */
  recordIds: string[];
  /** Only an accepted claim counts. A record is accepted by being saved. */
  isAccepted: boolean;
  category: ClaimCategory;
  /** Null for a diary, and for a receipt with no date. */
  date: CalendarDate | null;
  label: string;
  baseCents: number;
  workUsePct: number;
  /** What it adds to the year, or would once accepted. Zero when it is set aside. */
  deductibleCents: number;
  /** The part of `deductibleCents` that the fixed rate for home hours would absorb. */
  homeCostCents: number;
  /** The work share of what a sale made above the value that was left. It is income. */
  gainCents: number;
  assets: Asset[];
  vehicle: Vehicle | null;
  forBusiness: boolean;
  onTopOfStandard: boolean;
  /** No longer low once the user has answered what made it so. */
  confidence: Confidence;
  /** Its rate is not confirmed for this year. */
  isProvisional: boolean;
  notes: Note[];
}

/** Something that the user should answer or know before lodging. */
export interface YearIssue {
  code:
    | "rule-change"
    | "refund-unmatched"
    | "refund-earlier-year"
    | "duplicate"
    | "possible-set"
    | "unsure-figures"
    | "unclear-discount"
    | "missing-evidence"
    | "which-vehicle"
    | "no-logbook"
    | "unfinished-logbook"
    | "no-rate"
    | "gain";
  message: string;
  /** The first is where it is answered. */
  documentIds: string[];
  deductionIds?: string[];
  recordId?: string;
  lineItemId?: string;
}

export interface VehicleYear {
  vehicle: Vehicle;
  /** Null when the user has given none and no logbook is finished. */
  sharePct: number | null;
  km: number;
  /** Null for a vehicle that is not a car, or a year with no known rate. */
  kmCents: number | null;
  /** The work share of its running costs and decline in value. */
  costsCents: number;
  /** A vehicle that is not a car has no choice. */
  method: "km" | "logbook" | "actual";
  isChosen: boolean;
}

export interface HomeYear {
  hours: number;
  /** Null for a year with no fixed rate. */
  fixedCents: number | null;
  actualCents: number;
  method: "fixed" | "actual";
  isChosen: boolean;
  isProvisional: boolean;
}

export interface CategoryTotal {
  category: ClaimCategory;
  cents: number;
  count: number;
}

export interface Year {
  fy: number;
  /** What is lodged: accepted, and above zero. By label, then date. Business costs are among them. */
  claims: Claim[];
  /** Accepted claims that the year changed or set aside. Their notes say why. */
  changed: Claim[];
  /** Every claim and suggestion of the year, counted or not. */
  byId: ReadonlyMap<string, Claim>;
  /** In the return's order, without business costs or empty labels. */
  totals: CategoryTotal[];
  totalCents: number;
  businessCents: number;
  /** Gains on equipment, to declare as income. */
  incomeCents: number;
  /** Work expenses that the standard deduction replaces, and those claimed on top. `cents` is null in a year with none. */
  standard: { cents: number | null; coveredCents: number; onTopCents: number };
  vehicles: VehicleYear[];
  home: HomeYear;
  /** The documents that wait for the user, and what accepting their suggestions would add. Some have no work share yet. */
  toReview: { documentIds: string[]; cents: number; unsharedCents: number };
  issues: YearIssue[];
}
