import {selectAnalyses} from '../../store/history';
import {listFilePaths} from '../file-store-fake';
import {getHistoryRows, swipeRowLeft} from '../history-rows';
import {
  analyzePhoto,
  findText,
  getScreen,
  pressButton,
  pressTopBarButton,
  renderApp,
  waitUntil,
} from '../render-app';

const deleteNewerOfTwoRecords = async () => {
  const {services, store} = await renderApp();
  await analyzePhoto(services);
  await pressTopBarButton('back');
  await analyzePhoto(services);
  await pressTopBarButton('back');
  const olderId = selectAnalyses(store.getState())[1].id;

  await swipeRowLeft(getHistoryRows()[0]);
  await pressButton('Delete');
  await findText('Delete this analysis?');
  await pressButton('Delete');
  await waitUntil(() =>
    expect(
      getScreen().queryByText('Delete this analysis?'),
    ).not.toBeOnTheScreen(),
  );
  return {services, olderId};
};

it('leaves one of two records after a swipe and a confirmation', async () => {
  await deleteNewerOfTwoRecords();

  expect(getHistoryRows()).toHaveLength(1);
});

it('keeps only the files of the remaining record', async () => {
  const {services, olderId} = await deleteNewerOfTwoRecords();

  const filePaths = listFilePaths(services.fileStore.documentDirectoryUri);

  expect(filePaths.map(filePath => filePath.includes(olderId))).toEqual([
    true,
    true,
    true,
  ]);
});
