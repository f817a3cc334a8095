import {
  hasLowerCase,
  hasUpperCase,
  LIST_MARKER_SOURCE,
  startsInLowerCase,
  UNSPACED_SCRIPT_PATTERN,
} from './characters';
import {isProse} from './isProse';

/** Relative to the longest row. Below 1 because characters differ in width. */
const MIN_FULL_ROW_RATIO = 0.8;
const LIST_ITEM_PATTERN = new RegExp(`^${LIST_MARKER_SOURCE} `);
const TRAILING_HYPHEN_PATTERN = /[^-][-\u2010\u00ad]$/;
const TRAILING_DASH_PATTERN = /\S[–—/]$/;
// A number, an address, a longer compound, or a word that usually starts a compound.
const COMPOUND_STEM_PATTERN =
  /[\d/@-]|^(self|well|half|twenty|thirty|forty|fifty|sixty|seventy|eighty|ninety)$/i;
const COMPOUND_ENDING_PATTERN =
  /-.|^(based|friendly|level|owned|related|scale|term)\b/i;

const getFirstWord = (row: string): string => row.split(' ', 1)[0];

const getLastWord = (row: string): string =>
  row.slice(row.lastIndexOf(' ') + 1);

/** True if the hyphen between stem and ending exists only because of the line break. */
const isHyphenation = (stem: string, ending: string): boolean => {
  if (
    COMPOUND_STEM_PATTERN.test(stem) ||
    COMPOUND_ENDING_PATTERN.test(ending)
  ) {
    return false;
  }
  return hasLowerCase(stem)
    ? startsInLowerCase(ending)
    : hasUpperCase(ending) && !hasLowerCase(ending);
};

const isIntendedBreak = (
  row: string,
  nextRow: string,
  maxRowLength: number,
): boolean => {
  if (row === '' || nextRow === '' || LIST_ITEM_PATTERN.test(nextRow)) {
    return true;
  }
  const lengthWithNextWord = row.length + 1 + getFirstWord(nextRow).length;
  return (
    !startsInLowerCase(nextRow) &&
    lengthWithNextWord < MIN_FULL_ROW_RATIO * maxRowLength
  );
};

/** Returns row with the ending that lets nextRow follow it directly. */
const unwrapRow = (row: string, nextRow: string): string => {
  const lastWord = getLastWord(row);
  if (TRAILING_HYPHEN_PATTERN.test(lastWord)) {
    return isHyphenation(lastWord.slice(0, -1), getFirstWord(nextRow))
      ? row.slice(0, -1)
      : row;
  }
  const isUnspaced =
    TRAILING_DASH_PATTERN.test(lastWord) ||
    UNSPACED_SCRIPT_PATTERN.test(nextRow.charAt(0));
  return isUnspaced ? row : `${row} `;
};

/** Removes the line breaks and hyphenation that only the printed width caused. */
export const joinLines = (blockText: string): string => {
  const rows = blockText.split('\n');
  if (!isProse(rows)) {
    return blockText;
  }
  const maxRowLength = Math.max(...rows.map(row => row.length));
  return rows
    .map((row, index) => {
      if (index === rows.length - 1) {
        return row;
      }
      const nextRow = rows[index + 1];
      return isIntendedBreak(row, nextRow, maxRowLength)
        ? `${row}\n`
        : unwrapRow(row, nextRow);
    })
    .join('');
};
