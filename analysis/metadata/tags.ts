export type TagGroup = 'EXIF' | 'GPS' | 'IPTC' | 'XMP' | 'PNG' | 'ICC' | 'File';

export interface Tag {
  /** `<group>:<name>`. A list of tags can repeat a key. */
  key: string;
  /** The readable value. Empty if the tag is blank. */
  text: string;
  /** The stored value. A rational is its quotient, and 0/0 is NaN. */
  value: string | number[];
}

const RATIONAL_PATTERN = /^([+-]?\d+(?:\.\d+)?)(?:\/(\d+))?$/;

export const findTag = (tags: Tag[], key: string) =>
  tags.find(tag => tag.key === key);

/** Returns the non-empty text values of keys, in the order of keys. */
export const getStrings = (tags: Tag[], keys: string[]) =>
  keys
    .map(key => findTag(tags, key)?.value)
    .filter(value => typeof value === 'string')
    .filter(value => value !== '');

/** Returns NaN if the tag is missing or is not a number. XMP writes 25 as `25/1`. */
export const getNumber = (tags: Tag[], key: string) => {
  const value = findTag(tags, key)?.value ?? [];
  if (Array.isArray(value)) {
    return value[0] ?? NaN;
  }
  const [, numerator, denominator = 1] = RATIONAL_PATTERN.exec(value) ?? [];
  return Number(numerator) / Number(denominator);
};

/** A name can hold colons of its own, as PNG's `date:create` does. */
export const splitTagKey = (key: string) => {
  const separatorIndex = key.indexOf(':');
  return {
    group: key.slice(0, separatorIndex),
    name: key.slice(separatorIndex + 1),
  };
};
