import {StyleSheet, View} from 'react-native';
import type {MetricDescription} from '../../../analysis/quality/describeQuality';
import {GRADE_LABELS} from '../../../analysis/quality/strings';
import {AppText} from '../../../components/AppText';
import {Card} from '../../../components/Card';
import {GradeBadge} from '../../../components/GradeBadge';
import {SpacedRow} from '../../../components/SpacedRow';
import {GradeScale} from './GradeScale';

interface MetricCardProps {
  metric: MetricDescription;
}

export const MetricCard = ({metric}: MetricCardProps) => {
  const {name, title, value, valueText, detail, grade, explanation} = metric;
  return (
    <Card
      accessible
      aria-label={`${title}, ${GRADE_LABELS[grade]}, ${valueText}, ${detail}. ${explanation}`}>
      <SpacedRow>
        <AppText variant="bodyStrong">{title}</AppText>
        <GradeBadge grade={grade} />
      </SpacedRow>
      <View style={styles.value}>
        <AppText variant="value">{valueText}</AppText>
        <AppText variant="caption" color="textSecondary">
          {detail}
        </AppText>
      </View>
      <GradeScale metricName={name} value={value} />
      <AppText variant="caption" color="textSecondary">
        {explanation}
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  value: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
});
