import {createPixels} from '../../test/fixtures/pixels';
import {createSkiaImage} from '../../test/fixtures/skiaImage';
import {createClippingMask} from './clippingMask';
import {readImagePixels} from './readPixels';

const COLORS = {
  highlight: {r: 255, g: 60, b: 50},
  shadow: {r: 40, g: 120, b: 255},
};

it.each([
  [
    [4, 4, 4],
    [40, 120, 255, 255],
  ],
  [
    [5, 5, 5],
    [0, 0, 0, 0],
  ],
  [
    [250, 250, 250],
    [0, 0, 0, 0],
  ],
  [
    [251, 251, 251],
    [255, 60, 50, 255],
  ],
  [
    [255, 0, 0],
    [0, 0, 0, 0],
  ],
])('masks the color %j with %j', async (color, expected) => {
  const image = createSkiaImage(
    createPixels(1, 2, (_x, y) => (y === 1 ? color : [128, 128, 128])),
  );

  const mask = await createClippingMask(
    image,
    COLORS,
    new AbortController().signal,
  );

  expect([...readImagePixels(mask).data]).toEqual([0, 0, 0, 0, ...expected]);
});
