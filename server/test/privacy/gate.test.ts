import { MASK } from "@tax-receipts/core";
import { ESLint } from "eslint";
import { expect, test } from "vitest";
import { gate } from "../../src/services/privacy/gate";

test("every turn is masked, our own prompt too", () => {
  const { turns } = gate([
    { role: "system", content: "Occupation: florist 876543210." },
    { role: "assistant", content: "You said 876 543 210 and $45.00." },
  ]);
  expect(turns.map(({ content }) => content)).toEqual([`Occupation: florist ${MASK}.`, `You said ${MASK} and $45.00.`]);
});

test("a TFN typed in parts is caught across the replies between them", () => {
  const reply = { role: "assistant", content: "I don't know: my guide doesn't cover that. Try another question." };
  const { text } = gate(["876", "543", "210"].flatMap((content) => [{ role: "user", content }, reply]));
  expect(text).not.toMatch(/\d/);
});

test("a payload holds text alone, and cannot be changed once made", () => {
  const payload = gate([{ role: "user", content: "Hello", image_url: "data:image/png;base64,AAAA" }]);
  payload.turns[0].content = "876543210";
  expect(payload.turns).toEqual([{ role: "user", content: "Hello" }]);
});

test.each([
  ["server/src/services/chat/chat.service.ts", 'export { default } from "openai";', 1],
  ["server/src/services/ai/review.ts", 'export * from "openai/resources";', 1],
  ["server/src/routes/chat.routes.ts", 'await import("openai");', 1],
  ["core/src/index.ts", 'export { default } from "openai";', 1],
  ["server/src/services/ai/client.ts", 'export { default } from "openai";', 0],
])("only the client may import the SDK: %s", async (filePath, code, errors) => {
  const [{ messages }] = await new ESLint().lintText(code, { filePath });
  expect(messages.filter(({ message }) => message.includes("talks to the AI provider"))).toHaveLength(errors);
  expect(messages).toHaveLength(errors);
});

test("six digits that the store keeps do not pass", () => {
  expect(gate([{ role: "user", content: "It starts 876 543" }]).text).toBe(`It starts ${MASK}`);
});
