import { Directory, File, Paths } from "expo-file-system";
import { PDFDocument } from "pdf-lib";
import { cacheFile, empty, pass, setUpPhone, storedText } from "../outbox/phone";

// Stands in for the native editor: it copies the photo, and notes what it was asked to do.
const mockEdits = [];
jest.mock("expo-image-manipulator", () => {
  const { File, Paths } = require("expo-file-system");
  const manipulate = (source) => {
    const uri = source.uri ?? source;
    const note = (step) => (options) => (mockEdits.push([step, options]), editor);
    async function saveAsync() {
      const saved = new File(Paths.cache, `edited-${Math.random()}.jpg`);
      await new File(uri).copy(saved);
      return { uri: saved.uri };
    }
    const renderAsync = async () => ({ uri, width: 3000, height: 4000, saveAsync, release() {} });
    const editor = { crop: note("crop"), resize: note("resize"), rotate: note("rotate"), renderAsync, release() {} };
    return editor;
  };
  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: "jpeg" } };
});

const phone = setUpPhone();

/** The header of a JPEG that is 100 pixels wide, told from others by its height. */
const jpeg = (height) => Uint8Array.of(0xff, 0xd8, 0xff, 0xc0, 0, 17, 8, 0, height, 0, 100, 3);

const drafts = () => require("@/lib/capture/draft");
const draft = () => drafts().useDraft.getState().draft;
const open = () => drafts().loadDraft(phone.app.session().user.id);
const shoot = (height, index = draft().pages.length) =>
  drafts().keepPhoto(draft(), index, { uri: cacheFile("shot.jpg", jpeg(height)), width: 3000, height: 4000 });
const uploaded = (id) => phone.server.account().files.get(id);
const draftFiles = () => phone.app.files.list(`users/${phone.app.session().user.id}/draft`);

async function save() {
  const id = await drafts().saveDraft(draft());
  await pass();
  return id;
}

async function restart() {
  await phone.launch();
  await open();
}

async function pageHeights(id) {
  const pdf = await PDFDocument.load(uploaded(id));
  return pdf.getPages().map((page) => Math.round((page.getHeight() / page.getWidth()) * 100));
}

beforeEach(open);

it("sends a cropped photo whose cache was emptied while the phone was offline", async () => {
  await phone.setNetwork(false);
  await shoot(11);
  await drafts().framePage(draft(), 0, { turns: 0, crop: { left: 0.25, top: 0, right: 0.5, bottom: 1 } });
  empty(Paths.cache);
  const id = await save();
  expect(phone.app.document(id).status).toBe("queued");
  empty(Paths.cache);

  await phone.setNetwork(true);
  expect(uploaded(id)).toEqual(jpeg(11));
  expect(mockEdits).toContainEqual(["crop", { originX: 750, originY: 0, width: 750, height: 4000 }]);
});

it("joins pages in the order that they were moved to, also after a kill", async () => {
  for (const height of [11, 22, 33]) await shoot(height);
  await drafts().movePage(draft(), 2, 0);
  await restart();
  expect(await pageHeights(await save())).toEqual([33, 11, 22]);
});

it("leaves nothing in the cache or the draft", async () => {
  await shoot(11);
  await save();
  expect(new Directory(Paths.cache).list()).toEqual([]);
  expect(await draftFiles()).toEqual([]);
  expect(draft().pages).toEqual([]);
});

it("stores no full path, since iOS moves the app's folder at each update", async () => {
  await shoot(11);
  expect(storedText()).toContain("/draft/");
  expect(storedText()).not.toContain("file:");
});

it("gives each receipt of a quick batch its own photo", async () => {
  const ids = [];
  for (const height of [11, 22, 33]) {
    await shoot(height);
    ids.push(await save());
  }
  expect(ids.map(uploaded)).toEqual([jpeg(11), jpeg(22), jpeg(33)]);
});

it("joins pages into one PDF, in order, across a kill after each", async () => {
  for (const height of [110, 120, 130]) {
    await shoot(height);
    await restart();
  }
  const id = await save();
  expect(phone.server.documents()).toMatchObject([{ id, mimeType: "application/pdf", source: "camera" }]);
  expect(await pageHeights(id)).toEqual([110, 120, 130]);
});

it("keeps a crop and a turn across a kill", async () => {
  await shoot(11);
  await drafts().framePage(draft(), 0, { turns: 3, crop: { left: 0, top: 0, right: 1, bottom: 1 } });
  await restart();
  await save();
  expect(mockEdits.at(-1)).toEqual(["rotate", 270]);
});

it("retakes and removes one page, and deletes the photos that they replace", async () => {
  for (const height of [110, 120, 130]) await shoot(height);
  await shoot(125, 1);
  await drafts().removePage(draft(), 0);
  expect(await draftFiles()).toHaveLength(2);
  expect(await pageHeights(await save())).toEqual([125, 130]);
});

it("keeps the pages when the disk is full, and saves them later", async () => {
  await shoot(110);
  await shoot(120);
  await pass();
  jest.spyOn(File.prototype, "write").mockImplementationOnce(() => {
    throw new Error("No space left on device");
  });
  await expect(save()).rejects.toMatchObject({ code: "disk_full" });
  await restart();
  expect(await pageHeights(await save())).toEqual([110, 120]);
});

it("says so when a photo has gone missing, and saves no receipt without it", async () => {
  await shoot(11);
  await restart();
  await phone.app.files.remove(draft().pages[0].file);
  await expect(save()).rejects.toMatchObject({ code: "file_missing" });
  expect(phone.app.getDocuments()).toEqual([]);
});

it("does not offer a saved receipt again when its draft was not cleared", async () => {
  await shoot(11);
  phone.storage.multiRemove.mockRejectedValueOnce(new Error("Killed"));
  await save();
  await restart();
  expect(draft().pages).toEqual([]);
  await shoot(22);
  await save();
  expect(phone.server.documents()).toHaveLength(2);
});

it("does not take an unreadable draft for an empty one", async () => {
  await shoot(11);
  await phone.launch();
  await pass();
  phone.storage.getItem.mockRejectedValueOnce(new Error("Database is locked"));
  await expect(open()).rejects.toThrow();
  await open();
  expect(draft().pages).toHaveLength(1);
});

it("offers the photos again when the draft's record is garbled", async () => {
  for (const height of [110, 120]) await shoot(height);
  await phone.storage.setItem(`user/${phone.app.session().user.id}/draft`, '{"format":1,"val');
  await phone.launch();
  require("react-native").Image.getSize = (_, found) => found(3000, 4000);
  await open();
  expect(draft().pages[0]).toMatchObject({ width: 3000, height: 4000 });
  expect(await pageHeights(await save())).toEqual([110, 120]);
});

it("keeps a draft for its own user", async () => {
  await shoot(11);
  await phone.app.signOut();
  await phone.signIn("ben@example.com");
  await open();
  expect(draft().pages).toEqual([]);
  await phone.app.signOut();
  await phone.signIn();
  await open();
  expect(draft().pages).toHaveLength(1);
});
