import {
  removeLocation,
  type LocationFreeExif,
} from '../analysis/metadata/removeLocation';
import type {ExifData} from '../analysis/metadata/types';
import type {Report} from '../analysis/types';
import type {ExportOptions} from './types';

export type ReportOptions = Pick<ExportOptions, 'stripGps'>;

export interface ExportedReport extends Omit<Report, 'exif'> {
  exif: ExifData | LocationFreeExif | null;
}

/** Returns all that a report file, PDF or JSON, may contain. */
export const getExportedReport = (
  report: Report,
  {stripGps}: ReportOptions,
): ExportedReport => ({
  imageInfo: report.imageInfo,
  detections: report.detections,
  textBlocks: report.textBlocks,
  swatches: report.swatches,
  histogram: report.histogram,
  quality: report.quality,
  exif: stripGps && report.exif ? removeLocation(report.exif) : report.exif,
});
