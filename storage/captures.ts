import type {FileStore} from '../services/FileStore';
import {getCapturesRootUri} from './paths';
import {discardPath} from './removal';

const CAPTURE_EXTENSION = '.jpg';

/**
 * Moves a camera photo out of the temporary directory, so that it survives a
 * process that ends during its import. Resolves to the photo's current URI.
 */
export const retainCapture = async (
  fileStore: FileStore,
  id: string,
  temporaryUri: string,
) => {
  const rootUri = getCapturesRootUri(fileStore);
  const captureUri = `${rootUri}/${id}${CAPTURE_EXTENSION}`;
  try {
    await fileStore.createDirectory(rootUri);
    await fileStore.moveFile(temporaryUri, captureUri);
    return captureUri;
  } catch {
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
