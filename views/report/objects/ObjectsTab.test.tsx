import {
  getScreen,
  pressButton,
  pressRole,
  renderReport,
} from '../../../test/render-app';
import {createServicesFake} from '../../../test/services-fake';

it('lists the labels by confidence', async () => {
  await renderReport({tab: 'Objects'});

  const rows = getScreen().getAllByRole('button', {name: /%$/});

  expect(rows.map(row => row.props.accessibilityLabel)).toEqual([
    'Dog, Object, 90%',
    'Outdoor, Scene, 80%',
    'Water body, Scene, 40%',
  ]);
});

it("labels an object's box on the photo", async () => {
  await renderReport({tab: 'Objects'});

  expect(getScreen().getByText('Dog 90%')).toBeVisible();
});

it('hides the boxes with the switch', async () => {
  await renderReport({tab: 'Objects'});

  await pressRole('switch', 'Show boxes on photo');

  expect(getScreen().queryByText('Dog 90%')).toBeNull();
});

it('highlights a tapped label on the photo', async () => {
  await renderReport({tab: 'Objects'});

  await pressButton(/^Outdoor/);

  expect(getScreen().getByText('Outdoor 80%')).toBeVisible();
});

it('shows an empty state when nothing was detected', async () => {
  const services = createServicesFake();
  services.analyzer.rawDetections = {scene: [], regions: []};

  await renderReport({tab: 'Objects', services});

  expect(getScreen().getByText('No objects found')).toBeVisible();
});
