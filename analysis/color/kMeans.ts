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
}

const MAX_ITERATIONS = 30;
/** Iteration ends when the error falls by less than this fraction. */
const MIN_IMPROVEMENT = 0.002;

const pickWeightedIndex = (
  weights: number[],
  total: number,
  getRandom: RandomGenerator,
) => {
  let remainder = getRandom() * total;
  let index = 0;
  while (remainder >= weights[index]) {
    remainder -= weights[index];
    index++;
  }
  return index;
};

/** k-means++: a point's probability grows with its distance from the centers. */
const pickInitialCenters = (
  points: WeightedColor[],
  clusterCount: number,
  getRandom: RandomGenerator,
) => {
  const pointCount = points.length;
  const errors = new Array<number>(pointCount).fill(Infinity);
  const centers = [points[Math.floor(getRandom() * pointCount)]];
  while (centers.length < clusterCount) {
    const {r, g, b} = centers[centers.length - 1];
    let totalError = 0;
    for (let index = 0; index < pointCount; index++) {
      const point = points[index];
      const distance =
        (point.r - r) ** 2 + (point.g - g) ** 2 + (point.b - b) ** 2;
      errors[index] = Math.min(errors[index], distance * point.weight);
      totalError += errors[index];
    }
    centers.push(points[pickWeightedIndex(errors, totalError, getRandom)]);
  }
  return centers;
};

/** One iteration of Lloyd's algorithm. It drops a center that has no points. */
const moveCenters = (
  points: WeightedColor[],
  centers: WeightedColor[],
): Clustering => {
  const sums = centers.map(createColorSum);
  const centerCount = centers.length;
  let error = 0;
  for (const {r, g, b, weight} of points) {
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
  }
  return {centers: sums.filter(sum => sum.weight > 0).map(getMeanColor), error};
};

/** Weighted k-means. points must be distinct; each center is a mean of points. */
export const clusterColors = (
  points: WeightedColor[],
  maxClusterCount: number,
  getRandom: RandomGenerator,
): Clustering => {
  const clusterCount = Math.min(maxClusterCount, points.length);
  let clustering = {
    centers: pickInitialCenters(points, clusterCount, getRandom),
    error: Infinity,
  };
  for (let iteration = 0; iteration < MAX_ITERATIONS; iteration++) {
    const previousError = clustering.error;
    clustering = moveCenters(points, clustering.centers);
    if (clustering.error >= previousError * (1 - MIN_IMPROVEMENT)) {
      break;
    }
  }
  return clustering;
};
