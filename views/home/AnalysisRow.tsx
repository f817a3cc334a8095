import {format} from 'date-fns/format';
import {memo} from 'react';
import {Image, View} from 'react-native';
import {formatDimensions} from '../../analysis/format/values';
import {GRADE_LABELS} from '../../analysis/quality/strings';
import type {Analysis} from '../../analysis/types';
import {AppText} from '../../components/AppText';
import {GradeBadge} from '../../components/GradeBadge';
import {Spinner} from '../../components/icons/Spinner';
import {useNavigator} from '../../helpers/navigation';
import {useHasLargeText} from '../../helpers/useHasLargeText';
import {useThemedStyles} from '../../helpers/useThemedStyles';
import {createRowStyles} from './rowStyles';
import {strings} from './strings';
import {SwipeableCard} from './SwipeableCard';

interface AnalysisRowProps {
  analysis: Analysis;
  onDelete(analysisId: string): void;
}

export const AnalysisRow = memo(({analysis, onDelete}: AnalysisRowProps) => {
  const styles = useThemedStyles(createRowStyles);
  const hasLargeText = useHasLargeText();
  const {openScreen} = useNavigator();
  const {id, status, sharpnessGrade} = analysis;

  const title = analysis.topLabel ?? strings.untitled;
  const dimensions = formatDimensions(analysis.displaySize);
  const date = format(analysis.createdAt, 'MMM d, h:mm a');
  const labelParts = [
    title,
    dimensions,
    date,
    sharpnessGrade && `${strings.sharpness} ${GRADE_LABELS[sharpnessGrade]}`,
    status === 'running' && strings.running,
    status === 'partial' && strings.partial,
  ];
  const summaryStyle = hasLargeText ? styles.stackedSummary : styles.summary;

  return (
    <SwipeableCard
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => openScreen({name: 'Report', props: {analysisId: id}})}
      onDelete={() => onDelete(id)}>
      <Image source={{uri: analysis.thumbnailUri}} style={styles.thumbnail} />
      <View style={hasLargeText ? styles.stackedBody : styles.body}>
        <View style={styles.texts}>
          <AppText variant="headline" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {dimensions}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {date}
          </AppText>
          {status === 'partial' && (
            <AppText variant="labelStrong" color="warning">
              {strings.partial}
            </AppText>
          )}
        </View>
        {status === 'running' && (
          <View style={summaryStyle}>
            <AppText variant="label" color="textSecondary">
              {strings.running}
            </AppText>
            <Spinner size={20} />
          </View>
        )}
        {status !== 'running' && sharpnessGrade && (
          <View style={summaryStyle}>
            <AppText variant="label" color="textSecondary">
              {strings.sharpness}
            </AppText>
            <GradeBadge grade={sharpnessGrade} />
          </View>
        )}
      </View>
    </SwipeableCard>
  );
});
