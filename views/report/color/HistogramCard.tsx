import type {SkImage} from '@shopify/react-native-skia';
import {useMemo, useState} from 'react';
import {StyleSheet} from 'react-native';
import type {Histogram} from '../../../analysis/color/types';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {
  HistogramChart,
  type HistogramMode,
} from '../../../components/charts/HistogramChart';
import {SegmentedPicker} from '../../../components/forms/SegmentedPicker';
import {SpacedRow} from '../../../components/SpacedRow';
import {getFilter} from '../../../filters/catalog';
import {getSelectionMatrix} from '../../../filters/filterMatrix';
import type {FilterSelection} from '../../../filters/types';
import {SPACING} from '../../../helpers/theme';
import {computeFilteredHistogram} from '../../../imaging/skia/filteredHistogram';
import {strings} from '../strings';

export interface HistogramCardProps {
  /** The original photo's histogram. */
  histogram: Histogram;
  image: SkImage | null;
  /** The filter that the photo is shown with. */
  filter: FilterSelection | null;
}

export const HistogramCard = ({
  histogram,
  image,
  filter,
}: HistogramCardProps) => {
  const [mode, setMode] = useState<HistogramMode>('all');
  const visibleHistogram = useMemo(
    () =>
      image && filter
        ? computeFilteredHistogram(image, getSelectionMatrix(filter))
        : histogram,
    [histogram, image, filter],
  );

  return (
    <Card style={styles.card}>
      <SpacedRow style={styles.header}>
        <AppText variant="bodyStrong" role="heading">
          {strings.color.histogram}
        </AppText>
        <SegmentedPicker
          label={strings.color.histogramChannels}
          options={strings.color.histogramModes}
          value={mode}
          onChange={setMode}
        />
      </SpacedRow>
      {filter && visibleHistogram.isFiltered && (
        <AppText variant="caption" color="textSecondary">
          {strings.color.formatFilteredHistogram(
            getFilter(filter.filterId).name,
          )}
        </AppText>
      )}
      <HistogramChart histogram={visibleHistogram} mode={mode} height={110} />
      <SpacedRow aria-hidden>
        {strings.color.tonalRanges.map(range => (
          <AppText
            key={range}
            variant="label"
            color="textSecondary"
            maxFontSizeMultiplier={1.3}>
            {range}
          </AppText>
        ))}
      </SpacedRow>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: SPACING.sm},
  header: {marginVertical: SPACING.xs},
});
