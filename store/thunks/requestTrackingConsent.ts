import {getErrorCode} from '../../services/AppError';
import {setTrackingPermission} from '../settings';
import type {FallibleThunk} from '../types';

/** Shows the system's prompt, or the Settings app once the user has answered it. */
export const requestTrackingConsent =
  (): FallibleThunk =>
  async (dispatch, _getState, {services: {permissions}}) => {
    try {
      let status = await permissions.getStatus('tracking');
      if (status === 'requestable') {
        status = await permissions.requestAccess('tracking');
      } else if (status !== 'unavailable') {
        await permissions.openSettings();
      }
      dispatch(setTrackingPermission(status));
      return null;
    } catch (error) {
      return getErrorCode(error);
    }
  };
