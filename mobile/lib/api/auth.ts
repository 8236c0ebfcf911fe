import {
  accountStateSchema,
  healthSchema,
  personalCodeSchema,
  providerAttemptSchema,
  sessionSchema,
  type SignIn,
  signInSchema,
} from "@tax-receipts/core";
import { z } from "zod";
import { request, requestAsNobody, send } from "./client";

export const getHealth = () => request(healthSchema, { url: "/health" });

export const postSession = (input: SignIn) =>
  request(sessionSchema, { method: "POST", url: "/auth/session", data: signInSchema.parse(input) });

export const postProviderAttempt = (returnTo: string) =>
  request(providerAttemptSchema, { method: "POST", url: "/auth/attempt", data: { returnTo } });

export const getPersonalCode = () => request(personalCodeSchema, { url: "/auth/code" });

export const postSignOut = (tokenHash: string) =>
  requestAsNobody(z.unknown(), { method: "POST", url: "/auth/sign-out", data: { tokenHash } });

export const deleteSessions = () => send({ method: "DELETE", url: "/auth/sessions" });

export const getAccountState = (userId: string) => requestAsNobody(accountStateSchema, { url: `/accounts/${userId}` });

export const deleteUser = () => send({ method: "DELETE", url: "/account", timeout: 60_000 });
