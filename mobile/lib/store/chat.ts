import type { ChatMessage } from "@tax-receipts/core";
import { getChat, postQuestion } from "../api/chat";
import { describeError } from "../api/errors";
import { newId } from "../device/ids";
import { createUserStore } from "./user-store";

/** As many as the server sends. */
const KEPT_MESSAGES = 200;

/** Kept on the phone as the server masked it, so that it can be read offline. Null until first loaded. */
export const useThread = createUserStore<{ messages: ChatMessage[] | null }>({ messages: null }, "chat");

interface Chat {
  loadError: string | null;
  draft: string;
  /** The question that awaits its answer. It is not yet masked, so it is never stored. */
  asking: { id: string; text: string } | null;
  /** The question that got no answer. Asked again, it keeps its id, so that the server stores it once. */
  failed: Chat["asking"];
}

export const useChat = createUserStore<Chat>({ loadError: null, draft: "", asking: null, failed: null });

export const setDraft = (draft: string) => useChat.setState({ draft });

const isInThread = (id: string) => useThread.getState().messages?.some((message) => message.id === id) ?? false;

/** Counts the answers added, as a history that was asked for before one of them lacks it. */
let answersAdded = 0;

/** Never rejects: a failure is kept as `loadError`. */
export async function loadChat(): Promise<void> {
  const before = answersAdded;
  try {
    const { messages } = await getChat();
    if (before !== answersAdded) return await loadChat();
    useThread.setState({ messages });
    const { failed, draft } = useChat.getState();
    // The server had answered, and only its reply was lost.
    if (failed && isInThread(failed.id))
      useChat.setState({ failed: null, draft: draft.replace(failed.text, "").trim() });
    useChat.setState({ loadError: null });
  } catch (error) {
    useChat.setState({ loadError: describeError(error).message });
  }
}

function addToThread(turn: ChatMessage[]) {
  answersAdded++;
  useThread.setState(({ messages }) => {
    const earlier = (messages ?? []).filter(({ id }) => !turn.some((added) => added.id === id));
    return { messages: [...earlier, ...turn].slice(-KEPT_MESSAGES) };
  });
}

/** Never rejects: a question that fails goes back into the draft. */
export async function ask(typed: string) {
  const text = typed.trim();
  const { asking: busy, failed, draft } = useChat.getState();
  if (!text || busy) return;
  const asking = failed?.text === text ? failed : { id: newId(), text };
  useChat.setState({ asking, failed: null, draft: draft.trim() === text ? "" : draft });

  const reply = await postQuestion(asking).catch(() => null);
  // Signing out empties the store, and the next user must not get this answer.
  if (useChat.getState().asking !== asking) return;
  if (reply) addToThread([reply.question, reply.message]);
  const isAnswered = isInThread(asking.id);
  useChat.setState((chat) =>
    isAnswered ? { asking: null } : { asking: null, failed: asking, draft: `${text} ${chat.draft}`.trim() },
  );
  // A number typed in parts is also taken out of the earlier messages.
  if (!isAnswered || reply?.question.numberRemoved) await loadChat();
}
