import {useEffect} from 'react';
import {useNavigator} from '../../../helpers/navigation';
import {useAnalyzePickedPhoto} from '../../../helpers/useAnalyzePickedPhoto';
import {useAppSelector} from '../../../store/hooks';
import {selectImportFailure} from '../../../store/imports';
import {LinkButton} from '../LinkButton';
import {strings} from '../strings';

export const AnalyzeOriginalButton = () => {
  const {replaceScreen, closeScreen} = useNavigator();
  const analyzeOriginalFile = useAnalyzePickedPhoto('files', replaceScreen);
  const importFailure = useAppSelector(selectImportFailure);

  // Home explains why a pick failed.
  useEffect(() => {
    if (importFailure) {
      closeScreen();
    }
  }, [importFailure, closeScreen]);

  return (
    <LinkButton
      label={strings.privacy.analyzeOriginal}
      onPress={analyzeOriginalFile}
    />
  );
};
