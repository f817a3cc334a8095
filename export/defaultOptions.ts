import type {Analysis} from '../analysis/types';
import type {ExportOptions} from './types';

export const getDefaultExportOptions = (analysis: Analysis): ExportOptions => ({
  imageFormat: analysis.format === 'PNG' ? 'png' : 'jpeg',
  applyFilter: analysis.filterId !== null,
  stripGps: true,
  reportFormat: 'pdf',
});
