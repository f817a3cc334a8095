import sum from 'lodash/sum';

// In each function, bins[value] is the number of samples that have that value.

export const computeMean = (bins: number[]) =>
  sum(bins.map((count, value) => count * value)) / sum(bins);

export const computeStandardDeviation = (bins: number[]) => {
  const mean = computeMean(bins);
  const squaredDeviations = bins.map(
    (count, value) => count * (value - mean) ** 2,
  );
  return Math.sqrt(sum(squaredDeviations) / sum(bins));
};

/** Returns the value at sampleIndex of the sorted samples. */
const findSortedValue = (bins: number[], sampleIndex: number) => {
  let cumulativeCount = 0;
  return bins.findIndex(count => {
    cumulativeCount += count;
    return cumulativeCount > sampleIndex;
  });
};

const computeMedian = (bins: number[]) => {
  const middleIndex = (sum(bins) - 1) / 2;
  const lowerValue = findSortedValue(bins, Math.floor(middleIndex));
  const upperValue = findSortedValue(bins, Math.ceil(middleIndex));
  return (lowerValue + upperValue) / 2;
};

/** Returns 0 without samples. */
export const computeMedianAbsoluteDeviation = (bins: number[]) => {
  if (sum(bins) === 0) {
    return 0;
  }
  const median = computeMedian(bins);
  // A median can end in .5, so deviations are doubled to serve as indexes.
  const deviationBins = new Array<number>(2 * bins.length).fill(0);
  bins.forEach((count, value) => {
    deviationBins[2 * Math.abs(value - median)] += count;
  });
  return computeMedian(deviationBins) / 2;
};
