import type { Document } from "@tax-receipts/core";
import { useEffect, useState } from "react";
import type { FileOwner } from "../sync/file-cache";
import type { Preview } from "../sync/layout";
import { useOnline } from "./connection";
import { outbox } from "./outbox";

const WIDTHS = { thumbnail: 160, full: 1600 };

/** Rows that only scroll past download nothing. */
const LINGER_MS = 150;

/** Loading while neither `uri` nor `failed` is set. */
export interface LocalFile {
  uri: string | null;
  /** `uri` is the page as it came, since its upright picture is not on the device. */
  isStandIn?: boolean;
  failed: boolean;
}

const LOADING: LocalFile = { uri: null, failed: false };

async function findAsItCame(owner: FileOwner, preview: Preview | undefined) {
  const { cache } = outbox();
  const isPicture = owner.mimeType === "image/jpeg" || owner.mimeType === "image/png";
  const held = await cache.find(owner, preview && { ...preview, upright: false });
  return held ?? (isPicture ? cache.find(owner) : null);
}

async function locate(
  owner: FileOwner,
  preview: Preview | undefined,
  show: (file: LocalFile) => void,
  isWanted: () => boolean,
) {
  const { cache } = outbox();
  const held = await (preview?.upright ? cache.find(owner, preview) : findAsItCame(owner, preview));
  if (held) return show({ uri: held, failed: false });

  const standIn = { uri: preview?.upright ? await findAsItCame(owner, preview) : null, isStandIn: true };
  if (standIn.uri) show({ ...standIn, failed: false });
  await new Promise((resolve) => setTimeout(resolve, LINGER_MS));
  if (!isWanted()) return;
  const fetched = await cache.fetch(owner, preview).catch(() => null);
  show(fetched ? { uri: fetched, failed: false } : { ...standIn, failed: true });
}

function useLocalFile(
  { id, mimeType, sha256 }: Document,
  { page, width, upright = false }: Partial<Preview> = {},
): LocalFile {
  const online = useOnline();
  const key = [id, page, width, upright].join();
  const [found, setFound] = useState({ key, file: LOADING });

  useEffect(() => {
    let wanted = true;
    const show = (file: LocalFile) => void (wanted && setFound({ key, file }));
    const preview = page && width ? { page, width, upright } : undefined;
    locate({ id, mimeType, sha256 }, preview, show, () => wanted).catch(() => show({ uri: null, failed: true }));
    return () => void (wanted = false);
  }, [key, id, mimeType, sha256, page, width, upright, online]);

  // A recycled row must never show the last receipt's picture.
  return found.key === key ? found.file : LOADING;
}

/** Something that an `Image` can show. Once the document is read, it is upright and trimmed unless `whole` is set. */
export const useDocumentImage = (
  document: Document,
  { page = 1, size, whole }: { page?: number; size: keyof typeof WIDTHS; whole?: boolean },
) => useLocalFile(document, { page, width: WIDTHS[size], upright: !whole && document.pageCount !== null });

export const useOriginal = (document: Document) => useLocalFile(document);

export const originalUri = async (document: Document) => outbox().cache.fetch(document);

/** Passes the cache by, so that fetching a whole year pushes nothing out of it. */
export const downloadOriginal = async (documentId: string) => outbox().cache.readFromServer(documentId);
