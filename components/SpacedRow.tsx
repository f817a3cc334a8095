import {StyleSheet, View, type ViewProps} from 'react-native';
import {SPACING} from '../helpers/theme';

/** Puts two children at opposite ends, or on two lines when they don't fit. */
export const SpacedRow = ({style, ...viewProps}: ViewProps) => (
  <View {...viewProps} style={[styles.row, style]} />
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
});
