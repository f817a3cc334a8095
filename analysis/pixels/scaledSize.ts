import type {Size} from '../geometry';

/** Keeps the aspect ratio, never upscales, and keeps each side at least 1. */
export const getScaledSize = (
  {width, height}: Size,
  maxLongSide: number,
): Size => {
  const scale = Math.min(1, maxLongSide / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
};
