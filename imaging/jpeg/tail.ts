import {AppError} from '../../services/AppError';
import type {BufferedReader} from '../bufferedReader';
import {containsBytes, encodeLatin1} from '../bytes';
import {hasTrailer} from '../trailer';
import {MARKER_PREFIX, MARKERS, type SegmentKind} from './markers';
import {readJpegSegments} from './segments';

// Constants, so that the cost of a complete JPEG has a bound at any file size.
const TAIL_LENGTH = 64 * 1024;
const MAX_SEARCH_LENGTH = 2 * 1024 * 1024;

const END_OF_IMAGE = Uint8Array.of(MARKER_PREFIX, MARKERS.EOI);
// The type of an MP4 movie box, and the high bytes of its first child's size.
const MOVIE_BOX_PATTERN = encodeLatin1('moov\0\0\0');
const IMAGE_DATA_KINDS: SegmentKind[] = ['table', 'scan', 'end'];

const readTail = (reader: BufferedReader, scanStart: number, end: number) => {
  const start = Math.max(scanStart, end - TAIL_LENGTH);
  return reader.readBytes(start, end - start);
};

/** Scan data can't contain EOI, so any match shows that the scans ended. */
const assertEndOfImage = async (reader: BufferedReader, scanStart: number) => {
  // Reads overlap by one byte, since a marker can span two of them.
  for (let end = reader.fileSize; end > scanStart; end -= TAIL_LENGTH - 1) {
    if (containsBytes(await readTail(reader, scanStart, end), END_OF_IMAGE)) {
      return;
    }
  }
  throw new AppError(
    'truncatedFile',
    `No EOI marker after offset ${scanStart}`,
  );
};

/** scanStart is the offset of the first scan's data. Rejects a truncated file. */
export const inspectTail = async (
  reader: BufferedReader,
  scanStart: number,
) => {
  const tail = await readTail(reader, scanStart, reader.fileSize);
  await assertEndOfImage(reader, scanStart);
  return {
    mayEndWithVideo: !containsBytes(tail.slice(-2), END_OF_IMAGE),
    hasVideoBoxes: containsBytes(tail, MOVIE_BOX_PATTERN),
  };
};

/** True for a metadata segment between scans, an appended image or a trailer. */
export const hasDataBesideScans = async (
  reader: BufferedReader,
  scanStart: number,
) => {
  const start = Math.max(scanStart, reader.fileSize - MAX_SEARCH_LENGTH);
  // The walk can fail if start is inside a trailer.
  const segments = await readJpegSegments(reader, {start}).catch(() => null);
  return (
    segments === null ||
    segments.some(({kind}) => !IMAGE_DATA_KINDS.includes(kind)) ||
    hasTrailer(reader, segments[segments.length - 1].end)
  );
};
