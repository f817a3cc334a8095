import {act, fireEvent} from '@testing-library/react-native';
import {selectAnalyses} from '../../store/history';
import {applyFilter} from '../../store/thunks/applyFilter';
import {createCameraJpeg} from '../../test/fixtures/metadata';
import {rejectCalls} from '../../test/launch-store';
import {
  findRole,
  findText,
  getScreen,
  pressButton,
  pressRole,
  renderApp,
  renderReport,
} from '../../test/render-app';
import {createServicesWithHistory} from '../../test/seed-storage';

it('shows the dimensions after orientation', async () => {
  await renderReport({bytes: createCameraJpeg({orientation: 6})});

  expect(
    getScreen().getByRole('button', {name: 'Dimensions, 48 × 64'}),
  ).toBeVisible();
});

it('returns to Home after Delete', async () => {
  await renderReport();
  await pressButton('Delete');

  await pressButton('Delete');

  expect(await findText('Analyze your first photo')).toBeVisible();
});

it('disables the confirming Delete button during a double tap', async () => {
  await renderReport();

  fireEvent.press(getScreen().getByRole('button', {name: 'Delete'}));

  expect(
    getScreen().getAllByRole('button', {name: 'Delete'}).at(-1),
  ).toBeDisabled();
});

it('loads on Try again after a failed read', async () => {
  const {services} = await renderApp(await createServicesWithHistory(1));
  const readSpy = rejectCalls(services.keyValueStore, 'getItem');
  await pressButton(/^Dog/);
  await findText("Couldn't open this report");
  readSpy.mockRestore();

  await pressButton('Try again');

  expect(await findRole('tab', 'Info')).toBeVisible();
});

describe('with an applied filter', () => {
  const renderMonoReport = async () => {
    const {store} = await renderReport({tab: 'Color'});
    const [{id}] = selectAnalyses(store.getState());
    await act(() =>
      store.dispatch(applyFilter(id, {filterId: 'mono', intensity: 100})),
    );
    await findText('With the Mono filter');
  };

  it("shows the filter's histogram", async () => {
    await renderMonoReport();

    expect(
      getScreen().getByRole('img', {name: /Red, green and blue are identical/}),
    ).toBeVisible();
  });

  it("switches to the original's histogram with the chip", async () => {
    await renderMonoReport();

    await pressRole('switch', 'Show Mono filter');

    expect(
      getScreen().getByRole('img', {name: /^Histogram.*highlights$/}),
    ).toBeVisible();
  });
});
