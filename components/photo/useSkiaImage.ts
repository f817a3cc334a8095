import type {SkImage} from '@shopify/react-native-skia';
import {useEffect, useState} from 'react';

export interface SkiaImageState {
  image: SkImage | null;
  hasFailed: boolean;
}

type CreateSkiaImage = (signal: AbortSignal) => Promise<SkImage | null>;

// Skia's reconciler commits after React's, so a canvas can draw an image once
// more after the render that removed it.
const DISPOSAL_DELAY_MS = 250;

/**
 * Owns the image that createImage makes, and disposes it after its last render.
 * Memoize createImage: a new function makes a new image.
 */
export const useSkiaImage = (createImage: CreateSkiaImage): SkiaImageState => {
  const [state, setState] = useState<SkiaImageState>({
    image: null,
    hasFailed: false,
  });

  useEffect(() => {
    const controller = new AbortController();
    const publishState = (nextState: SkiaImageState) => {
      if (controller.signal.aborted) {
        nextState.image?.dispose();
      } else {
        setState(nextState);
      }
    };
    createImage(controller.signal).then(
      image => publishState({image, hasFailed: false}),
      () => publishState({image: null, hasFailed: true}),
    );
    return () => controller.abort();
  }, [createImage]);

  const {image} = state;
  useEffect(() => {
    if (!image) {
      return;
    }
    return () => {
      setTimeout(() => image.dispose(), DISPOSAL_DELAY_MS);
    };
  }, [image]);

  return state;
};
