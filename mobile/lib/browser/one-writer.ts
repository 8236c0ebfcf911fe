const LOCK = "tax-receipts-writer";

const queued = new AbortController();
let granted = () => {};

function hold(options: LockOptions) {
  let isHeld = false;
  const untilClosed = () => {
    isHeld = true;
    granted();
    return new Promise(() => {});
  };
  // Once another tab has taken over, what this one holds in memory is stale. Reloaded, it waits its turn.
  navigator.locks.request(LOCK, options, untilClosed).catch(() => isHeld && location.reload());
}

/** Resolves once no other tab is running the app. A page served without HTTPS has no locks, and cannot tell. */
export async function becomeWriter() {
  if (!isSecureContext) return;
  await new Promise<void>((resolve) => {
    granted = resolve;
    hold({ signal: queued.signal });
  });
}

export function takeOverWriting() {
  queued.abort();
  hold({ steal: true });
}
