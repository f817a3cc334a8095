import {getErrorCode} from '../../services/AppError';
import {setTrackingPermission} from '../settings';
import type {FallibleThunk} from '../types';

/** Reads the system's tracking consent, which can change outside the app. */
export const refreshTrackingStatus =
  (): FallibleThunk =>
  async (dispatch, _getState, {services: {permissions}, waitForSettings}) => {
    await waitForSettings();
    try {
      dispatch(setTrackingPermission(await permissions.getStatus('tracking')));
      return null;
    } catch (error) {
      return getErrorCode(error);
    }
  };
