import {getHeight, sortFromTop, type Paragraph} from './layout';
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

/** True if band continues the columns of section, which lies above it. */
const continuesSection = (
  section: Paragraph[],
  band: Paragraph[],
  nextBand: Paragraph[] = [],
): boolean => {
  const columnCount = countColumns(section);
  const mergedColumnCount = countColumns([...section, ...band]);
  if (columnCount === 1) {
    // One column starts higher than the other, for example beside a picture.
    const lastParagraph = section[section.length - 1];
    return (
      mergedColumnCount === countColumns(band) &&
      band.some(paragraph => isSameColumn(lastParagraph, paragraph))
    );
  }
  const isHeading = isSingleRow(band) && countColumns(nextBand) > 1;
  const isFooter = isSingleRow(band) && mergedColumnCount > columnCount;
  return mergedColumnCount > 1 && !isHeading && !isFooter;
};

// A gap that happens to cross every column, as between paragraphs, does not end a section.
const splitSections = (paragraphs: Paragraph[]): Paragraph[][] => {
  const bands = splitBands(paragraphs);
  return splitSequence(
    bands,
    (sectionBands, band, index) =>
      !continuesSection(sectionBands.flat(), band, bands[index + 1]),
  ).map(sectionBands => sectionBands.flat());
};

/** A recursive XY cut: sections from the top, and their columns from the left. */
export const sortInReadingOrder = (paragraphs: Paragraph[]): Paragraph[] =>
  splitSections(paragraphs).flatMap(section => {
    const columns = splitColumns(section);
    return columns.length > 1
      ? columns.flatMap(sortInReadingOrder)
      : sortFromTop(section);
  });
