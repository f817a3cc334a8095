import pick from 'lodash/pick';
import pickBy from 'lodash/pickBy';
import {CAPTURE_FIELD_NAMES, type CaptureFields} from './captureFields';
import {splitTagKey} from './tags';
import type {ExifData} from './types';

export type LocationFreeExif = CaptureFields & Pick<ExifData, 'allTags'>;

// An allow-list, because a caption, a keyword or a time zone can give the location.
const ALLOWED_EXIF_NAMES = new Set([
  'ApertureValue',
  'BrightnessValue',
  'ColorSpace',
  'Contrast',
  'DateTimeDigitized',
  'DateTimeOriginal',
  'DigitalZoomRatio',
  'ExposureBiasValue',
  'ExposureMode',
  'ExposureProgram',
  'ExposureTime',
  'Flash',
  'FNumber',
  'FocalLength',
  'FocalLengthIn35mmFilm',
  'ISOSpeedRatings',
  'LensMake',
  'LensModel',
  'LensSpecification',
  'LightSource',
  'Make',
  'MaxApertureValue',
  'MeteringMode',
  'Model',
  'Orientation',
  'RecommendedExposureIndex',
  'ResolutionUnit',
  'Saturation',
  'SceneCaptureType',
  'Sharpness',
  'ShutterSpeedValue',
  'SubjectDistance',
  'WhiteBalance',
  'XResolution',
  'YResolution',
]);

const isAllowedKey = (key: string) => {
  const {group, name} = splitTagKey(key);
  return group === 'EXIF' && ALLOWED_EXIF_NAMES.has(name);
};

export const removeLocation = (exif: ExifData): LocationFreeExif => ({
  ...pick(exif, CAPTURE_FIELD_NAMES),
  allTags: pickBy(exif.allTags, (_value, key) => isAllowedKey(key)),
});
