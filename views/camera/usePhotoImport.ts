import type {PhotoSource} from '../../analysis/types';
import {useNavigator} from '../../helpers/navigation';
import {useAppStore} from '../../helpers/useAppStore';
import type {PickedPhoto} from '../../services/PhotoLibrary';
import {selectImportFailure} from '../../store/imports';
import {importPhoto} from '../../store/thunks/importPhoto';
import {pickPhoto} from '../../store/thunks/pickPhoto';

export const usePhotoImport = () => {
  const {dispatch, getState} = useAppStore();
  const navigator = useNavigator();

  const analyzePhoto = (photo: PickedPhoto, source: PhotoSource) => {
    const {analysisId} = dispatch(importPhoto(photo, source));
    // A capture can end after the screen has closed. Home then lists its analysis.
    if (navigator.isVisible()) {
      navigator.replaceScreen({name: 'Analyzing', props: {analysisId}});
    }
  };

  const importCapture = (uri: string) =>
    analyzePhoto({uri, mayHideLocation: false}, 'camera');

  const importFromLibrary = async () => {
    const photo = await dispatch(pickPhoto('library'));
    if (photo) {
      analyzePhoto(photo, 'library');
    } else if (selectImportFailure(getState())) {
      // Home explains the failure.
      navigator.closeScreen();
    }
  };

  return {importCapture, importFromLibrary};
};
