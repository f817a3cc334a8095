import {getFilterSelection} from '../../analysis/filterSelection';
import type {Analysis} from '../../analysis/types';
import {usePhotoImage} from '../../components/photo/usePhotoImage';
import {StatusMessage} from '../../components/StatusMessage';
import {commonStrings} from '../../components/strings';
import {useNavigationButton, useNavigator} from '../../helpers/navigation';
import type {AnalysisScreenProps} from '../../services/Navigator';
import {selectAnalysis} from '../../store/history';
import {useAppSelector} from '../../store/hooks';
import {FilterEditor} from './FilterEditor';
import {strings} from './strings';

const FiltersContent = ({analysis}: {analysis: Analysis}) => {
  const {closeScreen} = useNavigator();
  const photo = usePhotoImage(analysis.analysisCopyUri);
  const thumbnail = usePhotoImage(analysis.thumbnailUri);

  if (photo.hasFailed || thumbnail.hasFailed) {
    return (
      <StatusMessage
        icon="warning"
        {...strings.photoFailed}
        button={{label: commonStrings.close, onPress: closeScreen}}
      />
    );
  }
  if (!photo.image || !thumbnail.image) {
    return <StatusMessage icon="loading" title={strings.loading} />;
  }
  return (
    <FilterEditor
      analysisId={analysis.id}
      appliedSelection={getFilterSelection(analysis)}
      photo={photo.image}
      thumbnail={thumbnail.image}
    />
  );
};

export const FiltersScreen = ({analysisId}: AnalysisScreenProps) => {
  const analysis = useAppSelector(state => selectAnalysis(state, analysisId));
  useNavigationButton('close', useNavigator().closeScreen);
  return analysis && <FiltersContent analysis={analysis} />;
};
