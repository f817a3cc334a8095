import type {ColorMatrix} from '../filters/types';

export type OutputFormat = 'jpeg' | 'png';

export interface ImageOutput {
  /** The file to create. Its directory must exist. */
  uri: string;
  format: OutputFormat;
}

export interface ImageRenderer {
  /**
   * Writes sourceUri upright, in sRGB and at full resolution. JPEG output is
   * composited on white. The encoder may copy the source's metadata. Rejects
   * with an AppError.
   */
  renderImage(
    sourceUri: string,
    colorMatrix: ColorMatrix,
    output: ImageOutput,
  ): Promise<void>;
}
