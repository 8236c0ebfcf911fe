import { z } from "zod";
import { idSchema, momentSchema, sourceSchema } from "./common";

export const MAX_QUESTION_LENGTH = 2000;

/** Not masked by parsing: the mask has to see a question together with the messages before it. */
export const chatInputSchema = z.object({
  /** Becomes the question's id. Sent again, it gets the answer that was stored. */
  id: idSchema.optional(),
  text: z.string().trim().min(1, "Type a question.").max(MAX_QUESTION_LENGTH, "Use at most 2,000 characters."),
});
export type ChatInput = z.infer<typeof chatInputSchema>;

export const chatMessageSchema = z.object({
  id: idSchema,
  role: z.enum(["user", "assistant"]),
  text: z.string(),
  /** Whether the thing can be claimed or done. It is `unknown` when the reply is no answer, and null for any other. */
  verdict: z.enum(["yes", "no", "depends", "unknown"]).nullable(),
  sources: z.array(sourceSchema),
  /** The user's own receipts that the answer rests on. */
  receipts: z.array(z.object({ documentId: idSchema, title: z.string(), detail: z.string() })),
  /** Subjects to ask about with a tap. */
  suggestions: z.array(z.string()),
  /** A number that could be a TFN was taken out of this message. */
  numberRemoved: z.boolean(),
  createdAt: momentSchema,
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

export const chatReplySchema = z.object({ question: chatMessageSchema, message: chatMessageSchema });
export type ChatReply = z.infer<typeof chatReplySchema>;

export const chatHistorySchema = z.object({ messages: z.array(chatMessageSchema) });
