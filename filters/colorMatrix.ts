import type {ColorMatrix} from './types';

/** The Rec. 601 weights of red, green and blue. */
export const LUMA_WEIGHTS = [0.299, 0.587, 0.114];

export const MAX_INTENSITY = 100;

// prettier-ignore
export const IDENTITY_MATRIX: ColorMatrix = [
  1, 0, 0, 0, 0,
  0, 1, 0, 0, 0,
  0, 0, 1, 0, 0,
  0, 0, 0, 1, 0,
];

/** Returns the identity at intensity 0, and exactly matrix at MAX_INTENSITY. */
export const interpolateMatrix = (
  matrix: ColorMatrix,
  intensity: number,
): ColorMatrix => {
  'worklet';
  const fraction = intensity / MAX_INTENSITY;
  return matrix.map(
    (value, index) =>
      value * fraction + IDENTITY_MATRIX[index] * (1 - fraction),
  );
};
