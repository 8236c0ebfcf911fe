import type { Clock } from "./ports";
import type { OutboxView } from "./types";

const PACE_MS = 250;

interface Needs {
  clock: Clock;
  /** Gives what has changed since it was last called. */
  render(): Partial<OutboxView>;
  show(view: Partial<OutboxView>): void;
  isBacklog(): boolean;
}

/** Passes changes on to the screens. A backlog changes the list many times a second, so its changes go in batches. */
export function createDisplay({ clock, render, show, isBacklog }: Needs) {
  let cancelBatch: (() => void) | null = null;
  let closed = false;

  function flush() {
    cancelBatch?.();
    cancelBatch = null;
    if (!closed) show(render());
  }

  return {
    flush,
    noteChange() {
      if (isBacklog()) cancelBatch ??= clock.after(PACE_MS, flush);
      else flush();
    },
    close: () => void (closed = true),
  };
}
