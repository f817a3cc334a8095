import {
  Canvas,
  ColorMatrix,
  FilterMode,
  Group,
  Image,
  MipmapMode,
  type SkImage,
} from '@shopify/react-native-skia';
import {type PropsWithChildren, useCallback} from 'react';
import {StyleSheet} from 'react-native';
import {type SharedValue, useDerivedValue} from 'react-native-reanimated';
import {useSkiaImage} from '../../../components/photo/useSkiaImage';
import {getSelectionMatrix} from '../../../filters/filterMatrix';
import type {FilterSelection} from '../../../filters/types';
import {CLIPPING_COLORS} from '../../../helpers/theme';
import {createClippingMask} from '../../../imaging/skia/clippingMask';
import type {Rectangle} from './photoLayout';
import {RegionOutlines} from './RegionOutlines';
import type {Region} from './regions';
import type {Zoom} from './zoom';

interface PhotoCanvasProps extends PropsWithChildren {
  image: SkImage;
  filter: FilterSelection | null;
  regions: Region[];
  isClippingVisible: boolean;
  frame: Rectangle;
  zoom: SharedValue<Zoom>;
}

// Without mipmaps, a 2048 px image aliases at a phone's width.
const SAMPLING = {filter: FilterMode.Linear, mipmap: MipmapMode.Linear};

/** Zooms inside Skia, because a scaled canvas blurs. children are not zoomed. */
export const PhotoCanvas = ({
  image,
  filter,
  regions,
  isClippingVisible,
  frame,
  zoom,
  children,
}: PhotoCanvasProps) => {
  const createMask = useCallback(
    async (signal: AbortSignal) =>
      isClippingVisible
        ? createClippingMask(image, CLIPPING_COLORS, signal)
        : null,
    [image, isClippingVisible],
  );
  const clippingMask = useSkiaImage(createMask).image;
  const transform = useDerivedValue(() => [
    {translateX: zoom.value.x},
    {translateY: zoom.value.y},
    {scale: zoom.value.scale},
  ]);

  return (
    <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
      <Group transform={transform}>
        <Image image={image} rect={frame} fit="fill" sampling={SAMPLING}>
          <ColorMatrix matrix={getSelectionMatrix(filter)} />
        </Image>
        {clippingMask && (
          <Image
            image={clippingMask}
            rect={frame}
            fit="fill"
            sampling={SAMPLING}
          />
        )}
        <RegionOutlines regions={regions} frame={frame} zoom={zoom} />
      </Group>
      {children}
    </Canvas>
  );
};
