import sortedLastIndex from 'lodash/sortedLastIndex';
import times from 'lodash/times';
import {waitForNextBatch} from '../batching';
import {mergeCenters} from './mergeCenters';
import type {RandomGenerator} from './random';
import {
  createColorSum,
  getMeanColor,
  type WeightedColor,
} from './weightedColor';

interface Clustering {
  /** The weight of a center is the total weight of its points. */
  centers: WeightedColor[];
  /** The weighted sum of squared distances to the nearest center. */
  error: number;
  /** The running total of error at each point. */
  cumulativeErrors: Float64Array;
}

const MAX_ITERATIONS = 30;
/** Iteration ends when the error falls by less than this fraction. */
const MIN_IMPROVEMENT = 0.005;
const ROUND_COUNT = 8;
const EXTRA_CENTER_COUNT = 7;

/** One iteration of Lloyd's algorithm. It drops a center that has no points. */
const moveCenters = (
  points: WeightedColor[],
  centers: WeightedColor[],
): Clustering => {
  const sums = centers.map(createColorSum);
  const pointCount = points.length;
  const centerCount = centers.length;
  const cumulativeErrors = new Float64Array(pointCount);
  let error = 0;
  for (let pointIndex = 0; pointIndex < pointCount; pointIndex++) {
    const {r, g, b, weight} = points[pointIndex];
    let nearestIndex = 0;
    let nearestDistance = Infinity;
    for (let index = 0; index < centerCount; index++) {
      const center = centers[index];
      const deltaR = r - center.r;
      const deltaG = g - center.g;
      const deltaB = b - center.b;
      const distance = deltaR * deltaR + deltaG * deltaG + deltaB * deltaB;
      if (distance < nearestDistance) {
        nearestDistance = distance;
        nearestIndex = index;
      }
    }
    const sum = sums[nearestIndex];
    sum.r += r * weight;
    sum.g += g * weight;
    sum.b += b * weight;
    sum.weight += weight;
    error += nearestDistance * weight;
    cumulativeErrors[pointIndex] = error;
  }
  return {
    centers: sums.filter(sum => sum.weight > 0).map(getMeanColor),
    error,
    cumulativeErrors,
  };
};

const iterateUntilStable = (
  points: WeightedColor[],
  centers: WeightedColor[],
) => {
  let clustering = moveCenters(points, centers);
  for (let iteration = 1; iteration < MAX_ITERATIONS; iteration++) {
    const previousError = clustering.error;
    clustering = moveCenters(points, clustering.centers);
    if (clustering.error >= previousError * (1 - MIN_IMPROVEMENT)) {
      break;
    }
  }
  return clustering;
};

/** As in k-means++, a point's chance to become a center follows its error. */
const addCenters = (
  points: WeightedColor[],
  {centers, error, cumulativeErrors}: Clustering,
  totalCount: number,
  getRandom: RandomGenerator,
) => {
  const newCenters = times(
    totalCount - centers.length,
    () => points[sortedLastIndex(cumulativeErrors, getRandom() * error)],
  );
  // Two iterations settle the new centers well enough to merge them.
  const moved = moveCenters(points, [...centers, ...newCenters]);
  return moveCenters(points, moved.centers).centers;
};

/**
 * Returns the centers of weighted k-means. Each round adds surplus centers and
 * merges back to clusterCount, which leaves a local minimum more reliably than
 * a restart and in fewer iterations. points must be distinct.
 */
export const clusterColors = async (
  points: WeightedColor[],
  clusterCount: number,
  getRandom: RandomGenerator,
  signal: AbortSignal,
): Promise<WeightedColor[]> => {
  if (points.length <= clusterCount) {
    return points;
  }
  let best = iterateUntilStable(points, [points[0]]);
  for (let round = 0; round < ROUND_COUNT; round++) {
    await waitForNextBatch(signal);
    const centers = addCenters(
      points,
      best,
      clusterCount + EXTRA_CENTER_COUNT,
      getRandom,
    );
    const clustering = iterateUntilStable(
      points,
      mergeCenters(centers, clusterCount),
    );
    if (clustering.error < best.error) {
      best = clustering;
    }
  }
  return best.centers;
};
