import {StyleSheet, View} from 'react-native';
import {GRADE_LABELS} from '../analysis/quality/strings';
import type {Grade} from '../analysis/quality/types';
import {GRADE_COLOR_ROLES, RADIUS} from '../helpers/theme';
import {useThemeColors} from '../helpers/useThemeColors';
import {AppText} from './AppText';

interface GradeBadgeProps {
  grade: Grade;
}

const BACKGROUND_ALPHA_HEX = '24';

export const GradeBadge = ({grade}: GradeBadgeProps) => {
  const colorRole = GRADE_COLOR_ROLES[grade];
  const backgroundColor = useThemeColors()[colorRole] + BACKGROUND_ALPHA_HEX;
  return (
    <View style={[styles.badge, {backgroundColor}]}>
      <AppText variant="labelStrong" color={colorRole}>
        {GRADE_LABELS[grade]}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  badge: {paddingHorizontal: 10, paddingVertical: 3, borderRadius: RADIUS.pill},
});
