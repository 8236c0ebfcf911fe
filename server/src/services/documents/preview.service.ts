// A picture of a page is made once, and then kept beside its file, encrypted like it and deleted with it.
import { createHash } from "node:crypto";
import type { Context } from "../../context";
import { secondsUntilAllowed, spendAllowance } from "../allowance.service";
import { AnalysisError } from "../analysis-error";
import { ApiError } from "../api-error";
import { fairLimit } from "../fair-limit";
import type { Reader } from "../reading/types";
import { documentFolder } from "./file-keys";
import { loadFile } from "./file.service";
import { findDocument, type StoredDocument } from "./stored-document";

type View = Parameters<Reader["preview"]>[1];

interface PreviewRequest {
  page: number;
  width: number;
  upright: boolean;
}

/** Making one holds the whole file in memory several times over. */
const inTurn = fairLimit({ total: 4, each: 1 });

function previewKey(document: StoredDocument, view: View): string {
  const picture = JSON.stringify([document.sha256, document.pageRange, view]);
  return `${documentFolder(document)}/preview-${createHash("sha256").update(picture).digest("hex")}`;
}

async function render(context: Context, document: StoredDocument, view: View): Promise<Uint8Array> {
  const file = await loadFile(context, document);
  try {
    return await context.reader.preview(file, view, { userId: document.userId });
  } catch (error) {
    throw error instanceof AnalysisError ? new ApiError(422, error.code, "This page cannot be shown.") : error;
  }
}

async function keep(context: Context, document: StoredDocument, key: string, picture: Uint8Array): Promise<void> {
  const { db, storage } = context;
  const { userId, id } = document;
  if ((await secondsUntilAllowed(context, "preview", userId)) > 0) return;
  await storage.put(key, picture);
  await spendAllowance(context, "preview", userId, picture.length);
  // A deletion may have emptied the folder while the picture was being made.
  const current = await findDocument(db, userId, id);
  if (!current || current.deleted) await storage.removeFolder(documentFolder(document));
}

export async function previewOf(context: Context, document: StoredDocument, request: PreviewRequest) {
  const { storage, log } = context;
  const { page, width, upright } = request;
  const view = { page, width, frame: upright ? document.layout?.frames[page - 1] : undefined };
  const key = previewKey(document, view);

  async function make() {
    const picture = await render(context, document, view);
    // On a full disk it is still shown, and made again next time.
    await keep(context, document, key, picture).catch((error) => log.warn("a preview was not kept", { error }));
    return picture;
  }
  // The request ahead of this one may be making the same picture.
  return (await storage.get(key)) ?? inTurn(document.userId, async () => (await storage.get(key)) ?? make());
}
