import { MAX_FILE_BYTES } from "@tax-receipts/core";
import fc from "fast-check";
import sharp from "sharp";
import { describe, expect, test } from "vitest";
import { chooseReceipts } from "../../src/services/inbox/choose";
import { LIMITS } from "../../src/services/inbox/limits";
import { unpackMail } from "../../src/services/inbox/unpack";
import { TODAY } from "../fields/printed";
import * as mails from "./mails";

const { artwork, compose, invoice, multipart, printed, withFiles, PERSON, RECEIPT_HTML, SHOP } = mails;
const pdf = await invoice();
const otherPdf = await invoice("45.00");

const unpack = async (raw) => unpackMail(await raw, { today: TODAY });

/** As they are sorted when no attachment can be read. choose.test.ts has the rest. */
async function partsOf(raw) {
  const { parts } = await unpack(raw);
  await chooseReceipts(parts, async () => null);
  return parts;
}
const outcomes = async (raw) => (await partsOf(raw)).map(({ kind, dropped }) => dropped ?? kind);
const keptBytes = async (raw) => (await partsOf(raw)).filter((part) => !part.dropped).map((part) => part.content.bytes);
const asAttachment = async (inner) =>
  multipart(
    "mixed",
    [
      ["Content-Type: text/plain", "See attached."],
      ["Content-Type: message/rfc822", await inner],
    ],
    `From: ${PERSON}\r\nSubject: FW: Your order`,
  );

describe("files", () => {
  test.each([
    "Content-Type: application/pdf\r\nContent-Disposition: inline; filename=a.pdf",
    "Content-Type: application/octet-stream",
    "Content-Type: image/png; name=logo.png\r\nContent-ID: <a>",
    "Content-Type: text/plain; charset=utf-8",
    "Content-Type: message/rfc822",
  ])("a PDF is known by its bytes under %j", async (headers) => {
    expect(await keptBytes(multipart("mixed", [[headers, pdf]]))).toEqual([pdf]);
  });

  test("the same file twice is kept once", async () => {
    expect(await outcomes(withFiles(pdf, otherPdf, pdf))).toEqual(["file", "file", "repeated", "covering_note"]);
  });

  test("bad parts are dropped with their reasons and cost the others nothing", async () => {
    const tooLarge = Buffer.concat([pdf, Buffer.alloc(MAX_FILE_BYTES)]);
    const encrypted = Buffer.from("300f06092a864886f70d010703a0023000", "hex");
    const badSignature = Buffer.from("308006092a864886f70d01070206092a864886f70d01070104ff", "hex");
    expect(await outcomes(withFiles(Buffer.from("PK\x03\x04"), tooLarge, encrypted, badSignature, pdf))).toEqual([
      ...["file_unsupported", "file_too_large", "encrypted", "file_unsupported"],
      ...["file", "covering_note"],
    ]);
  });

  test("with only unknown attachments the body is the receipt", async () => {
    const attachments = [{ filename: "ticket.pdf", content: "not a PDF" }];
    expect(await outcomes(compose({ html: RECEIPT_HTML, attachments }))).toEqual(["file_unsupported", "text"]);
  });

  test.each(["Invoice attached.", "Our invoice for $450.00 is attached."])(
    "%j beside a refused file is no receipt",
    async (text) => {
      const raw = compose({ text, attachments: [{ filename: "invoice.docx", content: "PK" }] });
      expect(await outcomes(raw)).toEqual(["file_unsupported", "covering_note"]);
    },
  );

  test("HTML that hides all its words past the limits leaves a note", async () => {
    const html = `${"<div>".repeat(20_000)}Total $5.00`;
    expect(await outcomes(multipart("mixed", [["Content-Type: text/html", html]]))).toEqual(["unreadable"]);
  });

  test("a mail's day is its Australian sender's own, and otherwise Sydney's", async () => {
    const dayOf = async (date) => (await unpack(Buffer.from(`From: ${SHOP}\nDate: ${date}\n\nHi`))).heading.date;
    expect(await dayOf("Mon, 30 Jun 2025 23:00:00 +0800")).toBe("2025-06-30");
    expect(await dayOf("Mon, 30 Jun 2025 15:00:00 +0000")).toBe("2025-07-01");
    expect(await dayOf("soon")).toBeUndefined();
  });

  test("an empty mail makes nothing, unless its subject holds an amount", async () => {
    expect(await outcomes(compose({ text: " " }))).toEqual([]);
    expect(await outcomes(compose({ text: " ", subject: "Parking $12.00" }))).toEqual(["text"]);
  });

  test("parts past the limit are reported once", async () => {
    const files = Array.from({ length: LIMITS.parts + 5 }, (_, index) => Buffer.from(`%PDF-1.4 ${index}`));
    expect((await outcomes(withFiles(...files))).slice(LIMITS.parts - 1)).toEqual([
      "file",
      "too_many",
      "covering_note",
    ]);
  });
});

