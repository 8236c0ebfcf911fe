import type { Inbox, Mail, MailPage } from "@tax-receipts/core";
import { describeError } from "../api/errors";
import { getInbox, getMail, getMailPage, postMailDocument, postMailSeen, postNewAddress } from "../api/inbox";
import { syncDocuments } from "./outbox";
import { createUserStore } from "./user-store";

/** Kept on the phone, so that the address can be copied offline. */
export const useInbox = createUserStore<{ inbox: Inbox | null }>({ inbox: null }, "inbox");

export const useRecentMail = createUserStore<{ list: MailPage | null; error: string | null }>({
  list: null,
  error: null,
});

/** Never rejects: the address that the phone holds stays on show. */
export const loadInbox = () =>
  getInbox().then(
    (inbox) => useInbox.setState({ inbox }),
    () => {},
  );

export const regenerateAddress = async () => useInbox.setState({ inbox: await postNewAddress() });

/** The newest page, followed by any older pages already loaded that join up with it. */
function withOlder(newest: MailPage, shown: MailPage | null): MailPage {
  const joint = shown?.mail.findIndex(({ id }) => id === newest.next) ?? -1;
  return shown && joint >= 0 ? { mail: [...newest.mail, ...shown.mail.slice(joint + 1)], next: shown.next } : newest;
}

const unpackedIds = (mail: Mail[] = []) => mail.flatMap(({ id, status }) => (status === "unpacked" ? id : [])).join();

/** Never rejects: a failure is kept as `error`. */
export async function loadRecentMail() {
  try {
    const newest = await getMailPage();
    const shown = useRecentMail.getState().list;
    const list = withOlder(newest, shown);
    useRecentMail.setState({ list, error: null });
    if (unpackedIds(list.mail) !== unpackedIds(shown?.mail)) await syncDocuments();
  } catch (error) {
    useRecentMail.setState({ error: describeError(error).message });
  }
}

export async function loadOlderMail(before: string) {
  const older = await getMailPage(before);
  const { list } = useRecentMail.getState();
  if (list?.next === before)
    useRecentMail.setState({ list: { mail: [...list.mail, ...older.mail], next: older.next } });
}

export async function saveMailPart(mailId: string, documentId: string) {
  await postMailDocument(mailId, documentId);
  await syncDocuments();
}

/** The documents come too, so that none of the mail's is taken for deleted. */
export async function loadMail(id: string) {
  const mail = await getMail(id);
  await syncDocuments();
  return mail;
}

/** Never rejects: the mail then still counts as unseen. */
export const markMailSeen = (id: string) => postMailSeen(id).then(loadInbox, () => {});
