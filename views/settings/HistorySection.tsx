import {formatByteCount} from '../../analysis/format/values';
import {AppText} from '../../components/AppText';
import {LinkRow} from '../../components/forms/LinkRow';
import {Row} from '../../components/forms/Row';
import {RowGroup} from '../../components/forms/RowGroup';
import {Touchable} from '../../components/Touchable';
import {
  selectAnalyses,
  selectHistoryStatus,
  selectStoredByteCount,
  selectUnreadableRecords,
} from '../../store/history';
import {useAppSelector} from '../../store/hooks';
import {selectSettings} from '../../store/settings';
import {strings} from './strings';

interface HistorySectionProps {
  onChangeLimit(): void;
  onDeleteAll(): void;
}

export const HistorySection = ({
  onChangeLimit,
  onDeleteAll,
}: HistorySectionProps) => {
  const {historyLimit} = useAppSelector(selectSettings);
  const isLoaded = useAppSelector(selectHistoryStatus) === 'ready';
  const storedByteCount = useAppSelector(selectStoredByteCount);
  const hasRecords = useAppSelector(
    state =>
      selectAnalyses(state).length + selectUnreadableRecords(state).length > 0,
  );

  // Without the records, a lower limit couldn't say what it removes.
  if (!isLoaded) {
    return (
      <RowGroup title={strings.historySection}>
        <Row label={strings.historyNotLoaded} labelColor="textSecondary" />
      </RowGroup>
    );
  }
  return (
    <RowGroup title={strings.historySection}>
      <LinkRow
        label={strings.historyLimit}
        value={String(historyLimit)}
        onPress={onChangeLimit}
      />
      <Row label={strings.storageUsed}>
        <AppText color="textSecondary">
          {formatByteCount(storedByteCount)}
        </AppText>
      </Row>
      <Touchable
        label={strings.deleteAll.action}
        disabled={!hasRecords}
        onPress={() => onDeleteAll()}>
        <Row
          label={strings.deleteAll.action}
          labelColor={hasRecords ? 'danger' : 'textSecondary'}
        />
      </Touchable>
    </RowGroup>
  );
};
