import {ImageShader, RoundedRect} from '@shopify/react-native-skia';
import {readPixelColor} from '../../../imaging/skia/readPixels';
import {encodePng} from '../../../test/fixtures/images';
import {createPixels} from '../../../test/fixtures/pixels';
import {
  getScreen,
  pressRole,
  renderReport,
  waitUntil,
} from '../../../test/render-app';

const renderGreyPhoto = getLuma =>
  renderReport({
    tab: 'Quality',
    bytes: encodePng(
      createPixels(128, 128, (x, y) => Array(3).fill(getLuma(x, y))),
    ),
  });

// A checkerboard that fills the top-left tile of the focus grid, less a margin.
const getDetailedCornerLuma = (x, y) =>
  x < 14 && y < 14 ? ((x + y) % 2) * 200 : 100;

it('grades a featureless photo as not sharp', async () => {
  await renderGreyPhoto(() => 128);

  expect(getScreen().getByLabelText(/^Sharpness, Poor, 0,/)).toBeVisible();
});

it('outlines the one sharp tile with the Focus overlay', async () => {
  await renderGreyPhoto(getDetailedCornerLuma);

  await pressRole('radio', 'Focus');

  const shapes = await waitUntil(() =>
    getScreen().UNSAFE_getAllByType(RoundedRect),
  );
  expect(shapes.filter(shape => shape.props.style === 'stroke')).toHaveLength(
    1,
  );
});

it('shows a message when the Focus overlay has nothing to mark', async () => {
  await renderGreyPhoto(() => 128);

  await pressRole('radio', 'Focus');

  expect(
    getScreen().getByText('No part of this photo is sharp enough to mark.'),
  ).toBeVisible();
});

it.each([
  ['highlights', 255, {r: 255, g: 45, b: 85}],
  ['shadows', 0, {r: 30, g: 110, b: 255}],
])(
  'marks clipped %s with the Clipping overlay',
  async (_range, luma, expectedColor) => {
    await renderGreyPhoto(() => luma);

    await pressRole('radio', 'Clipping');

    await waitUntil(() => {
      const [, mask] = getScreen().UNSAFE_getAllByType(ImageShader);
      expect(readPixelColor(mask.props.image, {x: 0.5, y: 0.5})).toEqual(
        expectedColor,
      );
    });
  },
);
