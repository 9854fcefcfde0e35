const START_OF_IMAGE = 0xffd8;
const END_OF_IMAGE = 0xffd9;
const START_OF_SCAN = 0xffda;
const APP0 = 0xffe0;
const APP1 = 0xffe1;
const APP2 = 0xffe2;
const APP14 = 0xffee;

const EXIF_SIGNATURE = 'Exif\0\0';
const TIFF_LITTLE_ENDIAN = 0x4949;
const TIFF_ENTRY_SIZE = 12;
const ORIENTATION_TAG = 0x0112;

/** The application segments that affect decoding, with the signature that identifies each. */
const DECODING_SEGMENTS = new Map([
  [APP0, 'JFIF\0'],
  [APP2, 'ICC_PROFILE\0'],
  [APP14, 'Adobe'],
]);

/**
 * Returns the parts of `bytes` that are required to display the image, including its orientation.
 * Returns `null` if `bytes` is not a complete JPEG.
 */
export function stripJpegMetadata(bytes: Uint8Array): Uint8Array[] | null {
  const view = createDataView(bytes);
  if (bytes.length < 2 || view.getUint16(0) !== START_OF_IMAGE) return null;

  const parts = [bytes.subarray(0, 2)];
  let offset = 2;
  while (offset + 2 <= bytes.length) {
    const marker = view.getUint16(offset);
    // Data after this marker, such as a second image with its own Exif, is dropped.
    if (marker === END_OF_IMAGE) return [...parts, bytes.subarray(offset, offset + 2)];
    if (bytes[offset] !== 0xff || offset + 4 > bytes.length) return null;

    const segmentEnd = offset + 2 + view.getUint16(offset + 2);
    const endOffset = marker === START_OF_SCAN ? findScanEnd(bytes, segmentEnd) : segmentEnd;
    const payload = bytes.subarray(offset + 4, endOffset);
    if (marker < APP0 || hasSignature(payload, DECODING_SEGMENTS.get(marker))) {
      parts.push(bytes.subarray(offset, endOffset));
    } else if (marker === APP1 && hasSignature(payload, EXIF_SIGNATURE)) {
      const orientation = readOrientation(payload.subarray(EXIF_SIGNATURE.length));
      if (orientation !== null) parts.push(createOrientationSegment(orientation));
    }
    offset = endOffset;
  }
  return null;
}

/** Returns the offset of the next marker, skipping stuffed bytes and restart markers. */
function findScanEnd(bytes: Uint8Array, startOffset: number): number {
  let offset = bytes.indexOf(0xff, startOffset);
  while (offset !== -1) {
    const code = bytes[offset + 1] ?? 0;
    const isRestartMarker = code >= 0xd0 && code <= 0xd7;
    if (code !== 0x00 && code !== 0xff && !isRestartMarker) return offset;
    offset = bytes.indexOf(0xff, offset + 1);
  }
  return bytes.length;
}

function readOrientation(tiff: Uint8Array): number | null {
  if (tiff.length < 8) return null;
  const view = createDataView(tiff);
  const isLittleEndian = view.getUint16(0) === TIFF_LITTLE_ENDIAN;
  const directoryOffset = view.getUint32(4, isLittleEndian);
  if (directoryOffset + 2 > tiff.length) return null;

  const entryCount = view.getUint16(directoryOffset, isLittleEndian);
  for (let index = 0; index < entryCount; index++) {
    const entryOffset = directoryOffset + 2 + index * TIFF_ENTRY_SIZE;
    if (entryOffset + TIFF_ENTRY_SIZE > tiff.length) return null;
    if (view.getUint16(entryOffset, isLittleEndian) === ORIENTATION_TAG) {
      return view.getUint16(entryOffset + 8, isLittleEndian);
    }
  }
  return null;
}

/** Builds an Exif segment whose only entry is `orientation`. */
function createOrientationSegment(orientation: number): Uint8Array {
  const words = [
    [APP1, 34], // Marker and length
    [0x4578, 0x6966, 0], // EXIF_SIGNATURE
    [0x4d4d, 42, 0, 8], // Big-endian TIFF header, with the directory at offset 8
    [1], // Entry count
    [ORIENTATION_TAG, 3, 0, 1, orientation, 0], // Tag, type SHORT, count and value
    [0, 0], // No further directory
  ].flat();
  return Uint8Array.from(words.flatMap((word) => [word >> 8, word & 0xff]));
}

function hasSignature(payload: Uint8Array, signature: string | undefined): boolean {
  if (signature === undefined) return false;
  return String.fromCharCode(...payload.subarray(0, signature.length)) === signature;
}

function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}
