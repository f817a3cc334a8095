import {StatusMessage} from '../../components/StatusMessage';
import {commonStrings} from '../../components/strings';
import type {AnalysisScreenProps} from '../../services/Navigator';
import {useAppDispatch, useAppSelector} from '../../store/hooks';
import {selectReportLoadFailed} from '../../store/reports';
import {loadReport} from '../../store/thunks/loadReport';
import {strings} from './strings';

export const ReportLoadStatus = ({analysisId}: AnalysisScreenProps) => {
  const dispatch = useAppDispatch();
  const hasFailed = useAppSelector(state =>
    selectReportLoadFailed(state, analysisId),
  );

  if (!hasFailed) {
    return <StatusMessage icon="loading" title={strings.loading} />;
  }
  return (
    <StatusMessage
      icon="warning"
      {...strings.loadFailed}
      button={{
        label: commonStrings.tryAgain,
        icon: 'reload',
        onPress: () => dispatch(loadReport(analysisId)),
      }}
    />
  );
};
