import without from 'lodash/without';
import {getMeanColor, type WeightedColor} from './weightedColor';

/** Ward's criterion: the squared error that merging two clusters adds. */
const computeMergeCost = (first: WeightedColor, second: WeightedColor) => {
  const deltaR = first.r - second.r;
  const deltaG = first.g - second.g;
  const deltaB = first.b - second.b;
  const distance = deltaR * deltaR + deltaG * deltaG + deltaB * deltaB;
  return (
    (distance * first.weight * second.weight) / (first.weight + second.weight)
  );
};

const findCheapestPair = (centers: WeightedColor[]) => {
  let cheapestPair: WeightedColor[] = [];
  let lowestCost = Infinity;
  for (let first = 1; first < centers.length; first++) {
    for (let second = 0; second < first; second++) {
      const cost = computeMergeCost(centers[first], centers[second]);
      if (cost < lowestCost) {
        lowestCost = cost;
        cheapestPair = [centers[first], centers[second]];
      }
    }
  }
  return cheapestPair;
};

/** Merges the cheapest pair until at most maxCount centers remain. */
export const mergeCenters = (
  centers: WeightedColor[],
  maxCount: number,
): WeightedColor[] => {
  if (centers.length <= maxCount) {
    return centers;
  }
  const [first, second] = findCheapestPair(centers);
  const merged = getMeanColor({
    r: first.r * first.weight + second.r * second.weight,
    g: first.g * first.weight + second.g * second.weight,
    b: first.b * first.weight + second.b * second.weight,
    weight: first.weight + second.weight,
  });
  return mergeCenters([...without(centers, first, second), merged], maxCount);
};
