import {StyleSheet} from 'react-native';
import {Icon, type IconName} from '../../components/icons/Icon';
import {Touchable} from '../../components/Touchable';
import {
  DARK_COLORS,
  FIXED_COLORS,
  MIN_HEIGHT,
  RADIUS,
} from '../../helpers/theme';

interface CameraButtonProps {
  label: string;
  icon: IconName;
  /** Makes the button a switch. */
  isOn?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}

export const CameraButton = ({
  label,
  icon,
  isOn,
  isDisabled = false,
  onPress,
}: CameraButtonProps) => (
  <Touchable
    role={isOn === undefined ? 'button' : 'switch'}
    label={label}
    aria-checked={isOn}
    disabled={isDisabled}
    style={[styles.button, isOn && styles.on, isDisabled && styles.disabled]}
    onPress={() => onPress()}>
    <Icon
      name={icon}
      size={22}
      color={isOn ? FIXED_COLORS.black : FIXED_COLORS.white}
    />
  </Touchable>
);

const styles = StyleSheet.create({
  button: {
    width: MIN_HEIGHT.row,
    height: MIN_HEIGHT.row,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.scrim,
  },
  on: {backgroundColor: DARK_COLORS.warning},
  disabled: {opacity: 0.4},
});
