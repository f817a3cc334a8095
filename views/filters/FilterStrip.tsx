import type {SkImage} from '@shopify/react-native-skia';
import {useRef} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import {FILTERS} from '../../filters/catalog';
import type {FilterId} from '../../filters/types';
import {SPACING} from '../../helpers/theme';
import {FilterTile} from './FilterTile';
import {strings} from './strings';
import {useFilterThumbnails} from './useFilterThumbnails';

interface FilterStripProps {
  image: SkImage;
  selectedId: FilterId | null;
  onSelect(filterId: FilterId): void;
}

export const FilterStrip = ({
  image,
  selectedId,
  onSelect,
}: FilterStripProps) => {
  const scrollViewRef = useRef<ScrollView>(null);
  const windowWidth = useWindowDimensions().width;
  const thumbnailUris = useFilterThumbnails(image);

  const centerSelectedTile = (contentWidth: number) => {
    if (!selectedId) {
      return;
    }
    const index = FILTERS.findIndex(({id}) => id === selectedId);
    const tileCenter = ((index + 0.5) / FILTERS.length) * contentWidth;
    scrollViewRef.current?.scrollTo({
      x: tileCenter - windowWidth / 2,
      animated: false,
    });
  };

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="radiogroup"
      aria-label={strings.title}
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
      onContentSizeChange={centerSelectedTile}>
      {FILTERS.map(filter => (
        <FilterTile
          key={filter.id}
          filter={filter}
          thumbnailUri={thumbnailUris[filter.id]}
          isSelected={filter.id === selectedId}
          onSelect={onSelect}
        />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  strip: {flexGrow: 0},
  content: {paddingHorizontal: SPACING.md},
});
