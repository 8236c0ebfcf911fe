import { documentSchema, taxRecordSchema } from "@tax-receipts/core";
import { v5 as digest, NIL } from "uuid";
import { z } from "zod";

let known: string | undefined;

/** Names the shapes that this version of the app can read. It changes with any field, kind or value that is added. */
export function understanding(): string {
  const shapes = z.tuple([documentSchema, taxRecordSchema]);
  return (known ??= digest(JSON.stringify(z.toJSONSchema(shapes, { io: "input", unrepresentable: "any" })), NIL));
}
