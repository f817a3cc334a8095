import {strFromU8, strToU8} from 'fflate';
import sumBy from 'lodash/sumBy';

export const decodeLatin1 = (bytes: Uint8Array) => strFromU8(bytes, true);

export const decodeUtf8 = (bytes: Uint8Array) => strFromU8(bytes);

export const encodeUtf8 = (text: string): Uint8Array => strToU8(text);

export const encodeLatin1 = (text: string): Uint8Array => strToU8(text, true);

/** Decodes a big-endian unsigned integer of any length. No bytes give 0. */
export const decodeUint = (bytes: Uint8Array) =>
  bytes.reduce((value, byte) => value * 256 + byte, 0);

/** Encodes the low byteCount bytes of value, big-endian. */
export const encodeUint = (value: number, byteCount: 1 | 2 | 4) =>
  Uint8Array.of(value >>> 24, value >>> 16, value >>> 8, value).slice(
    -byteCount,
  );

export const concatBytes = (arrays: Uint8Array[]) => {
  const result = new Uint8Array(sumBy(arrays, bytes => bytes.length));
  let offset = 0;
  for (const bytes of arrays) {
    result.set(bytes, offset);
    offset += bytes.length;
  }
  return result;
};

export const containsBytes = (bytes: Uint8Array, pattern: Uint8Array) => {
  const matchesAt = (start: number) =>
    pattern.every((byte, index) => bytes[start + index] === byte);
  // indexOf is native, so the interpreter visits only the candidates.
  let start = bytes.indexOf(pattern[0]);
  while (start >= 0 && !matchesAt(start)) {
    start = bytes.indexOf(pattern[0], start + 1);
  }
  return start >= 0;
};
