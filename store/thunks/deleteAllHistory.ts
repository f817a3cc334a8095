import {
  selectAnalyses,
  selectHistoryStatus,
  selectUnreadableRecords,
} from '../history';
import type {FallibleThunk} from '../types';
import {deleteRecords} from './deleteRecords';

/** Deletes every listed record, the unreadable ones included. */
export const deleteAllHistory =
  (): FallibleThunk => async (dispatch, getState) => {
    const state = getState();
    if (selectHistoryStatus(state) !== 'ready') {
      return 'storageFailed';
    }
    return dispatch(
      deleteRecords([
        ...selectAnalyses(state),
        ...selectUnreadableRecords(state),
      ]),
    );
  };
