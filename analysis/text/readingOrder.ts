import {getHeight, mergeBounds, sortFromTop, type Paragraph} from './layout';
import {splitSequence} from './splitSequence';

/** In row heights: how far the edges of two paragraphs of one column can differ. */
const MAX_LEFT_EDGE_OFFSET = 1;
const MAX_RIGHT_EDGE_OFFSET = 3;

// Recognizers pad their boxes, so those of adjacent paragraphs can overlap.
const getOverlapTolerance = ({rows}: Paragraph): number =>
  getHeight(rows[0]) / 3;

/** Splits paragraphs at each gap along one axis that none of them crosses. */
const splitAtGaps = (
  paragraphs: Paragraph[],
  startEdge: 'left' | 'top',
  endEdge: 'right' | 'bottom',
): Paragraph[][] => {
  const sorted = [...paragraphs].sort(
    (first, second) => first[startEdge] - second[startEdge],
  );
  let maxEnd = -Infinity;
  return splitSequence(sorted, (_group, paragraph, index) => {
    maxEnd = Math.max(maxEnd, sorted[index - 1][endEdge]);
    return paragraph[startEdge] >= maxEnd - getOverlapTolerance(paragraph);
  });
};

const splitColumns = (paragraphs: Paragraph[]): Paragraph[][] =>
  splitAtGaps(paragraphs, 'left', 'right');

const splitBands = (paragraphs: Paragraph[]): Paragraph[][] =>
  splitAtGaps(paragraphs, 'top', 'bottom');

const countColumns = (paragraphs: Paragraph[]): number =>
  splitColumns(paragraphs).length;

const isSingleRow = (band: Paragraph[]): boolean =>
  band.length === 1 && band[0].rows.length === 1;

const isSameColumn = (upper: Paragraph, lower: Paragraph): boolean => {
  const rowHeight = getHeight(upper.rows[0]);
  return (
    upper.rows.length > 1 &&
    Math.abs(upper.left - lower.left) <= MAX_LEFT_EDGE_OFFSET * rowHeight &&
    Math.abs(upper.right - lower.right) <= MAX_RIGHT_EDGE_OFFSET * rowHeight
  );
};

/** True if band continues the columns above it. */
const continuesColumns = (
  columns: Paragraph[],
  band: Paragraph[],
  nextBand: Paragraph[] = [],
): boolean => {
  const mergedColumnCount = countColumns([...columns, ...band]);
  if (columns.length <= 1) {
    // One column starts higher than the other, for example beside a picture.
    return (
      mergedColumnCount === countColumns(band) &&
      columns.some(column => band.some(lower => isSameColumn(column, lower)))
    );
  }
  const isHeading = isSingleRow(band) && countColumns(nextBand) > 1;
  const isFooter = isSingleRow(band) && mergedColumnCount > columns.length;
  return mergedColumnCount > 1 && !isHeading && !isFooter;
};

/** Returns each column as its last paragraph, enlarged to the column's bounds. */
const summarizeColumns = (paragraphs: Paragraph[]): Paragraph[] =>
  splitColumns(paragraphs).map(column => ({
    ...mergeBounds(column),
    rows: sortFromTop(column)[column.length - 1].rows,
  }));

// A gap that happens to cross every column, as between paragraphs, does not end a section.
const splitSections = (paragraphs: Paragraph[]): Paragraph[][] => {
  const bands = splitBands(paragraphs);
  const sections: Paragraph[][] = [];
  let columns: Paragraph[] = [];
  bands.forEach((band, index) => {
    if (!continuesColumns(columns, band, bands[index + 1])) {
      sections.push([]);
      columns = [];
    }
    sections[sections.length - 1].push(...band);
    columns = summarizeColumns([...columns, ...band]);
  });
  return sections;
};

/** A recursive XY cut: sections from the top, and their columns from the left. */
export const sortInReadingOrder = (paragraphs: Paragraph[]): Paragraph[] =>
  splitSections(paragraphs).flatMap(section => {
    const columns = splitColumns(section);
    return columns.length > 1
      ? columns.flatMap(sortInReadingOrder)
      : sortFromTop(section);
  });
