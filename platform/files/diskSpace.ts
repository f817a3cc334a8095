import BlobUtil from 'react-native-blob-util';
import {AppError, type ErrorCode} from '../../services/AppError';

// Android counts the blocks reserved for the system as free, so a full disk
// does not report zero.
const LOW_STORAGE_BYTE_COUNT = 200_000_000;
// The wordings of errno, Foundation and SQLite.
const DISK_FULL_PATTERN = /ENOSPC|No space left|enough space|disk is full/;

export const getFreeByteCount = async () => {
  const usage = await BlobUtil.fs.df();
  // iOS sets free to a number, and Android sets internal_free to a string.
  return usage.free ?? Number(usage.internal_free);
};

/** Explains a write that has already failed. False if the free space is unknown. */
export const isStorageLow = () =>
  getFreeByteCount().then(
    freeByteCount => freeByteCount < LOW_STORAGE_BYTE_COUNT,
    () => false,
  );

/**
 * Rejects with lowStorage if write fails on a full disk, and otherwise with
 * fallbackCode. No library has an error code for a full disk, and some of
 * their messages name no cause.
 */
export const runWrite = async <Result>(
  write: () => Promise<Result>,
  fallbackCode: ErrorCode = 'storageFailed',
) => {
  try {
    return await write();
  } catch (error) {
    if (error instanceof AppError) {
      throw error;
    }
    const message = String(error);
    const isDiskFull =
      DISK_FULL_PATTERN.test(message) || (await isStorageLow());
    throw new AppError(isDiskFull ? 'lowStorage' : fallbackCode, message);
  }
};
