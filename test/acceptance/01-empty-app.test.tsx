import {getHistoryRows} from '../history-rows';
import {getScreen, renderApp} from '../render-app';

it('shows the empty state on a fresh install', async () => {
  await renderApp();

  expect(getScreen().getByText('Analyze your first photo')).toBeVisible();
});

it.each(['Photo library', 'Camera'])('offers the %s button', async name => {
  await renderApp();

  expect(getScreen().getByRole('button', {name})).toBeEnabled();
});

it('lists no records', async () => {
  await renderApp();

  expect(getHistoryRows()).toHaveLength(0);
});
