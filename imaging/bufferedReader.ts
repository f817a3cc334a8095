import {yieldAfterTimeSlice} from '../analysis/batching';
import {AppError, getErrorCode} from '../services/AppError';
import type {ByteRange, FileStore} from '../services/FileStore';
import {concatBytes} from './bytes';

// A FileStore read costs a native round trip, and base64 decoding for each byte.
const MIN_READ_LENGTH = 32 * 1024;

/** The longest read that Hermes decodes and scans well within one batch. */
export const MAX_READ_LENGTH = 128 * 1024;

/** Random access to one file, through a buffer that holds the latest read. */
export interface BufferedReader {
  fileSize: number;
  /** Returns fewer than length bytes only at the end of the file. */
  readBytes(start: number, length: number): Promise<Uint8Array>;
  /** Returns the buffered bytes from start on, which may be none. */
  peekBytes(start: number): Uint8Array;
}

/** A range of a source file, or literal bytes. */
export type FilePart = ByteRange | Uint8Array;

export const isByteRange = (part: FilePart): part is ByteRange =>
  'start' in part;

export const getPartLength = (part: FilePart) =>
  isByteRange(part) ? part.end - part.start : part.length;

export const openReader = async (
  fileStore: FileStore,
  uri: string,
): Promise<BufferedReader> => {
  const throwReadError = (cause: unknown): never => {
    throw new AppError(
      getErrorCode(cause, 'unreadableFile'),
      `Cannot read ${uri}: ${cause}`,
    );
  };
  const fileSize = await fileStore.getFileSize(uri).catch(throwReadError);
  let buffer: Uint8Array = new Uint8Array(0);
  let bufferStart = 0;

  const peekBytes = (start: number) =>
    buffer.subarray(start < bufferStart ? buffer.length : start - bufferStart);

  const fillBuffer = async (start: number, length: number) => {
    const end = Math.min(start + length, fileSize);
    buffer = await fileStore.readBytes(uri, {start, end}).catch(throwReadError);
    bufferStart = start;
    if (buffer.length < end - start) {
      throwReadError(`expected ${end - start} bytes, got ${buffer.length}`);
    }
  };

  const readBytes = async (start: number, length: number) => {
    if (peekBytes(start).length < Math.min(length, fileSize - start)) {
      await fillBuffer(start, Math.max(length, MIN_READ_LENGTH));
    } else {
      // One buffer can hold thousands of headers, and a loop may parse them all.
      await yieldAfterTimeSlice();
    }
    return peekBytes(start).subarray(0, length);
  };

  return {fileSize, readBytes, peekBytes};
};

/** Loads parts into one array. The caller bounds their total length. */
export const readParts = async (reader: BufferedReader, parts: FilePart[]) => {
  const arrays: Uint8Array[] = [];
  for (const part of parts) {
    if (!isByteRange(part)) {
      arrays.push(part);
      continue;
    }
    for (let start = part.start; start < part.end; start += MAX_READ_LENGTH) {
      const length = Math.min(MAX_READ_LENGTH, part.end - start);
      arrays.push(await reader.readBytes(start, length));
    }
  }
  return concatBytes(arrays);
};
