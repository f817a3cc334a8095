import {buildCleanCopy} from '../../export/buildExportFiles';
import {getDefaultExportOptions} from '../../export/defaultOptions';
import {estimateExportByteCount} from '../exportSize';
import {selectAnalysis} from '../history';
import type {FallibleThunk} from '../types';
import {runExport} from './runExport';

/** Shares the unfiltered photo without its metadata and without a report. */
export const shareCleanCopy =
  (analysisId: string): FallibleThunk =>
  async (dispatch, getState, {services}) => {
    const analysis = selectAnalysis(getState(), analysisId);
    if (!analysis) {
      return 'storageFailed';
    }
    const options = {...getDefaultExportOptions(analysis), applyFilter: false};
    return dispatch(
      runExport({
        analysisId,
        destination: 'share',
        estimatedByteCount: estimateExportByteCount(analysis, options),
        buildFiles: async outputDirectoryUri => [
          await buildCleanCopy(services, {analysis, outputDirectoryUri}),
        ],
      }),
    );
  };
