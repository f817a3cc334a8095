import {listRecordData, rejectCalls} from '../../test/launch-store';
import {launchSeededStore, seedRecord} from '../../test/seed-storage';
import {selectHistoryStatus, selectUnreadableRecords} from '../history';
import {loadHistory} from './loadHistory';

it('lists the newest record first', async () => {
  const app = await launchSeededStore({recordCount: 3});

  expect(app.getAnalysisIds()).toEqual(['record-3', 'record-2', 'record-1']);
});

describe('one unreadable summary', () => {
  const expectOnlySecondUnreadable = (app, reason) => {
    expect(app.getAnalysisIds()).toEqual(['record-3', 'record-1']);
    expect(app.selectState(selectUnreadableRecords)).toEqual([
      {id: 'record-2', reason},
    ]);
    expect(app.listStoredData()).toEqual(
      expect.arrayContaining(listRecordData('record-2')),
    );
  };

  it.each([
    ['', 'damaged'],
    ['null', 'damaged'],
    ['[]', 'damaged'],
    ['{"formatVersion":1,"data":{"crea', 'damaged'],
    ['{"formatVersion":1,"data":null}', 'damaged'],
    ['{"formatVersion":2}', 'newerVersion'],
  ])('with the text %j is listed as %s', async (text, reason) => {
    const app = await launchSeededStore({recordCount: 3}, ({keyValueStore}) =>
      keyValueStore.setItem('summary:record-2', text),
    );

    expectOnlySecondUnreadable(app, reason);
  });

  it.each([
    {createdAt: 'yesterday'},
    {displaySize: null},
    {filterId: 'neon'},
    {format: 'GIF'},
    {stepStatus: {info: 'done'}},
    {topLabel: {}},
  ])('with the field %j is listed as damaged', async fields => {
    const app = await launchSeededStore({recordCount: 3}, services =>
      seedRecord(services, 'record-2', fields),
    );

    expectOnlySecondUnreadable(app, 'damaged');
  });

  it('that makes its batch reject is listed as damaged', async () => {
    const app = await launchSeededStore({recordCount: 3}, ({keyValueStore}) => {
      const {getItem} = keyValueStore;
      rejectCalls(keyValueStore, 'getItems');
      keyValueStore.getItem = key =>
        key === 'summary:record-2'
          ? Promise.reject(new Error('Row too big'))
          : getItem(key);
    });

    expectOnlySecondUnreadable(app, 'damaged');
  });
});

it('lists the only record as damaged if its read rejects', async () => {
  const app = await launchSeededStore({recordCount: 1}, ({keyValueStore}) => {
    rejectCalls(keyValueStore, 'getItems');
    rejectCalls(keyValueStore, 'getItem');
  });

  expect(app.selectState(selectUnreadableRecords)).toEqual([
    {id: 'record-1', reason: 'damaged'},
  ]);
});

describe.each([[['getAllKeys']], [['getItem', 'getItems']]])(
  'when %j reject',
  methodNames => {
    let app;
    let spies;
    beforeEach(async () => {
      app = await launchSeededStore({recordCount: 2}, ({keyValueStore}) => {
        spies = methodNames.map(name => rejectCalls(keyValueStore, name));
      });
    });

    it('reports the history as failed', () => {
      expect(app.selectState(selectHistoryStatus)).toBe('failed');
    });

    it('deletes nothing', () => {
      expect(app.listStoredData()).toHaveLength(10);
    });

    it('loads the records on the next attempt', async () => {
      spies.forEach(spy => spy.mockRestore());

      await app.dispatch(loadHistory());

      expect(app.getAnalysisIds()).toEqual(['record-2', 'record-1']);
    });
  },
);
