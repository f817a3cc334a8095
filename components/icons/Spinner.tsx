import {useEffect} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {FIXED_COLORS, RADIUS} from '../../helpers/theme';
import {useThemeColors} from '../../helpers/useThemeColors';

interface SpinnerProps {
  size: number;
}

const ROTATION_TIMING = {duration: 900, easing: Easing.linear};
const INFINITE_REPEAT_COUNT = -1;

export const Spinner = ({size}: SpinnerProps) => {
  const {accent} = useThemeColors();
  const degrees = useSharedValue(0);
  const rotationStyle = useAnimatedStyle(() => ({
    transform: [{rotate: `${degrees.value}deg`}],
  }));

  useEffect(() => {
    degrees.value = withRepeat(
      withTiming(360, ROTATION_TIMING),
      INFINITE_REPEAT_COUNT,
    );
  }, [degrees]);

  return (
    <Animated.View
      style={[
        styles.ring,
        {
          width: size,
          height: size,
          borderColor: accent,
          borderTopColor: FIXED_COLORS.transparent,
        },
        rotationStyle,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  ring: {borderWidth: 2, borderRadius: RADIUS.pill},
});
