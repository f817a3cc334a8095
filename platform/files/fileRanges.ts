import uniqueId from 'lodash/uniqueId';
import BlobUtil from 'react-native-blob-util';
import type {ByteRange} from '../../services/FileStore';
import {runWrite} from './diskSpace';
import {readFileBytes} from './fileBytes';
import {assertFileSize, getFileSize, removePath} from './fileOperations';

const {fs} = BlobUtil;

export const SLICE_FILE_PREFIX = 'stillscope-slice-';
// Bounds the temporary file, and the base64 string that a read receives.
const MAX_SLICE_BYTE_COUNT = 2 * 1024 * 1024;

// On iOS, slice computes a negative length for a start past the end of the file.
const clampRange = ({start, end}: ByteRange, fileSize: number): ByteRange => ({
  start: Math.min(start, end, fileSize),
  end: Math.min(end, fileSize),
});

/** blob-util has no ranged read, so each part of range passes through a temporary file. */
const forEachSlice = async (
  path: string,
  range: ByteRange,
  consumeSlice: (slicePath: string, offset: number) => Promise<unknown>,
) => {
  for (
    let start = range.start;
    start < range.end;
    start += MAX_SLICE_BYTE_COUNT
  ) {
    const end = Math.min(start + MAX_SLICE_BYTE_COUNT, range.end);
    const slicePath = `${fs.dirs.CacheDir}/${uniqueId(SLICE_FILE_PREFIX)}`;
    try {
      await runWrite(async () => {
        await fs.slice(path, slicePath, start, end);
        await assertFileSize(slicePath, end - start);
      });
      await consumeSlice(slicePath, start - range.start);
    } finally {
      await removePath(slicePath);
    }
  }
};

export const readFileRange = async (path: string, range: ByteRange) => {
  const fileSize = await getFileSize(path);
  const {start, end} = clampRange(range, fileSize);
  if (end - start === fileSize && fileSize <= MAX_SLICE_BYTE_COUNT) {
    return readFileBytes(path);
  }
  const bytes = new Uint8Array(end - start);
  await forEachSlice(path, {start, end}, async (slicePath, offset) =>
    bytes.set(await readFileBytes(slicePath), offset),
  );
  return bytes;
};

export const appendFileRange = async (
  path: string,
  sourcePath: string,
  range: ByteRange,
) => {
  const {start, end} = clampRange(range, await getFileSize(sourcePath));
  // Creates the file if it is missing.
  await fs.appendFile(path, '', 'utf8');
  const initialSize = await getFileSize(path);
  await forEachSlice(sourcePath, {start, end}, slicePath =>
    fs.appendFile(path, slicePath, 'uri'),
  );
  await assertFileSize(path, initialSize + end - start);
};
