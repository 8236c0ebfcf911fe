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
  htmlCharacters: 2_000_000,
  htmlElements: 50_000,
  /** Chromium's limit too. */
  htmlNesting: 512,
  /** How much deeper the HTML is still read, without its nesting. */
  htmlFlattened: 10_000,
  /** Tries of a CSS selector on an element. */
  styleMatches: 500_000,
  bodyCharacters: 500_000,
  orders: 20,
  /** Attachments that are read to see whether they are the body's purchase. */
  compared: 10,
  attempts: 3,
};
