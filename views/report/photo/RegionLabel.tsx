import {StyleSheet} from 'react-native';
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import type {Box} from '../../../analysis/geometry';
import {AppText} from '../../../components/AppText';
import {DARK_COLORS, OVERLAY_COLORS} from '../../../helpers/theme';
import {useLayoutSize} from '../../../helpers/useLayoutSize';
import {getBoxRectangle, type PhotoLayout} from './photoLayout';
import type {Zoom} from './zoom';

interface RegionLabelProps {
  label: string;
  box: Box;
  layout: PhotoLayout;
  zoom: SharedValue<Zoom>;
}

/** Follows the box's top-left corner, and stays on screen while part of the box is. */
export const RegionLabel = ({
  label,
  box,
  layout: {frame, viewport},
  zoom,
}: RegionLabelProps) => {
  const [labelSize, handleLayout] = useLayoutSize();
  const rectangle = getBoxRectangle(box, frame);

  const positionStyle = useAnimatedStyle(() => {
    const {scale, x, y} = zoom.value;
    const left = rectangle.x * scale + x;
    const top = rectangle.y * scale + y;
    const right = left + rectangle.width * scale;
    const bottom = top + rectangle.height * scale;
    const isOnScreen =
      right > 0 && bottom > 0 && left < viewport.width && top < viewport.height;
    return {
      opacity: isOnScreen ? 1 : 0,
      transform: [
        {translateX: clamp(left, 0, viewport.width - labelSize.width)},
        {translateY: clamp(top, 0, viewport.height - labelSize.height)},
      ],
    };
  });

  return (
    <Animated.View
      style={[styles.label, positionStyle]}
      onLayout={handleLayout}>
      <AppText
        variant="labelStrong"
        maxFontSizeMultiplier={1.3}
        style={styles.text}>
        {label}
      </AppText>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: 4,
    backgroundColor: OVERLAY_COLORS.object,
    pointerEvents: 'none',
  },
  text: {color: DARK_COLORS.onAccent},
});
