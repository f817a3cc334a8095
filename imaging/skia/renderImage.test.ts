import {getFilterMatrix} from '../../filters/filterMatrix';
import {createPixels, getPixelColor} from '../../test/fixtures/pixels';
import {createSkiaImage} from '../../test/fixtures/skiaImage';
import {readImagePixels} from './readPixels';
import {createScaledImage} from './renderImage';

const scalePixels = (pixels, ...options) =>
  readImagePixels(createScaledImage(createSkiaImage(pixels), ...options));

const ORANGE_PIXELS = createPixels(333, 101, () => [200, 100, 0]);

it('keeps the aspect ratio', () => {
  expect(scalePixels(ORANGE_PIXELS, 50)).toMatchObject({width: 50, height: 15});
});

it('keeps the last pixel opaque at an uneven scale', () => {
  expect([...scalePixels(ORANGE_PIXELS, 50).data.slice(-4)]).toEqual([
    200, 100, 0, 255,
  ]);
});

it('applies the color matrix', () => {
  const scaled = scalePixels(ORANGE_PIXELS, 50, getFilterMatrix('invert'));

  expect(getPixelColor(scaled, 0, 0)).toEqual([55, 155, 255]);
});

it('averages fine lines instead of skipping them', () => {
  const pixels = createPixels(64, 64, x => [x % 8 === 0 ? 240 : 0, 0, 0]);

  expect(getPixelColor(scalePixels(pixels, 8), 4, 4)).toEqual([30, 0, 0]);
});
