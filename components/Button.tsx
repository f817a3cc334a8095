import {StyleSheet} from 'react-native';
import UiButton from 'react-native-ui-lib/button';
import {type ColorRole, MIN_HEIGHT, RADIUS, SPACING} from '../helpers/theme';
import {useThemeColors} from '../helpers/useThemeColors';
import {AppText} from './AppText';
import {Icon, type IconName} from './icons/Icon';

const VARIANT_COLOR_ROLES = {
  primary: {background: 'accent', content: 'onAccent'},
  secondary: {background: 'surfaceRaised', content: 'textPrimary'},
  destructive: {background: 'danger', content: 'onAccent'},
} satisfies Record<string, {background: ColorRole; content: ColorRole}>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLOR_ROLES;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
}

export const Button = ({
  label,
  onPress,
  variant = 'secondary',
  icon,
  isCompact = false,
  isDisabled = false,
}: ButtonProps) => {
  const colors = useThemeColors();
  const {background, content} = VARIANT_COLOR_ROLES[variant];
  const contentRole = isDisabled ? 'textSecondary' : content;

  return (
    <UiButton
      aria-label={label}
      disabled={isDisabled}
      backgroundColor={colors[background]}
      disabledBackgroundColor={colors.surfaceRaised}
      borderRadius={RADIUS.button}
      style={[styles.button, isCompact && styles.compact]}
      onPress={() => onPress()}>
      {icon && <Icon name={icon} size={20} color={colors[contentRole]} />}
      {/* ui-lib's own label is cut to one line at large text sizes. */}
      <AppText variant="button" color={contentRole} style={styles.label}>
        {label}
      </AppText>
    </UiButton>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_HEIGHT.button,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.sm,
    gap: SPACING.sm,
  },
  compact: {minHeight: MIN_HEIGHT.touchTarget, paddingHorizontal: SPACING.lg},
  label: {textAlign: 'center'},
});
