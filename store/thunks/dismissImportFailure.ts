import {discardPath} from '../../storage/removal';
import {removeImportFailure, selectFailedCaptureUri} from '../imports';
import type {AppThunk} from '../types';

/** Clears the current failure, and removes the camera photo that it kept. */
export const dismissImportFailure =
  (): AppThunk =>
  async (dispatch, getState, {services}) => {
    const captureUri = selectFailedCaptureUri(getState());
    dispatch(removeImportFailure());
    if (captureUri) {
      await discardPath(services.fileStore, captureUri);
    }
  };
