import { buffer } from "node:stream/consumers";
import MailComposer from "nodemailer/lib/mail-composer";
import PDFDocument from "pdfkit";
import sharp from "sharp";

export const SHOP = "Quokka Stationery <orders@quokka.example>";
export const PERSON = "Sam Forwarder <sam@home.example>";

export const compose = (options = {}) =>
  new MailComposer({ from: SHOP, subject: "Your order", text: "Attached.", ...options }).compile().build();

export const withFiles = (...contents) => compose({ attachments: contents.map((content) => ({ content })) });

/** For structures that a well-behaved composer will not write. Each part is `[headers, content]`. */
export function multipart(type, parts, headers = `From: ${SHOP}\r\nSubject: Your order`) {
  const boundary = `=_${type.replace(/\W/g, "")}`;
  const body = parts.map(([head, content]) =>
    typeof content === "string"
      ? `--${boundary}\r\n${head}\r\n\r\n${content}\r\n`
      : `--${boundary}\r\n${head}\r\nContent-Transfer-Encoding: base64\r\n\r\n${content.toString("base64")}\r\n`,
  );
  const head = `${headers}\r\nContent-Type: multipart/${type}; boundary="${boundary}"`;
  return Buffer.from(`${head}\r\n\r\n${body.join("")}--${boundary}--\r\n`);
}

export function invoice(total = "120.00", options = {}) {
  const pdf = new PDFDocument(options);
  pdf.fontSize(20).text("Quokka Stationery").fontSize(11).text("Tax invoice\nDate: 28/06/2025");
  pdf.text(`Work diary          $${total}`).text(`Total          $${total}`).end();
  return buffer(pdf);
}

export const RECEIPT_HTML = `<table><tr><td colspan="2"><h1>Quokka Stationery</h1>Tax invoice</td></tr>
  <tr><td>Work diary</td><td>$120.00</td></tr><tr><td><b>Total</b></td><td><b>$120.00</b></td></tr></table>`;

const draw = (width, height, shapes) =>
  sharp(
    Buffer.from(
      `<svg width="${width}" height="${height}"><rect width="100%" height="100%" fill="white"/>${shapes}</svg>`,
    ),
  );

/** Thin dashes stand in for lines of print, so that no font is needed. */
export function printed(width, height) {
  const line = (y) => `<path d="M40 ${y}H${width - 40}" stroke="black" stroke-width="12" stroke-dasharray="2 7"/>`;
  const lines = Array.from({ length: 8 }, (_, index) => line(30 + index * 25));
  return draw(width, height, lines.join("")).jpeg().toBuffer();
}

export const artwork = (width, height) =>
  draw(width, height, `<circle cx="50%" cy="50%" r="${height / 3}" fill="#223"/>`)
    .png()
    .toBuffer();

const u32 = (value) => Buffer.from(Uint32Array.of(value).buffer);

export const tnefAttribute = (level, id, data) =>
  Buffer.concat([Buffer.of(level), u32(id), u32(data.length), data, Buffer.alloc(2)]);

export const tnefProperty = (tag, data) =>
  Buffer.concat([u32(tag), u32(1), u32(data.length), data, Buffer.alloc((4 - (data.length % 4)) % 4)]);

/** A named property and a fixed-size one come first, as they do from Outlook. */
export function tnefProperties(...properties) {
  const named = Buffer.concat([u32(0x8001_0040), Buffer.alloc(16), u32(0), u32(7), Buffer.alloc(8)]);
  return Buffer.concat([u32(properties.length + 2), named, u32(0x3705_0003), u32(1), ...properties]);
}

export const tnefAttachment = (...attributes) =>
  Buffer.concat([tnefAttribute(2, 0x0006_9002, Buffer.alloc(14)), ...attributes]);

export const tnef = (...attributes) => Buffer.concat([u32(0x223e9f78), Buffer.alloc(2), ...attributes]);

/** PKCS #7 as streaming signers write it: open-ended lengths, and the content in chunks. */
export function opaqueSigned(content) {
  const chunks = [];
  for (let at = 0; at < content.length; at += 1000) {
    const chunk = content.subarray(at, at + 1000);
    chunks.push(Buffer.of(0x04, 0x82, chunk.length >> 8, chunk.length & 0xff), chunk);
  }
  const head = "308006092a864886f70d010702a08030800201013100308006092a864886f70d010701a0802480";
  return Buffer.concat([Buffer.from(head, "hex"), ...chunks, Buffer.alloc(12)]);
}

export const gmailConfirmation = (link = "https://mail-settings.google.com/mail/vf-%5BAbC_1%5D-xYz") =>
  compose({
    from: "Gmail Team <forwarding-noreply@google.com>",
    subject: "(#876543210) Gmail Forwarding Confirmation - Receive Mail from sam@home.example",
    text: `Confirmation code: 876543210\n\nTo allow this, open:\n\n${link}\n`,
  });