describe("mail inside mail", () => {
  test("a nameless attached mail gives its PDF and names its own sender", async () => {
    const [part] = await partsOf(asAttachment(withFiles(pdf)));
    expect([part.content.bytes, part.from]).toEqual([pdf, SHOP]);
  });

  test("each of several attached mails gives a document, whatever it is declared as", async () => {
    const inner = [await withFiles(pdf), await compose({ html: RECEIPT_HTML })];
    expect(await outcomes(withFiles(...inner))).toEqual(["file", "covering_note", "text", "repeated"]);
  });

  test("nesting stops at the limit", async () => {
    let raw = await withFiles(pdf);
    for (let depth = 0; depth < LIMITS.nesting; depth++) raw = await asAttachment(raw);
    expect(await keptBytes(raw)).toEqual([pdf]);
    expect(await outcomes(asAttachment(raw))).toContain("too_deep");
  });

  test("signed mail opens, with the signature beside the content or around it", async () => {
    const signature = ["Content-Type: application/pkcs7-signature", mails.opaqueSigned(Buffer.alloc(0))];
    expect(await outcomes(multipart("signed", [["Content-Type: application/pdf", pdf], signature]))).toEqual([
      "file",
      "signature",
    ]);
    const entity = multipart("mixed", [["Content-Type: application/pdf", pdf]], "MIME-Version: 1.0");
    expect(await keptBytes(withFiles(mails.opaqueSigned(entity)))).toEqual([pdf]);
  });
});

describe("winmail.dat", () => {
  const { tnef, tnefAttachment, tnefAttribute, tnefProperties, tnefProperty } = mails;
  const details = (...properties) => tnefAttribute(2, 0x0006_9005, tnefProperties(...properties));
  const longName = tnefProperty(0x3707_001f, Buffer.from("Café invoice.pdf\0", "utf16le"));
  const classic = tnefAttachment(tnefAttribute(2, 0x0006_800f, pdf), details(longName));

  test("gives files from attributes, from properties and from embedded mail", async () => {
    const embedded = tnefProperty(0x3701_000d, Buffer.concat([Buffer.alloc(16), tnef(classic)]));
    const attachments = [tnefProperty(0x3701_0102, otherPdf), embedded].map((data) => tnefAttachment(details(data)));
    const raw = await withFiles(tnef(...attachments));
    expect(await keptBytes(raw)).toEqual([otherPdf, pdf]);
    expect((await partsOf(raw))[1].name).toBe("Café invoice.pdf");
  });

  test("gives its HTML body when it holds no file", async () => {
    const body = tnefAttribute(1, 0x0006_9003, tnefProperties(tnefProperty(0x1013_0102, Buffer.from(RECEIPT_HTML))));
    expect(await outcomes(withFiles(tnef(body)))).toEqual(["text", "covering_note"]);
  });

  test("keeps what came before any damage", async () => {
    const property = fc.asyncProperty(fc.uint8Array({ maxLength: 60 }), async (junk) => {
      expect(await keptBytes(withFiles(tnef(classic, Buffer.from(junk))))).toContainEqual(pdf);
    });
    await fc.assert(property, { seed: 1, numRuns: 40 });
  });
});

