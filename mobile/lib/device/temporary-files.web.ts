import { clear } from "idb-keyval";
import { openTable } from "./indexed-db";

/** The pieces of a file that is too large for memory. */
export const partsTable = openTable<Blob>("parts");

export const clearParts = () => clear(partsTable.store);

export const discardTemporary = (uri: string) => URL.revokeObjectURL(uri);

/** A page's object URLs end with it. Parts that cannot be cleared now are cleared at the next start. */
export const sweepTemporary = () => void clearParts().catch(() => {});
