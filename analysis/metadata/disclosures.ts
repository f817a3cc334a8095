import {getNumber, type Tag} from './tags';
import type {Disclosure} from './types';

interface DisclosureRule {
  disclosure: Disclosure;
  /** Tested on a tag's key, such as `XMP:LocationShown.City`. */
  keyPatterns: RegExp[];
  /** What a value must contain to be more than a blank or a default. */
  valuePattern?: RegExp;
}

/** What the file's structure shows, apart from its tags. */
interface StructureFindings {
  hasEmbeddedVideo: boolean;
  hasUnreadableData: boolean;
}

const NONZERO_DIGIT_PATTERN = /[1-9]/;

const RULES: DisclosureRule[] = [
  {
    disclosure: 'position',
    keyPatterns: [
      /(Latitude|Longt?itude|Altitude|\b(lat|lon|lng))$/i,
      /(GPS|GPS ?Position|Coordinates|Geohash)$/i,
    ],
    valuePattern: NONZERO_DIGIT_PATTERN,
  },
  {
    disclosure: 'placeNames',
    keyPatterns: [
      /\b(City|State|Province|Country|Landmark|WorldRegion)/i,
      /\b(Sub)?Location|GPSAreaInformation|\b(Address|Street|Place(Name)?|Venue)$/i,
    ],
  },
  {
    disclosure: 'cellTower',
    keyPatterns: [/:(mcc|mnc|lac|cgi|cellid)$/i],
    valuePattern: NONZERO_DIGIT_PATTERN,
  },
  {
    disclosure: 'owner',
    keyPatterns: [
      /Artist|Author|Owner|Photographer|By-line|Writer|Credit|Contact/i,
      /Copyright|\b(Rights|Creator|Contributor|Publisher)$|CreatorName/i,
    ],
  },
  {
    disclosure: 'serialNumbers',
    keyPatterns: [/Serial ?N/i],
    valuePattern: NONZERO_DIGIT_PATTERN,
  },
  {
    disclosure: 'date',
    keyPatterns: [/Date|Creation ?Time|TimeStamp|\bWhen$/i],
    valuePattern: /(18|19|20)\d\d/,
  },
  {
    disclosure: 'camera',
    keyPatterns: [/:(Lens|UniqueCamera)?(Make|Model)$|:Lens$/i],
  },
  {
    disclosure: 'description',
    keyPatterns: [
      /:(Image|User|XP|Ext)?(Description|Comments?|Title|Notes)$/i,
      /Caption|Headline|Keyword|Subject$|TagsList|Instructions|^Event/i,
      /(Object|Document) ?Name|Person|RegionList\.Name/i,
      // Free text. With a prefix, as in `exif:Flash`, it is a copy of another tag.
      /^PNG:(?!Software|Make|Model|Creation Time|.*date)[^:]+$/,
    ],
  },
];

// Text that cameras and phones write by themselves into a field left unset.
const DEFAULT_TEXT_PATTERN =
  /^(-*|Unknown|None|Default|Screenshot|SONY DSC|DCF 1\.0|.*DIGITAL CAMERA)$/i;

// A color profile's date and copyright are those of its vendor.
const COLOR_PROFILE_KEY_PATTERN = /^(ICC|PNG:icc):/;

const MOTION_PHOTO_KEYS = ['XMP:MotionPhoto', 'XMP:MicroVideo'];

export const hasMotionPhotoTag = (tags: Tag[]) =>
  MOTION_PHOTO_KEYS.some(key => getNumber(tags, key) > 0);

const matchesRule = (
  {key, value}: Tag,
  {keyPatterns, valuePattern}: DisclosureRule,
) =>
  keyPatterns.some(pattern => pattern.test(key)) &&
  (valuePattern?.test(String(value)) ?? true);

export const findDisclosures = (
  tags: Tag[],
  {hasEmbeddedVideo, hasUnreadableData}: StructureFindings,
): Disclosure[] => {
  const personalTags = tags.filter(
    ({key, value}) =>
      !COLOR_PROFILE_KEY_PATTERN.test(key) &&
      !DEFAULT_TEXT_PATTERN.test(String(value)),
  );
  const disclosures = RULES.filter(rule =>
    personalTags.some(tag => matchesRule(tag, rule)),
  ).map(({disclosure}) => disclosure);
  if (hasEmbeddedVideo) {
    disclosures.push('embeddedVideo');
  }
  if (hasUnreadableData) {
    disclosures.push('unreadableData');
  }
  return disclosures;
};
