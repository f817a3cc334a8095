import type {Step} from '../../analysis/types';
import {selectAnalysis} from '../history';
import {updateRecord} from '../recordActions';
import type {AppThunk} from '../types';
import {runAnalysis} from './runAnalysis';

/** Runs one failed step again. Its status shows the outcome. */
export const retryStep =
  (id: string, step: Step): AppThunk =>
  async (dispatch, getState) => {
    if (selectAnalysis(getState(), id)?.stepStatus[step] !== 'failed') {
      return;
    }
    dispatch(updateRecord({id, changes: {stepStatus: {[step]: 'running'}}}));
    await dispatch(runAnalysis(id, [step]));
  };
