import once from 'lodash/once';
import {computePalette} from '../analysis/color/palette';
import {buildDetections} from '../analysis/objects/buildDetections';
import {scanPixels} from '../analysis/pixels/scanPixels';
import {computeQuality} from '../analysis/quality/computeQuality';
import {buildTextBlocks} from '../analysis/text/buildTextBlocks';
import type {Analysis, Report, Step} from '../analysis/types';
import {readPixels} from '../imaging/skia/readPixels';
import type {Services} from '../services/Services';
import type {AnalysisChanges} from './analysisChanges';

export interface StepResult {
  reportFields: Partial<Report>;
  /** What the history list shows of this step. */
  summaryFields?: AnalysisChanges;
}

/** The runners of one call share one metadata read, one decode and one scan. */
export const createStepRunners = (
  {analyzer, fileStore}: Services,
  {analysisCopyUri, displaySize, originalUri}: Analysis,
  signal: AbortSignal,
): Record<Step, () => Promise<StepResult>> => {
  const getMetadata = once(() => analyzer.readExif(originalUri));
  const getPixels = once(() => readPixels(fileStore, analysisCopyUri));
  const getScan = once(async () => scanPixels(await getPixels(), signal));

  return {
    async info() {
      const {imageInfo} = await getMetadata();
      return {reportFields: {imageInfo}};
    },
    async objects() {
      const rawDetections = await analyzer.detectObjects(analysisCopyUri);
      const detections = buildDetections(rawDetections);
      const topLabel = detections[0]?.label ?? null;
      return {reportFields: {detections}, summaryFields: {topLabel}};
    },
    async text() {
      const lines = await analyzer.recognizeText(analysisCopyUri);
      return {reportFields: {textBlocks: buildTextBlocks(lines, displaySize)}};
    },
    async color() {
      const {histogram} = await getScan();
      const swatches = await computePalette(await getPixels(), signal);
      return {reportFields: {swatches, histogram}};
    },
    async quality() {
      const quality = await computeQuality(await getScan(), signal);
      const sharpnessGrade = quality.grades.sharpness;
      return {reportFields: {quality}, summaryFields: {sharpnessGrade}};
    },
    async metadata() {
      const {exif} = await getMetadata();
      return {reportFields: {exif}};
    },
  };
};
