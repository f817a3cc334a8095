import meanBy from 'lodash/meanBy';
import {classifyCells, type CellKind} from './classifyCells';
import {
  collectChains,
  getCenterY,
  getMaxHeight,
  mergeBounds,
  sortFromTop,
  type Row,
} from './layout';
import {splitSequence} from './splitSequence';

// Distances in row heights.
const MAX_CENTER_OFFSET = 0.5;
/** Narrower than the gutter between any two columns. */
const MAX_WORD_GAP = 0.5;
const MAX_ISOLATED_TEXT_GAP = 1.5;

const getGap = (leftCell: Row, rightCell: Row): number =>
  rightCell.left - leftCell.right;

/** Returns every [left, right] pair of cells that are at the same height. */
const findAlignedPairs = (cells: Row[]): [Row, Row][] => {
  const sortedCells = sortFromTop(cells);
  const pairs: [Row, Row][] = [];
  sortedCells.forEach((cell, cellIndex) => {
    for (let index = cellIndex + 1; index < sortedCells.length; index++) {
      const other = sortedCells[index];
      if (other.top > cell.bottom) {
        break;
      }
      const offset = Math.abs(getCenterY(cell) - getCenterY(other));
      if (offset <= MAX_CENTER_OFFSET * getMaxHeight(cell, other)) {
        pairs.push(cell.left <= other.left ? [cell, other] : [other, cell]);
      }
    }
  });
  return pairs;
};

/** Returns the cells at each height, from the left. */
const groupByHeight = (cells: Row[]): Row[][] => {
  const pairs = findAlignedPairs(cells)
    .map(([left, right]) => ({left, right, gap: getGap(left, right)}))
    .sort((first, second) => first.gap - second.gap);
  const successors = new Map<Row, Row>();
  const linkedCells = new Set<Row>();
  for (const {left, right} of pairs) {
    if (!successors.has(left) && !linkedCells.has(right)) {
      successors.set(left, right);
      linkedCells.add(right);
    }
  }
  return collectChains(cells, successors);
};

/** True if cell continues rowCells, and false if it is in another column. */
const continuesRow = (
  rowCells: Row[],
  cell: Row,
  kinds: Map<Row, CellKind>,
): boolean => {
  const leftCell = rowCells[rowCells.length - 1];
  const leftKind = kinds.get(leftCell);
  const kind = kinds.get(cell);
  const gap = getGap(leftCell, cell) / getMaxHeight(leftCell, cell);
  if (leftKind === 'prose' && kind === 'prose') {
    return false;
  }
  if (gap <= MAX_WORD_GAP || kind === 'price' || leftKind === 'listMarker') {
    return true;
  }
  if (leftKind === 'prose' || kind === 'prose' || kind === 'listMarker') {
    return false;
  }
  // A number that starts a row is a quantity or a time. A later number ends the row.
  const followsLeadingNumber =
    rowCells.length === 1 && (leftKind === 'number' || leftKind === 'price');
  const isSplitLine =
    (leftKind === 'isolatedText' || kind === 'isolatedText') &&
    gap <= MAX_ISOLATED_TEXT_GAP;
  const isFieldValue = leftCell.text.endsWith(':') && !cell.text.endsWith(':');
  return (
    kind === 'number' || followsLeadingNumber || isSplitLine || isFieldValue
  );
};

const createRow = (cells: Row[]): Row =>
  cells.length === 1
    ? cells[0]
    : {
        ...mergeBounds(cells),
        text: cells.map(cell => cell.text).join(' '),
        characterWidth: meanBy(cells, cell => cell.characterWidth),
        lines: cells.flatMap(cell => cell.lines),
      };

/** Merges cells that read as one row, such as an item and its price. */
export const mergeCells = (cells: Row[]): Row[] => {
  const kinds = classifyCells(cells);
  return groupByHeight(cells)
    .flatMap(alignedCells =>
      splitSequence(
        alignedCells,
        (rowCells, cell) => !continuesRow(rowCells, cell, kinds),
      ),
    )
    .map(createRow);
};
