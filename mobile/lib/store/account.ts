import type { Entitlement, Profile, ProfileInput, Reference } from "@tax-receipts/core";
import { getEntitlement, getProfile, getReference, putProfile, putTfn, removeTfn } from "../api/account";
import { syncDocuments } from "./outbox";
import { createUserStore } from "./user-store";

interface Account {
  profile: Profile | null;
  entitlement: Entitlement | null;
  reference: Reference | null;
}

export const useAccount = createUserStore<Account>({ profile: null, entitlement: null, reference: null }, "account");

/** Minds the expiry date itself, since the phone may be offline when it passes. */
const isSubscribed = ({ entitlement }: Account) =>
  entitlement?.tier === "essential" && (!entitlement.expiresAt || Date.parse(entitlement.expiresAt) > Date.now());

export const useIsSubscriber = () => useAccount(isSubscribed);

async function refreshPart<Part extends keyof Account>(part: Part, fetch: () => Promise<Account[Part]>) {
  const before = useAccount.getState()[part];
  const fetched = await fetch();
  // What the user saved meanwhile is newer.
  if (useAccount.getState()[part] === before) useAccount.setState({ [part]: fetched });
}

/** Never rejects. Whatever cannot be fetched keeps its last value. */
export async function refreshAccount() {
  await Promise.allSettled([
    refreshPart("profile", getProfile),
    refreshPart("entitlement", getEntitlement),
    refreshPart("reference", getReference),
  ]);
}

export async function saveProfile(input: ProfileInput) {
  useAccount.setState({ profile: await putProfile(input) });
  // The occupation decides the reference, and the year decides which documents are locked.
  void refreshAccount();
  void syncDocuments();
}

const showTfn = (tfnLast3: string | null) =>
  useAccount.setState(({ profile }) => ({ profile: profile && { ...profile, tfnLast3 } }));

/** Goes straight to the server. A TFN is never queued or kept on the device. */
export const saveTfn = async (typed: string) => showTfn((await putTfn(typed)).last3);

export async function deleteTfn() {
  await removeTfn();
  showTfn(null);
}
