import sum from 'lodash/sum';
import {computeMean} from '../pixels/binStatistics';
import type {QualityMetrics} from './types';

export type Exposure = Pick<
  QualityMetrics,
  'meanLuma' | 'clippedHighlightsPct' | 'clippedShadowsPct'
>;

const MAX_UNCLIPPED_LUMA = 250;
const MIN_UNCLIPPED_LUMA = 5;

export const isClippedHighlight = (luma: number) => luma > MAX_UNCLIPPED_LUMA;

export const isClippedShadow = (luma: number) => luma < MIN_UNCLIPPED_LUMA;

const computeClippedPct = (
  lumaBins: number[],
  isClipped: (luma: number) => boolean,
) => (100 * sum(lumaBins.filter((_, luma) => isClipped(luma)))) / sum(lumaBins);

export const computeExposure = (lumaBins: number[]): Exposure => ({
  meanLuma: computeMean(lumaBins),
  clippedHighlightsPct: computeClippedPct(lumaBins, isClippedHighlight),
  clippedShadowsPct: computeClippedPct(lumaBins, isClippedShadow),
});
