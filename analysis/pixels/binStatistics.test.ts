import {createBins} from '../../test/fixtures/luma';
import {
  computeMean,
  computeMedianAbsoluteDeviation,
  computeStandardDeviation,
} from './binStatistics';

it('weights the mean by count', () => {
  expect(computeMean(createBins({10: 3, 50: 1}))).toBe(20);
});

it('computes the standard deviation of the population', () => {
  expect(computeStandardDeviation(createBins({10: 1, 50: 1}))).toBe(20);
});

it.each([
  [{}, 0],
  [{7: 5}, 0],
  [{0: 1, 1: 1}, 0.5],
  [{0: 1, 255: 1}, 127.5],
  [{1: 2, 2: 2, 4: 1, 6: 1, 200: 1}, 1],
])(
  'gives the counts %j a median absolute deviation of %d',
  (counts, expected) => {
    expect(computeMedianAbsoluteDeviation(createBins(counts))).toBe(expected);
  },
);
