import {setEvictionRequested} from '../history';
import type {AppThunk} from '../types';

/** Hides the unanswered warning until the next import, and removes nothing. */
export const postponeEviction = (): AppThunk<void> => dispatch => {
  dispatch(setEvictionRequested(false));
};
