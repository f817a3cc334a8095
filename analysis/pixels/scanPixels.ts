import {LUMA_WEIGHTS} from '../../filters/colorMatrix';
import {type IndexRange, runRowBatches} from '../batching';
import type {Histogram} from '../color/types';
import {getPixelWords} from './pixelWords';
import type {LumaPlane, PixelBuffer} from './types';

/** The result of the one pass over the pixels that Color and Quality share. */
export interface PixelScan {
  histogram: Histogram;
  luma: LumaPlane;
}

export const LEVEL_COUNT = 256;

// With 22 fraction bits and weights rounded up, the fixed-point luma equals the
// exact luma, rounded half up, for every 8-bit color. Floating point doesn't.
const FRACTION_BITS = 22;
const FIXED_POINT_HALF = 1 << (FRACTION_BITS - 1);
const FIXED_POINT_WEIGHTS = LUMA_WEIGHTS.map(weight =>
  Math.ceil(weight * 2 ** FRACTION_BITS),
);

const createBins = () => new Array<number>(LEVEL_COUNT).fill(0);

const createScan = ({width, height}: PixelBuffer): PixelScan => ({
  histogram: {
    r: createBins(),
    g: createBins(),
    b: createBins(),
    luma: createBins(),
    isFiltered: false,
  },
  luma: {width, height, values: new Uint8Array(width * height)},
});

// Element accesses and calls dominate on Hermes, so the loop reads each pixel
// as one word and calls nothing.
const scanRows = (
  {width, data}: PixelBuffer,
  rows: IndexRange,
  scan: PixelScan,
) => {
  const words = getPixelWords(data);
  const {
    r: redBins,
    g: greenBins,
    b: blueBins,
    luma: lumaBins,
  } = scan.histogram;
  const lumaValues = scan.luma.values;
  const [redWeight, greenWeight, blueWeight] = FIXED_POINT_WEIGHTS;
  const endIndex = rows.end * width;

  for (let index = rows.start * width; index < endIndex; index++) {
    const word = words[index];
    const red = word & 0xff;
    const green = (word >> 8) & 0xff;
    const blue = (word >> 16) & 0xff;
    const weightedSum =
      red * redWeight + green * greenWeight + blue * blueWeight;
    const luma = (weightedSum + FIXED_POINT_HALF) >> FRACTION_BITS;
    redBins[red] += 1;
    greenBins[green] += 1;
    blueBins[blue] += 1;
    lumaBins[luma] += 1;
    lumaValues[index] = luma;
  }
};

export const scanPixels = async (
  pixels: PixelBuffer,
  signal: AbortSignal,
): Promise<PixelScan> => {
  const scan = createScan(pixels);
  await runRowBatches(pixels, signal, rows => scanRows(pixels, rows, scan));
  return scan;
};

/** Runs in one batch, so pixels must be as small as a thumbnail. */
export const computeHistogram = (pixels: PixelBuffer): Histogram => {
  const scan = createScan(pixels);
  scanRows(pixels, {start: 0, end: pixels.height}, scan);
  return scan.histogram;
};
