import {act, fireEvent, screen} from '@testing-library/react-native';
import {getHistoryRows, runDeleteAction} from '../../test/history-rows';
import {launchStore, rejectCalls} from '../../test/launch-store';
import {
  findText,
  getScreen,
  pressButton,
  renderApp,
  waitUntil,
} from '../../test/render-app';
import {createServicesWithHistory, seedRecord} from '../../test/seed-storage';
import {createServicesFake} from '../../test/services-fake';

describe('history', () => {
  it('marks a partial analysis', async () => {
    const app = await launchStore();
    app.services.analyzer.setBehavior('text', 'throw');
    await app.analyzePhoto();

    await renderApp(app.services);

    expect(getScreen().getByText('Partly analyzed')).toBeVisible();
  });

  it('lists an unreadable record beside the others', async () => {
    const services = await createServicesWithHistory(1);
    services.keyValueStore.entries.set('summary:damaged', '{');

    await renderApp(services);

    expect(getHistoryRows()).toHaveLength(1);
    expect(getScreen().getByText('Unreadable analysis')).toBeVisible();
  });

  it('loads on Try again after a failed read', async () => {
    const services = createServicesFake();
    const readSpy = rejectCalls(services.keyValueStore, 'getAllKeys');
    await renderApp(services);
    readSpy.mockRestore();

    await pressButton('Try again');

    expect(await findText('Analyze your first photo')).toBeVisible();
  });

  it.each([100, 1000])(
    'renders 9 rows at launch with %i records',
    async recordCount => {
      await renderApp(await createServicesWithHistory(recordCount));

      expect(getHistoryRows()).toHaveLength(9);
    },
  );
});

describe('deletion', () => {
  const requestDeletion = async (source = 'library') => {
    const services = createServicesFake();
    await seedRecord(services, 'id', {source});
    await renderApp(services);
    await runDeleteAction(getHistoryRows()[0]);
    return services;
  };

  it('keeps the record on Cancel', async () => {
    await requestDeletion();

    await pressButton('Cancel');

    expect(getHistoryRows()).toHaveLength(1);
  });

  it('warns that a photo taken in the app exists nowhere else', async () => {
    await requestDeletion('camera');

    expect(getScreen().getByText(/it exists nowhere else/)).toBeVisible();
  });

  it('gives a haptic tap', async () => {
    const services = await requestDeletion();

    await pressButton('Delete');
    await waitUntil(() => expect(getHistoryRows().length).toBe(0));

    expect(services.haptics.playTap).toHaveBeenCalledTimes(1);
  });

  it('reports a failure', async () => {
    const services = await requestDeletion();
    rejectCalls(services.keyValueStore, 'removeItem');

    await pressButton('Delete');

    expect(await findText(/nothing was deleted/)).toBeVisible();
  });

  it('removes an unreadable record', async () => {
    const services = createServicesFake();
    services.keyValueStore.entries.set('summary:damaged', '{');
    await renderApp(services);
    await pressButton(/^Unreadable analysis/);

    await pressButton('Delete');

    expect(await findText('Analyze your first photo')).toBeVisible();
  });
});

it('opens one Report on a double tap', async () => {
  await renderApp(await createServicesWithHistory(1));
  const [row] = getHistoryRows();

  await act(async () => {
    fireEvent.press(row);
    fireEvent.press(row);
  });

  expect(await screen.findAllByRole('tab', {name: 'Info'})).toHaveLength(1);
});
