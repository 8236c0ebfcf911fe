import { sydneyDate } from "@tax-receipts/core";
import sharp from "sharp";
import { expect, onTestFinished, test, vi } from "vitest";
import { Outage } from "../../src/services/outage";
import { addDocket, makePdf, receiptRows } from "../reading/draw";
import { isSettled, until } from "../support/client";
import { printed } from "../support/invoices";
import { useServer } from "../support/server";

const server = useServer();

function invoiceRows(number, cents) {
  const rows = receiptRows({ date: printed(sydneyDate()), items: [["Safety boots", cents]] });
  return rows.with(2, [`TAX INVOICE ${number}`]);
}

const TERMS = [["Terms"], ["Thank you for your business"]];
const PAGES = [invoiceRows(3101, 11_000), invoiceRows(3102, 22_000), TERMS, invoiceRows(3103, 22_000)];
const bundle = await makePdf((pdf) => PAGES.forEach((rows) => addDocket(pdf, rows)));

const THREE = [
  { totalCents: 11_000, pageRange: { first: 1, last: 1 }, pageCount: 1, duplicateOf: null },
  { totalCents: 22_000, pageRange: { first: 2, last: 3 }, pageCount: 2, duplicateOf: null },
  { totalCents: 22_000, pageRange: { first: 4, last: 4 }, pageCount: 1, duplicateOf: null },
];

async function settledParts(user) {
  await until(async () => (await user.documents()).every(isSettled));
  return (await user.documents()).sort((a, b) => a.pageRange.first - b.pageRange.first);
}

function spyOnPut() {
  const { storage } = server.context();
  const { put } = storage;
  const spy = vi.spyOn(storage, "put");
  onTestFinished(() => spy.mockRestore());
  return { put, spy };
}

test("each invoice becomes a document with its own copy of the file, and previews its own pages", async () => {
  const user = await server.newUser();
  const id = await user.upload(bundle);
  const parts = await settledParts(user);
  expect(parts).toMatchObject(THREE);
  expect(parts[0].id).toBe(id);

  await user.must("DELETE", `/documents/${id}`);
  const { previewUrl, rawText } = await user.document(parts[1].id);
  expect(rawText).not.toMatch(/3101|3103/);
  expect((await user.download(parts[1].id)).equals(bundle)).toBe(true);
  const terms = await user.call("GET", `${previewUrl}&page=2&width=260`);
  expect((await sharp(terms.bytes).metadata()).height).toBe(75);
  expect((await user.call("GET", `${previewUrl}&page=3`)).status).toBe(422);
});

test("the same file again gives a duplicate of each", async () => {
  const user = await server.newUser();
  await user.upload(bundle);
  const originals = (await settledParts(user)).map(({ id }) => id);
  await user.upload(bundle);
  const copies = (await settledParts(user)).filter(({ id }) => !originals.includes(id));
  expect(copies.map(({ duplicateOf }) => duplicateOf)).toEqual(originals);
});

test("a job that stops between two copies makes each document once", async () => {
  const user = await server.newUser();
  const { put, spy } = spyOnPut();
  spy.mockImplementationOnce(put).mockImplementationOnce(put).mockRejectedValueOnce(new Outage("Storage is away"));
  await user.upload(bundle);
  expect(await settledParts(user)).toMatchObject(THREE);
  expect(spy).toHaveBeenCalledTimes(5);
});

test("a file that is deleted while it is copied leaves nothing behind", async () => {
  const user = await server.newUser();
  const { put, spy } = spyOnPut();
  const stored = [];
  spy.mockImplementationOnce(put).mockImplementation(async (key, bytes) => {
    const [first] = await user.documents();
    if (first) await user.must("DELETE", `/documents/${first.id}`);
    await put(key, bytes);
    stored.push(key);
  });
  await user.upload(bundle);
  await until(() => stored.length === 2);
  const { storage } = server.context();
  await until(async () => !(await storage.get(stored[0])) && !(await storage.get(stored[1])));
  expect(await user.documents()).toEqual([]);
});

test("a part that a phone sends back after a restore is read from its own pages", async () => {
  const user = await server.newUser();
  await user.upload(bundle, { pageRange: { first: 2, last: 3 } });
  expect(await settledParts(user)).toMatchObject([THREE[1]]);
});

test.each([0, 1])("a TFN in invoice %i is known to every document that holds the file", async (marked) => {
  const user = await server.newUser();
  const pages = PAGES.slice(0, 2).map((rows, index) => (index === marked ? [...rows, ["TFN 123 456 782"]] : rows));
  await user.upload(await makePdf((pdf) => pages.forEach((rows) => addDocket(pdf, rows))));
  expect(await settledParts(user)).toMatchObject([{ holdsTfn: true }, { holdsTfn: true }]);
});
