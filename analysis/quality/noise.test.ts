import {createLumaPlane} from '../../test/fixtures/luma';
import {computeNoise} from './noise';

const {signal} = new AbortController();

// prettier-ignore
const CASES = [
  ['one pixel', 0, [[9]]],
  ['a gradient', 0, [[0, 10, 20, 30], [5, 15, 25, 35]]],
  ['vertical edges', 0, [[0, 255, 255, 0], [0, 255, 255, 0]]],
  ['blocks of 6 and -6', 6, [[6, 0, 0, 6], [0, 0, 0, 0]]],
  ['one outlier among three blocks', 0, [[0, 0, 0, 0, 255, 0], [0, 0, 0, 0, 0, 0]]],
  ['the two extreme blocks', 510, [[255, 0, 0, 255], [0, 255, 255, 0]]],
  ['grain in an odd last row and column', 0, [[0, 0, 90], [0, 0, 20], [70, 5, 200]]],
];

it.each(CASES)(
  'measures the noise of %s as %d',
  async (_name, expected, rows) => {
    expect(await computeNoise(createLumaPlane(rows), signal)).toBe(expected);
  },
);
