import mean from 'lodash/mean';
import sumBy from 'lodash/sumBy';
import times from 'lodash/times';
import {type IndexRange, runRowBatches} from '../batching';
import {downsampleLuma} from '../pixels/downsampleLuma';
import type {LumaPlane} from '../pixels/types';

const SHARPNESS_LONG_SIDE = 1024;
export const TILES_PER_SIDE = 8;
const SHARPEST_TILE_COUNT = 4;

interface Moments {
  count: number;
  sum: number;
  squareSum: number;
}

const computeVariance = ({count, sum, squareSum}: Moments) =>
  count === 0 ? 0 : squareSum / count - (sum / count) ** 2;

// The window slides along one row, so a pixel takes three reads, not five.
const accumulateLaplacian = (
  {width, values}: LumaPlane,
  {start, end}: IndexRange,
  moments: Moments,
) => {
  let left = values[start - 1];
  let center = values[start];
  let sum = 0;
  let squareSum = 0;
  for (let index = start; index < end; index++) {
    const right = values[index + 1];
    const laplacian =
      left + right + values[index - width] + values[index + width] - 4 * center;
    sum += laplacian;
    squareSum += laplacian * laplacian;
    left = center;
    center = right;
  }
  moments.count += end - start;
  moments.sum += sum;
  moments.squareSum += squareSum;
};

/** Skips the border pixels, which lack a neighbor. */
const accumulateTiles = (
  luma: LumaPlane,
  rows: IndexRange,
  tiles: Moments[],
) => {
  const {width, height} = luma;
  const tileWidth = width / TILES_PER_SIDE;
  const endY = Math.min(rows.end, height - 1);

  for (let y = Math.max(rows.start, 1); y < endY; y++) {
    const tileRow = Math.floor((y * TILES_PER_SIDE) / height);
    for (let column = 0; column < TILES_PER_SIDE; column++) {
      const startX = Math.max(Math.ceil(column * tileWidth), 1);
      const endX = Math.min(Math.ceil((column + 1) * tileWidth), width - 1);
      if (startX < endX) {
        accumulateLaplacian(
          luma,
          {start: y * width + startX, end: y * width + endX},
          tiles[tileRow * TILES_PER_SIDE + column],
        );
      }
    }
  }
};

export const computeSharpness = async (
  luma: LumaPlane,
  signal: AbortSignal,
) => {
  const scaledLuma = await downsampleLuma(luma, SHARPNESS_LONG_SIDE, signal);
  const tiles = times(TILES_PER_SIDE ** 2, () => ({
    count: 0,
    sum: 0,
    squareSum: 0,
  }));
  await runRowBatches(scaledLuma, signal, rows =>
    accumulateTiles(scaledLuma, rows, tiles),
  );

  const sharpnessTiles = tiles.map(computeVariance);
  const descendingTiles = [...sharpnessTiles].sort((a, b) => b - a);
  return {
    sharpness: computeVariance({
      count: sumBy(tiles, 'count'),
      sum: sumBy(tiles, 'sum'),
      squareSum: sumBy(tiles, 'squareSum'),
    }),
    sharpestArea: mean(descendingTiles.slice(0, SHARPEST_TILE_COUNT)),
    sharpnessTiles,
  };
};
