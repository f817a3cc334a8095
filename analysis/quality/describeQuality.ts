import ceil from 'lodash/ceil';
import floor from 'lodash/floor';
import round from 'lodash/round';
import {
  gradeClipping,
  gradeContrast,
  gradeMeanLuma,
  gradeNoise,
  gradeSharpness,
} from './grades';
import {QUALITY_STRINGS} from './strings';
import type {Grade, QualityMetricName, QualityMetrics} from './types';

export interface MetricDescription {
  name: QualityMetricName;
  title: string;
  /** Unrounded, on the metric's scale in GRADE_SCALES. */
  value: number;
  valueText: string;
  detail: string;
  grade: Grade;
  explanation: string;
}

type GradeFunction = (value: number) => Grade;

const MIDDLE_LUMA = 128;

/** Rounds to the nearest number that has the grade of value: 299.6 to 299. */
const roundWithinGrade = (
  value: number,
  gradeValue: GradeFunction,
  precision = 0,
) => {
  const nearest = round(value, precision);
  if (gradeValue(nearest) === gradeValue(value)) {
    return nearest;
  }
  return nearest > value ? floor(value, precision) : ceil(value, precision);
};

export const formatClippedPct = (clippedPct: number) => {
  const rounded = roundWithinGrade(clippedPct, gradeClipping, 1);
  return rounded === 0 && clippedPct > 0 ? '<0.1%' : `${rounded}%`;
};

const explainSharpness = ({sharpestArea, grades}: QualityMetrics) => {
  const strings = QUALITY_STRINGS.sharpness;
  const areaGrade = gradeSharpness(sharpestArea);
  if (grades.sharpness !== 'good' && areaGrade === 'good') {
    return strings.partlySharp;
  }
  if (grades.sharpness === 'poor' && areaGrade === 'fair') {
    return strings.partlyFair;
  }
  return strings[grades.sharpness];
};

/** Names the cause of the exposure grade: the mean luma, or else the clipping. */
const explainExposureGrade = ({meanLuma, grades}: QualityMetrics) => {
  const {balanced, clipped, dark, bright} = QUALITY_STRINGS.exposure;
  const grade = grades.exposure;
  if (grade === 'good') {
    return balanced;
  }
  if (gradeMeanLuma(meanLuma) !== grade) {
    return clipped[grade];
  }
  return meanLuma < MIDDLE_LUMA ? dark[grade] : bright[grade];
};

const explainExposure = (quality: QualityMetrics) => {
  const clippedShares = QUALITY_STRINGS.exposure.formatClippedShares(
    formatClippedPct(quality.clippedHighlightsPct),
    formatClippedPct(quality.clippedShadowsPct),
  );
  return `${explainExposureGrade(quality)} ${clippedShares}`;
};

export const describeQuality = (
  quality: QualityMetrics,
): MetricDescription[] => {
  const {sharpness, exposure, contrast, noise} = QUALITY_STRINGS;
  const describeValue = (
    name: QualityMetricName,
    value: number,
    gradeValue: GradeFunction,
  ) => ({
    name,
    title: QUALITY_STRINGS[name].title,
    value,
    valueText: String(roundWithinGrade(value, gradeValue)),
    grade: quality.grades[name],
  });

  return [
    {
      ...describeValue('sharpness', quality.sharpness, gradeSharpness),
      detail: sharpness.formatDetail(
        roundWithinGrade(quality.sharpestArea, gradeSharpness),
      ),
      explanation: explainSharpness(quality),
    },
    {
      ...describeValue('exposure', quality.meanLuma, gradeMeanLuma),
      detail: exposure.detail,
      explanation: explainExposure(quality),
    },
    {
      ...describeValue('contrast', quality.contrast, gradeContrast),
      detail: contrast.detail,
      explanation: contrast[quality.grades.contrast],
    },
    {
      ...describeValue('noise', quality.noise, gradeNoise),
      detail: noise.detail,
      explanation: noise[quality.grades.noise],
    },
  ];
};
