import {type BufferedReader, type FilePart} from '../../imaging/bufferedReader';
import {APPLICATION_SEGMENTS} from '../../imaging/jpeg/markers';
import {
  encodeSegmentPrefix,
  type JpegSegment,
  readJpegSegments,
  SEGMENT_HEADER_LENGTH,
  START_OF_IMAGE,
} from '../../imaging/jpeg/segments';

// After the identifier: JFIF's version and density, or Adobe's color transform.
const FIELDS_LENGTH = 7;
const EXIF_PADDING = Uint8Array.of(0);
const NO_THUMBNAIL = Uint8Array.of(0, 0);

/** Keeps a segment's fixed fields, and replaces what follows them with suffix. */
const rebuildSegment = (
  kind: 'jfif' | 'adobe',
  segment: JpegSegment,
  suffix = new Uint8Array(0),
): FilePart[] => {
  const {identifier} = APPLICATION_SEGMENTS[kind];
  const start = segment.start + SEGMENT_HEADER_LENGTH + identifier.length;
  const end = start + FIELDS_LENGTH;
  if (end > segment.end) {
    return [];
  }
  const prefix = encodeSegmentPrefix(kind, FIELDS_LENGTH + suffix.length);
  return [prefix, {start, end}, suffix];
};

const selectImageParts = (segment: JpegSegment): FilePart[] => {
  switch (segment.kind) {
    case 'icc':
    case 'table':
    case 'frame':
    case 'scan':
    case 'end':
      return [segment];
    case 'adobe':
      return rebuildSegment('adobe', segment);
    default:
      return [];
  }
};

/** Lists the parts of a JPEG that has only what decoding needs, and exifBytes. */
export const selectJpegParts = async (
  reader: BufferedReader,
  exifBytes: Uint8Array,
): Promise<FilePart[]> => {
  const segments = await readJpegSegments(reader);
  const jfif = segments.find(({kind}) => kind === 'jfif');
  return [
    START_OF_IMAGE,
    ...(jfif ? rebuildSegment('jfif', jfif, NO_THUMBNAIL) : []),
    encodeSegmentPrefix('exif', EXIF_PADDING.length + exifBytes.length),
    EXIF_PADDING,
    exifBytes,
    ...segments.flatMap(selectImageParts),
  ];
};
