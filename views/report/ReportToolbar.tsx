import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/icons/Icon';
import {commonStrings} from '../../components/strings';
import {Touchable} from '../../components/Touchable';
import {useNavigator} from '../../helpers/navigation';
import {SPACING, type ThemeColors} from '../../helpers/theme';
import {useThemeColors} from '../../helpers/useThemeColors';
import {useThemedStyles} from '../../helpers/useThemedStyles';
import {strings} from './strings';

interface ReportToolbarProps {
  analysisId: string;
  onDelete(): void;
}

export const ReportToolbar = ({analysisId, onDelete}: ReportToolbarProps) => {
  const {textPrimary} = useThemeColors();
  const styles = useThemedStyles(createStyles);
  const {bottom} = useSafeAreaInsets();
  const {openScreen} = useNavigator();

  const actions = [
    {
      label: strings.toolbar.filters,
      icon: 'bg-colors',
      onPress: () => openScreen({name: 'Filters', props: {analysisId}}),
    },
    {
      label: strings.toolbar.export,
      icon: 'upload',
      onPress: () => openScreen({name: 'Export', props: {analysisId}}),
    },
    {label: commonStrings.delete, icon: 'delete', onPress: onDelete},
  ] as const;

  return (
    <View
      style={[styles.toolbar, {paddingBottom: Math.max(bottom, SPACING.sm)}]}>
      {actions.map(({label, icon, onPress}) => (
        <Touchable
          key={label}
          label={label}
          style={styles.action}
          onPress={onPress}>
          <Icon name={icon} size={22} color={textPrimary} />
          <AppText variant="label" maxFontSizeMultiplier={1.6}>
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
};

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    toolbar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderTopColor: colors.divider,
      backgroundColor: colors.surface,
    },
    action: {
      flex: 1,
      alignItems: 'center',
      gap: SPACING.xs,
      paddingTop: SPACING.sm,
    },
  });
