import { Directory, File, Paths } from "expo-file-system";

/** A file that the picker or another app handed over. It may vanish at any time, so copy it at once. */
export type IncomingFile = { uri: string; name: string | null; size: number | null };

export const SHARED_OUT_FOLDER = "SharedOut";

/** Where the camera, the image editor, the picker, the PDF printer and `shareFile` leave their work. */
const CACHE_FOLDERS = ["Camera", "ImageManipulator", "DocumentPicker", "Print", SHARED_OUT_FOLDER];

const appGroups = () => Object.values(Paths.appleSharedContainers);

/** What the iOS share extension has left for the app. */
export const appGroupEntries = () => appGroups().flatMap((group) => group.list());

/** iOS spells one folder both with and without `/private`. */
const plainPath = (uri: string) => uri.replace(/^file:\/+(private\/)?/, "/");

/** Whether this is a copy of our own. A shared address can also be the user's original, which is not ours to delete. */
export const isTemporary = (uri: string) =>
  [Paths.cache, ...appGroups()].some((folder) => plainPath(uri).startsWith(plainPath(folder.uri)));

/** Tidying never fails the work that it follows: what stays is swept at the next start, or by the system. */
function tidy(find: () => (File | Directory)[]) {
  try {
    for (const entry of find()) if (entry.exists) entry.delete();
  } catch {
    return;
  }
}

export const discardTemporary = (uri: string) => tidy(() => (isTemporary(uri) ? [new File(uri)] : []));

/** Removes what a killed app left behind. Call it at start, while nothing is using the caches. */
export const sweepTemporary = () => tidy(() => CACHE_FOLDERS.map((name) => new Directory(Paths.cache, name)));
