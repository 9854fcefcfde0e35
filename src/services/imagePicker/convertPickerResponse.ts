import { fromByteArray, toByteArray } from 'base64-js';
import type { ImagePickerResponse } from 'react-native-image-picker';
import { BOOK_LIMITS } from '@/domain/books/bookInput';
import type { ImagePickerResult } from './ImagePicker';
import { stripJpegMetadata } from './stripJpegMetadata';
import { stripPngMetadata } from './stripPngMetadata';

const MAX_DATA_URI_LENGTH = BOOK_LIMITS.coverDataUri;

export function convertPickerResponse(response: ImagePickerResponse): ImagePickerResult {
  if (response.didCancel) return { status: 'cancelled' };
  if (response.errorCode === 'permission') return { status: 'permissionDenied' };
  if (response.errorCode === 'camera_unavailable') return { status: 'cameraUnavailable' };

  const base64 = response.assets?.[0]?.base64;
  const dataUri = base64 ? createDataUri(base64) : null;
  return dataUri === null ? { status: 'unreadable' } : { status: 'picked', dataUri };
}

/**
 * The picker returns the original file when Android fails to resize it, and for a GIF on iOS, so
 * metadata is removed here and any other format is refused. The format is read from the bytes,
 * because Android labels a converted image with the original's type.
 */
function createDataUri(base64: string): string | null {
  if (base64.length > MAX_DATA_URI_LENGTH || base64.length % 4 !== 0) return null;
  const bytes = toByteArray(base64);
  const jpegParts = stripJpegMetadata(bytes);
  const parts = jpegParts ?? stripPngMetadata(bytes);
  if (parts === null) return null;

  const mimeType = jpegParts === null ? 'image/png' : 'image/jpeg';
  const dataUri = `data:${mimeType};base64,${fromByteArray(concatenateBytes(parts))}`;
  return dataUri.length <= MAX_DATA_URI_LENGTH ? dataUri : null;
}

function concatenateBytes(parts: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(parts.reduce((byteCount, part) => byteCount + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}
