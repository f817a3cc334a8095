import {computeStandardDeviation} from '../pixels/binStatistics';
import type {PixelScan} from '../pixels/scanPixels';
import {computeExposure} from './exposure';
import {
  gradeContrast,
  gradeExposure,
  gradeNoise,
  gradeSharpness,
} from './grades';
import {computeNoise} from './noise';
import {computeSharpness} from './sharpness';
import type {QualityMetrics} from './types';

export const computeQuality = async (
  {histogram, luma}: PixelScan,
  signal: AbortSignal,
): Promise<QualityMetrics> => {
  const sharpnessMetrics = await computeSharpness(luma, signal);
  const noise = await computeNoise(luma, signal);
  const exposure = computeExposure(histogram.luma);
  const contrast = computeStandardDeviation(histogram.luma);
  return {
    ...sharpnessMetrics,
    ...exposure,
    contrast,
    noise,
    grades: {
      sharpness: gradeSharpness(sharpnessMetrics.sharpness),
      exposure: gradeExposure(exposure),
      contrast: gradeContrast(contrast),
      noise: gradeNoise(noise),
    },
  };
};
