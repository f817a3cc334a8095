import isBoolean from 'lodash/isBoolean';
import isObject from 'lodash/isObject';
import isString from 'lodash/isString';
import type {ColorSwatch, Histogram} from '../analysis/color/types';
import type {Box} from '../analysis/geometry';
import type {ExifData, ImageInfo} from '../analysis/metadata/types';
import type {Detection} from '../analysis/objects/types';
import type {QualityMetrics} from '../analysis/quality/types';
import type {TextBlock} from '../analysis/text/types';
import type {Report} from '../analysis/types';
import {
  hasShape,
  isArrayOf,
  isGrade,
  isImageFormat,
  isNullOr,
  isOneOf,
} from './validators';

const isNumber = Number.isFinite;

const isBox = hasShape<Box>({
  x: isNumber,
  y: isNumber,
  w: isNumber,
  h: isNumber,
});

const isImageInfo = hasShape<ImageInfo>({
  width: isNumber,
  height: isNumber,
  megapixels: isNumber,
  fileSizeBytes: isNumber,
  format: isImageFormat,
  colorSpace: isString,
  bitDepth: isNumber,
  hasAlpha: isBoolean,
  orientation: isNumber,
  aspectRatio: isString,
});

const isDetection = hasShape<Detection>({
  label: isString,
  kind: isOneOf('object', 'scene'),
  confidence: isNumber,
  box: isNullOr(isBox),
});

const isTextBlock = hasShape<TextBlock>({
  text: isString,
  confidence: isNumber,
  box: isBox,
  order: isNumber,
});

const isSwatch = hasShape<ColorSwatch>({
  hex: isString,
  r: isNumber,
  g: isNumber,
  b: isNumber,
  share: isNumber,
  rank: isNumber,
});

const isHistogram = hasShape<Histogram>({
  r: isArrayOf(isNumber),
  g: isArrayOf(isNumber),
  b: isArrayOf(isNumber),
  luma: isArrayOf(isNumber),
  isFiltered: isBoolean,
});

const isQuality = hasShape<QualityMetrics>({
  sharpness: isNumber,
  sharpestArea: isNumber,
  sharpnessTiles: isArrayOf(isNumber),
  meanLuma: isNumber,
  clippedHighlightsPct: isNumber,
  clippedShadowsPct: isNumber,
  contrast: isNumber,
  noise: isNumber,
  grades: hasShape<QualityMetrics['grades']>({
    sharpness: isGrade,
    exposure: isGrade,
    contrast: isGrade,
    noise: isGrade,
  }),
});

const isExif = hasShape<ExifData>({
  make: isNullOr(isString),
  model: isNullOr(isString),
  lens: isNullOr(isString),
  fNumber: isNullOr(isNumber),
  exposureTime: isNullOr(isNumber),
  focalLength: isNullOr(isNumber),
  iso: isNullOr(isNumber),
  takenAt: isNullOr(isString),
  latitude: isNullOr(isNumber),
  longitude: isNullOr(isNumber),
  altitude: isNullOr(isNumber),
  positionStatus: isOneOf('present', 'absent', 'blank'),
  disclosures: isArrayOf(isString),
  allTags: value => isObject(value) && Object.values(value).every(isString),
});

export const isReport = hasShape<Report>({
  imageInfo: isNullOr(isImageInfo),
  detections: isNullOr(isArrayOf(isDetection)),
  textBlocks: isNullOr(isArrayOf(isTextBlock)),
  swatches: isNullOr(isArrayOf(isSwatch)),
  histogram: isNullOr(isHistogram),
  quality: isNullOr(isQuality),
  exif: isNullOr(isExif),
});