describe("pictures in the body", () => {
  const shown = async (picture, tag = "<img src=cid:a>", text = RECEIPT_HTML) =>
    outcomes(
      compose({ html: text + tag, attachments: [{ cid: "a", filename: "image001.png", content: await picture }] }),
    );

  test.each([
    ["a logo", artwork(360, 96)],
    ["a tracking pixel", artwork(1, 1)],
    ["a banner with small print", printed(1200, 300)],
    ["a large square logo", artwork(1600, 1600)],
    ["an advert", artwork(1200, 600)],
    ["a product shown small", artwork(800, 1000), '<img src="cid:a" style="width:80px">'],
    ["a linked poster", printed(600, 800), '<a href="https://quokka.example"><img src="cid:a"></a>'],
  ])("%s is dropped", async (_, picture, tag) => {
    expect(await shown(picture, tag)).toEqual(["decoration", "text"]);
  });

  test.each([
    ["a pasted photo", printed(900, 1200), '<img src="cid:a" width="420" height="560">'],
    ["a camera photo shown small", printed(2000, 1500), '<img src="cid:a" width="160">'],
    ["a wide screenshot", printed(900, 500)],
    ["a blurred photo under a bare note", artwork(1200, 900), undefined, "For tax"],
  ])("%s is kept", async (_, picture, tag, text) => {
    expect((await shown(picture, tag, text))[0]).toBe("file");
  });

  test.each([
    ["webp", "WebP"],
    ["tiff", "TIFF"],
  ])("a pasted %s photo is named by its type, and a logo of that type is still a logo", async (format, fileType) => {
    const pasted = async (picture) => {
      const content = await sharp(await picture)
        .toFormat(format)
        .toBuffer();
      return partsOf(compose({ html: "For tax <img src=cid:a>", attachments: [{ cid: "a", content }] }));
    };
    expect(await pasted(printed(900, 1200))).toMatchObject([
      { dropped: "file_unsupported", fileType },
      { dropped: "covering_note" },
    ]);
    expect((await pasted(artwork(360, 96)))[0].dropped).toBe("decoration");
  });

  test("a signature's advert is dropped beside an attached photo", async () => {
    const attachments = [{ cid: "a", content: await artwork(640, 400) }, { content: await printed(900, 1200) }];
    const raw = compose({ html: '<img src="cid:a">', attachments });
    expect(await outcomes(raw)).toEqual(["decoration", "file", "covering_note"]);
  });

  test("a photo pasted as a data address is kept", async () => {
    const photo = await printed(900, 1200);
    const html = `<img src="data:image/jpeg;base64,${photo.toString("base64")}">`;
    expect(await keptBytes(multipart("mixed", [["Content-Type: text/html", html]]))).toEqual([photo]);
  });

  test("an attached picture is kept in any shape, unless it is named like a signature's", async () => {
    const content = await printed(1200, 300);
    expect((await outcomes(compose({ attachments: [{ filename: "snip.jpg", content }] })))[0]).toBe("file");
    expect((await outcomes(compose({ attachments: [{ filename: "image004.jpg", content }] })))[0]).toBe("decoration");
  });
});

describe("Gmail's confirmation", () => {
  test("gives its code and link, and no parts", async () => {
    expect(await unpack(mails.gmailConfirmation())).toMatchObject({
      parts: [],
      confirmation: { requester: "sam@home.example", code: "876543210", link: expect.stringMatching(/vf-.*xYz$/) },
    });
  });

  test("never offers a link to another site", async () => {
    const { confirmation } = await unpack(mails.gmailConfirmation("https://mail.google.com.x.example/mail/vf-1"));
    expect(confirmation.link).toBeNull();
  });

  test("is not mistaken for a booking with a confirmation code", async () => {
    expect(await outcomes(compose({ text: "Confirmation code: 123456789\nTotal $99.00" }))).toEqual(["text"]);
  });
});
