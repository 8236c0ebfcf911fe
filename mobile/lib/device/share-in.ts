// The library's own hook forgets a share when the app leaves the foreground, and hides Android's content address.
import * as Linking from "expo-linking";
import { getScheme, getShareExtensionKey, ShareIntentModule } from "expo-share-intent";
import { AppState } from "react-native";
import { discardTemporary, isTemporary, type IncomingFile } from "./temporary-files";

/** Must have copied the files when it resolves. No files means that a share came and none could be read. */
export type ShareHandler = (files: IncomingFile[]) => Promise<void>;

type IosFile = { path: string; fileName?: string; fileSize?: number };
type AndroidFile = { contentUri: string; filePath?: string | null; fileName?: string | null; fileSize?: string | null };

const describe = (uri: string, file: IosFile | AndroidFile): IncomingFile => ({
  uri,
  name: file.fileName ?? null,
  size: file.fileSize ? Number(file.fileSize) : null,
});

const copyOf = ({ filePath }: AndroidFile) => `file://${(filePath ?? "").split("/").map(encodeURIComponent).join("/")}`;

/**
 * On Android the library copies most shares into our cache, and that copy outlives the sender's permission. But it
 * names copies as the sender did, so two files of one name overwrite each other. Those are read from the sender.
 */
async function receiveOnAndroid(entries: AndroidFile[], handle: ShareHandler) {
  // A single share has a stray entry beside the file.
  const files = entries.filter((entry) => entry.contentUri);
  const copies = files.map(copyOf);
  const isSound = (copy: string) => isTemporary(copy) && copies.indexOf(copy) === copies.lastIndexOf(copy);
  await handle(files.map((file) => describe(isSound(copyOf(file)) ? copyOf(file) : file.contentUri, file)));
  copies.forEach(discardTemporary);
}

/** Every share has new paths, and is announced each time that we ask until it is cleared. */
const receivedOnIos = new Set<string>();

/** The share stays in the App Group until it is copied, so one that a kill interrupts comes again at the next start. */
async function receiveOnIos(json: string, handle: ShareHandler) {
  const { files = [] }: { files?: IosFile[] } = JSON.parse(json);
  if (files.some(({ path }) => receivedOnIos.has(path))) return;
  files.forEach(({ path }) => receivedOnIos.add(path));
  await handle(files.map((file) => describe(file.path, file)));
  await ShareIntentModule?.clearShareIntent(getShareExtensionKey());
  files.forEach(({ path }) => discardTemporary(path));
}

/** Hands over each share, the one that started the app included. Returns a function that stops. */
export function listenForShares(handle: ShareHandler) {
  const unreadable = () => handle([]);

  async function ask() {
    try {
      // iOS reads photos and files alike through this address. Android ignores it.
      await ShareIntentModule?.getShareIntent(`${getScheme()}://dataUrl=${getShareExtensionKey()}#file`);
    } catch {
      await unreadable();
    }
  }

  const subscriptions = [
    ShareIntentModule?.addListener("onChange", ({ value }: { value: string | { files?: AndroidFile[] } }) => {
      const receiving =
        typeof value === "string" ? receiveOnIos(value, handle) : receiveOnAndroid(value.files ?? [], handle);
      receiving.catch(unreadable);
    }),
    ShareIntentModule?.addListener("onError", ({ value }) => {
      // When only the library's copy failed, the share follows with its content address.
      if (!value.includes("absoluteFilePath")) void unreadable();
    }),
    Linking.addEventListener("url", ask),
    AppState.addEventListener("change", (state) => state === "active" && ask()),
  ];
  void ask();
  return () => subscriptions.forEach((subscription) => subscription?.remove());
}
