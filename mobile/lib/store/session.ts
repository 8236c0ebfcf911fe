import type { SignIn, User } from "@tax-receipts/core";
import { create } from "zustand";
import { deleteSessions, deleteUser, postSession } from "../api/auth";
import { switchToken } from "../api/client";
import { watchForeground, watchNetwork } from "../device/network";
import { tokenStore } from "../device/token";
import { decode, encode } from "../sync/layout";
import { createQueue } from "../sync/turns";
import type { Unsent } from "../sync/unsent";
import { refreshAccount, useAccount } from "./account";
import { useConnection } from "./connection";
import {
  forgetDeletion,
  isDeletedOnServer,
  isDeletionNoted,
  loadRescued,
  noteDeletion,
  rescueUnsent,
  useDeletion,
} from "./deletion";
import {
  eraseUserData,
  forgetLastUser,
  forgetUserOnDevice,
  hasUnsent,
  lastUser,
  noteUserOnDevice,
  setLastUser,
  unsentOf,
  userIdsOnDevice,
} from "./device-users";
import { refresh } from "./documents";
import { noteEndedSession, reportEndedSessions } from "./ended-sessions";
import { startOutbox, stopOutbox } from "./outbox";
import { loadUserStores, resetUserStores } from "./user-store";

interface SessionState {
  phase: "loading" | "unreadable" | "signedOut" | "signedIn";
  user: User | null;
  expired: { email: string; unsent: Unsent } | null;
}

export const useSession = create<SessionState>(() => ({ phase: "loading", user: null, expired: null }));

const inTurn = createQueue();
let activeToken: string | null = null;
let watching = false;

async function enter(user: User, token: string) {
  activeToken = token;
  const client = switchToken(token, () => void expire(user, token));
  await loadUserStores(user.id);
  await startOutbox(user.id, client);
}

function showApp(user: User) {
  useSession.setState({ phase: "signedIn", user, expired: null });
  useDeletion.setState({ justDeleted: false });
  void refreshAccount();
}

/** Clears away each account that was deleted while this device was not listening. */
async function clearDeletedAccounts() {
  for (const userId of await userIdsOnDevice()) {
    // The signed-in user hears of it through a 401.
    if (userId === useSession.getState().user?.id || !(await isDeletedOnServer(userId))) continue;
    await inTurn(async () => {
      await rescueUnsent(userId);
      await eraseDeleted(userId);
    });
  }
}

/** What fails is tried again at the next start, reconnection or return to the foreground. */
const settleWithServer = () => void Promise.allSettled([reportEndedSessions(), clearDeletedAccounts()]);

/** Stops acting for the user. Their records and files stay on the device. */
async function leave(shown: Partial<SessionState> = {}) {
  activeToken = null;
  switchToken(null);
  const stopped = stopOutbox();
  useSession.setState({ phase: "signedOut", user: null, expired: null, ...shown });
  resetUserStores();
  await stopped;
}

const expiryOf = async ({ id, email }: User) => ({ email, unsent: (await unsentOf(id)).counts });

const dropToken = () => tokenStore.remove().catch(() => {});

const expire = (user: User, token: string) =>
  inTurn(async () => {
    if (token !== activeToken) return;
    await leave({ expired: await expiryOf(user).catch(() => null) });
    await dropToken();
    settleWithServer();
  });

/** The keychain can fail after a reinstall or a restore. That only means signing in again. */
const savedToken = (user: User) =>
  tokenStore
    .get()
    .then((text) => decode<{ userId: string; token: string }>(text))
    .then((saved) => (saved?.userId === user.id ? saved.token : null))
    .catch(() => null);

function watchDevice() {
  function wake() {
    const { phase } = useSession.getState();
    if (phase === "signedIn") void refresh();
    if (phase !== "loading") settleWithServer();
  }
  watchNetwork((online) => {
    useConnection.setState({ online });
    if (online) wake();
  });
  useConnection.subscribe(({ online }, before) => online && !before.online && settleWithServer());
  watchForeground((foreground) => {
    useConnection.setState({ foreground });
    if (foreground) wake();
  });
}

/** Opens the last user's data without the network. Call it again after "unreadable". */
export const start = () =>
  inTurn(async () => {
    if (!watching) watchDevice();
    watching = true;
    if (activeToken) return;
    try {
      await loadRescued();
      const user = await lastUser();
      if (user && (await isDeletionNoted(user.id))) return await eraseDeleted(user.id);
      const token = user && (await savedToken(user));
      if (!user || !token) return await leave({ expired: user && (await expiryOf(user)) });
      await enter(user, token);
      showApp(user);
    } catch {
      await leave({ phase: "unreadable" });
    }
  }).then(settleWithServer);

export async function signIn(input: SignIn) {
  const { user, token, profile } = await postSession(input);
  await inTurn(async () => {
    if (activeToken) await leave();
    try {
      // Whoever was here before leaves their data behind.
      const before = await lastUser();
      if (before) await noteUserOnDevice(before.id);
      await enter(user, token);
      useAccount.setState({ profile });
      await tokenStore.set(encode({ userId: user.id, token }));
      await setLastUser(user);
      showApp(user);
    } catch (error) {
      await leave();
      throw error;
    }
  });
}

/**
 * Works offline, unless it is `everywhere`. Whatever is unsent waits for the same user to come back, and while there is
 * any, nothing is erased.
 */
export const signOut = ({ erase = false, everywhere = false } = {}) =>
  inTurn(async () => {
    const { user } = useSession.getState();
    if (!user || !activeToken) return;
    if (everywhere) await deleteSessions();
    // A full disk must not keep anyone signed in.
    await Promise.allSettled([noteEndedSession(activeToken), noteUserOnDevice(user.id)]);
    await forgetLastUser();
    await leave();
    await dropToken();
    if (erase && !(await hasUnsent(user.id))) {
      await eraseUserData(user.id);
      await forgetUserOnDevice(user.id);
    }
  }).then(settleWithServer);

/** What says whose data to erase goes last, so that the next start can finish the work. */
async function eraseDeleted(userId: string) {
  const isLastUser = (await lastUser())?.id === userId;
  // A full disk must not stop a deletion.
  await noteDeletion(userId).catch(() => {});
  if (isLastUser) {
    useDeletion.setState({ justDeleted: true });
    await leave();
    await dropToken();
  }
  await eraseUserData(userId);
  await forgetUserOnDevice(userId);
  if (isLastUser) await forgetLastUser();
  await forgetDeletion(userId);
}

export const deleteAccount = () =>
  inTurn(async () => {
    const { user } = useSession.getState();
    if (!user) return;
    try {
      await deleteUser();
    } catch (error) {
      // Only the reply may have been lost.
      if (!(await isDeletedOnServer(user.id))) throw error;
    }
    await eraseDeleted(user.id);
  });
