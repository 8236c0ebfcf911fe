import type { ErrorCode } from "@tax-receipts/core";
import { AnalysisError } from "../../analysis-error";

/** The functions that a thread or process offers. */
export type Tasks = Record<string, (...args: never[]) => unknown>;

export interface Call {
  name: string;
  args: unknown[];
}

export type Reply = { value: unknown } | { code: ErrorCode; cause: unknown };

/** An error loses its class between threads, so its code travels as data. */
export async function answer(tasks: Tasks, { name, args }: Call): Promise<Reply> {
  try {
    return { value: await tasks[name]!(...(args as never[])) };
  } catch (error) {
    return error instanceof AnalysisError
      ? { code: error.code, cause: error.cause }
      : { code: "reader_failed", cause: error };
  }
}

export function unwrap<Value>(reply: Reply): Value {
  if ("code" in reply) throw new AnalysisError(reply.code, { cause: reply.cause });
  return reply.value as Value;
}

/** A copy that threads can read without copying it again. */
export function share(bytes: Uint8Array): Uint8Array {
  const shared = new Uint8Array(new SharedArrayBuffer(bytes.length));
  shared.set(bytes);
  return shared;
}
