import type {ImageFormat} from '../../analysis/metadata/types';
import {
  type FilePart,
  isByteRange,
  openReader,
} from '../../imaging/bufferedReader';
import {concatBytes} from '../../imaging/bytes';
import {readContainer} from '../../imaging/readContainer';
import {AppError} from '../../services/AppError';
import type {FileStore} from '../../services/FileStore';
import type {ImageOutput, OutputFormat} from '../../services/ImageRenderer';
import {encodeExif, type ExifContent} from './encodeExif';
import {selectJpegParts} from './selectJpegParts';
import {selectPngParts} from './selectPngParts';

const PART_SELECTORS = {jpeg: selectJpegParts, png: selectPngParts};

export const isSameFormat = (format: ImageFormat, outputFormat: OutputFormat) =>
  format.toLowerCase() === outputFormat;

/** Returns null unless one write can cover both parts. */
const joinParts = (first: FilePart, second: FilePart): FilePart | null => {
  if (!isByteRange(first)) {
    return isByteRange(second) ? null : concatBytes([first, second]);
  }
  return isByteRange(second) && first.end === second.start
    ? {start: first.start, end: second.end}
    : null;
};

const mergeAdjacentParts = (parts: FilePart[]) => {
  const mergedParts = parts.slice(0, 1);
  for (const part of parts.slice(1)) {
    const lastIndex = mergedParts.length - 1;
    const joinedPart = joinParts(mergedParts[lastIndex], part);
    if (joinedPart) {
      mergedParts[lastIndex] = joinedPart;
    } else {
      mergedParts.push(part);
    }
  }
  return mergedParts;
};

/**
 * Writes the compressed data and the color profile of sourceUri, unchanged, with
 * content as the only metadata. The source must have the format of output.
 */
export const replaceMetadata = async (
  fileStore: FileStore,
  sourceUri: string,
  output: ImageOutput,
  content: ExifContent,
) => {
  const reader = await openReader(fileStore, sourceUri);
  const {format} = (await readContainer(reader)).header;
  if (!isSameFormat(format, output.format)) {
    throw new AppError(
      'unsupportedFormat',
      `sourceUri must have format ${output.format}, got ${format}`,
    );
  }
  const parts = await PART_SELECTORS[output.format](
    reader,
    encodeExif(content),
  );
  await fileStore.writeBytes(output.uri, new Uint8Array(0));
  for (const part of mergeAdjacentParts(parts)) {
    if (isByteRange(part)) {
      await fileStore.appendFileRange(output.uri, sourceUri, part);
    } else {
      await fileStore.appendBytes(output.uri, part);
    }
  }
};
