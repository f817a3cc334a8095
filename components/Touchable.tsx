import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import {MIN_HEIGHT} from '../helpers/theme';

interface TouchableProps extends Omit<PressableProps, 'style'> {
  /** What a screen reader calls the control. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** A labelled control that is large enough for a thumb and dims while pressed. */
export const Touchable = ({
  label,
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps) => (
  <Pressable
    {...pressableProps}
    role={role}
    aria-label={label}
    style={({pressed}) => [styles.target, style, pressed && styles.pressed]}
  />
);

const styles = StyleSheet.create({
  target: {minHeight: MIN_HEIGHT.touchTarget, minWidth: MIN_HEIGHT.touchTarget},
  pressed: {opacity: 0.6},
});
