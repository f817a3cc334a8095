import {
  type ColorCodePoints,
  SRGB_CODE_POINTS,
} from '../../analysis/metadata/colorSpace';
import type {ImageHeader} from '../../analysis/metadata/imageInfo';
import {type BufferedReader, getPartLength} from '../bufferedReader';
import {createByteCursor} from '../byteCursor';
import {hasTrailer} from '../trailer';
import type {BlockKind, Container, MetadataBlock} from '../types';
import {
  getChunkDataRange,
  PNG_SIGNATURE,
  type PngChunk,
  readPngChunks,
} from './chunks';
import {HINT_CHUNK_TYPES, IMAGE_CHUNK_TYPES} from './chunkTypes';

const IHDR_DATA_LENGTH = 13;
// Bits of IHDR's color type.
const COLOR_FLAG = 2;
const ALPHA_FLAG = 4;

const BLOCK_KINDS_BY_CHUNK_TYPE: Record<string, BlockKind | undefined> = {
  IHDR: 'encoding',
  iCCP: 'encoding',
  pHYs: 'encoding',
  eXIf: 'exif',
  tEXt: 'text',
  zTXt: 'text',
  iTXt: 'text',
  tIME: 'text',
};

const KNOWN_CHUNK_TYPES = new Set([
  ...IMAGE_CHUNK_TYPES,
  ...HINT_CHUNK_TYPES,
  ...Object.keys(BLOCK_KINDS_BY_CHUNK_TYPE),
]);

const readCodePoints = async (
  reader: BufferedReader,
  chunks: PngChunk[],
): Promise<ColorCodePoints | undefined> => {
  const chunk = chunks.find(({type}) => type === 'cICP');
  if (chunk) {
    const {start} = getChunkDataRange(chunk);
    const [primaries, transfer] = await reader.readBytes(start, 2);
    return {primaries, transfer};
  }
  return chunks.some(({type}) => type === 'sRGB')
    ? SRGB_CODE_POINTS
    : undefined;
};

const readHeader = async (
  reader: BufferedReader,
  chunks: PngChunk[],
): Promise<ImageHeader> => {
  const range = getChunkDataRange(chunks[0]);
  const length = Math.min(getPartLength(range), IHDR_DATA_LENGTH);
  const cursor = createByteCursor(await reader.readBytes(range.start, length));
  const width = cursor.readUint(4);
  const height = cursor.readUint(4);
  const bitDepth = cursor.readUint(1);
  const colorType = cursor.readUint(1);
  return {
    format: 'PNG',
    width,
    height,
    bitDepth,
    hasAlpha:
      (colorType & ALPHA_FLAG) !== 0 ||
      chunks.some(({type}) => type === 'tRNS'),
    colorModel: colorType & COLOR_FLAG ? 'RGB' : 'Grayscale',
    codePoints: await readCodePoints(reader, chunks),
  };
};

const getChunkBlocks = (chunk: PngChunk): MetadataBlock[] => {
  const kind = BLOCK_KINDS_BY_CHUNK_TYPE[chunk.type];
  if (kind === 'exif') {
    return [{kind, parts: [getChunkDataRange(chunk)]}];
  }
  return kind ? [{kind, parts: [PNG_SIGNATURE, chunk]}] : [];
};

export const readPngContainer = async (
  reader: BufferedReader,
): Promise<Container> => {
  const chunks = await readPngChunks(reader);
  return {
    header: await readHeader(reader, chunks),
    blocks: chunks.flatMap(getChunkBlocks),
    hasVideoBoxes: false,
    mayEndWithVideo: false,
    hasUnreadableData: async () =>
      chunks.some(({type}) => !KNOWN_CHUNK_TYPES.has(type)) ||
      hasTrailer(reader, chunks[chunks.length - 1].end),
  };
};
