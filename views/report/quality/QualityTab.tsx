import {StyleSheet} from 'react-native';
import {describeQuality} from '../../../analysis/quality/describeQuality';
import type {QualityMetrics} from '../../../analysis/quality/types';
import {AppText} from '../../../components/AppText';
import {SegmentedPicker} from '../../../components/forms/SegmentedPicker';
import {SpacedRow} from '../../../components/SpacedRow';
import {SPACING} from '../../../helpers/theme';
import {strings} from '../strings';
import type {ReportView} from '../useReportView';
import {MetricCard} from './MetricCard';
import {OverlayLegend} from './OverlayLegend';

interface QualityTabProps {
  quality: QualityMetrics;
  view: ReportView;
}

export const QualityTab = ({quality, view}: QualityTabProps) => (
  <>
    <SpacedRow style={styles.header}>
      <AppText color="textSecondary">{strings.quality.showOnPhoto}</AppText>
      <SegmentedPicker
        label={strings.quality.showOnPhoto}
        options={strings.quality.overlays}
        value={view.qualityOverlay}
        onChange={view.selectQualityOverlay}
      />
    </SpacedRow>
    <OverlayLegend overlay={view.qualityOverlay} quality={quality} />
    {describeQuality(quality).map(metric => (
      <MetricCard key={metric.name} metric={metric} />
    ))}
  </>
);

const styles = StyleSheet.create({
  header: {marginVertical: SPACING.xs},
});
