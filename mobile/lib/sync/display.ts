import type { Clock } from "./ports";
import type { OutboxView } from "./types";

const BACKLOG = 10;
const PACE_MS = 250;

/** Passes changes on to the screens. A backlog changes the list many times a second, so its changes go in batches. */
export function createDisplay(show: (view: Partial<OutboxView>) => void, clock: Clock) {
  let unshown: Partial<OutboxView> = {};
  let waitingCount = 0;
  let cancelBatch: (() => void) | null = null;
  let closed = false;

  function flush() {
    cancelBatch?.();
    cancelBatch = null;
    const view = unshown;
    unshown = {};
    if (!closed) show(view);
  }

  return {
    flush,
    publish(view: Partial<OutboxView>) {
      Object.assign(unshown, view);
      waitingCount = view.waiting?.length ?? waitingCount;
      if (waitingCount <= BACKLOG) flush();
      else cancelBatch ??= clock.after(PACE_MS, flush);
    },
    close: () => void (closed = true),
  };
}
