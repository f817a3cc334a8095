import {v4 as createUuid} from 'uuid';
import {type ErrorCode, getErrorCode} from '../../services/AppError';
import {assertFreeSpace} from '../../storage/freeSpace';
import {getRecordExportsUri} from '../../storage/paths';
import {discardPath} from '../../storage/removal';
import type {FallibleThunk} from '../types';

export type ExportDestination = 'share' | 'photos';

interface ExportTask {
  analysisId: string;
  destination: ExportDestination;
  estimatedByteCount: number;
  /** Resolves to the URIs of the files, the image first. */
  buildFiles(outputDirectoryUri: string): Promise<string[]>;
  onShareStart?(): void;
}

/** Builds files in a new directory and delivers them. A failure leaves none. */
export const runExport =
  (task: ExportTask): FallibleThunk =>
  (_dispatch, _getState, {runTask, services}) =>
    runTask(task.analysisId, async signal => {
      const {fileStore, photoLibrary, shareSheet} = services;
      const exportsUri = getRecordExportsUri(fileStore, task.analysisId);
      // Another app may still be reading the files of an earlier export.
      const outputDirectoryUri = `${exportsUri}/${createUuid()}`;
      let fallbackCode: ErrorCode = 'storageFailed';
      try {
        await assertFreeSpace(fileStore, task.estimatedByteCount);
        await fileStore.createDirectory(outputDirectoryUri);
        const uris = await task.buildFiles(outputDirectoryUri);
        if (signal.aborted) {
          throw new Error(`Export of ${task.analysisId} was aborted`);
        }
        if (task.destination === 'photos') {
          fallbackCode = 'saveToPhotosFailed';
          await photoLibrary.savePhoto(uris[0]);
        } else {
          fallbackCode = 'shareFailed';
          task.onShareStart?.();
          await shareSheet.shareFiles(uris);
        }
        return null;
      } catch (error) {
        const leftoverUri = signal.aborted ? exportsUri : outputDirectoryUri;
        await discardPath(fileStore, leftoverUri);
        return getErrorCode(error, fallbackCode);
      }
    });
