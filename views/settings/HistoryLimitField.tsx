import {StyleSheet, TextInput, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {ErrorText} from '../../components/ErrorText';
import {
  MIN_HEIGHT,
  RADIUS,
  SPACING,
  type ThemeColors,
  TYPOGRAPHY,
} from '../../helpers/theme';
import {useThemedStyles} from '../../helpers/useThemedStyles';
import {MAX_HISTORY_LIMIT, MIN_HISTORY_LIMIT} from '../../store/settingsSchema';
import {strings} from './strings';

interface HistoryLimitFieldProps {
  text: string;
  isInvalid: boolean;
  onChangeText(text: string): void;
  onSubmit(): void;
}

const RANGE_HINT = strings.limit.describeRange(
  MIN_HISTORY_LIMIT,
  MAX_HISTORY_LIMIT,
);
const RANGE_ERROR = strings.limit.describeInvalid(
  MIN_HISTORY_LIMIT,
  MAX_HISTORY_LIMIT,
);

export const HistoryLimitField = ({
  text,
  isInvalid,
  onChangeText,
  onSubmit,
}: HistoryLimitFieldProps) => {
  const styles = useThemedStyles(createStyles);
  return (
    <View style={styles.field}>
      <AppText variant="captionStrong">{strings.limit.label}</AppText>
      <TextInput
        aria-label={strings.limit.label}
        accessibilityHint={RANGE_HINT}
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
        value={text}
        style={[styles.input, isInvalid && styles.invalidInput]}
        onChangeText={onChangeText}
        onSubmitEditing={() => onSubmit()}
      />
      {isInvalid ? (
        <ErrorText message={RANGE_ERROR} />
      ) : (
        <AppText color="textSecondary">{RANGE_HINT}</AppText>
      )}
    </View>
  );
};

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    field: {paddingTop: SPACING.sm, gap: SPACING.sm},
    input: {
      minHeight: MIN_HEIGHT.button,
      paddingHorizontal: SPACING.lg,
      borderWidth: 2,
      borderColor: colors.accent,
      borderRadius: RADIUS.button,
      backgroundColor: colors.background,
      color: colors.textPrimary,
      fontSize: TYPOGRAPHY.headline.fontSize,
      fontWeight: TYPOGRAPHY.headline.fontWeight,
    },
    invalidInput: {borderColor: colors.danger},
  });
