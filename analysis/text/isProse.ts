import {
  endsSentence,
  hasLowerCase,
  hasUpperCase,
  startsInLowerCase,
  UNSPACED_SCRIPT_PATTERN,
} from './characters';

/** Characters. A shorter row wraps a sentence only if punctuation shows one. */
const MIN_WRAPPED_ROW_LENGTH = 25;
const MIN_VERSE_ROW_COUNT = 3;
const SENTENCE_PUNCTUATION_PATTERN = /[^\d\s][.!?]["'”’»)]?(\s|$)|[。！？]/;
const RECORD_PATTERNS = [
  // A price, a measurement or a page number at the end.
  /\d ?([%€$£¥*]|[A-Z]{1,3}|m?[gl]|kg|kcal)?$/,
  // A quantity or a time at the start.
  /^[\d½¼¾]([\d.,:/]*\d)?[a-z×]{0,2} /,
  // A field name.
  /^\S+( \S+)?: /,
  // Source code.
  /[;{}]$/,
  // An email or web address.
  /^(\S+@\S+|www\.\S+|https?:\S+)$/,
];

const isTable = (rows: string[]): boolean =>
  rows.filter(row => RECORD_PATTERNS.some(pattern => pattern.test(row)))
    .length >
  rows.length / 2;

/** True for verse, and for a list without markers. */
const isEveryRowCapitalized = (rows: string[]): boolean =>
  rows.length >= MIN_VERSE_ROW_COUNT &&
  rows.every(row => hasUpperCase(row.charAt(0))) &&
  rows.some(hasLowerCase);

const isWrapped = (
  row: string,
  nextRow: string,
  hasSentences: boolean,
): boolean => {
  const isLong =
    row.length >= MIN_WRAPPED_ROW_LENGTH || UNSPACED_SCRIPT_PATTERN.test(row);
  if (startsInLowerCase(nextRow)) {
    return isLong || hasSentences || row.endsWith('-');
  }
  return isLong && hasSentences && !endsSentence(row);
};

/** True if sentences run from row to row, unlike in a list, a receipt or an address. */
export const isProse = (rows: string[]): boolean => {
  if (isTable(rows) || isEveryRowCapitalized(rows)) {
    return false;
  }
  const hasSentences = rows.some(row => SENTENCE_PUNCTUATION_PATTERN.test(row));
  return rows
    .slice(1)
    .some((nextRow, index) => isWrapped(rows[index], nextRow, hasSentences));
};
