/** The encoded object id of a PKCS #7 content type (RFC 5652). */
const contentType = (last: number) => Buffer.from([0x06, 0x09, 0x2a, 0x86, 0x48, 0x86, 0xf7, 0x0d, 0x01, 0x07, last]);
const [DATA, SIGNED, ENVELOPED] = [contentType(1), contentType(2), contentType(3)];
const [SEQUENCE, OCTETS, OCTETS_IN_CHUNKS, CONTENT] = [0x30, 0x04, 0x24, 0xa0];
const MAX_CHUNKS = 100_000;

const isOfType = (bytes: Buffer, type: Buffer) => bytes[0] === SEQUENCE && bytes.subarray(0, 20).includes(type);

export const isSigned = (bytes: Buffer) => isOfType(bytes, SIGNED);
export const isEncrypted = (bytes: Buffer) => isOfType(bytes, ENVELOPED);

/**
 * The MIME entity inside an opaque S/MIME signature (smime.p7m). Empty for a detached one (smime.p7s).
 * The signature is not checked, since mail from anyone is accepted.
 */
export function signedContent(bytes: Buffer): Buffer {
  const chunks: Buffer[] = [];
  let at = bytes.indexOf(DATA) + DATA.length;
  for (let step = 0; step < MAX_CHUNKS; step++) {
    const [tag, lengthByte = 0] = [bytes[at], bytes[at + 1]];
    if (tag !== CONTENT && tag !== OCTETS_IN_CHUNKS && tag !== OCTETS) break;
    const lengthSize = lengthByte > 0x80 ? lengthByte - 0x80 : 0;
    const length = lengthSize ? bytes.readUIntBE(at + 2, lengthSize) : lengthByte;
    at += 2 + lengthSize;
    if (tag === OCTETS) chunks.push(bytes.subarray(at, (at += length)));
  }
  return Buffer.concat(chunks);
}
