import {AppError} from '../services/AppError';
import type {FileStore} from '../services/FileStore';

/** Covers the largest analysis copy (17 MB) with a thumbnail and reports. */
const RESERVED_BYTE_COUNT = 20_000_000;

/** Rejects with `lowStorage` unless byteCount and the reserve are free. */
export const assertFreeSpace = async (
  fileStore: FileStore,
  byteCount: number,
) => {
  const requiredByteCount = byteCount + RESERVED_BYTE_COUNT;
  const freeByteCount = await fileStore.getFreeByteCount();
  if (freeByteCount < requiredByteCount) {
    throw new AppError(
      'lowStorage',
      `freeByteCount must be at least ${requiredByteCount}, got ${freeByteCount}`,
    );
  }
};
