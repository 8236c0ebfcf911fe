import { generateKeyPairSync } from "node:crypto";
import { expect, test } from "vitest";
import { readSettings } from "../../src/config/settings";
import { parseAgentKey } from "../../src/services/accounts/vault.service";

test("with nothing set, the server is private, local and in Sydney", () => {
  expect(readSettings({ PORT: " ", AI_BASE_URL: "" })).toMatchObject({
    HOST: "127.0.0.1",
    PORT: 4870,
    AI_BASE_URL: undefined,
    BILLING: "local",
    S3_REGION: "ap-southeast-2",
  });
});

test.each([
  [{ PORT: "eighty" }, "PORT must be a whole number from 0 to 65535."],
  [{ AI_BASE_URL: "localhost:8080" }, "AI_BASE_URL must be an http:// or https:// address."],
  [{ AI_BASE_URL: "http://127.0.0.1/v1" }, "AI_BASE_URL is set, so AI_MODEL must be set too."],
  [{ DATABASE_URL: "postgres://127.0.0.1/db" }, "DATABASE_URL is set, so FILE_KEY must be set too."],
  [{ FILE_KEY: "short" }, /^FILE_KEY must be at least 32/],
  [{ ROLES: "api,robot" }, "ROLES must be one of: api, mail, worker."],
  [{ ROLES: "api" }, /^ROLES needs DATABASE_URL/],
])("%j is refused in one sentence", (env, sentence) => expect(() => readSettings(env)).toThrow(sentence));

test("the agent's key must be a public one, and may be written on one line", () => {
  const { publicKey, privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const oneLine = publicKey.export({ type: "spki", format: "pem" }).replaceAll("\n", "\\n");
  expect(parseAgentKey(oneLine).equals(publicKey)).toBe(true);
  expect(() => parseAgentKey(privateKey.export({ type: "pkcs8", format: "pem" }))).toThrow("never the private key");
});
