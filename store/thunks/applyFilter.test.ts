import {AppError} from '../../services/AppError';
import {launchWithHangingText, rejectCalls} from '../../test/launch-store';
import {launchSeededStore, seedRecord} from '../../test/seed-storage';
import {applyFilter} from './applyFilter';
import {deleteAnalysis} from './deleteAnalysis';

const NOIR = {filterId: 'noir', intensity: 40};

describe('on a record with Sepia at 80', () => {
  let app;
  beforeEach(async () => {
    app = await launchSeededStore({}, services =>
      seedRecord(services, 'id', {filterId: 'sepia', filterIntensity: 80}),
    );
  });

  it.each([
    [NOIR, {filterId: 'noir', filterIntensity: 40}],
    [null, {filterId: null, filterIntensity: 100}],
  ])('stores the selection %j', async (selection, expected) => {
    await app.dispatch(applyFilter('id', selection));

    expect((await app.relaunchApp()).getAnalysis('id')).toMatchObject(expected);
  });

  it('keeps Sepia and names the cause if the write fails', async () => {
    rejectCalls(
      app.services.keyValueStore,
      'setItem',
      new AppError('lowStorage', 'Disk full'),
    );

    const errorCode = await app.dispatch(applyFilter('id', NOIR));

    expect(errorCode).toBe('lowStorage');
    expect(app.getAnalysis('id').filterId).toBe('sepia');
  });

  it('does not recreate a record that is being deleted', async () => {
    await Promise.all([
      app.dispatch(deleteAnalysis('id')),
      app.dispatch(applyFilter('id', NOIR)),
    ]);

    expect(app.listStoredData()).toEqual([]);
  });
});

it('stores both a filter and a step that end together', async () => {
  const {app, id, finishText} = await launchWithHangingText();

  await Promise.all([finishText(), app.dispatch(applyFilter(id, NOIR))]);

  expect((await app.relaunchApp()).getAnalysis(id)).toMatchObject({
    filterId: 'noir',
    status: 'complete',
    resumeCount: 0,
  });
});
