import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import type {Report} from '../analysis/types';
import {removeRecord, updateRecord} from './recordActions';

interface OpenReport {
  /** How many screens have the report open. */
  openCount: number;
  report?: Report;
  hasLoadFailed: boolean;
}

/** Keyed by analysis id. Only open reports are in memory. */
type ReportsState = Record<string, OpenReport | undefined>;

export interface ReportsRootState {
  reports: ReportsState;
}

const initialState: ReportsState = {};

export const reportsSlice = createSlice({
  name: 'reports',
  initialState,
  reducers: {
    retainReport(state, {payload: id}: PayloadAction<string>) {
      const entry = state[id];
      if (entry) {
        entry.openCount += 1;
      } else {
        state[id] = {openCount: 1, hasLoadFailed: false};
      }
    },
    releaseReport(state, {payload: id}: PayloadAction<string>) {
      const entry = state[id];
      if (entry && entry.openCount > 1) {
        entry.openCount -= 1;
      } else {
        delete state[id];
      }
    },
    /** An undefined report is a failed load. */
    setLoadedReport(
      state,
      {payload: {id, report}}: PayloadAction<{id: string; report?: Report}>,
    ) {
      const entry = state[id];
      if (entry) {
        entry.report = report;
        entry.hasLoadFailed = !report;
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(updateRecord, (state, {payload: {id, reportFields}}) => {
        const report = state[id]?.report;
        if (report) {
          Object.assign(report, reportFields);
        }
      })
      .addCase(removeRecord, (state, {payload: id}) => {
        delete state[id];
      }),
});

export const {releaseReport, retainReport, setLoadedReport} =
  reportsSlice.actions;

export const selectReport = ({reports}: ReportsRootState, id: string) =>
  reports[id]?.report;

export const selectReportLoadFailed = (
  {reports}: ReportsRootState,
  id: string,
) => reports[id]?.hasLoadFailed ?? false;
