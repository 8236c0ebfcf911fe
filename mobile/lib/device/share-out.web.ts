import type { OutgoingFile } from "./share-out";

/** Downloads the file. */
export async function shareFile(file: OutgoingFile) {
  const link = document.createElement("a");
  link.download = file.name;
  link.href =
    "uri" in file ? file.uri : URL.createObjectURL(new Blob([file.content as BlobPart], { type: file.mimeType }));
  link.click();
}
