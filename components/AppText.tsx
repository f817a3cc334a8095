import {StyleSheet, Text, type TextProps} from 'react-native';
import {type ColorRole, TYPOGRAPHY} from '../helpers/theme';
import {useThemeColors} from '../helpers/useThemeColors';

interface AppTextProps extends TextProps {
  variant?: keyof typeof TYPOGRAPHY;
  color?: ColorRole;
}

export const AppText = ({
  variant = 'body',
  color = 'textPrimary',
  style,
  ...textProps
}: AppTextProps) => {
  const colors = useThemeColors();
  return (
    <Text
      {...textProps}
      style={[styles.text, TYPOGRAPHY[variant], {color: colors[color]}, style]}
    />
  );
};

const styles = StyleSheet.create({
  text: {flexShrink: 1, fontVariant: ['tabular-nums']},
});
