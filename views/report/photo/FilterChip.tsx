import {StyleSheet, View} from 'react-native';
import {AppText} from '../../../components/AppText';
import {Icon} from '../../../components/icons/Icon';
import {Touchable} from '../../../components/Touchable';
import {getFilter} from '../../../filters/catalog';
import type {FilterId} from '../../../filters/types';
import {FIXED_COLORS, RADIUS, SPACING} from '../../../helpers/theme';
import {strings} from '../strings';

interface FilterChipProps {
  filterId: FilterId;
  isFilterVisible: boolean;
  onPress(): void;
}

/** Names what the photo shows, and switches between the filter and the original. */
export const FilterChip = ({
  filterId,
  isFilterVisible,
  onPress,
}: FilterChipProps) => {
  const {name} = getFilter(filterId);
  return (
    <Touchable
      role="switch"
      label={strings.photo.formatFilterSwitch(name)}
      aria-checked={isFilterVisible}
      style={styles.target}
      onPress={onPress}>
      <View style={styles.chip}>
        <Icon name="swap" size={14} color={FIXED_COLORS.white} />
        <AppText variant="captionStrong" style={styles.text}>
          {isFilterVisible ? name : strings.photo.original}
        </AppText>
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  target: {position: 'absolute', top: 0, right: 0, padding: SPACING.md},
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.pill,
    backgroundColor: FIXED_COLORS.scrim,
  },
  text: {color: FIXED_COLORS.white},
});
