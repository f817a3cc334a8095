import {
  Canvas,
  ColorMatrix,
  Group,
  type SkImage,
} from '@shopify/react-native-skia';
import {type PropsWithChildren, useCallback} from 'react';
import {StyleSheet} from 'react-native';
import {type SharedValue, useDerivedValue} from 'react-native-reanimated';
import {ImageRect} from '../../../components/photo/ImageRect';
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
        <ImageRect image={image} rect={frame} fit="fill">
          <ColorMatrix matrix={getSelectionMatrix(filter)} />
        </ImageRect>
        {clippingMask && (
          <ImageRect image={clippingMask} rect={frame} fit="fill" />
        )}
        <RegionOutlines regions={regions} frame={frame} zoom={zoom} />
      </Group>
      {children}
    </Canvas>
  );
};
