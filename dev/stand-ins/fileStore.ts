import compact from 'lodash/compact';
import uniq from 'lodash/uniq';
import type {ByteRange, FileStore} from '../../services/FileStore';
import {
  listBlobUris,
  readBlob,
  removeBlob,
  ROOT_DIRECTORY_URI,
  TEMPORARY_DIRECTORY_URI,
  writeBlob,
} from './blobStorage';
import {getConfig} from './config';

const DEFAULT_FREE_BYTE_COUNT = 10_000_000_000;

const createBlob = (bytes: Uint8Array) => new Blob([bytes.slice()]);

const readRange = async (uri: string, {start, end}: ByteRange) =>
  (await readBlob(uri)).slice(start, end);

const appendBlob = async (uri: string, blob: Blob) =>
  writeBlob(uri, new Blob([await readBlob(uri), blob]));

const copyFile = async (sourceUri: string, destinationUri: string) =>
  writeBlob(destinationUri, await readBlob(sourceUri));

const removePath = async (uri: string) => {
  await Promise.all([uri, ...(await listBlobUris(uri))].map(removeBlob));
};

const listDirectory = async (directoryUri: string) => {
  const uris = await listBlobUris(directoryUri);
  const relativePaths = uris.map(uri => uri.slice(directoryUri.length + 1));
  const names = relativePaths.map(relativePath => relativePath.split('/')[0]);
  return uniq(compact(names)).map(decodeURIComponent);
};

export const fileStore: FileStore = {
  documentDirectoryUri: `${ROOT_DIRECTORY_URI}/documents`,
  cacheDirectoryUri: `${ROOT_DIRECTORY_URI}/cache`,
  getFreeByteCount: async () =>
    getConfig().freeByteCount ?? DEFAULT_FREE_BYTE_COUNT,
  getFileSize: async uri => (await readBlob(uri)).size,
  readBytes: async (uri, range) => {
    const blob = await readRange(uri, range);
    return new Uint8Array(await blob.arrayBuffer());
  },
  writeBytes: (uri, bytes) => writeBlob(uri, createBlob(bytes)),
  appendBytes: (uri, bytes) => appendBlob(uri, createBlob(bytes)),
  appendFileRange: async (uri, sourceUri, range) =>
    appendBlob(uri, await readRange(sourceUri, range)),
  copyFile,
  moveFile: async (sourceUri, destinationUri) => {
    await copyFile(sourceUri, destinationUri);
    await removeBlob(sourceUri);
  },
  // An empty entry with a trailing slash keeps an empty directory listed.
  createDirectory: uri => writeBlob(`${uri}/`, new Blob()),
  listDirectory,
  removePath,
  removeTemporaryFiles: () => removePath(TEMPORARY_DIRECTORY_URI),
};
