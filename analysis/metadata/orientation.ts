import type {Size} from '../geometry';
import {getNumber, type Tag} from './tags';

export const UPRIGHT_ORIENTATION = 1;
const FIRST_TRANSPOSED_ORIENTATION = 5;
const LAST_ORIENTATION = 8;

/** Decoders ignore an invalid value and XMP's copy of the tag, and so does this. */
export const getOrientation = (tags: Tag[]) => {
  const orientation = getNumber(tags, 'EXIF:Orientation');
  const isValid =
    Number.isInteger(orientation) &&
    orientation >= UPRIGHT_ORIENTATION &&
    orientation <= LAST_ORIENTATION;
  return isValid ? orientation : UPRIGHT_ORIENTATION;
};

export const getDisplaySize = ({
  width,
  height,
  orientation,
}: Size & {orientation: number}): Size =>
  orientation >= FIRST_TRANSPOSED_ORIENTATION
    ? {width: height, height: width}
    : {width, height};
