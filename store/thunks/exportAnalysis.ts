import once from 'lodash/once';
import {buildExportFiles} from '../../export/buildExportFiles';
import type {ExportOptions} from '../../export/types';
import {EMPTY_REPORT, readReport} from '../../storage/reports';
import {selectExportJob, startExportJob, updateExportJob} from '../exportJob';
import {estimateExportByteCount} from '../exportSize';
import {selectAnalysis} from '../history';
import type {FallibleThunk} from '../types';
import {type ExportDestination, runExport} from './runExport';
import {trackEvent} from './trackEvent';

interface ExportRequest {
  analysisId: string;
  options: ExportOptions;
  destination: ExportDestination;
  /** Aborting it during the build discards the files instead of delivering them. */
  signal?: AbortSignal;
}

/** Runs an export as the current job. A repeat while it builds does nothing. */
export const exportAnalysis =
  ({analysisId, options, destination, signal}: ExportRequest): FallibleThunk =>
  async (dispatch, getState, {runExclusive, services}) => {
    const analysis = selectAnalysis(getState(), analysisId);
    if (!analysis) {
      return 'storageFailed';
    }
    const job = selectExportJob(getState());
    if (job?.analysisId === analysisId && job.state === 'building') {
      return null;
    }
    const startTime = Date.now();
    dispatch(startExportJob({...options, analysisId}));

    const buildFiles = async (outputDirectoryUri: string) => {
      const includeReport = destination === 'share';
      const report = includeReport
        ? await runExclusive(() => readReport(services.keyValueStore, analysis))
        : EMPTY_REPORT;
      const {imageUri, reportUris} = await buildExportFiles(services, {
        analysis,
        report,
        options,
        includeReport,
        outputDirectoryUri,
        onStageChange: stage => dispatch(updateExportJob({analysisId, stage})),
      });
      if (signal?.aborted) {
        throw new Error(`Export of ${analysisId} was cancelled`);
      }
      return [imageUri, ...reportUris];
    };
    // A share is done when its sheet opens, since the sheet's result is unreliable.
    const finishJob = once(() => {
      dispatch(updateExportJob({analysisId, state: 'done'}));
      dispatch(
        trackEvent('exportFinished', {
          destination,
          imageFormat: options.imageFormat,
          durationMs: Date.now() - startTime,
        }),
      );
    });

    const error = await dispatch(
      runExport({
        analysisId,
        destination,
        estimatedByteCount: estimateExportByteCount(analysis, options),
        buildFiles,
        onShareStart: finishJob,
      }),
    );
    if (error) {
      dispatch(updateExportJob({analysisId, state: 'failed', error}));
    } else {
      finishJob();
    }
    return error;
  };
