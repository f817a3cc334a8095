import type {SkImage} from '@shopify/react-native-skia';
import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import type {DerivedValue} from 'react-native-reanimated';
import {Card} from '../../components/Card';
import {HistogramChart} from '../../components/charts/HistogramChart';
import type {ColorMatrix} from '../../filters/types';
import {SPACING} from '../../helpers/theme';
import {computeFilteredHistogram} from '../../imaging/skia/filteredHistogram';
import {useThrottledValue} from './useThrottledValue';

interface LiveHistogramProps {
  image: SkImage;
  colorMatrix: DerivedValue<ColorMatrix>;
}

const UPDATE_INTERVAL_MS = 100;
const CHART_HEIGHT = 58;

export const LiveHistogram = ({image, colorMatrix}: LiveHistogramProps) => {
  const throttledMatrix = useThrottledValue(colorMatrix, UPDATE_INTERVAL_MS);
  const histogram = useMemo(
    () => computeFilteredHistogram(image, throttledMatrix),
    [image, throttledMatrix],
  );
  return (
    <Card style={styles.card}>
      <HistogramChart histogram={histogram} mode="all" height={CHART_HEIGHT} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {paddingVertical: SPACING.sm},
});
