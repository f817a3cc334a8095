import round from 'lodash/round';
import type {Size} from '../geometry';

// Each is a long side and a short side.
const COMMON_RATIOS = [
  [1, 1],
  [5, 4],
  [4, 3],
  [7, 5],
  [3, 2],
  [16, 10],
  [5, 3],
  [16, 9],
  [2, 1],
  [19.5, 9],
  [20, 9],
  [21, 9],
];
// A fraction of the ratio. A 4080 × 3072 sensor is 0.4% away from 4:3.
const RATIO_TOLERANCE = 0.005;

/** Returns a common ratio such as `4:3`, or else one such as `1:2.75`. */
export const formatAspectRatio = ({width, height}: Size) => {
  const ratio = Math.max(width, height) / Math.min(width, height);
  const [longSide, shortSide] = COMMON_RATIOS.find(
    ([long, short]) => Math.abs((ratio * short) / long - 1) <= RATIO_TOLERANCE,
  ) ?? [round(ratio, 2), 1];
  return width >= height
    ? `${longSide}:${shortSide}`
    : `${shortSide}:${longSide}`;
};
