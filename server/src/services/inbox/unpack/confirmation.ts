import type { ForwardingConfirmation } from "@tax-receipts/core";
import type { Message } from "./message";

const SENDER = /(?:^|<)forwarding-noreply@google\.com>?$/i;
const SUBJECT = /forwarding confirmation/i;
/** Anyone can forge the sender, so only a link to Gmail's own confirmation page is ever offered. */
const LINK = /https:\/\/(?:mail|mail-settings|isolated\.mail)\.google\.com\/mail\/vf-[\w%[\]-]{1,1000}/;

/** What the user needs from the mail in which Gmail asks whether it may forward to this address. */
export function readConfirmation({ heading, text, html }: Message): ForwardingConfirmation | undefined {
  const { from = "", subject = "" } = heading ?? {};
  if (!SENDER.test(from) && !SUBJECT.test(subject)) return undefined;
  const body = (text || html).slice(0, 20_000);
  const code = /\(#(\d{6,12})\)/.exec(subject)?.[1] ?? /confirmation code: ?(\d{6,12})\b/i.exec(body)?.[1] ?? null;
  const link = LINK.exec(body)?.[0] ?? null;
  const requester = /[\w.+-]{1,64}@[\w.-]{1,100}\w/.exec(subject.slice(0, 300))?.[0] ?? null;
  return code || link ? { requester, code, link } : undefined;
}
