import { randomInt } from "node:crypto";
import type { Inbox } from "@tax-receipts/core";
import { eq } from "drizzle-orm";
import { LOCAL_INBOX_DOMAIN } from "../../config/settings";
import type { Context } from "../../context";
import { inboxAddresses } from "../../db/schema/inbox";
import type { Db } from "../../db/types";
import { countUnseenMail } from "./recent-mail.service";

const LOCAL_PART_LENGTH = 12;

const randomLocalPart = () => Array.from({ length: LOCAL_PART_LENGTH }, () => randomInt(36).toString(36)).join("");

/** The user's address, made on first use. */
export async function getInbox(context: Context, userId: string): Promise<Inbox> {
  const { db, settings } = context;
  const [current] = await db.select().from(inboxAddresses).where(eq(inboxAddresses.userId, userId));
  if (current) {
    const domain = settings.INBOX_DOMAIN;
    const unseenMail = await countUnseenMail(context, userId);
    return { address: `${current.localPart}@${domain}`, reachable: domain !== LOCAL_INBOX_DOMAIN, unseenMail };
  }
  // A conflict is either a local part once issued, or another request getting there first.
  await db.insert(inboxAddresses).values({ localPart: randomLocalPart(), userId }).onConflictDoNothing();
  return getInbox(context, userId);
}

export async function regenerateInbox(context: Context, userId: string): Promise<Inbox> {
  await context.db.update(inboxAddresses).set({ userId: null }).where(eq(inboxAddresses.userId, userId));
  return getInbox(context, userId);
}

/** Whose address this is, ignoring letter case and any `+tag`. */
export async function findRecipient(db: Db, domain: string, address: string): Promise<string | null> {
  const [, localPart, host] = /^([a-z0-9]+)(?:\+[^@]*)?@([^@]+)$/.exec(address.toLowerCase()) ?? [];
  if (!localPart || host !== domain) return null;
  const [found] = await db.select().from(inboxAddresses).where(eq(inboxAddresses.localPart, localPart));
  return found?.userId ?? null;
}

/** RFC 5321, section 4.5.1: every server takes mail for its postmaster, with or without the domain. */
export const isPostmaster = (domain: string, address: string) =>
  ["postmaster", `postmaster@${domain}`].includes(address.toLowerCase());
