import {StyleSheet, View} from 'react-native';
import type {ColorSwatch} from '../../../analysis/color/types';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {Icon} from '../../../components/icons/Icon';
import {Touchable} from '../../../components/Touchable';
import {SPACING} from '../../../helpers/theme';
import {useThemeColors} from '../../../helpers/useThemeColors';
import {strings} from '../strings';
import {HistogramCard, type HistogramCardProps} from './HistogramCard';
import {PaletteCard} from './PaletteCard';

interface ColorTabProps extends HistogramCardProps {
  swatches: ColorSwatch[];
  onPickColor(): void;
}

export const ColorTab = ({
  swatches,
  onPickColor,
  ...histogramProps
}: ColorTabProps) => {
  const {accent} = useThemeColors();
  return (
    <>
      <PaletteCard swatches={swatches} />
      <HistogramCard {...histogramProps} />
      <Touchable
        label={strings.color.pickColor}
        accessibilityHint={strings.color.pickColorHint}
        onPress={onPickColor}>
        <Card style={styles.hint}>
          <Icon name="aim" size={20} color={accent} />
          <View style={styles.hintTexts}>
            <AppText>{strings.color.pickColor}</AppText>
            <AppText variant="caption" color="textSecondary">
              {strings.color.pickColorHint}
            </AppText>
          </View>
        </Card>
      </Touchable>
    </>
  );
};

const styles = StyleSheet.create({
  hint: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  hintTexts: {flex: 1},
});
