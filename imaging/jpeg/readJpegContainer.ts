import type {ColorModel} from '../../analysis/metadata/colorSpace';
import type {ImageHeader} from '../../analysis/metadata/imageInfo';
import {AppError} from '../../services/AppError';
import {type BufferedReader, getPartLength, readParts} from '../bufferedReader';
import {createByteCursor} from '../byteCursor';
import type {Container, MetadataBlock} from '../types';
import {
  type JpegSegment,
  readJpegSegments,
  SEGMENT_HEADER_LENGTH,
  START_OF_IMAGE,
} from './segments';
import {hasDataBesideScans, inspectTail} from './tail';

// The length of a JFIF segment that has no thumbnail.
const JFIF_SEGMENT_LENGTH = 18;

const COLOR_MODELS_BY_COMPONENT_COUNT: Record<number, ColorModel> = {
  1: 'Grayscale',
  4: 'CMYK',
};

/** Returns the frame header. Throws unless segments also include a scan. */
const getFrameSegment = (segments: JpegSegment[]) => {
  const frame = segments.find(({kind}) => kind === 'frame');
  if (!frame || !segments.some(({kind}) => kind === 'scan')) {
    throw new AppError('damagedFile', 'JPEG lacks an SOFn or SOS segment');
  }
  return frame;
};

const parseFrameHeader = (bytes: Uint8Array): ImageHeader => {
  const cursor = createByteCursor(bytes.subarray(SEGMENT_HEADER_LENGTH));
  return {
    format: 'JPEG',
    bitDepth: cursor.readUint(1),
    height: cursor.readUint(2),
    width: cursor.readUint(2),
    colorModel: COLOR_MODELS_BY_COMPONENT_COUNT[cursor.readUint(1)] ?? 'RGB',
    hasAlpha: false,
  };
};

const getSegmentBlocks = (segment: JpegSegment): MetadataBlock[] => {
  const {kind, start, end} = segment;
  switch (kind) {
    case 'exif':
    case 'comment':
      return [{kind, parts: [{start: start + SEGMENT_HEADER_LENGTH, end}]}];
    case 'frame':
    case 'jfif':
      return [{kind: 'encoding', parts: [START_OF_IMAGE, segment]}];
    case 'xmp':
    case 'photoshop':
      return [{kind: 'text', parts: [START_OF_IMAGE, segment]}];
    default:
      return [];
  }
};

const getBlocks = (segments: JpegSegment[]): MetadataBlock[] => {
  const blocks = segments.flatMap(getSegmentBlocks);
  // A profile can span several segments.
  const profile = segments.filter(({kind}) => kind === 'icc');
  return profile.length === 0
    ? blocks
    : [{kind: 'encoding', parts: [START_OF_IMAGE, ...profile]}, ...blocks];
};

const hasUnreadableSegment = (segments: JpegSegment[]) =>
  segments.some((segment, index) => {
    const previousEnd = segments[index - 1]?.end ?? START_OF_IMAGE.length;
    const followsStrayBytes = segment.start > previousEnd;
    const hasThumbnail =
      segment.kind === 'jfif' && getPartLength(segment) > JFIF_SEGMENT_LENGTH;
    return segment.kind === 'unknown' || followsStrayBytes || hasThumbnail;
  });

export const readJpegContainer = async (
  reader: BufferedReader,
): Promise<Container> => {
  const segments = await readJpegSegments(reader, {lastKind: 'scan'});
  const frameBytes = await readParts(reader, [getFrameSegment(segments)]);
  const scanStart = segments[segments.length - 1].end;
  return {
    header: parseFrameHeader(frameBytes),
    blocks: getBlocks(segments),
    ...(await inspectTail(reader, scanStart)),
    hasUnreadableData: async () =>
      hasUnreadableSegment(segments) || hasDataBesideScans(reader, scanStart),
  };
};
