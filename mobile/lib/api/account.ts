import {
  entitlementSchema,
  type ProfileInput,
  profileInputSchema,
  profileSchema,
  referenceSchema,
  savedTfnSchema,
  tfnInputSchema,
} from "@tax-receipts/core";
import { request, send } from "./client";

export const getProfile = () => request(profileSchema, { url: "/profile" });

export const putProfile = (input: ProfileInput) =>
  request(profileSchema, { method: "PUT", url: "/profile", data: profileInputSchema.parse(input) });

export const getReference = () => request(referenceSchema, { url: "/reference" });

export const putTfn = (tfn: string) =>
  request(savedTfnSchema, { method: "PUT", url: "/tfn", data: tfnInputSchema.parse({ tfn }) });

export const removeTfn = () => send({ method: "DELETE", url: "/tfn" });

export const getEntitlement = () => request(entitlementSchema, { url: "/entitlement" });

export const postEntitlement = (action: "purchase" | "restore") =>
  request(entitlementSchema, { method: "POST", url: `/entitlement/${action}` });
