import type { SMTPServerDataStream } from "smtp-server";
import { LIMITS } from "./limits";

const LARGE_MESSAGE_BYTES = 1024 * 1024;

/** A reply for the sending server. After a 4xx it tries again; after a 5xx it tells the sender. */
export class SmtpRefusal extends Error {
  constructor(
    readonly responseCode: number,
    message: string,
  ) {
    super(message);
  }
}

/** Holds arriving messages in memory, so that none touches the disk unencrypted, and bounds how much that takes. */
export class Intake {
  private heldBytes = 0;
  private largeMessages: Promise<unknown> = Promise.resolve();

  async take(stream: SMTPServerDataStream, store: (raw: Buffer) => Promise<void>): Promise<void> {
    const deadline = Date.now() + LIMITS.transferMs;
    const chunks: Buffer[] = [];
    let size = 0;
    const release = () => {
      this.heldBytes -= size;
      size = chunks.length = 0;
    };

    try {
      let isDeferred = false;
      // SMTP has no way to refuse in mid-message, so the rest is read and thrown away.
      for await (const chunk of stream as AsyncIterable<Buffer>) {
        chunks.push(chunk);
        size += chunk.length;
        this.heldBytes += chunk.length;
        isDeferred ||= this.heldBytes > LIMITS.bytesInFlight || Date.now() > deadline;
        if (isDeferred || stream.sizeExceeded) release();
      }
      if (stream.sizeExceeded) throw new SmtpRefusal(552, "Message too large: send at most 20 MB of attachments");
      if (isDeferred) throw new SmtpRefusal(452, "Too busy for this message, try again later");

      const storeWhole = () => store(Buffer.concat(chunks.splice(0)));
      await (size < LARGE_MESSAGE_BYTES ? storeWhole() : this.inTurn(storeWhole));
    } finally {
      release();
    }
  }

  /** Storing makes several copies of a message, so large ones go one at a time. */
  private inTurn(store: () => Promise<void>): Promise<void> {
    const stored = this.largeMessages.then(store);
    this.largeMessages = stored.catch(() => {});
    return stored;
  }
}
