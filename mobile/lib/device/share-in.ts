// The library's own hook forgets a share when the app leaves the foreground, so this talks to its native module.
import { File } from "expo-file-system";
import * as Linking from "expo-linking";
import { getShareExtensionKey, ShareIntentModule } from "expo-share-intent";
import { AppState, Platform } from "react-native";
import { createQueue } from "../sync/turns";
import { appGroupEntries, discardTemporary, isTemporary, type IncomingFile } from "./temporary-files";

/** Must have copied the files when it resolves. No files means that a share came and none could be read. */
export type ShareHandler = (files: IncomingFile[]) => Promise<void>;

/** Hands over each share, the one that started the app included. Returns a function that stops. */
export function listenForShares(handle: ShareHandler) {
  const subscriptions = Platform.OS === "ios" ? listenOnIos(handle) : listenOnAndroid(handle);
  return () => subscriptions.forEach((subscription) => subscription?.remove());
}

/** The link with which the iOS share extension opens the app. */
export const isShareLink = (link: string) => link.includes(`dataUrl=${getShareExtensionKey()}`);

/** The extension names its copy of each file by a UUID. */
const EXTENSION_COPY = /^[\dA-F-]{36}\./;

const followedLinks = new Set<string>();
const inTurn = createQueue();

/** The files in the App Group are the share. The library's list, which a kill can lose, supplies their names. */
function listenOnIos(handle: ShareHandler) {
  let listed: { path: string; fileName: string }[] = [];

  async function collect(link: string | null) {
    listed = [];
    const announced = link !== null && isShareLink(link) && !followedLinks.has(link);
    if (announced) {
      followedLinks.add(link);
      // Only ever with the extension's own link: the library crashes when the link's type is not that of its list.
      await ShareIntentModule?.getShareIntent(link);
      await ShareIntentModule?.clearShareIntent(getShareExtensionKey());
    }
    const files = appGroupEntries()
      .filter((entry) => entry instanceof File && EXTENSION_COPY.test(entry.name))
      .map(({ uri, name, size }) => ({
        uri,
        size,
        name: listed.find(({ path }) => path.endsWith(name))?.fileName || null,
      }));
    // Listed, but the extension could not copy them. They are refused by name.
    const missing = listed
      .filter(({ path }) => !new File(path).exists)
      .map(({ path, fileName }) => ({ uri: path, size: null, name: fileName || null }));
    if (announced || files.length > 0) await handle([...files, ...missing]);
    files.forEach(({ uri }) => discardTemporary(uri));
  }

  const follow = (link: string | null) => inTurn(() => collect(link).catch(() => handle([])));
  const subscriptions = [
    ShareIntentModule?.addListener("onChange", ({ value }) => (listed = JSON.parse(value).files ?? [])),
    Linking.addEventListener("url", ({ url }) => follow(url)),
  ];
  void follow(Linking.getLinkingURL());
  return subscriptions;
}

type AndroidFile = { contentUri: string; filePath?: string | null; fileName?: string | null; fileSize?: string | null };

const copyOf = ({ filePath }: AndroidFile) => `file://${(filePath ?? "").split("/").map(encodeURIComponent).join("/")}`;

/**
 * The library copies most shares into our cache, and that copy outlives the sender's permission. But it names copies
 * as the sender did, so two files of one name overwrite each other. Those are read from the sender.
 */
function listenOnAndroid(handle: ShareHandler) {
  async function receive(entries: AndroidFile[]) {
    // A single share has a stray entry beside the file.
    const files = entries.filter((entry) => entry.contentUri);
    const copies = files.map(copyOf);
    const isSound = (copy: string) => isTemporary(copy) && copies.indexOf(copy) === copies.lastIndexOf(copy);
    await handle(
      files.map((file) => ({
        uri: isSound(copyOf(file)) ? copyOf(file) : file.contentUri,
        name: file.fileName ?? null,
        size: Number(file.fileSize) || null,
      })),
    );
    copies.forEach(discardTemporary);
  }

  async function ask() {
    try {
      await ShareIntentModule?.getShareIntent("");
    } catch {
      // The library keeps a share that it could not read, and would fail on it again at every foreground.
      await ShareIntentModule?.clearShareIntent(getShareExtensionKey());
      await handle([]);
    }
  }

  const subscriptions = [
    // The library's types give the string that iOS sends.
    ShareIntentModule?.addListener("onChange", ({ value }) =>
      receive((value as { files?: AndroidFile[] }).files ?? []),
    ),
    // When only the library's copy failed, the share follows with its content address.
    ShareIntentModule?.addListener("onError", ({ value }) => value.includes("absoluteFilePath") || handle([])),
    AppState.addEventListener("change", (state) => state === "active" && ask()),
  ];
  void ask();
  return subscriptions;
}
