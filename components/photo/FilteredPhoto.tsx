import {
  Canvas,
  ColorMatrix as ColorMatrixFilter,
  FilterMode,
  fitRects,
  ImageShader,
  MipmapMode,
  Rect,
  type SkImage,
} from '@shopify/react-native-skia';
import {StyleSheet, View} from 'react-native';
import type {DerivedValue} from 'react-native-reanimated';
import type {ColorMatrix} from '../../filters/types';
import {useLayoutSize} from '../../helpers/useLayoutSize';

interface FilteredPhotoProps {
  image: SkImage;
  /** A derived value redraws the photo on the UI thread, without a render. */
  colorMatrix: ColorMatrix | DerivedValue<ColorMatrix>;
  fit: 'contain' | 'cover';
}

const SAMPLING = {filter: FilterMode.Linear, mipmap: MipmapMode.Linear};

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
        {/* Skia's native Image element ignores mipmaps, so a large photo would alias. */}
        <Rect rect={frame}>
          {frame.width > 0 && (
            <ImageShader
              image={image}
              fit={fit}
              rect={frame}
              tx="clamp"
              ty="clamp"
              sampling={SAMPLING}
            />
          )}
          <ColorMatrixFilter matrix={colorMatrix} />
        </Rect>
      </Canvas>
    </View>
  );
};
