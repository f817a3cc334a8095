import {
  launchStore,
  launchWithHangingText,
  listRecordData,
  rejectCalls,
} from '../../test/launch-store';
import {launchSeededStore, seedRecord} from '../../test/seed-storage';
import {selectUnreadableRecords} from '../history';
import {deleteAllHistory} from './deleteAllHistory';
import {deleteAnalysis} from './deleteAnalysis';
import {shareCleanCopy} from './shareCleanCopy';

const seedDamagedRecord = services =>
  seedRecord(services, 'damaged', {createdAt: null});

describe('deleteAnalysis', () => {
  it('removes one record with its files', async () => {
    const app = await launchSeededStore({recordCount: 2});

    await app.dispatch(deleteAnalysis('record-1'));

    expect(app.getAnalysisIds()).toEqual(['record-2']);
    expect(app.listStoredData()).toEqual(listRecordData('record-2'));
  });

  it("removes the record's exports", async () => {
    const app = await launchStore();
    const id = await app.analyzePhoto();
    await app.dispatch(shareCleanCopy(id));

    await app.dispatch(deleteAnalysis(id));

    expect(app.listStoredData()).toEqual([]);
  });

  it('removes an unreadable record', async () => {
    const app = await launchSeededStore({}, seedDamagedRecord);

    await app.dispatch(deleteAnalysis('damaged'));

    expect(app.selectState(selectUnreadableRecords)).toEqual([]);
    expect(app.listStoredData()).toEqual([]);
  });

  it('keeps the whole record if its summary cannot be removed', async () => {
    const app = await launchSeededStore({recordCount: 1});
    rejectCalls(app.services.keyValueStore, 'removeItem');

    const errorCode = await app.dispatch(deleteAnalysis('record-1'));

    expect(errorCode).toBe('storageFailed');
    expect(app.listStoredData()).toEqual(listRecordData('record-1'));
  });

  it('leaves no step running after a failed deletion', async () => {
    const {app, id} = await launchWithHangingText();
    rejectCalls(app.services.keyValueStore, 'removeItem');

    await app.dispatch(deleteAnalysis(id));

    expect(app.getAnalysis(id).status).toBe('partial');
  });
});

describe('deleteAllHistory', () => {
  it('removes readable and unreadable records', async () => {
    const app = await launchSeededStore({recordCount: 3}, seedDamagedRecord);

    await app.dispatch(deleteAllHistory());

    expect(app.listStoredData()).toEqual([]);
  });

  it('continues after a failed deletion and reports it', async () => {
    const app = await launchSeededStore({recordCount: 3});
    jest
      .spyOn(app.services.keyValueStore, 'removeItem')
      .mockRejectedValueOnce(new Error('I/O error'));

    const errorCode = await app.dispatch(deleteAllHistory());

    expect(errorCode).toBe('storageFailed');
    expect(app.getAnalysisIds()).toEqual(['record-3']);
  });

  it('reports a failure if the history has not loaded', async () => {
    const app = await launchSeededStore({recordCount: 1}, ({keyValueStore}) =>
      rejectCalls(keyValueStore, 'getAllKeys'),
    );

    expect(await app.dispatch(deleteAllHistory())).toBe('storageFailed');
  });
});
