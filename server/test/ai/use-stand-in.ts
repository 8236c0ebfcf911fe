import { afterAll, beforeEach } from "vitest";
import { startAiStandIn } from "../../src/services/ai/stand-in";

/** One stand-in for a test file. Each test starts with an empty log and the canned replies. */
export async function useStandIn() {
  const standIn = await startAiStandIn();
  beforeEach(() => void Object.assign(standIn, { requests: [], behaviour: {} }));
  afterAll(() => standIn.close());
  return Object.assign(standIn, {
    env: { AI_BASE_URL: standIn.baseUrl, AI_MODEL: "stand-in" },
    settings: { baseUrl: standIn.baseUrl, model: "stand-in", timeoutMs: 20_000 },
    /** The text of every message of the latest request. */
    lastSent: () =>
      JSON.parse(standIn.requests.at(-1).body)
        .messages.map(({ content }) => content)
        .join("\n\n"),
  });
}
