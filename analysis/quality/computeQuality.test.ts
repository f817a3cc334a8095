import {createPixels} from '../../test/fixtures/pixels';
import {scanPixels} from '../pixels/scanPixels';
import {computeQuality} from './computeQuality';

const {signal} = new AbortController();

it('measures and grades two grey halves', async () => {
  const pixels = createPixels(22, 10, x =>
    x < 11 ? [50, 50, 50] : [150, 150, 150],
  );
  const scan = await scanPixels(pixels, signal);

  expect(await computeQuality(scan, signal)).toMatchObject({
    sharpness: 1000,
    meanLuma: 100,
    contrast: 50,
    noise: 0,
    grades: {
      sharpness: 'good',
      exposure: 'good',
      contrast: 'good',
      noise: 'good',
    },
  });
});

it('measures and grades one white pixel', async () => {
  const scan = await scanPixels(
    createPixels(1, 1, () => [255, 255, 255]),
    signal,
  );

  expect(await computeQuality(scan, signal)).toMatchObject({
    sharpness: 0,
    meanLuma: 255,
    clippedHighlightsPct: 100,
    contrast: 0,
    noise: 0,
    grades: {
      sharpness: 'poor',
      exposure: 'poor',
      contrast: 'poor',
      noise: 'good',
    },
  });
});
