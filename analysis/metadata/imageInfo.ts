import type {Size} from '../geometry';
import {formatAspectRatio} from './aspectRatio';
import {
  type ColorCodePoints,
  type ColorModel,
  getColorSpaceName,
} from './colorSpace';
import {getDisplaySize, getOrientation} from './orientation';
import type {Tag} from './tags';
import type {ImageFormat, ImageInfo} from './types';

/** What the file format itself says about the primary image. */
export interface ImageHeader extends Size {
  format: ImageFormat;
  bitDepth: number;
  hasAlpha: boolean;
  colorModel: ColorModel;
  codePoints?: ColorCodePoints;
  /** HEIC only. It replaces the EXIF orientation. */
  orientation?: number;
}

export const buildImageInfo = (
  header: ImageHeader,
  tags: Tag[],
  fileSizeBytes: number,
): ImageInfo => {
  const {width, height, format, bitDepth, hasAlpha} = header;
  const orientation = header.orientation ?? getOrientation(tags);
  return {
    width,
    height,
    megapixels: (width * height) / 1_000_000,
    fileSizeBytes,
    format,
    colorSpace: getColorSpaceName(header, tags),
    bitDepth,
    hasAlpha,
    orientation,
    aspectRatio: formatAspectRatio(
      getDisplaySize({width, height, orientation}),
    ),
  };
};
