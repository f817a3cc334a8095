import chunk from 'lodash/chunk';
import omit from 'lodash/omit';
import type {Analysis} from '../analysis/types';
import type {KeyValueStore} from '../services/KeyValueStore';
import {getRecordFileUris} from './paths';
import {findRecordIds, getRecordKey} from './recordKeys';
import {DERIVED_FIELDS, isStoredSummary} from './summarySchema';
import type {StorageServices, UnreadableRecord} from './types';
import {parseVersioned, serializeVersioned} from './versionedJson';

// The JS thread is free during each native read, between two batches of parsing.
const SUMMARIES_PER_BATCH = 200;

export interface StoredHistory {
  analyses: Analysis[];
  unreadableRecords: UnreadableRecord[];
}

export const writeSummary = (
  keyValueStore: KeyValueStore,
  analysis: Analysis,
) =>
  keyValueStore.setItem(
    getRecordKey('summary', analysis.id),
    serializeVersioned(omit(analysis, DERIVED_FIELDS)),
  );

/** Resolves to null for each summary that can't be read. */
const readSummaryTexts = (keyValueStore: KeyValueStore, ids: string[]) => {
  const keys = ids.map(id => getRecordKey('summary', id));
  const readSeparately = () =>
    Promise.all(keys.map(key => keyValueStore.getItem(key).catch(() => null)));
  // On Android, one oversized or corrupt row rejects its whole batch.
  return keyValueStore.getItems(keys).catch(readSeparately);
};

/** Reads every summary, in no defined order. Rejects if the database fails. */
export const readSummaries = async ({
  fileStore,
  keyValueStore,
}: StorageServices): Promise<StoredHistory> => {
  const ids = findRecordIds(await keyValueStore.getAllKeys(), 'summary');
  const analyses: Analysis[] = [];
  const unreadableRecords: UnreadableRecord[] = [];
  let hasReadText = false;
  for (const batchIds of chunk(ids, SUMMARIES_PER_BATCH)) {
    const texts = await readSummaryTexts(keyValueStore, batchIds);
    hasReadText ||= texts.some(text => text !== null);
    batchIds.forEach((id, index) => {
      const result = parseVersioned(texts[index], isStoredSummary);
      if ('reason' in result) {
        unreadableRecords.push({id, reason: result.reason});
        return;
      }
      const fileUris = getRecordFileUris(fileStore, id, result.data.format);
      // Immer skips a frozen object, so the store need not walk every summary.
      analyses.push(Object.freeze({...result.data, ...fileUris, id}));
    });
  }
  // Listing these as damaged would invite the user to delete intact records.
  if (ids.length > 1 && !hasReadText) {
    throw new Error(`All ${ids.length} summary reads failed`);
  }
  return {analyses, unreadableRecords};
};
