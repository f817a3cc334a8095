import fc from 'fast-check';
import {createLumaPlane} from '../../test/fixtures/luma';
import {downsampleLuma} from './downsampleLuma';

const {signal} = new AbortController();

/** Upscales source to a common multiple of both sizes and averages whole blocks. */
const computeAreaAverages = (source, {width, height}) => {
  const sums = new Array(width * height).fill(0);
  for (let y = 0; y < source.height * height; y++) {
    for (let x = 0; x < source.width * width; x++) {
      sums[
        Math.floor(y / source.height) * width + Math.floor(x / source.width)
      ] +=
        source.values[
          Math.floor(y / height) * source.width + Math.floor(x / width)
        ];
    }
  }
  return sums.map(sum => Math.round(sum / source.values.length));
};

it.each([
  [
    'averages 2×2 blocks',
    [
      [0, 10, 100, 100],
      [20, 30, 200, 200],
    ],
    2,
    [15, 150],
  ],
  ['splits a column between two pixels', [[0, 90, 255]], 2, [30, 200]],
  ['splits a row between two pixels', [[0], [90], [255]], 2, [30, 200]],
  ['rounds half up', [[2, 3]], 1, [3]],
  ['never upscales', [[1, 2]], 1024, [1, 2]],
])('%s', async (_name, rows, maxLongSide, expected) => {
  const {values} = await downsampleLuma(
    createLumaPlane(rows),
    maxLongSide,
    signal,
  );

  expect([...values]).toEqual(expected);
});

it('gives the exact area average at any ratio', async () => {
  const side = fc.integer({min: 1, max: 16});
  const plane = fc
    .tuple(side, side)
    .chain(([width, height]) =>
      fc
        .uint8Array({minLength: width * height, maxLength: width * height})
        .map(values => ({width, height, values})),
    );

  await fc.assert(
    fc.asyncProperty(plane, side, async (source, maxLongSide) => {
      const target = await downsampleLuma(source, maxLongSide, signal);

      expect([...target.values]).toEqual(computeAreaAverages(source, target));
    }),
    {seed: 1, numRuns: 200},
  );
});
