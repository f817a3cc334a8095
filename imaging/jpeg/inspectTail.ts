import {AppError} from '../../services/AppError';
import {type BufferedReader, MAX_READ_LENGTH} from '../bufferedReader';
import {containsBytes, encodeLatin1} from '../bytes';
import {hasTrailer} from '../trailer';
import {MARKER_PREFIX, MARKERS, type SegmentKind} from './markers';
import {readJpegSegments} from './segments';

// Constant, so that the cost of reading a JPEG is independent of its image data.
const TAIL_LENGTH = 256 * 1024;
const END_OF_IMAGE = Uint8Array.of(MARKER_PREFIX, MARKERS.EOI);
// The type of an MP4 movie box, and the high bytes of its first child's size.
const MOVIE_BOX_PATTERN = encodeLatin1('moov\0\0\0');
const IMAGE_DATA_KINDS: SegmentKind[] = ['table', 'scan', 'end'];

/** Scan data can't contain EOI, so any match shows that the scans ended. */
const assertEndOfImage = async (reader: BufferedReader, scanStart: number) => {
  // Reads overlap by one byte, since a marker can span two of them.
  for (let end = reader.fileSize; end > scanStart; end -= MAX_READ_LENGTH - 1) {
    const start = Math.max(scanStart, end - MAX_READ_LENGTH);
    const bytes = await reader.readBytes(start, end - start);
    if (containsBytes(bytes, END_OF_IMAGE)) {
      return;
    }
  }
  throw new AppError(
    'truncatedFile',
    `No EOI marker after offset ${scanStart}`,
  );
};

const isImageDataOnly = async (reader: BufferedReader, start: number) => {
  // The walk fails if start is inside a trailer, or if the file is truncated.
  const segments = await readJpegSegments(reader, {start}).catch(() => null);
  return (
    segments !== null &&
    segments.every(({kind}) => IMAGE_DATA_KINDS.includes(kind)) &&
    !(await hasTrailer(reader, segments[segments.length - 1].end))
  );
};

/** Reports what follows the image data at scanStart. Rejects a truncated file. */
export const inspectTail = async (
  reader: BufferedReader,
  scanStart: number,
) => {
  const getTailStart = (length: number) =>
    Math.max(scanStart, reader.fileSize - length);
  if (await isImageDataOnly(reader, getTailStart(TAIL_LENGTH))) {
    return {hasUnreadableData: false, hasEmbeddedVideo: false};
  }
  const lastBytes = await reader.readBytes(
    getTailStart(MAX_READ_LENGTH),
    MAX_READ_LENGTH,
  );
  await assertEndOfImage(reader, scanStart);
  return {
    hasUnreadableData: true,
    hasEmbeddedVideo: containsBytes(lastBytes, MOVIE_BOX_PATTERN),
  };
};
