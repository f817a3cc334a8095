import {StyleSheet, View} from 'react-native';
import {SPACING} from '../helpers/theme';
import {useThemeColors} from '../helpers/useThemeColors';
import {AppText} from './AppText';
import {Button, type ButtonProps} from './Button';
import {Icon, type IconName} from './icons/Icon';
import {Spinner} from './icons/Spinner';

interface StatusMessageProps {
  /** `loading` spins, and `warning` takes the warning color. */
  icon: IconName;
  title: string;
  message?: string;
  button?: ButtonProps;
}

/** A loading, empty or error state, centered in the space that it is given. */
export const StatusMessage = ({
  icon,
  title,
  message,
  button,
}: StatusMessageProps) => {
  const colors = useThemeColors();
  const iconColor = icon === 'warning' ? colors.warning : colors.textSecondary;

  return (
    <View style={styles.container}>
      {icon === 'loading' ? (
        <Spinner size={36} />
      ) : (
        <Icon name={icon} size={44} color={iconColor} />
      )}
      <View style={styles.texts}>
        <AppText variant="headline" role="heading" style={styles.text}>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="textSecondary" style={styles.text}>
            {message}
          </AppText>
        )}
      </View>
      {button && <Button isCompact {...button} />}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xl,
    gap: SPACING.lg,
  },
  texts: {gap: SPACING.sm, alignSelf: 'stretch'},
  text: {textAlign: 'center'},
});
