import {
  FilterMode,
  MipmapMode,
  type SkCanvas,
  Skia,
  type SkImage,
} from '@shopify/react-native-skia';
import {getScaledSize} from '../../analysis/pixels/scaledSize';
import {IDENTITY_MATRIX} from '../../filters/colorMatrix';
import type {ColorMatrix} from '../../filters/types';
import {AppError} from '../../services/AppError';
import {disposeAfter} from './disposeAfter';
import {getImageSize} from './readPixels';

const drawFilteredImage = (
  canvas: SkCanvas,
  image: SkImage,
  colorMatrix: ColorMatrix,
) =>
  disposeAfter(Skia.Paint(), paint => {
    // The paint keeps its own reference to the color filter.
    disposeAfter(Skia.ColorFilter.MakeMatrix(colorMatrix), colorFilter =>
      paint.setColorFilter(colorFilter),
    );
    // Antialiasing would leave the edge pixels slightly transparent.
    paint.setAntiAlias(false);
    canvas.drawImageOptions(
      image,
      0,
      0,
      FilterMode.Linear,
      MipmapMode.Nearest,
      paint,
    );
  });

/** Draws on the CPU and never upscales. The caller disposes the result. */
export const createScaledImage = (
  image: SkImage,
  maxLongSide: number,
  colorMatrix = IDENTITY_MATRIX,
): SkImage => {
  const {width, height} = getScaledSize(getImageSize(image), maxLongSide);
  const surface = Skia.Surface.Make(width, height);
  if (surface === null) {
    throw new AppError(
      'outOfMemory',
      `Skia cannot allocate a ${width}×${height} surface`,
    );
  }
  return disposeAfter(surface, () => {
    const canvas = surface.getCanvas();
    // The native drawImageRectOptions sets a strict source constraint, which
    // turns mipmaps off, so the canvas is scaled instead.
    canvas.scale(width / image.width(), height / image.height());
    drawFilteredImage(canvas, image, colorMatrix);
    return surface.makeImageSnapshot();
  });
};
