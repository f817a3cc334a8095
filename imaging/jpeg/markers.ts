import findKey from 'lodash/findKey';

export const MARKER_PREFIX = 0xff;

export const MARKERS = {
  SOF0: 0xc0,
  DHT: 0xc4,
  JPG: 0xc8,
  DAC: 0xcc,
  SOF15: 0xcf,
  RST0: 0xd0,
  RST7: 0xd7,
  SOI: 0xd8,
  EOI: 0xd9,
  SOS: 0xda,
  DQT: 0xdb,
  DNL: 0xdc,
  DRI: 0xdd,
  APP0: 0xe0,
  APP1: 0xe1,
  APP2: 0xe2,
  APP13: 0xed,
  APP14: 0xee,
  COM: 0xfe,
};

/** The known APPn segments. A payload starts with its identifier. */
export const APPLICATION_SEGMENTS = {
  jfif: {marker: MARKERS.APP0, identifier: 'JFIF\0'},
  exif: {marker: MARKERS.APP1, identifier: 'Exif\0'},
  xmp: {marker: MARKERS.APP1, identifier: 'http://ns.adobe.com/xap/1.0/\0'},
  icc: {marker: MARKERS.APP2, identifier: 'ICC_PROFILE\0'},
  photoshop: {marker: MARKERS.APP13, identifier: 'Photoshop 3.0\0'},
  adobe: {marker: MARKERS.APP14, identifier: 'Adobe'},
};

export type ApplicationKind = keyof typeof APPLICATION_SEGMENTS;

export type SegmentKind =
  ApplicationKind | 'frame' | 'table' | 'scan' | 'end' | 'comment' | 'unknown';

const KINDS_BY_MARKER: Record<number, SegmentKind> = {
  [MARKERS.DHT]: 'table',
  [MARKERS.DAC]: 'table',
  [MARKERS.DQT]: 'table',
  [MARKERS.DNL]: 'table',
  [MARKERS.DRI]: 'table',
  [MARKERS.SOS]: 'scan',
  [MARKERS.EOI]: 'end',
  [MARKERS.COM]: 'comment',
  [MARKERS.JPG]: 'unknown',
};

/** False for what scan data can hold after 0xFF: stuffing, fill and RSTn. */
export const isSegmentMarker = (marker: number) =>
  marker >= MARKERS.SOF0 &&
  marker !== MARKER_PREFIX &&
  (marker < MARKERS.RST0 || marker > MARKERS.RST7);

export const getSegmentKind = (
  marker: number,
  payloadPrefix: string,
): SegmentKind => {
  if (marker in KINDS_BY_MARKER) {
    return KINDS_BY_MARKER[marker];
  }
  if (marker <= MARKERS.SOF15) {
    return 'frame';
  }
  const kind = findKey(
    APPLICATION_SEGMENTS,
    segment =>
      segment.marker === marker && payloadPrefix.startsWith(segment.identifier),
  );
  return (kind as ApplicationKind | undefined) ?? 'unknown';
};
