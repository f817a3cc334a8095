import sum from 'lodash/sum';
import {inspectImageFile} from '../imaging/inspectImageFile';
import type {FileStore} from '../services/FileStore';
import type {Services} from '../services/Services';
import {assertFreeSpace} from './freeSpace';
import {getRecordDirectoryUri, getRecordFileUris} from './paths';

const ANALYSIS_COPY_LONG_SIDE = 2048;
const THUMBNAIL_LONG_SIDE = 256;

/** Names the file uri only once it is complete, and resolves to its size. */
const writeAtomically = async (
  fileStore: FileStore,
  uri: string,
  writeFile: (partialUri: string) => Promise<void>,
) => {
  const partialUri = `${uri}.partial`;
  await writeFile(partialUri);
  await fileStore.moveFile(partialUri, uri);
  return fileStore.getFileSize(uri);
};

/** Checks photoUri and writes a record's three files. The caller removes them on failure. */
export const importFiles = async (
  {analyzer, fileStore}: Pick<Services, 'analyzer' | 'fileStore'>,
  id: string,
  photoUri: string,
) => {
  // On a full disk the picker returns a truncated file. Name the real cause.
  await assertFreeSpace(fileStore, 0);
  const {format, displaySize, fileSizeBytes} = await inspectImageFile(
    fileStore,
    photoUri,
  );
  await assertFreeSpace(fileStore, fileSizeBytes);

  const fileUris = getRecordFileUris(fileStore, id, format);
  const {originalUri, analysisCopyUri, thumbnailUri} = fileUris;
  await fileStore.createDirectory(getRecordDirectoryUri(fileStore, id));
  const fileSizes = [
    await writeAtomically(fileStore, originalUri, uri =>
      fileStore.copyFile(photoUri, uri),
    ),
    await writeAtomically(fileStore, analysisCopyUri, uri =>
      analyzer.downscale(originalUri, ANALYSIS_COPY_LONG_SIDE, {
        uri,
        format: format === 'PNG' ? 'png' : 'jpeg',
      }),
    ),
    await writeAtomically(fileStore, thumbnailUri, uri =>
      analyzer.downscale(analysisCopyUri, THUMBNAIL_LONG_SIDE, {
        uri,
        format: 'jpeg',
      }),
    ),
  ];
  return {format, displaySize, storedByteCount: sum(fileSizes), ...fileUris};
};
