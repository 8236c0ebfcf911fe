import { chatHistorySchema, chatInputSchema, chatReplySchema } from "@tax-receipts/core";
import { ask, chatHistory } from "../services/chat/chat.service";
import { route } from "./route";

export const chatRoutes = [
  route({
    method: "post",
    path: "/chat",
    summary: "Ask a question. It is masked, then stored with its answer.",
    body: chatInputSchema,
    reply: chatReplySchema,
    handle: ({ context, account, body }) => ask(context, account, body),
  }),
  route({
    method: "get",
    path: "/chat",
    summary: "The latest messages, oldest first",
    reply: chatHistorySchema,
    handle: async ({ context, account }) => ({ messages: await chatHistory(context.db, account.user.id) }),
  }),
];
