import {useNavigationButton, useNavigator} from '../../helpers/navigation';
import type {AnalysisScreenProps} from '../../services/Navigator';
import {selectAnalysis} from '../../store/history';
import {useAppSelector} from '../../store/hooks';
import {ExportForm} from './ExportForm';

export const ExportScreen = ({analysisId}: AnalysisScreenProps) => {
  const analysis = useAppSelector(state => selectAnalysis(state, analysisId));
  useNavigationButton('close', useNavigator().closeScreen);
  return analysis && <ExportForm analysis={analysis} />;
};
