import {AppError} from '../../services/AppError';
import type {ByteRange} from '../../services/FileStore';
import type {BufferedReader} from '../bufferedReader';
import {createByteCursor} from '../byteCursor';
import {decodeLatin1, decodeUint} from '../bytes';

const HEADER_LENGTH = 8;
const LARGE_HEADER_LENGTH = 16;
const VERSION_AND_FLAGS_LENGTH = 4;
// Special values of the size field.
const SIZE_TO_END = 0;
const SIZE_IS_LARGE = 1;
// These bound memory. A 200 MP photo has about 800 items, in tables of 16 KB.
const MAX_BOX_COUNT = 10_000;
const MAX_TABLE_LENGTH = 128 * 1024;

/** The range is the box's content, without its header. */
export interface HeicBox extends ByteRange {
  type: string;
}

const parseBoxHeader = (
  header: Uint8Array,
  {start, end}: ByteRange,
): HeicBox => {
  const size = decodeUint(header.subarray(0, 4));
  const type = decodeLatin1(header.subarray(4, HEADER_LENGTH));
  if (size === SIZE_IS_LARGE) {
    const largeSize = decodeUint(header.subarray(HEADER_LENGTH));
    return {type, start: start + LARGE_HEADER_LENGTH, end: start + largeSize};
  }
  return {
    type,
    start: start + HEADER_LENGTH,
    end: size === SIZE_TO_END ? end : start + size,
  };
};

/** Lists the boxes in range, up to the first that doesn't fit in it. */
export const readBoxes = async (reader: BufferedReader, range: ByteRange) => {
  const boxes: HeicBox[] = [];
  let start = range.start;
  while (start < range.end && boxes.length < MAX_BOX_COUNT) {
    const header = await reader.readBytes(start, LARGE_HEADER_LENGTH);
    const box = parseBoxHeader(header, {start, end: range.end});
    if (box.end < box.start || box.end > range.end) {
      break;
    }
    boxes.push(box);
    start = box.end;
  }
  return boxes;
};

export const findBox = (boxes: HeicBox[], type: string) =>
  boxes.find(box => box.type === type);

export const getRequiredBox = (boxes: HeicBox[], type: string) => {
  const box = findBox(boxes, type);
  if (!box) {
    throw new AppError('damagedFile', `HEIC lacks a box of type ${type}`);
  }
  return box;
};

/** Returns a cursor on the fields of box. */
export const openBox = async (reader: BufferedReader, {start, end}: HeicBox) =>
  createByteCursor(
    await reader.readBytes(start, Math.min(end - start, MAX_TABLE_LENGTH)),
  );

/** Opens a FullBox, whose content starts with a version and flags. */
export const openFullBox = async (reader: BufferedReader, box: HeicBox) => {
  const cursor = await openBox(reader, box);
  return {version: cursor.readUint(1), flags: cursor.readUint(3), cursor};
};

/** Lists the children of a FullBox that has fieldLength bytes of its own fields. */
export const readFullBoxChildren = (
  reader: BufferedReader,
  {start, end}: HeicBox,
  fieldLength = 0,
) =>
  readBoxes(reader, {
    start: start + VERSION_AND_FLAGS_LENGTH + fieldLength,
    end,
  });
