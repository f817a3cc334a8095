import {StyleSheet, View} from 'react-native';
import {type Analysis, STEPS} from '../../analysis/types';
import {AppText} from '../../components/AppText';
import {GradientBar} from '../../components/charts/GradientBar';
import {RowGroup} from '../../components/forms/RowGroup';
import {SpacedRow} from '../../components/SpacedRow';
import {SPACING} from '../../helpers/theme';
import {StepRow} from './StepRow';
import {strings} from './strings';

interface StepListProps {
  /** Undefined while the photo is being imported. */
  stepStatus?: Analysis['stepStatus'];
}

export const StepList = ({stepStatus}: StepListProps) => {
  const statuses = STEPS.map(step => stepStatus?.[step] ?? 'pending');
  const finishedCount = statuses.filter(
    status => status === 'done' || status === 'failed',
  ).length;

  return (
    <View style={styles.container}>
      <View style={styles.progress}>
        <SpacedRow>
          <AppText variant="bodyStrong" role="heading">
            {stepStatus ? strings.analyzing : strings.importing}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {strings.formatProgress(finishedCount, STEPS.length)}
          </AppText>
        </SpacedRow>
        <GradientBar fraction={finishedCount / STEPS.length} />
      </View>
      <RowGroup>
        {STEPS.map((step, index) => (
          <StepRow key={step} step={step} status={statuses[index]} />
        ))}
      </RowGroup>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {padding: SPACING.lg, paddingBottom: SPACING.sm, gap: SPACING.md},
  progress: {gap: 6},
});
