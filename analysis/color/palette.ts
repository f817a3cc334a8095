import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import {waitForNextBatch} from '../batching';
import type {PixelBuffer} from '../pixels/types';
import {groupColors} from './groupColors';
import {formatHex} from './hex';
import {clusterColors} from './kMeans';
import {createRandomGenerator} from './random';
import {samplePixels} from './samplePixels';
import type {ColorSwatch} from './types';
import type {WeightedColor} from './weightedColor';

export const PALETTE_LONG_SIDE = 128;
export const MAX_SWATCH_COUNT = 6;
const RANDOM_SEED = 20240716;

const roundColor = ({r, g, b}: WeightedColor) => ({
  r: Math.round(r),
  g: Math.round(g),
  b: Math.round(b),
});

const createSwatches = (
  centers: WeightedColor[],
  pixelCount: number,
): ColorSwatch[] => {
  // In a nearly flat image, two centers can round to the same color.
  const centersByHex = groupBy(centers, center =>
    formatHex(roundColor(center)),
  );
  return Object.entries(centersByHex)
    .map(([hex, equalCenters]) => ({
      hex,
      ...roundColor(equalCenters[0]),
      share: sumBy(equalCenters, 'weight') / pixelCount,
    }))
    .sort((first, second) => second.share - first.share)
    .map((swatch, index) => ({...swatch, rank: index + 1}));
};

/** Returns up to six dominant colors. The same pixels give the same palette. */
export const computePalette = async (
  pixels: PixelBuffer,
  signal: AbortSignal,
): Promise<ColorSwatch[]> => {
  await waitForNextBatch(signal);
  const getRandom = createRandomGenerator(RANDOM_SEED);
  const sample = samplePixels(pixels, PALETTE_LONG_SIDE, getRandom);
  const points = await groupColors(sample, signal);
  const centers = await clusterColors(
    points,
    MAX_SWATCH_COUNT,
    getRandom,
    signal,
  );
  return createSwatches(centers, sample.width * sample.height);
};
