import type {ThunkAction, ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import type {ErrorCode} from '../services/AppError';
import type {Services} from '../services/Services';
import type {ExportJobRootState} from './exportJob';
import type {HistoryRootState} from './history';
import type {ImportsRootState} from './imports';
import type {ReportsRootState} from './reports';
import type {SettingsRootState} from './settings';
import type {TaskRegistry} from './taskRegistry';

export type RootState = ExportJobRootState &
  HistoryRootState &
  ImportsRootState &
  ReportsRootState &
  SettingsRootState;

/** The thunks' extra argument: the services, and one store's non-serializable state. */
export interface ThunkContext extends TaskRegistry {
  services: Services;
  /** Serializes access to stored records. A task must not await a nested call. */
  runExclusive<Result>(task: () => Promise<Result>): Promise<Result>;
  /** Resolves when the settings read has succeeded or failed. */
  waitForSettings(): Promise<void>;
  flushSettings(): Promise<unknown>;
  /** Resolves when recovery has ended. Null before launchApp. */
  recovery: Promise<void> | null;
}

export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;

export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  ThunkContext,
  UnknownAction
>;

/** Never rejects, and resolves to null on success. */
export type FallibleThunk = AppThunk<Promise<ErrorCode | null>>;
