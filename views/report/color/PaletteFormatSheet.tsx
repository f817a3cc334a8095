import {StyleSheet, View} from 'react-native';
import type {ColorSwatch} from '../../../analysis/color/types';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/icons/Icon';
import {Sheet} from '../../../components/Sheet';
import {commonStrings} from '../../../components/strings';
import {Touchable} from '../../../components/Touchable';
import {useCopyText} from '../../../components/useCopyText';
import {
  formatPalette,
  type PaletteFormat,
} from '../../../export/paletteFormats';
import {RADIUS, SPACING} from '../../../helpers/theme';
import {useThemeColors} from '../../../helpers/useThemeColors';
import {strings} from '../strings';

interface PaletteFormatSheetProps {
  swatches: ColorSwatch[];
  onClose(): void;
}

const FORMATS: PaletteFormat[] = ['hex', 'css', 'json', 'svg'];

export const PaletteFormatSheet = ({
  swatches,
  onClose,
}: PaletteFormatSheetProps) => {
  const {accent} = useThemeColors();
  const copyText = useCopyText();
  const {paletteFormats, formatCopiedPalette} = strings.color;

  const copyPalette = (format: PaletteFormat) => {
    copyText(
      formatPalette(swatches, format),
      formatCopiedPalette(paletteFormats[format].label),
    );
    onClose();
  };

  return (
    <Sheet
      title={strings.color.copyPalette}
      buttons={[{label: commonStrings.cancel, onPress: onClose}]}
      onDismiss={onClose}>
      <View style={styles.strip}>
        {swatches.map(({rank, hex}) => (
          <View key={rank} style={[styles.fill, {backgroundColor: hex}]} />
        ))}
      </View>
      {FORMATS.map(format => (
        <Touchable
          key={format}
          label={paletteFormats[format].label}
          style={styles.option}
          onPress={() => copyPalette(format)}>
          <View style={styles.fill}>
            <AppText variant="bodyStrong">
              {paletteFormats[format].label}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {paletteFormats[format].description}
            </AppText>
          </View>
          <Icon name="copy" size={20} color={accent} />
        </Touchable>
      ))}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    height: 32,
    marginVertical: SPACING.xs,
    borderRadius: RADIUS.thumbnail,
    overflow: 'hidden',
  },
  fill: {flex: 1},
  option: {flexDirection: 'row', alignItems: 'center', gap: SPACING.md},
});
