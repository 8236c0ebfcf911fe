import { z } from "zod";
import { isValidAbn } from "../checksums";
import { latestDateAnywhere } from "../dates";
import { MAX_CENTS } from "../money";
import { maskText } from "../privacy/mask";

export const idSchema = z.uuid().toLowerCase();

export const momentSchema = z.iso.datetime({ offset: true }).regex(/^[12]/, "That time is out of range.");

export const fySchema = z.int().min(1900).max(2200);

export const centsSchema = z
  .int()
  .min(0, "The amount cannot be negative.")
  .max(MAX_CENTS, "The amount must be below $1,000,000.");

export const dateSchema = z.iso.date("That is not a real date.");

export const pastDateSchema = dateSchema
  .refine((date) => date <= latestDateAnywhere(), "The date cannot be in the future.")
  .refine((date) => date >= "1990-01-01", "The date must be in 1990 or later.");

export const abnSchema = z
  .string()
  .overwrite((typed) => typed.normalize("NFKC").replace(/[\s\p{Cf}\p{Pd}]|^\s*ABN:?/giu, ""))
  .refine(isValidAbn, "That is not a valid ABN. Check its 11 digits.");

/** Text that a person typed. Parsing masks it, so that no caller can forget to. */
export const freeText = (maxLength: number) =>
  z
    .string()
    .trim()
    .max(maxLength, { error: `Use at most ${maxLength} characters.`, abort: true })
    // PostgreSQL can store neither a NUL nor half of a surrogate pair. The mask may lengthen the text.
    .overwrite((text) => storableText(maskText(text), maxLength));

export const storableText = (text: string, maxLength = Infinity) =>
  text.slice(0, maxLength).replace(/\0|\p{Surrogate}/gu, "");

export const sourceSchema = z.object({ title: z.string().max(200), url: z.url({ protocol: /^https$/ }).max(500) });
export type Source = z.infer<typeof sourceSchema>;

export const errorReplySchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) });
export type ErrorReply = z.infer<typeof errorReplySchema>;
