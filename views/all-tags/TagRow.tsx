import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {PropertyRow} from '../../components/PropertyRow';
import {RADIUS, SPACING, type ThemeColors} from '../../helpers/theme';
import {useThemedStyles} from '../../helpers/useThemedStyles';

interface TagRowProps {
  name: string;
  value: string;
  isFirst: boolean;
  isLast: boolean;
}

/** One slice of its group's card, since a virtualized list has no view around a group. */
export const TagRow = memo(({name, value, isFirst, isLast}: TagRowProps) => {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      <View style={!isFirst && styles.divider}>
        <PropertyRow label={name} value={value} />
      </View>
    </View>
  );
});

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    row: {paddingHorizontal: SPACING.lg, backgroundColor: colors.surface},
    first: {
      borderTopLeftRadius: RADIUS.card,
      borderTopRightRadius: RADIUS.card,
    },
    last: {
      marginBottom: SPACING.md,
      borderBottomLeftRadius: RADIUS.card,
      borderBottomRightRadius: RADIUS.card,
    },
    divider: {borderTopWidth: 1, borderTopColor: colors.divider},
  });
