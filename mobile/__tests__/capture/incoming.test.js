import { Directory, File, Paths } from "expo-file-system";
import { cacheFile, pass, photo, setUpPhone, storedText } from "../outbox/phone";

// Stands in for the native share module. `pending` is what it answers when asked, and `link` what opened the app.
const mockNative = { platform: "android", pending: null, link: null, listeners: {} };
jest.mock("expo-share-intent", () => ({
  getShareExtensionKey: () => "taxreceiptsShareKey",
  ShareIntentModule: {
    addListener: (event, listener) => void (mockNative.listeners[event] = listener),
    getShareIntent: jest.fn(async () => {
      const value = mockNative.pending;
      if (value instanceof Error) throw value;
      mockNative.pending = null;
      if (value) mockNative.listeners.onChange({ value });
    }),
    clearShareIntent: () => void (mockNative.pending = null),
  },
}));
jest.mock("expo-linking", () => ({
  getLinkingURL: () => mockNative.link,
  addEventListener: (event, listener) => void (mockNative.listeners[event] = listener),
}));

const phone = setUpPhone();

const ascii = (text) => Uint8Array.from(text, (character) => character.charCodeAt(0));
const pdf = (text = "") => ascii(`%PDF-1.7\n${text}`);
const incoming = () => require("@/lib/capture/incoming");
const sheet = () => incoming().useIncoming.getState();
const uploads = () => [...phone.server.account().files.values()];

/** A file that belongs to another app. */
function elsewhere(name, bytes) {
  const file = new File(Paths.bundle, name);
  file.write(bytes);
  return file;
}

async function startListening() {
  require("react-native").Platform.OS = mockNative.platform;
  await incoming().restoreShares();
  require("@/lib/device/share-in").listenForShares(incoming().receiveShares);
  await pass();
}

async function confirm() {
  const ids = await incoming().confirmShares();
  await pass();
  return ids;
}

async function pick(...files) {
  const picked = files.map(([name, bytes], index) => ({ name, uri: cacheFile(`pick${index}`, bytes), size: null }));
  const ids = await incoming().addPickedFiles(picked);
  await pass();
  return ids.map(phone.app.document);
}

/** As the library reports it, with its copy in our cache under the sender's name. */
function androidFile(fileName, bytes) {
  const filePath = decodeURIComponent(cacheFile(fileName, bytes)).replace("file://", "");
  return {
    contentUri: elsewhere(`content${Math.random()}`, bytes).uri,
    filePath,
    fileName,
    fileSize: `${bytes.length}`,
  };
}

describe("import", () => {
  it("takes any name, and finds the type from the bytes", async () => {
    const documents = await pick(["Tax Invoice #12 50%.pdf", pdf()], ["a.jpg", ascii("\0\0\0\x18ftypheic\0\0\0\0")]);
    expect(documents).toMatchObject([
      { fileName: "Tax Invoice #12 50%.pdf", mimeType: "application/pdf", status: "uploaded" },
      { fileName: "a.jpg", mimeType: "image/heic", status: "uploaded" },
    ]);
    expect(new Directory(Paths.cache).list()).toEqual([]);
  });

  it("names each refusal, and takes the rest", async () => {
    const documents = await pick(
      ["empty.pdf", new Uint8Array()],
      ["huge.jpg", photo(0, 20 * 1024 * 1024 + 1)],
      ["good.pdf", pdf()],
      ["notes.pdf", ascii("Just some notes")],
    );
    expect(documents).toMatchObject([{ fileName: "good.pdf" }]);
    expect(sheet().refused.map(({ name, message }) => `${name}: ${message}`)).toEqual([
      "empty.pdf: This file is empty.",
      "huge.jpg: This file is over the 20 MB limit.",
      "notes.pdf: This file is not a JPEG, PNG, HEIC or PDF.",
    ]);
  });
});

