import {
  FilterMode,
  ImageShader,
  MipmapMode,
  Rect,
  type SkImage,
  type SkRect,
} from '@shopify/react-native-skia';
import type {PropsWithChildren} from 'react';

interface ImageRectProps extends PropsWithChildren {
  image: SkImage;
  rect: SkRect;
  fit: 'contain' | 'cover' | 'fill';
}

const SAMPLING = {filter: FilterMode.Linear, mipmap: MipmapMode.Linear};

/** Replaces Skia's Image element, which ignores mipmaps on phones, so large photos alias. */
export const ImageRect = ({image, rect, fit, children}: ImageRectProps) => (
  <Rect rect={rect}>
    <ImageShader
      image={image}
      fit={fit}
      rect={rect}
      tx="clamp"
      ty="clamp"
      sampling={SAMPLING}
    />
    {children}
  </Rect>
);
