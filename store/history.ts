import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import keyBy from 'lodash/keyBy';
import sumBy from 'lodash/sumBy';
import type {Analysis} from '../analysis/types';
import type {StoredHistory} from '../storage/summaries';
import type {UnreadableRecord} from '../storage/types';
import {applyChanges} from './analysisChanges';
import {addRecord, removeRecord, updateRecord} from './recordActions';
import {selectSettings, type SettingsRootState} from './settings';

export type {UnreadableRecord};

interface HistoryState {
  status: 'loading' | 'ready' | 'failed';
  /** Newest first. */
  ids: string[];
  analysesById: Record<string, Analysis>;
  unreadableRecords: UnreadableRecord[];
  isEvictionRequested: boolean;
}

export interface HistoryRootState {
  history: HistoryState;
}

const initialState: HistoryState = {
  status: 'loading',
  ids: [],
  analysesById: {},
  unreadableRecords: [],
  isEvictionRequested: false,
};

export const historySlice = createSlice({
  name: 'history',
  initialState,
  reducers: {
    setHistoryStatus(state, {payload}: PayloadAction<'loading' | 'failed'>) {
      state.status = payload;
    },
    setHistory(state, {payload}: PayloadAction<StoredHistory>) {
      state.status = 'ready';
      state.ids = payload.analyses.map(analysis => analysis.id);
      state.analysesById = keyBy(payload.analyses, analysis => analysis.id);
      state.unreadableRecords = payload.unreadableRecords;
    },
    setEvictionRequested(state, {payload}: PayloadAction<boolean>) {
      state.isEvictionRequested = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(addRecord, (state, {payload: analysis}) => {
        state.ids = [analysis.id, ...state.ids];
        state.analysesById[analysis.id] = analysis;
      })
      .addCase(updateRecord, ({analysesById}, {payload: {id, changes}}) => {
        if (id in analysesById) {
          analysesById[id] = applyChanges(analysesById[id], changes);
        }
      })
      .addCase(removeRecord, (state, {payload: removedId}) => {
        state.ids = state.ids.filter(id => id !== removedId);
        delete state.analysesById[removedId];
        state.unreadableRecords = state.unreadableRecords.filter(
          ({id}) => id !== removedId,
        );
      }),
});

export const {setEvictionRequested, setHistory, setHistoryStatus} =
  historySlice.actions;

export const selectHistoryStatus = ({history}: HistoryRootState) =>
  history.status;

export const selectAnalysis = (
  {history}: HistoryRootState,
  id: string,
): Analysis | undefined => history.analysesById[id];

/** Newest first. */
export const selectAnalyses = createSelector(
  [
    ({history}: HistoryRootState) => history.ids,
    ({history}: HistoryRootState) => history.analysesById,
  ],
  (ids, analysesById) => ids.map(id => analysesById[id]),
);

export const selectUnreadableRecords = ({history}: HistoryRootState) =>
  history.unreadableRecords;

export const selectStoredByteCount = createSelector(
  [selectAnalyses],
  analyses => sumBy(analyses, analysis => analysis.storedByteCount),
);

/** The analyses that limit would remove. Unreadable records don't count. */
export const selectAnalysesBeyondLimit = createSelector(
  [selectAnalyses, (_state: HistoryRootState, limit: number) => limit],
  (analyses, limit) => analyses.slice(limit),
);

/** True while the one warning about the history limit awaits an answer. */
export const selectIsEvictionPending = (
  state: HistoryRootState & SettingsRootState,
) =>
  state.history.isEvictionRequested &&
  state.history.ids.length > selectSettings(state).historyLimit;
