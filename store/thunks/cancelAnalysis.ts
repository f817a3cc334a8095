import {discardPath} from '../../storage/removal';
import {removePendingImport, selectPendingImport} from '../imports';
import type {FallibleThunk} from '../types';
import {deleteAnalysis} from './deleteAnalysis';

/** Discards an import or an analysis without waiting for its native calls. */
export const cancelAnalysis =
  (id: string): FallibleThunk =>
  async (dispatch, getState, {services}) => {
    const pendingImport = selectPendingImport(getState(), id);
    dispatch(removePendingImport(id));
    const errorCode = await dispatch(deleteAnalysis(id));
    if (pendingImport) {
      await discardPath(services.fileStore, pendingImport.photoUri);
    }
    return errorCode;
  };
