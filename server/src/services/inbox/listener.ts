import { readFile } from "node:fs/promises";
import { createSecureContext } from "node:tls";
import { SMTPServer, type SMTPServerEnvelope, type SMTPServerOptions, type SMTPServerSession } from "smtp-server";
import { listen } from "../../config/listen";
import type { Settings } from "../../config/settings";
import { SetupError } from "../../config/setup-error";
import type { Context } from "../../context";
import { secondsUntilAllowed, spendAllowance } from "../allowance.service";
import { countHit } from "../rate-counter.service";
import { isDiskFull } from "../storage/disk-space";
import { findRecipient, isPostmaster } from "./address.service";
import { SmtpRefusal, takeMessage } from "./intake";
import { LIMITS } from "./limits";
import { spoolMessage } from "./spool.service";

const HOUR_MS = 3_600_000;
const CLOSE_TIMEOUT_MS = 5000;

/** Without a certificate STARTTLS is off, because the library's built-in key is public. */
async function tlsOptions({ SMTP_TLS_CERT, SMTP_TLS_KEY }: Settings): Promise<SMTPServerOptions> {
  if (!SMTP_TLS_CERT || !SMTP_TLS_KEY) return { disabledCommands: ["AUTH", "STARTTLS"] };
  try {
    const pair = { cert: await readFile(SMTP_TLS_CERT), key: await readFile(SMTP_TLS_KEY) };
    createSecureContext(pair);
    return { ...pair, minVersion: "TLSv1.2", disabledCommands: ["AUTH"] };
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    throw new SetupError(`SMTP_TLS_CERT and SMTP_TLS_KEY must name a PEM certificate and its key (${code}).`);
  }
}

/** Takes mail for users' addresses and nothing else: it never relays, and never sends. */
export async function startMailListener(context: Context) {
  const { db, settings, log } = context;
  const sessions = new Set<SMTPServerSession>();
  const recipients = new WeakMap<SMTPServerEnvelope, Set<string>>();

  async function admitClient(session: SMTPServerSession) {
    const others = [...sessions].filter(({ remoteAddress }) => remoteAddress === session.remoteAddress);
    if (others.length >= LIMITS.connectionsPerClient) throw new SmtpRefusal(421, "Too many connections from you");
    sessions.add(session);
  }

  async function admitRecipient(address: string, envelope: SMTPServerEnvelope) {
    // Taken, and then kept for nobody.
    if (isPostmaster(settings.INBOX_DOMAIN, address)) return void log.info("mail for the postmaster");
    const userId = await findRecipient(db, settings.INBOX_DOMAIN, address);
    if (!userId) throw new SmtpRefusal(550, "No such address here");
    if (isDiskFull(settings)) throw new SmtpRefusal(451, "The server is out of storage space, try again later");
    if ((await secondsUntilAllowed(context, "mail", userId)) > 0) {
      throw new SmtpRefusal(450, "This address has had its limit of mail for today, try again later");
    }
    const { hits } = await countHit(db, `mail:${userId}`, HOUR_MS);
    if (hits > LIMITS.mailPerHour) throw new SmtpRefusal(450, "Too much mail for this address, try again later");
    recipients.set(envelope, (recipients.get(envelope) ?? new Set<string>()).add(userId));
  }

  async function store(userIds: string[], raw: Buffer) {
    await spoolMessage(context, userIds, raw);
    for (const userId of userIds) await spendAllowance(context, "mail", userId, raw.length);
  }

  /** Any fault of ours is a 4xx, so that the sender keeps the message. */
  function answer(work: Promise<void>, reply: (refusal?: SmtpRefusal) => void) {
    work.then(
      () => reply(),
      (error: unknown) => {
        if (error instanceof SmtpRefusal) return reply(error);
        log.warn("mail deferred", { error });
        reply(new SmtpRefusal(451, "Could not store this message, try again later"));
      },
    );
  }

  const server = new SMTPServer({
    ...(await tlsOptions(settings)),
    name: settings.INBOX_DOMAIN,
    size: LIMITS.messageBytes,
    maxClients: LIMITS.connections,
    maxRecipients: LIMITS.recipients,
    socketTimeout: LIMITS.idleMs,
    closeTimeout: CLOSE_TIMEOUT_MS,
    greetingDelay: 0,
    disableReverseLookup: true,
    // Forwarders rewrite the envelope sender into shapes that strict parsing refuses, and we never use it.
    lenientAddressParsing: true,
    onConnect: (session, reply) => answer(admitClient(session), reply),
    onClose: (session) => void sessions.delete(session),
    onRcptTo: ({ address }, { envelope }, reply) => answer(admitRecipient(address, envelope), reply),
    onData(stream, { envelope }, reply) {
      answer(
        takeMessage(stream, (raw) => store([...(recipients.get(envelope) ?? [])], raw)),
        reply,
      );
    },
  });
  // Dropped connections and failed handshakes are everyday events on port 25.
  server.on("error", (error) => log.http("mail connection failed", { error }));

  const port = await listen(server.server, settings.HOST, settings.SMTP_PORT, "SMTP_PORT");
  return { port, close: () => new Promise<void>((resolve) => server.close(resolve)) };
}
