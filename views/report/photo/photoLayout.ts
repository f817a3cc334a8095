import clamp from 'lodash/clamp';
import type {Box, Point, Size} from '../../../analysis/geometry';

export type Rectangle = Point & Size;

export interface PhotoLayout {
  viewport: Size;
  /** The unzoomed photo within the viewport. */
  frame: Rectangle;
}

// Fractions of the window's height. On most phones, 16:9 to 4:3 photos need no black bars.
const MIN_HEIGHT_FRACTION = 0.25;
const MAX_HEIGHT_FRACTION = 0.42;

const getViewportSize = (photo: Size, window: Size): Size => {
  const fullWidthHeight = (window.width * photo.height) / photo.width;
  const height = clamp(
    fullWidthHeight,
    window.height * MIN_HEIGHT_FRACTION,
    window.height * MAX_HEIGHT_FRACTION,
  );
  return {width: window.width, height: Math.ceil(height)};
};

export const getPhotoLayout = (photo: Size, window: Size): PhotoLayout => {
  const viewport = getViewportSize(photo, window);
  const scale = Math.min(
    viewport.width / photo.width,
    viewport.height / photo.height,
  );
  const width = photo.width * scale;
  const height = photo.height * scale;
  return {
    viewport,
    frame: {
      x: (viewport.width - width) / 2,
      y: (viewport.height - height) / 2,
      width,
      height,
    },
  };
};

export const getBoxRectangle = (box: Box, frame: Rectangle): Rectangle => ({
  x: frame.x + box.x * frame.width,
  y: frame.y + box.y * frame.height,
  width: box.w * frame.width,
  height: box.h * frame.height,
});
