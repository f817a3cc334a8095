import {StyleSheet, View} from 'react-native';
import {formatHex} from '../../../analysis/color/hex';
import type {RgbColor} from '../../../analysis/color/types';
import {formatRgb} from '../../../analysis/format/values';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {CopyTarget} from '../../../components/CopyTarget';
import {Icon} from '../../../components/icons/Icon';
import {MIN_HEIGHT, SPACING} from '../../../helpers/theme';
import {useThemeColors} from '../../../helpers/useThemeColors';
import {strings} from '../strings';

interface PickedColorProps {
  color: RgbColor;
}

export const PickedColor = ({color}: PickedColorProps) => {
  const {accent, divider} = useThemeColors();
  const hex = formatHex(color);
  const properties = [
    {label: strings.color.pickedHex, value: hex},
    {label: strings.color.pickedRgb, value: formatRgb(color)},
  ];

  return (
    <Card style={styles.card}>
      <View
        style={[styles.sample, {backgroundColor: hex, borderColor: divider}]}
      />
      {properties.map(({label, value}) => (
        <CopyTarget key={label} label={label} value={value}>
          <View style={styles.value}>
            <AppText variant="captionStrong" maxFontSizeMultiplier={1.2}>
              {value}
            </AppText>
            <Icon name="copy" size={16} color={accent} />
          </View>
        </CopyTarget>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    bottom: SPACING.md,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 0,
    paddingHorizontal: 10,
  },
  sample: {width: 26, height: 26, borderWidth: 1, borderRadius: 8},
  value: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: MIN_HEIGHT.touchTarget,
  },
});
