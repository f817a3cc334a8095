import {selectAnalyses} from '../../store/history';
import {
  getScreen,
  pressButton,
  pressTopBarButton,
  findText,
  renderApp,
  renderReport,
} from '../render-app';

const DOG_ROW = /^Dog, 64 × 48/;

it('finishes all six steps', async () => {
  const {store} = await renderReport();

  expect(selectAnalyses(store.getState())[0].stepStatus).toEqual({
    info: 'done',
    objects: 'done',
    text: 'done',
    color: 'done',
    quality: 'done',
    metadata: 'done',
  });
});

it('shows six tabs in the Report', async () => {
  await renderReport();

  const tabs = getScreen().getAllByRole('tab');

  expect(tabs.map(tab => tab.props.accessibilityLabel)).toEqual([
    'Info',
    'Objects',
    'Text',
    'Color',
    'Quality',
    'Metadata',
  ]);
});

it('goes back from the Report to Home, which lists the record', async () => {
  await renderReport();

  await pressTopBarButton('back');

  expect(getScreen().getByRole('button', {name: DOG_ROW})).toBeVisible();
});

it('opens the same Report after a restart', async () => {
  const {services} = await renderReport();
  await renderApp(services);

  await pressButton(DOG_ROW);

  expect(await findText('50 mm · ƒ/1.8 · 1/250 s · ISO 100')).toBeVisible();
});
