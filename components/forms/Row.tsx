import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {type ColorRole, MIN_HEIGHT, SPACING} from '../../helpers/theme';
import {AppText} from '../AppText';
import {SpacedRow} from '../SpacedRow';

interface RowProps {
  label: string;
  labelColor?: ColorRole;
  /** The value or control. */
  children?: ReactNode;
}

export const Row = ({label, labelColor, children}: RowProps) => (
  <SpacedRow style={styles.row}>
    <AppText color={labelColor}>{label}</AppText>
    {children}
  </SpacedRow>
);

const styles = StyleSheet.create({
  row: {minHeight: MIN_HEIGHT.row, paddingVertical: SPACING.md},
});
