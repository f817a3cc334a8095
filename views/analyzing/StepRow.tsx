import {useEffect} from 'react';
import {
  AccessibilityInfo,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type {Step, StepStatus} from '../../analysis/types';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/icons/Icon';
import {Spinner} from '../../components/icons/Spinner';
import {SPACING, TIMING} from '../../helpers/theme';
import {useThemeColors} from '../../helpers/useThemeColors';
import {strings} from './strings';

interface StepRowProps {
  step: Step;
  status: StepStatus;
}

// A shorter window needs compact rows to show all six steps.
const MIN_REGULAR_WINDOW_HEIGHT = 650;
const ICON_SIZE = 20;
const STATUS_ICONS = {
  pending: {name: 'clock-circle', colorRole: 'textSecondary'},
  done: {name: 'check-circle', colorRole: 'success'},
  failed: {name: 'close-circle', colorRole: 'danger'},
} as const;

const StatusIcon = ({status}: {status: keyof typeof STATUS_ICONS}) => {
  const colors = useThemeColors();
  const {name, colorRole} = STATUS_ICONS[status];
  const scale = useSharedValue(0.5);
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{scale: scale.value}],
  }));

  useEffect(() => {
    scale.value = withTiming(1, TIMING);
  }, [scale]);

  return (
    <Animated.View style={scaleStyle}>
      <Icon name={name} size={ICON_SIZE} color={colors[colorRole]} />
    </Animated.View>
  );
};

export const StepRow = ({step, status}: StepRowProps) => {
  const label = `${strings.steps[step]}, ${strings.statuses[status]}`;
  const isCompact = useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT;
  const hasEnded = status === 'done' || status === 'failed';

  useEffect(() => {
    if (hasEnded) {
      AccessibilityInfo.announceForAccessibility(label);
    }
  }, [hasEnded, label]);

  return (
    <View
      accessible
      aria-label={label}
      style={[styles.row, isCompact && styles.compactRow]}>
      {status === 'running' ? (
        <Spinner size={ICON_SIZE} />
      ) : (
        <StatusIcon key={status} status={status} />
      )}
      <AppText
        color={status === 'pending' ? 'textSecondary' : 'textPrimary'}
        style={styles.name}>
        {strings.steps[step]}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {strings.statuses[status]}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 46,
  },
  compactRow: {minHeight: 36},
  name: {flex: 1},
});
