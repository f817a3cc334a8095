import {rejectCalls} from '../../test/launch-store';
import {launchSeededStore, seedRecord} from '../../test/seed-storage';
import {selectIsEvictionPending} from '../history';
import {selectSettings} from '../settings';
import {cancelAnalysis} from './cancelAnalysis';
import {changeHistoryLimit} from './changeHistoryLimit';
import {confirmEviction} from './confirmEviction';
import {postponeEviction} from './postponeEviction';

const FULL_HISTORY = {recordCount: 10, historyLimit: 10};
const ACCEPTED_FULL_HISTORY = {...FULL_HISTORY, hasAcceptedEviction: true};

const getEvictionState = app => ({
  recordCount: app.getAnalysisIds().length,
  isPending: app.selectState(selectIsEvictionPending),
});

it.each([
  [9, {recordCount: 10, isPending: false}],
  [10, {recordCount: 11, isPending: true}],
])(
  'an import into %i of 10 records gives %j',
  async (recordCount, expected) => {
    const app = await launchSeededStore({recordCount, historyLimit: 10});

    await app.analyzePhoto();

    expect(getEvictionState(app)).toEqual(expected);
  },
);

describe('while the warning is pending', () => {
  let app;
  beforeEach(async () => {
    app = await launchSeededStore(FULL_HISTORY);
    await app.analyzePhoto();
  });

  it('removes the oldest record on confirmation', async () => {
    await app.dispatch(confirmEviction());

    expect(app.getAnalysisIds().at(-1)).toBe('record-2');
    expect(app.listStoredData()).not.toContain(
      'analyses/record-1/original.jpg',
    );
  });

  it('never warns again after confirmation', async () => {
    await app.dispatch(confirmEviction());
    const nextApp = await app.relaunchApp();

    await nextApp.analyzePhoto();

    expect(getEvictionState(nextApp)).toEqual({
      recordCount: 10,
      isPending: false,
    });
  });

  it('removes nothing when the warning is postponed', () => {
    app.dispatch(postponeEviction());

    expect(getEvictionState(app)).toEqual({recordCount: 11, isPending: false});
  });

  it('warns again at the import after a postponement', async () => {
    app.dispatch(postponeEviction());

    await app.analyzePhoto();

    expect(getEvictionState(app)).toEqual({recordCount: 12, isPending: true});
  });

  it('warns again when a raised limit is exceeded', async () => {
    await app.dispatch(changeHistoryLimit(11));

    await app.analyzePhoto();

    expect(getEvictionState(app)).toEqual({recordCount: 12, isPending: true});
  });
});

describe('after the warning was accepted', () => {
  afterEach(() => jest.useRealTimers());

  it('removes no record for an analysis that is cancelled', async () => {
    const app = await launchSeededStore(ACCEPTED_FULL_HISTORY);
    app.services.analyzer.setBehavior('text', 'hang');
    const {analysisId, completion} = app.startImport();
    await app.waitForRunningSteps(analysisId, 1);

    await Promise.all([app.dispatch(cancelAnalysis(analysisId)), completion]);

    expect(app.getAnalysisIds().at(-1)).toBe('record-1');
  });

  it('keeps a record with a newer format version', async () => {
    const app = await launchSeededStore(ACCEPTED_FULL_HISTORY, services =>
      seedRecord(services, 'newer', {
        formatVersion: 2,
        createdAt: '2001-01-01T00:00:00.000Z',
      }),
    );

    await app.analyzePhoto();

    expect(
      app.listStoredData().filter(name => name.includes('newer')),
    ).toHaveLength(5);
  });

  it('keeps the new record when the clock is behind the others', async () => {
    const app = await launchSeededStore(ACCEPTED_FULL_HISTORY);
    jest.useFakeTimers({now: new Date('2001-01-01'), advanceTimers: true});

    const id = await app.analyzePhoto();

    expect(app.getAnalysisIds()).toContain(id);
  });
});

it('does not apply the default limit after a failed settings read', async () => {
  const app = await launchSeededStore(
    {recordCount: 101, historyLimit: 500},
    ({keyValueStore}) =>
      jest
        .spyOn(keyValueStore, 'getItem')
        .mockRejectedValueOnce(new Error('I/O error')),
  );

  await app.analyzePhoto();

  expect(getEvictionState(app)).toEqual({recordCount: 102, isPending: false});
});

describe('changeHistoryLimit', () => {
  it.each([
    [9, 100],
    [10, 10],
    [10.5, 100],
    [NaN, 100],
    [1000, 1000],
    [1001, 100],
  ])('given %d leaves the limit at %i', async (limit, expected) => {
    const app = await launchSeededStore({historyLimit: 100});

    await app.dispatch(changeHistoryLimit(limit));

    expect(app.selectState(selectSettings).historyLimit).toBe(expected);
  });

  it('removes the oldest records beyond a lower limit', async () => {
    const app = await launchSeededStore({recordCount: 12});

    await app.dispatch(changeHistoryLimit(10));

    expect(app.getAnalysisIds().at(-1)).toBe('record-3');
  });

  it('refuses a lower limit while the history is not loaded', async () => {
    const app = await launchSeededStore({recordCount: 12}, ({keyValueStore}) =>
      rejectCalls(keyValueStore, 'getAllKeys'),
    );

    await app.dispatch(changeHistoryLimit(10));

    expect(app.selectState(selectSettings).historyLimit).toBe(100);
  });

  it('changes nothing if the limit cannot be saved', async () => {
    const app = await launchSeededStore({recordCount: 12});
    rejectCalls(app.services.keyValueStore, 'setItem');

    const errorCode = await app.dispatch(changeHistoryLimit(10));

    expect(errorCode).toBe('storageFailed');
    expect(app.selectState(selectSettings).historyLimit).toBe(100);
    expect(app.getAnalysisIds()).toHaveLength(12);
  });
});
