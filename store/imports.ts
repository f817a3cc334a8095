import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type {PhotoSource} from '../analysis/types';
import type {ErrorCode} from '../services/AppError';
import {addRecord} from './recordActions';

interface PendingImport {
  photoUri: string;
  source: PhotoSource;
}

interface FailedImport {
  errorCode: ErrorCode;
  /** The only copy of a camera photo, kept for another attempt. */
  captureUri?: string;
}

interface ImportFailure {
  errorCode: ErrorCode;
  canRetry: boolean;
}

interface ImportsState {
  isPickerOpen: boolean;
  pendingById: Record<string, PendingImport>;
  /** Newest first. A failure with a captureUri stays until it is answered. */
  failures: FailedImport[];
}

export interface ImportsRootState {
  imports: ImportsState;
}

const initialState: ImportsState = {
  isPickerOpen: false,
  pendingById: {},
  failures: [],
};

const hasCapture = (failure: FailedImport) => failure.captureUri !== undefined;

export const importsSlice = createSlice({
  name: 'imports',
  initialState,
  reducers: {
    setPickerOpen(state, {payload}: PayloadAction<boolean>) {
      state.isPickerOpen = payload;
    },
    addPendingImport(
      state,
      {
        payload: {id, ...pendingImport},
      }: PayloadAction<PendingImport & {id: string}>,
    ) {
      state.pendingById[id] = pendingImport;
      state.failures = state.failures.filter(hasCapture);
    },
    setPendingPhotoUri(
      {pendingById},
      {payload: {id, photoUri}}: PayloadAction<{id: string; photoUri: string}>,
    ) {
      if (id in pendingById) {
        pendingById[id].photoUri = photoUri;
      }
    },
    removePendingImport(state, {payload: id}: PayloadAction<string>) {
      delete state.pendingById[id];
    },
    addImportFailure(state, {payload}: PayloadAction<FailedImport>) {
      state.failures = [payload, ...state.failures.filter(hasCapture)];
    },
    removeImportFailure(state) {
      state.failures.shift();
    },
  },
  extraReducers: builder =>
    builder.addCase(addRecord, (state, {payload: {id}}) => {
      delete state.pendingById[id];
    }),
});

export const {
  addImportFailure,
  addPendingImport,
  removeImportFailure,
  removePendingImport,
  setPendingPhotoUri,
  setPickerOpen,
} = importsSlice.actions;

export const selectIsPickerOpen = ({imports}: ImportsRootState) =>
  imports.isPickerOpen;

/** Defined from importPhoto until the record exists or the import ends. */
export const selectPendingImport = (
  {imports}: ImportsRootState,
  id: string,
): PendingImport | undefined => imports.pendingById[id];

const selectFailedImport = ({
  imports,
}: ImportsRootState): FailedImport | undefined => imports.failures[0];

export const selectFailedCaptureUri = (state: ImportsRootState) =>
  selectFailedImport(state)?.captureUri;

export const selectImportFailure = createSelector(
  [selectFailedImport],
  (failure): ImportFailure | null =>
    failure
      ? {errorCode: failure.errorCode, canRetry: hasCapture(failure)}
      : null,
);
