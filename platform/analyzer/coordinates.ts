import type {CoordinateSpace} from '@stillscope/image-analyzer';
import clamp from 'lodash/clamp';
import type {Box, Point, Size} from '../../analysis/geometry';

/** Returns fractions of the image from its top-left corner. */
export const convertPoint = ({x, y}: Point, space: CoordinateSpace): Point => ({
  x: x / space.width,
  y: space.isOriginAtBottom ? 1 - y / space.height : y / space.height,
});

/** Returns the part of rect that lies inside the image. */
export const convertRect = (
  rect: Point & Size,
  space: CoordinateSpace,
): Box => {
  const nearCorner = convertPoint(rect, space);
  const farCorner = convertPoint(
    {x: rect.x + rect.width, y: rect.y + rect.height},
    space,
  );
  const left = clamp(nearCorner.x, 0, 1);
  const right = clamp(farCorner.x, 0, 1);
  const top = clamp(Math.min(nearCorner.y, farCorner.y), 0, 1);
  const bottom = clamp(Math.max(nearCorner.y, farCorner.y), 0, 1);
  return {x: left, y: top, w: right - left, h: bottom - top};
};
