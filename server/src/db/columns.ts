import { customType } from "drizzle-orm/pg-core";

/** A `timestamptz` that reads and writes as the ISO text that the API carries. */
export const moment = customType<{ data: string; driverData: string }>({
  dataType: () => "timestamp with time zone",
  toDriver: (value) => new Date(value).toISOString(),
  fromDriver: (value) => new Date(value).toISOString(),
});

export const now = () => new Date().toISOString();

export const daysFromNow = (days: number) => new Date(Date.now() + days * 86_400_000).toISOString();
