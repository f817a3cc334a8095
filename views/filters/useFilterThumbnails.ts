import {ImageFormat, type SkImage} from '@shopify/react-native-skia';
import {useEffect, useState} from 'react';
import {yieldToEventLoop} from '../../analysis/batching';
import {FILTERS} from '../../filters/catalog';
import {getFilterMatrix} from '../../filters/filterMatrix';
import type {FilterId} from '../../filters/types';
import {disposeAfter} from '../../imaging/skia/disposeAfter';
import {createScaledImage} from '../../imaging/skia/renderImage';

type ThumbnailUris = Partial<Record<FilterId, string>>;

const MAX_LONG_SIDE = 256;
const JPEG_QUALITY = 90;

const renderDataUri = (image: SkImage, filterId: FilterId): string => {
  const base64 = disposeAfter(
    createScaledImage(image, MAX_LONG_SIDE, getFilterMatrix(filterId)),
    filteredImage =>
      filteredImage.encodeToBase64(ImageFormat.JPEG, JPEG_QUALITY),
  );
  return `data:image/jpeg;base64,${base64}`;
};

/**
 * Draws image once with each filter, and returns the data URIs finished so far.
 * A live canvas for each tile would hold 18 GPU surfaces.
 */
export const useFilterThumbnails = (image: SkImage): ThumbnailUris => {
  const [uris, setUris] = useState<ThumbnailUris>({});

  useEffect(() => {
    let isCancelled = false;
    const renderThumbnails = async () => {
      for (const {id} of FILTERS) {
        await yieldToEventLoop();
        if (isCancelled) {
          return;
        }
        const uri = renderDataUri(image, id);
        setUris(previousUris => ({...previousUris, [id]: uri}));
      }
    };
    // A tile without a picture still shows its name and selects its filter.
    renderThumbnails().catch(() => {});
    return () => {
      isCancelled = true;
    };
  }, [image]);

  return uris;
};
