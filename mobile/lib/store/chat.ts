import type { ChatMessage } from "@tax-receipts/core";
import { getChat, postQuestion } from "../api/chat";
import { describeError } from "../api/errors";
import { createUserStore } from "./user-store";

interface Chat {
  /** Null until loaded. Never stored on the phone. */
  messages: ChatMessage[] | null;
  loadError: string | null;
  /** The question that awaits its answer. */
  asking: string | null;
}

export const useChat = createUserStore<Chat>({ messages: null, loadError: null, asking: null });

/** Never rejects: a failure is kept as `loadError`. */
export const loadChat = () =>
  getChat().then(
    ({ messages }) => useChat.setState({ messages, loadError: null }),
    (error: unknown) => useChat.setState({ loadError: describeError(error).message }),
  );

export async function ask(text: string) {
  useChat.setState({ asking: text });
  try {
    const { question, message } = await postQuestion(text);
    useChat.setState(({ messages }) => ({ messages: [...(messages ?? []), question, message] }));
    // A number typed in parts is also taken out of the earlier messages.
    if (question.numberRemoved) void loadChat();
  } finally {
    useChat.setState({ asking: null });
  }
}
