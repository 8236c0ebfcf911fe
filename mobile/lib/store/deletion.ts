// What a device does about an account that is deleted, whether from here or from another device.
import { detectMimeType, FILE_EXTENSIONS, MIME_TYPES } from "@tax-receipts/core";
import { create } from "zustand";
import { getAccountState } from "../api/auth";
import { files } from "../device/files";
import { storage } from "../device/storage";
import { decode, encode } from "../sync/layout";
import { unsentOf } from "./device-users";

const RESCUED = "rescued";

/** For Sign-in to show. `rescued` names the files that a deleted account never sent. */
export const useDeletion = create(() => ({ justDeleted: false, rescued: [] as string[] }));

const keyOf = (userId: string) => `deletion/${userId}`;

/** The note stays until the data is gone, so that an erasure cut short is finished even offline. */
export const noteDeletion = (userId: string) => storage.set(keyOf(userId), encode("confirmed"));

export const isDeletionNoted = async (userId: string) => decode(await storage.get(keyOf(userId))) === "confirmed";

export const forgetDeletion = (userId: string) => storage.remove([keyOf(userId)]);

/** Only the server's own word counts: a 401 or an unknown user may be an ended session or a restored backup. */
export const isDeletedOnServer = (userId: string) =>
  getAccountState(userId).then(
    ({ deleted }) => deleted,
    () => false,
  );

export async function loadRescued() {
  useDeletion.setState({ rescued: (await files.list(RESCUED)).map(({ name }) => name) });
}

/** Copies the user's unsent files out of the folder that is about to be erased. Safe to repeat. */
export async function rescueUnsent(userId: string) {
  for (const path of (await unsentOf(userId)).paths) {
    const [uri, start] = [await files.uri(path), await files.head(path)];
    const mimeType = start && detectMimeType(start.head);
    const id = path.replace(/^.*\/|\..*$/g, "");
    if (uri && mimeType) await files.save(`${RESCUED}/${id}.${FILE_EXTENSIONS[mimeType]}`, uri);
  }
  await loadRescued();
}

export async function rescuedFile(name: string) {
  const mimeType = MIME_TYPES.find((type) => name.endsWith(`.${FILE_EXTENSIONS[type]}`));
  const uri = await files.uri(`${RESCUED}/${name}`);
  return mimeType && uri ? { mimeType, uri } : null;
}

export async function eraseRescued() {
  await files.remove(RESCUED);
  await loadRescued();
}
