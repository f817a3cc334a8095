import type {SkImage} from '@shopify/react-native-skia';
import isEqual from 'lodash/isEqual';
import type {Histogram} from '../../analysis/color/types';
import {computeHistogram} from '../../analysis/pixels/scanPixels';
import {IDENTITY_MATRIX} from '../../filters/colorMatrix';
import type {ColorMatrix} from '../../filters/types';
import {disposeAfter} from './disposeAfter';
import {readImagePixels} from './readPixels';
import {createScaledImage} from './renderImage';

const HISTOGRAM_LONG_SIDE = 256;

/** Cheapest when image is already scaled to HISTOGRAM_LONG_SIDE. */
export const computeFilteredHistogram = (
  image: SkImage,
  colorMatrix: ColorMatrix,
): Histogram => {
  const pixels = disposeAfter(
    createScaledImage(image, HISTOGRAM_LONG_SIDE, colorMatrix),
    readImagePixels,
  );
  return {
    ...computeHistogram(pixels),
    isFiltered: !isEqual(colorMatrix, IDENTITY_MATRIX),
  };
};
