import {memo} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Touchable} from '../../components/Touchable';
import type {Filter, FilterId} from '../../filters/types';
import {
  FIXED_COLORS,
  RADIUS,
  SPACING,
  type ThemeColors,
} from '../../helpers/theme';
import {useThemedStyles} from '../../helpers/useThemedStyles';

interface FilterTileProps {
  filter: Filter;
  /** Undefined until the thumbnail is drawn. */
  thumbnailUri: string | undefined;
  isSelected: boolean;
  onSelect(filterId: FilterId): void;
}

const THUMBNAIL_SIZE = 68;
const RING_WIDTH = 2;

export const FilterTile = memo(
  ({filter, thumbnailUri, isSelected, onSelect}: FilterTileProps) => {
    const styles = useThemedStyles(createStyles);
    return (
      <Touchable
        role="radio"
        label={filter.name}
        aria-checked={isSelected}
        style={styles.tile}
        onPress={() => onSelect(filter.id)}>
        <View style={[styles.ring, isSelected && styles.selectedRing]}>
          <View style={styles.thumbnail}>
            {thumbnailUri !== undefined && (
              <Image
                source={{uri: thumbnailUri}}
                style={StyleSheet.absoluteFill}
              />
            )}
          </View>
        </View>
        <AppText
          variant={isSelected ? 'labelStrong' : 'label'}
          color={isSelected ? 'accent' : 'textSecondary'}
          style={styles.name}>
          {filter.name}
        </AppText>
      </Touchable>
    );
  },
);

const createStyles = (colors: ThemeColors) =>
  StyleSheet.create({
    tile: {alignItems: 'center', gap: RING_WIDTH, paddingHorizontal: 1},
    ring: {
      padding: RING_WIDTH,
      borderWidth: RING_WIDTH,
      borderRadius: RADIUS.thumbnail + 2 * RING_WIDTH,
      borderColor: FIXED_COLORS.transparent,
    },
    name: {paddingHorizontal: SPACING.xs},
    selectedRing: {borderColor: colors.accent},
    thumbnail: {
      width: THUMBNAIL_SIZE,
      height: THUMBNAIL_SIZE,
      borderRadius: RADIUS.thumbnail,
      overflow: 'hidden',
      backgroundColor: colors.surfaceRaised,
    },
  });
