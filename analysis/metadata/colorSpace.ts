import {getNumber, getStrings, type Tag} from './tags';
import {truncateText} from './truncateText';

export type ColorModel = 'RGB' | 'Grayscale' | 'CMYK';

/** ITU-T H.273 codes, from HEIC's nclx box or PNG's cICP chunk. */
export interface ColorCodePoints {
  primaries: number;
  transfer: number;
}

export const SRGB = 'sRGB';
export const ADOBE_RGB = 'Adobe RGB';
const DISPLAY_P3 = 'Display P3';

export const SRGB_CODE_POINTS: ColorCodePoints = {primaries: 1, transfer: 13};

/** Values of the EXIF ColorSpace tag. Only some cameras write adobeRgb. */
export const EXIF_COLOR_SPACES = {srgb: 1, adobeRgb: 2, uncalibrated: 0xffff};
/** The standard declaration of Adobe RGB, together with `uncalibrated`. */
export const ADOBE_RGB_INTEROPERABILITY_INDEX = 'R03';

const MAX_NAME_LENGTH = 60;

const PROFILE_NAMES = [
  {name: DISPLAY_P3, pattern: /^Display P3$|P3.* sRGB Transfer|^sRGB .*P3/},
  {name: ADOBE_RGB, pattern: /Adobe ?RGB/},
  // c2 and uRGB are compact sRGB profiles that web services embed.
  {name: SRGB, pattern: /^(sRGB(?!.*linear)|c2$|uRGB$)/i},
];

const NAMES_BY_PRIMARIES: Record<number, string | undefined> = {
  1: SRGB,
  5: 'Rec. 601',
  6: 'Rec. 601',
  9: 'Rec. 2020',
  11: 'DCI-P3',
  12: DISPLAY_P3,
};

const HDR_NAMES_BY_TRANSFER: Record<number, string | undefined> = {
  16: 'PQ',
  18: 'HLG',
};

const getProfileName = (tags: Tag[]) => {
  const [description] = getStrings(tags, ['ICC:ICC Description']);
  if (!description) {
    return undefined;
  }
  return (
    PROFILE_NAMES.find(({pattern}) => pattern.test(description))?.name ??
    truncateText(description, MAX_NAME_LENGTH)
  );
};

const getCodePointName = ({primaries, transfer}: ColorCodePoints) => {
  const name = NAMES_BY_PRIMARIES[primaries];
  const hdrName = HDR_NAMES_BY_TRANSFER[transfer];
  return name && hdrName ? `${name} ${hdrName}` : name;
};

const getExifName = (tags: Tag[]) => {
  const code = getNumber(tags, 'EXIF:ColorSpace');
  if (code === EXIF_COLOR_SPACES.srgb) {
    return SRGB;
  }
  const [index] = getStrings(tags, ['EXIF:InteroperabilityIndex']);
  const isAdobeRgb =
    code === EXIF_COLOR_SPACES.adobeRgb ||
    index === ADOBE_RGB_INTEROPERABILITY_INDEX;
  return isAdobeRgb ? ADOBE_RGB : undefined;
};

export const getColorSpaceName = (
  {
    colorModel,
    codePoints,
  }: {colorModel: ColorModel; codePoints?: ColorCodePoints},
  tags: Tag[],
) => {
  if (colorModel !== 'RGB') {
    const profileName = getProfileName(tags);
    return profileName ? `${colorModel}, ${profileName}` : colorModel;
  }
  return (
    getProfileName(tags) ??
    (codePoints && getCodePointName(codePoints)) ??
    getExifName(tags) ??
    'Untagged RGB'
  );
};
