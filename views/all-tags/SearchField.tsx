import {StyleSheet, TextInput, View} from 'react-native';
import {Icon} from '../../components/icons/Icon';
import {Touchable} from '../../components/Touchable';
import {
  MIN_HEIGHT,
  RADIUS,
  SPACING,
  type ThemeColors,
  TYPOGRAPHY,
} from '../../helpers/theme';
import {useThemeColors} from '../../helpers/useThemeColors';
import {useThemedStyles} from '../../helpers/useThemedStyles';
import {strings} from './strings';

interface SearchFieldProps {
  query: string;
  onChange(query: string): void;
}

export const SearchField = ({query, onChange}: SearchFieldProps) => {
  const colors = useThemeColors();
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.field}>
      <Icon name="search" size={18} color={colors.textSecondary} />
      <TextInput
        role="searchbox"
        aria-label={strings.search}
        placeholder={strings.search}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        value={query}
        onChangeText={onChange}
      />
      {query !== '' && (
        <Touchable
          label={strings.clearSearch}
          style={styles.clearButton}
          onPress={() => onChange('')}>
          <Icon name="close-circle" size={18} color={colors.textSecondary} />
        </Touchable>
      )}
    </View>
  );
};

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    field: {
      flexDirection: 'row',
      alignItems: 'center',
      margin: SPACING.lg,
      marginBottom: SPACING.md,
      paddingLeft: SPACING.md,
      borderRadius: RADIUS.button,
      backgroundColor: colors.surfaceRaised,
    },
    input: {
      flex: 1,
      minHeight: MIN_HEIGHT.touchTarget,
      paddingHorizontal: SPACING.sm,
      fontSize: TYPOGRAPHY.body.fontSize,
      color: colors.textPrimary,
    },
    clearButton: {alignItems: 'center', justifyContent: 'center'},
  });
