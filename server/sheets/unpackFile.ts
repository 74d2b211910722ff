import { gunzipSync } from 'node:zlib';
import { MB } from '../imports/limits';
import { Refusal } from '../Refusal';
import type { Upload } from '../subject';

const SIGNATURES = {
  gzip: [0x1f, 0x8b],
  zip: [0x50, 0x4b, 0x03, 0x04],
  pdf: [0x25, 0x50, 0x44, 0x46],
  oldExcel: [0xd0, 0xcf, 0x11, 0xe0],
};

export const isOfFormat = (bytes: Uint8Array, format: keyof typeof SIGNATURES): boolean =>
  SIGNATURES[format].every((byte, index) => bytes[index] === byte);

export const unpacksTooLarge = (maxBytes: number): Refusal =>
  new Refusal(`The file unpacks to more than the limit of ${maxBytes / MB} MB.`, { status: 413 });

/** The file's own bytes, out of any .gz. */
export function unpackFile({ bytes, maxBytes }: Upload): Uint8Array {
  if (!bytes.length) throw new Refusal('The file is empty.');
  if (!isOfFormat(bytes, 'gzip')) return bytes;
  try {
    return gunzipSync(bytes, { maxOutputLength: maxBytes });
  } catch (error) {
    throw error instanceof RangeError ? unpacksTooLarge(maxBytes) : new Refusal('The .gz file is damaged.');
  }
}
