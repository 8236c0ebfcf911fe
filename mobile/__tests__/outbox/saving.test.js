import { MAX_FILE_BYTES } from "@tax-receipts/core";
import { Directory, File, Paths } from "expo-file-system";
import { cacheFile, empty, pass, photo, setUpPhone, storedText } from "./phone";

const phone = setUpPhone();
const text = (content) => Uint8Array.from(Buffer.from(content, "latin1"));
const uploaded = (id) => [...phone.server.account().files.get(id)];
const originals = () => phone.app.files.list(`users/${phone.app.session().user.id}/originals`);
const documentKeys = async () => (await phone.storage.getAllKeys()).filter((key) => key.includes("/document/"));

describe("a captured file", () => {
  beforeEach(() => phone.setNetwork(false));

  it("outlives the cache that the camera wrote it to", async () => {
    const id = await phone.capture(cacheFile("crop.jpg", photo(7)));
    expect(phone.app.document(id).status).toBe("queued");
    empty(Paths.cache);
    await phone.setNetwork(true);
    expect(uploaded(id)).toEqual([...photo(7)]);
  });

  it("is found after an update moves the documents folder", async () => {
    const id = await phone.capture(photo(7));
    const name = `users/${phone.app.session().user.id}/originals/${id}.jpg`;
    const moved = new Directory(Paths.cache, "new-container");
    new File(moved, name).parentDirectory.create({ intermediates: true });
    await new File(Paths.document, name).move(new File(moved, name));
    jest.spyOn(Paths, "document", "get").mockReturnValue(moved);
    await phone.launch();
    await phone.setNetwork(true);
    expect(uploaded(id)).toEqual([...photo(7)]);
  });

  it("is named by its id and typed by its bytes", async () => {
    const pdf = await phone.capture(text("%PDF-1.7"), { fileName: "Tax Invoice #12 50%.pdf" });
    const heic = await phone.capture(text("\0\0\0\x18ftypheic"), { fileName: "a.jpg" });
    expect((await originals()).map(({ name }) => name).sort()).toEqual([`${pdf}.pdf`, `${heic}.heic`].sort());
    await phone.setNetwork(true);
    expect(phone.server.documents()).toMatchObject([
      { fileName: "Tax Invoice #12 50%.pdf", status: "uploaded" },
      { mimeType: "image/heic", status: "uploaded" },
    ]);
  });

  it("keeps its own picture in a quick batch", async () => {
    const ids = await Promise.all([11, 22, 33].map((mark) => phone.capture(photo(mark))));
    const uris = await Promise.all(ids.map((id) => phone.app.originalUri(phone.app.document(id))));
    expect(uris.map((uri) => new File(uri).bytesSync().at(-1))).toEqual([11, 22, 33]);
  });

  it("is one document when added twice under one id, and two when captured twice", async () => {
    const id = await phone.capture();
    await phone.capture(photo(), { id });
    expect(phone.app.getDocuments()).toHaveLength(1);
    await phone.capture();
    expect(phone.app.getDocuments()).toHaveLength(2);
  });

  it.each([
    ["file_empty", () => cacheFile("empty.pdf", new Uint8Array())],
    ["file_too_large", () => photo(0, MAX_FILE_BYTES + 1)],
    ["file_unsupported", () => text("Dear Ana")],
    ["file_unreadable", () => "file:///mock/cache/lapsed.pdf"],
  ])("is refused as %s, leaving nothing", async (code, file) => {
    await expect(phone.capture(file())).rejects.toMatchObject({ code });
    expect(phone.app.getDocuments()).toEqual([]);
    expect(await originals()).toEqual([]);
  });

  it.each([
    ["file_unreadable", 1e9],
    ["disk_full", 1000],
  ])("is refused as %s when the copy fails with %d bytes free", async (code, free) => {
    jest.spyOn(Paths, "availableDiskSpace", "get").mockReturnValue(free);
    jest.spyOn(File.prototype, "copy").mockRejectedValue(new Error("copy failed"));
    await expect(phone.capture(cacheFile("shared.jpg", photo()))).rejects.toMatchObject({ code });
  });

  it("is refused when its record cannot be written, and does not turn up later", async () => {
    phone.storage.multiSet.mockRejectedValueOnce(new Error("database or disk is full"));
    await expect(phone.capture()).rejects.toMatchObject({ code: "disk_full" });
    await phone.launch();
    expect(phone.app.getDocuments()).toEqual([]);
  });

  it("is adopted when the app was killed before its record was written, as soon as there is room", async () => {
    phone.storage.multiSet.mockReturnValueOnce(new Promise(() => {}));
    void phone.capture(photo(7));
    await pass();
    phone.storage.multiSet.mockRejectedValueOnce(new Error("database or disk is full"));
    await phone.launch();
    await phone.setNetwork(true);
    expect(phone.server.documents().map(({ id }) => uploaded(id))).toEqual([[...photo(7)]]);
  });

  it("fails visibly when it has gone missing", async () => {
    await phone.capture();
    empty(Paths.document);
    await phone.setNetwork(true);
    expect(phone.app.waiting()).toMatchObject([{ what: "upload", why: "file_missing" }]);
  });
});

