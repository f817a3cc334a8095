import {v4 as createUuid} from 'uuid';
import {type PhotoSource, STEPS} from '../../analysis/types';
import type {ErrorCode} from '../../services/AppError';
import type {PickedPhoto} from '../../services/PhotoLibrary';
import {retainCapture} from '../../storage/captures';
import {discardPath} from '../../storage/removal';
import {selectAnalysis} from '../history';
import {
  addImportFailure,
  addPendingImport,
  removePendingImport,
  setPendingPhotoUri,
} from '../imports';
import type {AppThunk} from '../types';
import {createRecord, type ImportRequest} from './createRecord';
import {enforceHistoryLimit} from './enforceHistoryLimit';
import {runAnalysis} from './runAnalysis';
import {trackEvent} from './trackEvent';

export interface StartedImport {
  analysisId: string;
  /** Resolves when the import and its analysis have ended. Never rejects. */
  completion: Promise<void>;
}

/** The failures that the state of the phone can cause for an intact photo. */
const RETRYABLE_CODES: ErrorCode[] = [
  'lowStorage',
  'outOfMemory',
  'storageFailed',
  'unreadableFile',
  'unknown',
];

/** Turns a pending import into a record or a failure, and disposes of its file. */
const storePhoto =
  (request: ImportRequest, signal: AbortSignal): AppThunk =>
  async (dispatch, _getState, {services: {fileStore}}) => {
    const {id} = request;
    const isCapture = request.source === 'camera';
    const uri = isCapture
      ? await retainCapture(fileStore, id, request.uri)
      : request.uri;
    dispatch(setPendingPhotoUri({id, photoUri: uri}));

    const errorCode = await dispatch(createRecord({...request, uri}, signal));
    if (errorCode === null || signal.aborted) {
      await discardPath(fileStore, uri);
      return;
    }
    if (isCapture && RETRYABLE_CODES.includes(errorCode)) {
      dispatch(addImportFailure({errorCode, captureUri: uri}));
    } else {
      await discardPath(fileStore, uri);
      dispatch(addImportFailure({errorCode}));
    }
    dispatch(removePendingImport(id));
    dispatch(trackEvent('importRefused', {errorCode}));
  };

const importAndAnalyze =
  (request: ImportRequest, signal: AbortSignal): AppThunk =>
  async (dispatch, getState, {recovery}) => {
    const startTime = Date.now();
    await recovery;
    await dispatch(storePhoto(request, signal));
    if (signal.aborted) {
      return;
    }
    await dispatch(runAnalysis(request.id, STEPS));
    const analysis = selectAnalysis(getState(), request.id);
    if (!analysis || signal.aborted) {
      return;
    }
    const {format, source, stepStatus} = analysis;
    const failedSteps = STEPS.filter(step => stepStatus[step] === 'failed');
    dispatch(
      trackEvent('analysisFinished', {
        source,
        format,
        durationMs: Date.now() - startTime,
        failedStepCount: failedSteps.length,
      }),
    );
    // Eviction comes last, so that a cancelled analysis removes no other record.
    await dispatch(enforceHistoryLimit());
  };

/** Imports and analyzes photo, and takes ownership of its temporary file. */
export const importPhoto =
  (photo: PickedPhoto, source: PhotoSource): AppThunk<StartedImport> =>
  (dispatch, _getState, {runTask}) => {
    const id = createUuid();
    dispatch(addPendingImport({id, photoUri: photo.uri, source}));
    const completion = runTask(id, signal =>
      dispatch(importAndAnalyze({...photo, id, source}, signal)),
    );
    return {analysisId: id, completion};
  };
