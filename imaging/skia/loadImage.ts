import {Skia, type SkImage} from '@shopify/react-native-skia';
import {AppError} from '../../services/AppError';
import type {FileStore} from '../../services/FileStore';
import {disposeAfter} from './disposeAfter';

/** uri is an analysis copy or a thumbnail. The caller disposes the image. */
export const loadImage = async (
  fileStore: FileStore,
  uri: string,
): Promise<SkImage> => {
  // This rejects for a missing file, for which fromURI never settles on Android.
  if ((await fileStore.getFileSize(uri)) === 0) {
    throw new AppError('emptyFile', `${uri} has 0 bytes`);
  }
  const image = disposeAfter(await Skia.Data.fromURI(uri), data =>
    Skia.Image.MakeImageFromEncoded(data),
  );
  if (image === null) {
    throw new AppError('damagedFile', `Skia cannot decode ${uri}`);
  }
  return image;
};
