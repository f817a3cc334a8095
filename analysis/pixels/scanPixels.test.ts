import {createBins} from '../../test/fixtures/luma';
import {createPixels, createRedBlueHalves} from '../../test/fixtures/pixels';
import {scanPixels} from './scanPixels';

const {signal} = new AbortController();

it('counts each channel across several batches', async () => {
  const {histogram} = await scanPixels(createRedBlueHalves(400, 100), signal);

  expect(histogram).toEqual({
    r: createBins({0: 20_000, 255: 20_000}),
    g: createBins({0: 40_000}),
    b: createBins({0: 20_000, 255: 20_000}),
    luma: createBins({29: 20_000, 76: 20_000}),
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
