import {useNavigator} from '../../helpers/navigation';
import {useAppStore} from '../../helpers/useAppStore';
import {selectImportFailure} from '../../store/imports';
import {importPhoto} from '../../store/thunks/importPhoto';
import {pickPhoto} from '../../store/thunks/pickPhoto';

export const usePhotoImport = () => {
  const {dispatch, getState} = useAppStore();
  const navigator = useNavigator();

  const showProgress = (analysisId: string) =>
    navigator.replaceScreen({name: 'Analyzing', props: {analysisId}});

  const importCapture = (uri: string) => {
    const photo = {uri, mayHideLocation: false};
    const {analysisId} = dispatch(importPhoto(photo, 'camera'));
    // A capture can end after the screen has closed. Home then lists its analysis.
    if (navigator.isVisible()) {
      showProgress(analysisId);
    }
  };

  const importFromLibrary = async () => {
    const photo = await dispatch(pickPhoto('library'));
    if (photo) {
      // Android can deliver the photo before it reports the screen visible again.
      showProgress(dispatch(importPhoto(photo, 'library')).analysisId);
    } else if (selectImportFailure(getState())) {
      // Home explains the failure.
      navigator.closeScreen();
    }
  };

  return {importCapture, importFromLibrary};
};
