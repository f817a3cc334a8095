import {AppError} from '../services/AppError';
import {decodeLatin1, decodeUint} from './bytes';

/** Reads consecutive big-endian fields. Throws damagedFile past the last byte. */
export const createByteCursor = (bytes: Uint8Array) => {
  let offset = 0;

  const readBytes = (length: number) => {
    if (offset + length > bytes.length) {
      throw new AppError(
        'damagedFile',
        `Field of ${length} bytes at offset ${offset} exceeds a structure of ${bytes.length} bytes`,
      );
    }
    offset += length;
    return bytes.subarray(offset - length, offset);
  };

  return {
    skipBytes: (length: number) => {
      readBytes(length);
    },
    readUint: (length: number) => decodeUint(readBytes(length)),
    readText: (length: number) => decodeLatin1(readBytes(length)),
    readRemainingText: () => decodeLatin1(readBytes(bytes.length - offset)),
  };
};
