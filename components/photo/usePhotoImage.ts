import {useCallback} from 'react';
import {useServices} from '../../helpers/services';
import {loadImage} from '../../imaging/skia/loadImage';
import {type SkiaImageState, useSkiaImage} from './useSkiaImage';

/** Loads an analysis copy or a thumbnail for a Skia canvas. */
export const usePhotoImage = (uri: string): SkiaImageState => {
  const {fileStore} = useServices();
  return useSkiaImage(
    useCallback(() => loadImage(fileStore, uri), [fileStore, uri]),
  );
};
