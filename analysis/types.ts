import type {FilterId} from '../filters/types';
import type {ColorSwatch, Histogram} from './color/types';
import type {Size} from './geometry';
import type {ExifData, ImageFormat, ImageInfo} from './metadata/types';
import type {Detection} from './objects/types';
import type {Grade, QualityMetrics} from './quality/types';
import type {TextBlock} from './text/types';

export const STEPS = [
  'info',
  'objects',
  'text',
  'color',
  'quality',
  'metadata',
] as const;

export type Step = (typeof STEPS)[number];

export type StepStatus = 'pending' | 'running' | 'done' | 'failed';

export type AnalysisStatus = 'running' | 'complete' | 'partial' | 'cancelled';

export type PhotoSource = 'library' | 'camera';

/** The summary of one analysis: all that the history list loads. */
export interface Analysis {
  id: string;
  /** ISO 8601, UTC. */
  createdAt: string;
  source: PhotoSource;
  /** True if the picker that supplied the photo blanks GPS tags. */
  mayHideLocation: boolean;
  format: ImageFormat;
  /** The original's dimensions after orientation. */
  displaySize: Size;
  originalUri: string;
  /** The upright sRGB copy, at most 2048 px on its long side. */
  analysisCopyUri: string;
  thumbnailUri: string;
  /** Total size of the three files. */
  storedByteCount: number;
  status: AnalysisStatus;
  stepStatus: Record<Step, StepStatus>;
  /** How many launches have resumed the unfinished steps. */
  resumeCount: number;
  filterId: FilterId | null;
  /** 0 to 100. */
  filterIntensity: number;
  topLabel: string | null;
  sharpnessGrade: Grade | null;
}

/** The results of one analysis. A field is null until its step is done. */
export interface Report {
  imageInfo: ImageInfo | null;
  detections: Detection[] | null;
  textBlocks: TextBlock[] | null;
  swatches: ColorSwatch[] | null;
  histogram: Histogram | null;
  quality: QualityMetrics | null;
  exif: ExifData | null;
}
