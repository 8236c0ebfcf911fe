// What keeps requests from filling the server's disk or memory, and one user's from crowding out the rest.
import { finished } from "node:stream/promises";
import type { Request, RequestHandler } from "express";
import type { Context } from "../context";
import { fairLimit, type FairLimit } from "../services/fair-limit";
import { DiskFull, isDiskFull } from "../services/storage/disk-space";

const LARGE_UPLOAD_BYTES = 4 * 1024 * 1024;
/** A transfer that stalls for this long gives up its turn. */
const STALL_MS = 60_000;

/** Reading and deleting go on, since deleting is how users make room. */
export const refuseWritesOnFullDisk =
  ({ settings }: Context): RequestHandler =>
  (request, _response, next) => {
    if (!["GET", "HEAD", "DELETE"].includes(request.method) && isDiskFull(settings)) throw new DiskFull();
    next();
  };

/** A request that waits here holds almost nothing, since its body is not read until its turn. */
const takeTurns =
  (limitFor: (request: Request) => FairLimit, stallMs?: number): RequestHandler =>
  (request, response, next) => {
    const ended = finished(response).catch(() => {});
    void limitFor(request)(response.locals.account.user.id, () => {
      if (request.socket.destroyed) return Promise.resolve();
      if (stallMs) response.setTimeout(stallMs);
      next();
      return ended;
    });
  };

/** A handler for each kind of request. A file is held whole in memory on its way in or out. */
export function limitRequestsInFlight() {
  const smallUploads = fairLimit({ total: 48, each: 4 });
  const largeUploads = fairLimit({ total: 8, each: 2 });
  const downloads = fairLimit({ total: 16, each: 3 });
  const others = fairLimit({ total: Infinity, each: 4 });
  const isSmall = (request: Request) => Number(request.get("content-length")) <= LARGE_UPLOAD_BYTES;
  return {
    body: takeTurns((request) => (isSmall(request) ? smallUploads : largeUploads), STALL_MS),
    reply: takeTurns(() => downloads, STALL_MS),
    json: takeTurns(() => others),
  };
}
