import times from 'lodash/times';
import type {Point, Size} from '../../analysis/geometry';

/** A rectangle in points, from the page's top-left corner. */
export type Frame = Point & Size;

export const splitIntoColumns = (
  frame: Frame,
  columnCount: number,
  gap: number,
): Frame[] => {
  const width = (frame.width - gap * (columnCount - 1)) / columnCount;
  return times(columnCount, index => ({
    ...frame,
    x: frame.x + index * (width + gap),
    width,
  }));
};

export const insetFrame = (frame: Frame, inset: number): Frame => ({
  x: frame.x + inset,
  y: frame.y + inset,
  width: frame.width - 2 * inset,
  height: frame.height - 2 * inset,
});

/** Returns the part of frame that starts offsetY below its top. */
export const sliceFrame = (
  frame: Frame,
  offsetY: number,
  height = frame.height - offsetY,
): Frame => ({...frame, y: frame.y + offsetY, height});
