import type {PhotoMetadata} from '../analysis/metadata/types';
import type {RawDetections} from '../analysis/objects/types';
import type {TextLine} from '../analysis/text/types';
import type {ImageOutput} from './ImageRenderer';

export interface Analyzer {
  /** uri is an analysis copy. */
  detectObjects(uri: string): Promise<RawDetections>;
  /** uri is an analysis copy. */
  recognizeText(uri: string): Promise<TextLine[]>;
  /** uri is an original. */
  readExif(uri: string): Promise<PhotoMetadata>;
  /**
   * Writes a copy that is upright, sRGB, composited on white, never upscaled
   * and without metadata. JPEG output has quality 98. Rejects with an AppError.
   */
  downscale(
    uri: string,
    maxLongSide: number,
    output: ImageOutput,
  ): Promise<void>;
}
