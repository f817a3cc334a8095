import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/icons/Icon';
import {Logo} from '../../components/icons/Logo';
import {SPACING} from '../../helpers/theme';
import {useThemeColors} from '../../helpers/useThemeColors';
import {strings} from './strings';

export const EmptyHistory = () => {
  const {textSecondary} = useThemeColors();
  return (
    <View style={styles.container}>
      <Logo size={120} />
      <View style={styles.texts}>
        <AppText variant="title" role="heading" style={styles.text}>
          {strings.empty.title}
        </AppText>
        <AppText color="textSecondary" style={styles.text}>
          {strings.empty.message}
        </AppText>
      </View>
      <View style={styles.privacy}>
        <Icon name="lock" size={14} color={textSecondary} />
        <AppText variant="caption" color="textSecondary">
          {strings.empty.privacy}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingVertical: SPACING.lg,
  },
  texts: {gap: SPACING.md, maxWidth: 326},
  text: {textAlign: 'center'},
  privacy: {flexDirection: 'row', alignItems: 'center', gap: SPACING.xs},
});
