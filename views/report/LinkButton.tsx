import {StyleSheet} from 'react-native';
import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/Touchable';

interface LinkButtonProps {
  label: string;
  onPress(): void;
  isDisabled?: boolean;
}

export const LinkButton = ({
  label,
  onPress,
  isDisabled = false,
}: LinkButtonProps) => (
  <Touchable
    label={label}
    disabled={isDisabled}
    style={styles.button}
    onPress={onPress}>
    <AppText
      variant="bodyStrong"
      color={isDisabled ? 'textSecondary' : 'accent'}>
      {label}
    </AppText>
  </Touchable>
);

const styles = StyleSheet.create({
  button: {justifyContent: 'center'},
});
