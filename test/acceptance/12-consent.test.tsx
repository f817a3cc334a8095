import {
  analyzePhoto,
  pressRole,
  pressTopBarButton,
  renderApp,
} from '../render-app';

const toggleStatistics = async () => {
  await pressTopBarButton('settings');
  await pressRole('switch', 'Anonymous usage statistics');
  await pressTopBarButton('back');
};

it('tracks no event while statistics are off', async () => {
  const {services} = await renderApp();

  await analyzePhoto(services);

  expect(services.analyticsClient.events).toEqual([]);
});

it('tracks an event once the user has turned statistics on', async () => {
  const {services} = await renderApp();
  await toggleStatistics();

  await analyzePhoto(services);

  expect(services.analyticsClient.events).toMatchObject([
    {event: 'analysisFinished'},
  ]);
});

it('tracks no event after the user has turned statistics off again', async () => {
  const {services} = await renderApp();
  await toggleStatistics();
  await toggleStatistics();

  await analyzePhoto(services);

  expect(services.analyticsClient.events).toEqual([]);
});
