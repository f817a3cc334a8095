import {LUMA_WEIGHTS} from '../../filters/colorMatrix';
import {type IndexRange, runRowBatches, waitForNextBatch} from '../batching';
import type {Histogram} from '../color/types';
import {
  buildHistogram,
  type ChannelCounts,
  createChannelCounts,
} from './channelCounts';
import {getPixelWords} from './pixelWords';
import type {LumaPlane, PixelBuffer} from './types';

/** The result of the one pass over the pixels that Color and Quality share. */
export interface PixelScan {
  histogram: Histogram;
  luma: LumaPlane;
}

// With 22 fraction bits and weights rounded up, the fixed-point luma equals the
// exact luma, rounded half up, for every 8-bit color. Floating point doesn't.
const FRACTION_BITS = 22;
const FIXED_POINT_WEIGHTS = LUMA_WEIGHTS.map(weight =>
  Math.ceil(weight * 2 ** FRACTION_BITS),
);

// Element accesses and calls dominate on Hermes, so the loop reads each pixel
// as one word, calls nothing and uses only local variables.
const scanRows = (
  {width, data}: PixelBuffer,
  rows: IndexRange,
  counts: ChannelCounts,
  lumaValues: Uint8Array,
) => {
  const words = getPixelWords(data);
  const {redBins, greenBins, blueBins, lumaBins} = counts;
  const {usesPairs, redGreenPairs, blueLumaPairs} = counts;
  const [redWeight, greenWeight, blueWeight] = FIXED_POINT_WEIGHTS;
  const fractionBits = FRACTION_BITS;
  const half = 1 << (fractionBits - 1);
  const endIndex = rows.end * width;

  for (let index = rows.start * width; index < endIndex; index++) {
    const word = words[index];
    const red = word & 0xff;
    const green = (word >> 8) & 0xff;
    const blue = (word >> 16) & 0xff;
    const weightedSum =
      red * redWeight + green * greenWeight + blue * blueWeight;
    const luma = (weightedSum + half) >> fractionBits;
    lumaValues[index] = luma;
    if (usesPairs) {
      redGreenPairs[red + 256 * green]++;
      blueLumaPairs[blue + 256 * luma]++;
    } else {
      redBins[red]++;
      greenBins[green]++;
      blueBins[blue]++;
      lumaBins[luma]++;
    }
  }
};

export const scanPixels = async (
  pixels: PixelBuffer,
  signal: AbortSignal,
): Promise<PixelScan> => {
  const {width, height} = pixels;
  const counts = createChannelCounts(width * height);
  const values = new Uint8Array(width * height);
  await runRowBatches(pixels, signal, rows =>
    scanRows(pixels, rows, counts, values),
  );
  await waitForNextBatch(signal);
  return {histogram: buildHistogram(counts), luma: {width, height, values}};
};

/** Runs in one batch, so pixels must be as small as a thumbnail. */
export const computeHistogram = (pixels: PixelBuffer): Histogram => {
  const {width, height} = pixels;
  const counts = createChannelCounts(width * height);
  scanRows(
    pixels,
    {start: 0, end: height},
    counts,
    new Uint8Array(width * height),
  );
  return buildHistogram(counts);
};
