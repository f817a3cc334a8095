export type Grade = 'good' | 'fair' | 'poor';

export type QualityMetricName = 'sharpness' | 'exposure' | 'contrast' | 'noise';

export interface QualityMetrics {
  /** Variance of the Laplacian at a 1024 px long side. */
  sharpness: number;
  /** Mean of the four highest values of sharpnessTiles. */
  sharpestArea: number;
  /** Sharpness of each tile of an 8×8 grid, in row order. */
  sharpnessTiles: number[];
  /** 0 to 255. */
  meanLuma: number;
  /** 0 to 100. */
  clippedHighlightsPct: number;
  /** 0 to 100. */
  clippedShadowsPct: number;
  /** Standard deviation of luma. */
  contrast: number;
  /** Median absolute deviation of the high-pass image. */
  noise: number;
  grades: Record<QualityMetricName, Grade>;
}
