import {setEvictionRequested} from '../history';
import type {FallibleThunk} from '../types';
import {enforceHistoryLimit} from './enforceHistoryLimit';
import {saveSettings} from './saveSettings';

/** Accepts the warning: removes the oldest records now and after later imports. */
export const confirmEviction = (): FallibleThunk => async dispatch => {
  dispatch(setEvictionRequested(false));
  // If this write fails, the only effect is another warning after a relaunch.
  await dispatch(saveSettings({hasAcceptedEviction: true}));
  return dispatch(enforceHistoryLimit());
};
