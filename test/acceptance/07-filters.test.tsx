import {openFilters, readPreviewColor} from '../filters-screen';
import {encodePng} from '../fixtures/images';
import {createRedBlueHalves} from '../fixtures/pixels';
import {
  findRole,
  getScreen,
  pressRole,
  renderReport,
  waitUntil,
} from '../render-app';

const COINCIDING_HISTOGRAMS = /Red, green and blue are identical/;

const readHalfColors = () => [readPreviewColor(0, 0), readPreviewColor(63, 0)];

beforeEach(async () => {
  await renderReport({bytes: encodePng(createRedBlueHalves())});
  await openFilters();
});

it('lists 18 filters', () => {
  expect(getScreen().getAllByRole('radio')).toHaveLength(18);
});

it('previews the original colors before a filter is chosen', () => {
  expect(readHalfColors()).toEqual([
    [255, 0, 0],
    [0, 0, 255],
  ]);
});

it('turns the preview grey with Mono', async () => {
  await pressRole('radio', 'Mono');

  await waitUntil(() =>
    expect(readHalfColors()).toEqual([
      [76, 76, 76],
      [29, 29, 29],
    ]),
  );
});

it('has distinct R, G and B histograms before a filter is chosen', () => {
  expect(
    getScreen().getByRole('img', {name: /^Histogram/}),
  ).not.toHaveAccessibleName(COINCIDING_HISTOGRAMS);
});

it.each(['Mono', 'Silver', 'Noir'])(
  'makes the R, G and B histograms coincide with %s',
  async filterName => {
    await pressRole('radio', filterName);

    expect(await findRole('img', COINCIDING_HISTOGRAMS)).toBeOnTheScreen();
  },
);
