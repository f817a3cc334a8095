import {selectAnalyses} from '../../store/history';
import {findRole, getScreen, pressButton, renderReport} from '../render-app';
import {createServicesFake} from '../services-fake';

const renderWithFailingDetector = tab => {
  const services = createServicesFake();
  services.analyzer.setBehavior('objects', 'throw');
  return renderReport({tab, services});
};

it('marks the analysis as partial', async () => {
  const {store} = await renderWithFailingDetector('Info');

  expect(selectAnalyses(store.getState())[0].status).toBe('partial');
});

it('offers Retry on the Objects tab', async () => {
  await renderWithFailingDetector('Objects');

  expect(getScreen().getByText("Couldn't analyze this part")).toBeVisible();
  expect(getScreen().getByRole('button', {name: 'Retry'})).toBeEnabled();
});

it.each([
  ['Info', '64 × 48'],
  ['Text', 'Harbour Museum'],
  ['Color', 'Palette'],
  ['Quality', 'Sharpness'],
  ['Metadata', 'Canon EOS R6'],
])('shows data on the %s tab', async (tab, expectedText) => {
  await renderWithFailingDetector(tab);

  expect(getScreen().getByText(expectedText)).toBeVisible();
});

it('shows the labels after a successful Retry', async () => {
  const {services} = await renderWithFailingDetector('Objects');
  services.analyzer.setBehavior('objects', 'succeed');

  await pressButton('Retry');

  expect(await findRole('button', 'Dog, Object, 90%')).toBeVisible();
});

it('reruns no other step on Retry', async () => {
  const {services} = await renderWithFailingDetector('Objects');

  await pressButton('Retry');
  await findRole('button', 'Retry');

  expect(services.analyzer.recognizeText).toHaveBeenCalledTimes(1);
});
