import {isGreyHistogram} from '../../analysis/color/histogramCurves';
import {IDENTITY_MATRIX} from '../../filters/colorMatrix';
import {getFilterMatrix} from '../../filters/filterMatrix';
import {createBins} from '../../test/fixtures/luma';
import {createPixels} from '../../test/fixtures/pixels';
import {createSkiaImage} from '../../test/fixtures/skiaImage';
import {computeFilteredHistogram} from './filteredHistogram';

const image = createSkiaImage(
  createPixels(512, 64, (x, y) => [x / 2, y * 4, 55]),
);

it('counts the filtered pixels at 256 px', () => {
  expect(
    computeFilteredHistogram(image, getFilterMatrix('invert')),
  ).toMatchObject({
    b: createBins({200: 8192}),
    isFiltered: true,
  });
});

it.each(['mono', 'silver', 'noir'])('makes the channels of %s coincide', id => {
  expect(
    isGreyHistogram(computeFilteredHistogram(image, getFilterMatrix(id))),
  ).toBe(true);
});

it('reports the identity as unfiltered', () => {
  expect(computeFilteredHistogram(image, IDENTITY_MATRIX).isFiltered).toBe(
    false,
  );
});
