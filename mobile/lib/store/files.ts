import type { Document } from "@tax-receipts/core";
import { useEffect, useState } from "react";
import type { FileOwner, Preview } from "../sync/file-cache";
import { useOnline } from "./connection";
import { outbox } from "./outbox";

const WIDTHS = { thumbnail: 160, full: 1600 };

/** Rows that only scroll past download nothing. */
const LINGER_MS = 150;

/** Loading while neither is set. */
export interface LocalFile {
  uri: string | null;
  failed: boolean;
}

const LOADING: LocalFile = { uri: null, failed: false };

async function locate(owner: FileOwner, preview: Preview | undefined, isWanted: () => boolean) {
  const { cache } = outbox();
  const isPicture = owner.mimeType === "image/jpeg" || owner.mimeType === "image/png";
  const held = (await cache.find(owner, preview)) ?? (isPicture ? await cache.find(owner) : null);
  if (held) return held;
  await new Promise((resolve) => setTimeout(resolve, LINGER_MS));
  return isWanted() ? cache.fetch(owner, preview) : null;
}

function useLocalFile({ id, mimeType, sha256 }: Document, page?: number, width?: number): LocalFile {
  const online = useOnline();
  const key = [id, page, width].join();
  const [found, setFound] = useState({ key, file: LOADING });

  useEffect(() => {
    let wanted = true;
    const settle = (uri: string | null) => wanted && setFound({ key, file: { uri, failed: !uri } });
    const preview = page && width ? { page, width } : undefined;
    locate({ id, mimeType, sha256 }, preview, () => wanted).then(settle, () => settle(null));
    return () => void (wanted = false);
  }, [key, id, mimeType, sha256, page, width, online]);

  // A recycled row must never show the last receipt's picture.
  return found.key === key ? found.file : LOADING;
}

/** Something that an `Image` can show: a photo that is on the device, or else the server's JPEG of the page. */
export const useDocumentImage = (
  document: Document,
  { page = 1, size }: { page?: number; size: keyof typeof WIDTHS },
) => useLocalFile(document, page, WIDTHS[size]);

export const useOriginal = (document: Document) => useLocalFile(document);

export const originalUri = async (document: Document) => outbox().cache.fetch(document);
