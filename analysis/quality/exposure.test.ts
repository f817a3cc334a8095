import {createBins} from '../../test/fixtures/luma';
import {computeExposure} from './exposure';

it.each([
  [4, 25, 0],
  [5, 0, 0],
  [250, 0, 0],
  [251, 0, 25],
])(
  'counts a quarter at luma %i as %i%% shadows and %i%% highlights',
  (luma, clippedShadowsPct, clippedHighlightsPct) => {
    expect(computeExposure(createBins({[luma]: 1, 128: 3}))).toMatchObject({
      clippedShadowsPct,
      clippedHighlightsPct,
    });
  },
);
