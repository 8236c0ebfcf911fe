// Outlook's winmail.dat, as Microsoft's MS-OXTNEF lays it out.
import { LIMITS } from "../limits";
import type { Attachment, Message } from "./message";

const SIGNATURE = Buffer.from([0x78, 0x9f, 0x3e, 0x22]);
const ATTRIBUTE = { body: 0x800c, data: 0x800f, title: 0x8010, attachment: 0x9002, mail: 0x9003, details: 0x9005 };
const PROPERTY = { body: 0x1000, html: 0x1013, data: 0x3701, longName: 0x3707, contentId: 0x3712, codePage: 0x3fde };
const TYPE = { object: 0x000d, string: 0x001e, unicode: 0x001f, binary: 0x0102, list: 0x1000 };
/** Other values of fixed size take four bytes. */
const WIDE_TYPES: Record<number, number> = { 0x05: 8, 0x06: 8, 0x07: 8, 0x14: 8, 0x40: 8, 0x48: 16 };
const FIRST_NAMED_PROPERTY = 0x8000;
const GUID_BYTES = 16;
const UTF8_CODE_PAGE = 65001;
const MAX_READS = 100_000;

class Cursor {
  private at = 0;
  private reads = 0;
  constructor(private readonly bytes: Buffer) {}

  get hasMore() {
    return this.at < this.bytes.length && this.reads < MAX_READS;
  }

  /** Gives fewer bytes at the end, so that a damaged file still yields what came before the damage. */
  take(length: number): Buffer {
    this.reads++;
    return this.bytes.subarray(this.at, (this.at += length));
  }

  number(size: 1 | 2 | 4): number {
    const bytes = this.take(size);
    return bytes.length === size ? bytes.readUIntLE(0, size) : 0;
  }

  sizedAndPadded(): Buffer {
    const length = this.number(4);
    return this.take(Math.ceil(length / 4) * 4).subarray(0, length);
  }
}

interface Property {
  type: number;
  value: Buffer;
}

function readProperties(bytes: Buffer): Map<number, Property> {
  const properties = new Map<number, Property>();
  const cursor = new Cursor(bytes);
  for (let left = cursor.number(4); left > 0 && cursor.hasMore; left--) {
    const [flaggedType, id] = [cursor.number(2), cursor.number(2)];
    if (id >= FIRST_NAMED_PROPERTY) {
      cursor.take(GUID_BYTES);
      if (cursor.number(4) === 0) cursor.take(4);
      else cursor.sizedAndPadded();
    }
    const type = flaggedType & ~TYPE.list;
    const isSized = [TYPE.object, TYPE.string, TYPE.unicode, TYPE.binary].includes(type);
    for (let values = isSized || type !== flaggedType ? cursor.number(4) : 1; values > 0 && cursor.hasMore; values--) {
      const value = isSized ? cursor.sizedAndPadded() : cursor.take(WIDE_TYPES[type] ?? 4);
      properties.set(id, { type, value: type === TYPE.object ? value.subarray(GUID_BYTES) : value });
    }
  }
  return properties;
}

const decode = (bytes: Buffer, encoding = "windows-1252") => new TextDecoder(encoding).decode(bytes).split("\0", 1)[0];

const textOf = (property?: Property, encoding?: string) =>
  property && decode(property.value, property.type === TYPE.unicode ? "utf-16le" : encoding);

function addBodies(message: Message, properties: Map<number, Property>) {
  const codePage = new Cursor(properties.get(PROPERTY.codePage)?.value ?? Buffer.alloc(0)).number(4);
  message.html = textOf(properties.get(PROPERTY.html), codePage === UTF8_CODE_PAGE ? "utf-8" : undefined) ?? "";
  message.text = textOf(properties.get(PROPERTY.body)) ?? message.text;
}

function addDetails(attachment: Attachment, properties: Map<number, Property>) {
  attachment.bytes = properties.get(PROPERTY.data)?.value ?? attachment.bytes;
  attachment.name = textOf(properties.get(PROPERTY.longName)) ?? attachment.name;
  attachment.contentId = textOf(properties.get(PROPERTY.contentId));
}

export const isTnef = (bytes: Buffer) => bytes.subarray(0, SIGNATURE.length).equals(SIGNATURE);

export function parseTnef(bytes: Buffer): Message {
  const message: Message = { html: "", text: "", attachments: [] };
  const cursor = new Cursor(bytes.subarray(SIGNATURE.length + 2));
  for (let left = LIMITS.parts * 10; left > 0 && cursor.hasMore; left--) {
    cursor.take(1); // level
    const id = cursor.number(4) & 0xffff;
    const value = cursor.take(cursor.number(4));
    cursor.take(2); // checksum
    const attachment = message.attachments.at(-1);
    if (id === ATTRIBUTE.body) message.text = decode(value) ?? "";
    else if (id === ATTRIBUTE.mail) addBodies(message, readProperties(value));
    else if (id === ATTRIBUTE.attachment) message.attachments.push({ bytes: Buffer.alloc(0) });
    else if (id === ATTRIBUTE.data && attachment) attachment.bytes = value;
    else if (id === ATTRIBUTE.title && attachment) attachment.name ??= decode(value);
    else if (id === ATTRIBUTE.details && attachment) addDetails(attachment, readProperties(value));
  }
  return message;
}
