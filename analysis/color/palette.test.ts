import sumBy from 'lodash/sumBy';
import {createPixels, createRedBlueHalves} from '../../test/fixtures/pixels';
import {computePalette} from './palette';

const {signal} = new AbortController();
const GRADIENT = createPixels(256, 200, (x, y) => [x, y, (x * y) % 256]);

const listHexValues = async pixels =>
  (await computePalette(pixels, signal)).map(({hex}) => hex).sort();

const createColumns = colors => createPixels(colors.length, 1, x => colors[x]);

it('ranks swatches by share', async () => {
  const pixels = createPixels(4, 1, x =>
    x === 0 ? [1, 2, 3] : [250, 128, 10],
  );

  expect(await computePalette(pixels, signal)).toEqual([
    {hex: '#FA800A', r: 250, g: 128, b: 10, share: 0.75, rank: 1},
    {hex: '#010203', r: 1, g: 2, b: 3, share: 0.25, rank: 2},
  ]);
});

it.each([
  [2, 1],
  [129, 7],
  [333, 777],
  [2047, 1],
])('finds exactly the two halves of %i×%i', async (width, height) => {
  expect(await listHexValues(createRedBlueHalves(width, height))).toEqual([
    '#0000FF',
    '#FF0000',
  ]);
});

it.each([
  [1, 1],
  [300, 200],
])('gives a white %i×%i image one swatch', async (width, height) => {
  expect(
    await listHexValues(createPixels(width, height, () => [255, 255, 255])),
  ).toEqual(['#FFFFFF']);
});

it('separates two colors that differ by one level', async () => {
  expect(
    await listHexValues(
      createColumns([
        [254, 254, 254],
        [254, 254, 255],
      ]),
    ),
  ).toEqual(['#FEFEFE', '#FEFEFF']);
});

it('gives one-pixel stripes about equal shares', async () => {
  const pixels = createPixels(512, 512, x => [(x % 2) * 255, 0, 0]);

  const [first] = await computePalette(pixels, signal);

  expect(first.share).toBeCloseTo(0.5, 1);
});

it('merges the closest two of seven colors', async () => {
  const pixels = createColumns(
    [0, 50, 100, 110, 160, 210, 255].map(red => [red, 0, 0]),
  );

  expect(await listHexValues(pixels)).toEqual([
    '#000000',
    '#320000',
    '#690000',
    '#A00000',
    '#D20000',
    '#FF0000',
  ]);
});

it('lists a color once when two centers round to it', async () => {
  // Each word is a pixel's three channels.
  const words = `200 002 110 201 110 112 211 221 112 120 002 210 012 012 111 221
    111 212 110 020 210 102 122 220 102 112 220 120 021 021 120 201 221 111 200
    010 011 211 122 112`.split(/\s+/);
  const pixels = createColumns(words.map(word => [...word].map(Number)));

  expect(await listHexValues(pixels)).toEqual([
    '#000201',
    '#010102',
    '#010200',
    '#020101',
    '#020201',
  ]);
});

it('finds a small accent color on a gradient', async () => {
  const pixels = createPixels(128, 100, (x, y) =>
    y === 0 ? [255, 0, 0] : [x, x, x + y],
  );

  expect(await listHexValues(pixels)).toContain('#FF0000');
});

it('assigns every pixel to a swatch', async () => {
  expect(sumBy(await computePalette(GRADIENT, signal), 'share')).toBeCloseTo(
    1,
    10,
  );
});

it('gives the same pixels the same palette', async () => {
  const expected = await computePalette(GRADIENT, signal);

  expect(await computePalette(GRADIENT, signal)).toEqual(expected);
});

it('rejects after an abort', async () => {
  const controller = new AbortController();
  const palette = computePalette(GRADIENT, controller.signal);

  controller.abort();

  await expect(palette).rejects.toThrow('signal was aborted');
});
