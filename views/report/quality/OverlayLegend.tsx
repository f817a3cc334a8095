import {StyleSheet, View} from 'react-native';
import {formatHex} from '../../../analysis/color/hex';
import {formatClippedPct} from '../../../analysis/quality/describeQuality';
import {findSharpTiles} from '../../../analysis/quality/focusMap';
import type {QualityMetrics} from '../../../analysis/quality/types';
import {AppText} from '../../../components/AppText';
import {CLIPPING_COLORS, OVERLAY_COLORS, SPACING} from '../../../helpers/theme';
import {strings} from '../strings';
import type {QualityOverlay} from '../useReportView';

interface OverlayLegendProps {
  overlay: QualityOverlay;
  quality: QualityMetrics;
}

const LegendItem = ({color, label}: {color?: string; label: string}) => (
  <View style={styles.item}>
    {color !== undefined && (
      <View style={[styles.sample, {backgroundColor: color}]} />
    )}
    <AppText variant="caption" color="textSecondary">
      {label}
    </AppText>
  </View>
);

export const OverlayLegend = ({overlay, quality}: OverlayLegendProps) => {
  if (overlay === 'off') {
    return null;
  }
  if (overlay === 'focus') {
    return findSharpTiles(quality).length > 0 ? (
      <LegendItem
        color={OVERLAY_COLORS.focus}
        label={strings.quality.sharpAreas}
      />
    ) : (
      <LegendItem label={strings.quality.noSharpAreas} />
    );
  }
  return (
    <View style={styles.items}>
      <LegendItem
        color={formatHex(CLIPPING_COLORS.highlight)}
        label={strings.quality.formatHighlights(
          formatClippedPct(quality.clippedHighlightsPct),
        )}
      />
      <LegendItem
        color={formatHex(CLIPPING_COLORS.shadow)}
        label={strings.quality.formatShadows(
          formatClippedPct(quality.clippedShadowsPct),
        )}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  items: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg},
  item: {flexDirection: 'row', alignItems: 'center', gap: 6},
  sample: {width: 12, height: 12, borderRadius: 3},
});