describe("a share on Android", () => {
  beforeEach(() => void (mockNative.platform = "android"));

  it("is copied at a cold start while signed out, outlives its source and a kill, and waits to be confirmed", async () => {
    await phone.app.signOut();
    await phone.launch();
    const file = androidFile("Tax Invoice #12 50%.pdf", pdf("one"));
    mockNative.pending = { files: [file, { first: "type", second: "file" }] };
    await startListening();
    new File(file.contentUri).delete();
    expect(new Directory(Paths.cache).list()).toEqual([]);

    await phone.launch();
    await startListening();
    await phone.signIn();
    expect(phone.app.getDocuments()).toEqual([]);
    await confirm();
    expect(phone.server.documents()).toMatchObject([{ source: "share", fileName: "Tax Invoice #12 50%.pdf" }]);
    expect(uploads()).toEqual([pdf("one")]);
    expect(await phone.app.files.list("shares")).toEqual([]);
  });

  it("waits for the user who was signed in when it came, and is not offered to the next", async () => {
    mockNative.pending = { files: [androidFile("mine.pdf", pdf("one"))] };
    await startListening();
    await phone.app.signOut({ erase: true });
    await phone.signIn("ben@example.com");
    await incoming().restoreShares();
    expect([sheet().shares, await confirm()]).toEqual([[], []]);

    await phone.app.signOut();
    await phone.signIn();
    await incoming().restoreShares();
    await confirm();
    expect(uploads()).toEqual([pdf("one")]);
  });

  it("uses the library's copy when the sender's permission has already lapsed", async () => {
    mockNative.pending = { files: [{ ...androidFile("a.pdf", pdf()), contentUri: "content://mail/lapsed" }] };
    await startListening();
    expect(sheet()).toMatchObject({ shares: [{ name: "a.pdf" }], refused: [] });
  });

  it("keeps two files of one name apart", async () => {
    mockNative.pending = { files: [androidFile("invoice.pdf", pdf("one")), androidFile("invoice.pdf", pdf("two"))] };
    await startListening();
    await confirm();
    expect(uploads()).toEqual([pdf("one"), pdf("two")]);
  });

  it("never deletes the user's own file", async () => {
    const original = elsewhere("mine.pdf", pdf());
    mockNative.pending = { files: [{ contentUri: original.uri, filePath: original.uri.replace("file://", "") }] };
    await startListening();
    expect(await confirm()).toHaveLength(1);
    expect(original.exists).toBe(true);
  });

  it.each([
    ["copy", () => ({ files: [{ contentUri: "content://mail/denied", filePath: null }] })],
    ["query", () => new Error("Permission Denial")],
  ])("offers Import PDF when the %s is denied", async (_, answer) => {
    mockNative.pending = answer();
    await startListening();
    expect(sheet()).toMatchObject({ shares: [], refused: [{ message: expect.stringContaining("Import PDF") }] });
    // Otherwise it would be refused again at each foreground.
    expect(mockNative.pending).toBeNull();
  });

  it("keeps the other files when one is listed by its address alone", async () => {
    mockNative.pending = { files: [{ contentUri: "content://mail/denied" }, androidFile("a.pdf", pdf())] };
    await startListening();
    expect(sheet()).toMatchObject({ shares: [{ name: "a.pdf" }], refused: [{ code: "file_unreadable" }] });
  });

  it("stores no TFN from a file's name", async () => {
    mockNative.pending = { files: [androidFile("TFN 876 543 210 statement.pdf", pdf())] };
    await startListening();
    expect(storedText()).toContain("statement.pdf");
    expect(storedText()).not.toContain("876 543");
  });

  it("leaves nothing when it is declined, or is of the wrong type", async () => {
    mockNative.pending = { files: [androidFile("a.pdf", pdf()), androidFile("b.pdf", ascii("Just some notes"))] };
    await startListening();
    expect(sheet()).toMatchObject({ shares: [{ name: "a.pdf" }], refused: [{ code: "file_unsupported" }] });
    await incoming().declineShares();
    expect(await phone.app.files.list("shares")).toEqual([]);
    expect(storedText()).not.toContain("a.pdf");
  });

  it("stays on offer when saving fails, and is added once", async () => {
    mockNative.pending = { files: [androidFile("a.pdf", pdf())] };
    await startListening();
    phone.storage.multiRemove.mockRejectedValueOnce(new Error("Killed"));
    await confirm();
    expect(sheet().shares).toHaveLength(1);
    await confirm();
    expect(sheet()).toEqual({ shares: [], refused: [] });
    expect(phone.server.documents()).toHaveLength(1);
  });
});

