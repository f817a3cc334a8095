import type {FileStore} from '../services/FileStore';
import {getCapturesRootUri} from './paths';
import {discardPath} from './removal';

const CAPTURE_EXTENSION = '.jpg';

export const getCaptureUri = (fileStore: FileStore, id: string) =>
  `${getCapturesRootUri(fileStore)}/${id}${CAPTURE_EXTENSION}`;

/**
 * Moves a camera photo out of the temporary directory, so that it survives a
 * process that ends during its import. Resolves to the photo's current URI.
 */
export const retainCapture = async (
  fileStore: FileStore,
  id: string,
  temporaryUri: string,
) => {
  const captureUri = getCaptureUri(fileStore, id);
  try {
    await fileStore.createDirectory(getCapturesRootUri(fileStore));
    await fileStore.moveFile(temporaryUri, captureUri);
    return captureUri;
  } catch {
    const hasSource = await fileStore.getFileSize(temporaryUri).then(
      () => true,
      () => false,
    );
    // Without the source, the destination may be the only copy.
    if (!hasSource) {
      return captureUri;
    }
    await discardPath(fileStore, captureUri);
    return temporaryUri;
  }
};

export const listCaptures = async (fileStore: FileStore) => {
  const rootUri = getCapturesRootUri(fileStore);
  const fileNames = await fileStore.listDirectory(rootUri);
  return fileNames.map(fileName => ({
    id: fileName.replace(CAPTURE_EXTENSION, ''),
    uri: `${rootUri}/${fileName}`,
  }));
};
