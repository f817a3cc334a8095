import type {Box} from '../geometry';

export interface Detection {
  label: string;
  kind: 'object' | 'scene';
  /** 0 to 1. */
  confidence: number;
  box: Box | null;
}

export interface Classification {
  /** The model's own spelling, such as `water_body`. */
  identifier: string;
  /** 0 to 1. */
  confidence: number;
}

export interface ClassifiedRegion {
  box: Box;
  classifications: Classification[];
}

/** A platform's output, before thresholds, merging and sorting. */
export interface RawDetections {
  /** Classifications of the whole image. */
  scene: Classification[];
  regions: ClassifiedRegion[];
}
