import fc from 'fast-check';
import { convertPickerResponse } from '@/services/imagePicker/convertPickerResponse';

const decodeHex = (hex: string) => Buffer.from(hex.replace(/ /g, ''), 'hex');
const LOCATION = 'GPS 52.52N 13.40E';

function buildSegment(marker: number, ...parts: (string | Buffer)[]) {
  const payload = Buffer.concat(parts.map((part) => Buffer.from(part)));
  const header = Buffer.from([0xff, marker, 0, 0]);
  header.writeUInt16BE(payload.length + 2, 2);
  return Buffer.concat([header, payload]);
}

/** The scan contains a stuffed byte and a restart marker. */
function buildJpeg(...segments: Buffer[]) {
  const scan = [buildSegment(0xda, 'scan'), decodeHex('12 ff00 34 ffd0 56')];
  const tables = buildSegment(0xdb, 'tables');
  return Buffer.concat([decodeHex('ffd8'), ...segments, tables, ...scan, decodeHex('ffd9')]);
}

function buildChunk(type: string, data = '') {
  const length = Buffer.from([0, 0, 0, data.length]);
  return Buffer.concat([length, Buffer.from(type + data), Buffer.alloc(4)]);
}

function buildPng(...chunks: Buffer[]) {
  const header = [decodeHex('89504e470d0a1a0a'), buildChunk('IHDR', 'header')];
  return Buffer.concat([...header, ...chunks, buildChunk('IDAT', 'pixels'), buildChunk('IEND')]);
}

const convertImage = (bytes: Buffer) =>
  convertPickerResponse({ assets: [{ base64: bytes.toString('base64'), type: 'image/heic' }] });

const buildPickedResult = (format: string, bytes: Buffer) => ({
  status: 'picked',
  dataUri: `data:image/${format};base64,${bytes.toString('base64')}`,
});

it.each([
  [{ didCancel: true }, 'cancelled'],
  [{ errorCode: 'permission' as const }, 'permissionDenied'],
  [{ errorCode: 'camera_unavailable' as const }, 'cameraUnavailable'],
  [{ errorCode: 'others' as const }, 'unreadable'],
  [{ assets: [{}] }, 'unreadable'],
])('converts %j to the status %s', (response, status) => {
  expect(convertPickerResponse(response)).toEqual({ status });
});

it.each([
  ['Exif', buildSegment(0xe1, 'Exif\0\0', LOCATION)],
  ['XMP', buildSegment(0xe1, 'http://ns.adobe.com/xap/1.0/\0', LOCATION)],
  ['IPTC', buildSegment(0xed, 'Photoshop 3.0\0', LOCATION)],
  ['multi-picture', buildSegment(0xe2, 'MPF\0', LOCATION)],
  ['comment', buildSegment(0xfe, LOCATION)],
])('removes the %s segment of a JPEG', (_name, segment) => {
  expect(convertImage(buildJpeg(segment))).toEqual(buildPickedResult('jpeg', buildJpeg()));
});

it('removes data after the end of a JPEG', () => {
  const bytes = Buffer.concat([buildJpeg(), buildJpeg(buildSegment(0xfe, LOCATION))]);
  expect(convertImage(bytes)).toEqual(buildPickedResult('jpeg', buildJpeg()));
});

it('preserves the colour profile of a JPEG', () => {
  const bytes = buildJpeg(buildSegment(0xe2, 'ICC_PROFILE\0', 'Display P3'));
  expect(convertImage(bytes)).toEqual(buildPickedResult('jpeg', bytes));
});

it.each([
  [
    'little-endian',
    '49492a00 08000000 0200 2588 0400 01000000 26000000 1201 0300 01000000 06000000',
  ],
  ['big-endian', '4d4d002a 00000008 0002 0112 0003 00000001 00060000 8825 0004 00000001 00000026'],
])('preserves only the orientation of %s Exif data', (_byteOrder, tiff) => {
  const bytes = buildJpeg(buildSegment(0xe1, 'Exif\0\0', decodeHex(tiff), LOCATION));
  const expectedTiff = decodeHex('4d4d002a 00000008 0001 0112 0003 00000001 00060000 00000000');
  const expectedBytes = buildJpeg(buildSegment(0xe1, 'Exif\0\0', expectedTiff));
  expect(convertImage(bytes)).toEqual(buildPickedResult('jpeg', expectedBytes));
});

it.each(['eXIf', 'iTXt', 'tEXt', 'zTXt'])('removes the %s chunk of a PNG', (type) => {
  const bytes = buildPng(buildChunk(type, LOCATION));
  expect(convertImage(bytes)).toEqual(buildPickedResult('png', buildPng()));
});

it.each([
  ['an unconverted HEIC', Buffer.from(`\0\0\0\x18ftypheic${LOCATION}`)],
  ['a GIF', Buffer.from(`GIF89a${LOCATION}`)],
  ['an oversized JPEG', buildJpeg(...Array(3).fill(buildSegment(0xdb, Buffer.alloc(50_000))))],
])('refuses %s', (_name, bytes) => {
  expect(convertImage(bytes)).toEqual({ status: 'unreadable' });
});

it.each([
  ['JPEG', buildJpeg(buildSegment(0xe1, 'Exif\0\0', LOCATION))],
  ['PNG', buildPng()],
])('refuses every truncation of a %s', (_format, bytes) => {
  for (let length = 0; length < bytes.length; length++) {
    expect(convertImage(bytes.subarray(0, length))).toEqual({ status: 'unreadable' });
  }
});

it('accepts a JPEG whose Exif directory is corrupt', () => {
  fc.assert(
    fc.property(fc.uint8Array(), (directory) => {
      const tiff = Buffer.concat([decodeHex('4d4d002a 00000008'), directory]);
      expect(convertImage(buildJpeg(buildSegment(0xe1, 'Exif\0\0', tiff))).status).toBe('picked');
    }),
  );
});
