import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {GradientBar} from '../../components/charts/GradientBar';
import {Spinner} from '../../components/icons/Spinner';
import {SpacedRow} from '../../components/SpacedRow';
import type {ExportStage} from '../../export/types';
import {SPACING} from '../../helpers/theme';
import {strings} from './strings';

interface ExportProgressProps {
  stage: ExportStage;
}

const STAGE_FRACTIONS: Record<ExportStage, number> = {
  image: 1 / 3,
  report: 2 / 3,
};

export const ExportProgress = ({stage}: ExportProgressProps) => {
  const label = strings.stages[stage];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(label);
  }, [label]);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      style={styles.progress}>
      <SpacedRow>
        <AppText variant="bodyStrong">{label}</AppText>
        <Spinner size={18} />
      </SpacedRow>
      <GradientBar fraction={STAGE_FRACTIONS[stage]} />
    </View>
  );
};

const styles = StyleSheet.create({
  progress: {gap: SPACING.sm, paddingBottom: SPACING.xs},
});
