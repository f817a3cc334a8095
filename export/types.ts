import type {OutputFormat} from '../services/ImageRenderer';

export type ReportFormat = 'pdf' | 'json' | 'both';

export interface ExportOptions {
  imageFormat: OutputFormat;
  applyFilter: boolean;
  stripGps: boolean;
  reportFormat: ReportFormat;
}

/**
 * `stripLocation` keeps the camera, lens, exposure and date fields. `stripAll`
 * keeps only the orientation and the color profile.
 */
export type MetadataPolicy = 'keep' | 'stripLocation' | 'stripAll';

export type ExportStage = 'image' | 'report';
