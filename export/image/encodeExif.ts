import pickBy from 'lodash/pickBy';
import piexif, {type Directory, type TagValue} from 'piexifjs';
import {
  type CaptureFields,
  MAX_SHORT_ISO,
} from '../../analysis/metadata/captureFields';
import {
  ADOBE_RGB,
  ADOBE_RGB_INTEROPERABILITY_INDEX,
  EXIF_COLOR_SPACES,
  SRGB,
} from '../../analysis/metadata/colorSpace';
import type {Position} from '../../analysis/metadata/position';
import {encodeLatin1} from '../../imaging/bytes';
import {
  encodeCoordinate,
  encodeDateTime,
  encodeRational,
  encodeText,
} from './exifValues';

const {ImageIFD, ExifIFD, GPSIFD, InteropIFD} = piexif;

const JPEG_PREFIX = 'Exif\0\0';
const EXIF_VERSION = '0232';
const GPS_VERSION = [2, 3, 0, 0];

/** Everything that a new EXIF block holds. */
export interface ExifContent {
  orientation: number;
  colorSpace: string;
  capture: CaptureFields | null;
  position: Position | null;
}

/** A null value omits the tag. */
type Entries = Record<number, TagValue | null>;

const omitNulls = (entries: Entries) =>
  pickBy(entries, value => value !== null) as Directory;

const getCameraEntries = ({make, model}: CaptureFields): Entries => ({
  [ImageIFD.Make]: encodeText(make),
  [ImageIFD.Model]: encodeText(model),
});

const getIsoEntries = (iso: number | null): Entries =>
  iso !== null && iso > MAX_SHORT_ISO
    ? {
        [ExifIFD.ISOSpeedRatings]: MAX_SHORT_ISO,
        [ExifIFD.RecommendedExposureIndex]: iso,
      }
    : {[ExifIFD.ISOSpeedRatings]: iso};

const getSettingEntries = (capture: CaptureFields): Entries => ({
  [ExifIFD.LensModel]: encodeText(capture.lens),
  [ExifIFD.FNumber]: encodeRational(capture.fNumber),
  [ExifIFD.ExposureTime]: encodeRational(capture.exposureTime),
  [ExifIFD.FocalLength]: encodeRational(capture.focalLength),
  [ExifIFD.DateTimeOriginal]: encodeDateTime(capture.takenAt),
  ...getIsoEntries(capture.iso),
});

const getAltitudeEntries = (altitude: number): Entries => ({
  [GPSIFD.GPSAltitudeRef]: altitude < 0 ? 1 : 0,
  [GPSIFD.GPSAltitude]: encodeRational(Math.abs(altitude)),
});

const getGpsEntries = ({latitude, longitude, altitude}: Position): Entries => {
  if (latitude === null || longitude === null) {
    return {};
  }
  return {
    [GPSIFD.GPSVersionID]: GPS_VERSION,
    [GPSIFD.GPSLatitudeRef]: latitude < 0 ? 'S' : 'N',
    [GPSIFD.GPSLatitude]: encodeCoordinate(latitude),
    [GPSIFD.GPSLongitudeRef]: longitude < 0 ? 'W' : 'E',
    [GPSIFD.GPSLongitude]: encodeCoordinate(longitude),
    ...(altitude !== null && getAltitudeEntries(altitude)),
  };
};

// Most cameras embed no profile, and declare their color space only in EXIF.
const COLOR_SPACE_CODES = new Map([
  [SRGB, EXIF_COLOR_SPACES.srgb],
  [ADOBE_RGB, EXIF_COLOR_SPACES.uncalibrated],
]);

/** Returns a TIFF structure, without the identifier of a JPEG segment. */
export const encodeExif = ({
  orientation,
  colorSpace,
  capture,
  position,
}: ExifContent) => {
  const payload = piexif.dump({
    '0th': omitNulls({
      [ImageIFD.Orientation]: orientation,
      ...(capture && getCameraEntries(capture)),
    }),
    Exif: omitNulls({
      [ExifIFD.ExifVersion]: EXIF_VERSION,
      [ExifIFD.ColorSpace]: COLOR_SPACE_CODES.get(colorSpace) ?? null,
      ...(capture && getSettingEntries(capture)),
    }),
    GPS: position ? omitNulls(getGpsEntries(position)) : {},
    Interop:
      colorSpace === ADOBE_RGB
        ? {[InteropIFD.InteroperabilityIndex]: ADOBE_RGB_INTEROPERABILITY_INDEX}
        : {},
  });
  const tiff = payload.slice(JPEG_PREFIX.length);
  // piexifjs omits the last directory's next-directory offset, which readers expect.
  return encodeLatin1(`${tiff}\0\0\0\0`);
};
