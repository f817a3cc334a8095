import {isExists} from 'date-fns/isExists';
import {getStrings, type Tag} from './tags';

const DATE_KEYS = [
  'EXIF:DateTimeOriginal',
  'EXIF:DateTimeDigitized',
  'XMP:DateTimeOriginal',
  'XMP:DateCreated',
];

// EXIF writes `2024:07:16 14:03:05`. XMP writes ISO 8601, with optional seconds.
const DATE_TIME_PATTERN =
  /^(\d{4})\D(\d\d)\D(\d\d)[ T]([01]\d|2[0-3]):([0-5]\d)(?::([0-5]\d))?/;

/** Works on the text, because a Date would apply the phone's time zone. */
const parseWallClockTime = (text: string) => {
  const match = DATE_TIME_PATTERN.exec(text);
  if (!match) {
    return null;
  }
  const [, year, month, day, hour, minute, second = '00'] = match;
  return isExists(Number(year), Number(month) - 1, Number(day))
    ? `${year}-${month}-${day}T${hour}:${minute}:${second}`
    : null;
};

export const getTakenAt = (tags: Tag[]) =>
  getStrings(tags, DATE_KEYS).map(parseWallClockTime).find(Boolean) ?? null;
