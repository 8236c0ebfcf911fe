// Whose data this device holds, what of it exists nowhere else, and how it is erased.
import type { User } from "@tax-receipts/core";
import { files } from "../device/files";
import { records } from "../device/records";
import { sweepTemporary } from "../device/temporary-files";
import { loadEntries } from "../sync/entries";
import { waitsTo } from "../sync/entry";
import { decode, encode, originalName, userFolder, userKeys } from "../sync/layout";

/** Who signed in last. It outlives an expired token, so that Sign-in can say what is waiting. */
const LAST_USER = "session-user";
const USER_IDS = "device-user/";

/** Where a user's files lie before they become documents. */
export const draftFolder = (userId: string) => `${userFolder(userId)}/draft`;
export const sharesFolder = (userId: string) => `${userFolder(userId)}/shares`;

export const lastUser = async () => decode<User>(await records.get(LAST_USER));

export const setLastUser = (user: User) => records.set(LAST_USER, encode(user));

export const forgetLastUser = () => records.remove([LAST_USER]);

export const noteUserOnDevice = (userId: string) => records.set(USER_IDS + userId, encode(userId));

export const forgetUserOnDevice = (userId: string) => records.remove([USER_IDS + userId]);

export async function userIdsOnDevice() {
  const noted = (await records.entries(USER_IDS)).map(([key]) => key.slice(USER_IDS.length));
  const last = await lastUser();
  return last && !noted.includes(last.id) ? [...noted, last.id] : noted;
}

const pathsIn = async (folder: string) => (await files.list(folder)).map(({ name }) => `${folder}/${name}`);

/** `documents` counts those with a change that the server lacks, and `paths` names each file that it lacks. */
export async function unsentOf(userId: string) {
  const waiting = (await loadEntries(records, userId)).all().filter(({ changes }) => changes.length);
  const uploads = waiting.filter((entry) => waitsTo(entry, "upload") && !waitsTo(entry, "delete"));
  const paths = [
    ...uploads.map(({ document }) => originalName(userId, document)),
    ...(await pathsIn(draftFolder(userId))),
    ...(await pathsIn(sharesFolder(userId))),
  ];
  return { documents: waiting.length, paths };
}

export async function hasUnsent(userId: string) {
  const { documents, paths } = await unsentOf(userId);
  return documents + paths.length > 0;
}

export async function eraseUserData(userId: string) {
  await files.remove(userFolder(userId));
  sweepTemporary();
  await records.remove((await records.entries(userKeys(userId))).map(([key]) => key));
}
