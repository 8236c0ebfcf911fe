import type { SignIn, User } from "@tax-receipts/core";
import { create } from "zustand";
import { deleteSession, postSession } from "../api/auth";
import { switchToken } from "../api/client";
import { watchForeground, watchNetwork } from "../device/network";
import { records } from "../device/records";
import { tokenStore } from "../device/token";
import { loadEntries } from "../sync/entries";
import { decode, encode } from "../sync/layout";
import { createQueue } from "../sync/turns";
import { refreshAccount, useAccount } from "./account";
import { useConnection } from "./connection";
import { checkDeletion, deleteOnServer, deletionOf, eraseUserData, forgetDeletion } from "./deletion";
import { refresh } from "./documents";
import { startOutbox, stopOutbox } from "./outbox";
import { loadUserStores, resetUserStores } from "./user-store";

/** Who signed in last. It outlives an expired token, so that Sign-in can say what is waiting. */
const USER_KEY = "session-user";

interface SessionState {
  phase: "loading" | "unreadable" | "signedOut" | "signedIn";
  user: User | null;
  expired: { email: string; unsent: number } | null;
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
  void refreshAccount();
  settleDeletion();
}

function settleDeletion() {
  const { user } = useSession.getState();
  if (user) inTurn(async () => useSession.getState().user === user && checkDeletion(user.id)).catch(() => {});
}

/** Stops acting for the user. Their records and files stay on the device. */
async function leave(shown: Partial<SessionState> = {}) {
  activeToken = null;
  switchToken(null);
  const stopped = stopOutbox();
  useSession.setState({ phase: "signedOut", user: null, expired: null, ...shown });
  resetUserStores();
  await stopped;
}

async function expiryOf({ id, email }: User) {
  const entries = await loadEntries(records, id);
  return { email, unsent: entries.all().filter(({ changes }) => changes.length).length };
}

const dropToken = () => tokenStore.remove().catch(() => {});

const expire = (user: User, token: string) =>
  inTurn(async () => {
    if (token !== activeToken) return;
    if (await deletionOf(user.id).catch(() => null)) return erase(user).catch(() => {});
    await leave({ expired: await expiryOf(user).catch(() => null) });
    await dropToken();
  });

/** The keychain can fail after a reinstall or a restore. That only means signing in again. */
const savedToken = (user: User) =>
  tokenStore
    .get()
    .then((text) => decode<{ userId: string; token: string }>(text))
    .then((saved) => (saved?.userId === user.id ? saved.token : null))
    .catch(() => null);

function watchDevice() {
  const wake = () => useSession.getState().phase === "signedIn" && void refresh();
  watchNetwork((online) => {
    useConnection.setState({ online });
    if (online) wake();
  });
  useConnection.subscribe(({ online }, before) => online && !before.online && settleDeletion());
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
      const user = decode<User>(await records.get(USER_KEY));
      if (user && (await deletionOf(user.id)) === "confirmed") return await erase(user);
      const token = user && (await savedToken(user));
      if (!user || !token) return await leave({ expired: user && (await expiryOf(user)) });
      await enter(user, token);
      showApp(user);
    } catch {
      await leave({ phase: "unreadable" });
    }
  });

export async function signIn(input: SignIn) {
  const { user, token, profile } = await postSession(input);
  await inTurn(async () => {
    if (activeToken) await leave();
    try {
      await enter(user, token);
      useAccount.setState({ profile });
      await tokenStore.set(encode({ userId: user.id, token }));
      await records.set(USER_KEY, encode(user));
      showApp(user);
    } catch (error) {
      await leave();
      throw error;
    }
  });
}

/** Works offline. Whatever is unsent waits for the same user to come back. */
export const signOut = () =>
  inTurn(async () => {
    const token = activeToken;
    await records.remove([USER_KEY]);
    await leave();
    await dropToken();
    if (token) deleteSession(token).catch(() => {});
  });

/** What says whose data to erase goes last, so that the next start can finish the work. */
async function erase({ id }: User) {
  await leave();
  await eraseUserData(id);
  await dropToken();
  await records.remove([USER_KEY]);
  await forgetDeletion(id);
}

export const deleteAccount = () =>
  inTurn(async () => {
    const { user } = useSession.getState();
    if (!user) return;
    await deleteOnServer(user.id);
    await erase(user);
  });
