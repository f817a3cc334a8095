import type {Analysis} from '../types';
import type {ExifData} from './types';

/** Cameras without a fix also write blank GPS tags, so the picker is only a possible cause. */
export const mayHaveHiddenLocation = (
  {mayHideLocation}: Analysis,
  {positionStatus}: ExifData,
): boolean => mayHideLocation && positionStatus === 'blank';
