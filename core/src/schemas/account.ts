import { z } from "zod";
import { isValidTfn } from "../checksums";
import { abnSchema, freeText, fySchema, idSchema, momentSchema } from "./common";

export const profileInputSchema = z.object({
  /** An id from `GET /reference`. */
  occupation: z.string().min(1, "Choose your occupation.").max(60),
  occupationOther: freeText(100).nullish(),
  secondOccupation: z.string().min(1).max(60).nullish(),
  /** The user's own, by which their sales invoices are known. */
  abn: abnSchema.nullish(),
  employmentType: z.enum(["employee", "contractor", "mixed"]),
  currentFy: fySchema,
  disclaimerAcceptedAt: momentSchema,
});
export type ProfileInput = z.infer<typeof profileInputSchema>;

export const profileSchema = profileInputSchema.extend({
  userId: idSchema,
  occupationOther: z.string().nullable(),
  tfnLast3: z.string().nullable(),
});
export type Profile = z.infer<typeof profileSchema>;

export const tfnInputSchema = z.object({
  tfn: z
    .string()
    .max(60)
    .overwrite((typed) => typed.normalize("NFKC").replace(/[\s\p{Cf}\p{Pd}]/gu, ""))
    .regex(/^\d{9}$/, { error: "A TFN has 9 digits.", abort: true })
    .refine(isValidTfn, "That TFN fails the checksum. Check each digit."),
});

export const savedTfnSchema = z.object({ last3: z.string().nullable() });

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email("Enter an email address, like name@example.com."));

export const signInSchema = z.discriminatedUnion("provider", [
  z.object({
    provider: z.literal("local"),
    token: z.string().trim().min(1, "Enter the sign-in code.").max(200),
    email: emailSchema,
  }),
  z.object({ provider: z.literal("oidc"), token: z.string().min(1).max(16_000) }),
  /** `answer` is the query that the provider sent back to the app. */
  z.object({ provider: z.literal("oidc-code"), ticket: z.string().max(1000), answer: z.string().max(16_000) }),
]);
export type SignIn = z.infer<typeof signInSchema>;

export const providerAttemptInputSchema = z.object({ returnTo: z.url().max(500) });

/** The app opens `url`, and keeps `ticket` to itself until it has the answer. */
export const providerAttemptSchema = z.object({ url: z.url({ protocol: /^https?$/ }), ticket: z.string() });

/** The code is null where a provider signs people in. */
export const personalCodeSchema = z.object({ code: z.string().nullable() });

export const signOutSchema = z.object({ tokenHash: z.hash("sha256") });

export const accountStateSchema = z.object({ deleted: z.boolean() });

export const userSchema = z.object({ id: idSchema, email: z.string(), createdAt: momentSchema });
export type User = z.infer<typeof userSchema>;

export const sessionSchema = z.object({ token: z.string(), user: userSchema, profile: profileSchema.nullable() });
export type Session = z.infer<typeof sessionSchema>;

/** `GET /health`. It is public, and tells the app how to sign in. */
export const healthSchema = z.object({
  status: z.literal("ok"),
  /** While it is full, the server takes no new data. */
  disk: z.enum(["ok", "full"]).default("ok"),
  signIn: z.discriminatedUnion("provider", [
    z.object({ provider: z.literal("local") }),
    z.object({ provider: z.literal("oidc"), issuer: z.string(), clientId: z.string() }),
  ]),
});
export type Health = z.infer<typeof healthSchema>;

export const entitlementSchema = z.object({
  tier: z.enum(["free", "essential"]),
  expiresAt: momentSchema.nullable(),
  originalTransactionId: z.string().nullable(),
  lastVerifiedAt: momentSchema,
  /** Whether this server takes the local purchase, which charges nothing. */
  billing: z.enum(["local", "off"]),
});
export type Entitlement = z.infer<typeof entitlementSchema>;
