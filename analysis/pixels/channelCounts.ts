import type {Histogram} from '../color/types';

export const LEVEL_COUNT = 256;
const PAIR_COUNT = LEVEL_COUNT ** 2;
/** Below this size, splitting the pair tables costs more than they save. */
const MIN_PIXEL_COUNT_FOR_PAIRS = 512 * 512;

/**
 * The counters of a histogram in progress. A large image counts two channels at
 * once, in tables indexed by first + 256 × second, which halves the increments.
 */
export const createChannelCounts = (pixelCount: number) => {
  const usesPairs = pixelCount >= MIN_PIXEL_COUNT_FOR_PAIRS;
  const pairCount = usesPairs ? PAIR_COUNT : 0;
  return {
    redBins: new Uint32Array(LEVEL_COUNT),
    greenBins: new Uint32Array(LEVEL_COUNT),
    blueBins: new Uint32Array(LEVEL_COUNT),
    lumaBins: new Uint32Array(LEVEL_COUNT),
    usesPairs,
    redGreenPairs: new Uint32Array(pairCount),
    blueLumaPairs: new Uint32Array(pairCount),
  };
};

export type ChannelCounts = ReturnType<typeof createChannelCounts>;

const addPairsToBins = (
  pairs: Uint32Array,
  firstBins: number[],
  secondBins: number[],
) => {
  const pairCount = pairs.length;
  for (let index = 0; index < pairCount; index++) {
    const count = pairs[index];
    if (count > 0) {
      firstBins[index & 0xff] += count;
      secondBins[index >> 8] += count;
    }
  }
};

export const buildHistogram = (counts: ChannelCounts): Histogram => {
  const r = Array.from(counts.redBins);
  const g = Array.from(counts.greenBins);
  const b = Array.from(counts.blueBins);
  const luma = Array.from(counts.lumaBins);
  addPairsToBins(counts.redGreenPairs, r, g);
  addPairsToBins(counts.blueLumaPairs, b, luma);
  return {r, g, b, luma, isFiltered: false};
};
