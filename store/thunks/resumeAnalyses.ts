import type {Analysis} from '../../analysis/types';
import {getUnfinishedSteps} from '../analysisChanges';
import {createFailureUpdate, updateRecord} from '../recordActions';
import type {AppThunk} from '../types';
import {runAnalysis} from './runAnalysis';
import {saveRecordUpdate} from './saveRecordUpdate';

const MAX_RESUME_COUNT = 1;

const resumeAnalysis =
  ({id, resumeCount, stepStatus}: Analysis): AppThunk =>
  async dispatch => {
    const steps = getUnfinishedSteps(stepStatus);
    const failureUpdate = createFailureUpdate(id, steps);
    // The attempt is stored first, so that a photo can't crash every launch.
    const attemptUpdate = {id, changes: {resumeCount: resumeCount + 1}};
    const canResume = resumeCount < MAX_RESUME_COUNT;
    const errorCode = await dispatch(
      saveRecordUpdate(canResume ? attemptUpdate : failureUpdate),
    );
    if (errorCode) {
      dispatch(updateRecord(failureUpdate));
    } else if (canResume) {
      await dispatch(runAnalysis(id, steps));
    }
  };

/** Resumes one at a time, so that a crash uses up one analysis's attempt only. */
export const resumeAnalyses =
  (analyses: Analysis[]): AppThunk =>
  async dispatch => {
    for (const analysis of analyses) {
      await dispatch(resumeAnalysis(analysis));
    }
  };
