/** A part that we depend on is down. The same work will succeed later. */
export class Outage extends Error {}

// PostgreSQL's classes for connection, resources and shutdown, then the socket's own errors.
const OUTAGE_CODE = /^(08|53|57P|ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)/;
// node-postgres gives these no code.
const OUTAGE_MESSAGE = /^(Connection terminated|timeout exceeded when|Query read timeout|Client .* is not queryable)/;

export function isOutage(error: unknown): boolean {
  if (error instanceof Outage) return true;
  if (error instanceof Error && error.cause) return isOutage(error.cause);
  const { code, message } = error as Partial<NodeJS.ErrnoException>;
  return OUTAGE_CODE.test(String(code)) || OUTAGE_MESSAGE.test(String(message));
}
