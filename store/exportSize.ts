import type {Analysis} from '../analysis/types';
import type {ExportOptions} from '../export/types';
import type {OutputFormat} from '../services/ImageRenderer';

/** Typical sizes for a detailed photo. A write that needs more fails cleanly. */
const BYTES_PER_PIXEL: Record<OutputFormat, number> = {jpeg: 0.5, png: 2};

/** The encoder's output and its copy with new metadata exist at the same time. */
const RENDERED_FILE_COUNT = 2;

/** Estimates the free space that writing the exported image needs. */
export const estimateExportByteCount = (
  {displaySize, filterId, format, storedByteCount}: Analysis,
  {applyFilter, imageFormat}: ExportOptions,
) => {
  const isFiltered = applyFilter && filterId !== null;
  if (!isFiltered && format.toLowerCase() === imageFormat) {
    return storedByteCount;
  }
  const pixelCount = displaySize.width * displaySize.height;
  return pixelCount * BYTES_PER_PIXEL[imageFormat] * RENDERED_FILE_COUNT;
};
