import type {Analysis, Report} from '../analysis/types';
import {getExportedReport, type ReportOptions} from './exportedReport';

/** Increase it when a field is removed, renamed or changes its meaning. */
const FORMAT_VERSION = 1;

/** docs/export.md describes each field. */
export const buildJsonReport = (
  {id, createdAt, source, status, stepStatus}: Analysis,
  report: Report,
  {stripGps}: ReportOptions,
): string => {
  const contents = {
    formatVersion: FORMAT_VERSION,
    analysis: {id, createdAt, source, status, stepStatus},
    stripGps,
    ...getExportedReport(report, {stripGps}),
  };
  return `${JSON.stringify(contents, null, 2)}\n`;
};
