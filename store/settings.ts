import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {REHYDRATE, type RehydrateAction} from 'redux-persist';
import {v4 as createUuid} from 'uuid';
import type {PermissionStatus} from '../services/Permissions';
import type {Settings} from './settingsSchema';

export type Appearance = Settings['appearance'];

export interface SettingsState {
  /** The only persisted field. */
  values: Settings;
  status: 'loading' | 'ready' | 'readFailed' | 'writeFailed';
  isTrackingAvailable: boolean;
}

export interface SettingsRootState {
  settings: SettingsState;
}

const DEFAULT_HISTORY_LIMIT = 100;

const TRACKING_STATUSES: Record<PermissionStatus, Settings['trackingStatus']> =
  {
    requestable: 'unknown',
    granted: 'granted',
    limited: 'denied',
    blocked: 'denied',
    unavailable: 'unknown',
  };

const createInitialState = (): SettingsState => ({
  values: {
    analyticsEnabled: false,
    trackingStatus: 'unknown',
    historyLimit: DEFAULT_HISTORY_LIMIT,
    anonymousId: createUuid(),
    appearance: 'auto',
    hasAcceptedEviction: false,
  },
  status: 'loading',
  isTrackingAvailable: false,
});

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: createInitialState,
  reducers: {
    updateSettings(state, {payload}: PayloadAction<Partial<Settings>>) {
      // A new object makes redux-persist write again after a failed write.
      state.values = {...state.values, ...payload};
    },
    setTrackingPermission(state, {payload}: PayloadAction<PermissionStatus>) {
      state.values.trackingStatus = TRACKING_STATUSES[payload];
      state.isTrackingAvailable = payload !== 'unavailable';
    },
    /** Allows writes after a failed read. */
    discardStoredSettings(state) {
      state.status = 'ready';
    },
    setWriteSucceeded(state, {payload}: PayloadAction<boolean>) {
      state.status = payload ? 'ready' : 'writeFailed';
    },
  },
  extraReducers: builder =>
    builder.addCase(REHYDRATE, (state, {err}: RehydrateAction) => {
      state.status = err ? 'readFailed' : 'ready';
    }),
});

export const {
  discardStoredSettings,
  setTrackingPermission,
  setWriteSucceeded,
  updateSettings,
} = settingsSlice.actions;

export const setAppearance = (appearance: Appearance) =>
  updateSettings({appearance});

export const selectSettings = ({settings}: SettingsRootState) =>
  settings.values;

export const selectAppearance = ({settings}: SettingsRootState) =>
  settings.values.appearance;

export const selectSettingsStatus = ({settings}: SettingsRootState) =>
  settings.status;

/** False while the settings are defaults that stand in for unread values. */
export const selectHasReadSettings = ({settings}: SettingsRootState) =>
  settings.status === 'ready' || settings.status === 'writeFailed';

export const selectIsTrackingAvailable = ({settings}: SettingsRootState) =>
  settings.isTrackingAvailable;
