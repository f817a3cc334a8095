import {createAction} from '@reduxjs/toolkit';
import type {Analysis, Report, Step} from '../analysis/types';
import {type AnalysisChanges, createStepStatuses} from './analysisChanges';

export interface RecordUpdate {
  id: string;
  changes: AnalysisChanges;
  reportFields?: Partial<Report>;
}

// Several slices handle each of these, so no screen sees them disagree.
export const addRecord = createAction<Analysis>('records/addRecord');
export const updateRecord = createAction<RecordUpdate>('records/updateRecord');
export const removeRecord = createAction<string>('records/removeRecord');

export const createFailureUpdate = (
  id: string,
  steps: Step[],
): RecordUpdate => ({
  id,
  changes: {stepStatus: createStepStatuses(steps, 'failed')},
});
