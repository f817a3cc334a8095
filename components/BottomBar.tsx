import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SPACING} from '../helpers/theme';

/** Holds a screen's main actions clear of the home indicator. */
export const BottomBar = ({children}: PropsWithChildren) => {
  const {bottom} = useSafeAreaInsets();
  const paddingBottom = Math.max(bottom + SPACING.xs, SPACING.lg);
  return <View style={[styles.bar, {paddingBottom}]}>{children}</View>;
};

const styles = StyleSheet.create({
  bar: {paddingTop: SPACING.md, paddingHorizontal: SPACING.lg, gap: SPACING.md},
});
