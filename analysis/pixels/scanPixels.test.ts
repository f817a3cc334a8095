import {createBins} from '../../test/fixtures/luma';
import {createPixels} from '../../test/fixtures/pixels';
import {scanPixels} from './scanPixels';

const {signal} = new AbortController();

// The second size is the smallest that counts channels in pairs.
it.each([
  [511, 130_816],
  [512, 131_072],
])('counts each channel of 512×%i pixels', async (height, halfCount) => {
  const pixels = createPixels(512, height, x =>
    x < 256 ? [255, 10, 0] : [0, 20, 255],
  );

  const {histogram} = await scanPixels(pixels, signal);

  expect(histogram).toEqual({
    r: createBins({0: halfCount, 255: halfCount}),
    g: createBins({10: halfCount, 20: halfCount}),
    b: createBins({0: halfCount, 255: halfCount}),
    luma: createBins({41: halfCount, 82: halfCount}),
    isFiltered: false,
  });
});

it.each([
  [[0, 0, 0], 0, 0],
  [[255, 255, 255], 255, 255],
  [[0, 255, 0], 149.685, 150],
  [[0, 1, 8], 1.499, 1],
  [[0, 0, 250], 28.5, 29],
  [[0, 36, 12], 22.5, 23],
])('rounds the luma of %j from %d to %i', async (color, _exact, expected) => {
  const {luma} = await scanPixels(
    createPixels(1, 1, () => color),
    signal,
  );

  expect([...luma.values]).toEqual([expected]);
});

it('reads pixels that start inside a larger buffer', async () => {
  const data = Uint8Array.of(0, 0, 0, 255, 9, 9, 9, 255).subarray(4);

  const {luma} = await scanPixels({width: 1, height: 1, data}, signal);

  expect([...luma.values]).toEqual([9]);
});
