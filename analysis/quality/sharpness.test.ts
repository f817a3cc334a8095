import times from 'lodash/times';
import {createLumaPlane} from '../../test/fixtures/luma';
import {computeSharpness} from './sharpness';

const measureSharpness = (width, height, getLuma) =>
  computeSharpness(
    createLumaPlane(times(height, y => times(width, x => getLuma(x, y)))),
    new AbortController().signal,
  );

const getCheckerboardLuma = (x, y) => ((x + y) % 2) * 10;
// Its Laplacian is -40 with four neighbors of 10, in a tile of 100 pixels.
const getDotLuma = (x, y) => (x === 25 && y === 15 ? 10 : 0);

it('measures the variance of the Laplacian', async () => {
  const {sharpness} = await measureSharpness(6, 6, getCheckerboardLuma);

  expect(sharpness).toBe(1600);
});

it('gives 0 for a constant Laplacian', async () => {
  const {sharpness} = await measureSharpness(12, 12, x => x * x);

  expect(sharpness).toBe(0);
});

it.each([
  [1, 1],
  [2, 50],
  [50, 2],
])('gives 0 for %i×%i, which has no interior', async (width, height) => {
  expect(await measureSharpness(width, height, getCheckerboardLuma)).toEqual({
    sharpness: 0,
    sharpestArea: 0,
    sharpnessTiles: new Array(64).fill(0),
  });
});

it.each([
  [1024, 1600],
  [2048, 0],
])('measures one-pixel detail at width %i as %i', async (width, expected) => {
  const {sharpness} = await measureSharpness(width, 8, getCheckerboardLuma);

  expect(sharpness).toBe(expected);
});

it('assigns detail to its own tile', async () => {
  const {sharpnessTiles} = await measureSharpness(80, 80, getDotLuma);

  expect(sharpnessTiles).toEqual(times(64, index => (index === 10 ? 20 : 0)));
});

it('averages the four highest tiles for the sharpest area', async () => {
  const {sharpestArea} = await measureSharpness(80, 80, getDotLuma);

  expect(sharpestArea).toBe(5);
});
