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
const FIXED_POINT_WEIGHTS = LUMA_WEIGHTS.map(weight =>
  Math.ceil(weight * 2 ** FRACTION_BITS),
);

const createBuffers = ({width, height}: PixelBuffer) => ({
  redBins: new Uint32Array(LEVEL_COUNT),
  greenBins: new Uint32Array(LEVEL_COUNT),
  blueBins: new Uint32Array(LEVEL_COUNT),
  lumaBins: new Uint32Array(LEVEL_COUNT),
  lumaValues: new Uint8Array(width * height),
});

type ScanBuffers = ReturnType<typeof createBuffers>;

const buildHistogram = (buffers: ScanBuffers): Histogram => ({
  r: Array.from(buffers.redBins),
  g: Array.from(buffers.greenBins),
  b: Array.from(buffers.blueBins),
  luma: Array.from(buffers.lumaBins),
  isFiltered: false,
});

// Element accesses and calls dominate on Hermes, so the loop reads each pixel
// as one word, calls nothing and uses only local variables.
const scanRows = (
  {width, data}: PixelBuffer,
  rows: IndexRange,
  {redBins, greenBins, blueBins, lumaBins, lumaValues}: ScanBuffers,
) => {
  const words = getPixelWords(data);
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
    redBins[red]++;
    greenBins[green]++;
    blueBins[blue]++;
    lumaBins[luma]++;
    lumaValues[index] = luma;
  }
};

export const scanPixels = async (
  pixels: PixelBuffer,
  signal: AbortSignal,
): Promise<PixelScan> => {
  const buffers = createBuffers(pixels);
  await runRowBatches(pixels, signal, rows => scanRows(pixels, rows, buffers));
  const {width, height} = pixels;
  return {
    histogram: buildHistogram(buffers),
    luma: {width, height, values: buffers.lumaValues},
  };
};

/** Runs in one batch, so pixels must be as small as a thumbnail. */
export const computeHistogram = (pixels: PixelBuffer): Histogram => {
  const buffers = createBuffers(pixels);
  scanRows(pixels, {start: 0, end: pixels.height}, buffers);
  return buildHistogram(buffers);
};
