import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {type ColorRole, MIN_HEIGHT, SPACING} from '../../helpers/theme';
import {AppText} from '../AppText';

interface RowProps {
  label: string;
  labelColor?: ColorRole;
  /** The value or control. It moves below the label when both don't fit. */
  children?: ReactNode;
}

export const Row = ({label, labelColor, children}: RowProps) => (
  <View style={styles.row}>
    <AppText color={labelColor}>{label}</AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.lg,
    rowGap: SPACING.sm,
    minHeight: MIN_HEIGHT.row,
    paddingVertical: SPACING.md,
  },
});
