import noop from 'lodash/noop';
import {type Analysis, type PhotoSource, STEPS} from '../../analysis/types';
import {MAX_INTENSITY} from '../../filters/filterMatrix';
import {getErrorCode} from '../../services/AppError';
import type {PickedPhoto} from '../../services/PhotoLibrary';
import {importFiles} from '../../storage/importFiles';
import {discardRecordData, removeSummary} from '../../storage/removal';
import {EMPTY_REPORT, writeReport} from '../../storage/reports';
import {writeSummary} from '../../storage/summaries';
import {createStepStatuses} from '../analysisChanges';
import {addRecord} from '../recordActions';
import type {FallibleThunk} from '../types';

export interface ImportRequest extends PickedPhoto {
  id: string;
  source: PhotoSource;
}

/** Stores a photo as a running analysis. A failure or an abort leaves nothing. */
export const createRecord =
  (
    {id, uri, source, mayHideLocation}: ImportRequest,
    signal: AbortSignal,
  ): FallibleThunk =>
  async (dispatch, _getState, {runExclusive, services}) => {
    try {
      const analysis: Analysis = {
        ...(await importFiles(services, id, uri)),
        id,
        createdAt: new Date().toISOString(),
        source,
        mayHideLocation,
        status: 'running',
        stepStatus: createStepStatuses(STEPS, 'running'),
        resumeCount: 0,
        filterId: null,
        filterIntensity: MAX_INTENSITY,
        topLabel: null,
        sharpnessGrade: null,
      };
      await runExclusive(async () => {
        if (signal.aborted) {
          throw new Error(`Import ${id} was aborted`);
        }
        await writeReport(services.keyValueStore, id, EMPTY_REPORT);
        await writeSummary(services.keyValueStore, analysis);
        dispatch(addRecord(analysis));
      });
      return null;
    } catch (error) {
      // iOS keeps a rejected write in memory and stores it with the next one.
      await removeSummary(services.keyValueStore, id).catch(noop);
      await discardRecordData(services, id);
      return getErrorCode(error, 'storageFailed');
    }
  };
