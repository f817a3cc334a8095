import {AppState} from 'react-native';
import {recoverStorage} from '../../storage/recovery';
import {addImportFailure} from '../imports';
import {selectSettings} from '../settings';
import type {AppThunk} from '../types';
import {loadHistory} from './loadHistory';
import {refreshTrackingStatus} from './refreshTrackingStatus';

const runRecovery =
  (): AppThunk =>
  async (dispatch, _getState, {services}) => {
    // After a failure, the next launch finds the same leftovers.
    const captureUris = await recoverStorage(services).catch(() => []);
    for (const captureUri of captureUris) {
      dispatch(addImportFailure({errorCode: 'storageFailed', captureUri}));
    }
  };

const flushEventsInBackground =
  (): AppThunk<void> =>
  (_dispatch, getState, {services}) => {
    AppState.addEventListener('change', state => {
      const {analyticsEnabled} = selectSettings(getState());
      if (state === 'background' && analyticsEnabled) {
        services.analyticsClient.flush();
      }
    });
  };

/** Resolves when the history and the settings have loaded. Runs once a store. */
export const launchApp =
  (): AppThunk => async (dispatch, _getState, context) => {
    if (context.recovery) {
      return;
    }
    context.recovery = dispatch(runRecovery());
    dispatch(flushEventsInBackground());
    await context.recovery;
    await Promise.all([
      dispatch(loadHistory()),
      dispatch(refreshTrackingStatus()),
    ]);
  };
