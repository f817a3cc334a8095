import {TextDecoder} from '@exodus/bytes/encoding-lite.js';
import castArray from 'lodash/castArray';
import compact from 'lodash/compact';
import round from 'lodash/round';
import {decodeLatin1, decodeUtf8} from '../bytes';
import {convertText} from './convertText';
import {NO_TAGS, type ParseResult, UNREADABLE} from './parseResult';

// exifreader's value for a tag whose data is outside the block.
const FAULTY_VALUE = '<faulty value>';
// A longer list of numbers is binary data.
const MAX_NUMBER_COUNT = 16;
// Offsets, padding, print and tone settings, and blocks that are parsed separately.
const IGNORED_NAME_PATTERN =
  /IFD Pointer$|^(Padding|OffsetSchema|PrintIM|TransferFunction|ICC_Profile)$/;
// Their first bytes name the character set.
const ENCODED_TEXT_NAMES = [
  'UserComment',
  'GPSProcessingMethod',
  'GPSAreaInformation',
];
const CHARACTER_CODE_LENGTH = 8;
const LONG_DECIMAL_PATTERN = /\d+\.\d{7,}/g;

export interface ExifReaderTag {
  id: number;
  description: string | number;
  /** A rational is its quotient, or null if its denominator is 0. */
  computed: string | number | null | (string | number | null)[];
}

const decodeEncodedText = (bytes: Uint8Array, isLittleEndian: boolean) => {
  const code = decodeLatin1(bytes.subarray(0, CHARACTER_CODE_LENGTH));
  const content = bytes.subarray(CHARACTER_CODE_LENGTH);
  if (code.startsWith('UNICODE')) {
    const decoder = new TextDecoder(isLittleEndian ? 'utf-16le' : 'utf-16be');
    // Streaming holds back an odd last byte, which is a one-byte terminator.
    return decoder.decode(content, {stream: true});
  }
  // Some writers omit the character code.
  return decodeUtf8(/^(ASCII|JIS|\0)/.test(code) ? content : bytes);
};

const roundDecimals = (text: string) =>
  text.replace(LONG_DECIMAL_PATTERN, digits => `${round(Number(digits), 6)}`);

/** exifreader names a tag that it doesn't know `undefined-<id>`. */
export const isUnknownName = (name: string) => name.startsWith('undefined-');

const getKey = (name: string, id: number) => {
  if (isUnknownName(name)) {
    return `EXIF:Tag 0x${id.toString(16).toUpperCase().padStart(4, '0')}`;
  }
  return `${name.startsWith('GPS') ? 'GPS' : 'EXIF'}:${name}`;
};

const convertNumbers = (key: string, numbers: number[], text: string) => {
  if (numbers.length > MAX_NUMBER_COUNT || key === 'EXIF:MakerNote') {
    return numbers.some(Boolean) ? UNREADABLE : NO_TAGS;
  }
  const hasValue = !/NaN|Infinity/.test(text) && numbers.some(Number.isFinite);
  return convertText(key, hasValue ? roundDecimals(text) : '', numbers);
};

const convertValue = (
  name: string,
  {id, description, computed}: ExifReaderTag,
  isLittleEndian: boolean,
): ParseResult => {
  const key = getKey(name, id);
  if (computed === FAULTY_VALUE) {
    return UNREADABLE;
  }
  if (typeof computed === 'string') {
    return convertText(key, String(description), computed.trim());
  }
  const values = castArray(computed);
  // exifreader splits text at each NUL. The value ends at the first one that
  // is not part of a character code.
  if (typeof values[values.length - 1] === 'string') {
    const strings = values[0] === 'ASCII' ? compact(values.slice(1)) : values;
    const text = compact(strings).join(' ');
    return convertText(key, text, String(strings[0] ?? '').trim());
  }
  const numbers = values.map(value => Number(value ?? NaN));
  // Windows stores its text tags as bytes.
  if (name.startsWith('XP')) {
    return convertText(key, String(description));
  }
  if (ENCODED_TEXT_NAMES.includes(name)) {
    const bytes = Uint8Array.from(numbers);
    return convertText(key, decodeEncodedText(bytes, isLittleEndian));
  }
  return convertNumbers(key, numbers, String(description));
};

export const convertExifTag = (
  name: string,
  tag: ExifReaderTag,
  isLittleEndian: boolean,
): ParseResult => {
  if (IGNORED_NAME_PATTERN.test(name)) {
    return NO_TAGS;
  }
  const result = convertValue(name, tag, isLittleEndian);
  // The meaning of an unknown tag can't be judged, even if its value is legible.
  const hasUnknownValue =
    isUnknownName(name) && result.tags.some(({text}) => text);
  return hasUnknownValue ? {...result, isComplete: false} : result;
};
