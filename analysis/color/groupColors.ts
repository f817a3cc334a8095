import {waitForNextBatch} from '../batching';
import {getPixelWords} from '../pixels/pixelWords';
import type {PixelBuffer} from '../pixels/types';
import {
  createColorSum,
  getMeanColor,
  type WeightedColor,
} from './weightedColor';

/** Each keeps the top 4, 5, 6, 7 or 8 bits of the three channels. */
const CELL_MASKS = [0xf0f0f0, 0xf8f8f8, 0xfcfcfc, 0xfefefe, 0xffffff];
const MIN_GROUP_COUNT = 200;

const groupByMask = (words: Int32Array, cellMask: number) => {
  const sumsByCell = new Map<number, WeightedColor>();
  const pixelCount = words.length;
  for (let index = 0; index < pixelCount; index++) {
    const word = words[index];
    let sum = sumsByCell.get(word & cellMask);
    if (sum === undefined) {
      sum = createColorSum();
      sumsByCell.set(word & cellMask, sum);
    }
    sum.r += word & 0xff;
    sum.g += (word >> 8) & 0xff;
    sum.b += (word >> 16) & 0xff;
    sum.weight += 1;
  }
  return Array.from(sumsByCell.values(), getMeanColor);
};

/**
 * Merges similar pixels, so that k-means handles hundreds of points instead of
 * thousands. The RGB grid is the coarsest that gives MIN_GROUP_COUNT groups, so
 * an image with fewer colors keeps each one exactly.
 */
export const groupColors = async (
  pixels: PixelBuffer,
  signal: AbortSignal,
): Promise<WeightedColor[]> => {
  const words = getPixelWords(pixels.data);
  let groups: WeightedColor[] = [];
  for (const cellMask of CELL_MASKS) {
    await waitForNextBatch(signal);
    groups = groupByMask(words, cellMask);
    if (groups.length >= MIN_GROUP_COUNT) {
      break;
    }
  }
  return groups;
};
