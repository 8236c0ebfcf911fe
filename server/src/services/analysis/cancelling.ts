import type { Turn } from "../reading/types";

const CHECK_INTERVAL_MS = 1000;

class Cancellation extends Error {}

/** Gives `read` a turn that is cancelled once `isWanted` says no, as it does after a deletion by any process. */
export async function whileWanted<T>(
  userId: string,
  isWanted: () => Promise<boolean>,
  read: (turn: Turn) => Promise<T>,
) {
  const cancelling = new AbortController();
  async function check() {
    if (!(await isWanted())) cancelling.abort(new Cancellation());
  }
  // While the database is down, reading goes on.
  const checks = setInterval(() => check().catch(() => {}), CHECK_INTERVAL_MS);
  try {
    return await read({ userId, signal: cancelling.signal });
  } finally {
    clearInterval(checks);
  }
}

export const isCancellation = (error: unknown) => error instanceof Cancellation;
