// `wait` holds a reply until there is something to say, so that clients need not poll.
import { z } from "zod";
import { bearerToken } from "../middleware/auth.middleware";
import type { Account } from "../services/accounts/account.service";
import { authenticate } from "../services/accounts/session.service";
import type { Call } from "./route";

/** Under the minute after which proxies commonly give up. */
const MAX_WAIT_SECONDS = 50;
/** Each change makes every one of a user's waiting requests look again, so any more are answered at once. */
const MAX_WAITING_PER_USER = 20;

export const waitQuerySchema = z.object({
  wait: z.coerce.number().min(0).default(0).describe(`Seconds to hold the reply, up to ${MAX_WAIT_SECONDS}`),
});

/** Looks again after each change to the user's data, until `isReady` or the time is up. No connection is held. */
export async function waitUntil<Reply>(
  { context, account, query, request, response }: Call<unknown, z.infer<typeof waitQuerySchema>>,
  look: (account: Account) => Promise<Reply>,
  isReady: (reply: Reply) => boolean,
): Promise<Reply> {
  const { db, signals, stopping } = context;
  const topic = `user ${account.user.id}` as const;
  if (query.wait === 0 || stopping.aborted || signals.subscribers(topic) >= MAX_WAITING_PER_USER) return look(account);

  let wake: (hasChanged: boolean) => void;
  let isOver = false;
  const nextChange = () => new Promise<boolean>((resolve) => (wake = resolve));
  function end() {
    isOver = true;
    wake(false);
  }

  // Each watch starts before its look, so that no change can fall between them.
  let change = nextChange();
  const unsubscribe = signals.subscribe(topic, () => wake(true));
  const timer = setTimeout(end, 1000 * Math.min(query.wait, MAX_WAIT_SECONDS));
  stopping.addEventListener("abort", end);
  response.once("close", end);
  try {
    let reply = await look(account);
    while (!isReady(reply) && !isOver && (await change)) {
      change = nextChange();
      // The session may have ended, or the tier changed, while this waited.
      reply = await look(await authenticate(db, bearerToken(request)));
    }
    return reply;
  } finally {
    unsubscribe();
    clearTimeout(timer);
    stopping.removeEventListener("abort", end);
  }
}
