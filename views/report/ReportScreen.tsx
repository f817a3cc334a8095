import {useEffect, useState} from 'react';
import {DeleteAnalysisSheet} from '../../components/DeleteAnalysisSheet';
import {useNavigator} from '../../helpers/navigation';
import {useReport} from '../../helpers/useReport';
import type {AnalysisScreenProps} from '../../services/Navigator';
import {selectAnalysis} from '../../store/history';
import {useAppSelector} from '../../store/hooks';
import {ReportContent} from './ReportContent';
import {ReportLoadStatus} from './ReportLoadStatus';
import {ReportToolbar} from './ReportToolbar';

export const ReportScreen = ({analysisId}: AnalysisScreenProps) => {
  const {closeScreen} = useNavigator();
  const analysis = useAppSelector(state => selectAnalysis(state, analysisId));
  const report = useReport(analysisId);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);

  const isDeleted = !analysis;
  useEffect(() => {
    if (isDeleted) {
      closeScreen();
    }
  }, [isDeleted, closeScreen]);

  if (isDeleted) {
    return null;
  }
  return (
    <>
      {report ? (
        <ReportContent analysis={analysis} report={report} />
      ) : (
        <ReportLoadStatus analysisId={analysisId} />
      )}
      <ReportToolbar
        analysisId={analysisId}
        onDelete={() => setIsConfirmingDeletion(true)}
      />
      {isConfirmingDeletion && (
        <DeleteAnalysisSheet
          analysisId={analysisId}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </>
  );
};
