import {releaseReport} from '../reports';
import type {AppThunk} from '../types';

/** Ends one openReport. The last call frees the report. */
export const closeReport =
  (id: string): AppThunk<void> =>
  dispatch => {
    dispatch(releaseReport(id));
  };
