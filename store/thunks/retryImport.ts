import {removeImportFailure, selectFailedCaptureUri} from '../imports';
import type {AppThunk} from '../types';
import {importPhoto, type StartedImport} from './importPhoto';

/** Imports the camera photo of the current failure again, if it has one. */
export const retryImport =
  (): AppThunk<StartedImport | null> => (dispatch, getState) => {
    const uri = selectFailedCaptureUri(getState());
    if (!uri) {
      return null;
    }
    dispatch(removeImportFailure());
    return dispatch(importPhoto({uri, mayHideLocation: false}, 'camera'));
  };
