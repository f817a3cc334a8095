import {getCaptureUri} from '../../storage/captures';
import {
  discardPath,
  discardRecordData,
  removeSummary,
} from '../../storage/removal';
import {getUnfinishedSteps} from '../analysisChanges';
import {selectAnalysis} from '../history';
import {
  createFailureUpdate,
  removeRecord,
  updateRecord,
} from '../recordActions';
import type {FallibleThunk} from '../types';

/** Stops all work on a record, readable or not, and removes it with its files. */
export const deleteAnalysis =
  (id: string): FallibleThunk =>
  async (dispatch, getState, {abortTasks, runExclusive, services}) => {
    const {fileStore, keyValueStore} = services;
    abortTasks(id);
    try {
      await runExclusive(async () => {
        await removeSummary(keyValueStore, id);
        dispatch(removeRecord(id));
      });
    } catch {
      // The record stays, and its aborted steps will never end.
      const analysis = selectAnalysis(getState(), id);
      const steps = analysis ? getUnfinishedSteps(analysis.stepStatus) : [];
      dispatch(updateRecord(createFailureUpdate(id, steps)));
      return 'storageFailed';
    }
    // A task can have started while the summary was being removed.
    abortTasks(id);
    await discardPath(fileStore, getCaptureUri(fileStore, id));
    await discardRecordData(services, id);
    return null;
  };
