import { expect, test } from "vitest";
import { documentEditSchema, inspectFile, MASK, MAX_FILE_BYTES, tfnInputSchema } from "../src";

const problem = (schema, value) => schema.safeParse(value).error?.issues[0].message;

test.each(["123456782", "123 456 782", " 123-456-782 ", "123\u00a0456\u2013782", "１２３４５６７８２"])(
  "TFN %j",
  (tfn) => expect(tfnInputSchema.parse({ tfn })).toEqual({ tfn: "123456782" }),
);

test.each([
  ["123456789", /checksum/],
  ["000000000", /checksum/],
  ["12345678", /9 digits/],
  ["12345678x", /9 digits/],
])("TFN %j is refused", (tfn, message) => expect(problem(tfnInputSchema, { tfn })).toMatch(message));

test("an ABN is taken as printed, and checked", () => {
  expect(documentEditSchema.parse({ abn: "ABN: 51 824 753 556" })).toEqual({ abn: "51824753556" });
  expect(problem(documentEditSchema, { abn: "51 824 753 557" })).toMatch(/not a valid ABN/);
});

test.each([
  [{ totalCents: -1 }, /negative/],
  [{ totalCents: 100_000_000 }, /below \$1,000,000/],
  [{ docDate: "2026-02-30" }, /not a real date/],
  [{ docDate: "2999-01-01" }, /future/],
  [{ merchant: "x".repeat(201) }, /at most 200/],
])("the edit %j is refused", (edit, message) => expect(problem(documentEditSchema, edit)).toMatch(message));

test("typed text is masked and made storable as it is parsed", () => {
  const { merchant } = documentEditSchema.parse({ merchant: " Caf\0é 😀\ud83d 876 543 210 " });
  expect(merchant).toBe(`Café 😀 ${MASK}`);
});

test.each([
  ["\xff\xd8\xff\xe0", { mimeType: "image/jpeg" }],
  ["\x89PNG\r\n\x1a\n", { mimeType: "image/png" }],
  ["\0\0\0\x18ftypheic", { mimeType: "image/heic" }],
  ["\0\0\0\x18ftypmif1\0\0\0\0mif1heic", { mimeType: "image/heic" }],
  ["\xef\xbb\xbf\r\n%PDF-1.7", { mimeType: "application/pdf" }],
  ["\0\0\0\x18ftypavif\0\0\0\0mif1avif", { refusal: "file_unsupported" }],
  ["PK\x03\x04 a.pdf %PDF-1.7", { refusal: "file_unsupported" }],
  ["", { refusal: "file_empty" }],
])("a file that starts %j", (start, wanted) => {
  expect(inspectFile(Buffer.from(start, "latin1"), start.length)).toEqual(wanted);
});

test("a file may be 20 MB and no more", () => {
  const head = Buffer.from("%PDF-1.4");
  expect(inspectFile(head, MAX_FILE_BYTES)).toHaveProperty("mimeType");
  expect(inspectFile(head, MAX_FILE_BYTES + 1)).toEqual({ refusal: "file_too_large" });
});
