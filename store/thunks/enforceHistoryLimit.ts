import {
  selectAnalysesBeyondLimit,
  selectHistoryStatus,
  setEvictionRequested,
} from '../history';
import {selectHasReadSettings, selectSettings} from '../settings';
import type {FallibleThunk} from '../types';
import {deleteRecords} from './deleteRecords';

/** Removes the records beyond the limit, or requests the warning that comes first. */
export const enforceHistoryLimit =
  (): FallibleThunk => async (dispatch, getState) => {
    const state = getState();
    if (
      !selectHasReadSettings(state) ||
      selectHistoryStatus(state) !== 'ready'
    ) {
      return 'storageFailed';
    }
    const {hasAcceptedEviction, historyLimit} = selectSettings(state);
    const analyses = selectAnalysesBeyondLimit(state, historyLimit);
    if (hasAcceptedEviction) {
      return dispatch(deleteRecords(analyses));
    }
    dispatch(setEvictionRequested(analyses.length > 0));
    return null;
  };
