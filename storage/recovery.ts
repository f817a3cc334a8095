import difference from 'lodash/difference';
import noop from 'lodash/noop';
import partition from 'lodash/partition';
import union from 'lodash/union';
import {listCaptures} from './captures';
import {getAnalysesRootUri, getExportsRootUri} from './paths';
import {findRecordIds} from './recordKeys';
import {discardPath, discardRecordData} from './removal';
import type {StorageServices} from './types';

/**
 * Removes what an earlier process left behind, and resolves to the URIs of the
 * camera photos that it did not import. Rejects, with no record data removed,
 * if a listing fails. Run it before any import.
 */
export const recoverStorage = async (services: StorageServices) => {
  const {fileStore, keyValueStore} = services;
  await fileStore.removeTemporaryFiles().catch(noop);
  await discardPath(fileStore, getExportsRootUri(fileStore));

  const [keys, directoryIds, captures] = await Promise.all([
    keyValueStore.getAllKeys(),
    fileStore.listDirectory(getAnalysesRootUri(fileStore)),
    listCaptures(fileStore),
  ]);
  const recordIds = findRecordIds(keys, 'summary');
  const dataIds = union(directoryIds, findRecordIds(keys, 'report'));
  for (const orphanId of difference(dataIds, recordIds)) {
    await discardRecordData(services, orphanId);
  }

  const [importedCaptures, unimportedCaptures] = partition(captures, ({id}) =>
    recordIds.includes(id),
  );
  for (const {uri} of importedCaptures) {
    await discardPath(fileStore, uri);
  }
  return unimportedCaptures.map(({uri}) => uri);
};
