import {retainReport} from '../reports';
import type {FallibleThunk} from '../types';
import {loadReport} from './loadReport';

/** Loads a report and keeps it current until the matching closeReport. */
export const openReport =
  (id: string): FallibleThunk =>
  dispatch => {
    dispatch(retainReport(id));
    return dispatch(loadReport(id));
  };
