import {StyleSheet, View} from 'react-native';
import {Spinner} from '../../components/icons/Spinner';
import {Touchable} from '../../components/Touchable';
import {FIXED_COLORS, RADIUS, SPACING} from '../../helpers/theme';
import {strings} from './strings';

interface ShutterButtonProps {
  isCapturing: boolean;
  isDisabled: boolean;
  onPress(): void;
}

const DISC_SIZE = 62;

export const ShutterButton = ({
  isCapturing,
  isDisabled,
  onPress,
}: ShutterButtonProps) => (
  <Touchable
    label={strings.shutter}
    aria-busy={isCapturing}
    disabled={isDisabled}
    style={styles.ring}
    onPress={() => onPress()}>
    <View style={[styles.disc, isCapturing && styles.capturingDisc]}>
      {isCapturing && <Spinner size={DISC_SIZE / 2} />}
    </View>
  </Touchable>
);

const styles = StyleSheet.create({
  ring: {
    padding: SPACING.xs,
    borderWidth: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderColor: FIXED_COLORS.white,
  },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.white,
  },
  capturingDisc: {backgroundColor: FIXED_COLORS.scrim},
});
