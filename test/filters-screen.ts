import {Canvas, ColorMatrix, ImageShader} from '@shopify/react-native-skia';
import {fireEventAsync, within} from '@testing-library/react-native';
import {readImagePixels} from '../imaging/skia/readPixels';
import {createScaledImage} from '../imaging/skia/renderImage';
import {getPixelColor} from './fixtures/pixels';
import {findRole, getScreen, pressButton} from './render-app';

/** Returns the innermost element of that type in the preview. */
const getPreviewElement = type =>
  within(getScreen().getByRole('img', {name: /^Preview/}))
    .UNSAFE_getAllByType(type)
    .at(-1);

/** From a Report, opens Filters and lays out its preview. */
export const openFilters = async () => {
  await pressButton('Filters');
  await findRole('img', /^Preview/);
  await fireEventAsync(getPreviewElement(Canvas), 'layout', {
    nativeEvent: {layout: {width: 390, height: 400}},
  });
};

/**
 * Returns [r, g, b] at column x and row y of the photo. Canvas draws nothing
 * under Jest, so this draws the preview's image and matrix on a surface.
 */
export const readPreviewColor = (x, y) => {
  const {image} = getPreviewElement(ImageShader).props;
  const {matrix} = getPreviewElement(ColorMatrix).props;
  const preview = createScaledImage(image, Infinity, matrix.value);
  return getPixelColor(readImagePixels(preview), x, y);
};
