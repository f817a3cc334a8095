import sumBy from 'lodash/sumBy';
import {AppError} from '../../services/AppError';
import type {ByteRange} from '../../services/FileStore';
import {
  type BufferedReader,
  type FilePart,
  getPartLength,
  MAX_READ_LENGTH,
} from '../bufferedReader';
import {
  concatBytes,
  decodeLatin1,
  decodeUint,
  encodeLatin1,
  encodeUint,
} from '../bytes';
import {
  APPLICATION_SEGMENTS,
  type ApplicationKind,
  getSegmentKind,
  isSegmentMarker,
  MARKER_PREFIX,
  MARKERS,
  type SegmentKind,
} from './markers';

const MARKER_LENGTH = 2;
const MAX_IDENTIFIER_LENGTH = 32;
// Bounds memory. 250 MB of full segments are fewer than 4,000.
const MAX_SEGMENT_COUNT = 10_000;

/** The marker and the length field. */
export const SEGMENT_HEADER_LENGTH = 4;
export const START_OF_IMAGE = Uint8Array.of(MARKER_PREFIX, MARKERS.SOI);

/** The range starts at the marker. A scan's range includes its compressed data. */
export interface JpegSegment extends ByteRange {
  kind: SegmentKind;
}

const findMarkerIndex = (bytes: Uint8Array) => {
  // indexOf is native, so the interpreter visits about one byte in 200.
  let index = bytes.indexOf(MARKER_PREFIX);
  while (index >= 0 && !isSegmentMarker(bytes[index + 1])) {
    index = bytes.indexOf(MARKER_PREFIX, index + 1);
  }
  return index;
};

const findMarkerOffset = async (reader: BufferedReader, start: number) => {
  let offset = start;
  // The marker is usually at start. Only scan data needs long reads.
  let readLength = MARKER_LENGTH;
  while (offset + MARKER_LENGTH <= reader.fileSize) {
    await reader.readBytes(offset, readLength);
    const bytes = reader.peekBytes(offset);
    const index = findMarkerIndex(bytes);
    if (index >= 0) {
      return offset + index;
    }
    // The last byte may be the first half of a marker.
    offset += bytes.length - 1;
    readLength = MAX_READ_LENGTH;
  }
  throw new AppError('truncatedFile', `No JPEG marker after offset ${start}`);
};

const readSegment = async (
  reader: BufferedReader,
  start: number,
): Promise<JpegSegment> => {
  const bytes = await reader.readBytes(
    start,
    SEGMENT_HEADER_LENGTH + MAX_IDENTIFIER_LENGTH,
  );
  const marker = bytes[1];
  if (marker === MARKERS.SOI) {
    throw new AppError('damagedFile', `Second SOI marker at offset ${start}`);
  }
  if (marker === MARKERS.EOI) {
    return {kind: 'end', start, end: start + MARKER_LENGTH};
  }
  const lengthField = bytes.subarray(MARKER_LENGTH, SEGMENT_HEADER_LENGTH);
  const length = Math.max(
    MARKER_LENGTH + decodeUint(lengthField),
    SEGMENT_HEADER_LENGTH,
  );
  if (start + length > reader.fileSize) {
    throw new AppError(
      'truncatedFile',
      `JPEG segment at offset ${start} exceeds fileSize ${reader.fileSize}`,
    );
  }
  const prefix = decodeLatin1(bytes.subarray(SEGMENT_HEADER_LENGTH, length));
  return {kind: getSegmentKind(marker, prefix), start, end: start + length};
};

/**
 * Lists the segments from start up to EOI, or up to the first one of lastKind.
 * start may be inside scan data. Skips stray bytes, as decoders do.
 */
export const readJpegSegments = async (
  reader: BufferedReader,
  {
    start = START_OF_IMAGE.length,
    lastKind = 'end',
  }: {start?: number; lastKind?: SegmentKind} = {},
) => {
  const segments: JpegSegment[] = [];
  let offset = await findMarkerOffset(reader, start);
  while (segments.length < MAX_SEGMENT_COUNT) {
    const segment = await readSegment(reader, offset);
    if (segment.kind === lastKind || segment.kind === 'end') {
      return [...segments, segment];
    }
    offset = await findMarkerOffset(reader, segment.end);
    segments.push(
      segment.kind === 'scan' ? {...segment, end: offset} : segment,
    );
  }
  throw new AppError(
    'damagedFile',
    `JPEG has more than ${MAX_SEGMENT_COUNT} segments`,
  );
};

/** Encodes all of an APPn segment that precedes its dataLength bytes of data. */
export const encodeSegmentPrefix = (
  kind: ApplicationKind,
  dataLength: number,
) => {
  const {marker, identifier} = APPLICATION_SEGMENTS[kind];
  const length = SEGMENT_HEADER_LENGTH + identifier.length + dataLength;
  return concatBytes([
    Uint8Array.of(MARKER_PREFIX, marker),
    encodeUint(length - MARKER_LENGTH, 2),
    encodeLatin1(identifier),
  ]);
};

/** Makes a JPEG of one segment, in which exifreader accepts metadata of any origin. */
export const wrapInJpeg = <Part extends FilePart>(
  kind: ApplicationKind,
  parts: Part[],
) => [
  START_OF_IMAGE,
  encodeSegmentPrefix(kind, sumBy(parts, getPartLength)),
  ...parts,
];
