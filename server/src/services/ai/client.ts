import { storableText } from "@tax-receipts/core";
import OpenAI, { type APIError } from "openai";
import { z } from "zod";
import { rootCause } from "../../config/logger";
import { AnalysisError } from "../analysis-error";
import type { GatedPayload } from "../privacy/gate";

export interface AiSettings {
  baseUrl: string;
  model: string;
  apiKey?: string;
  timeoutMs: number;
}

/** Both reject with an `AnalysisError` whose code starts with `ai_`. */
export interface AiClient {
  write(payload: GatedPayload): Promise<string>;
  fill<Reply>(payload: GatedPayload, schema: z.ZodType<Reply>): Promise<Reply>;
}

const choiceSchema = z.object({
  finish_reason: z.string().nullish(),
  message: z.object({ content: z.string().nullish(), refusal: z.string().nullish() }),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema], z.unknown()) });

/** No connection was made, so nothing was sent. */
export class ProviderUnreached extends AnalysisError {}

/** The provider asked us to wait. */
export class ProviderBusy extends AnalysisError {
  constructor(readonly waitSeconds: number) {
    super("ai_unavailable", { cause: new Error("The AI provider answered 429.") });
  }
}

const NO_CONNECTION = /^(ECONNREFUSED|ENOTFOUND|EAI_AGAIN|UND_ERR_CONNECT_TIMEOUT)$|CERT|^UNABLE_TO_VERIFY/;

function neverConnected(error: unknown): boolean {
  const { code = "", syscall } = rootCause(error) as Partial<NodeJS.ErrnoException>;
  return syscall === "connect" || NO_CONNECTION.test(code);
}

const USUAL_WAIT_SECONDS = 20;
const LONGEST_WAIT_SECONDS = 3600;

/** `Retry-After` is a number of seconds or a date. */
function secondsToWait(headers?: Headers): number {
  const asked = headers?.get("retry-after") ?? "";
  const seconds = /^[\d.]+$/.test(asked) ? Number(asked) : (Date.parse(asked) - Date.now()) / 1000;
  return Number.isNaN(seconds) ? USUAL_WAIT_SECONDS : Math.min(Math.max(Math.ceil(seconds), 1), LONGEST_WAIT_SECONDS);
}

/** A provider's error may quote the request or the key, so only its status is kept. */
function failure(error: unknown, timedOut: boolean): AnalysisError {
  if (timedOut || error instanceof OpenAI.APIConnectionTimeoutError) return new AnalysisError("ai_timeout");
  if (error instanceof SyntaxError) return new AnalysisError("ai_malformed");
  const { status, code, headers }: Partial<APIError> = error instanceof OpenAI.APIError ? error : {};
  // An account that is out of credit gets a 429 too, and waiting will not mend that.
  if (status === 429 && code !== "insufficient_quota") return new ProviderBusy(secondsToWait(headers));
  const cause = new Error(status ? `The AI provider answered ${status}.` : "The AI provider could not be reached.");
  if (neverConnected(error)) return new ProviderUnreached("ai_unavailable", { cause });
  return new AnalysisError(code === "content_filter" ? "ai_refused" : "ai_unavailable", { cause });
}

function contentOf(completion: unknown): string {
  const choice = completionSchema.safeParse(completion).data?.choices[0];
  if (choice?.message.refusal || choice?.finish_reason === "content_filter") throw new AnalysisError("ai_refused");
  const content = storableText(choice?.message.content ?? "").trim();
  if (!content || choice?.finish_reason === "length") throw new AnalysisError("ai_malformed");
  return content;
}

export function createAiClient({ baseUrl, model, apiKey, timeoutMs }: AiSettings): AiClient {
  const headers = { "content-type": "application/json", ...(apiKey && { authorization: `Bearer ${apiKey}` }) };
  const sdk = new OpenAI({
    baseURL: baseUrl,
    apiKey: "unused",
    maxRetries: 0,
    timeout: timeoutMs,
    logLevel: "off",
    // The SDK adds headers from OPENAI_* variables that are meant for other programs, so ours replace all of its own.
    fetch: (url, request) => fetch(url, { ...request, headers, redirect: "error" }),
  });

  async function complete(payload: GatedPayload, format?: OpenAI.ResponseFormatJSONSchema): Promise<string> {
    // The SDK's time-out ends when the headers arrive. This one covers a stalled body too.
    const signal = AbortSignal.timeout(timeoutMs);
    const completion = await sdk.chat.completions
      .create({ model, messages: payload.turns, response_format: format }, { signal })
      .catch((error: unknown) => Promise.reject(failure(error, signal.aborted)));
    return contentOf(completion);
  }

  return {
    write: (payload) => complete(payload),
    async fill(payload, schema) {
      const json_schema = { name: "reply", strict: true, schema: z.toJSONSchema(schema) };
      const content = await complete(payload, { type: "json_schema", json_schema });
      try {
        // Some models put a Markdown fence around the object.
        return schema.parse(JSON.parse(content.slice(content.indexOf("{"), content.lastIndexOf("}") + 1)));
      } catch {
        throw new AnalysisError("ai_malformed");
      }
    },
  };
}
