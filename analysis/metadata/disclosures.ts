import {getNumber, splitTagKey, type Tag} from './tags';
import type {Disclosure} from './types';

interface DisclosureRule {
  disclosure: Disclosure;
  /** Tested on a tag's name, which for XMP is a path such as `LocationShown.City`. */
  namePatterns: RegExp[];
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
    namePatterns: [
      /(Latitude|Longt?itude|Altitude)$/i,
      /GPS ?(Coordinates|Position)?$/i,
    ],
    valuePattern: NONZERO_DIGIT_PATTERN,
  },
  {
    disclosure: 'placeNames',
    namePatterns: [
      /\b(City|State|Province|Country|Landmark|WorldRegion)/i,
      /Location|GPSAreaInformation/i,
    ],
  },
  {
    disclosure: 'cellTower',
    namePatterns: [/^(mcc|mnc|lac|cgi|cellid)$/i],
    valuePattern: NONZERO_DIGIT_PATTERN,
  },
  {
    disclosure: 'owner',
    namePatterns: [
      /Artist|Author|Owner|Photographer|By-line|Writer|Credit|Contact/i,
      /Copyright|\b(Rights|Creator|Contributor|Publisher)$|CreatorName/i,
    ],
  },
  {
    disclosure: 'serialNumbers',
    namePatterns: [/Serial ?N/i],
    valuePattern: NONZERO_DIGIT_PATTERN,
  },
  {
    disclosure: 'date',
    namePatterns: [/Date|Creation ?Time|TimeStamp|\bWhen$/i],
    valuePattern: /(18|19|20)\d\d/,
  },
  {
    disclosure: 'camera',
    namePatterns: [/^(Lens|UniqueCamera)?(Make|Model)$|^Lens$/i],
  },
  {
    disclosure: 'description',
    namePatterns: [
      /^(Image|User|XP|Ext)?(Description|Comments?|Title|Notes)$/i,
      /Caption|Headline|Keyword|Subject$|TagsList|Instructions|^Event/i,
      /(Object|Document) ?Name|Person|RegionList\.Name/i,
    ],
  },
];

// Text that cameras and phones write by themselves into a field left unset.
const DEFAULT_TEXT_PATTERN =
  /^(-*|Unknown|None|Default|Screenshot|SONY DSC|.*DIGITAL CAMERA)$/i;

const MOTION_PHOTO_KEYS = ['XMP:MotionPhoto', 'XMP:MicroVideo'];

const matchesRule = (
  {key, value}: Tag,
  {namePatterns, valuePattern}: DisclosureRule,
) => {
  const {name} = splitTagKey(key);
  return (
    namePatterns.some(pattern => pattern.test(name)) &&
    (valuePattern?.test(String(value)) ?? true)
  );
};

export const findDisclosures = (
  tags: Tag[],
  {hasEmbeddedVideo, hasUnreadableData}: StructureFindings,
): Disclosure[] => {
  // A color profile's date and copyright are those of its vendor.
  const personalTags = tags.filter(
    ({key, value}) =>
      !key.startsWith('ICC:') && !DEFAULT_TEXT_PATTERN.test(String(value)),
  );
  const disclosures = RULES.filter(rule =>
    personalTags.some(tag => matchesRule(tag, rule)),
  ).map(({disclosure}) => disclosure);
  // An editor can keep the motion photo tag and drop the appended video.
  const isMotionPhoto =
    hasUnreadableData &&
    MOTION_PHOTO_KEYS.some(key => getNumber(tags, key) > 0);
  if (hasEmbeddedVideo || isMotionPhoto) {
    disclosures.push('embeddedVideo');
  }
  if (hasUnreadableData) {
    disclosures.push('unreadableData');
  }
  return disclosures;
};
