// The receipt being photographed. Each photo is in app storage from the moment it is taken, so a kill loses none.
import { Image } from "react-native";
import type { Photo } from "@/lib/device/camera";
import { files } from "@/lib/device/files";
import { newId } from "@/lib/device/ids";
import { readPixels, renderJpeg, type Size } from "@/lib/device/image-editor";
import { storage } from "@/lib/device/storage";
import { discardTemporary } from "@/lib/device/temporary-files";
import { draftFolder } from "@/lib/store/device-users";
import { addDocument, getDocuments } from "@/lib/store/documents";
import { createUserStore } from "@/lib/store/user-store";
import { decode, encode, userKeys } from "@/lib/sync/layout";
import { Refusal } from "@/lib/sync/refusal";
import { planImage, WHOLE_PICTURE, type Framing } from "./framing";
import { joinPages } from "./join-pages";
import { copySize, inspectPhoto, type Flaw } from "./photo";

/** Keeps the PDF well under the limit on a file's size. */
export const MAX_DRAFT_PAGES = 10;

/** `file` is the photo as it was taken. The framing is applied only when the receipt is saved. */
export type Page = { file: string; width: number; height: number; framing: Framing; flaw?: Flaw | null };

/** `id` is that of the document it will become, which makes saving it twice harmless. */
export type Draft = { userId: string; id: string; pages: Page[] };

/** Null until it is loaded. With no receipt under way, it has no pages. */
export const useDraft = createUserStore<{ draft: Draft | null }>({ draft: null });

const keyOf = (userId: string) => `${userKeys(userId)}draft`;

const emptyDraft = (userId: string): Draft => ({ userId, id: newId(), pages: [] });

const write = (draft: Draft) => storage.set(keyOf(draft.userId), encode(draft));

/** A photo that cannot be measured still becomes a page, which the user can retake or remove. */
const measure = (uri: string) =>
  new Promise<Size>((resolve) =>
    Image.getSize(
      uri,
      (width, height) => resolve({ width, height }),
      () => resolve({ width: 3, height: 4 }),
    ),
  );

/** Makes a draft whose record is garbled again from its photos, in the order taken. Only the framing is lost. */
async function rebuildDraft(userId: string) {
  const draft = emptyDraft(userId);
  const photos = await files.list(draftFolder(userId));
  for (const { name } of photos.sort((a, b) => a.modifiedAt - b.modifiedAt)) {
    const file = `${draftFolder(userId)}/${name}`;
    const uri = await files.uri(file);
    if (uri) draft.pages.push({ file, ...(await measure(uri)), framing: WHOLE_PICTURE });
  }
  await write(draft);
  return draft;
}

export async function loadDraft(userId: string) {
  const stored = await storage.get(keyOf(userId));
  const draft = stored === null ? emptyDraft(userId) : (decode<Draft>(stored) ?? (await rebuildDraft(userId)));
  if (useDraft.getState().draft?.userId === userId) return;
  // The app was killed between saving the document and clearing its draft.
  if (getDocuments().some(({ id }) => id === draft.id)) return discardDraft(userId);
  useDraft.setState({ draft });
}

export async function discardDraft(userId: string) {
  await storage.remove([keyOf(userId)]);
  await files.remove(draftFolder(userId));
  useDraft.setState({ draft: emptyDraft(userId) });
}

async function showPages(draft: Draft, pages: Page[]) {
  await write({ ...draft, pages });
  useDraft.setState({ draft: { ...draft, pages } });
}

/** Puts `replacements` in the place of the page at `index`, and then removes that page's photo. */
async function splicePage(draft: Draft, index: number, ...replacements: Page[]) {
  await showPages(draft, draft.pages.toSpliced(index, 1, ...replacements));
  const replaced = draft.pages[index];
  if (replaced) await files.remove(replaced.file);
}

async function uriOf(page: Page) {
  const uri = await files.uri(page.file);
  if (!uri) throw new Refusal("file_missing");
  return uri;
}

async function inspected(page: Page): Promise<Page> {
  const { crop, flaw } = inspectPhoto(await readPixels(await uriOf(page), copySize));
  return { ...page, framing: { turns: 0, crop }, flaw };
}

/** Makes the photo the page at `index`: a retake, or with an index past the end, a new page. */
export async function keepPhoto(draft: Draft, index: number, { uri, width, height }: Photo) {
  const taken = { file: `${draftFolder(draft.userId)}/${newId()}.jpg`, width, height, framing: WHOLE_PICTURE };
  await files.save(taken.file, uri).finally(() => discardTemporary(uri));
  await write({ ...draft, pages: draft.pages.toSpliced(index, 1, taken) });
  // The photo is safe by now, and one that cannot be inspected is only left whole.
  const page = await inspected(taken).catch(() => taken);
  await splicePage(draft, index, page);
  renderAhead(page);
}

export const removePage = (draft: Draft, index: number) => splicePage(draft, index);

export const movePage = (draft: Draft, from: number, to: number) =>
  showPages(draft, draft.pages.toSpliced(from, 1).toSpliced(to, 0, ...draft.pages.slice(from, from + 1)));

/** Shows at once, so that a dragged corner does not jump back while the record is written. */
export function framePage(draft: Draft, index: number, framing: Framing) {
  const framed = { ...draft, pages: draft.pages.map((page, at) => (at === index ? { ...page, framing } : page)) };
  useDraft.setState({ draft: framed });
  return write(framed);
}

/** A change of framing makes a new page object, so an entry is never stale. */
const rendered = new WeakMap<Page, Promise<Uint8Array>>();

const render = async (page: Page) => renderJpeg(await uriOf(page), (size) => planImage(size, page.framing));

/** Starts on a page while the user is still looking at it, so that Save has only to write. */
export function renderAhead(page: Page) {
  if (rendered.has(page)) return;
  const jpeg = render(page);
  rendered.set(page, jpeg);
  jpeg.catch(() => rendered.delete(page));
}

/** Saves one page as a JPEG and several as a PDF. If it fails, the draft stays as it was. */
export async function saveDraft({ userId, id, pages }: Draft) {
  const jpegs: Uint8Array[] = [];
  // One at a time, for the memory that each takes.
  for (const page of pages) jpegs.push(await (rendered.get(page) ?? render(page)));
  const file = jpegs.length === 1 && jpegs[0] ? jpegs[0] : await joinPages(jpegs);
  await addDocument({ id, file, source: "camera" });
  // The receipt is safe by now, and `loadDraft` clears whatever a failure here leaves.
  await discardDraft(userId).catch(() => useDraft.setState({ draft: emptyDraft(userId) }));
  return id;
}
