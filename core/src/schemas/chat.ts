import { z } from "zod";
import { idSchema, momentSchema, sourceSchema } from "./common";

export const MAX_QUESTION_LENGTH = 2000;

/** Not masked by parsing: the mask has to see a question together with the messages before it. */
export const chatInputSchema = z.object({
  text: z.string().trim().min(1, "Type a question.").max(MAX_QUESTION_LENGTH, "Use at most 2,000 characters."),
});

export const chatMessageSchema = z.object({
  id: idSchema,
  role: z.enum(["user", "assistant"]),
  text: z.string(),
  sources: z.array(sourceSchema),
  /** A number that could be a TFN was taken out of this message. */
  numberRemoved: z.boolean(),
  createdAt: momentSchema,
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

export const chatReplySchema = z.object({ question: chatMessageSchema, message: chatMessageSchema });
export type ChatReply = z.infer<typeof chatReplySchema>;

export const chatHistorySchema = z.object({ messages: z.array(chatMessageSchema) });
