import { healthSchema, personalCodeSchema, sessionSchema, type SignIn, signInSchema } from "@tax-receipts/core";
import { request, send, sendUnder } from "./client";

export const getHealth = () => request(healthSchema, { url: "/health" });

export const postSession = (input: SignIn) =>
  request(sessionSchema, { method: "POST", url: "/auth/session", data: signInSchema.parse(input) });

export const getPersonalCode = () => request(personalCodeSchema, { url: "/auth/code" });

export const deleteSession = (token: string) => sendUnder(token, { method: "DELETE", url: "/auth/session" });

export const deleteUser = () => send({ method: "DELETE", url: "/account", timeout: 60_000 });
