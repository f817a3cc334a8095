import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useServices} from '../../helpers/services';
import {RADIUS, TIMING} from '../../helpers/theme';
import {useThemeColors} from '../../helpers/useThemeColors';

interface GradientBarProps {
  /** The filled part, 0 to 1. The text beside the bar states the same value. */
  fraction: number;
}

const START_ALPHA_HEX = '99';

export const GradientBar = ({fraction}: GradientBarProps) => {
  const {LinearGradient} = useServices();
  const colors = useThemeColors();
  const animatedFraction = useSharedValue(0);
  const fillStyle = useAnimatedStyle(() => ({
    width: `${animatedFraction.value * 100}%`,
  }));

  useEffect(() => {
    animatedFraction.value = withTiming(fraction, TIMING);
  }, [animatedFraction, fraction]);

  return (
    <View style={[styles.bar, {backgroundColor: colors.surfaceRaised}]}>
      <Animated.View style={[styles.bar, fillStyle]}>
        <LinearGradient
          colors={[colors.accent + START_ALPHA_HEX, colors.accent]}
          start={{x: 0, y: 0}}
          end={{x: 1, y: 0}}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {height: 6, borderRadius: RADIUS.pill, overflow: 'hidden'},
});
