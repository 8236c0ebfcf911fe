import { maskAtFullStrength } from "@tax-receipts/core";
import { withoutEmails } from "./addresses";

export interface Turn {
  role: "system" | "user" | "assistant";
  /** Text alone: there is no way to attach a picture or a file. */
  content: string;
}

const withContents = (turns: readonly Turn[], contents: string[]) =>
  turns.map(({ role }, index) => ({ role, content: contents[index] ?? "" }));

/** What the AI client sends. The class is not exported, so `gate` is the only way to get one. */
class GatedPayload {
  readonly #turns: readonly Readonly<Turn>[];

  constructor(turns: readonly Turn[]) {
    // The user's turns are read on their own first, since our replies would part a TFN that they typed in pieces.
    const typed = maskAtFullStrength(turns.filter(({ role }) => role === "user").map(({ content }) => content));
    const contents = turns.map(({ role, content }) => (role === "user" ? (typed.shift() ?? "") : content));
    this.#turns = withContents(turns, maskAtFullStrength(contents).map(withoutEmails));
  }

  get turns(): Turn[] {
    return this.#turns.map((turn) => ({ ...turn }));
  }

  /** Every word that is sent, for showing to the user. */
  get text(): string {
    return this.#turns.map(({ content }) => content).join("\n\n");
  }
}

export type { GatedPayload };

/** Masks a whole conversation, our own prompts included, and takes out every email address. */
export const gate = (turns: readonly Turn[]) => new GatedPayload(turns);
