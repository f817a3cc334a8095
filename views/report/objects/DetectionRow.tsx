import {StyleSheet, View} from 'react-native';
import {formatPercent} from '../../../analysis/format/values';
import type {Detection} from '../../../analysis/objects/types';
import {AppText} from '../../../components/AppText';
import {GradientBar} from '../../../components/charts/GradientBar';
import {Touchable} from '../../../components/Touchable';
import {SPACING} from '../../../helpers/theme';
import {strings} from '../strings';

interface DetectionRowProps {
  detection: Detection;
  isHighlighted: boolean;
  onPress(): void;
}

export const DetectionRow = ({
  detection,
  isHighlighted,
  onPress,
}: DetectionRowProps) => {
  const kind = strings.objects.kinds[detection.kind];
  const confidence = formatPercent(detection.confidence);

  return (
    <Touchable
      label={`${detection.label}, ${kind}, ${confidence}`}
      accessibilityHint={strings.highlightHint}
      aria-selected={isHighlighted}
      style={styles.row}
      onPress={onPress}>
      <View style={styles.texts}>
        <View style={styles.name}>
          <AppText
            variant="bodyStrong"
            color={isHighlighted ? 'accent' : 'textPrimary'}>
            {detection.label}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {kind}
          </AppText>
        </View>
        <AppText>{confidence}</AppText>
      </View>
      <GradientBar fraction={detection.confidence} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {paddingTop: 10, paddingBottom: SPACING.md, gap: 6},
  texts: {flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm},
  name: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
});
