import {launchWithHangingText} from '../../test/launch-store';
import {launchSeededStore} from '../../test/seed-storage';
import {selectReport, selectReportLoadFailed} from '../reports';
import {closeReport} from './closeReport';
import {loadReport} from './loadReport';
import {openReport} from './openReport';

describe('a stored report', () => {
  const ID = 'record-1';
  let app;
  beforeEach(async () => {
    app = await launchSeededStore({recordCount: 1});
  });

  const isInMemory = () => app.selectState(selectReport, ID) !== undefined;

  it.each([
    [1, false],
    [2, true],
  ])(
    'opened %i times and closed once is in memory: %s',
    async (openCount, expected) => {
      await Promise.all(
        Array.from({length: openCount}, () => app.loadReport(ID)),
      );

      app.dispatch(closeReport(ID));

      expect(isInMemory()).toBe(expected);
    },
  );

  it('is not kept if it is closed while it loads', async () => {
    const completion = app.dispatch(openReport(ID));

    app.dispatch(closeReport(ID));
    await completion;

    expect(isInMemory()).toBe(false);
  });

  it.each([
    '{"formatVersion":1,"data":{"exif":7}}',
    '{"formatVersion":2}',
    '{"form',
  ])('fails to load from the text %s', async text => {
    await app.services.keyValueStore.setItem(`report:${ID}`, text);

    await app.dispatch(openReport(ID));

    expect(app.selectState(selectReportLoadFailed, ID)).toBe(true);
  });

  describe('after a failed read', () => {
    beforeEach(async () => {
      jest
        .spyOn(app.services.keyValueStore, 'getItem')
        .mockRejectedValueOnce(new Error('I/O error'));
      await app.dispatch(openReport(ID));
    });

    it('loads on the next attempt', async () => {
      await app.dispatch(loadReport(ID));

      expect(isInMemory()).toBe(true);
    });

    it('stays in memory when a second screen opens and closes it', async () => {
      await app.dispatch(openReport(ID));

      app.dispatch(closeReport(ID));

      expect(isInMemory()).toBe(true);
    });
  });
});

it('adds a result that arrives while the report is open', async () => {
  const {app, id, finishText} = await launchWithHangingText();
  await app.dispatch(openReport(id));

  await finishText();

  expect(app.selectState(selectReport, id).textBlocks).toHaveLength(2);
});
