const MB = 1024 * 1024;

/** docs/inbox.md states each of these. */
export const LIMITS = {
  /** Base64 makes a 20 MB attachment 27.4 MB. */
  messageBytes: 30 * MB,
  connections: 200,
  connectionsPerClient: 50,
  recipients: 20,
  idleMs: 60_000,
  mailPerHour: 2000,
  parts: 200,
  /** Mail inside mail. A signature or winmail.dat wrapper counts as a level. */
  nesting: 5,
  htmlCharacters: 1_000_000,
  htmlElements: 10_000,
  htmlNesting: 300,
  bodyCharacters: 60_000,
  bodyPages: 10,
};
