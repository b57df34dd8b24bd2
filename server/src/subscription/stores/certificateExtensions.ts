import type {X509Certificate} from 'node:crypto';

interface DerElement {
  tag: number;
  content: Buffer;
}

/** The tag of `extensions [3]` in a TBSCertificate (RFC 5280, section 4.1). */
const EXTENSIONS_TAG = 0xa3;
/** Above this value, the first length byte counts the bytes that hold the length. */
const LONG_LENGTH_BASE = 0x80;

function parseDerElements(bytes: Buffer): DerElement[] {
  const elements: DerElement[] = [];
  let offset = 0;
  while (offset < bytes.length) {
    const firstLengthByte = bytes.readUInt8(offset + 1);
    const lengthByteCount = Math.max(0, firstLengthByte - LONG_LENGTH_BASE);
    const length =
      lengthByteCount === 0 ? firstLengthByte : bytes.readUIntBE(offset + 2, lengthByteCount);
    const start = offset + 2 + lengthByteCount;
    elements.push({tag: bytes.readUInt8(offset), content: bytes.subarray(start, start + length)});
    offset = start + length;
  }
  return elements;
}

function getChildren(element: DerElement | undefined): DerElement[] {
  return element === undefined ? [] : parseDerElements(element.content);
}

/** `X509Certificate` does not expose extensions. `oidHex` is the identifier's DER content. */
export function hasExtension({raw}: X509Certificate, oidHex: string): boolean {
  const [certificate] = parseDerElements(raw);
  const [tbsCertificate] = getChildren(certificate);
  const extensionsField = getChildren(tbsCertificate).find(({tag}) => tag === EXTENSIONS_TAG);
  const [extensions] = getChildren(extensionsField);
  return getChildren(extensions).some(extension => {
    const [oid] = getChildren(extension);
    return oid?.content.toString('hex') === oidHex;
  });
}
