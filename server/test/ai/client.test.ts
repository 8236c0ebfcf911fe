import { afterEach, expect, test, vi } from "vitest";
import { z } from "zod";
import { createAiClient } from "../../src/services/ai/client";
import { gate } from "../../src/services/privacy/gate";
import { freePort } from "../support/environment";
import { useStandIn } from "./use-stand-in";

const standIn = await useStandIn();
const payload = gate([{ role: "user", content: "Hello" }]);
const client = (settings = {}) => createAiClient({ ...standIn.settings, ...settings });
const schema = z.object({ colour: z.string() });

afterEach(() => vi.unstubAllEnvs());

test("sends the gated turns with the operator's model and key", async () => {
  standIn.behaviour = { reply: " Hi\0 " };
  expect(await client({ apiKey: "operator-key" }).write(payload)).toBe("Hi");
  const [{ headers, body }] = standIn.requests;
  expect(headers.authorization).toBe("Bearer operator-key");
  expect(JSON.parse(body)).toEqual({ model: "stand-in", messages: [{ role: "user", content: "Hello" }] });
});

test("takes nothing from OPENAI_* variables", async () => {
  for (const name of ["API_KEY", "ADMIN_KEY", "ORG_ID", "PROJECT_ID"]) vi.stubEnv(`OPENAI_${name}`, "ambient");
  vi.stubEnv("OPENAI_CUSTOM_HEADERS", "x-team: ambient");
  vi.stubEnv("OPENAI_BASE_URL", `http://127.0.0.1:${await freePort()}/v1`);
  await client().write(payload);
  expect(JSON.stringify(standIn.requests)).not.toContain("ambient");
  expect(standIn.requests[0].headers).not.toHaveProperty("authorization");
});

test.each([
  [{ fail: "refuse" }, "ai_refused"],
  [{ fail: "malformed" }, "ai_malformed"],
  [{ reply: "" }, "ai_malformed"],
  [{ fail: "rate-limit" }, "ai_unavailable"],
  [{ fail: "error" }, "ai_unavailable"],
])("%j is %s, after one request", async (behaviour, code) => {
  standIn.behaviour = behaviour;
  await expect(client().write(payload)).rejects.toMatchObject({ code });
  expect(standIn.requests).toHaveLength(1);
});

test.each([{ delayMs: 60_000 }, { fail: "stall" }])("%j times out", async (behaviour) => {
  standIn.behaviour = behaviour;
  await expect(client({ timeoutMs: 300 }).write(payload)).rejects.toMatchObject({ code: "ai_timeout" });
});

test("a provider that is down is unavailable", async () => {
  const down = client({ baseUrl: `http://127.0.0.1:${await freePort()}/v1` });
  await expect(down.write(payload)).rejects.toMatchObject({ code: "ai_unavailable" });
});

test.each(['{"colour":"red"}', '```json\n{"colour":"red"}\n```'])("reads %j by its schema", async (reply) => {
  standIn.behaviour = { reply };
  expect(await client().fill(payload, schema)).toEqual({ colour: "red" });
  expect(JSON.parse(standIn.requests[0].body).response_format.json_schema).toMatchObject({
    strict: true,
    schema: { required: ["colour"], additionalProperties: false },
  });
});

test.each(["It is red.", '{"colour":', '{"colour":7}'])("%j does not fit the schema", async (reply) => {
  standIn.behaviour = { reply };
  await expect(client().fill(payload, schema)).rejects.toMatchObject({ code: "ai_malformed" });
});
