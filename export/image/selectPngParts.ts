import type {BufferedReader, FilePart} from '../../imaging/bufferedReader';
import {
  encodePngChunk,
  PNG_SIGNATURE,
  readPngChunks,
} from '../../imaging/png/chunks';
import {IMAGE_CHUNK_TYPES} from '../../imaging/png/chunkTypes';

/** Lists the parts of a PNG that has only what decoding needs, and exifBytes. */
export const selectPngParts = async (
  reader: BufferedReader,
  exifBytes: Uint8Array,
): Promise<FilePart[]> => {
  const [headerChunk, ...chunks] = await readPngChunks(reader);
  return [
    PNG_SIGNATURE,
    headerChunk,
    encodePngChunk('eXIf', exifBytes),
    ...chunks.filter(({type}) => IMAGE_CHUNK_TYPES.includes(type)),
  ];
};
