import isBoolean from 'lodash/isBoolean';
import isString from 'lodash/isString';
import type {Size} from '../analysis/geometry';
import type {
  Analysis,
  AnalysisStatus,
  PhotoSource,
  StepStatus,
} from '../analysis/types';
import {FILTERS} from '../filters/catalog';
import {
  hasShape,
  isGrade,
  isImageFormat,
  isNullOr,
  isOneOf,
} from './validators';

/** The fields of an Analysis that follow from its key and its format. */
export const DERIVED_FIELDS = [
  'id',
  'originalUri',
  'analysisCopyUri',
  'thumbnailUri',
] as const;

type StoredSummary = Omit<Analysis, (typeof DERIVED_FIELDS)[number]>;

const isStepStatus = isOneOf<StepStatus>(
  'pending',
  'running',
  'done',
  'failed',
);

export const isStoredSummary = hasShape<StoredSummary>({
  createdAt: value => isString(value) && !Number.isNaN(Date.parse(value)),
  source: isOneOf<PhotoSource>('library', 'camera'),
  mayHideLocation: isBoolean,
  format: isImageFormat,
  displaySize: hasShape<Size>({
    width: Number.isInteger,
    height: Number.isInteger,
  }),
  storedByteCount: Number.isInteger,
  status: isOneOf<AnalysisStatus>('running', 'complete', 'partial'),
  stepStatus: hasShape<Analysis['stepStatus']>({
    info: isStepStatus,
    objects: isStepStatus,
    text: isStepStatus,
    color: isStepStatus,
    quality: isStepStatus,
    metadata: isStepStatus,
  }),
  resumeCount: Number.isInteger,
  filterId: isOneOf(null, ...FILTERS.map(filter => filter.id)),
  filterIntensity: Number.isFinite,
  topLabel: isNullOr(isString),
  sharpnessGrade: isNullOr(isGrade),
});
