import {
  accountStateSchema,
  entitlementSchema,
  personalCodeSchema,
  profileInputSchema,
  profileSchema,
  providerAttemptInputSchema,
  providerAttemptSchema,
  referenceSchema,
  savedTfnSchema,
  sessionSchema,
  signInSchema,
  signOutSchema,
  tfnInputSchema,
} from "@tax-receipts/core";
import { bearerToken } from "../middleware/auth.middleware";
import { deleteAccount, isAccountDeleted } from "../services/accounts/account.service";
import { entitlementOf, purchase } from "../services/accounts/entitlement.service";
import { personalCode } from "../services/accounts/local-sign-in";
import { startAttempt } from "../services/accounts/oidc-attempt";
import { requireProfile, saveProfile } from "../services/edits/profile.service";
import { endSession, signIn, signOut, signOutEverywhere } from "../services/accounts/session.service";
import { deleteTfn, saveTfn } from "../services/accounts/vault.service";
import { referenceFor } from "../services/tax-data";
import { originOf } from "./provider-callback";
import { route } from "./route";

export const accountRoutes = [
  route({
    method: "post",
    path: "/auth/session",
    summary: "Sign in",
    open: true,
    body: signInSchema,
    reply: sessionSchema,
    handle: ({ context, body, request }) => signIn(context, body, originOf(request)),
  }),
  route({
    method: "post",
    path: "/auth/attempt",
    summary: "Start a sign-in at the provider",
    open: true,
    body: providerAttemptInputSchema,
    reply: providerAttemptSchema,
    handle: ({ context, body, request }) => startAttempt(context, originOf(request), body.returnTo),
  }),
  route({
    method: "delete",
    path: "/auth/session",
    summary: "End this session",
    handle: ({ context, request }) => signOut(context.db, bearerToken(request)),
  }),
  route({
    method: "post",
    path: "/auth/sign-out",
    summary: "End the session whose token has this SHA-256, for a device that has already dropped the token",
    open: true,
    body: signOutSchema,
    handle: ({ context, body }) => endSession(context.db, body.tokenHash),
  }),
  route({
    method: "delete",
    path: "/auth/sessions",
    summary: "End every session of this account",
    handle: ({ context, account }) => signOutEverywhere(context.db, account.user.id),
  }),
  route({
    method: "get",
    path: "/auth/code",
    summary: "The caller's personal sign-in code",
    reply: personalCodeSchema,
    handle: async ({ context, account }) => ({
      code: context.settings.OIDC_ISSUER ? null : await personalCode(context, account.user.email),
    }),
  }),
  route({
    method: "get",
    path: "/profile",
    summary: "The profile. Before onboarding there is none.",
    reply: profileSchema,
    handle: ({ account }) => requireProfile(account),
  }),
  route({
    method: "put",
    path: "/profile",
    summary: "Save the profile. A new occupation re-judges pending suggestions.",
    body: profileInputSchema,
    reply: profileSchema,
    handle: ({ context, account, body }) => saveProfile(context, account, body),
  }),
  route({
    method: "get",
    path: "/reference",
    summary: "Occupations, and the tax data that screens show",
    reply: referenceSchema,
    handle: ({ context, account }) => ({ ...referenceFor(account.profile), aiEnabled: context.ai !== null }),
  }),
  route({
    method: "put",
    path: "/tfn",
    summary: "Seal a TFN in the vault",
    body: tfnInputSchema,
    reply: savedTfnSchema,
    handle: ({ context, account, body }) => saveTfn(context, account.user.id, body.tfn),
  }),
  route({
    method: "delete",
    path: "/tfn",
    summary: "Remove the TFN",
    reply: savedTfnSchema,
    handle: ({ context, account }) => deleteTfn(context, account.user.id),
  }),
  route({
    method: "get",
    path: "/entitlement",
    summary: "The caller's tier",
    reply: entitlementSchema,
    handle: ({ context, account }) => entitlementOf(context, account),
  }),
  route({
    method: "post",
    path: "/entitlement/purchase",
    summary: "Subscribe for a year through local billing",
    reply: entitlementSchema,
    handle: ({ context, account }) => purchase(context, account),
  }),
  route({
    method: "post",
    path: "/entitlement/restore",
    summary: "Restore a purchase. A local one lives with the account, so this only reports it.",
    reply: entitlementSchema,
    handle: ({ context, account }) => entitlementOf(context, account),
  }),
  route({
    method: "delete",
    path: "/account",
    summary: "Delete the account and all that it holds",
    handle: ({ context, account }) => deleteAccount(context, account.user),
  }),
  route({
    method: "get",
    path: "/accounts/:id",
    summary: "Whether an account was deleted. A live id and an unknown one get the same answer.",
    open: true,
    reply: accountStateSchema,
    handle: async ({ context, id }) => ({ deleted: await isAccountDeleted(context.db, id) }),
  }),
];
