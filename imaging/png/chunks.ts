import CRC32 from 'crc-32';
import {AppError} from '../../services/AppError';
import type {ByteRange} from '../../services/FileStore';
import {type BufferedReader, getPartLength} from '../bufferedReader';
import {
  concatBytes,
  decodeLatin1,
  decodeUint,
  encodeLatin1,
  encodeUint,
} from '../bytes';

// The length field and the type.
const CHUNK_HEADER_LENGTH = 8;
const CRC_LENGTH = 4;
const CHUNK_TYPE_PATTERN = /^[A-Za-z]{4}$/;
// Bounds memory. 250 MB of 8 KB chunks are about 30,000.
const MAX_CHUNK_COUNT = 100_000;

export const PNG_SIGNATURE = encodeLatin1('\x89PNG\r\n\x1a\n');

/** The range includes the header and the CRC. For IDAT it can span many chunks. */
export interface PngChunk extends ByteRange {
  type: string;
}

export const getChunkDataRange = ({start, end}: PngChunk): ByteRange => ({
  start: start + CHUNK_HEADER_LENGTH,
  end: end - CRC_LENGTH,
});

const readChunk = async (
  reader: BufferedReader,
  start: number,
): Promise<PngChunk> => {
  const header = await reader.readBytes(start, CHUNK_HEADER_LENGTH);
  const dataLength = decodeUint(header.subarray(0, 4));
  return {
    type: decodeLatin1(header.subarray(4)),
    start,
    end: start + CHUNK_HEADER_LENGTH + dataLength + CRC_LENGTH,
  };
};

/**
 * Encoders split image data into thousands of IDAT chunks of one length, which
 * must be consecutive. A binary search finds the last without reading the rest.
 */
const findIdatRunEnd = async (reader: BufferedReader, first: PngChunk) => {
  const stride = getPartLength(first);
  const isInRun = async (index: number) => {
    const chunk = await readChunk(reader, first.start + index * stride);
    return chunk.type === 'IDAT' && getPartLength(chunk) === stride;
  };
  if (!(await isInRun(1))) {
    return first.end;
  }
  let minCount = 1;
  let maxCount = Math.floor((reader.fileSize - first.start) / stride);
  while (minCount < maxCount) {
    const count = Math.ceil((minCount + maxCount) / 2);
    if (await isInRun(count - 1)) {
      minCount = count;
    } else {
      maxCount = count - 1;
    }
  }
  return first.start + minCount * stride;
};

const assertValidChunk = ({type, start, end}: PngChunk, fileSize: number) => {
  if (end > fileSize) {
    throw new AppError(
      'truncatedFile',
      `PNG chunk at offset ${start} exceeds fileSize ${fileSize}`,
    );
  }
  if (!CHUNK_TYPE_PATTERN.test(type)) {
    throw new AppError(
      'damagedFile',
      `PNG chunk type at offset ${start} must be four letters`,
    );
  }
};

const assertRequiredChunks = (chunks: PngChunk[]) => {
  if (chunks[0].type !== 'IHDR' || !chunks.some(({type}) => type === 'IDAT')) {
    throw new AppError('damagedFile', 'PNG lacks a leading IHDR or an IDAT');
  }
};

/** Lists the chunks from IHDR to IEND. */
export const readPngChunks = async (reader: BufferedReader) => {
  const chunks: PngChunk[] = [];
  let offset = PNG_SIGNATURE.length;
  while (chunks.length < MAX_CHUNK_COUNT) {
    const chunk = await readChunk(reader, offset);
    assertValidChunk(chunk, reader.fileSize);
    offset =
      chunk.type === 'IDAT' ? await findIdatRunEnd(reader, chunk) : chunk.end;
    chunks.push({...chunk, end: offset});
    if (chunk.type === 'IEND') {
      assertRequiredChunks(chunks);
      return chunks;
    }
  }
  throw new AppError(
    'damagedFile',
    `PNG has more than ${MAX_CHUNK_COUNT} chunks`,
  );
};

export const encodePngChunk = (type: string, data: Uint8Array) => {
  const content = concatBytes([encodeLatin1(type), data]);
  return concatBytes([
    encodeUint(data.length, 4),
    content,
    encodeUint(CRC32.buf(content), CRC_LENGTH),
  ]);
};
