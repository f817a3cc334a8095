import {AlphaType, ColorType, type SkImage} from '@shopify/react-native-skia';
import clamp from 'lodash/clamp';
import type {RgbColor} from '../../analysis/color/types';
import type {Point, Size} from '../../analysis/geometry';
import type {PixelBuffer} from '../../analysis/pixels/types';
import {AppError} from '../../services/AppError';
import type {FileStore} from '../../services/FileStore';
import {disposeAfter} from './disposeAfter';
import {loadImage} from './loadImage';

/** The layout of a PixelBuffer. Skia's default channel order varies by platform. */
export const RGBA_FORMAT = {
  colorType: ColorType.RGBA_8888,
  alphaType: AlphaType.Unpremul,
};

export const getImageSize = (image: SkImage): Size => ({
  width: image.width(),
  height: image.height(),
});

const readRegion = (image: SkImage, {x, y}: Point, size: Size): PixelBuffer => {
  const data = image.readPixels(x, y, {...size, ...RGBA_FORMAT});
  // Native Skia decodes lazily, so damaged image data first shows here.
  if (data === null) {
    throw new AppError(
      'damagedFile',
      `Skia cannot read ${size.width}×${size.height} pixels at (${x}, ${y})`,
    );
  }
  return {...size, data: data as Uint8Array};
};

export const readImagePixels = (image: SkImage) =>
  readRegion(image, {x: 0, y: 0}, getImageSize(image));

export const readPixels = async (
  fileStore: FileStore,
  uri: string,
): Promise<PixelBuffer> =>
  disposeAfter(await loadImage(fileStore, uri), readImagePixels);

const getPixelIndex = (fraction: number, length: number) =>
  clamp(Math.floor(fraction * length), 0, length - 1);

/** point is in fractions of the image; one outside it reads the nearest edge. */
export const readPixelColor = (image: SkImage, point: Point): RgbColor => {
  const origin = {
    x: getPixelIndex(point.x, image.width()),
    y: getPixelIndex(point.y, image.height()),
  };
  const [r, g, b] = readRegion(image, origin, {width: 1, height: 1}).data;
  return {r, g, b};
};
