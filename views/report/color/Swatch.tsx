import clamp from 'lodash/clamp';
import floor from 'lodash/floor';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {getReadableTextColor} from '../../../analysis/color/contrast';
import type {ColorSwatch} from '../../../analysis/color/types';
import {formatPercent, formatRgb} from '../../../analysis/format/values';
import {AppText} from '../../../components/AppText';
import {Touchable} from '../../../components/Touchable';
import {useCopyText} from '../../../components/useCopyText';
import {MIN_HEIGHT, RADIUS, SPACING} from '../../../helpers/theme';
import {useThemeColors} from '../../../helpers/useThemeColors';
import {strings} from '../strings';

interface SwatchProps {
  swatch: ColorSwatch;
}

/** The window width that one RGB value needs at the default text size. */
const MIN_WIDTH_PER_COLUMN = 116;
const MAX_COLUMN_COUNT = 3;

/** A tap copies the HEX. A long press, or a tap on the RGB itself, copies the RGB. */
export const Swatch = ({swatch}: SwatchProps) => {
  const {divider} = useThemeColors();
  const {width, fontScale} = useWindowDimensions();
  const copyText = useCopyText();
  const columnCount = clamp(
    Math.floor(width / (MIN_WIDTH_PER_COLUMN * fontScale)),
    1,
    MAX_COLUMN_COUNT,
  );
  const share = formatPercent(swatch.share);
  const rgb = formatRgb(swatch);

  return (
    <Touchable
      label={`${swatch.hex}, RGB ${rgb}, ${share}`}
      accessibilityHint={strings.color.swatchHint}
      style={[styles.cell, {width: `${floor(100 / columnCount, 1)}%`}]}
      onPress={() => copyText(swatch.hex)}
      onLongPress={() => copyText(rgb)}>
      <View
        style={[
          styles.color,
          {backgroundColor: swatch.hex, borderColor: divider},
        ]}>
        <AppText
          variant="labelStrong"
          style={{color: getReadableTextColor(swatch)}}>
          {share}
        </AppText>
      </View>
      <AppText variant="subhead">{swatch.hex}</AppText>
      <AppText
        variant="label"
        color="textSecondary"
        onPress={() => copyText(rgb)}>
        {rgb}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  cell: {paddingHorizontal: SPACING.xs},

  color: {
    justifyContent: 'flex-end',
    minHeight: MIN_HEIGHT.row,
    marginBottom: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: RADIUS.thumbnail,
  },
});
