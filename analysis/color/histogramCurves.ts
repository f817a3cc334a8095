import isEqual from 'lodash/isEqual';
import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';
import type {Histogram} from './types';

export type HistogramChannel = 'r' | 'g' | 'b' | 'luma';

const LAST_BIN = 255;
const SMOOTHING_PASSES = 3;
/** Above this share of the pixels, the end bins set the scale. */
const MAX_END_BIN_SHARE = 0.98;
const FIRST_MIDTONE_BIN = 85;
const FIRST_HIGHLIGHT_BIN = 171;

const averageNeighbors = (bins: number[]) =>
  bins.map(
    (count, index) =>
      ((bins[index - 1] ?? count) + 2 * count + (bins[index + 1] ?? count)) / 4,
  );

const getInteriorBins = (bins: number[]) => bins.slice(1, LAST_BIN);

/** Keeps the end bins apart, so that a clipping spike doesn't spread. */
const smoothBins = (bins: number[]) => {
  let interiorBins = getInteriorBins(bins);
  for (let pass = 0; pass < SMOOTHING_PASSES; pass++) {
    interiorBins = averageNeighbors(interiorBins);
  }
  return [bins[0], ...interiorBins, bins[LAST_BIN]];
};

/**
 * Returns 256 heights (0 to 1) for each channel, on one scale. The scale omits
 * the end bins, whose spikes would flatten the rest, unless they hold nearly
 * every pixel.
 */
export const computeHistogramCurves = (
  histogram: Histogram,
  channels: HistogramChannel[],
): number[][] => {
  const curves = channels.map(channel => smoothBins(histogram[channel]));
  const endBinCount = sumBy(curves, bins => bins[0] + bins[LAST_BIN]);
  const scaleCurves =
    endBinCount > MAX_END_BIN_SHARE * sumBy(curves, sum)
      ? curves
      : curves.map(getInteriorBins);
  const peak = Math.max(...scaleCurves.flat());
  return curves.map(bins =>
    bins.map(count => (count === 0 ? 0 : Math.min(1, count / peak))),
  );
};

export const isGreyHistogram = ({r, g, b}: Histogram) =>
  isEqual(r, g) && isEqual(g, b);

/** Returns the share (0 to 1) of the pixels in each third of the luma range. */
export const computeTonalShares = ({luma}: Histogram) => {
  const computeShare = (start: number, end?: number) =>
    sum(luma.slice(start, end)) / sum(luma);
  return {
    shadows: computeShare(0, FIRST_MIDTONE_BIN),
    midtones: computeShare(FIRST_MIDTONE_BIN, FIRST_HIGHLIGHT_BIN),
    highlights: computeShare(FIRST_HIGHLIGHT_BIN),
  };
};
