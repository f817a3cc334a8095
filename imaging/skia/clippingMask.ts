import {Skia, type SkImage} from '@shopify/react-native-skia';
import {
  type ClippingColors,
  computeClippingMap,
} from '../../analysis/quality/clippingMap';
import {disposeAfter} from './disposeAfter';
import {readImagePixels, RGBA_FORMAT} from './readPixels';

/**
 * Returns an image of the same size that marks the pixels that the exposure
 * figures count. The caller disposes it, and may dispose image at any time.
 */
export const createClippingMask = async (
  image: SkImage,
  colors: ClippingColors,
  signal: AbortSignal,
): Promise<SkImage> => {
  const pixels = readImagePixels(image);
  const {width, height} = pixels;
  const bytes = await computeClippingMap(pixels, colors, signal);
  const mask = disposeAfter(Skia.Data.fromBytes(bytes), data =>
    Skia.Image.MakeImage({width, height, ...RGBA_FORMAT}, data, width * 4),
  );
  if (mask === null) {
    throw new Error(`Skia cannot create a ${width}×${height} mask`);
  }
  return mask;
};
