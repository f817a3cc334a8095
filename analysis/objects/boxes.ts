import clamp from 'lodash/clamp';
import type {Box} from '../geometry';

/** Returns the part of box that lies inside the image. */
export const clampBox = (box: Box): Box => {
  const x = clamp(box.x, 0, 1);
  const y = clamp(box.y, 0, 1);
  return {
    x,
    y,
    w: clamp(box.w - (x - box.x), 0, 1 - x),
    h: clamp(box.h - (y - box.y), 0, 1 - y),
  };
};

export const computeArea = ({w, h}: Box): number => w * h;

/** Returns the fraction of the smaller box that the other box covers. */
export const computeOverlapRatio = (first: Box, second: Box): number => {
  const right = Math.min(first.x + first.w, second.x + second.w);
  const bottom = Math.min(first.y + first.h, second.y + second.h);
  const width = Math.max(0, right - Math.max(first.x, second.x));
  const height = Math.max(0, bottom - Math.max(first.y, second.y));
  return (width * height) / Math.min(computeArea(first), computeArea(second));
};
