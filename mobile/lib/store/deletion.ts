// A note of an account's deletion stays on the phone until its data is gone, in case the reply is lost or the app is killed.
import { getProfile } from "../api/account";
import { deleteUser } from "../api/auth";
import { describeError } from "../api/errors";
import { files } from "../device/files";
import { records } from "../device/records";
import { sweepTemporary } from "../device/temporary-files";
import { decode, encode, userFolder, userKeys } from "../sync/layout";

type Deletion = "asked" | "confirmed";

const keyOf = (userId: string) => `deletion/${userId}`;

export const deletionOf = async (userId: string) => decode<Deletion>(await records.get(keyOf(userId)));

const note = (userId: string, deletion: Deletion) => records.set(keyOf(userId), encode(deletion));

export const forgetDeletion = (userId: string) => records.remove([keyOf(userId)]);

export async function deleteOnServer(userId: string) {
  const askedBefore = await deletionOf(userId);
  // A full disk must not stop a deletion.
  await note(userId, "asked").catch(() => {});
  try {
    await deleteUser();
  } catch (error) {
    // This call deleted nothing if it was refused, even with a 401.
    const { status } = describeError(error);
    if (status !== null && status < 500 && !askedBefore) await forgetDeletion(userId);
    throw error;
  }
  await note(userId, "confirmed").catch(() => {});
}

/** An account that still answers was not deleted, so a later 401 must not take its unsent receipts. */
export async function checkDeletion(userId: string) {
  if ((await deletionOf(userId)) !== "asked") return;
  await getProfile();
  await forgetDeletion(userId);
}

export async function eraseUserData(userId: string) {
  await files.remove(userFolder(userId));
  sweepTemporary();
  await records.remove((await records.entries(userKeys(userId))).map(([key]) => key));
}
