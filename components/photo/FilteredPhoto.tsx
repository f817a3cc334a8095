import {
  Canvas,
  ColorMatrix as ColorMatrixFilter,
  fitRects,
  type SkImage,
} from '@shopify/react-native-skia';
import {StyleSheet, View} from 'react-native';
import type {DerivedValue} from 'react-native-reanimated';
import type {ColorMatrix} from '../../filters/types';
import {useLayoutSize} from '../../helpers/useLayoutSize';
import {ImageRect} from './ImageRect';

interface FilteredPhotoProps {
  image: SkImage;
  /** A derived value redraws the photo on the UI thread, without a render. */
  colorMatrix: ColorMatrix | DerivedValue<ColorMatrix>;
  fit: 'contain' | 'cover';
}

/** Fills its parent. */
export const FilteredPhoto = ({
  image,
  colorMatrix,
  fit,
}: FilteredPhotoProps) => {
  const [size, handleLayout] = useLayoutSize();
  const imageRect = {x: 0, y: 0, width: image.width(), height: image.height()};
  const frame = fitRects(fit, imageRect, {x: 0, y: 0, ...size}).dst;

  return (
    <View style={StyleSheet.absoluteFill} onLayout={handleLayout}>
      <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
        {frame.width > 0 && (
          <ImageRect image={image} rect={frame} fit={fit}>
            <ColorMatrixFilter matrix={colorMatrix} />
          </ImageRect>
        )}
      </Canvas>
    </View>
  );
};
