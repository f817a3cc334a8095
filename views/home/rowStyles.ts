import {StyleSheet} from 'react-native';
import {RADIUS, SPACING, type ThemeColors} from '../../helpers/theme';

export const createRowStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    thumbnail: {
      width: 72,
      height: 72,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.thumbnail,
      backgroundColor: colors.surfaceRaised,
    },
    body: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.xs,
    },
    stackedBody: {flex: 1, gap: SPACING.xs},
    texts: {flexGrow: 1, flexShrink: 1},
    summary: {alignItems: 'flex-end', gap: SPACING.xs},
    stackedSummary: {alignItems: 'flex-start', gap: SPACING.xs},
  });
