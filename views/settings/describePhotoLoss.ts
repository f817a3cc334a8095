import type {Analysis} from '../../analysis/types';
import {commonStrings} from '../../components/strings';
import {strings} from './strings';

/** Says which photos outlast a deletion. An unreadable record's source is unknown. */
export const describePhotoLoss = (
  analyses: Analysis[],
  unreadableCount = 0,
): string => {
  if (unreadableCount > 0) {
    return `${strings.libraryPhotosStay} ${strings.unknownCameraPhotos}`;
  }
  const cameraPhotoCount = analyses.filter(
    ({source}) => source === 'camera',
  ).length;
  return cameraPhotoCount > 0
    ? `${strings.libraryPhotosStay} ${commonStrings.describeCameraPhotos(cameraPhotoCount)}`
    : strings.libraryPhotosStay;
};
