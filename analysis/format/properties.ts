import type {CaptureFields} from '../metadata/captureFields';
import {getDisplaySize} from '../metadata/orientation';
import type {ExifData, ImageInfo} from '../metadata/types';
import {BOOLEAN_LABELS, ORIENTATION_LABELS, PROPERTY_LABELS} from './strings';
import {
  formatAltitude,
  formatByteCount,
  formatDimensions,
  formatExposureTime,
  formatFNumber,
  formatFocalLength,
  formatLatitude,
  formatLongitude,
  formatMegapixels,
  formatNullable,
  formatTakenAt,
} from './values';

export interface Property {
  label: string;
  /** Null if the photo has no such value. */
  value: string | null;
}

type PositionFields = Pick<ExifData, 'latitude' | 'longitude' | 'altitude'>;

const createProperty = (
  name: keyof typeof PROPERTY_LABELS,
  value: string | null,
): Property => ({label: PROPERTY_LABELS[name], value});

export const describeImageInfo = (
  info: ImageInfo,
): Record<'highlights' | 'details', Property[]> => ({
  highlights: [
    createProperty('resolution', formatMegapixels(info.megapixels)),
    createProperty('fileSize', formatByteCount(info.fileSizeBytes)),
    createProperty('format', info.format),
  ],
  details: [
    createProperty('dimensions', formatDimensions(getDisplaySize(info))),
    createProperty('aspectRatio', info.aspectRatio),
    createProperty('colorSpace', info.colorSpace),
    createProperty('bitDepth', `${info.bitDepth}-bit`),
    createProperty(
      'transparency',
      info.hasAlpha ? BOOLEAN_LABELS.yes : BOOLEAN_LABELS.no,
    ),
    createProperty('orientation', ORIENTATION_LABELS[info.orientation]),
  ],
});

export const describeCapture = (
  exif: CaptureFields,
): Record<'camera' | 'exposure' | 'lens' | 'date', Property[]> => ({
  camera: [
    createProperty('make', exif.make),
    createProperty('model', exif.model),
  ],
  exposure: [
    createProperty('aperture', formatNullable(exif.fNumber, formatFNumber)),
    createProperty(
      'shutter',
      formatNullable(exif.exposureTime, formatExposureTime),
    ),
    createProperty('iso', formatNullable(exif.iso, String)),
  ],
  lens: [
    createProperty('lens', exif.lens),
    createProperty(
      'focalLength',
      formatNullable(exif.focalLength, formatFocalLength),
    ),
  ],
  date: [createProperty('taken', formatNullable(exif.takenAt, formatTakenAt))],
});

/** Returns no properties for a photo without a position. */
export const describePosition = ({
  latitude,
  longitude,
  altitude,
}: PositionFields): Property[] => {
  if (latitude === null || longitude === null) {
    return [];
  }
  return [
    createProperty(
      'coordinates',
      `${formatLatitude(latitude)}, ${formatLongitude(longitude)}`,
    ),
    createProperty('altitude', formatNullable(altitude, formatAltitude)),
  ];
};
