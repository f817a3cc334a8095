import {Canvas, Group, Path, Rect} from '@shopify/react-native-skia';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  computeHistogramCurves,
  computeTonalShares,
  type HistogramChannel,
  isGreyHistogram,
} from '../../analysis/color/histogramCurves';
import type {Histogram} from '../../analysis/color/types';
import {formatPercent} from '../../analysis/format/values';
import type {Size} from '../../analysis/geometry';
import {CHANNEL_COLORS} from '../../helpers/theme';
import {useLayoutSize} from '../../helpers/useLayoutSize';
import {useThemeColors} from '../../helpers/useThemeColors';
import {commonStrings} from '../strings';

export type HistogramMode = 'all' | 'rgb' | 'luma';

interface HistogramChartProps {
  histogram: Histogram;
  mode: HistogramMode;
  height: number;
}

const MODE_CHANNELS: Record<HistogramMode, HistogramChannel[]> = {
  all: ['r', 'g', 'b', 'luma'],
  rgb: ['r', 'g', 'b'],
  luma: ['luma'],
};
const GRID_LINE_FRACTIONS = [0.25, 0.5, 0.75];
const FILL_OPACITY = 0.28;
const STROKE_WIDTH = 1.25;

const buildLinePath = (curve: number[], {width, height}: Size): string => {
  const points = curve.map((value, bin) => {
    const x = (bin / (curve.length - 1)) * width;
    const y = height - value * (height - STROKE_WIDTH);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  return `M${points.join('L')}`;
};

const describeHistogram = (histogram: Histogram): string => {
  const {shadows, midtones, highlights} = computeTonalShares(histogram);
  const summary = commonStrings.describeHistogram(
    formatPercent(shadows),
    formatPercent(midtones),
    formatPercent(highlights),
  );
  return isGreyHistogram(histogram)
    ? `${summary}. ${commonStrings.greyHistogram}`
    : summary;
};

export const HistogramChart = memo(
  ({histogram, mode, height}: HistogramChartProps) => {
    const colors = useThemeColors();
    const [{width}, handleLayout] = useLayoutSize();
    // All four curves of a grey image coincide, so one neutral curve shows them.
    const channels = MODE_CHANNELS[isGreyHistogram(histogram) ? 'luma' : mode];
    const curves = computeHistogramCurves(histogram, channels);

    return (
      <View
        accessible
        role="img"
        aria-label={describeHistogram(histogram)}
        style={{height}}
        onLayout={handleLayout}>
        <Canvas colorSpace="srgb" style={StyleSheet.absoluteFill}>
          {GRID_LINE_FRACTIONS.map(fraction => (
            <Rect
              key={fraction}
              x={fraction * width}
              y={0}
              width={1}
              height={height}
              color={colors.divider}
            />
          ))}
          {channels.map((channel, index) => {
            const linePath = buildLinePath(curves[index], {width, height});
            const isFilled = channel !== 'luma' || channels.length === 1;
            return (
              <Group
                key={channel}
                color={
                  channel === 'luma'
                    ? colors.textPrimary
                    : CHANNEL_COLORS[channel]
                }>
                {isFilled && (
                  <Path
                    path={`${linePath}V${height}H0Z`}
                    opacity={FILL_OPACITY}
                  />
                )}
                <Path
                  path={linePath}
                  style="stroke"
                  strokeWidth={STROKE_WIDTH}
                  strokeJoin="round"
                />
              </Group>
            );
          })}
        </Canvas>
      </View>
    );
  },
);
