const SIGNATURE = [0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a];
/** The length, type and checksum fields. */
const CHUNK_OVERHEAD_BYTES = 12;
const DECODING_CHUNKS = ['IHDR', 'PLTE', 'tRNS', 'gAMA', 'cHRM', 'sRGB', 'iCCP', 'IDAT', 'IEND'];

/**
 * Returns the parts of `bytes` that are required to display the image.
 * Returns `null` if `bytes` is not a complete PNG.
 */
export function stripPngMetadata(bytes: Uint8Array): Uint8Array[] | null {
  if (!SIGNATURE.every((byte, index) => bytes[index] === byte)) return null;

  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const parts = [bytes.subarray(0, SIGNATURE.length)];
  let offset = SIGNATURE.length;
  while (offset + CHUNK_OVERHEAD_BYTES <= bytes.length) {
    const endOffset = offset + CHUNK_OVERHEAD_BYTES + view.getUint32(offset);
    const type = String.fromCharCode(...bytes.subarray(offset + 4, offset + 8));
    if (DECODING_CHUNKS.includes(type)) parts.push(bytes.subarray(offset, endOffset));
    if (type === 'IEND') return parts;
    offset = endOffset;
  }
  return null;
}
