import {type IndexRange, runRowBatches} from '../batching';
import {computeMedianAbsoluteDeviation} from '../pixels/binStatistics';
import type {LumaPlane} from '../pixels/types';

/** A block's high-pass value ranges from -510 to 510. */
const MAX_HIGH_PASS = 510;

const countHighPassValues = (
  {width, values}: LumaPlane,
  blockRows: IndexRange,
  bins: Uint32Array,
) => {
  for (let blockRow = blockRows.start; blockRow < blockRows.end; blockRow++) {
    const rowOffset = 2 * blockRow * width;
    const lastIndex = rowOffset + width - 1;
    for (let top = rowOffset; top < lastIndex; top += 2) {
      const bottom = top + width;
      const highPass =
        values[top] - values[top + 1] - values[bottom] + values[bottom + 1];
      bins[highPass + MAX_HIGH_PASS]++;
    }
  }
};

/**
 * Returns the median absolute deviation of the diagonal difference in each 2×2
 * block. An odd last row or column is ignored.
 */
export const computeNoise = async (luma: LumaPlane, signal: AbortSignal) => {
  const bins = new Uint32Array(2 * MAX_HIGH_PASS + 1);
  await runRowBatches(
    {width: luma.width, height: Math.floor(luma.height / 2)},
    signal,
    blockRows => countHighPassValues(luma, blockRows, bins),
  );
  return computeMedianAbsoluteDeviation(Array.from(bins));
};
