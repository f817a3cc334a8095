import {Image, Pressable, StyleSheet, Text, View} from 'react-native';
import {Icon} from '../../components/icons/Icon';
import {FIXED_COLORS, TYPOGRAPHY} from '../../helpers/theme';
import type {TopBarButtonId} from '../../services/Navigator';
import type {TopBarAction, TopBarDefinition} from '../../views/screens';
import {usePhoneInsets} from './usePhoneInsets';

interface TopBarProps extends TopBarDefinition {
  /** Undefined hides the back arrow. */
  onBack?: () => void;
  onAction(buttonId: TopBarButtonId): void;
}

export const TopBar = ({
  title,
  leftAction,
  rightAction,
  onBack,
  onAction,
}: TopBarProps) => {
  const renderAction = ({id, label, icon}: TopBarAction) => (
    <Pressable
      role="button"
      aria-label={label}
      style={styles.button}
      onPress={() => onAction(id)}>
      <Image source={icon} />
    </Pressable>
  );
  const backButton = onBack && (
    <Pressable
      role="button"
      aria-label="Back"
      style={styles.button}
      onPress={onBack}>
      <Icon name="left" size={20} color={FIXED_COLORS.white} />
    </Pressable>
  );

  return (
    <View
      role="banner"
      style={[styles.bar, {paddingTop: usePhoneInsets().top}]}>
      <View style={styles.button}>
        {leftAction ? renderAction(leftAction) : backButton}
      </View>
      <Text role="heading" numberOfLines={1} style={styles.title}>
        {title}
      </Text>
      <View style={styles.button}>
        {rightAction && renderAction(rightAction)}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    backgroundColor: FIXED_COLORS.black,
  },
  button: {
    width: 52,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
  },
  title: {
    ...TYPOGRAPHY.headline,
    flex: 1,
    color: FIXED_COLORS.white,
    textAlign: 'center',
  },
});
