import {runRowBatches} from '../batching';
import {getScaledSize} from './scaledSize';
import type {LumaPlane} from './types';

// Along each axis, a source pixel is targetLength units long and a target pixel
// is sourceLength units long. Every overlap is then an integer, so the sums are
// exact for any ratio.

/** Adds source row y, times rowWeight, to the sum of each target column. */
const accumulateRow = (
  {width, values}: LumaPlane,
  y: number,
  rowWeight: number,
  sums: Float64Array,
) => {
  const targetWidth = sums.length;
  let index = y * width;
  let value = 0;
  // The length by which the last pixel read extends into the next column.
  let excessLength = 0;

  for (let x = 0; x < targetWidth; x++) {
    let sum = value * excessLength;
    excessLength -= width;
    while (excessLength < 0) {
      value = values[index++];
      sum += value * targetWidth;
      excessLength += targetWidth;
    }
    sums[x] += (sum - value * excessLength) * rowWeight;
  }
};

const writeTargetRow = (
  source: LumaPlane,
  {width, height, values}: LumaPlane,
  targetY: number,
) => {
  const sums = new Float64Array(width);
  const top = targetY * source.height;
  const bottom = top + source.height;
  for (let y = Math.floor(top / height); y * height < bottom; y++) {
    const overlap =
      Math.min(bottom, (y + 1) * height) - Math.max(top, y * height);
    accumulateRow(source, y, overlap, sums);
  }

  const area = source.width * source.height;
  const rowOffset = targetY * width;
  for (let x = 0; x < width; x++) {
    // The store truncates, so adding 0.5 rounds half up.
    values[rowOffset + x] = sums[x] / area + 0.5;
  }
};

/** Averages the area that each target pixel covers. Never upscales. */
export const downsampleLuma = async (
  source: LumaPlane,
  maxLongSide: number,
  signal: AbortSignal,
): Promise<LumaPlane> => {
  if (Math.max(source.width, source.height) <= maxLongSide) {
    return source;
  }
  const {width, height} = getScaledSize(source, maxLongSide);
  const target = {width, height, values: new Uint8Array(width * height)};
  await runRowBatches(target, signal, rows => {
    for (let y = rows.start; y < rows.end; y++) {
      writeTargetRow(source, target, y);
    }
  });
  return target;
};
