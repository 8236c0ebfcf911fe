// The transcript of a mail's body, kept encrypted in its document's folder so that it outlives the mail.
import type { Context } from "../../context";
import { documentFolder } from "../documents/file-keys";
import { findDocument, type StoredDocument } from "../documents/stored-document";
import type { Transcript } from "./meaning/letter";

const keyOf = (document: StoredDocument) => `${documentFolder(document)}/transcript`;

export async function saveTranscript({ db, storage }: Context, document: StoredDocument, transcript: Transcript) {
  await storage.put(keyOf(document), Buffer.from(JSON.stringify(transcript)));
  // The document or its account may have been deleted, and its folder removed, while this was written.
  const now = await findDocument(db, document.userId, document.id);
  if (!now || now.deleted) await storage.removeFolder(documentFolder(document));
}

/** Null for a document that is read from its file. */
export async function loadTranscript({ storage }: Context, document: StoredDocument): Promise<Transcript | null> {
  const bytes = document.source === "email" && (await storage.get(keyOf(document)));
  return bytes ? (JSON.parse(new TextDecoder().decode(bytes)) as Transcript) : null;
}
