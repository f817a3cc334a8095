import {type AccessibilityActionEvent, StyleSheet, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated';
import {AppText} from '../../components/AppText';
import {MAX_INTENSITY} from '../../filters/colorMatrix';
import {
  FIXED_COLORS,
  MIN_HEIGHT,
  RADIUS,
  SPACING,
  type ThemeColors,
} from '../../helpers/theme';
import {useLayoutSize} from '../../helpers/useLayoutSize';
import {useThemedStyles} from '../../helpers/useThemedStyles';
import {strings} from './strings';
import {THUMB_SIZE, useSliderGesture} from './useSliderGesture';
import {useThrottledValue} from './useThrottledValue';

interface IntensitySliderProps {
  /** An integer from 0 to 100. */
  intensity: SharedValue<number>;
  isDisabled: boolean;
}

const READOUT_INTERVAL_MS = 50;
const MAX_FONT_SCALE = 1.4;
const ACCESSIBILITY_STEP = 10;
const ACCESSIBILITY_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

export const IntensitySlider = ({
  intensity,
  isDisabled,
}: IntensitySliderProps) => {
  const styles = useThemedStyles(createStyles);
  const [{width}, handleLayout] = useLayoutSize();
  const travelWidth = Math.max(width - THUMB_SIZE, 0);
  const gesture = useSliderGesture(intensity, travelWidth, !isDisabled);
  const readout = useThrottledValue(intensity, READOUT_INTERVAL_MS);

  // Moves the thumb and the fill that ends under it.
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{translateX: (intensity.value / MAX_INTENSITY) * travelWidth}],
  }));

  const stepIntensity = ({nativeEvent}: AccessibilityActionEvent) => {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    const nextIntensity = intensity.value + direction * ACCESSIBILITY_STEP;
    intensity.value = clamp(nextIntensity, 0, MAX_INTENSITY);
  };

  return (
    <View
      accessible
      // role="slider" doesn't give the view iOS's adjustable trait.
      accessibilityRole="adjustable"
      aria-label={strings.intensity}
      aria-disabled={isDisabled}
      aria-valuemin={0}
      aria-valuemax={MAX_INTENSITY}
      aria-valuenow={readout}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={isDisabled ? undefined : stepIntensity}
      style={styles.row}>
      <AppText color="textSecondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {strings.intensity}
      </AppText>
      <GestureDetector gesture={gesture}>
        <View
          testID="intensityTrack"
          style={styles.touchArea}
          onLayout={handleLayout}>
          <View style={styles.track}>
            {!isDisabled && (
              <Animated.View style={[styles.fill, offsetStyle]} />
            )}
          </View>
          {!isDisabled && <Animated.View style={[styles.thumb, offsetStyle]} />}
        </View>
      </GestureDetector>
      <View>
        {/* Reserves the widest value's width, so that the track doesn't resize under a drag. */}
        <AppText aria-hidden variant="bodyStrong" style={styles.widestReadout}>
          {MAX_INTENSITY}
        </AppText>
        <AppText
          variant="bodyStrong"
          color={isDisabled ? 'textSecondary' : 'textPrimary'}
          style={styles.readout}>
          {isDisabled ? strings.noIntensity : readout}
        </AppText>
      </View>
    </View>
  );
};

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
    touchArea: {
      flex: 1,
      height: MIN_HEIGHT.touchTarget,
      justifyContent: 'center',
    },
    track: {
      height: SPACING.xs,
      borderRadius: RADIUS.pill,
      overflow: 'hidden',
      backgroundColor: colors.divider,
    },
    fill: {
      position: 'absolute',
      right: '100%',
      width: '100%',
      height: '100%',
      marginRight: -THUMB_SIZE / 2,
      backgroundColor: colors.accent,
    },
    thumb: {
      position: 'absolute',
      width: THUMB_SIZE,
      height: THUMB_SIZE,
      borderRadius: RADIUS.pill,
      borderWidth: 2,
      borderColor: colors.accent,
      backgroundColor: FIXED_COLORS.white,
    },
    widestReadout: {opacity: 0},
    readout: {position: 'absolute', right: 0},
  });
