import { errorReplySchema } from "@tax-receipts/core";
import axios, { type AxiosRequestConfig, type AxiosResponse } from "axios";
import type { ZodType } from "zod";
import { Refusal } from "../sync/refusal";
import { ApiError } from "./errors";

interface Needs {
  origin: string;
  token: string | null;
  /** Whether the last call was answered by our own server. */
  onReachable(reachable: boolean): void;
  onUnauthorized(): void;
}

export type Client = ReturnType<typeof createClient>;

const typeOf = (response: AxiosResponse) => String(response.headers["content-type"]);

function bodyOf(response: AxiosResponse): unknown {
  const isRawJson = response.config.responseType === "arraybuffer" && typeOf(response).includes("json");
  return isRawJson ? JSON.parse(new TextDecoder().decode(response.data)) : response.data;
}

/** Undefined for an answer that our server would not give, such as a Wi-Fi login page or a proxy's error. */
function outcomeOf(response: AxiosResponse): { body: unknown } | ApiError | undefined {
  const { status, headers } = response;
  const body = bodyOf(response);
  if (status === 204) return { body: null };
  if (status < 300) return typeof body === "object" && !typeOf(response).includes("html") ? { body } : undefined;
  const refusal = errorReplySchema.safeParse(body).data?.error;
  return refusal && new ApiError({ ...refusal, status, retryAfterMs: Number(headers["retry-after"]) * 1000 || 0 });
}

/** The one way to the server for one sign-in. Once closed, nothing that it hears reaches the next. */
export function createClient({ origin, token, onReachable, onUnauthorized }: Needs) {
  const http = axios.create({
    baseURL: `${origin}/api`,
    // The token goes to this origin only, whatever address a reply names.
    allowAbsoluteUrls: false,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    timeout: 15_000,
    validateStatus: null,
  });
  let closed = false;

  async function request<T>(schema: ZodType<T>, config: AxiosRequestConfig): Promise<T> {
    const outcome = closed
      ? undefined
      : await http
          .request(config)
          .then(outcomeOf)
          .catch(() => undefined);
    if (closed) throw new Refusal("signed_out");
    // A call that the app gave up says nothing about the server.
    if (!config.signal?.aborted) onReachable(outcome !== undefined);
    if (!outcome) throw new ApiError("offline");
    if (outcome instanceof ApiError) {
      if (outcome.status === 401 && token) onUnauthorized();
      throw outcome;
    }
    const reply = schema.safeParse(outcome.body);
    if (!reply.success) throw new ApiError("garbled");
    return reply.data;
  }

  return { origin, request, close: () => void (closed = true) };
}
