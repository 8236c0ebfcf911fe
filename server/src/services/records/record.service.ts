import {
  choicesFor,
  deletionRefusal,
  mergeChoices,
  mergeRecord,
  type RecordBody,
  type RecordFields,
  recordFieldsSchema,
  recordRefusal,
  type TaxRecord,
  type YearChoices,
  yearRecordId,
} from "@tax-receipts/core";
import { or } from "drizzle-orm";
import type { Db } from "../../db/types";
import { ApiError, invalidValue } from "../api-error";
import { type Ledger, withLedger } from "../documents/ledger";
import { findRecord, liveRecords, ofKind, withFields, withIds, writeRecord } from "./stored-record";

/** The records that could make this one wrong. */
function neighboursOf({ tx, userId }: Ledger, id: string, fields: RecordFields) {
  const sameDay = fields.kind === "home" ? withFields({ kind: "home", date: fields.date }) : undefined;
  const hasOdometer = fields.kind === "trip" && fields.odometerStart != null;
  const sameVehicle = hasOdometer ? withFields({ kind: "trip", vehicleId: fields.vehicleId }) : undefined;
  return liveRecords(tx, userId, or(withIds([id]), ofKind("vehicle"), sameDay, sameVehicle));
}

export async function yearRecord(db: Db, userId: string, fy: number) {
  return choicesFor(await liveRecords(db, userId, withIds([yearRecordId(fy)])), fy);
}

export function saveChoices(db: Db, userId: string, fy: number, choices: YearChoices): Promise<TaxRecord> {
  return withLedger(db, userId, async (ledger) => {
    const merged = mergeChoices(await yearRecord(ledger.tx, userId, fy), choices);
    return writeRecord(ledger, merged.id, recordFieldsSchema.parse(merged));
  });
}

/** A repeat is harmless. A deleted record stays deleted. */
export function saveRecord(db: Db, userId: string, id: string, body: RecordBody): Promise<TaxRecord> {
  if (body.kind === "year") return saveChoices(db, userId, body.fy, body);
  return withLedger(db, userId, async (ledger) => {
    const held = await findRecord(ledger.tx, userId, id);
    if (held?.deleted) throw new ApiError(410, "record_deleted", "This record was deleted.");
    const fields = recordFieldsSchema.parse(mergeRecord(held, { ...body, id }));
    const refusal = recordRefusal({ ...fields, id }, await neighboursOf(ledger, id, fields));
    if (refusal) throw invalidValue(refusal.message);
    return writeRecord(ledger, id, fields);
  });
}

/** Leaves a tombstone even where the record never arrived, so that a late save cannot bring it back. */
export function deleteRecord(db: Db, userId: string, id: string): Promise<TaxRecord> {
  return withLedger(db, userId, async (ledger) => {
    const refusal = deletionRefusal(id, await liveRecords(ledger.tx, userId, withFields({ vehicleId: id })));
    if (refusal) throw invalidValue(refusal);
    const record = await findRecord(ledger.tx, userId, id);
    return record?.deleted ? record : writeRecord(ledger, id, null);
  });
}
