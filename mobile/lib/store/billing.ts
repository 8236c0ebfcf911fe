import type { Entitlement } from "@tax-receipts/core";
import { getEntitlement, postEntitlement } from "../api/account";
import { useAccount } from "./account";
import { syncDocuments } from "./outbox";

/** The app stores' own billing plugs in here. */
export interface Billing {
  getEntitlement(): Promise<Entitlement>;
  purchase(): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
}

async function adopt(entitlement: Entitlement) {
  useAccount.setState({ entitlement });
  // The tier decides whether past years come whole or as stubs.
  await syncDocuments();
  return entitlement;
}

/** The local version: the server flips the stored tier, and nothing is charged. */
export const billing: Billing = {
  getEntitlement: () => getEntitlement().then(adopt),
  purchase: () => postEntitlement("purchase").then(adopt),
  restore: () => postEntitlement("restore").then(adopt),
};
