import type { ShareHandler } from "./share-in";
import { discardTemporary } from "./temporary-files";

/** In a browser, a file is shared into the app by dropping or pasting it on the page. */
export function listenForShares(handle: ShareHandler) {
  async function receive(event: Event, transfer: DataTransfer | null) {
    if (!transfer?.files.length) return;
    event.preventDefault();
    const files = [...transfer.files].map((file) => ({
      uri: URL.createObjectURL(file),
      name: file.name,
      size: file.size,
    }));
    await handle(files);
    files.forEach(({ uri }) => discardTemporary(uri));
  }

  const listening = new AbortController();
  const options = { signal: listening.signal };
  addEventListener(
    "dragover",
    (event) => event.dataTransfer?.types.includes("Files") && event.preventDefault(),
    options,
  );
  addEventListener("drop", (event) => receive(event, event.dataTransfer), options);
  // Text copied from a spreadsheet or a word processor comes with a picture of itself.
  addEventListener("paste", (event) => isTyping(event) || receive(event, event.clipboardData), options);
  return () => listening.abort();
}

const isTyping = ({ target }: Event) => target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;
