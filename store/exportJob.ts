import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {ExportOptions, ExportStage} from '../export/types';
import type {ErrorCode} from '../services/AppError';
import {removeRecord} from './recordActions';

interface ExportJob extends ExportOptions {
  analysisId: string;
  state: 'building' | 'done' | 'failed';
  stage: ExportStage;
  error: ErrorCode | null;
}

export interface ExportJobRootState {
  /** The most recently started export. */
  exportJob: ExportJob | null;
}

type JobPayload<Fields> = PayloadAction<Fields & {analysisId: string}>;

export const exportJobSlice = createSlice({
  name: 'exportJob',
  initialState: null as ExportJob | null,
  reducers: {
    startExportJob: (
      _job,
      {payload}: JobPayload<ExportOptions>,
    ): ExportJob => ({
      ...payload,
      state: 'building',
      stage: 'image',
      error: null,
    }),
    updateExportJob: (job, {payload}: JobPayload<Partial<ExportJob>>) =>
      job?.analysisId === payload.analysisId ? {...job, ...payload} : job,
  },
  extraReducers: builder =>
    builder.addCase(removeRecord, (job, {payload: id}) =>
      job?.analysisId === id ? null : job,
    ),
});

export const {startExportJob, updateExportJob} = exportJobSlice.actions;

export const selectExportJob = ({exportJob}: ExportJobRootState) => exportJob;
