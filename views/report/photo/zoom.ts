import {clamp} from 'react-native-reanimated';
import type {Point} from '../../../analysis/geometry';
import type {PhotoLayout} from './photoLayout';

/** Draws the unzoomed point p at `p * scale + (x, y)`. */
export type Zoom = {scale: number; x: number; y: number};

export const NO_ZOOM: Zoom = {scale: 1, x: 0, y: 0};

const MAX_SCALE = 12;

/** Centers a photo that is shorter than the viewport, and keeps a longer one covering it. */
const clampOffset = (
  offset: number,
  scale: number,
  frameLength: number,
  viewportLength: number,
): number => {
  'worklet';
  const centeredOffset = (viewportLength * (1 - scale)) / 2;
  const overflow = Math.max(frameLength * scale - viewportLength, 0) / 2;
  return clamp(offset, centeredOffset - overflow, centeredOffset + overflow);
};

export const clampZoom = (
  {scale, x, y}: Zoom,
  {frame, viewport}: PhotoLayout,
): Zoom => {
  'worklet';
  return {
    scale,
    x: clampOffset(x, scale, frame.width, viewport.width),
    y: clampOffset(y, scale, frame.height, viewport.height),
  };
};

/** Multiplies the scale by factor, keeping the photo fixed under focalPoint. */
export const scaleZoom = (
  zoom: Zoom,
  factor: number,
  focalPoint: Point,
  layout: PhotoLayout,
): Zoom => {
  'worklet';
  const scale = clamp(zoom.scale * factor, 1, MAX_SCALE);
  const appliedFactor = scale / zoom.scale;
  return clampZoom(
    {
      scale,
      x: focalPoint.x - (focalPoint.x - zoom.x) * appliedFactor,
      y: focalPoint.y - (focalPoint.y - zoom.y) * appliedFactor,
    },
    layout,
  );
};

/** Converts a viewport point to fractions of the photo, clamped to its edges. */
export const getPhotoPoint = (
  point: Point,
  zoom: Zoom,
  {frame}: PhotoLayout,
): Point => {
  'worklet';
  const unzoomedX = (point.x - zoom.x) / zoom.scale;
  const unzoomedY = (point.y - zoom.y) / zoom.scale;
  return {
    x: clamp((unzoomedX - frame.x) / frame.width, 0, 1),
    y: clamp((unzoomedY - frame.y) / frame.height, 0, 1),
  };
};
