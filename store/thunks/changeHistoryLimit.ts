import {
  selectAnalysesBeyondLimit,
  selectHistoryStatus,
  setEvictionRequested,
} from '../history';
import {selectSettings} from '../settings';
import {historyLimitSchema} from '../settingsSchema';
import type {FallibleThunk} from '../types';
import {deleteRecords} from './deleteRecords';
import {saveSettings} from './saveSettings';

/**
 * Sets the limit and removes the records beyond it, which the caller has
 * confirmed. If the limit can't be saved, nothing changes.
 */
export const changeHistoryLimit =
  (historyLimit: number): FallibleThunk =>
  async (dispatch, getState, {waitForSettings}) => {
    if (!historyLimitSchema.isValidSync(historyLimit, {strict: true})) {
      return 'unknown';
    }
    const confirmedAnalyses = selectAnalysesBeyondLimit(
      getState(),
      historyLimit,
    );
    await waitForSettings();
    const previousLimit = selectSettings(getState()).historyLimit;
    // Without the history, the caller could not confirm what a lower limit removes.
    if (
      historyLimit < previousLimit &&
      selectHistoryStatus(getState()) !== 'ready'
    ) {
      return 'storageFailed';
    }
    const errorCode = await dispatch(saveSettings({historyLimit}));
    if (errorCode) {
      await dispatch(saveSettings({historyLimit: previousLimit}));
      return errorCode;
    }
    dispatch(setEvictionRequested(false));
    return dispatch(deleteRecords(confirmedAnalyses));
  };
