// Files that come from outside the app: picked by the user, or shared by another app.
import { inspectFile, maskText, MAX_FILE_BYTES, storableText } from "@tax-receipts/core";
import { create } from "zustand";
import { describeError } from "@/lib/api/errors";
import { files } from "@/lib/device/files";
import { newId } from "@/lib/device/ids";
import { storage } from "@/lib/device/storage";
import { discardTemporary, type IncomingFile } from "@/lib/device/temporary-files";
import { lastUser, sharesFolder } from "@/lib/store/device-users";
import { addDocument } from "@/lib/store/documents";
import { useSession } from "@/lib/store/session";
import { onSignOut } from "@/lib/store/user-store";
import { decode, encode, userKeys } from "@/lib/sync/layout";
import { Refusal } from "@/lib/sync/refusal";

/** A shared file that is safe in app storage. It belongs to whoever was signed in when it came, or else to nobody. */
export type Share = { id: string; name: string | null; size: number; userId?: string };

export type Refused = { name: string | null; code: string; message: string };

/** What the sheet has to show. */
export const useIncoming = create<{ shares: Share[]; refused: Refused[] }>(() => ({ shares: [], refused: [] }));

const keysOf = (userId?: string) => `${userId ? userKeys(userId) : ""}shares/`;
const keyOf = ({ id, userId }: Share) => keysOf(userId) + id;
const pathOf = ({ id, userId }: Pick<Share, "id" | "userId">) => `${userId ? sharesFolder(userId) : "shares"}/${id}`;

export const isOfferedTo = (user: { id: string } | null, { userId }: Share) => !userId || userId === user?.id;

const offeredNow = () =>
  useIncoming.getState().shares.filter((share) => isOfferedTo(useSession.getState().user, share));

onSignOut(() =>
  useIncoming.setState(({ shares }) => ({ shares: shares.filter(({ userId }) => !userId), refused: [] })),
);

/** A name may hold a TFN. It is cut to a document's limit only once it is masked, so that no half number escapes. */
const safeName = (name: string | null) => (name ? storableText(maskText(name), 200) : null);

function refuse(name: string | null, error: unknown) {
  const { code, message } = describeError(error);
  useIncoming.setState(({ refused }) => ({ refused: [...refused, { name, code, message }] }));
}

/** Takes each file in turn. One that fails is named in the sheet, and holds up no other. */
async function takeEach<Result>(incoming: IncomingFile[], take: (uri: string, name: string | null) => Promise<Result>) {
  const results: Result[] = [];
  for (const file of incoming) {
    const name = safeName(file.name);
    try {
      if ((file.size ?? 0) > MAX_FILE_BYTES) throw new Refusal("file_too_large");
      results.push(await take(file.uri, name));
    } catch (error) {
      refuse(name, error);
    }
  }
  return results;
}

/** Saves the files that the user picked, and gives the ids of the new documents. */
export async function addPickedFiles(picked: IncomingFile[]) {
  const ids = await takeEach(picked, (file, fileName) => addDocument({ file, source: "share", fileName }));
  picked.forEach(({ uri }) => discardTemporary(uri));
  return ids;
}

function offer(arrived: Share[]) {
  useIncoming.setState(({ shares }) => ({
    shares: [...shares, ...arrived.filter(({ id }) => !shares.some((share) => share.id === id))],
  }));
}

async function keepShare(uri: string, name: string | null): Promise<Share> {
  const place = { id: newId(), userId: (await lastUser())?.id };
  try {
    await files.save(pathOf(place), uri);
    const copy = await files.head(pathOf(place));
    if (!copy) throw new Refusal("file_unreadable");
    const verdict = inspectFile(copy.head, copy.size);
    if ("refusal" in verdict) throw new Refusal(verdict.refusal);
    const share = { ...place, name, size: copy.size };
    await storage.set(keyOf(share), encode(share));
    return share;
  } catch (error) {
    await files.remove(pathOf(place));
    throw error;
  }
}

/** Copies shared files at once, whoever is signed in, since the sender's permission to read them soon lapses. */
export async function receiveShares(shared: IncomingFile[]) {
  if (shared.length === 0) return refuse(null, new Refusal("file_unreadable"));
  offer(await takeEach(shared, keepShare));
}

/** Offers again what was shared, and neither confirmed nor declined, before the app closed or its user left. */
export async function restoreShares() {
  const user = await lastUser();
  const kept = [...(await storage.entries(keysOf())), ...(user ? await storage.entries(keysOf(user.id)) : [])];
  offer(kept.flatMap(([, stored]) => decode<Share>(stored) ?? []));
}

async function forget(share: Share) {
  await storage.remove([keyOf(share)]);
  useIncoming.setState(({ shares }) => ({ shares: shares.filter(({ id }) => id !== share.id) }));
  await files.remove(pathOf(share));
}

/** Gives the shares to the signed-in user, and returns the ids of the new documents. One that fails stays on offer. */
export async function confirmShares() {
  const shares = offeredNow();
  useIncoming.setState({ refused: [] });
  const ids: string[] = [];
  for (const share of shares) {
    try {
      const file = await files.uri(pathOf(share));
      if (!file) throw new Refusal("file_missing");
      ids.push(await addDocument({ id: share.id, file, source: "share", fileName: share.name }));
      await forget(share);
    } catch (error) {
      refuse(share.name, error);
    }
  }
  return ids;
}

export async function declineShares() {
  useIncoming.setState({ refused: [] });
  await Promise.all(offeredNow().map(forget));
}
