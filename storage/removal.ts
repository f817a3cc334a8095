import noop from 'lodash/noop';
import type {FileStore} from '../services/FileStore';
import type {KeyValueStore} from '../services/KeyValueStore';
import {getRecordDirectoryUri, getRecordExportsUri} from './paths';
import {getRecordKey} from './recordKeys';
import type {StorageServices} from './types';

/** Never rejects, because recovery removes the path at the next launch. */
export const discardPath = (fileStore: FileStore, uri: string) =>
  fileStore.removePath(uri).catch(noop);

/** A record exists exactly as long as its summary does. */
export const removeSummary = (keyValueStore: KeyValueStore, id: string) =>
  keyValueStore.removeItem(getRecordKey('summary', id));

/** Removes the report and the files of an id without a summary. Never rejects. */
export const discardRecordData = async (
  {fileStore, keyValueStore}: StorageServices,
  id: string,
) => {
  await keyValueStore.removeItem(getRecordKey('report', id)).catch(noop);
  await discardPath(fileStore, getRecordDirectoryUri(fileStore, id));
  await discardPath(fileStore, getRecordExportsUri(fileStore, id));
};
