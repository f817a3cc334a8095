import {endsSentence} from './characters';
import {
  getCenterY,
  getHeight,
  mergeBounds,
  type Paragraph,
  type Row,
} from './layout';
import {splitSequence} from './splitSequence';

/** Relative to the median pitch, the distance between the centers of two rows. */
const MAX_PITCH_RATIO = 1.35;
// Distances in row heights.
const MAX_SINGLE_SPACED_PITCH = 2;
const MIN_INDENT = 0.6;
const MAX_RAGGED_MARGIN = 4;

const computeMaxPitch = (stack: Row[]): number => {
  const pitches = stack
    .slice(1)
    .map((row, index) => getCenterY(row) - getCenterY(stack[index]))
    .sort((first, second) => first - second);
  if (pitches.length < 2) {
    return MAX_SINGLE_SPACED_PITCH * Math.max(...stack.map(getHeight));
  }
  return MAX_PITCH_RATIO * pitches[Math.floor((pitches.length - 1) / 2)];
};

const isIndentedFirstRow = (stack: Row[], index: number): boolean => {
  const row = stack[index];
  const previousRow = stack[index - 1];
  const referenceRow = stack[index + 1] ?? previousRow;
  const indent = (row.left - referenceRow.left) / getHeight(row);
  const rightMargin = (referenceRow.right - row.right) / getHeight(row);
  const isCentered = Math.abs(indent - rightMargin) < MIN_INDENT / 2;
  return (
    indent >= MIN_INDENT &&
    rightMargin <= MAX_RAGGED_MARGIN &&
    !isCentered &&
    endsSentence(previousRow.text)
  );
};

/** Splits a stack of rows at wider spacing and at first-line indents. */
export const splitParagraphs = (stack: Row[]): Paragraph[] => {
  const maxPitch = computeMaxPitch(stack);
  return splitSequence(
    stack,
    (_rows, row, index) =>
      getCenterY(row) - getCenterY(stack[index - 1]) > maxPitch ||
      isIndentedFirstRow(stack, index),
  ).map(rows => ({...mergeBounds(rows), rows}));
};