describe("a share on iOS", () => {
  const group = new Directory(Paths.bundle, "AppGroup");

  /** Does what the extension does, and gives the link with which it opens the app. */
  function shareFromExtension(...notCopied) {
    const { uri } = elsewhere("AppGroup/6F1C2A9E-0B7D-4E55-9A31-5C8E7D2F4B10.shared", pdf());
    mockNative.pending = JSON.stringify({
      type: "file",
      files: [...notCopied, { path: uri, fileName: "Invoice.pdf" }],
    });
    return "taxreceipts://dataUrl=taxreceiptsShareKey?nonce=1#file";
  }

  beforeEach(() => {
    Object.assign(mockNative, { platform: "ios", link: null });
    group.create({ idempotent: true });
    jest.spyOn(Paths, "appleSharedContainers", "get").mockReturnValue({ group });
  });

  it("is taken once however often it is announced, and leaves the App Group", async () => {
    mockNative.link = shareFromExtension();
    await startListening();
    await mockNative.listeners.url({ url: mockNative.link });
    expect(sheet()).toMatchObject({ shares: [{ name: "Invoice.pdf" }], refused: [] });
    expect(group.list()).toEqual([]);
  });

  it("is taken by an open app, which names a file that the extension could not copy", async () => {
    await startListening();
    const path = new File(group, "0A1C2A9E-0B7D-4E55-9A31-5C8E7D2F4B10.shared").uri;
    await mockNative.listeners.url({ url: shareFromExtension({ path, fileName: "In the cloud.pdf" }) });
    expect(sheet().refused).toMatchObject([{ name: "In the cloud.pdf", code: "file_unreadable" }]);
    await confirm();
    expect(uploads()).toEqual([pdf()]);
  });

  it("comes again when the app was killed while copying it, with no guess at the link", async () => {
    mockNative.link = shareFromExtension();
    jest.spyOn(File.prototype, "copy").mockReturnValueOnce(new Promise(() => {}));
    await startListening();

    mockNative.link = null;
    await phone.launch();
    require("@/lib/device/temporary-files").sweepTemporary();
    await startListening();
    await confirm();
    expect(uploads()).toEqual([pdf()]);
    expect(require("expo-share-intent").ShareIntentModule.getShareIntent).not.toHaveBeenCalled();
  });

  it("opens the app with a link that leads to no missing page", () => {
    const { redirectSystemPath } = require("@/app/+native-intent");
    const path = "taxreceipts://dataUrl=taxreceiptsShareKey?nonce=1#file";
    expect(redirectSystemPath({ path, initial: true })).toBe("/");
    expect(redirectSystemPath({ path, initial: false })).toBeNull();
    expect(redirectSystemPath({ path: "taxreceipts://sign-in", initial: false })).toBe("taxreceipts://sign-in");
  });
});

it("shares a file out under a safe name, and sweeps the copy at the next start", async () => {
  const shareAsync = jest.fn();
  jest.doMock("expo-sharing", () => ({ shareAsync }));
  const original = elsewhere("original.pdf", pdf());
  await require("@/lib/device/share-out").shareFile({
    name: "../Café A/B.pdf",
    mimeType: "application/pdf",
    uri: original.uri,
  });
  const copy = new File(shareAsync.mock.calls[0][0]);
  expect(copy.name).toBe(".._Café A_B.pdf");
  expect(await copy.bytes()).toEqual(pdf());

  require("@/lib/device/temporary-files").sweepTemporary();
  expect([copy.exists, original.exists]).toEqual([false, true]);
});
