import {StyleSheet, View} from 'react-native';
import {GRADE_SCALES} from '../../../analysis/quality/grades';
import type {QualityMetricName} from '../../../analysis/quality/types';
import {GRADE_COLOR_ROLES, RADIUS, SPACING} from '../../../helpers/theme';
import {useThemeColors} from '../../../helpers/useThemeColors';

interface GradeScaleProps {
  metricName: QualityMetricName;
  value: number;
}

const MARKER_SIZE = 14;

export const GradeScale = ({metricName, value}: GradeScaleProps) => {
  const colors = useThemeColors();
  const bands = GRADE_SCALES[metricName];
  const markerFraction = Math.min(value / bands[bands.length - 1].upTo, 1);

  return (
    <View style={styles.scale}>
      {bands.map(({upTo, grade}, index) => (
        <View
          key={upTo}
          style={[
            styles.band,
            {
              flex: upTo - (bands[index - 1]?.upTo ?? 0),
              backgroundColor: colors[GRADE_COLOR_ROLES[grade]],
            },
          ]}
        />
      ))}
      <View
        style={[
          styles.marker,
          {
            left: `${markerFraction * 100}%`,
            backgroundColor: colors.textPrimary,
            borderColor: colors.surface,
          },
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  scale: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    height: MARKER_SIZE,
    marginVertical: SPACING.xs,
  },
  band: {height: 4, borderRadius: RADIUS.pill, opacity: 0.6},
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: 3,
    borderRadius: RADIUS.pill,
  },
});
