import groupBy from 'lodash/groupBy';
import uniq from 'lodash/uniq';
import type {Tag} from './tags';
import {truncateText} from './truncateText';

const MAX_KEY_LENGTH = 120;
const MAX_VALUE_LENGTH = 2000;
// In UTF-16 code units, so the stored JSON is at most 300 KB of UTF-8.
const MAX_TOTAL_LENGTH = 100_000;
// The quotes, the colon and the comma of a JSON property.
const ENTRY_OVERHEAD = 6;
const OMISSION_KEY = 'File:Tags not shown';

/** Joins the values of a repeated key, and omits blank tags. */
export const buildAllTags = (tags: Tag[]) => {
  const tagsByKey = groupBy(
    tags.filter(({text}) => text !== ''),
    ({key}) => truncateText(key, MAX_KEY_LENGTH),
  );
  const entries = Object.entries(tagsByKey);
  const allTags: Record<string, string> = {};
  let totalLength = 0;
  for (const [index, [key, repeatedTags]] of entries.entries()) {
    const texts = uniq(repeatedTags.map(({text}) => text));
    const value = truncateText(texts.join(', '), MAX_VALUE_LENGTH);
    totalLength += key.length + value.length + ENTRY_OVERHEAD;
    if (totalLength > MAX_TOTAL_LENGTH) {
      allTags[OMISSION_KEY] = String(entries.length - index);
      break;
    }
    allTags[key] = value;
  }
  return allTags;
};