describe("local records", () => {
  it("hold no file bytes, and nothing that a document's detail adds", async () => {
    await phone.app.getDocumentDetail(await phone.capture());
    await phone.setNetwork(false);
    for (let mark = 0; mark < 5; mark++) await phone.capture(photo(mark, 4_000_000));
    await phone.launch();
    expect(phone.app.waiting()).toHaveLength(5);
    expect(storedText().length).toBeLessThan(10_000);
    expect(storedText()).not.toContain("TAX INVOICE");
  });

  it("are one small key for each of 1,500 documents, and an edit writes only its own", async () => {
    const [{ id }] = Array.from({ length: 1500 }, () => phone.server.mail());
    await phone.app.refresh();
    await phone.setNetwork(false);
    await phone.launch();
    expect(phone.app.getDocuments()).toHaveLength(1500);
    const stored = await phone.storage.multiGet(await documentKeys());
    expect(Math.max(...stored.map(([, value]) => value.length))).toBeLessThan(2000);

    const before = new Set(phone.app.getDocuments());
    phone.storage.multiSet.mockClear();
    await phone.app.editDocument(id, { merchant: "Scrubs & Co" });
    expect(phone.storage.multiSet.mock.calls).toEqual([[[[expect.stringContaining(id), expect.any(String)]]]]);
    expect(phone.app.getDocuments().filter((document) => !before.has(document))).toMatchObject([{ id }]);
  });

  it("never hold a TFN, wherever it is typed", async () => {
    await phone.app.saveTfn("876 543 210");
    await phone.setNetwork(false);
    await expect(phone.app.saveTfn("876 543 210")).rejects.toMatchObject({ code: "offline" });
    const id = await phone.capture(photo(), { fileName: "876 543 210.jpg" });
    const lineItems = [{ id, description: "ref 876543210", amountCents: 100, quantity: 1 }];
    await phone.app.editDocument(id, { merchant: "TFN 876-543-210", lineItems });
    await phone.app.addDeduction({ documentId: id, category: "D5", workUsePct: 100, label: "876 543 210" });
    expect(storedText()).not.toMatch(/876\D?543\D?210/);
    expect(phone.app.useAccount.getState().profile.tfnLast3).toBe("210");
  });

  it("stay as they were when an edit cannot be written", async () => {
    const id = await phone.capture();
    phone.storage.multiSet.mockRejectedValueOnce(new Error("database or disk is full"));
    await expect(phone.app.editDocument(id, { merchant: "Lost" })).rejects.toMatchObject({ code: "disk_full" });
    expect(phone.app.document(id).merchant).toBeNull();
  });

  it("open as the first release wrote them", async () => {
    await phone.setNetwork(false);
    const record = require("./format-1.json");
    const { id } = record.value.document;
    await phone.storage.setItem(`user/${phone.app.session().user.id}/document/${id}`, JSON.stringify(record));
    await phone.launch();
    expect(phone.app.document(id)).toMatchObject({ merchant: "Scrubs & Co", deductions: [{ deductibleCents: 6000 }] });
  });
});

describe("loading", () => {
  let id;
  beforeEach(async () => {
    await phone.setNetwork(false);
    id = await phone.capture();
  });

  it.each(["getItem", "getAllKeys", "multiGet"])("does not take a failed %s for an empty phone", async (method) => {
    const before = storedText();
    phone.storage[method].mockRejectedValueOnce(new Error("Row too big"));
    await phone.launch();
    expect(phone.app.session().phase).toBe("unreadable");
    expect(storedText()).toBe(before);
    await phone.app.start();
    expect(phone.app.getDocuments()).toMatchObject([{ id }]);
  });

  it("writes nothing until it has finished", async () => {
    const keys = await phone.storage.getAllKeys();
    const before = storedText();
    phone.storage.getAllKeys.mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 500, keys)));
    void phone.launch();
    await pass(250);
    await expect(phone.capture()).rejects.toMatchObject({ code: "signed_out" });
    expect(storedText()).toBe(before);
    await pass(250);
    expect(phone.app.getDocuments()).toMatchObject([{ id }]);
  });

  it("leaves a later release's records alone", async () => {
    const [key] = await documentKeys();
    await phone.storage.setItem(key, '{"format":2}');
    await phone.launch();
    expect(phone.app.session().phase).toBe("unreadable");
    expect(await phone.storage.getItem(key)).toBe('{"format":2}');
  });

  it("mends garbled records from the files and the server", async () => {
    const mailed = phone.server.mail();
    phone.server.intercept(/^POST/, () => Promise.reject(new Error("Network Error")));
    await phone.app.refresh();
    await phone.storage.multiSet((await documentKeys()).map((key) => [key, '{"format":1,"val']));
    phone.server.gate = null;
    await phone.launch();
    await pass();
    expect(phone.app.document(mailed.id).merchant).toBe("Ward Supplies");
    expect(phone.app.document(id).status).toBe("uploaded");
  });
});
