import {startsInLowerCase} from './characters';
import {
  collectChains,
  getCenterY,
  getHeight,
  sortFromTop,
  type Row,
} from './layout';

/** In row heights. Wide enough for double spacing. */
const MAX_ROW_GAP = 1.7;
const MIN_HEADING_HEIGHT_RATIO = 1.2;
const MIN_HEADING_WIDTH_RATIO = 1.25;
const MAX_HEIGHT_RATIO = 2.2;

// Height alone is not enough, because it depends on ascenders and descenders.
const hasLargerType = (row: Row, other: Row): boolean =>
  getHeight(row) > MIN_HEADING_HEIGHT_RATIO * getHeight(other) &&
  row.characterWidth > MIN_HEADING_WIDTH_RATIO * other.characterWidth;

const hasSameTypeSize = (row: Row, nextRow: Row): boolean => {
  const heights = [getHeight(row), getHeight(nextRow)];
  if (Math.max(...heights) > MAX_HEIGHT_RATIO * Math.min(...heights)) {
    return false;
  }
  // The few words that end a sentence are too short to measure.
  return (
    startsInLowerCase(nextRow.text) ||
    !(hasLargerType(row, nextRow) || hasLargerType(nextRow, row))
  );
};

/** Returns the nearest rows under sortedRows[rowIndex]: several if it spans columns. */
const findRowsBelow = (sortedRows: Row[], rowIndex: number): Row[] => {
  const row = sortedRows[rowIndex];
  const rowsBelow: Row[] = [];
  let maxTop = row.bottom + MAX_ROW_GAP * getHeight(row);
  for (let index = rowIndex + 1; index < sortedRows.length; index++) {
    const candidate = sortedRows[index];
    if (candidate.top > maxTop) {
      break;
    }
    if (candidate.left < row.right && candidate.right > row.left) {
      rowsBelow.push(candidate);
      maxTop = Math.min(maxTop, getCenterY(candidate));
    }
  }
  return rowsBelow;
};

/**
 * Groups rows of one type size that lie directly under each other. A stack
 * ends where columns start or end.
 */
export const stackRows = (rows: Row[]): Row[][] => {
  const sortedRows = sortFromTop(rows);
  const rowsBelowByIndex = sortedRows.map((_row, index) =>
    findRowsBelow(sortedRows, index),
  );
  const predecessorCounts = new Map<Row, number>();
  for (const row of rowsBelowByIndex.flat()) {
    predecessorCounts.set(row, (predecessorCounts.get(row) ?? 0) + 1);
  }

  const successors = new Map<Row, Row>();
  sortedRows.forEach((row, index) => {
    const rowsBelow = rowsBelowByIndex[index];
    const nextRow = rowsBelow[0];
    if (
      rowsBelow.length === 1 &&
      predecessorCounts.get(nextRow) === 1 &&
      hasSameTypeSize(row, nextRow)
    ) {
      successors.set(row, nextRow);
    }
  });
  return collectChains(sortedRows, successors);
};
