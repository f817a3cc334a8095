import {
  Canvas,
  ColorMatrix as ColorMatrixFilter,
  FilterMode,
  Image,
  MipmapMode,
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
  return (
    <View style={StyleSheet.absoluteFill} onLayout={handleLayout}>
      <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
        <Image
          image={image}
          fit={fit}
          sampling={SAMPLING}
          x={0}
          y={0}
          {...size}>
          <ColorMatrixFilter matrix={colorMatrix} />
        </Image>
      </Canvas>
    </View>
  );
};
