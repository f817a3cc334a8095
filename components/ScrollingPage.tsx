import type {PropsWithChildren} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SPACING} from '../helpers/theme';

/** The cards of a screen without a bottom bar, ending clear of the home indicator. */
export const ScrollingPage = ({children}: PropsWithChildren) => {
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;
  return (
    <ScrollView contentContainerStyle={[styles.content, {paddingBottom}]}>
      {children}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: {padding: SPACING.lg, gap: SPACING.md},
});
