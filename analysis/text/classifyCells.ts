import {LIST_MARKER_SOURCE, startsInLowerCase} from './characters';
import type {Row} from './layout';
import {stackRows} from './stackRows';

export type CellKind =
  /** A line of running sentences. */
  | 'prose'
  | 'listMarker'
  | 'price'
  /** A number, or any line in a column of numbers. */
  | 'number'
  /** Other text with a line above or below it. */
  | 'stackedText'
  | 'isolatedText';

const LIST_MARKER_PATTERN = new RegExp(`^${LIST_MARKER_SOURCE}$`);
// Both allow a short currency, unit or tax code on either side.
const PRICE_PATTERN = /^\D{0,4}\d[\d.,' ]*[.,]\d\d\D{0,4}$/;
const NUMBER_PATTERN = /^([A-Z]{3} ?|\D{0,2})\d[\d.,:/'x×@ –-]*\D{0,4}$/;
const MIN_PROSE_WORD_COUNT = 3;
const MIN_CONTINUATION_SHARE = 0.3;

const isSentenceContinuation = (row: Row, previousRow: Row): boolean =>
  startsInLowerCase(row.text) &&
  previousRow.text.split(' ', MIN_PROSE_WORD_COUNT).length ===
    MIN_PROSE_WORD_COUNT;

const classifyStack = (stack: Row[]): CellKind => {
  const numbers = stack.filter(({text}) => NUMBER_PATTERN.test(text));
  if (numbers.length > stack.length / 2) {
    return 'number';
  }
  if (stack.length === 1) {
    return 'isolatedText';
  }
  const continuations = stack.filter(
    (row, index) => index > 0 && isSentenceContinuation(row, stack[index - 1]),
  );
  return continuations.length >= MIN_CONTINUATION_SHARE * stack.length
    ? 'prose'
    : 'stackedText';
};

const classifyCell = (text: string, stackKind: CellKind): CellKind => {
  if (stackKind === 'prose') {
    return 'prose';
  }
  if (LIST_MARKER_PATTERN.test(text)) {
    return 'listMarker';
  }
  return PRICE_PATTERN.test(text) ? 'price' : stackKind;
};

/** Classifies each cell by its own text and that of the cells above and below it. */
export const classifyCells = (cells: Row[]): Map<Row, CellKind> => {
  const kinds = new Map<Row, CellKind>();
  for (const stack of stackRows(cells)) {
    const stackKind = classifyStack(stack);
    stack.forEach(cell => kinds.set(cell, classifyCell(cell.text, stackKind)));
  }
  return kinds;
};
