import {StyleSheet, View, type ViewProps} from 'react-native';
import {RADIUS, SPACING, type ThemeColors} from '../helpers/theme';
import {useThemedStyles} from '../helpers/useThemedStyles';

export const Card = ({style, ...viewProps}: ViewProps) => {
  const styles = useThemedStyles(createStyles);
  return <View {...viewProps} style={[styles.card, style]} />;
};

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    card: {
      padding: SPACING.lg,
      borderRadius: RADIUS.card,
      backgroundColor: colors.surface,
    },
  });
