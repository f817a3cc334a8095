import type {Exposure} from './exposure';
import type {Grade, QualityMetricName} from './types';

const SHARPNESS = {minFair: 100, minGood: 300};
const MEAN_LUMA = {minFair: 50, minGood: 90, maxGood: 170, maxFair: 210};
const CLIPPED_PCT = {maxGood: 2, maxFair: 10};
const CONTRAST = {minFair: 20, minGood: 40};
const NOISE = {minFair: 4, minPoor: 8};

const gradeByMinimum = (
  value: number,
  {minFair, minGood}: {minFair: number; minGood: number},
): Grade => {
  if (value < minFair) {
    return 'poor';
  }
  return value < minGood ? 'fair' : 'good';
};

const gradeByMaximum = (
  value: number,
  {maxGood, maxFair}: {maxGood: number; maxFair: number},
): Grade => {
  if (value > maxFair) {
    return 'poor';
  }
  return value > maxGood ? 'fair' : 'good';
};

const getWorseGrade = (first: Grade, second: Grade) =>
  first === 'good' || second === 'poor' ? second : first;

export const gradeSharpness = (sharpness: number) =>
  gradeByMinimum(sharpness, SHARPNESS);

export const gradeContrast = (contrast: number) =>
  gradeByMinimum(contrast, CONTRAST);

export const gradeNoise = (noise: number): Grade => {
  if (noise >= NOISE.minPoor) {
    return 'poor';
  }
  return noise >= NOISE.minFair ? 'fair' : 'good';
};

export const gradeMeanLuma = (meanLuma: number) =>
  getWorseGrade(
    gradeByMinimum(meanLuma, MEAN_LUMA),
    gradeByMaximum(meanLuma, MEAN_LUMA),
  );

export const gradeClipping = (clippedPct: number) =>
  gradeByMaximum(clippedPct, CLIPPED_PCT);

export const gradeExposure = ({
  meanLuma,
  clippedHighlightsPct,
  clippedShadowsPct,
}: Exposure) =>
  getWorseGrade(
    gradeMeanLuma(meanLuma),
    gradeClipping(Math.max(clippedHighlightsPct, clippedShadowsPct)),
  );

/**
 * The bands of each metric's scale, from 0. A value can exceed the last upTo.
 * The exposure scale shows mean luma only; clipping can lower its grade.
 */
export const GRADE_SCALES: Record<
  QualityMetricName,
  {upTo: number; grade: Grade}[]
> = {
  sharpness: [
    {upTo: SHARPNESS.minFair, grade: 'poor'},
    {upTo: SHARPNESS.minGood, grade: 'fair'},
    {upTo: 600, grade: 'good'},
  ],
  exposure: [
    {upTo: MEAN_LUMA.minFair, grade: 'poor'},
    {upTo: MEAN_LUMA.minGood, grade: 'fair'},
    {upTo: MEAN_LUMA.maxGood, grade: 'good'},
    {upTo: MEAN_LUMA.maxFair, grade: 'fair'},
    {upTo: 255, grade: 'poor'},
  ],
  contrast: [
    {upTo: CONTRAST.minFair, grade: 'poor'},
    {upTo: CONTRAST.minGood, grade: 'fair'},
    {upTo: 100, grade: 'good'},
  ],
  noise: [
    {upTo: NOISE.minFair, grade: 'good'},
    {upTo: NOISE.minPoor, grade: 'fair'},
    {upTo: 12, grade: 'poor'},
  ],
};
