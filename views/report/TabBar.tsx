import {useEffect, useRef, useState} from 'react';
import {
  type LayoutRectangle,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  withTiming,
} from 'react-native-reanimated';
import {type Step, STEPS} from '../../analysis/types';
import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/Touchable';
import {SPACING, type ThemeColors, TIMING} from '../../helpers/theme';
import {useThemedStyles} from '../../helpers/useThemedStyles';
import {strings} from './strings';

interface TabBarProps {
  selectedTab: Step;
  onSelect(tab: Step): void;
}

const TAB_PADDING = SPACING.sm;

export const TabBar = ({selectedTab, onSelect}: TabBarProps) => {
  const styles = useThemedStyles(createStyles);
  const windowWidth = useWindowDimensions().width;
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [layouts, setLayouts] = useState<
    Partial<Record<Step, LayoutRectangle>>
  >({});
  const {x = 0, width = 0} = layouts[selectedTab] ?? {};

  const indicatorStyle = useAnimatedStyle(() => ({
    left: withTiming(x + TAB_PADDING, TIMING),
    width: withTiming(Math.max(width - 2 * TAB_PADDING, 0), TIMING),
  }));

  // The tabs overflow on narrow screens and at large text sizes.
  useEffect(() => {
    scrollViewRef.current?.scrollTo({
      x: x + (width - windowWidth) / 2,
      animated: !isMotionReduced,
    });
  }, [x, width, windowWidth, isMotionReduced]);

  return (
    <View role="tablist" style={styles.bar}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.tabs}>
        {STEPS.map(tab => (
          <Touchable
            key={tab}
            role="tab"
            label={strings.tabs[tab]}
            aria-selected={tab === selectedTab}
            style={styles.tab}
            onLayout={({nativeEvent: {layout}}) =>
              setLayouts(previous => ({...previous, [tab]: layout}))
            }
            onPress={() => onSelect(tab)}>
            <AppText
              variant="subhead"
              color={tab === selectedTab ? 'textPrimary' : 'textSecondary'}>
              {strings.tabs[tab]}
            </AppText>
          </Touchable>
        ))}
        <Animated.View style={[styles.indicator, indicatorStyle]} />
      </ScrollView>
    </View>
  );
};

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    bar: {
      borderBottomWidth: 1,
      borderBottomColor: colors.divider,
      backgroundColor: colors.background,
    },
    tabs: {
      flexGrow: 1,
      justifyContent: 'space-between',
      paddingHorizontal: SPACING.lg - TAB_PADDING,
    },
    tab: {alignItems: 'center', justifyContent: 'center', padding: TAB_PADDING},
    indicator: {
      position: 'absolute',
      bottom: 0,
      height: 2,
      backgroundColor: colors.accent,
    },
  });
