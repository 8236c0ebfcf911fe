// Whose data this device holds, what of it exists nowhere else, and how it is erased.
import type { User } from "@tax-receipts/core";
import { files } from "../device/files";
import { storage } from "../device/storage";
import { sweepTemporary } from "../device/temporary-files";
import { loadEntries } from "../sync/entries";
import { decode, encode, originalName, userFolder, userKeys } from "../sync/layout";
import { countUnsent, whatWaits } from "../sync/unsent";

/** Who signed in last. It outlives an expired token, so that Sign-in can say what is waiting. */
const LAST_USER = "session-user";
const USER_IDS = "device-user/";

/** Where a user's files lie before they become documents. */
export const draftFolder = (userId: string) => `${userFolder(userId)}/draft`;
export const sharesFolder = (userId: string) => `${userFolder(userId)}/shares`;

export const lastUser = async () => decode<User>(await storage.get(LAST_USER));

export const setLastUser = (user: User) => storage.set(LAST_USER, encode(user));

export const forgetLastUser = () => storage.remove([LAST_USER]);

export const noteUserOnDevice = (userId: string) => storage.set(USER_IDS + userId, encode(userId));

export const forgetUserOnDevice = (userId: string) => storage.remove([USER_IDS + userId]);

export async function userIdsOnDevice() {
  const noted = (await storage.entries(USER_IDS)).map(([key]) => key.slice(USER_IDS.length));
  const last = await lastUser();
  return last && !noted.includes(last.id) ? [...noted, last.id] : noted;
}

const pathsIn = async (folder: string) => (await files.list(folder)).map(({ name }) => `${folder}/${name}`);

/** `counts` are of what waits in the outbox, and `paths` names each file that the server lacks. */
export async function unsentOf(userId: string) {
  const entries = await loadEntries(storage, userId);
  const waiting = [...entries.all(), ...entries.allRecords()].flatMap((entry) => whatWaits(entry) ?? []);
  const uploads = entries.all().filter((entry) => whatWaits(entry) === "upload");
  const paths = [
    ...uploads.map(({ document }) => originalName(userId, document)),
    ...(await pathsIn(draftFolder(userId))),
    ...(await pathsIn(sharesFolder(userId))),
  ];
  return { counts: countUnsent(waiting), paths };
}

export async function hasUnsent(userId: string) {
  const { counts, paths } = await unsentOf(userId);
  return counts.changes + paths.length > 0;
}

export async function eraseUserData(userId: string) {
  await files.remove(userFolder(userId));
  sweepTemporary();
  await storage.remove((await storage.entries(userKeys(userId))).map(([key]) => key));
}
