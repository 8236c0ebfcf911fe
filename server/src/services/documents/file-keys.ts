import type { StoredDocument } from "./stored-document";

export const documentFolder = ({ userId, id }: StoredDocument) => `${userId}/${id}`;

/** The hash is in the key, so that a racing upload of other bytes cannot overwrite the acknowledged ones. */
export const fileKey = (document: StoredDocument) => `${documentFolder(document)}/${document.sha256}`;
