// Both methods for each car and for home, and which the year used.
import { formatMoney } from "../money";
import type { HomeYear, VehicleYear, Year } from "../year/types";
import { PROVISIONAL } from "./doubts";
import { DETAIL, field, tableOf, WARNING } from "./tables";

interface Method {
  subject: string;
  name: string;
  basis: string;
  cents: number | null;
  isUsed: boolean;
  isProvisional?: boolean;
  note?: string | null;
}

function vehicleMethods({ vehicle, km, kmCents, costsCents, sharePct, method }: VehicleYear): Method[] {
  if (!km && !costsCents) return [];
  const subject = vehicle.name;
  const basis = sharePct === null ? "No work share" : `${sharePct}% of running costs and decline in value`;
  const costs = { subject, basis, cents: costsCents, isUsed: method !== "km", note: vehicle.note };
  if (!vehicle.isCar) return [{ ...costs, name: "Actual costs (not a car)" }];
  return [
    { subject, name: "Cents per kilometre", basis: `${km} km`, cents: kmCents, isUsed: method === "km" },
    { ...costs, name: "Logbook" },
  ];
}

function homeMethods({ hours, fixedCents, actualCents, method, isProvisional }: HomeYear): Method[] {
  if (!hours && method === "actual") return [];
  const subject = "Working from home";
  const isFixed = method === "fixed";
  return [
    { subject, name: "Fixed rate", basis: `${hours} hours`, cents: fixedCents, isUsed: isFixed, isProvisional },
    { subject, name: "Actual costs", basis: "The work share of bills", cents: actualCents, isUsed: !isFixed },
  ];
}

export const methodsTable = ({ vehicles, home }: Year) =>
  tableOf(
    "Methods",
    [...vehicles.flatMap(vehicleMethods), ...homeMethods(home)],
    [
      field.text("For", ({ subject }) => subject),
      field.text("Method", ({ name }) => name),
      field.text("Basis", ({ basis }) => basis, { width: 42 }),
      field.text("Used", ({ isUsed }) => (isUsed ? "Yes" : "No"), { width: 7 }),
      field.money("Comes to", ({ cents }) => cents),
      field.text("Check", ({ isProvisional }) => (isProvisional ? PROVISIONAL : null), WARNING),
      field.text("Note", ({ note }) => note, DETAIL),
    ],
  );

/** Null in a year that has none. */
export const standardDeductionText = ({ standard: { cents, coveredCents } }: Year) =>
  cents === null ? null : `Up to ${formatMoney(cents)}, in place of work expenses of ${formatMoney(coveredCents)}.`;
