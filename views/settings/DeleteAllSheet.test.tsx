import {selectAnalyses} from '../../store/history';
import {listFilePaths} from '../../test/file-store-fake';
import {rejectCalls} from '../../test/launch-store';
import {findRole, findText, pressButton} from '../../test/render-app';
import {seedRecord} from '../../test/seed-storage';
import {createServicesFake} from '../../test/services-fake';
import {renderSettings} from '../../test/settings-screen';

/** Opens the sheet over two library analyses and a third with summaryFields. */
const openSheet = async (summaryFields = {}) => {
  const services = createServicesFake();
  await seedRecord(services, 'first', {source: 'library'});
  await seedRecord(services, 'second', {source: 'library'});
  await seedRecord(services, 'third', summaryFields);
  const app = await renderSettings(services);
  await pressButton('Delete all history');
  return app;
};

it('cannot be opened while history is empty', async () => {
  await renderSettings();

  expect(await findRole('button', 'Delete all history')).toBeDisabled();
});

it.each([
  [{source: 'library'}, /3 analyses.*Photos in your library stay\.$/],
  [{source: 'camera'}, /3 analyses.*One photo was taken in Stillscope/],
  [{formatVersion: 99}, /3 analyses.*Any photo taken in Stillscope is lost/],
])(
  'says what is lost when one record has %j',
  async (summaryFields, expected) => {
    await openSheet(summaryFields);

    expect(await findText(expected)).toBeOnTheScreen();
  },
);

it('deletes nothing with Cancel', async () => {
  const {store} = await openSheet();

  await pressButton('Cancel');

  expect(selectAnalyses(store.getState())).toHaveLength(3);
});

it('deletes the files of every analysis once confirmed', async () => {
  const {services} = await openSheet();

  await pressButton('Delete all');

  await findText('History deleted');
  expect(listFilePaths(services.fileStore.documentDirectoryUri)).toEqual([]);
});

it('gives a haptic tap once confirmed', async () => {
  const {services} = await openSheet();

  await pressButton('Delete all');

  await findText('History deleted');
  expect(services.haptics.playTap).toHaveBeenCalledTimes(1);
});

it('reports a deletion that failed', async () => {
  const {services} = await openSheet();
  rejectCalls(services.keyValueStore, 'removeItem');

  await pressButton('Delete all');

  expect(await findRole('alert', /Couldn't delete/)).toBeOnTheScreen();
});
