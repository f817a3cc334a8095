import {StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import Switch from 'react-native-ui-lib/switch';
import {FIXED_COLORS, MIN_HEIGHT, SPACING} from '../../helpers/theme';
import {useThemeColors} from '../../helpers/useThemeColors';
import {AppText} from '../AppText';
import {Touchable} from '../Touchable';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange(value: boolean): void;
  isDisabled?: boolean;
}

/** The whole row is the control, and the switch shows its state. */
export const SwitchRow = ({
  label,
  description,
  value,
  onChange,
  isDisabled = false,
}: SwitchRowProps) => {
  const colors = useThemeColors();
  const isMotionReduced = useReducedMotion();
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={description}
      aria-checked={value}
      disabled={isDisabled}
      style={styles.row}
      onPress={() => onChange(!value)}>
      <View style={styles.texts}>
        <AppText color={isDisabled ? 'textSecondary' : 'textPrimary'}>
          {label}
        </AppText>
        {description !== undefined && (
          <AppText variant="caption" color="textSecondary">
            {description}
          </AppText>
        )}
      </View>
      <View
        aria-hidden
        style={[styles.indicator, isDisabled && styles.disabled]}>
        <Switch
          // A remounted Switch starts at its value, without the animation.
          key={isMotionReduced ? String(value) : undefined}
          value={value}
          focusable={false}
          width={48}
          height={28}
          thumbSize={24}
          thumbColor={FIXED_COLORS.white}
          onColor={colors.accent}
          offColor={colors.divider}
        />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: MIN_HEIGHT.row,
    paddingVertical: SPACING.sm,
  },
  texts: {flex: 1},
  indicator: {pointerEvents: 'none'},
  disabled: {opacity: 0.4},
});
