import {getNumber, getStrings, type Tag} from './tags';
import {getTakenAt} from './takenAt';
import {truncateText} from './truncateText';
import type {ExifData} from './types';

export const CAPTURE_FIELD_NAMES = [
  'make',
  'model',
  'lens',
  'fNumber',
  'exposureTime',
  'focalLength',
  'iso',
  'takenAt',
] as const;

export type CaptureFields = Pick<
  ExifData,
  (typeof CAPTURE_FIELD_NAMES)[number]
>;

/** The 16-bit ISO tag holds this for any higher value, which a 32-bit tag has. */
export const MAX_SHORT_ISO = 65535;

const MAX_NAME_LENGTH = 200;
// Cameras write dashes or zeros for a lens that they can't identify.
const PLACEHOLDER_NAME_PATTERN = /^(-+|0(\.0)? ?mm f\/0(\.0)?)$/;
// A value outside this range is a placeholder, such as 0 or 0xFFFFFFFF.
const MIN_SETTING = 1e-7;
const MAX_SETTING = 1e7;

const getName = (tags: Tag[], keys: string[]) => {
  const name = getStrings(tags, keys).find(
    value => !PLACEHOLDER_NAME_PATTERN.test(value),
  );
  return name ? truncateText(name, MAX_NAME_LENGTH) : null;
};

/** getCandidates runs for EXIF and then for XMP. The first valid value wins. */
const getSetting = (
  tags: Tag[],
  getCandidates: (getValue: (name: string) => number) => number[],
) =>
  ['EXIF', 'XMP']
    .flatMap(group =>
      getCandidates(name => getNumber(tags, `${group}:${name}`)),
    )
    .find(value => value >= MIN_SETTING && value <= MAX_SETTING) ?? null;

// An APEX value of 0 is nearly always a blank, not ƒ/1 or one second.
const convertApertureValue = (apex: number) => 2 ** ((apex || NaN) / 2);

const convertShutterSpeedValue = (apex: number) => 2 ** -(apex || NaN);

const getIso = (tags: Tag[]) =>
  getSetting(tags, getValue => {
    const shortIso = getValue('ISOSpeedRatings');
    return [
      shortIso === MAX_SHORT_ISO ? NaN : shortIso,
      getValue('RecommendedExposureIndex'),
      getValue('StandardOutputSensitivity'),
      getValue('ISOSpeed'),
      getValue('PhotographicSensitivity'),
      shortIso,
    ].map(Math.round);
  });

export const getCaptureFields = (tags: Tag[]): CaptureFields => ({
  make: getName(tags, ['EXIF:Make', 'XMP:Make']),
  model: getName(tags, ['EXIF:Model', 'XMP:Model']),
  lens: getName(tags, ['EXIF:LensModel', 'XMP:LensModel', 'XMP:Lens']),
  fNumber: getSetting(tags, getValue => [
    getValue('FNumber'),
    convertApertureValue(getValue('ApertureValue')),
  ]),
  exposureTime: getSetting(tags, getValue => [
    getValue('ExposureTime'),
    convertShutterSpeedValue(getValue('ShutterSpeedValue')),
  ]),
  focalLength: getSetting(tags, getValue => [getValue('FocalLength')]),
  iso: getIso(tags),
  takenAt: getTakenAt(tags),
});
