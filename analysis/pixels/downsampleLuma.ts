import {runRowBatches} from '../batching';
import {getScaledSize} from './scaledSize';
import type {LumaPlane} from './types';

// Lengths are scaled so that a source pixel measures target.width ×
// target.height and a target pixel source.width × source.height. Every overlap
// is then an integer, and the sums are exact for any ratio.

/** Returns the source rows under a target row, and the outer two's overlaps. */
const findSourceRows = (
  targetY: number,
  sourceHeight: number,
  targetHeight: number,
) => {
  const top = targetY * sourceHeight;
  const bottom = top + sourceHeight;
  const firstRow = Math.floor(top / targetHeight);
  const lastRow = Math.ceil(bottom / targetHeight) - 1;
  return {
    firstRow,
    lastRow,
    firstOverlap: (firstRow + 1) * targetHeight - top,
    lastOverlap: lastRow > firstRow ? bottom - lastRow * targetHeight : 0,
  };
};

// Stores are the slowest operation on Hermes, so both axes are summed in one
// pass, without an intermediate row.
const writeTargetRow = (source: LumaPlane, target: LumaPlane, y: number) => {
  const {width: sourceWidth, height: sourceHeight, values} = source;
  const {width, height, values: targetValues} = target;
  const {firstRow, lastRow, firstOverlap, lastOverlap} = findSourceRows(
    y,
    sourceHeight,
    height,
  );
  const area = sourceWidth * sourceHeight;
  const endIndex = (y + 1) * width;
  let top = firstRow * sourceWidth;
  let bottom = lastRow * sourceWidth;
  let columnSum = 0;
  // How far the last column read extends into the next target pixel.
  let excessLength = 0;

  for (let index = y * width; index < endIndex; index++) {
    let sum = columnSum * excessLength;
    excessLength -= sourceWidth;
    while (excessLength < 0) {
      columnSum = values[top] * firstOverlap + values[bottom] * lastOverlap;
      for (
        let inner = top + sourceWidth;
        inner < bottom;
        inner += sourceWidth
      ) {
        columnSum += values[inner] * height;
      }
      sum += columnSum * width;
      excessLength += width;
      top++;
      bottom++;
    }
    // The store truncates, so adding 0.5 rounds half up.
    targetValues[index] = (sum - columnSum * excessLength) / area + 0.5;
  }
};

// Nearly every photo's analysis copy is exactly halved, which needs no overlaps
// and takes half the time.
const writeHalvedRow = (
  {width: sourceWidth, values}: LumaPlane,
  {width, values: targetValues}: LumaPlane,
  y: number,
) => {
  const endIndex = (y + 1) * width;
  let top = 2 * y * sourceWidth;
  for (let index = y * width; index < endIndex; index++) {
    const bottom = top + sourceWidth;
    const sum =
      values[top] + values[top + 1] + values[bottom] + values[bottom + 1];
    targetValues[index] = (sum + 2) >> 2;
    top += 2;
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
  const isHalved = source.width === 2 * width && source.height === 2 * height;
  const writeRow = isHalved ? writeHalvedRow : writeTargetRow;
  await runRowBatches(target, signal, rows => {
    for (let y = rows.start; y < rows.end; y++) {
      writeRow(source, target, y);
    }
  });
  return target;
};
