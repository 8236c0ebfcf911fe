import { availableParallelism } from "node:os";
import { resolve } from "node:path";
import { fileURLToPath } from "node:url";
import envPaths from "env-paths";
import { z } from "zod";
import { SetupError } from "./setup-error";

export const LOCAL_INBOX_DOMAIN = "inbox.localhost";
const SYDNEY_REGION = "ap-southeast-2";
const ROLES = ["api", "mail", "worker"] as const;

function wholeNumber(min: number, max: number) {
  const rule = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(rule).int(rule).min(min, rule).max(max, rule);
}
const oneOf = <const T extends readonly string[]>(values: T) => z.enum(values, `must be one of: ${values.join(", ")}`);
const listOf = <T>(item: z.ZodType<T, string>) =>
  z
    .string()
    .transform((text) => text.split(/[\s,]+/).filter(Boolean))
    .pipe(z.array(item));
const webAddress = z.url({ protocol: /^https?$/, error: "must be an http:// or https:// address" });
const path = z.string().transform((value) => resolve(value));
const optionalText = z.string().optional();

const settingsSchema = z.object({
  HOST: z.string().default("127.0.0.1"),
  PORT: wholeNumber(0, 65535).default(4870),
  SMTP_PORT: wholeNumber(0, 65535).default(2525),
  DATA_DIR: path.default(envPaths("tax-receipt-assistant", { suffix: "" }).data),
  WEB_DIR: path.default(fileURLToPath(new URL("../../../mobile/dist", import.meta.url))),
  ROLES: listOf(oneOf(ROLES)).default([...ROLES]),
  READER_THREADS: wholeNumber(1, 64).default(Math.min(availableParallelism(), 6)),
  MIN_FREE_MB: wholeNumber(50, 1_000_000).default(100),
  DAILY_ALLOWANCE_MB: wholeNumber(1, 1_000_000).default(3000),
  LOG_LEVEL: oneOf(["error", "warn", "info", "http"]).default("info"),
  TRUST_PROXY: wholeNumber(0, 10).default(0),
  CORS_ORIGINS: listOf(webAddress).default([]),

  INBOX_DOMAIN: z.hostname("must be a domain name").toLowerCase().default(LOCAL_INBOX_DOMAIN),
  SMTP_TLS_CERT: path.optional(),
  SMTP_TLS_KEY: path.optional(),

  SIGN_IN_CODE: optionalText,
  OIDC_ISSUER: webAddress.optional(),
  OIDC_CLIENT_ID: optionalText,
  OIDC_CLIENT_SECRET: optionalText,
  BILLING: oneOf(["local", "off"]).optional(),
  FILE_KEY: z.string().min(32, "must be at least 32 random characters, as from `openssl rand -base64 32`").optional(),
  AGENT_PUBLIC_KEY: optionalText,

  AI_BASE_URL: webAddress.optional(),
  AI_MODEL: optionalText,
  AI_API_KEY: optionalText,
  AI_TIMEOUT_MS: wholeNumber(1, 600_000).default(30_000),

  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, "must be a postgres:// address")
    .optional(),
  S3_BUCKET: optionalText,
  S3_REGION: z.string().default(SYDNEY_REGION),
  S3_ENDPOINT: webAddress.optional(),
  S3_ACCESS_KEY_ID: optionalText,
  S3_SECRET_ACCESS_KEY: optionalText,
});

export type Settings = z.infer<typeof settingsSchema> & { BILLING: "local" | "off" };

/** Settings that are no use without certain others. */
const NEEDS: Partial<Record<keyof Settings, (keyof Settings)[]>> = {
  SMTP_TLS_CERT: ["SMTP_TLS_KEY"],
  SMTP_TLS_KEY: ["SMTP_TLS_CERT"],
  OIDC_ISSUER: ["OIDC_CLIENT_ID"],
  OIDC_CLIENT_ID: ["OIDC_ISSUER"],
  OIDC_CLIENT_SECRET: ["OIDC_ISSUER"],
  AI_BASE_URL: ["AI_MODEL"],
  AI_MODEL: ["AI_BASE_URL"],
  DATABASE_URL: ["FILE_KEY"],
  S3_BUCKET: ["S3_ACCESS_KEY_ID", "S3_SECRET_ACCESS_KEY"],
  S3_ENDPOINT: ["S3_BUCKET"],
  S3_ACCESS_KEY_ID: ["S3_BUCKET"],
};

export function readSettings(env: NodeJS.ProcessEnv = process.env): Settings {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data: settings, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (error) throw new SetupError(`${String(error.issues[0]?.path[0])} ${error.issues[0]?.message}.`);

  for (const [name, needed] of Object.entries(NEEDS)) {
    const missing = settings[name as keyof Settings] && needed.find((other) => !settings[other]);
    if (missing) throw new SetupError(`${name} is set, so ${missing} must be set too.`);
  }
  if (!settings.DATABASE_URL && !ROLES.every((role) => settings.ROLES.includes(role))) {
    throw new SetupError("ROLES needs DATABASE_URL, because the embedded database serves only one process.");
  }
  return { ...settings, BILLING: settings.BILLING ?? (settings.OIDC_ISSUER ? "off" : "local") };
}
