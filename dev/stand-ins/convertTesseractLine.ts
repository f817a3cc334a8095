import meanBy from 'lodash/meanBy';
import type {Line, Word} from 'tesseract.js';
import type {Size} from '../../analysis/geometry';
import type {TextLine} from '../../analysis/text/types';

/** In line heights. A wider gap between two words separates columns. */
const MAX_WORD_GAP = 2;
/** Tesseract reads grass and brickwork as characters, with low confidence. */
const MIN_CONFIDENCE = 0.6;
const WORD_PATTERN = /[a-z\d]{2}/i;

const splitAtGaps = (words: Word[], maxGap: number) => {
  const groups: Word[][] = [];
  words.forEach((word, index) => {
    if (index === 0 || word.bbox.x0 - words[index - 1].bbox.x1 > maxGap) {
      groups.push([]);
    }
    groups[groups.length - 1].push(word);
  });
  return groups;
};

const joinWords = (words: Word[], {width, height}: Size): TextLine => {
  const left = Math.min(...words.map(word => word.bbox.x0)) / width;
  const right = Math.max(...words.map(word => word.bbox.x1)) / width;
  const top = Math.min(...words.map(word => word.bbox.y0)) / height;
  const bottom = Math.max(...words.map(word => word.bbox.y1)) / height;
  return {
    text: words.map(word => word.text).join(' '),
    confidence: meanBy(words, 'confidence') / 100,
    corners: [
      {x: left, y: top},
      {x: right, y: top},
      {x: right, y: bottom},
      {x: left, y: bottom},
    ],
  };
};

/** Returns one TextLine for each column that line spans, as a phone would. */
export const convertTesseractLine = ({words, bbox}: Line, imageSize: Size) =>
  splitAtGaps(words, MAX_WORD_GAP * (bbox.y1 - bbox.y0))
    .map(group => joinWords(group, imageSize))
    .filter(
      ({text, confidence}) =>
        confidence >= MIN_CONFIDENCE && WORD_PATTERN.test(text),
    );
