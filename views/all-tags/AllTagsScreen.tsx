import {useDeferredValue, useMemo, useState} from 'react';
import {SectionList, StyleSheet} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {groupTags} from '../../analysis/metadata/tagGroups';
import {SectionTitle} from '../../components/forms/SectionTitle';
import {StatusMessage} from '../../components/StatusMessage';
import {SPACING} from '../../helpers/theme';
import {useReport} from '../../helpers/useReport';
import type {AnalysisScreenProps} from '../../services/Navigator';
import {SearchField} from './SearchField';
import {strings} from './strings';
import {TagRow} from './TagRow';

export const AllTagsScreen = ({analysisId}: AnalysisScreenProps) => {
  const {bottom} = useSafeAreaInsets();
  const allTags = useReport(analysisId)?.exif?.allTags;
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const sections = useMemo(
    () => groupTags(allTags ?? {}, deferredQuery),
    [allTags, deferredQuery],
  );

  return (
    <>
      <SearchField query={query} onChange={setQuery} />
      <SectionList
        sections={sections}
        keyExtractor={tag => tag.name}
        stickySectionHeadersEnabled={false}
        initialNumToRender={16}
        windowSize={5}
        automaticallyAdjustKeyboardInsets
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, {paddingBottom: bottom}]}
        ListEmptyComponent={
          <StatusMessage icon="file-search" {...strings.noMatch} />
        }
        renderSectionHeader={({section}) => (
          <SectionTitle title={section.title} />
        )}
        renderItem={({item, index, section}) => (
          <TagRow
            {...item}
            isFirst={index === 0}
            isLast={index === section.data.length - 1}
          />
        )}
      />
    </>
  );
};

const styles = StyleSheet.create({
  content: {paddingHorizontal: SPACING.lg},
});
