import sumBy from 'lodash/sumBy';
import type {Box, Size} from '../geometry';
import {clampBox} from '../objects/boxes';
import {deskewLines} from './deskewLines';
import type {Paragraph, Row} from './layout';
import {mergeCells} from './mergeCells';
import {sortInReadingOrder} from './readingOrder';
import {splitParagraphs} from './splitParagraphs';
import {stackRows} from './stackRows';
import type {TextBlock, TextLine} from './types';

const computeBoundingBox = (lines: TextLine[]): Box => {
  const corners = lines.flatMap(line => line.corners);
  const xValues = corners.map(corner => corner.x);
  const yValues = corners.map(corner => corner.y);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return {x, y, w: Math.max(...xValues) - x, h: Math.max(...yValues) - y};
};

/** The mean over characters, so that a short line counts for less. */
const computeConfidence = (lines: TextLine[]): number =>
  sumBy(lines, line => line.confidence * line.text.length) /
  sumBy(lines, line => line.text.length);

const createTextBlock = ({rows}: Paragraph, order: number): TextBlock => {
  const lines = rows.flatMap(row => row.lines);
  return {
    text: rows.map(row => row.text).join('\n'),
    confidence: computeConfidence(lines),
    box: clampBox(computeBoundingBox(lines)),
    order,
  };
};

const findParagraphs = (cells: Row[]): Paragraph[] =>
  sortInReadingOrder(stackRows(mergeCells(cells)).flatMap(splitParagraphs));

/** Groups lines into blocks, in reading order. */
export const buildTextBlocks = (
  lines: TextLine[],
  imageSize: Size,
): TextBlock[] => {
  const trimmedLines = lines
    .map(line => ({...line, text: line.text.trim()}))
    .filter(line => line.text !== '');
  return deskewLines(trimmedLines, imageSize)
    .flatMap(findParagraphs)
    .map(createTextBlock);
};
