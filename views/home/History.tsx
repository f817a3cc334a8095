import {useMemo} from 'react';
import {SectionList, StyleSheet} from 'react-native';
import {SectionTitle} from '../../components/forms/SectionTitle';
import {StatusMessage} from '../../components/StatusMessage';
import {commonStrings} from '../../components/strings';
import {SPACING} from '../../helpers/theme';
import {
  selectAnalyses,
  selectHistoryStatus,
  selectUnreadableRecords,
} from '../../store/history';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {loadHistory} from '../../store/thunks/loadHistory';
import {AnalysisRow} from './AnalysisRow';
import {EmptyHistory} from './EmptyHistory';
import {buildHistorySections, formatSectionTitle} from './historySections';
import {strings} from './strings';
import {UnreadableRow} from './UnreadableRow';

interface HistoryProps {
  onDelete(analysisId: string): void;
}

export const History = ({onDelete}: HistoryProps) => {
  const dispatch = useAppDispatch();
  const status = useAppSelector(selectHistoryStatus);
  const analyses = useAppSelector(selectAnalyses);
  const unreadableRecords = useAppSelector(selectUnreadableRecords);
  const sections = useMemo(
    () => buildHistorySections(analyses, unreadableRecords),
    [analyses, unreadableRecords],
  );

  if (status === 'loading') {
    return <StatusMessage icon="loading" title={strings.loading} />;
  }
  if (status === 'failed') {
    return (
      <StatusMessage
        icon="warning"
        {...strings.loadFailed}
        button={{
          label: commonStrings.tryAgain,
          icon: 'reload',
          onPress: () => dispatch(loadHistory()),
        }}
      />
    );
  }
  return (
    <SectionList
      sections={sections}
      stickySectionHeadersEnabled={false}
      windowSize={5}
      contentContainerStyle={styles.content}
      ListEmptyComponent={EmptyHistory}
      renderSectionHeader={({section}) => (
        <SectionTitle title={formatSectionTitle(section)} />
      )}
      renderItem={({item}) =>
        'reason' in item ? (
          <UnreadableRow record={item} onDelete={onDelete} />
        ) : (
          <AnalysisRow analysis={item} onDelete={onDelete} />
        )
      }
    />
  );
};

const styles = StyleSheet.create({
  content: {flexGrow: 1, paddingTop: SPACING.md, paddingHorizontal: SPACING.lg},
});
