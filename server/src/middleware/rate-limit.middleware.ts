import { ipKeyGenerator, type Options, rateLimit } from "express-rate-limit";
import type { Context } from "../context";
import { ApiError } from "../services/api-error";
import { countHit, forgetHits, uncountHit } from "../services/rate-counter.service";

function limiter({ db, log }: Context, options: Partial<Options> & Pick<Options, "windowMs">) {
  return rateLimit({
    ...options,
    standardHeaders: true,
    legacyHeaders: false,
    validate: false,
    handler: (_request, _response, next) => next(new ApiError(429, "rate_limited", "Too many tries. Wait a moment.")),
    store: {
      async increment(key) {
        const { hits, resetsAt } = await countHit(db, key, options.windowMs);
        return { totalHits: hits, resetTime: new Date(resetsAt) };
      },
      // This runs after the reply has gone, where nothing else would catch a failure.
      decrement: (key) => uncountHit(db, key).catch((error) => void log.warn("rate counter fault", { error })),
      resetKey: (key) => forgetHits(db, key),
    },
  });
}

/** Room for a backlog of hundreds of receipts. */
export const limitUser = (context: Context) =>
  limiter(context, {
    windowMs: 10_000,
    limit: 3000,
    keyGenerator: (_request, response) => `user ${response.locals.account.user.id}`,
  });

/** Many users share an address behind a carrier or a workplace, so only failures count against it. */
export const limitFailedSignIns = (context: Context) =>
  limiter(context, {
    windowMs: 60_000,
    limit: 30,
    skipSuccessfulRequests: true,
    requestWasSuccessful: (_request, response) => response.statusCode !== 401,
    keyGenerator: (request) => `sign-in ${ipKeyGenerator(request.ip ?? "")}`,
  });
