import type {ImageFormat} from '../analysis/metadata/types';
import type {FileStore} from '../services/FileStore';

const ORIGINAL_EXTENSIONS: Record<ImageFormat, string> = {
  JPEG: 'jpg',
  HEIC: 'heic',
  PNG: 'png',
};

export const getAnalysesRootUri = (fileStore: FileStore) =>
  `${fileStore.documentDirectoryUri}/analyses`;

export const getCapturesRootUri = (fileStore: FileStore) =>
  `${fileStore.documentDirectoryUri}/captures`;

export const getExportsRootUri = (fileStore: FileStore) =>
  `${fileStore.cacheDirectoryUri}/exports`;

export const getRecordDirectoryUri = (fileStore: FileStore, id: string) =>
  `${getAnalysesRootUri(fileStore)}/${id}`;

export const getRecordExportsUri = (fileStore: FileStore, id: string) =>
  `${getExportsRootUri(fileStore)}/${id}`;

/** URIs are derived and never stored, because iOS moves the sandbox on update. */
export const getRecordFileUris = (
  fileStore: FileStore,
  id: string,
  format: ImageFormat,
) => {
  const directoryUri = getRecordDirectoryUri(fileStore, id);
  const copyExtension = format === 'PNG' ? 'png' : 'jpg';
  return {
    originalUri: `${directoryUri}/original.${ORIGINAL_EXTENSIONS[format]}`,
    analysisCopyUri: `${directoryUri}/analysis.${copyExtension}`,
    thumbnailUri: `${directoryUri}/thumbnail.jpg`,
  };
};
