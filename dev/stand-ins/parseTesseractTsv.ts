import groupBy from 'lodash/groupBy';
import meanBy from 'lodash/meanBy';
import type {Size} from '../../analysis/geometry';
import type {TextLine} from '../../analysis/text/types';

/** In line heights. A wider gap between two words separates columns. */
const MAX_WORD_GAP = 2;
/** Tesseract reads grass and brickwork as stray or uncertain characters. */
const MIN_CONFIDENCE = 0.6;
const WORD_PATTERN = /[a-z]{3}|\d{2}/i;

/** A row is the page, a block, a paragraph, a line or a word. Only a word has text. */
const parseRow = (row: string) => {
  const fields = row.split('\t');
  const [left, top, width, height, percent] = fields.slice(6, 11).map(Number);
  return {
    lineKey: fields.slice(2, 5).join(),
    left,
    top,
    right: left + width,
    bottom: top + height,
    confidence: percent / 100,
    text: fields[11]?.trim(),
  };
};

type Word = ReturnType<typeof parseRow>;

const splitIntoColumns = (words: Word[]) => {
  const lineHeight = Math.max(...words.map(({top, bottom}) => bottom - top));
  const maxGap = MAX_WORD_GAP * lineHeight;
  const columns: Word[][] = [];
  words.forEach((word, index) => {
    if (index === 0 || word.left - words[index - 1].right > maxGap) {
      columns.push([]);
    }
    columns[columns.length - 1].push(word);
  });
  return columns;
};

const joinWords = (words: Word[], {width, height}: Size): TextLine => {
  const left = Math.min(...words.map(word => word.left)) / width;
  const right = Math.max(...words.map(word => word.right)) / width;
  const top = Math.min(...words.map(word => word.top)) / height;
  const bottom = Math.max(...words.map(word => word.bottom)) / height;
  return {
    text: words.map(word => word.text).join(' '),
    confidence: meanBy(words, 'confidence'),
    corners: [
      {x: left, y: top},
      {x: right, y: top},
      {x: right, y: bottom},
      {x: left, y: bottom},
    ],
  };
};

const isLegible = ({text, confidence}: TextLine) =>
  confidence >= MIN_CONFIDENCE && WORD_PATTERN.test(text);

/** Returns lines as a phone would: none spans two columns. */
export const parseTesseractTsv = (tsv: string): TextLine[] => {
  const [page, ...rows] = tsv.split('\n').map(parseRow);
  const words = rows.filter(row => row.text);
  return Object.values(groupBy(words, 'lineKey'))
    .flatMap(splitIntoColumns)
    .map(column => joinWords(column, {width: page.right, height: page.bottom}))
    .filter(isLegible);
};
