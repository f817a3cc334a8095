import {selectSettingsStatus, updateSettings} from '../settings';
import type {Settings} from '../settingsSchema';
import type {FallibleThunk} from '../types';

/** Applies changes and awaits their write. They stay in effect if it fails. */
export const saveSettings =
  (changes: Partial<Settings>): FallibleThunk =>
  async (dispatch, getState, {flushSettings, waitForSettings}) => {
    // The stored values would replace a change made before they arrive.
    if (selectSettingsStatus(getState()) === 'loading') {
      await waitForSettings();
    }
    dispatch(updateSettings(changes));
    await flushSettings();
    return selectSettingsStatus(getState()) === 'ready'
      ? null
      : 'storageFailed';
  };
