/** In the page's private file system. */
const OUTGOING_FOLDER = "SharedOut";

/** Tidying never fails the work that it follows, and the folder may not exist. */
const removeOutgoing = (root: FileSystemDirectoryHandle) =>
  root.removeEntry(OUTGOING_FOLDER, { recursive: true }).catch(() => {});

export async function emptyOutgoingFolder() {
  const root = await navigator.storage.getDirectory();
  await removeOutgoing(root);
  return root.getDirectoryHandle(OUTGOING_FOLDER, { create: true });
}

export const discardTemporary = (uri: string) => URL.revokeObjectURL(uri);

/** A page's object URLs end with it, but its files stay. Some private windows refuse it a file system. */
export function sweepTemporary() {
  if (isSecureContext) navigator.storage.getDirectory().then(removeOutgoing, () => {});
}
