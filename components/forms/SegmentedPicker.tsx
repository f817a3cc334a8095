import {StyleSheet, View} from 'react-native';
import {RADIUS, SPACING, type ThemeColors} from '../../helpers/theme';
import {useThemedStyles} from '../../helpers/useThemedStyles';
import {AppText} from '../AppText';
import {Touchable} from '../Touchable';

interface SegmentedPickerProps<Value extends string> {
  /** What a screen reader calls the group. */
  label: string;
  /** The label of each value, in display order. */
  options: Record<Value, string>;
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

/** Used instead of ui-lib's SegmentedControl, which reports no state to screen readers. */
export const SegmentedPicker = <Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedPickerProps<Value>) => {
  const styles = useThemedStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <View style={styles.track} />
      {(Object.keys(options) as Value[]).map(option => {
        const isChecked = option === value;
        return (
          <Touchable
            key={option}
            role="radio"
            label={options[option]}
            aria-checked={isChecked}
            style={styles.target}
            onPress={() => onChange(option)}>
            <View style={[styles.segment, isChecked && styles.checkedSegment]}>
              <AppText
                variant="captionStrong"
                color={isChecked ? 'onAccent' : 'textPrimary'}
                maxFontSizeMultiplier={1.6}>
                {options[option]}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

// The touch targets are taller than the track. The negative margin keeps that
// extra height from enlarging the row around the picker.
const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    group: {
      flexDirection: 'row',
      paddingHorizontal: 2,
      marginVertical: -SPACING.sm,
    },
    track: {
      position: 'absolute',
      top: SPACING.xs,
      bottom: SPACING.xs,
      left: 0,
      right: 0,
      borderRadius: RADIUS.thumbnail,
      backgroundColor: colors.surfaceRaised,
    },
    target: {paddingVertical: 6},
    segment: {
      alignItems: 'center',
      paddingHorizontal: 14,
      paddingVertical: 7,
      borderRadius: 8,
    },
    checkedSegment: {backgroundColor: colors.accent},
  });
