import {discardStoredSettings} from '../settings';
import type {FallibleThunk} from '../types';
import {saveSettings} from './saveSettings';

/** Replaces stored settings that can't be read with the values now in effect. */
export const resetSettings = (): FallibleThunk => dispatch => {
  dispatch(discardStoredSettings());
  return dispatch(saveSettings({}));
};
