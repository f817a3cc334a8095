import {getErrorCode} from '../../services/AppError';
import {readReport, writeReport} from '../../storage/reports';
import {writeSummary} from '../../storage/summaries';
import {applyChanges} from '../analysisChanges';
import {selectAnalysis} from '../history';
import {type RecordUpdate, updateRecord} from '../recordActions';
import type {FallibleThunk} from '../types';

/**
 * Stores update, and then shows it unless signal has aborted. A deleted record
 * is not written again.
 */
export const saveRecordUpdate =
  (update: RecordUpdate, signal?: AbortSignal): FallibleThunk =>
  (dispatch, getState, {runExclusive, services: {keyValueStore}}) =>
    runExclusive(async () => {
      const {id, changes, reportFields} = update;
      const analysis = selectAnalysis(getState(), id);
      if (!analysis) {
        return null;
      }
      try {
        if (reportFields) {
          const report = await readReport(keyValueStore, analysis);
          await writeReport(keyValueStore, id, {...report, ...reportFields});
        }
        await writeSummary(keyValueStore, applyChanges(analysis, changes));
      } catch (error) {
        return getErrorCode(error, 'storageFailed');
      }
      if (!signal?.aborted) {
        dispatch(updateRecord(update));
      }
      return null;
    });
