import type {FallibleThunk} from '../types';
import {saveSettings} from './saveSettings';

/** Withdrawing consent also drops the events that are not yet sent. */
export const setAnalyticsEnabled =
  (isEnabled: boolean): FallibleThunk =>
  (dispatch, _getState, {services}) => {
    if (!isEnabled) {
      services.analyticsClient.discardEvents();
    }
    return dispatch(saveSettings({analyticsEnabled: isEnabled}));
  };
