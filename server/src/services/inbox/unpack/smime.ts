import { type AsnType, Constructed, fromBER, ObjectIdentifier, OctetString } from "asn1js";
import { LIMITS } from "../limits";

const SEQUENCE_TAG = 0x30;
/** Content types of RFC 5652 and RFC 5083. */
const SIGNED = "1.2.840.113549.1.7.2";
const ENVELOPED = ["1.2.840.113549.1.7.3", "1.2.840.113549.1.9.16.1.23"];
/** A streaming signer writes its content in chunks of about 1,000 bytes. */
const PARSER_LIMITS = { maxNodes: 100_000, maxContentLength: LIMITS.messageBytes };

/** The content of a detached signature (smime.p7s) is empty. */
export type Smime = { isEncrypted: true } | { isEncrypted: false; content: Buffer };

const childAt = (node: AsnType | undefined, ...path: number[]) =>
  path.reduce((parent, index) => (parent instanceof Constructed ? parent.valueBlock.value[index] : undefined), node);

/** Undefined for any other file, or a damaged one. A signature is not checked, since mail from anyone is accepted. */
export function readSmime(bytes: Buffer): Smime | undefined {
  if (bytes[0] !== SEQUENCE_TAG) return undefined;
  const { result: contentInfo, offset } = fromBER(bytes, PARSER_LIMITS);
  const type = childAt(contentInfo, 0);
  if (offset < 0 || !(type instanceof ObjectIdentifier)) return undefined;
  if (ENVELOPED.includes(type.getValue())) return { isEncrypted: true };
  if (type.getValue() !== SIGNED) return undefined;

  const signedData = childAt(contentInfo, 1, 0);
  const content = childAt(signedData, 2, 1, 0);
  return {
    isEncrypted: false,
    content: content instanceof OctetString ? Buffer.from(content.getValue()) : Buffer.alloc(0),
  };
}
