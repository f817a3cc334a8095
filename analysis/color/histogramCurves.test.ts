import {createBins} from '../../test/fixtures/luma';
import {
  computeHistogramCurves,
  computeTonalShares,
  isGreyHistogram,
} from './histogramCurves';

const computeLumaCurve = counts =>
  computeHistogramCurves({luma: createBins(counts)}, ['luma'])[0];

describe('computeHistogramCurves', () => {
  it('smooths a spike over seven bins', () => {
    expect(computeLumaCurve({100: 64})).toEqual(
      createBins({
        97: 0.05,
        98: 0.3,
        99: 0.75,
        100: 1,
        101: 0.75,
        102: 0.3,
        103: 0.05,
      }),
    );
  });

  it('draws the channels on one scale', () => {
    const histogram = {
      r: createBins({50: 100}),
      b: createBins({50: 25, 200: 75}),
    };

    const [red, blue] = computeHistogramCurves(histogram, ['r', 'b']);

    expect([red[50], blue[50]]).toEqual([1, 0.25]);
  });

  it('scales without the end bins while they hold at most 98%', () => {
    expect(computeLumaCurve({100: 2, 255: 98})[100]).toBe(1);
  });

  it('scales to the end bins when they hold more', () => {
    expect(computeLumaCurve({100: 1, 255: 125})[100]).toBe(0.0025);
  });

  it('caps an end bin without spreading it', () => {
    expect(computeLumaCurve({100: 50, 255: 50}).slice(254)).toEqual([0, 1]);
  });
});

it.each([
  [7, true],
  [8, false],
])('with red and green at 7 and blue at %i, grey is %s', (blue, expected) => {
  const bins = createBins({7: 1});

  expect(isGreyHistogram({r: bins, g: bins, b: createBins({[blue]: 1})})).toBe(
    expected,
  );
});

it('splits luma into thirds', () => {
  const luma = createBins({84: 1, 85: 2, 170: 3, 171: 4});

  expect(computeTonalShares({luma})).toEqual({
    shadows: 0.1,
    midtones: 0.5,
    highlights: 0.4,
  });
});
