import {strToU8} from 'fflate';
import {getFilterSelection} from '../analysis/filterSelection';
import type {Analysis, Report} from '../analysis/types';
import {getSelectionMatrix} from '../filters/filterMatrix';
import type {ImageOutput, OutputFormat} from '../services/ImageRenderer';
import type {Services} from '../services/Services';
import {getDefaultExportOptions} from './defaultOptions';
import {getExportedReport} from './exportedReport';
import {writeExportImage} from './image/writeExportImage';
import {buildJsonReport} from './jsonReport';
import {writePdfReport} from './pdf/writePdfReport';
import type {ExportOptions, ExportStage} from './types';

type ExportServices = Pick<
  Services,
  'analyzer' | 'fileStore' | 'fontLoader' | 'imageRenderer'
>;

interface ExportTarget {
  analysis: Analysis;
  /** An existing, empty directory. The caller removes it after a failure. */
  outputDirectoryUri: string;
}

interface ExportRequest extends ExportTarget {
  report: Report;
  options: ExportOptions;
  includeReport: boolean;
  onStageChange(stage: ExportStage): void;
}

const IMAGE_EXTENSIONS = {jpeg: 'jpg', png: 'png'};
const ID_PREFIX_LENGTH = 6;

// The random ID pairs a photo with its report. A date or a label would describe the photo.
const getFileUri = (
  {analysis, outputDirectoryUri}: ExportTarget,
  suffix: string,
): string =>
  `${outputDirectoryUri}/stillscope-${analysis.id.slice(0, ID_PREFIX_LENGTH)}-${suffix}`;

const getImageOutput = (
  target: ExportTarget,
  format: OutputFormat,
): ImageOutput => ({
  uri: getFileUri(target, `photo.${IMAGE_EXTENSIONS[format]}`),
  format,
});

const writeReports = async (
  services: ExportServices,
  request: ExportRequest,
): Promise<string[]> => {
  const {analysis, report, options} = request;
  const reportUris: string[] = [];
  if (options.reportFormat !== 'json') {
    const uri = getFileUri(request, 'report.pdf');
    const exportedReport = getExportedReport(report, options);
    await writePdfReport(services, analysis, exportedReport, uri);
    reportUris.push(uri);
  }
  if (options.reportFormat !== 'pdf') {
    const uri = getFileUri(request, 'report.json');
    const json = buildJsonReport(analysis, report, options);
    await services.fileStore.writeBytes(uri, strToU8(json));
    reportUris.push(uri);
  }
  return reportUris;
};

export const buildExportFiles = async (
  services: ExportServices,
  request: ExportRequest,
): Promise<{imageUri: string; reportUris: string[]}> => {
  const {analysis, options, includeReport, onStageChange} = request;
  const output = getImageOutput(request, options.imageFormat);
  onStageChange('image');
  await writeExportImage(services, {
    sourceUri: analysis.originalUri,
    output,
    colorMatrix: options.applyFilter
      ? getSelectionMatrix(getFilterSelection(analysis))
      : null,
    metadataPolicy: options.stripGps ? 'stripLocation' : 'keep',
  });
  if (!includeReport) {
    return {imageUri: output.uri, reportUris: []};
  }
  onStageChange('report');
  const reportUris = await writeReports(services, request);
  return {imageUri: output.uri, reportUris};
};

/** Writes the unfiltered image with only its orientation and color profile. */
export const buildCleanCopy = async (
  services: ExportServices,
  target: ExportTarget,
): Promise<string> => {
  const {imageFormat} = getDefaultExportOptions(target.analysis);
  const output = getImageOutput(target, imageFormat);
  await writeExportImage(services, {
    sourceUri: target.analysis.originalUri,
    output,
    colorMatrix: null,
    metadataPolicy: 'stripAll',
  });
  return output.uri;
};
