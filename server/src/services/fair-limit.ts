import pLimit, { type LimitFunction } from "p-limit";

export interface Shares {
  /** How many may run at once. */
  total: number;
  /** How many of those may be one user's. */
  each: number;
}

export type FairLimit = <Result>(userId: string, work: () => Promise<Result>) => Promise<Result>;

/** A user's excess waits in a queue of their own, so others never stand behind more than that user's share. */
export function fairLimit({ total, each }: Shares): FairLimit {
  const shared = pLimit(total);
  const users = new Map<string, { limit: LimitFunction; unfinished: number }>();
  return async (userId, work) => {
    const user = users.get(userId) ?? { limit: pLimit(each), unfinished: 0 };
    users.set(userId, user);
    user.unfinished++;
    try {
      return await user.limit(() => shared(work));
    } finally {
      if (--user.unfinished === 0) users.delete(userId);
    }
  };
}
